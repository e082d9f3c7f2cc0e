// Peak, energy, gain and normalisation. The plain functions make one uninterrupted pass over one array; the
// generators take channels of any length.

import { for_each_chunk } from './chunks.js'
import { db_to_amplitude } from './decibels.js'

// One 24-bit step. A stored room that is imported again keeps its exact samples, and so its hash.
const PEAK_TOLERANCE = 2 ** -23

export const get_peak = (samples) => {
  const { length } = samples
  let maximum = 0
  let minimum = 0
  for (let index = 0; index < length; index++) {
    const sample = samples[index]
    if (sample > maximum) maximum = sample
    else if (sample < minimum) minimum = sample
  }
  return Math.max(maximum, -minimum)
}

// The sum of the squared samples from `start` up to, but excluding, `end`.
export const get_energy = (samples, start = 0, end = samples.length) => {
  let energy = 0
  for (let index = start; index < end; index++) {
    const sample = samples[index]
    energy += sample * sample
  }
  return energy
}

export const apply_gain = (samples, gain) => {
  const { length } = samples
  for (let index = 0; index < length; index++) samples[index] *= gain
}

export function * measure_peak ({ channels }) {
  let peak = 0
  for (const samples of channels) {
    yield * for_each_chunk(samples, (chunk) => { peak = Math.max(peak, get_peak(chunk)) })
  }
  return peak
}

// Scales all channels in place by one gain, which keeps their balance. Silence is left as it is.
export function * normalise_peak ({ channels, peak_dbfs }) {
  const peak = yield * measure_peak({ channels })
  const target_peak = db_to_amplitude(peak_dbfs)
  if (peak === 0 || Math.abs(peak - target_peak) <= PEAK_TOLERANCE) return

  const gain = target_peak / peak
  for (const samples of channels) yield * for_each_chunk(samples, (chunk) => apply_gain(chunk, gain))
}
