// Turns the separate fits of the bands into one slope for every band, with a prior on how rooms decay.

import { get_median } from '#core/dsp/statistics.js'

import { BAND_CORRELATIONS, BAND_OCTAVES, smooth_across_bands } from './band-smoothing.js'
import { BANDS, count_segments, LONGEST_RELATIVE_DECAY, select_bands } from './bands.js'

// Walls absorb more as the frequency rises: by this much in ln(slope) per octave.
const TYPICAL_TREND = 0.075
// Standard deviations of ln(slope) from the typical room: of all bands together, of the trend, of a smooth curve, and
// of each band alone. Humidity changes the share of the air.
const DEVIATIONS = { overall: 1, trend: 0.035, curve: 0.06, band: 0.02, air: 0.25 }
// In the lowest bands, up to about 3 kHz, the walls absorb far more than the air.
const WALL_BAND_COUNT = 9
const REFERENCE_RANGE = { low_hz: 500, high_hz: 1300 }

// Air absorbs about 8 dB/s at 4 kHz, rising with the square of the frequency.
const AIR_SLOPES_DB = BANDS.map(({ centre_hz }) => 8 * (centre_hz / 4000) ** 2 / count_segments(1))

const create_prior = (wall_slope_db) => {
  const slopes_db = BAND_OCTAVES.map((octaves, index) =>
    wall_slope_db * Math.exp(TYPICAL_TREND * octaves) + AIR_SLOPES_DB[index])
  const air_deviations = slopes_db.map((slope_db, index) => DEVIATIONS.air * AIR_SLOPES_DB[index] / slope_db)

  const get_covariance = (row, column) =>
    DEVIATIONS.overall ** 2 +
    DEVIATIONS.trend ** 2 * BAND_OCTAVES[row] * BAND_OCTAVES[column] +
    (DEVIATIONS.curve ** 2 + air_deviations[row] * air_deviations[column]) * BAND_CORRELATIONS[row][column] +
    (row === column ? DEVIATIONS.band ** 2 : 0)
  return { prior_means: slopes_db.map(Math.log), get_covariance }
}

// `fits` holds null for each band without a usable fit, and at least one fit.
export const resolve_slopes = (fits) => {
  const prior = create_prior(get_median(fits.filter(Boolean).slice(0, WALL_BAND_COUNT).map(({ slope_db }) => slope_db)))
  const measurements = fits.map((fit) => fit && { value: Math.log(fit.slope_db), variance: fit.variance })
  const slopes_db = smooth_across_bands({ measurements, ...prior }).map(Math.exp)
  const slowest_db = get_median(select_bands({ values: slopes_db, ...REFERENCE_RANGE })) / LONGEST_RELATIVE_DECAY
  return slopes_db.map((slope_db) => Math.max(slope_db, slowest_db))
}
