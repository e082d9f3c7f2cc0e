// Parses the header of an AIFF file or of an uncompressed AIFF-C file.

import { find_chunks, get_four_character_code, read_chunk_start } from './chunks.js'
import { COMPRESSED_DETAIL, create_unsupported_error, NO_AUDIO_DETAIL } from './unsupported-file.js'

const AIFF_COMMON_BYTE_COUNT = 18
const AIFC_COMMON_BYTE_COUNT = 22
// The SSND chunk starts with the offset of the first frame and a block size, which is only an alignment hint.
const SOUND_HEADER_BYTE_COUNT = 8

// Keyed by the lower-case compression type, because writers disagree on its case. A type's bit_depth overrides COMM's,
// where QuickTime writes 16 for every type.
const UNCOMPRESSED_ENCODINGS = new Map([
  ['none', {}],
  ['twos', {}],
  ['sowt', { is_little_endian: true }],
  ['raw ', { bit_depth: 8 }],
  ['in24', { bit_depth: 24 }],
  ['42ni', { bit_depth: 24, is_little_endian: true }],
  ['42n1', { bit_depth: 24, is_little_endian: true }], // libsndfile's spelling of 42ni
  ['in32', { bit_depth: 32 }],
  ['23ni', { bit_depth: 32, is_little_endian: true }],
  ['fl32', { bit_depth: 32, is_float: true }],
  ['fl64', { bit_depth: 64, is_float: true }]
])

// 80-bit IEEE 754 extended precision: a sign bit, a 15-bit exponent, and a 64-bit mantissa with an explicit integer
// bit. The upper 32 bits of the mantissa resolve a sample rate to better than 0.001 Hz.
const get_float80 = ({ view, offset }) => {
  const sign = view.getInt16(offset) < 0 ? -1 : 1
  const exponent = (view.getUint16(offset) & 0x7fff) - 16383
  return sign * view.getUint32(offset + 2) * 2 ** (exponent - 31)
}

export const read_aiff_header = async ({ read_view, file_byte_count, is_aifc }) => {
  const { format_chunk, audio_chunk } = await find_chunks({
    read_view, file_byte_count, is_little_endian: false, format_id: 'COMM', audio_id: 'SSND'
  })

  const common_byte_count = is_aifc ? AIFC_COMMON_BYTE_COUNT : AIFF_COMMON_BYTE_COUNT
  const view = await read_chunk_start({ read_view, chunk: format_chunk, byte_count: common_byte_count })
  const compression_type = is_aifc ? get_four_character_code({ view, offset: 18 }).toLowerCase() : 'none'
  const encoding = UNCOMPRESSED_ENCODINGS.get(compression_type)
  if (!encoding) throw create_unsupported_error(COMPRESSED_DETAIL)
  if (!audio_chunk) throw create_unsupported_error(NO_AUDIO_DETAIL)

  const sound_header = await read_chunk_start({ read_view, chunk: audio_chunk, byte_count: SOUND_HEADER_BYTE_COUNT })
  const skipped_byte_count = Math.min(SOUND_HEADER_BYTE_COUNT + sound_header.getUint32(0), audio_chunk.byte_count)
  const { bit_depth = view.getUint16(6), is_float = false, is_little_endian = false } = encoding

  // COMM's frame count is ignored: it is 0 in streamed files and too large in truncated ones.
  return {
    sample_rate: Math.round(get_float80({ view, offset: 8 })),
    channel_count: view.getUint16(0),
    bit_depth,
    sample_byte_count: bit_depth / 8,
    is_float,
    is_little_endian,
    audio_offset: audio_chunk.offset + skipped_byte_count,
    audio_byte_count: audio_chunk.byte_count - skipped_byte_count
  }
}
