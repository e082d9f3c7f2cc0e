// Reads the audio of a WAV or AIFF file by byte ranges, so that the cost follows the frames requested and not the
// size of the file.

import { slice_channels } from '#core/dsp/chunks.js'

import { decode_frames } from './pcm.js'
import { read_audio_header } from './read-audio-header.js'
import { create_unsupported_error, DAMAGED_DETAIL } from './unsupported-file.js'

// One native call reads at most 1 MiB.
export const FRAMES_PER_READ = 131072
const FRAMES_PER_STEP = 16384

function * decode_in_steps ({ bytes, header, channels }) {
  const frame_byte_count = header.sample_byte_count * header.channel_count
  for (let frame = 0; frame < channels[0].length; frame += FRAMES_PER_STEP) {
    decode_frames({
      bytes: bytes.subarray(frame * frame_byte_count),
      header,
      channels: slice_channels(channels, frame, frame + FRAMES_PER_STEP)
    })
    yield
  }
}

// Resolves to channels of `frame_count` frames from `start_frame`. The range must lie within `header.frame_count`.
export const read_frames = async ({ files, path, header, start_frame, frame_count, run_task, signal }) => {
  const frame_byte_count = header.sample_byte_count * header.channel_count
  const channels = Array.from({ length: header.channel_count }, () => new Float32Array(frame_count))

  for (let frame = 0; frame < frame_count; frame += FRAMES_PER_READ) {
    const block = slice_channels(channels, frame, frame + FRAMES_PER_READ)
    const offset = header.audio_offset + (start_frame + frame) * frame_byte_count
    const byte_count = block[0].length * frame_byte_count
    const bytes = await files.read_range({ path, offset, byte_count })
    if (bytes.length < byte_count) throw create_unsupported_error(DAMAGED_DETAIL)
    await run_task({ steps: decode_in_steps({ bytes, header, channels: block }), signal })
  }
  return channels
}

export const read_audio_file = async ({ files, path, run_task, signal, max_duration_sec = Infinity }) => {
  const header = await read_audio_header({ files, path })
  const frame_count = Math.min(header.frame_count, Math.round(max_duration_sec * header.sample_rate))
  const channels = await read_frames({ files, path, header, start_frame: 0, frame_count, run_task, signal })
  return { sample_rate: header.sample_rate, channels }
}
