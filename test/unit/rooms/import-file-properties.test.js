// Whatever happens to a file's bytes, the import gives a usable draft or "Unsupported file", at a bounded cost.

import fc from 'fast-check'

import { import_file } from '#core/rooms/import-file.js'
import { run_task } from '#dev/run-steps.js'
import {
  build_aiff_bytes, build_chunk, build_data_chunk, build_ds64_chunk, build_format_chunk, build_id3_tag, build_wav_bytes,
  build_wav_container, join_bytes
} from '#test/support/audio-file-bytes.js'
import {
  create_decay_channels, create_single_file, describe_refusal, EXACT_CHANNELS, read_bytes
} from '#test/support/audio-files.js'

const PARAMETERS = { seed: 20270101, numRuns: 300 }
const MAX_HEADER_OFFSET = 90

const channels = create_decay_channels({ rt60_sec: 0.004 })
const valid_file = fc.constantFrom(
  build_wav_bytes({ channels, bit_depth: 16, sample_rate: 44100 }),
  build_wav_bytes({ channels, bit_depth: 32, is_extensible: true }),
  build_wav_bytes({ channels, bit_depth: 32, is_float: true, is_little_endian: false }),
  build_wav_container({
    container_id: 'RF64',
    chunks: [
      build_ds64_chunk({ audio_size: channels[0].length * 6 }),
      build_format_chunk({ channels }),
      build_data_chunk({ channels, size: 0xffffffff })
    ]
  }),
  join_bytes([build_id3_tag(), build_wav_bytes({ channels })]),
  build_aiff_bytes({ channels }),
  build_aiff_bytes({ channels, compression_type: 'fl32', bit_depth: 32, is_float: true })
)

const expect_draft_or_refusal = async (bytes) => {
  const file = create_single_file({ bytes })
  const result = await import_file({ ...file, file_name: 'Hall.wav', run_task }).catch((error) => error)

  expect(file.get_read_byte_count()).toBeLessThanOrEqual(64 * 1024 + bytes.length)
  if (result instanceof Error) return expect(result).toMatchObject(describe_refusal(expect.stringMatching(/\.$/)))

  // A sample takes at least 2 bytes, and resampling adds at most 9 %.
  expect(result.channels.length * result.channels[0].length).toBeLessThan(0.55 * bytes.length)
  const { rt60Sec, wetGain, decayCurveL } = result.metadata
  const numbers = [rt60Sec, wetGain, ...decayCurveL, ...result.channels.flatMap((samples) => [...samples])]
  expect(numbers.filter((number) => !Number.isFinite(number))).toEqual([])
}

test('changed header bytes give a draft or a refusal', async () => {
  const changes = fc.array(fc.tuple(fc.nat(MAX_HEADER_OFFSET), fc.nat(255)), { minLength: 1, maxLength: 4 })

  await fc.assert(fc.asyncProperty(valid_file, changes, async (bytes, changes) => {
    await expect_draft_or_refusal(Object.assign(bytes.slice(), Object.fromEntries(changes)))
  }), PARAMETERS)
})

test('an extreme value in any header field gives a draft or a refusal', async () => {
  const field = fc.record({
    offset: fc.nat(MAX_HEADER_OFFSET / 2).map((index) => 2 * index),
    value: fc.constantFrom(0, 1, 3, 7, 0xffff, 0x7fffffff, 0x80000000, 0xfffffff8, 0xffffffff),
    is_little_endian: fc.boolean()
  })

  await fc.assert(fc.asyncProperty(valid_file, field, async (valid_bytes, { offset, value, is_little_endian }) => {
    const bytes = valid_bytes.slice()
    new DataView(bytes.buffer).setUint32(offset, value, is_little_endian)
    await expect_draft_or_refusal(bytes)
  }), PARAMETERS)
})

test('a file that ends anywhere gives a draft or a refusal', async () => {
  const length = fc.oneof(fc.nat(MAX_HEADER_OFFSET), fc.nat(800))

  await fc.assert(fc.asyncProperty(valid_file, length, async (bytes, byte_count) => {
    await expect_draft_or_refusal(bytes.subarray(0, byte_count))
  }), PARAMETERS)
})

test('arbitrary bytes as float samples give a finite draft or a refusal', async () => {
  const format_chunk = build_format_chunk({ channels, sample_rate: 96000, bit_depth: 32, is_float: true })

  await fc.assert(fc.asyncProperty(fc.uint8Array({ minLength: 512, maxLength: 1024 }), async (body) => {
    await expect_draft_or_refusal(build_wav_container({ chunks: [format_chunk, build_chunk({ id: 'data', body })] }))
  }), { ...PARAMETERS, numRuns: 50 })
})

test('unknown chunks of any size, in any order, leave the samples unchanged', async () => {
  const required_chunks = [build_format_chunk, build_data_chunk].map((build) => build({ channels: EXACT_CHANNELS }))
  const shuffled_chunks = fc.array(fc.uint8Array().map((body) => build_chunk({ id: 'meta', body })))
    .map((unknown_chunks) => [...required_chunks, ...unknown_chunks])
    .chain((chunks) => fc.shuffledSubarray(chunks, { minLength: chunks.length }))

  await fc.assert(fc.asyncProperty(shuffled_chunks, async (chunks) => {
    expect((await read_bytes({ bytes: build_wav_container({ chunks }) })).channels).toEqual(EXACT_CHANNELS)
  }), PARAMETERS)
})
