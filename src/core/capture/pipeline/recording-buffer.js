// Collects a recording at 48 kHz as it arrives from hardware at any rate.

import { design_high_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { create_resampler } from '#core/dsp/resample.js'
import { count_frames } from '#core/dsp/sample-rate.js'

// A converter's DC offset would leak into the lowest bands and count as their noise.
const DC_CUTOFF_HZ = 10

// `channels` are filled from the start. Whatever exceeds `capacity_sec` is dropped.
export const create_recording_buffer = ({ sample_rate, channel_count, capacity_sec }) => {
  const capacity = count_frames(capacity_sec)
  const channels = Array.from({ length: channel_count }, () => new Float32Array(capacity))
  const dc_filters = channels.map(() => create_filter(design_high_pass({ cutoff_hz: DC_CUTOFF_HZ, order: 2 })))
  const resampler = create_resampler({ input_rate: sample_rate, channel_count })
  let frame_count = 0

  const store_frames = (resampled) => {
    const end = Math.min(capacity, frame_count + resampled[0].length)
    channels.forEach((samples, index) => {
      samples.set(resampled[index].subarray(0, end - frame_count), frame_count)
      dc_filters[index](samples.subarray(frame_count, end))
    })
    frame_count = end
  }

  return {
    channels,
    get_frame_count: () => frame_count,
    * append (chunk) { store_frames(yield * resampler.push({ channels: chunk })) },
    * close () { store_frames(yield * resampler.flush()) }
  }
}
