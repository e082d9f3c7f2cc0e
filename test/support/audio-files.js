// Runs the shipping reader and import on bytes in memory. Runs on Node and on Hermes.

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { import_file } from '#core/rooms/import-file.js'
import { run_task } from '#dev/run-steps.js'

import { create_decay } from './signals.js'

// Every bit depth holds these values exactly, and their two bytes differ.
export const EXACT_CHANNELS = [[0, 0x1234, -0x8000, 0x7fff, -1], [0x0102, -0x4321, 1, 0, 0x4000]]
  .map((values) => Float32Array.from(values, (value) => value / 0x8000))

export const create_decay_channels = ({ channel_count = 2, ...decay }) =>
  Array.from({ length: channel_count }, (_, seed) => create_decay({ ...decay, seed }))

// A read-only `platform.files` that holds one file and records the size of each read. A `file_byte_count` beyond
// `bytes` extends the file with zeros. Results start at an odd byteOffset, as the platform's may.
export const create_single_file = ({ bytes, file_byte_count = bytes.length }) => {
  const read_byte_counts = []
  const files = {
    get_file_info: async () => ({ byte_count: file_byte_count, modified_ms: 0 }),
    read_range: async ({ offset, byte_count }) => {
      const range = new Uint8Array(1 + Math.min(byte_count, file_byte_count - offset)).subarray(1)
      range.set(bytes.subarray(offset, offset + range.length))
      read_byte_counts.push(byte_count)
      return range
    }
  }
  const get_read_byte_count = () => read_byte_counts.reduce((sum, byte_count) => sum + byte_count, 0)
  return { files, path: '/picked/file', read_byte_counts, get_read_byte_count }
}

export const read_bytes = ({ bytes, file_byte_count, ...options }) =>
  read_audio_file({ ...create_single_file({ bytes, file_byte_count }), run_task, ...options })

export const import_bytes = ({ bytes, ...options }) =>
  import_file({ ...create_single_file({ bytes }), file_name: 'Hall.wav', run_task, ...options })

// What a refusal matches in toMatchObject().
export const describe_refusal = (detail) => ({ name: 'UserError', message: 'Unsupported file', detail })
