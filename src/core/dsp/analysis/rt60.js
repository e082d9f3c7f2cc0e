// Reverberation time as T20 x 3 (ISO 3382): a least-squares line through Schroeder's backward integral between -5 and
// -25 dB, extrapolated to 60 dB. A signal without a decay gives 0, never NaN or Infinity.

import { map_channels } from '#core/dsp/chunks.js'
import { db_to_power, power_to_db } from '#core/dsp/decibels.js'
import { design_band_pass } from '#core/dsp/filter-design.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

import { measure_band_pass_envelope } from './band-pass-envelope.js'
import { find_decay_end, find_onset } from './decay-range.js'
import { add_envelopes, get_block_frame_count, integrate_backward } from './envelope.js'

const FIT_START_DB = -5
const FIT_END_DB = -25
// A line that falls less than this runs along the plateau between two separate echoes.
const MIN_FITTED_DROP_DB = 2

// How far the least-squares line through the levels of `energies` falls per element, in dB.
const fit_drop_per_block = (energies, excluded_energy) => {
  const count = energies.length
  const centre = (count - 1) / 2
  let covariance = 0
  for (let index = 0; index < count; index++) {
    covariance += (centre - index) * power_to_db(energies[index] - excluded_energy)
  }
  return covariance / (count * (count * count - 1) / 12)
}

export const estimate_rt60 = ({ envelope, block_sec, bandwidth_hz }) => {
  const remaining = integrate_backward(envelope.subarray(find_onset(envelope)))
  const noise_energy = remaining[find_decay_end({ remaining, block_sec, bandwidth_hz })]

  const find_level = (level_db) => {
    const threshold = noise_energy + (remaining[0] - noise_energy) * db_to_power(level_db)
    return remaining.findIndex((energy) => energy <= threshold)
  }
  const fitted = remaining.subarray(find_level(FIT_START_DB), find_level(FIT_END_DB))
  if (fitted.length < 2) return 0

  const drop_per_block_db = fit_drop_per_block(fitted, noise_energy)
  return drop_per_block_db * fitted.length >= MIN_FITTED_DROP_DB ? 60 / drop_per_block_db * block_sec : 0
}

// RT60 of the summed channel energy in one band.
export function * measure_band_rt60 ({ channels, low_hz, high_hz, sample_rate = ROOM_SAMPLE_RATE }) {
  const sections = design_band_pass({ low_hz, high_hz, sample_rate })
  const bandwidth_hz = high_hz - low_hz
  const block_frame_count = get_block_frame_count({ frame_count: channels[0].length, sample_rate })
  const envelopes = yield * map_channels(channels, (samples) =>
    measure_band_pass_envelope({ samples, sections, block_frame_count }))
  return estimate_rt60({ envelope: add_envelopes(envelopes), block_sec: block_frame_count / sample_rate, bandwidth_hz })
}
