// Turns a recorded sweep into an impulse response while the recording arrives, by partitioned overlap-save. Frame n of
// the response is final once the recording is n frames longer than the sweep. Two channels share each transform as its
// real and imaginary parts.

import { create_fft } from '#core/dsp/fft.js'

import { create_inverse_sweep, PARTITION_FFT_SIZE, PARTITION_HOP } from './inverse-sweep.js'

// sum += spectrum * conjugate(partition), on the partition's bins and on their negative frequencies.
const accumulate_correlation = ([sum_real, sum_imag], [spectrum_real, spectrum_imag], { first_bin, real, imag }) => {
  const { length } = real
  for (let index = 0, bin = first_bin, mirror = PARTITION_FFT_SIZE - bin; index < length; index++, bin++, mirror--) {
    const weight_real = real[index]
    const weight_imag = imag[index]
    const positive_real = spectrum_real[bin]
    const positive_imag = spectrum_imag[bin]
    const negative_real = spectrum_real[mirror]
    const negative_imag = spectrum_imag[mirror]
    sum_real[bin] += positive_real * weight_real + positive_imag * weight_imag
    sum_imag[bin] += positive_imag * weight_real - positive_real * weight_imag
    sum_real[mirror] += negative_real * weight_real - negative_imag * weight_imag
    sum_imag[mirror] += negative_imag * weight_real + negative_real * weight_imag
  }
}

const create_complex_block = () => [new Float32Array(PARTITION_FFT_SIZE), new Float32Array(PARTITION_FFT_SIZE)]

// `recording` is one or two 48 kHz channels that the caller fills from the start. `response` has the same shape.
export function * create_deconvolver ({ sweep, start_hz, end_hz, recording }) {
  const fft = create_fft(PARTITION_FFT_SIZE)
  const { partitions, get_power_gain } = yield * create_inverse_sweep({ sweep, start_hz, end_hz, fft })
  const capacity = recording[0].length
  const response = recording.map(() => new Float32Array(capacity))
  const sum = create_complex_block()
  const spectra = []
  let block_count = 0

  function * transform_recording (spectrum_count) {
    while (spectra.length < spectrum_count && spectra.length * PARTITION_HOP < capacity) {
      const start = spectra.length * PARTITION_HOP
      const parts = create_complex_block()
      recording.forEach((samples, index) => parts[index].set(samples.subarray(start, start + PARTITION_FFT_SIZE)))
      fft.forward(...parts)
      spectra.push(parts)
      yield
    }
  }

  function * deconvolve_block () {
    for (const part of sum) part.fill(0)
    const overlapping_spectra = spectra.slice(block_count, block_count + partitions.length)
    overlapping_spectra.forEach((spectrum, index) => accumulate_correlation(sum, spectrum, partitions[index]))
    yield

    fft.inverse(...sum)
    const start = block_count++ * PARTITION_HOP
    const length = Math.min(PARTITION_HOP, capacity - start)
    response.forEach((samples, index) => samples.set(sum[index].subarray(0, length), start))
    yield
  }

  const get_response_frame_count = () => Math.min(capacity, block_count * PARTITION_HOP)

  // Computes all that the first `recorded_frame_count` frames determine. Returns the frames of `response` so far.
  function * process_new_frames ({ recorded_frame_count }) {
    yield * transform_recording(Math.floor((recorded_frame_count - PARTITION_FFT_SIZE) / PARTITION_HOP) + 1)
    while (block_count + partitions.length <= spectra.length) yield * deconvolve_block()
    return get_response_frame_count()
  }

  // After the recording has ended, computes at least `frame_count` frames, as if silence had followed.
  function * extend_response ({ frame_count }) {
    while (get_response_frame_count() < Math.min(frame_count, capacity)) {
      yield * transform_recording(block_count + partitions.length)
      yield * deconvolve_block()
    }
    return get_response_frame_count()
  }

  return { response, get_power_gain, process_new_frames, extend_response }
}
