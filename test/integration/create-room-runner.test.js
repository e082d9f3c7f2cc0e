import { spawnSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { simulate_clap_recording, simulate_tone_recording } from '#dev/simulation/recordings.js'
import { create_room } from '#dev/simulation/room.js'
import { build_mp3_bytes, build_wav_bytes } from '#test/support/audio-file-bytes.js'
import { create_decay } from '#test/support/signals.js'

const RUNNER_PATH = join(__dirname, '../../dev/runners/create-room.js')

let directory

beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'afterroom-runner-'))
  const room = create_room({ seed: 3, rt60_sec: 0.6 })
  const inputs = {
    'Hall.wav': build_wav_bytes({ channels: [create_decay({ rt60_sec: 0.3 })] }),
    'song.mp3': build_mp3_bytes(),
    'tone.wav': build_wav_bytes(simulate_tone_recording({ seed: 3, room })),
    'clap.wav': build_wav_bytes(simulate_clap_recording({ seed: 3, room }))
  }
  for (const [name, bytes] of Object.entries(inputs)) writeFileSync(join(directory, name), bytes)
})

afterAll(() => rmSync(directory, { recursive: true }))

// As if npm had been started in `directory`.
const run_command = (argument_text) => {
  const options = { encoding: 'utf8', env: { ...process.env, INIT_CWD: directory } }
  const { status, stdout, stderr } = spawnSync(process.execPath, [RUNNER_PATH, ...argument_text.split(' ')], options)
  return { status, stderr, lines: stdout.split('\n').filter(Boolean).map((line) => JSON.parse(line)) }
}

test('an import prints the room that it stored', () => {
  const { status, lines } = run_command('import --store-directory single Hall.wav')
  const room = JSON.parse(readFileSync(join(directory, `single/rooms/${lines[0].room.id}.json`), 'utf8'))
  expect({ status, lines }).toEqual({ status: 0, lines: [{ file: 'Hall.wav', room, warnings: [] }] })
})

test('each file gets a line, in order, and any failure gives status 1', () => {
  expect(run_command('import --store-directory mixed song.mp3 absent.wav Hall.wav')).toMatchObject({
    status: 1,
    lines: [
      { file: 'song.mp3', error: 'Unsupported file' },
      { file: 'absent.wav', error: 'File not found' },
      { file: 'Hall.wav', room: { name: 'Hall' } }
    ]
  })
})

test.each([
  ['tone', 'builtin', true],
  ['tone', 'usb', false],
  ['clap', 'builtin', false]
])('a %s recording from a %s device gives a stereo room with corrected %s', (source, device, corrected) => {
  const { lines } = run_command(`${source} --store-directory ${source}-${device} --device ${device} ${source}.wav`)
  expect(lines).toMatchObject([{ room: { name: 'Room 1', source, channels: 2, corrected } }])
})

test.each([
  ['hum --store-directory store Hall.wav', 'Expected import, tone or clap'],
  ['import Hall.wav', '--store-directory is required'],
  ['import --store-directory store', 'At least one FILE'],
  ['tone --store-directory store --device bluetooth tone.wav', '--device must be builtin or usb'],
  ['import --store-directory Hall.wav Hall.wav', 'Cannot open --store-directory']
])('"%s" is refused with "%s"', (argument_text, message) => {
  expect(run_command(argument_text)).toEqual({ status: 2, stderr: expect.stringContaining(message), lines: [] })
})
