// Gaussian process regression across the bands. A narrow band of a short or noisy decay holds few independent values,
// while rooms and speakers change only gradually with frequency, so each band's estimate also draws on its neighbours.

import { BANDS } from './bands.js'

const ORIGIN_HZ = 1500
// Shortens the scale in the bass, where the trends of real rooms level off.
const BASS_OFFSET_HZ = 200
const CORRELATION_OCTAVES = 1.5

// Each band's distance from the origin, in octaves.
export const BAND_OCTAVES = BANDS.map(({ centre_hz }) => Math.log2((centre_hz + BASS_OFFSET_HZ) / ORIGIN_HZ))

// The Matérn 3/2 correlation of each pair of bands.
export const BAND_CORRELATIONS = BAND_OCTAVES.map((row_octaves) => BAND_OCTAVES.map((column_octaves) => {
  const distance = Math.abs(row_octaves - column_octaves) / CORRELATION_OCTAVES
  return (1 + distance) * Math.exp(-distance)
}))

const subtract_scaled = (values, subtracted_values, factor) => {
  for (let index = 0; index < values.length; index++) values[index] -= factor * subtracted_values[index]
}

// The most probable value in every band. The prior has `prior_means` and get_covariance(row, column) for two band
// indices. `measurements` holds { value, variance } or null for each band, and each is applied as a Kalman update.
export const smooth_across_bands = ({ measurements, prior_means, get_covariance }) => {
  const means = [...prior_means]
  const covariances = BANDS.map((_, row) => BANDS.map((_, column) => get_covariance(row, column)))

  measurements.forEach((measurement, index) => {
    if (measurement === null) return
    const band_covariances = [...covariances[index]]
    const total_variance = band_covariances[index] + measurement.variance
    subtract_scaled(means, band_covariances, (means[index] - measurement.value) / total_variance)
    covariances.forEach((values, row) =>
      subtract_scaled(values, band_covariances, band_covariances[row] / total_variance))
  })
  return means
}
