// Seeded test signals with known properties, and plain measurements of them. Runs on Node and on Hermes.

import { amplitude_to_db, db_to_amplitude } from '#core/dsp/decibels.js'
import { create_fft, get_next_power_of_two } from '#core/dsp/fft.js'
import { apply_gain, get_energy } from '#core/dsp/levels.js'
import { create_random } from '#core/dsp/random.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { create_white_noise } from '#dev/simulation/white-noise.js'

export const get_rms = (samples) => Math.sqrt(get_energy(samples) / samples.length)

export const get_rms_db = (samples) => amplitude_to_db(get_rms(samples))

// The RMS of the difference, relative to the RMS of `expected`.
export const get_error_db = ({ actual, expected }) => {
  if (actual.length !== expected.length) {
    throw new RangeError(`actual has length ${actual.length}, expected has length ${expected.length}`)
  }
  return get_rms_db(Float64Array.from(actual).map((sample, index) => sample - expected[index])) - get_rms_db(expected)
}

// White noise that starts at `rms` and falls by 60 dB in `rt60_sec`.
export const create_decay = ({
  rt60_sec,
  duration_sec = rt60_sec,
  seed = 1,
  rms = 0.2,
  sample_rate = ROOM_SAMPLE_RATE
}) => {
  const samples = create_white_noise({ frame_count: Math.round(duration_sec * sample_rate), seed, rms })
  const gain_per_frame = db_to_amplitude(-60 / (rt60_sec * sample_rate))
  for (let index = 0, gain = 1; index < samples.length; index++, gain *= gain_per_frame) samples[index] *= gain
  return samples
}

export const create_sine = ({ frequency_hz, duration_sec, amplitude = 1, phase = 0, sample_rate = ROOM_SAMPLE_RATE }) =>
  new Float32Array(Math.round(duration_sec * sample_rate))
    .map((_, index) => amplitude * Math.sin(2 * Math.PI * frequency_hz * index / sample_rate + phase))

export const create_impulse = ({ frame_count, index = 0, amplitude = 1 }) => {
  const samples = new Float32Array(frame_count)
  samples[index] = amplitude
  return samples
}

// Random phases under a power spectrum of exactly 1/f between the edges. It is periodic when `frame_count` is a
// power of two.
export const create_pink_noise = ({
  frame_count,
  low_hz = 100,
  high_hz = 8000,
  seed = 1,
  rms = 0.1,
  sample_rate = ROOM_SAMPLE_RATE
}) => {
  const size = get_next_power_of_two(frame_count)
  const get_random = create_random(seed)
  const real = new Float32Array(size)
  const imag = new Float32Array(size)
  for (let bin = Math.ceil(low_hz * size / sample_rate); bin <= high_hz * size / sample_rate; bin++) {
    const phase = 2 * Math.PI * get_random()
    real[bin] = Math.cos(phase) / Math.sqrt(bin)
    imag[bin] = Math.sin(phase) / Math.sqrt(bin)
  }
  create_fft(size).inverse(real, imag)

  const samples = real.slice(0, frame_count)
  apply_gain(samples, rms / get_rms(samples))
  return samples
}

// The sum of signals that start together; as long as the longest.
export const mix_signals = (...signals) => {
  const sum = new Float32Array(Math.max(...signals.map(({ length }) => length)))
  for (const samples of signals) samples.forEach((sample, index) => { sum[index] += sample })
  return sum
}

export const concatenate_signals = (...signals) => {
  const result = new Float32Array(signals.reduce((frame_count, { length }) => frame_count + length, 0))
  let offset = 0
  for (const samples of signals) {
    result.set(samples, offset)
    offset += samples.length
  }
  return result
}
