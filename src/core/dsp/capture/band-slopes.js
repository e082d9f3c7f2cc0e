// Turns the separate fits of the bands into one slope for every band. A narrow band of a short or noisy decay holds
// few independent values, so its own fit is uncertain, while a room's decay changes only gradually with frequency.

import { get_median, get_sum } from '#core/dsp/statistics.js'

import { BANDS, count_segments, LONGEST_RELATIVE_DECAY, select_bands } from './bands.js'

// The prior: ln(slope) rises by 0.08 ± 0.05 per octave, and departs from that line with the square of the distance
// in octaves and by a little more in each band.
const TYPICAL_TREND = 0.08
const TREND_DEVIATION = 0.05
const CURVATURE_DEVIATION = 0.025
const BAND_DEVIATION = 0.03
const REFERENCE_RANGE = { low_hz: 500, high_hz: 1300 }

// Air absorbs about 10 dB/s at 4 kHz, rising with the square of the frequency, which no line in octaves follows.
const get_air_slope_db = (frequency_hz) => 10 * (frequency_hz / 4000) ** 2 / count_segments(1)

// The value at `centre_hz` of a weighted regression of ln(slope) on octaves, with the typical trend as its prior.
const predict_slope = ({ fits, centre_hz }) => {
  const points = fits.flatMap((fit, index) => {
    if (!fit) return []
    const octaves = Math.log2(BANDS[index].centre_hz / centre_hz)
    const air_share = (get_air_slope_db(BANDS[index].centre_hz) - get_air_slope_db(centre_hz)) / fit.slope_db
    const variance = fit.variance + BAND_DEVIATION ** 2 + (CURVATURE_DEVIATION * octaves ** 2) ** 2 + air_share ** 2
    return { octaves, log_slope: Math.log(fit.slope_db), weight: 1 / variance }
  })
  const sum_weighted = (get_term) => get_sum(points.map((point) => point.weight * get_term(point)))
  const total_weight = sum_weighted(() => 1)
  const mean_octaves = sum_weighted(({ octaves }) => octaves) / total_weight
  const mean_log_slope = sum_weighted(({ log_slope }) => log_slope) / total_weight

  const prior_weight = 1 / TREND_DEVIATION ** 2
  const covariance = sum_weighted(({ octaves, log_slope }) => (octaves - mean_octaves) * log_slope)
  const spread = sum_weighted(({ octaves }) => (octaves - mean_octaves) ** 2)
  const trend = (covariance + prior_weight * TYPICAL_TREND) / (spread + prior_weight)
  return Math.exp(mean_log_slope - trend * mean_octaves)
}

// `fits` holds null for each band without a usable fit, and at least one fit.
export const resolve_slopes = (fits) => {
  // The trend is extended by one octave at most below the fitted bands: in many real rooms it reverses in the bass.
  const lowest_hz = BANDS[fits.findIndex(Boolean)].centre_hz / 2
  const slopes_db = BANDS.map(({ centre_hz }) => predict_slope({ fits, centre_hz: Math.max(centre_hz, lowest_hz) }))
  const slowest_db = get_median(select_bands({ values: slopes_db, ...REFERENCE_RANGE })) / LONGEST_RELATIVE_DECAY
  return slopes_db.map((slope_db) => Math.max(slope_db, slowest_db))
}
