// Limits the ringing of a phone's speaker and chassis. The direct sound is up to 46 dB above the reverb, so a
// resonance is still far louder than the room after the direct sound itself has been removed.

import { FIRST_FULL_SEGMENT, measure_band_decays } from './band-decays.js'
import { count_segments } from './bands.js'
import { db_to_power } from './decibels.js'

const RINGING_SEGMENT_COUNT = count_segments(0.064) + 1
// A short decay in noise is over within 64 ms, so at most this share of it is set aside.
const LONGEST_RINGING_SHARE = 0.45
const RINGING_RATIO = db_to_power(6)

// Ringing starts with the direct sound and only decays, so an excess after the first normal segment is a reflection.
const find_limits = ({ energies, noise_energy }, { slope_db, initial_energy }) => {
  const get_expected_energy = (index) => initial_energy * db_to_power(-slope_db * index) + noise_energy
  const end = Math.min(RINGING_SEGMENT_COUNT, energies.length)
  let count = 1
  while (count < end && energies[count] > get_expected_energy(count) * RINGING_RATIO) count++
  return count === 1 ? [] : Array.from({ length: count }, (_, index) => get_expected_energy(index) * [0.02, 0.6, 1][Math.min(2, index)])
}

// For each band, the energy limits of its leading segments: none where it does not ring.
export function * find_ringing_limits ({ bands }) {
  const fit_starts = bands.map(({ fit_end }) =>
    Math.max(FIRST_FULL_SEGMENT, Math.min(RINGING_SEGMENT_COUNT, Math.round(fit_end * LONGEST_RINGING_SHARE))))
  const decays = yield * measure_band_decays({ bands, fit_starts })
  return bands.map((band, index) => decays ? find_limits(band, decays[index]) : [])
}
