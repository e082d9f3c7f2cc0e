// The exponential sine sweep that a tone capture plays (Farina's method).

import { SWEEP_SEC } from '#core/capture/timings.js'

import { for_each_chunk } from './chunks.js'
import { db_to_amplitude } from './decibels.js'
import { apply_fade_in, apply_fade_out } from './fades.js'
import { count_frames, ROOM_SAMPLE_RATE } from './sample-rate.js'

export const SWEEP_START_HZ = 20
export const SWEEP_END_HZ = 20000
const SWEEP_AMPLITUDE = db_to_amplitude(-6)
// One cycle at the start and a hundred at the end: enough to prevent a click.
const FADE_IN_SEC = 0.05
const FADE_OUT_SEC = 0.005

// The time in which the frequency rises by a factor of e.
const TIME_CONSTANT_SEC = SWEEP_SEC / Math.log(SWEEP_END_HZ / SWEEP_START_HZ)

// When the sweep passes `frequency_hz`, from its start.
export const get_sweep_time_sec = (frequency_hz) => TIME_CONSTANT_SEC * Math.log(frequency_hz / SWEEP_START_HZ)

export const get_sweep_frequency_hz = (time_sec) => SWEEP_START_HZ * Math.exp(time_sec / TIME_CONSTANT_SEC)

const fill_sweep_chunk = (chunk, offset) => {
  const { length } = chunk
  const phase_scale = 2 * Math.PI * SWEEP_START_HZ * TIME_CONSTANT_SEC
  const growth_per_frame = 1 / (TIME_CONSTANT_SEC * ROOM_SAMPLE_RATE)
  for (let index = 0; index < length; index++) {
    chunk[index] = SWEEP_AMPLITUDE * Math.sin(phase_scale * (Math.exp((offset + index) * growth_per_frame) - 1))
  }
}

export function * create_sweep () {
  const samples = new Float32Array(count_frames(SWEEP_SEC))
  yield * for_each_chunk(samples, fill_sweep_chunk)
  apply_fade_in({ samples, frame_count: count_frames(FADE_IN_SEC) })
  apply_fade_out({ samples, frame_count: count_frames(FADE_OUT_SEC) })
  return samples
}

let shared_sweep = null

// Playback and deconvolution share one array for all captures, so callers must not modify it.
export function * get_shared_sweep () {
  shared_sweep ??= yield * create_sweep()
  return shared_sweep
}
