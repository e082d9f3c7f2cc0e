// Limits the ringing of a phone's speaker and chassis. The direct sound is up to 46 dB above the reverb, so a
// resonance is still far louder than the room after the direct sound itself has been removed.

import { db_to_power } from '#core/dsp/decibels.js'
import { get_quantile } from '#core/dsp/statistics.js'

import { FIRST_FULL_SEGMENT, measure_band_decays } from './band-decays.js'
import { BANDS, count_segments } from './bands.js'

// Segment 0, and those centred in the first 64 ms.
const RINGING_SEGMENT_COUNT = 1 + count_segments(0.064)
// A short decay in noise is over within that time, so at most this share of it is left out of the fit.
const LONGEST_RINGING_SHARE = 0.5
const RINGING_RATIO = db_to_power(6)
// The share of the first segments' energy that is left when the direct sound is removed.
const PARTIAL_SEGMENT_SHARES = [0.02, 0.6]
// An excess that three quarters of the bands share is a strong early reflection, since resonances are narrow.
const SHARED_EXCESS_QUANTILE = 0.25

const extrapolate_decay = ({ noise_energy }, { slope_db, initial_energy }) => Array.from(
  { length: RINGING_SEGMENT_COUNT },
  (_, index) => (PARTIAL_SEGMENT_SHARES[index] ?? 1) * initial_energy * db_to_power(-slope_db * index) + noise_energy
)

// For each band, the energies that the room alone would give its first segments.
const predict_energies = ({ bands, decays }) => {
  const predictions = bands.map((band, index) => extrapolate_decay(band, decays[index]))
  const shared_excesses = predictions[0].map((_, segment_index) => {
    const excesses = bands
      .map(({ energies }, index) => energies[segment_index] / predictions[index][segment_index])
      .filter((excess, index) => !BANDS[index].is_bass && Number.isFinite(excess))
    return Math.max(1, get_quantile([1, ...excesses], SHARED_EXCESS_QUANTILE))
  })
  return predictions.map((energies) => energies.map((energy, index) => energy * shared_excesses[index]))
}

// Ringing starts with the direct sound and only decays, so an excess after the first normal segment is a reflection.
const find_band_limits = ({ energies }, expected_energies) => {
  let count = 1
  while (count < RINGING_SEGMENT_COUNT && energies[count] > expected_energies[count] * RINGING_RATIO) count++
  return count === 1 ? [] : expected_energies.slice(0, count)
}

// For each band, the energies to which its leading segments are held: none where it does not ring. They follow the
// band's later decay, extrapolated backwards.
export function * find_ringing_limits ({ bands }) {
  const fit_starts = bands.map(({ clear_count }) =>
    Math.max(FIRST_FULL_SEGMENT, Math.min(RINGING_SEGMENT_COUNT, Math.round(clear_count * LONGEST_RINGING_SHARE))))
  const decays = yield * measure_band_decays({ bands, fit_starts })
  if (decays === null) return bands.map(() => [])
  return predict_energies({ bands, decays }).map((energies, index) => find_band_limits(bands[index], energies))
}
