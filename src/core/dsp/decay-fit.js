// Fits an exponential decay to one band's segment energies, with the noise subtracted. A slope is the fall per segment
// in dB, so it is positive for a decay.

import { db_to_power, power_to_db } from './decibels.js'
import { get_mean, split_into_blocks } from './statistics.js'

const BLOCK_DECAY_DB = 3
// A block of pure noise can fall below the floor. It then counts as this share of the floor.
const MINIMUM_SIGNAL_SHARE = 0.1

export const subtract_noise = (energy, noise_energy) => Math.max(energy - noise_energy, energy * MINIMUM_SIGNAL_SHARE)

const fit_slope = (levels_db) => {
  const count = levels_db.length
  const covariance = levels_db.reduce((sum, level_db, index) => sum + ((count - 1) / 2 - index) * level_db, 0)
  return covariance / (count * (count * count - 1) / 12)
}

// Returns { slope_db, span_db, segment_count } of a least-squares line through blocks of about 3 dB of decay.
// `energies` end at about `end_energy`. span_db is 0 where there is nothing to fit.
export const fit_decay = ({ energies, noise_energy, end_energy }) => {
  const no_fit = { slope_db: 0, span_db: 0, segment_count: 0 }
  if (energies.length < 2) return no_fit

  const block_count = Math.max(2, power_to_db(Math.max(...energies) / end_energy) / BLOCK_DECAY_DB)
  const block_size = Math.max(1, Math.floor(energies.length / block_count))
  const levels_db = split_into_blocks(energies, block_size)
    .map((block) => power_to_db(Math.max(get_mean(block) - noise_energy, end_energy * MINIMUM_SIGNAL_SHARE)))

  // The reverb of a large room builds up first.
  const opening_levels_db = levels_db.slice(0, Math.ceil(levels_db.length / 3))
  const loudest_db = Math.max(...opening_levels_db)
  const fitted_levels_db = levels_db.slice(levels_db.findIndex((level_db) => level_db > loudest_db - BLOCK_DECAY_DB))

  const slope_db = fit_slope(fitted_levels_db) / block_size
  const segment_count = fitted_levels_db.length * block_size
  return slope_db > 0 ? { slope_db, span_db: slope_db * segment_count, segment_count } : no_fit
}

// The energy at segment 0 of the decay with `slope_db` that holds as much energy as the band from `start` to `end`.
export const match_initial_energy = ({ energies, noise_energy, slope_db, start, end }) => {
  const ratio = db_to_power(-slope_db)
  let measured = 0
  let modelled = 0
  for (let index = start, weight = ratio ** start; index < end; index++, weight *= ratio) {
    measured += energies[index] - noise_energy
    modelled += weight
  }
  return measured > 0 ? measured / modelled : 0
}
