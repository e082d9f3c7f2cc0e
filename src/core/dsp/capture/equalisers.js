// The two spectral corrections of a capture, as spectra for spectrogram.js to multiply with.

import { db_to_amplitude } from '#core/dsp/decibels.js'
import { create_fft } from '#core/dsp/fft.js'

import { BIN_WIDTH_HZ, SEGMENT_SIZE } from './bands.js'
import { create_spectrum } from './spectrogram.js'

// [frequency in Hz, power density in dB relative to 1 kHz]: the mean over eight hand positions in Lai, Lee,
// Meyer-Kahlen, Moliner, Chen and Välimäki, "Estimation of Room Impulse Responses from Handclaps".
const CLAP_SPECTRUM = [
  [100, -20.9], [125, -17.8], [160, -14.7], [200, -11.2], [250, -7.3], [315, -5.4], [400, -4.9], [500, -1.2],
  [630, 2.7], [800, 2.4], [1000, 0], [1250, -0.2], [1600, -1.7], [2000, -2.8], [2500, -4.9], [3150, -7.4],
  [4000, -9.4], [5000, -11.7], [6300, -13.8], [8000, -16], [10000, -17.5], [12500, -19.2], [16000, -20.7]
]
const MAX_CLAP_BOOST_DB = 18
// Neither a clap nor a phone's speaker produces anything lower, so a boost there would only raise rumble.
const BASS_CUTOFF_HZ = 80

// Reads a curve of [frequency_hz, level_db] points, linearly in log frequency and constant beyond its ends.
export const interpolate_curve = (curve, frequency_hz) => {
  const upper_index = curve.findIndex(([point_hz]) => point_hz >= frequency_hz)
  if (upper_index <= 0) return curve[upper_index === 0 ? 0 : curve.length - 1][1]

  const [lower_hz, lower_db] = curve[upper_index - 1]
  const [upper_hz, upper_db] = curve[upper_index]
  return lower_db + (upper_db - lower_db) * Math.log(frequency_hz / lower_hz) / Math.log(upper_hz / lower_hz)
}

// The amplitude response of a second-order Butterworth high-pass.
export const get_bass_roll_off = (frequency_hz) => 1 / Math.sqrt(1 + (BASS_CUTOFF_HZ / frequency_hz) ** 4)

export const create_clap_equaliser = () => {
  const spectrum = create_spectrum()
  const [real] = spectrum
  for (let bin = 1; bin <= SEGMENT_SIZE / 2; bin++) {
    const frequency_hz = bin * BIN_WIDTH_HZ
    const gain_db = Math.min(MAX_CLAP_BOOST_DB, -interpolate_curve(CLAP_SPECTRUM, frequency_hz))
    real[bin] = real[SEGMENT_SIZE - bin] = db_to_amplitude(gain_db) * get_bass_roll_off(frequency_hz)
  }
  return spectrum
}

// `compensation` is an impulse response at 48 kHz that fits in one segment.
export const create_compensation_equaliser = (compensation) => {
  if (compensation.length > SEGMENT_SIZE) {
    throw new RangeError(`compensation must have at most ${SEGMENT_SIZE} frames, got ${compensation.length}`)
  }
  const spectrum = create_spectrum()
  spectrum[0].set(compensation)
  create_fft(SEGMENT_SIZE).forward(...spectrum)
  return spectrum
}

// A copy of `equaliser` (flat if it is null) with a further zero-phase gain, given as power by frequency in Hz.
export const apply_power_gain = ({ equaliser, get_power_gain }) => {
  const get_gain = (bin) => Math.sqrt(get_power_gain(Math.min(bin, SEGMENT_SIZE - bin) * BIN_WIDTH_HZ))
  const parts = equaliser ?? [new Float32Array(SEGMENT_SIZE).fill(1), new Float32Array(SEGMENT_SIZE)]
  return parts.map((part) => part.map((value, bin) => value * get_gain(bin)))
}
