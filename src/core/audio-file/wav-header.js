// Parses the header of a WAV file: RIFF, big-endian RIFX, or RF64 (EBU Tech 3306), with a plain or extensible format.

import {
  CHUNK_HEADER_BYTE_COUNT, CONTAINER_HEADER_BYTE_COUNT, find_chunks, get_four_character_code, read_chunk_start
} from './chunks.js'
import { COMPRESSED_DETAIL, create_unsupported_error, NO_AUDIO_DETAIL } from './unsupported-file.js'

export const WAVE_FORMAT_PCM = 1
const WAVE_FORMAT_IEEE_FLOAT = 3
const WAVE_FORMAT_EXTENSIBLE = 0xfffe

export const FORMAT_BYTE_COUNT = 16
const EXTENSIBLE_FORMAT_BYTE_COUNT = 40

// ds64 must be the first chunk. Its body starts with two 64-bit sizes: the container's, then the audio's.
const read_long_audio_size = async ({ read_view }) => {
  const view = await read_view({ offset: CONTAINER_HEADER_BYTE_COUNT, byte_count: CHUNK_HEADER_BYTE_COUNT + 16 })
  if (get_four_character_code({ view, offset: 0 }) !== 'ds64') return Infinity
  return view.getUint32(16, true) + view.getUint32(20, true) * 2 ** 32
}

// The first 32 bits of the extensible format's subformat GUID hold an ordinary 16-bit format tag. In a big-endian
// file, writers disagree on which half holds it.
const read_subformat_tag = async ({ read_view, format_chunk, is_little_endian }) => {
  const view = await read_chunk_start({ read_view, chunk: format_chunk, byte_count: EXTENSIBLE_FORMAT_BYTE_COUNT })
  return view.getUint16(24, is_little_endian) || view.getUint16(26, is_little_endian)
}

export const read_wav_header = async ({ read_view, file_byte_count, is_little_endian }) => {
  const long_audio_size = await read_long_audio_size({ read_view })
  const { format_chunk, audio_chunk } = await find_chunks({
    read_view, file_byte_count, is_little_endian, format_id: 'fmt ', audio_id: 'data', long_audio_size
  })

  const view = await read_chunk_start({ read_view, chunk: format_chunk, byte_count: FORMAT_BYTE_COUNT })
  const declared_tag = view.getUint16(0, is_little_endian)
  const channel_count = view.getUint16(2, is_little_endian)
  const sample_rate = view.getUint32(4, is_little_endian)
  const block_align = view.getUint16(12, is_little_endian)
  const bit_depth = view.getUint16(14, is_little_endian)

  const format_tag = declared_tag === WAVE_FORMAT_EXTENSIBLE
    ? await read_subformat_tag({ read_view, format_chunk, is_little_endian })
    : declared_tag
  const is_float = format_tag === WAVE_FORMAT_IEEE_FLOAT
  if (!is_float && format_tag !== WAVE_FORMAT_PCM) throw create_unsupported_error(COMPRESSED_DETAIL)
  if (!audio_chunk) throw create_unsupported_error(NO_AUDIO_DETAIL)

  // ALSA's S24_LE keeps 24 bits in the low three of four bytes. Any other unexpected block_align is a writer's mistake.
  const is_padded_24_bit = bit_depth === 24 && block_align === 4 * channel_count

  return {
    sample_rate,
    channel_count,
    bit_depth,
    sample_byte_count: is_padded_24_bit ? 4 : bit_depth / 8,
    is_float,
    is_little_endian,
    audio_offset: audio_chunk.offset,
    audio_byte_count: audio_chunk.byte_count
  }
}
