// Butterworth filters as cascades of second-order sections { b0, b1, b2, a1, a2 }, by the bilinear transform with
// prewarping, so each edge is 3.01 dB down at exactly the frequency asked for. filter.js runs them.

import { ROOM_SAMPLE_RATE } from './sample-rate.js'

const prewarp_frequency = (frequency_hz, sample_rate) => {
  if (!(frequency_hz > 0 && frequency_hz < sample_rate / 2)) {
    throw new RangeError(`A filter edge must be between 0 and ${sample_rate / 2} Hz, got ${frequency_hz}`)
  }
  return Math.tan(Math.PI * frequency_hz / sample_rate)
}

// The bilinear transform of (n2 s^2 + n1 s + n0) / (s^2 + d1 s + d0).
const create_section = ({ n2 = 0, n1 = 0, n0 = 0, d1, d0 }) => {
  const a0 = 1 + d1 + d0
  return {
    b0: (n2 + n1 + n0) / a0,
    b1: 2 * (n0 - n2) / a0,
    b2: (n2 - n1 + n0) / a0,
    a1: 2 * (d0 - 1) / a0,
    a2: (1 - d1 + d0) / a0
  }
}

// 1/Q of each pole pair.
const get_dampings = (order) => {
  if (!(order > 0 && order % 2 === 0)) throw new RangeError(`order must be even and positive, got ${order}`)
  return Array.from({ length: order / 2 }, (_, index) => 2 * Math.cos(Math.PI * (2 * index + 1) / (2 * order)))
}

export const design_low_pass = ({ cutoff_hz, order, sample_rate = ROOM_SAMPLE_RATE }) => {
  const cutoff = prewarp_frequency(cutoff_hz, sample_rate)
  const d0 = cutoff ** 2
  return get_dampings(order).map((damping) => create_section({ n0: d0, d1: damping * cutoff, d0 }))
}

export const design_high_pass = ({ cutoff_hz, order, sample_rate = ROOM_SAMPLE_RATE }) => {
  const cutoff = prewarp_frequency(cutoff_hz, sample_rate)
  return get_dampings(order).map((damping) => create_section({ n2: 1, d1: damping * cutoff, d0: cutoff ** 2 }))
}

// The 6-pole band-pass of octave analysis: three sections, each with b1 = 0 and b2 = -b0.
export const design_band_pass = ({ low_hz, high_hz, sample_rate = ROOM_SAMPLE_RATE }) => {
  const low = prewarp_frequency(low_hz, sample_rate)
  const high = prewarp_frequency(high_hz, sample_rate)
  const bandwidth = high - low
  const centre_squared = low * high

  // Each pole p of the third-order low-pass prototype becomes the roots of s^2 - p * bandwidth * s + centre^2.
  // p = -1 gives the first section, and p = (-1 + i sqrt(3)) / 2 with its conjugate gives the other two.
  const mean_real = -bandwidth / 4
  const mean_imag = Math.sqrt(3) * bandwidth / 4
  const discriminant_real = mean_real ** 2 - mean_imag ** 2 - centre_squared
  const discriminant_imag = 2 * mean_real * mean_imag
  const root_magnitude = Math.sqrt(Math.hypot(discriminant_real, discriminant_imag))
  const root_angle = Math.atan2(discriminant_imag, discriminant_real) / 2

  const outer_sections = [root_magnitude, -root_magnitude].map((distance) => {
    const pole_real = mean_real + distance * Math.cos(root_angle)
    const pole_imag = mean_imag + distance * Math.sin(root_angle)
    return create_section({ n1: bandwidth, d1: -2 * pole_real, d0: pole_real ** 2 + pole_imag ** 2 })
  })
  return [create_section({ n1: bandwidth, d1: bandwidth, d0: centre_squared }), ...outer_sections]
}
