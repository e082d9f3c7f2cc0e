// Fits an exponential decay plus a known noise floor to one band's segment energies, by maximum likelihood for the
// gamma-distributed energies of a diffuse field. Unlike a line through the levels in dB, this is unbiased down into
// the noise and across the gaps between early reflections.
//
// A fit is { slope_db, variance, start_energy }: the fall per segment, the variance of ln(slope_db), and the energy
// of the decay in the first segment.

import { db_to_power, power_to_db } from '#core/dsp/decibels.js'
import { get_peak } from '#core/dsp/levels.js'
import { list_block_means } from '#core/dsp/statistics.js'

import { get_energy_variance } from './bands.js'
import { count_segments_above } from './noise-floor.js'

// The measured range of a decay ends at the noise floor, within these limits.
const MIN_RANGE_DB = 6
const MAX_RANGE_DB = 35
// The start of that range is a few separate reflections, which T20 ignores too.
const SKIPPED_RANGE_SHARE = 0.08
// A decay still raises the energies this far below the noise floor.
export const SUBMERGED_DECAY_DB = 10
const BLOCK_COUNT = 16
// Limits the pull of one strong echo.
const MAX_RELATIVE_ERROR = 3
// Limits one step of ln(slope_db), since the linearisation holds only nearby.
const MAX_STEP = 1.5
// The variance of a first estimate of ln(slope_db), as a multiple of the relative variance of the decay's energy.
const ESTIMATE_VARIANCE_FACTOR = 5
// How much an undetected start of a disturbance may have raised the last block, as ln(energy): 3 dB.
const DISTURBANCE_ERROR = Math.LN2

// The initial energy of the decay with `slope_db` that best matches `energies`. The first pass matches the total
// energy, and the second weights each segment by the inverse of its variance.
export const match_initial_energy = ({ energies, noise_energy, slope_db }) => {
  const { length } = energies
  const ratio = db_to_power(-slope_db)
  const match_energy = (get_weight) => {
    let measured = 0
    let modelled = 0
    for (let index = 0, decay = 1; index < length; index++, decay *= ratio) {
      const weight = get_weight(decay)
      measured += weight * (energies[index] - noise_energy)
      modelled += weight * decay
    }
    return measured > 0 ? measured / modelled : 0
  }
  const rough_energy = match_energy(() => 1)
  return rough_energy > 0 ? match_energy((decay) => decay / (decay + noise_energy / rough_energy) ** 2) : 0
}

// A first fit, from the time that the band takes to reach its noise floor. Null if nothing stands above that floor.
export const estimate_decay = ({ energies, noise_energy, bin_count }) => {
  const end_energy = Math.max(noise_energy, get_peak(energies) * db_to_power(-MAX_RANGE_DB))
  const segment_count = count_segments_above(energies, noise_energy + end_energy)
  if (segment_count < 2) return null

  const blocks = list_block_means(energies.subarray(0, segment_count), Math.ceil(segment_count / BLOCK_COUNT))
  const start_energy = Math.max(...blocks)
  const range_db = Math.max(MIN_RANGE_DB, power_to_db(start_energy / end_energy))
  const variance = ESTIMATE_VARIANCE_FACTOR * get_energy_variance({ bin_count, segment_count })
  return { slope_db: range_db / segment_count, variance, start_energy }
}

// The weighted line through the relative errors of the model `energy` * exp(-`rate` * time) + `noise_energy`. Returns
// its `trend` per block, and the Fisher `information` on that trend for blocks of unit variance.
const fit_error_trend = ({ blocks, noise_energy, energy, rate }) => {
  let weight_sum = 0
  let time_sum = 0
  let squared_time_sum = 0
  let error_sum = 0
  let timed_error_sum = 0
  for (let time = 0; time < blocks.length; time++) {
    const signal = energy * Math.exp(-rate * time)
    const signal_share = signal / (signal + noise_energy)
    const weight = signal_share * signal_share
    const error = signal_share * Math.min(MAX_RELATIVE_ERROR, blocks[time] / (signal + noise_energy) - 1)
    weight_sum += weight
    time_sum += weight * time
    squared_time_sum += weight * time * time
    error_sum += error
    timed_error_sum += error * time
  }

  const mean_time = time_sum / weight_sum
  const information = squared_time_sum - mean_time * time_sum
  return { trend: (timed_error_sum - mean_time * error_sum) / information, information }
}

// One step of Fisher scoring from a decay with `slope_db` and `start_energy`. Null if nothing decays.
export const refine_decay = ({ energies, noise_energy, bin_count, is_disturbed, slope_db, start_energy }) => {
  const range_db = Math.max(MIN_RANGE_DB, Math.min(MAX_RANGE_DB, power_to_db(start_energy / noise_energy)))
  const start = Math.floor(Math.min(energies.length / 2, SKIPPED_RANGE_SHARE * range_db / slope_db))
  const end = Math.min(energies.length, Math.ceil((range_db + SUBMERGED_DECAY_DB) / slope_db) + 1)
  const block_size = Math.ceil((end - start) / BLOCK_COUNT)
  const blocks = list_block_means(energies.subarray(start, end), block_size)

  const rate = slope_db * block_size / power_to_db(Math.E)
  const energy = match_initial_energy({ energies: blocks, noise_energy, slope_db: slope_db * block_size })
  const { trend, information } = fit_error_trend({ blocks, noise_energy, energy, rate })

  const ends_in_disturbance = is_disturbed && end === energies.length
  const disturbance_variance = ends_in_disturbance ? (DISTURBANCE_ERROR / blocks.length) ** 2 : 0
  const block_variance = get_energy_variance({ bin_count, segment_count: block_size })
  const variance = (block_variance / information + disturbance_variance) / rate ** 2
  if (!(variance > 0 && Number.isFinite(variance))) return null

  const step = Math.max(-MAX_STEP, Math.min(MAX_STEP, -trend / rate))
  const first_block_centre = start + (block_size - 1) / 2
  return {
    slope_db: slope_db * Math.exp(step),
    variance,
    start_energy: energy * db_to_power(slope_db * first_block_centre)
  }
}
