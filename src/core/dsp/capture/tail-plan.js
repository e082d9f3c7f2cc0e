// Decides, for one band, how much of the recording is kept and how its decay is continued below the noise.
//
// A plan is { gains, matched_start, continuation_energy, slope_db, segment_count }: an amplitude gain for each kept
// segment, then noise that starts at continuation_energy with the spectrum of the segments from matched_start on.

import { db_to_power, power_to_db } from '#core/dsp/decibels.js'

import { count_segments } from './bands.js'
import { match_initial_energy, SUBMERGED_DECAY_DB } from './decay-fit.js'
import { count_segments_above } from './noise-floor.js'

const MAX_SEGMENT_COUNT = count_segments(8)
const FINAL_DECAY_DB = 65
// The continuation takes its level from this much of the end of the kept part.
const MATCHED_DECAY_DB = 20
// A bass band that starts lower than this may be a swell of rumble, which the equalisers have also boosted.
const LOWEST_BASS_SNR_DB = 10
// A segment can fall below the noise floor by chance, and silencing it would leave a hole.
const MIN_SIGNAL_SHARE = 0.1
// Kept when no band decays, so that the result is never empty.
const MIN_TRUNCATED_SEGMENT_COUNT = count_segments(0.1)

// Takes the noise's share out of each segment, and holds the first ones to `ringing_limits`.
const get_segment_gains = ({ energies, noise_energy, ringing_limits = [], power_gain = 1 }) =>
  energies.map((energy, index) => {
    const limited_energy = index < ringing_limits.length ? Math.min(energy, ringing_limits[index]) : energy
    const signal_energy = Math.max(limited_energy - noise_energy, limited_energy * MIN_SIGNAL_SHARE)
    return energy > 0 ? Math.sqrt(power_gain * signal_energy / energy) : 0
  })

// A band is within 3 dB of its noise floor once the fitted decay has fallen to that floor. Reading this point from
// the fit keeps a chance swell of the noise from moving it. An echo or a second slope can still stand clear later.
const count_kept_segments = ({ band: { energies, clear_count }, decay: { slope_db, snr_db, is_fitted }, is_bass }) => {
  if (is_bass && snr_db < LOWEST_BASS_SNR_DB) return 0
  const audible_count = Math.max(Math.round(snr_db / slope_db), is_fitted ? clear_count : 0)
  return Math.min(audible_count, Math.max(clear_count, Math.ceil(FINAL_DECAY_DB / slope_db)), energies.length)
}

// The energy of the decay in segment `kept_count`, matched to the segments from `matched_start` on.
const measure_end_energy = ({ band, decay: { slope_db, initial_energy }, matched_start, kept_count }) => {
  const energies = band.energies.subarray(matched_start, kept_count + Math.round(SUBMERGED_DECAY_DB / slope_db))
  const matched_energy = match_initial_energy({ energies, noise_energy: band.noise_energy, slope_db })
  // The last segments before a disturbance may already hold some of it.
  const highest_energy = band.is_disturbed ? initial_energy * db_to_power(-slope_db * kept_count) : Infinity
  return Math.min(matched_energy * db_to_power(-slope_db * (kept_count - matched_start)), highest_energy)
}

// A band that was lost in the noise or under a thump is synthesised from its start, so that the room does not sound
// thin. The first segment is left silent, like the direct sound in it.
const plan_lost_band = ({ decay: { slope_db }, correction: { expected_energy } }) => ({
  gains: [0],
  matched_start: 1,
  continuation_energy: expected_energy * db_to_power(-slope_db),
  slope_db,
  segment_count: Math.min(MAX_SEGMENT_COUNT, Math.ceil(FINAL_DECAY_DB / slope_db))
})

// `correction` comes from plan_residual_correction().
export const plan_continued_band = ({ band, decay, correction, is_bass, fit_start, ringing_limits }) => {
  const kept_count = count_kept_segments({ band, decay, is_bass })
  if (kept_count <= fit_start || correction.is_foreign) return plan_lost_band({ decay, correction })

  const { energies, noise_energy } = band
  const { slope_db, initial_energy } = decay
  const { power_gain } = correction
  const matched_start = Math.max(fit_start, kept_count - Math.ceil(MATCHED_DECAY_DB / slope_db))
  const end_energy = measure_end_energy({ band, decay, matched_start, kept_count })
  const fallen_db = end_energy > 0 ? Math.max(0, power_to_db(initial_energy / end_energy)) : Infinity
  const continued_count = Math.max(0, Math.ceil((FINAL_DECAY_DB - fallen_db) / slope_db))

  return {
    gains: get_segment_gains({ energies: energies.subarray(0, kept_count), noise_energy, ringing_limits, power_gain }),
    matched_start,
    continuation_energy: end_energy * power_gain,
    slope_db,
    segment_count: Math.min(MAX_SEGMENT_COUNT, kept_count + continued_count)
  }
}

// For a response in which no band has a measurable decay.
export const plan_truncated_band = ({ energies, noise_energy }) => {
  const audible_count = Math.max(MIN_TRUNCATED_SEGMENT_COUNT, count_segments_above(energies, 2 * noise_energy))
  const kept_energies = energies.subarray(0, Math.min(MAX_SEGMENT_COUNT, audible_count))
  const gains = get_segment_gains({ energies: kept_energies, noise_energy })
  return { gains, matched_start: gains.length, continuation_energy: 0, slope_db: 0, segment_count: gains.length }
}
