// The command line of `npm run plugin:render`.

import { execFile } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'
import { WaveFile } from 'wavefile'

import { build_wav_bytes } from '#test/support/audio-file-bytes.js'
import { REPOSITORY_DIRECTORY, set_up_plugin_host } from '#test/support/plugin-host.js'

const host = set_up_plugin_host()

// Starts npm in the host's directory, so every path in `command_line` is relative to it.
const run_command = (command_line) => promisify(execFile)(
  'npm',
  ['--prefix', REPOSITORY_DIRECTORY, 'run', '-s', 'plugin:render', '--', ...command_line.split(' ')],
  { cwd: host.directory }
)

const write_file = (name, bytes) => writeFileSync(path.join(host.directory, name), bytes)

beforeEach(() => {
  write_file('in.wav', build_wav_bytes({ channels: [new Float32Array(1001)], sample_rate: 22050, bit_depth: 16 }))
  write_file('notes.txt', 'not audio\n')
})

test('the output is a stereo float WAV with the rate and the frame count of the input', async () => {
  await run_command('--store-directory . in.wav out.wav')

  const wav = new WaveFile(readFileSync(path.join(host.directory, 'out.wav')))
  expect(wav.fmt).toMatchObject({ audioFormat: 3, numChannels: 2, sampleRate: 22050, bitsPerSample: 32 })
  expect(wav.getSamples()[0]).toHaveLength(1001)
})

test('Mix and Length out of range are clamped', async () => {
  const { stdout } = await run_command('--store-directory . --mix 250 --length -5 in.wav out.wav')

  expect(JSON.parse(stdout)).toMatchObject({ mix: 100, length: 10 })
})

test.each([
  ['in.wav out.wav', 2, '--store-directory is required'],
  ['--store-directory . --mix loud in.wav out.wav', 2, '--mix must be a number, not "loud"'],
  ['--store-directory . --block-size 0 in.wav out.wav', 2, '--block-size must be an integer'],
  ['--store-directory . notes.txt out.wav', 1, 'notes.txt is not a mono or stereo WAV file'],
  ['--store-directory . --load-state notes.txt in.wav out.wav', 1, 'notes.txt is damaged']
])('"%s" exits with status %i and names the cause', async (command_line, code, message) => {
  await expect(run_command(command_line)).rejects.toMatchObject({ code, stderr: expect.stringContaining(message) })
})
