// Decides, for one band, how much of the recording is kept and how its decay is continued below the noise.

import { count_segments } from './bands.js'
import { match_initial_energy, subtract_noise } from './decay-fit.js'
import { db_to_power, power_to_db } from './decibels.js'

export const MAXIMUM_SEGMENT_COUNT = count_segments(8)
const FINAL_DECAY_DB = 65
// The continuation takes its level from this much of the end of the kept part.
const MATCHED_DECAY_DB = 12
// Kept when no band decays, so that the result is never empty.
const MINIMUM_TRUNCATED_SEGMENT_COUNT = count_segments(0.1)

// Amplitude gains that take the noise's share out of each kept segment, and hold the first ones to `ringing_limits`.
const get_segment_gains = ({ energies, noise_energy, ringing_limits, kept_count }) =>
  energies.subarray(0, kept_count).map((energy, index) => {
    const limited_energy = index < ringing_limits.length ? Math.min(energy, ringing_limits[index]) : energy
    return energy > 0 ? Math.sqrt(subtract_noise(limited_energy, noise_energy) / energy) : 0
  })

// Returns { gains, matched_start, continuation_energy, slope_db, segment_count }: a gain for each kept segment, then
// noise that starts at continuation_energy with the spectrum of the segments from matched_start on.
export const plan_continued_band = ({ band, decay, ringing_limits, fit_start }) => {
  const { energies, noise_energy, kept_end } = band
  const { slope_db, initial_energy, is_fitted } = decay

  // Whatever outlasts the borrowed slope in a band without a fit of its own is noise.
  const credible_decay_db = is_fitted ? FINAL_DECAY_DB : Math.min(FINAL_DECAY_DB, power_to_db(initial_energy / noise_energy))
  const kept_count = credible_decay_db > 0 ? Math.min(kept_end, Math.ceil(credible_decay_db / slope_db)) : 0

  const matched_start = Math.max(fit_start, kept_count - Math.ceil(MATCHED_DECAY_DB / slope_db))
  const continuation_energy = db_to_power(-slope_db * kept_count) *
    match_initial_energy({ energies, noise_energy, slope_db, start: matched_start, end: kept_count })
  const remaining_db = continuation_energy > 0 ? FINAL_DECAY_DB - Math.max(0, power_to_db(initial_energy / continuation_energy)) : 0

  return {
    gains: get_segment_gains({ energies, noise_energy, ringing_limits, kept_count }),
    matched_start,
    continuation_energy,
    slope_db,
    segment_count: Math.min(MAXIMUM_SEGMENT_COUNT, kept_count + Math.max(0, Math.ceil(remaining_db / slope_db)))
  }
}

// For a response in which no band has a measurable decay.
export const plan_truncated_band = ({ energies, noise_energy, kept_end }) => {
  const kept_count = Math.min(MAXIMUM_SEGMENT_COUNT, Math.max(MINIMUM_TRUNCATED_SEGMENT_COUNT, kept_end))
  const gains = get_segment_gains({ energies, noise_energy, ringing_limits: [], kept_count })
  return { gains, matched_start: gains.length, continuation_energy: 0, slope_db: 0, segment_count: gains.length }
}
