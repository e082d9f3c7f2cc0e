// Turns the separate fits of the bands into one slope for every band. A narrow band of a short decay holds few
// independent values, so its own fit is uncertain, while a room's decay changes only gradually with frequency.

import { BANDS, select_bands } from './bands.js'
import { get_median, get_sum } from './statistics.js'

// The standard deviation of ln(slope) between bands of one room, per octave of distance.
const DEVIATION_PER_OCTAVE = 0.15
// The variance of one bin's level in a diffuse field, in dB squared.
const LEVEL_VARIANCE = 25
// Rumble and hum imitate a slow decay.
const LONGEST_RELATIVE_DECAY = 1.5
const REFERENCE_RANGE = { low_hz: 500, high_hz: 1300 }

// The variance of ln(slope) of a least-squares line.
const get_fit_variance = ({ span_db, segment_count }, { bin_count }) =>
  12 * LEVEL_VARIANCE / (bin_count * segment_count * span_db ** 2)

// The geometric mean of all fitted slopes, each weighted by how well it predicts the band at `band_index`.
const pool_slopes = (fits, band_index) => {
  const weights = fits.map((fit, index) => {
    const octaves = Math.log2(BANDS[index].centre_hz / BANDS[band_index].centre_hz)
    return fit ? 1 / (get_fit_variance(fit, BANDS[index]) + (DEVIATION_PER_OCTAVE * octaves) ** 2) : 0
  })
  const terms = fits.map((fit, index) => fit ? weights[index] * Math.log(fit.slope_db) : 0)
  return Math.exp(get_sum(terms) / get_sum(weights))
}

const get_faster_neighbour = (slopes_db, band_index) => {
  const below_db = slopes_db.slice(0, band_index).reverse().find((slope_db) => slope_db !== null)
  const above_db = slopes_db.slice(band_index).find((slope_db) => slope_db !== null)
  return Math.max(below_db ?? 0, above_db ?? 0)
}

// `fits` holds null for each band without a usable fit, and at least one fit.
export const resolve_slopes = (fits) => {
  const fitted_slopes_db = fits.map((fit, index) => fit ? pool_slopes(fits, index) : null)
  const slopes_db = fitted_slopes_db.map((slope_db, index) => slope_db ?? get_faster_neighbour(fitted_slopes_db, index))
  const slowest_db = get_median(select_bands({ values: slopes_db, ...REFERENCE_RANGE })) / LONGEST_RELATIVE_DECAY
  return slopes_db.map((slope_db) => Math.max(slope_db, slowest_db))
}
