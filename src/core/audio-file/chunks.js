// The chunk structure that WAV (RIFF) and AIFF (IFF) share: a 12-byte container header, then chunks that each have a
// four-character id, a 32-bit size and a body padded to an even length. No size field is trusted beyond the file's end.

import { create_unsupported_error, DAMAGED_DETAIL } from './unsupported-file.js'

export const CONTAINER_HEADER_BYTE_COUNT = 12
export const CHUNK_HEADER_BYTE_COUNT = 8
// In a size field: the size is stored in the ds64 chunk (RF64), or the chunk runs to the end of the file.
export const UNKNOWN_SIZE = 0xffffffff

// Holds all the headers of a typical broadcast WAV, so that they cost one native call.
const WINDOW_BYTE_COUNT = 32 * 1024
// Real files have about ten chunks. The limit bounds the native calls that a corrupt file can cause.
const MAX_CHUNK_COUNT = 256

export const get_four_character_code = ({ view, offset }) => String.fromCharCode(
  view.getUint8(offset), view.getUint8(offset + 1), view.getUint8(offset + 2), view.getUint8(offset + 3)
)

// Returns `read_view`, which resolves to a DataView of exactly `byte_count` header bytes or refuses the file.
export const create_view_reader = ({ files, path }) => {
  let window_offset = 0
  let window_bytes = new Uint8Array(0)

  const read_view = async ({ offset, byte_count }) => {
    if (offset < window_offset || offset + byte_count > window_offset + window_bytes.length) {
      window_bytes = await files.read_range({ path, offset, byte_count: WINDOW_BYTE_COUNT })
      window_offset = offset
      if (window_bytes.length < byte_count) throw create_unsupported_error(DAMAGED_DETAIL)
    }
    return new DataView(window_bytes.buffer, window_bytes.byteOffset + offset - window_offset, byte_count)
  }

  return read_view
}

// Reads the first `byte_count` bytes of a chunk that the format requires.
export const read_chunk_start = async ({ read_view, chunk, byte_count }) => {
  if (!chunk || chunk.byte_count < byte_count) throw create_unsupported_error(DAMAGED_DETAIL)
  return read_view({ offset: chunk.offset, byte_count })
}

// Locates the bodies of the format chunk and the audio chunk, in either order, as `{ offset, byte_count }` or null.
// `long_audio_size` is the 64-bit size that replaces UNKNOWN_SIZE in the audio chunk.
export const find_chunks = async ({
  read_view, file_byte_count, is_little_endian, format_id, audio_id, long_audio_size = Infinity
}) => {
  const read_chunk_header = async (offset) => {
    const view = await read_view({ offset, byte_count: CHUNK_HEADER_BYTE_COUNT })
    return { id: get_four_character_code({ view, offset: 0 }), size: view.getUint32(4, is_little_endian) }
  }
  const has_chunk_header = (offset) => offset + CHUNK_HEADER_BYTE_COUNT <= file_byte_count

  // A writer that cannot seek, or that was killed, leaves size 0 on audio that runs to the end of the file. Under a
  // correct container size, 0 is true, and what follows is metadata.
  const container = await read_chunk_header(0)
  const is_finalised = CHUNK_HEADER_BYTE_COUNT + container.size === file_byte_count
  const resolve_audio_size = (size) => {
    const declared_size = size === UNKNOWN_SIZE ? long_audio_size : size
    return declared_size === 0 && !is_finalised ? Infinity : declared_size
  }

  // Some writers omit the pad byte after a chunk of odd size.
  const is_pad_byte_missing = async (offset) =>
    has_chunk_header(offset) && [format_id, audio_id].includes((await read_chunk_header(offset)).id)

  let format_chunk = null
  let audio_chunk = null
  let offset = CONTAINER_HEADER_BYTE_COUNT
  for (let index = 0; !(format_chunk && audio_chunk) && has_chunk_header(offset); index++) {
    if (index === MAX_CHUNK_COUNT) throw create_unsupported_error(DAMAGED_DETAIL)

    const { id, size } = await read_chunk_header(offset)
    offset += CHUNK_HEADER_BYTE_COUNT
    const byte_count = Math.min(id === audio_id ? resolve_audio_size(size) : size, file_byte_count - offset)
    if (id === format_id) format_chunk = { offset, byte_count }
    if (id === audio_id) audio_chunk = { offset, byte_count }

    offset += byte_count
    if (byte_count % 2 === 1 && !(await is_pad_byte_missing(offset))) offset += 1
  }
  return { format_chunk, audio_chunk }
}
