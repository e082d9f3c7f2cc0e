// Writes 24-bit PCM WAV files with the canonical 44-byte header, whole or incrementally.

import { slice_channels } from '#core/dsp/chunks.js'

import { CHUNK_HEADER_BYTE_COUNT, UNKNOWN_SIZE } from './chunks.js'
import { encode_frames, INT24_BYTE_COUNT } from './pcm.js'
import { FORMAT_BYTE_COUNT, WAVE_FORMAT_PCM } from './wav-header.js'

const HEADER_BYTE_COUNT = 44
// The most that one write may carry: on the phone it is base64-encoded in a single step.
const BUFFER_BYTE_COUNT = 96 * 1024

// A `frame_count` of null gives a streaming header, whose audio runs to the end of the file.
const encode_header = ({ sample_rate, channel_count, frame_count }) => {
  const frame_byte_count = channel_count * INT24_BYTE_COUNT
  const audio_size = frame_count === null ? UNKNOWN_SIZE : frame_count * frame_byte_count
  const container_size = HEADER_BYTE_COUNT - CHUNK_HEADER_BYTE_COUNT + audio_size + audio_size % 2

  const bytes = new Uint8Array(HEADER_BYTE_COUNT)
  const view = new DataView(bytes.buffer)
  const set_id = (offset, id) => bytes.set(Array.from(id, (character) => character.charCodeAt(0)), offset)
  set_id(0, 'RIFF')
  view.setUint32(4, Math.min(container_size, UNKNOWN_SIZE), true)
  set_id(8, 'WAVE')
  set_id(12, 'fmt ')
  view.setUint32(16, FORMAT_BYTE_COUNT, true)
  view.setUint16(20, WAVE_FORMAT_PCM, true)
  view.setUint16(22, channel_count, true)
  view.setUint32(24, sample_rate, true)
  view.setUint32(28, sample_rate * frame_byte_count, true)
  view.setUint16(32, frame_byte_count, true)
  view.setUint16(34, INT24_BYTE_COUNT * 8, true)
  set_id(36, 'data')
  view.setUint32(40, audio_size, true)
  return bytes
}

// Returns `{ append({ channels }), close() }`. Await each call before the next. Frames are buffered, so the file is
// complete only after close(). Omit `frame_count` when the length is not known in advance.
export const create_wav_writer = ({
  files, path, sample_rate, channel_count, frame_count = null, run_task, signal
}) => {
  const frame_byte_count = channel_count * INT24_BYTE_COUNT
  const pad_byte_count = frame_count === null ? 0 : (frame_count * frame_byte_count) % 2

  let buffer = new Uint8Array(BUFFER_BYTE_COUNT)
  buffer.set(encode_header({ sample_rate, channel_count, frame_count }))
  let buffered_byte_count = HEADER_BYTE_COUNT
  let is_file_created = false

  const flush_buffer = async () => {
    const bytes = buffer.subarray(0, buffered_byte_count)
    await (is_file_created ? files.append_bytes({ path, bytes }) : files.write_bytes({ path, bytes }))
    is_file_created = true
    buffer = new Uint8Array(BUFFER_BYTE_COUNT)
    buffered_byte_count = 0
  }

  // Encodes as many frames as the buffer holds, and returns the rest.
  function * fill_buffer (channels) {
    const free_frame_count = Math.floor((BUFFER_BYTE_COUNT - pad_byte_count - buffered_byte_count) / frame_byte_count)
    const block = slice_channels(channels, 0, free_frame_count)
    encode_frames({ channels: block, bytes: buffer.subarray(buffered_byte_count) })
    buffered_byte_count += block[0].length * frame_byte_count
    yield
    return slice_channels(channels, free_frame_count)
  }

  const append = async ({ channels }) => {
    let remainder = await run_task({ steps: fill_buffer(channels), signal })
    while (remainder[0].length > 0) {
      await flush_buffer()
      remainder = await run_task({ steps: fill_buffer(remainder), signal })
    }
  }

  const close = async () => {
    buffered_byte_count += pad_byte_count
    await flush_buffer()
  }

  return { append, close }
}

export const write_wav_file = async ({ files, path, channels, sample_rate, run_task, signal }) => {
  const writer = create_wav_writer({
    files, path, sample_rate, channel_count: channels.length, frame_count: channels[0].length, run_task, signal
  })
  await writer.append({ channels })
  await writer.close()
}
