import {
  build_aiff_bytes, build_aiff_container, build_common_chunk, build_sound_chunk
} from '#test/support/audio-file-bytes.js'
import { EXACT_CHANNELS as channels, read_bytes } from '#test/support/audio-files.js'

const read_channels = async (bytes) => (await read_bytes({ bytes })).channels

test.each([16, 24, 32])('%d-bit AIFF samples decode exactly', async (bit_depth) => {
  expect(await read_channels(build_aiff_bytes({ channels, bit_depth }))).toEqual(channels)
})

test.each([
  { compression_type: 'NONE', bit_depth: 24 },
  { compression_type: 'twos', bit_depth: 16 },
  { compression_type: 'sowt', bit_depth: 16, is_little_endian: true },
  { compression_type: 'in24', bit_depth: 24 },
  { compression_type: '42ni', bit_depth: 24, is_little_endian: true },
  { compression_type: 'in32', bit_depth: 32 },
  { compression_type: '23ni', bit_depth: 32, is_little_endian: true },
  { compression_type: 'fl32', bit_depth: 32, is_float: true },
  { compression_type: 'FL32', bit_depth: 32, is_float: true }
])('AIFF-C $compression_type samples decode exactly', async (encoding) => {
  expect(await read_channels(build_aiff_bytes({ channels, ...encoding }))).toEqual(channels)
})

test('the compression type overrides the bit depth that QuickTime writes', async () => {
  const chunks = [
    build_common_chunk({ channels, compression_type: 'fl32', bit_depth: 16 }),
    build_sound_chunk({ channels, bit_depth: 32, is_float: true })
  ]

  expect(await read_channels(build_aiff_container({ form_type: 'AIFC', chunks }))).toEqual(channels)
})

test.each([
  { sample_rate: 44100, expected_rate: 44100 },
  { sample_rate: 96000, expected_rate: 96000 },
  { sample_rate: 48000 / 1.001, expected_rate: 47952 }
])('the 80-bit sample rate $sample_rate reads as $expected_rate', async ({ sample_rate, expected_rate }) => {
  expect((await read_bytes({ bytes: build_aiff_bytes({ channels, sample_rate }) })).sample_rate).toBe(expected_rate)
})

test('SSND may precede COMM', async () => {
  const chunks = [build_sound_chunk({ channels }), build_common_chunk({ channels })]

  expect(await read_channels(build_aiff_container({ chunks }))).toEqual(channels)
})

test('the bytes before the SSND offset are not audio', async () => {
  expect(await read_channels(build_aiff_bytes({ channels, first_frame_offset: 50 }))).toEqual(channels)
})

test.each([0, 2, 1e9])('the frames present win over a declared count of %d', async (frame_count) => {
  expect(await read_channels(build_aiff_bytes({ channels, frame_count }))).toEqual(channels)
})

test('audio in a streamed file, whose sizes are 0, runs to the end of the file', async () => {
  const chunks = [build_common_chunk({ channels, frame_count: 0 }), build_sound_chunk({ channels, size: 0 })]

  expect(await read_channels(build_aiff_container({ size: 0, chunks }))).toEqual(channels)
})
