// Corrects what a fixed equaliser misses of this particular phone or clap. Extrapolated back to time zero, a diffuse
// reverb has the spectrum of the source and the microphone alone, because nothing has been absorbed yet. So the initial
// energies of a well equalised capture are level, and the room's own colour lies in its decay rates.

import { db_to_power, power_to_db } from '#core/dsp/decibels.js'
import { get_median } from '#core/dsp/statistics.js'

import { BAND_CORRELATIONS, smooth_across_bands } from './band-smoothing.js'
import { BANDS, SIGNAL_RANGE, select_bands } from './bands.js'

// No room is perfectly diffuse, so the correction is bounded. Phones differ most in their bass roll-off. Above it, a
// deep dip is as likely to belong to the room, and is less audible than a peak.
const MAX_CUT_DB = 9
const MAX_BOOST_DB = 3
const MAX_BASS_BOOST_DB = 18
// Standard deviations of the colour that the equaliser leaves: of a smooth curve, and of each band alone.
const DEVIATIONS_DB = { curve: 8, band: 0.7 }
// Neither a phone nor a clap gives bass that starts this far above the middle bands.
const FOREIGN_BASS_DB = 15

const get_covariance = (row, column) =>
  DEVIATIONS_DB.curve ** 2 * BAND_CORRELATIONS[row][column] + (row === column ? DEVIATIONS_DB.band ** 2 : 0)

const limit_gain_db = (gain_db, { is_bass }) =>
  Math.max(-MAX_CUT_DB, Math.min(is_bass ? MAX_BASS_BOOST_DB : MAX_BOOST_DB, gain_db))

// Corrects the bands below `high_hz`. Returns for each band its `power_gain`, the `expected_energy` at which it should
// start after that gain, and `is_foreign`: whether it is bass that a door or a footstep dominates.
export const plan_residual_correction = ({ decays, high_hz }) => {
  const densities = decays.map(({ initial_energy }, index) => initial_energy / BANDS[index].bin_count)
  const reference = get_median(select_bands({ values: densities, ...SIGNAL_RANGE }))
  if (reference === 0) return BANDS.map(() => ({ power_gain: 1, expected_energy: 0, is_foreign: false }))

  const levels_db = densities.map((density) => power_to_db(density / reference))
  const is_corrected = BANDS.map(({ centre_hz }) => centre_hz < high_hz)
  const is_foreign = BANDS.map(({ is_bass }, index) =>
    is_bass && is_corrected[index] && levels_db[index] > FOREIGN_BASS_DB)
  const measurements = decays.map(({ initial_energy, level_deviation_db }, index) =>
    initial_energy === 0 || is_foreign[index] ? null : { value: levels_db[index], variance: level_deviation_db ** 2 })

  // Smoothing leaves the chance peaks and dips of a short decay in place, since they belong to the room.
  const colours_db = smooth_across_bands({ measurements, prior_means: BANDS.map(() => 0), get_covariance })
  return BANDS.map((band, index) => {
    const gain_db = is_corrected[index] ? limit_gain_db(-colours_db[index], band) : 0
    const expected_energy = reference * band.bin_count * db_to_power(colours_db[index] + gain_db)
    return { power_gain: db_to_power(gain_db), expected_energy, is_foreign: is_foreign[index] }
  })
}
