// Fits an exponential decay plus a known noise floor to one band's segment energies, by maximum likelihood for the
// gamma-distributed energies of a diffuse field. Unlike a line through the levels in dB, this is unbiased down into
// the noise and across the gaps between early reflections. A slope is the fall per segment in dB.

import { db_to_power, power_to_db } from '#core/dsp/decibels.js'
import { get_peak } from '#core/dsp/levels.js'
import { list_block_means } from '#core/dsp/statistics.js'

import { count_segments_above } from './noise-floor.js'

// Of the time to reach the noise floor or to fall 35 dB, the fit covers 8 % to 140 %. What comes before is a few
// separate reflections, which T20 ignores too.
const FITTED_RANGE_RATIO = db_to_power(-35)
const FIT_START_SHARE = 0.08
const FIT_END_SHARE = 1.4
const BLOCK_COUNT = 16
const ITERATION_COUNT = 6
// Limits the pull of one strong echo.
const LARGEST_RELATIVE_ERROR = 3
// How much an undetected start of a disturbance may have raised the last block, as ln(energy): 3 dB.
const DISTURBANCE_ERROR = Math.LN2

// One step of Fisher scoring: a weighted line through the relative errors corrects ln(energy) and the decay rate.
const refine_estimate = ({ blocks, noise_energy, estimate: { energy, rate } }) => {
  let weight_sum = 0
  let time_sum = 0
  let squared_time_sum = 0
  let error_sum = 0
  let timed_error_sum = 0
  for (let time = 0; time < blocks.length; time++) {
    const signal = energy * Math.exp(-rate * time)
    const signal_share = signal / (signal + noise_energy)
    const weight = signal_share * signal_share
    const error = signal_share * Math.min(LARGEST_RELATIVE_ERROR, blocks[time] / (signal + noise_energy) - 1)
    weight_sum += weight
    time_sum += weight * time
    squared_time_sum += weight * time * time
    error_sum += error
    timed_error_sum += error * time
  }

  const mean_time = time_sum / weight_sum
  const information = squared_time_sum - mean_time * time_sum
  const trend = (timed_error_sum - mean_time * error_sum) / information
  return { energy: energy * Math.exp(error_sum / weight_sum - trend * mean_time), rate: rate - trend, information }
}

// Returns { slope_db, variance, start_energy }, where variance is that of ln(slope_db), or null if nothing decays.
export const fit_decay = ({ energies, noise_energy, bin_count, is_disturbed }) => {
  const end_energy = Math.max(noise_energy, get_peak(energies) * FITTED_RANGE_RATIO)
  const decay_count = count_segments_above(energies, noise_energy + end_energy)
  if (decay_count < 2) return null

  const end = Math.ceil(decay_count * FIT_END_SHARE) + 1
  const fitted_energies = energies.subarray(Math.floor(decay_count * FIT_START_SHARE), end)
  const block_size = Math.ceil(fitted_energies.length / BLOCK_COUNT)
  const blocks = list_block_means(fitted_energies, block_size)

  const loudest_energy = Math.max(...blocks)
  let estimate = { energy: loudest_energy, rate: Math.log(loudest_energy / end_energy) * block_size / decay_count }
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    estimate = refine_estimate({ blocks, noise_energy, estimate })
  }

  const { energy, rate, information } = estimate
  const ends_in_disturbance = is_disturbed && end >= energies.length
  const disturbance_variance = ends_in_disturbance ? (DISTURBANCE_ERROR / blocks.length) ** 2 : 0
  const variance = (1 / (information * bin_count * block_size) + disturbance_variance) / rate ** 2
  if (!(rate > 0 && variance > 0 && Number.isFinite(variance * energy))) return null
  return { slope_db: power_to_db(Math.E) * rate / block_size, variance, start_energy: energy }
}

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
