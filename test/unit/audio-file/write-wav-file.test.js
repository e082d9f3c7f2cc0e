import { WaveFile } from 'wavefile'

import { create_wav_writer, write_wav_file } from '#core/audio-file/write-wav-file.js'
import { CancelledError } from '#core/errors.js'
import { run_task } from '#dev/run-steps.js'
import { build_wav_bytes, join_bytes } from '#test/support/audio-file-bytes.js'
import { create_decay_channels, EXACT_CHANNELS, read_bytes } from '#test/support/audio-files.js'

const create_destination = () => {
  const writes = []
  const record_write = async ({ bytes }) => { writes.push(bytes) }
  return { files: { write_bytes: record_write, append_bytes: record_write }, path: '/room.wav', writes }
}

const write_channels = async ({ channels, signal }) => {
  const destination = create_destination()
  await write_wav_file({ ...destination, channels, sample_rate: 48000, run_task, signal })
  return { writes: destination.writes, bytes: join_bytes(destination.writes) }
}

const write_and_decode = async (samples) => {
  const { bytes } = await write_channels({ channels: [Float32Array.from(samples)] })
  return Array.from(new WaveFile(bytes).getSamples())
}

const LONG_CHANNELS = create_decay_channels({ rt60_sec: 3 })

test('another decoder reads the format', async () => {
  const { bytes } = await write_channels({ channels: EXACT_CHANNELS })

  expect(new WaveFile(bytes).fmt).toMatchObject({
    audioFormat: 1, numChannels: 2, sampleRate: 48000, byteRate: 288000, blockAlign: 6, bitsPerSample: 24
  })
})

test('samples round to the nearest 24-bit step', async () => {
  const samples = [0, 0.4, 0.6, -0.4, -0.6, 70000].map((step_count) => step_count / 2 ** 23)

  expect(await write_and_decode(samples)).toEqual([0, 0, 1, 0, -1, 70000])
})

test('samples beyond full scale clip instead of wrapping', async () => {
  expect(await write_and_decode([1, 300, -1, -300])).toEqual([2 ** 23 - 1, 2 ** 23 - 1, -(2 ** 23), -(2 ** 23)])
})

test('NaN is written as silence', async () => {
  expect(await write_and_decode([NaN, 0.5])).toEqual([0, 2 ** 22])
})

// The header and 32753 mono frames fill the first write, and 32768 more fill the second.
test.each([1, 32753, 32754, 65519, 65520, 65521])('%d mono frames have the right sizes and padding', async (length) => {
  const channels = [LONG_CHANNELS[0].subarray(0, length)]

  const { bytes } = await write_channels({ channels })

  expect(Buffer.compare(bytes, build_wav_bytes({ channels }))).toBe(0)
})

test('writing what was read reproduces a 24-bit file', async () => {
  const original_bytes = build_wav_bytes({ channels: LONG_CHANNELS })

  const { bytes } = await write_channels(await read_bytes({ bytes: original_bytes }))

  expect(Buffer.compare(bytes, original_bytes)).toBe(0)
})

test('no write carries more than 96 KiB', async () => {
  const { writes } = await write_channels({ channels: LONG_CHANNELS })

  expect(Math.max(...writes.map(({ length }) => length))).toBeLessThanOrEqual(96 * 1024)
})

test('an aborted signal cancels the write', async () => {
  await expect(write_channels({ channels: LONG_CHANNELS, signal: AbortSignal.abort() })).rejects.toThrow(CancelledError)
})

describe('a recording of unknown length, appended in 40 ms buffers', () => {
  const write_recording = async () => {
    const destination = create_destination()
    const writer = create_wav_writer({ ...destination, sample_rate: 48000, channel_count: 2, run_task })
    for (let frame = 0; frame < LONG_CHANNELS[0].length; frame += 1920) {
      await writer.append({ channels: LONG_CHANNELS.map((samples) => samples.subarray(frame, frame + 1920)) })
    }
    await writer.close()
    return destination.writes
  }

  test('reads back whole', async () => {
    const audio = await read_bytes({ bytes: join_bytes(await write_recording()) })

    expect(Buffer.compare(build_wav_bytes(audio), build_wav_bytes({ channels: LONG_CHANNELS }))).toBe(0)
  })

  test('takes one write for each 96 KiB', async () => {
    expect(await write_recording()).toHaveLength(Math.ceil(3 * 48000 * 6 / (96 * 1024)))
  })
})
