// The inverse of an exponential sweep, cut into partitions for deconvolution.js. Correlating a recording with the
// sweep, weighted by +6 dB per octave, gives the impulse response.
//
// A partition covers a quarter of an octave. Neighbours are crossfaded, so its spectrum is negligible outside that
// range and only those bins are kept: all 40 partitions together cost as many multiplications as three full spectra.

import { apply_fade_in } from '#core/dsp/fades.js'
import { measure_peak } from '#core/dsp/levels.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

export const PARTITION_FFT_SIZE = 16384
const CROSSFADE_FRAME_COUNT = 2048
export const PARTITION_HOP = (PARTITION_FFT_SIZE - CROSSFADE_FRAME_COUNT) / 2
// The crossfade's spectrum is more than 90 dB down at this distance from a partition's range.
const MARGIN_HZ = 500

const apply_rising_gain = (samples, first_gain, growth) => {
  const { length } = samples
  for (let index = 0, gain = first_gain; index < length; index++, gain *= growth) samples[index] *= gain
}

// The exact complement of the next partition's fade-in.
const subtract_fade_in = (samples) => {
  const faded = samples.slice()
  apply_fade_in({ samples: faded, frame_count: CROSSFADE_FRAME_COUNT })
  for (let index = 0; index < CROSSFADE_FRAME_COUNT; index++) samples[index] -= faded[index]
}

const get_bin = (frequency_hz) =>
  Math.max(1, Math.min(PARTITION_FFT_SIZE / 2, Math.round(frequency_hz * PARTITION_FFT_SIZE / ROOM_SAMPLE_RATE)))

// Returns the partitions { first_bin, real, imag }, scaled for an unscaled inverse FFT, and the whole filter's power
// gain as a function of frequency.
export function * create_inverse_sweep ({ sweep, start_hz, end_hz, fft }) {
  const amplitude = yield * measure_peak({ channels: [sweep] })
  const time_constant_frames = sweep.length / Math.log(end_hz / start_hz)
  const get_frequency_hz = (index) => start_hz * Math.exp(index / time_constant_frames)
  const get_power_gain = (frequency_hz) => 4 * frequency_hz / (amplitude ** 2 * ROOM_SAMPLE_RATE * time_constant_frames)

  const partitions = []
  for (let start = 0; start + CROSSFADE_FRAME_COUNT < sweep.length; start += PARTITION_HOP) {
    const end = Math.min(sweep.length, start + PARTITION_HOP + CROSSFADE_FRAME_COUNT)
    const real = new Float32Array(PARTITION_FFT_SIZE)
    const imag = new Float32Array(PARTITION_FFT_SIZE)
    const samples = real.subarray(0, end - start)
    samples.set(sweep.subarray(start, end))
    const first_gain = get_power_gain(get_frequency_hz(start)) / PARTITION_FFT_SIZE
    apply_rising_gain(samples, first_gain, Math.exp(1 / time_constant_frames))
    if (start > 0) apply_fade_in({ samples, frame_count: CROSSFADE_FRAME_COUNT })
    if (end < sweep.length) subtract_fade_in(samples.subarray(PARTITION_HOP))
    fft.forward(real, imag)

    const first_bin = get_bin(get_frequency_hz(start) - MARGIN_HZ)
    const end_bin = get_bin(get_frequency_hz(end) + MARGIN_HZ)
    partitions.push({ first_bin, real: real.slice(first_bin, end_bin), imag: imag.slice(first_bin, end_bin) })
    yield
  }
  return { partitions, get_power_gain }
}
