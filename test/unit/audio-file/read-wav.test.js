import {
  build_chunk, build_data_chunk, build_ds64_chunk, build_format_chunk, build_id3_tag, build_wav_bytes,
  build_wav_container, join_bytes
} from '#test/support/audio-file-bytes.js'
import { EXACT_CHANNELS as channels, read_bytes } from '#test/support/audio-files.js'

const format_chunk = build_format_chunk({ channels })
const data_chunk = build_data_chunk({ channels })
const build_metadata_chunk = (id, byte_count) => build_chunk({ id, body: new Uint8Array(byte_count).fill(0x41) })

const read_container = async (container) => (await read_bytes({ bytes: build_wav_container(container) })).channels

describe.each([
  { container: 'RIFF' },
  { container: 'RIFX', is_little_endian: false },
  { container: 'extensible RIFF', is_extensible: true },
  { container: 'extensible RIFX', is_extensible: true, is_little_endian: false }
])('$container', (layout) => {
  test.each([
    { encoding: '16-bit', bit_depth: 16 },
    { encoding: '24-bit', bit_depth: 24 },
    { encoding: '32-bit', bit_depth: 32 },
    { encoding: 'float', bit_depth: 32, is_float: true }
  ])('$encoding samples decode exactly', async (encoding) => {
    const bytes = build_wav_bytes({ channels, sample_rate: 88200, ...layout, ...encoding })

    expect(await read_bytes({ bytes })).toEqual({ sample_rate: 88200, channels })
  })
})

test.each([
  { bit_depth: 16, body: [0x01, 0x00, 0xff, 0xff] },
  { bit_depth: 24, body: [0x01, 0x00, 0x00, 0xff, 0xff, 0xff] },
  { bit_depth: 32, body: [0x01, 0x00, 0x00, 0x00, 0xff, 0xff, 0xff, 0xff] }
])('the least significant of $bit_depth bits is kept', async ({ bit_depth, body }) => {
  const chunks = [build_format_chunk({ channels: [channels[0]], bit_depth }), build_chunk({ id: 'data', body })]
  const step = 2 ** (1 - bit_depth)

  expect(await read_container({ chunks })).toEqual([Float32Array.of(step, -step)])
})

test('24 bits in the low bytes of four, as ALSA writes them, keep their level', async () => {
  const chunks = [
    build_format_chunk({ channels: [channels[0]], block_align: 4 }),
    build_chunk({ id: 'data', body: [0x00, 0x00, 0x40, 0x00, 0x00, 0x00, 0xe0, 0x00] })
  ]

  expect(await read_container({ chunks })).toEqual([Float32Array.of(0.5, -0.25)])
})

test('an extensible RIFX with the format tag at the start of its GUID, as SoX writes it, decodes', async () => {
  const bytes = build_wav_bytes({ channels, is_extensible: true, is_little_endian: false })
  const guid_offset = 44
  bytes.set([0x00, 0x01, 0x00, 0x00], guid_offset)

  expect((await read_bytes({ bytes })).channels).toEqual(channels)
})

test('a wrong block_align is ignored', async () => {
  expect((await read_bytes({ bytes: build_wav_bytes({ channels, block_align: 3 }) })).channels).toEqual(channels)
})

test('non-finite and absurdly large float samples become 0', async () => {
  const samples = Float32Array.of(NaN, 6, Infinity, -Infinity, 3e38)
  const bytes = build_wav_bytes({ channels: [samples], bit_depth: 32, is_float: true })

  expect((await read_bytes({ bytes })).channels).toEqual([Float32Array.of(0, 6, 0, 0, 0)])
})

test('metadata chunks before and after the audio are skipped', async () => {
  const chunks = [
    build_metadata_chunk('JUNK', 28), format_chunk, build_metadata_chunk('fact', 4), build_metadata_chunk('abcd', 5),
    data_chunk, build_metadata_chunk('LIST', 60)
  ]

  expect(await read_container({ chunks })).toEqual(channels)
})

test('the audio is found after a chunk of odd size that lacks its pad byte', async () => {
  const unpadded_chunk = build_metadata_chunk('LIST', 5).slice(0, -1)

  expect(await read_container({ chunks: [format_chunk, unpadded_chunk, data_chunk] })).toEqual(channels)
})

test('an ID3 tag in front of the container is skipped', async () => {
  const bytes = join_bytes([build_id3_tag(), build_wav_bytes({ channels })])

  expect((await read_bytes({ bytes })).channels).toEqual(channels)
})

test('the audio may precede the format', async () => {
  expect(await read_container({ chunks: [data_chunk, format_chunk] })).toEqual(channels)
})

test.each([0, 0x7ffff000, 0xffffffff])('audio with the streaming size %d runs to the end of the file', async (size) => {
  expect(await read_container({ size, chunks: [format_chunk, build_data_chunk({ channels, size })] })).toEqual(channels)
})

test('RF64 takes the audio size from ds64', async () => {
  const chunks = [
    build_ds64_chunk({ audio_size: channels[0].length * 6 }), format_chunk,
    build_data_chunk({ channels, size: 0xffffffff }), build_metadata_chunk('LIST', 60)
  ]

  expect(await read_container({ container_id: 'RF64', size: 0xffffffff, chunks })).toEqual(channels)
})

test('a file that ends within a frame gives the complete frames before it', async () => {
  const bytes = build_wav_bytes({ channels }).slice(0, -1)

  expect((await read_bytes({ bytes })).channels).toEqual(channels.map((samples) => samples.slice(0, -1)))
})
