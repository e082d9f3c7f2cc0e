// Convolution of whole signals in one transform, for simulations.

import { create_fft, get_next_power_of_two } from '#core/dsp/fft.js'

const ffts_by_size = new Map()

// The twiddle factors of a large transform cost more than the transform, so each size is prepared once.
export const get_cached_fft = (minimum_size) => {
  const size = get_next_power_of_two(minimum_size)
  if (!ffts_by_size.has(size)) ffts_by_size.set(size, create_fft(size))
  return ffts_by_size.get(size)
}

// The spectrum of one or two channels, taken as the real and imaginary parts of one signal.
export const transform_channels = ({ fft, channels }) => {
  const parts = [new Float32Array(fft.size), new Float32Array(fft.size)]
  channels.forEach((samples, index) => parts[index].set(samples))
  fft.forward(...parts)
  return parts
}

// Convolves `samples` with each of one or two equally long `impulses`.
export const convolve = ({ samples, impulses }) => {
  const frame_count = samples.length + impulses[0].length - 1
  const fft = get_cached_fft(frame_count)
  const [source_real, source_imag] = transform_channels({ fft, channels: [samples] })
  const [real, imag] = transform_channels({ fft, channels: impulses })

  for (let bin = 0; bin < fft.size; bin++) {
    const product_real = real[bin] * source_real[bin] - imag[bin] * source_imag[bin]
    imag[bin] = (real[bin] * source_imag[bin] + imag[bin] * source_real[bin]) / fft.size
    real[bin] = product_real / fft.size
  }
  fft.inverse(real, imag)
  return [real, imag].slice(0, impulses.length).map((part) => part.subarray(0, frame_count))
}
