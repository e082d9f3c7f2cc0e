// Turns a WAV or AIFF file into a draft room. The audio is resampled, limited to 20 s and normalised, and otherwise
// left as its author made it. The file is only read.

import { FRAMES_PER_READ, read_frames } from '#core/audio-file/read-audio-file.js'
import { read_audio_header } from '#core/audio-file/read-audio-header.js'
import { create_unsupported_error } from '#core/audio-file/unsupported-file.js'
import { CHUNK_FRAME_COUNT, slice_channels } from '#core/dsp/chunks.js'
import { apply_fade_out } from '#core/dsp/fades.js'
import { get_peak } from '#core/dsp/levels.js'
import { create_resampler } from '#core/dsp/resample.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

import { create_draft } from './draft.js'
import { create_import_progress } from './import-progress.js'
import { WARNINGS } from './warnings.js'

const MIN_SAMPLE_RATE = 44100
const MAX_SAMPLE_RATE = 96000
const MAX_DURATION_SEC = 20
const TRUNCATION_FADE_FRAME_COUNT = 0.05 * ROOM_SAMPLE_RATE
// One frame for each point of the decay curve.
const MIN_FRAME_COUNT = 64
// Editors dither even silence. Normalising that would turn it into a burst of full-scale noise.
const MAX_DITHER_STEP_COUNT = 4

// An extension starts with a letter, so "Hall 2.5s" has none.
const remove_extension = (file_name) => file_name.replace(/\.[a-z][a-z0-9]{1,3}$/i, '')

const validate_header = ({ sample_rate, frame_count }) => {
  if (sample_rate < MIN_SAMPLE_RATE || sample_rate > MAX_SAMPLE_RATE) {
    throw create_unsupported_error(`Its sample rate is ${sample_rate / 1000} kHz. Use 44.1 to 96 kHz.`)
  }
  if (frame_count < MIN_FRAME_COUNT) throw create_unsupported_error('It is too short to be a room.')
}

// Resolves to the first `frame_count` frames at 48 kHz, and whether they are silent. Progress runs from 0 to 1.
const read_resampled = async ({ files, path, header, frame_count, run_task, signal, on_progress }) => {
  const { sample_rate, channel_count, bit_depth } = header
  const resampler = create_resampler({ input_rate: sample_rate, channel_count })
  const silence_threshold = MAX_DITHER_STEP_COUNT / 2 ** (bit_depth - 1)
  const output_frame_count = Math.round(frame_count * ROOM_SAMPLE_RATE / sample_rate)
  const channels = Array.from({ length: channel_count }, () => new Float32Array(output_frame_count))
  let output_offset = 0
  let is_silent = true

  const append_output = (block) => {
    block.forEach((samples, index) => channels[index].set(samples, output_offset))
    output_offset += block[0].length
  }

  function * resample_block ({ block, start_frame }) {
    for (let offset = 0; offset < block[0].length; offset += CHUNK_FRAME_COUNT) {
      const chunk = slice_channels(block, offset, offset + CHUNK_FRAME_COUNT)
      is_silent = is_silent && chunk.every((samples) => get_peak(samples) <= silence_threshold)
      append_output(yield * resampler.push({ channels: chunk }))
      yield (start_frame + offset + chunk[0].length) / frame_count
    }
  }

  for (let start_frame = 0; start_frame < frame_count; start_frame += FRAMES_PER_READ) {
    const range = { start_frame, frame_count: Math.min(FRAMES_PER_READ, frame_count - start_frame) }
    const block = await read_frames({ files, path, header, ...range, run_task, signal })
    await run_task({ steps: resample_block({ block, start_frame }), signal, on_progress })
  }
  append_output(await run_task({ steps: resampler.flush(), signal }))
  return { channels, is_silent }
}

export const import_file = async ({ files, path, file_name, run_task, signal, on_progress }) => {
  const header = await read_audio_header({ files, path })
  validate_header(header)

  const frame_count = Math.min(header.frame_count, MAX_DURATION_SEC * header.sample_rate)
  const is_truncated = frame_count < header.frame_count
  const progress = create_import_progress({ sample_rate: header.sample_rate, on_progress })

  const { channels, is_silent } = await read_resampled({
    files, path, header, frame_count, run_task, signal, on_progress: progress.report_reading
  })
  if (is_silent) throw create_unsupported_error(is_truncated ? 'Its first 20 s are silent.' : 'It is silent.')
  if (is_truncated) channels.forEach((samples) => apply_fade_out({ samples, frame_count: TRUNCATION_FADE_FRAME_COUNT }))

  const warnings = is_truncated ? [WARNINGS.truncated] : []
  const steps = create_draft({ channels, source: 'import', warnings, suggested_name: remove_extension(file_name) })
  return run_task({ steps: progress.track_analysis({ steps, channels }), signal })
}
