// Checks in both directions against SoX and libsndfile: files that they write import, and SoX reads a shared room.

import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { join } from 'node:path'

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { import_file } from '#core/rooms/import-file.js'
import { create_room_store } from '#core/rooms/room-store.js'
import { create_room_sharer } from '#core/rooms/share-room.js'
import { run_task } from '#dev/run-steps.js'
import { create_memory_storage } from '#dev/stand-ins/memory-storage.js'
import { create_node_files } from '#dev/stand-ins/node-files.js'
import { build_wav_bytes, encode_samples } from '#test/support/audio-file-bytes.js'
import { create_decay_channels, describe_refusal, import_bytes } from '#test/support/audio-files.js'
import { get_error_db } from '#test/support/signals.js'

// Every supported encoding holds 16-bit values exactly. The first sample is at full scale, because sndfile-convert
// normalises what it converts to float.
const quantise_channel = (samples) =>
  samples.map((sample, frame) => frame === 0 ? -1 : Math.floor(sample * 0x8000) / 0x8000)

const SOURCE = {
  channels: create_decay_channels({ rt60_sec: 0.2, sample_rate: 44100 }).map(quantise_channel),
  sample_rate: 44100,
  bit_depth: 16
}
const SOX_RAW_INPUT = '-t raw -r 44100 -c 2 -e signed -b 16 -L -'
const COMPRESSED = /compressed/
const UNKNOWN_FORMAT = /Choose a WAV or AIFF/

// A command line, then the expected cause if the result is to be refused. A last argument of - is a pipe, in which
// the program cannot go back to complete its header.
const CONVERSIONS = [
  ['sox source.wav -b 24 output.wav'],
  ['sox source.wav -b 32 output.wav'],
  ['sox source.wav -b 24 -t wavpcm output.wav'],
  ['sox source.wav -e float -b 32 output.wav'],
  ['sox source.wav -B output.wav'],
  ['sox source.wav -B -b 24 output.wav'],
  ['sox source.wav output.aiff'],
  ['sox source.wav -b 24 --comment Crypt output.aiff'],
  ['sox source.wav -b 32 output.aifc'],
  ['sox source.wav -e float -b 32 output.aifc'],
  [`sox ${SOX_RAW_INPUT} -b 24 -t wav -`],
  [`sox ${SOX_RAW_INPUT} -b 24 -t aiff -`],
  ['sox source.wav -b 8 output.wav', /8-bit/],
  ['sox source.wav -e float -b 64 output.wav', /64-bit/],
  ['sox source.wav -e ima-adpcm output.wav', COMPRESSED],
  ['sox source.wav -c 6 output.wav', /6 channels/],
  ['sox source.wav -r 32000 output.wav', /32 kHz/],
  ['sox -R -v 0 source.wav -r 48000 output.wav', /silent/],
  ['sndfile-convert -pcm24 source.wav output.wav'],
  ['sndfile-convert -float32 source.wav output.wav'],
  ['sndfile-convert -pcm24 source.wav output.wavex'],
  ['sndfile-convert -float32 source.wav output.wavex'],
  ['sndfile-convert -pcm24 -endian=big source.wav output.wav'],
  ['sndfile-convert -pcm24 source.wav output.rf64'],
  ['sndfile-convert -pcm24 source.wav output.aif'],
  ['sndfile-convert -float32 source.wav output.aif'],
  ['sndfile-convert -pcm24 -endian=big source.wav output.aif'],
  ['sndfile-convert -pcm16 -endian=little source.wav output.aif'],
  ['sndfile-convert -pcm24 -endian=little source.wav output.aif'],
  ['sndfile-convert -pcm32 -endian=little source.wav output.aif'],
  ['sndfile-convert -ulaw source.wav output.aif', COMPRESSED],
  ['sndfile-convert source.wav output.flac', UNKNOWN_FORMAT],
  ['sndfile-convert source.wav output.caf', UNKNOWN_FORMAT],
  ['sndfile-convert source.wav output.w64', UNKNOWN_FORMAT]
]

const files = create_node_files()

const check_conversion = async ({ command_line, expected_detail, output_directory }) => {
  const [program, ...program_arguments] = command_line.split(' ')
  const file_name = program_arguments.at(-1)
  const path = join(output_directory, file_name)
  const options = { cwd: output_directory, stdio: 'pipe' }

  if (file_name === '-') {
    const bytes = execFileSync(program, program_arguments, { ...options, input: encode_samples(SOURCE) })
    await files.write_bytes({ path, bytes })
  } else {
    await files.write_bytes({ path: join(output_directory, 'source.wav'), bytes: build_wav_bytes(SOURCE) })
    execFileSync(program, program_arguments, options)
  }

  if (expected_detail) {
    await assert.rejects(import_file({ files, path, file_name, run_task }), describe_refusal(expected_detail))
  } else {
    const { sample_rate, channels } = await read_audio_file({ files, path, run_task })
    assert.deepEqual([sample_rate, channels], [SOURCE.sample_rate, SOURCE.channels], 'The audio differs from SOURCE.')
  }
}

const share_draft = async ({ draft, output_directory }) => {
  const assets = join(import.meta.dirname, '../../assets')
  const dependencies = { files, directories: { shared: output_directory, cache: output_directory, assets }, run_task }
  const room_store = create_room_store({
    ...dependencies, storage: create_memory_storage(), create_uuid: randomUUID, notify_rooms_changed: () => {}
  })
  await room_store.open()
  const room = await room_store.save_room({ draft, name: 'Stairwell' })

  let shared_path
  const share_file = async ({ path }) => { shared_path = path }
  await create_room_sharer({ ...dependencies, room_store, share_file })({ id: room.id })
  return shared_path
}

const check_shared_room = async ({ channel_count, output_directory }) => {
  const bytes = build_wav_bytes({ ...SOURCE, channels: SOURCE.channels.slice(0, channel_count) })
  const draft = await import_bytes({ bytes })

  const path = await share_draft({ draft, output_directory })

  const format = ['-r', '-c', '-s'].map((option) => Number(execFileSync('sox', ['--info', option, path])))
  assert.deepEqual(format, [48000, 2, 0.2 * 48000])
  const right_channel_bytes = execFileSync('sox', [path, '-t', 'f32', '-', 'remix', '2'])
  const actual = new Float32Array(Uint8Array.from(right_channel_bytes).buffer)
  assert.ok(get_error_db({ actual, expected: draft.channels.at(-1) }) < -110, 'SoX decoded different samples.')
}

export const create_tool_checks = ({ output_directory }) => [
  ...CONVERSIONS.map(([command_line, expected_detail]) => ({
    name: command_line,
    run: () => check_conversion({ command_line, expected_detail, output_directory })
  })),
  ...[1, 2].map((channel_count) => ({
    name: `SoX reads a shared room of ${channel_count} channels`,
    run: () => check_shared_room({ channel_count, output_directory })
  }))
]
