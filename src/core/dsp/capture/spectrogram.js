// Short-time Fourier analysis and synthesis with a sine window, which reconstructs exactly at half overlap. A spectrum
// is [real, imag] of the transform of left + i * right; the right channel of a mono signal is silent.

import { create_fft } from '#core/dsp/fft.js'

import { BANDS, SEGMENT_HOP, SEGMENT_SIZE } from './bands.js'

// A segment takes under 1 ms on Hermes.
const SEGMENTS_PER_STEP = 8

const create_window = () =>
  Float32Array.from({ length: SEGMENT_SIZE }, (_, index) => Math.sin(Math.PI * (index + 0.5) / SEGMENT_SIZE))

export const create_spectrum = () => [new Float32Array(SEGMENT_SIZE), new Float32Array(SEGMENT_SIZE)]

const copy_windowed = (target, samples, offset, window) => {
  const end = Math.min(SEGMENT_SIZE, samples.length - offset)
  for (let index = Math.max(0, -offset); index < end; index++) target[index] = samples[offset + index] * window[index]
}

const add_windowed = (samples, source, offset, window) => {
  const end = Math.min(SEGMENT_SIZE, samples.length - offset)
  for (let index = Math.max(0, -offset); index < end; index++) samples[offset + index] += source[index] * window[index]
}

const multiply_spectra = ([real, imag], [factor_real, factor_imag]) => {
  const { length } = real
  for (let bin = 0; bin < length; bin++) {
    const input_real = real[bin]
    const input_imag = imag[bin]
    const gain_real = factor_real[bin]
    const gain_imag = factor_imag[bin]
    real[bin] = input_real * gain_real - input_imag * gain_imag
    imag[bin] = input_real * gain_imag + input_imag * gain_real
  }
}

// The energy of both channels in the band's positive frequencies.
const measure_band_energy = (real, imag, first_bin, end_bin) => {
  let energy = 0
  for (let bin = first_bin, mirror = SEGMENT_SIZE - bin; bin < end_bin; bin++, mirror--) {
    const positive_real = real[bin]
    const positive_imag = imag[bin]
    const negative_real = real[mirror]
    const negative_imag = imag[mirror]
    energy += positive_real * positive_real + positive_imag * positive_imag
    energy += negative_real * negative_real + negative_imag * negative_imag
  }
  return energy / 2
}

// Analyses `channels` as the caller fills them. `equaliser` is a spectrum that multiplies each segment, or null.
export const create_spectrogram = ({ channels, equaliser }) => {
  const fft = create_fft(SEGMENT_SIZE)
  const window = create_window()
  const capacity = Math.floor(channels[0].length / SEGMENT_HOP)
  const band_energies = BANDS.map(() => new Float64Array(capacity))
  const spectra = []

  const analyse_segment = () => {
    const segment_index = spectra.length
    const spectrum = create_spectrum()
    const [real, imag] = spectrum
    const offset = (segment_index - 1) * SEGMENT_HOP
    channels.forEach((samples, index) => copy_windowed(spectrum[index], samples, offset, window))
    fft.forward(real, imag)
    if (equaliser) multiply_spectra(spectrum, equaliser)
    BANDS.forEach(({ first_bin, end_bin }, index) => {
      band_energies[index][segment_index] = measure_band_energy(real, imag, first_bin, end_bin)
    })
    spectra.push(spectrum)
  }

  // Analyses the remaining segments that lie within the first `frame_count` frames.
  function * analyse_frames ({ frame_count }) {
    while (spectra.length < Math.min(capacity, Math.floor(frame_count / SEGMENT_HOP))) {
      analyse_segment()
      if (spectra.length % SEGMENTS_PER_STEP === 0) yield
    }
  }

  // For each band, its energy in each analysed segment.
  const get_band_energies = () => band_energies.map((energies) => energies.subarray(0, spectra.length))

  return { spectra, analyse_frames, get_band_energies }
}

// Overlap-adds `segment_count` segments. fill_spectrum(spectrum, segment_index) writes each into a zeroed spectrum.
export function * synthesise_segments ({ segment_count, channel_count, fill_spectrum }) {
  const fft = create_fft(SEGMENT_SIZE)
  const window = create_window()
  const channels = Array.from({ length: channel_count }, () => new Float32Array(segment_count * SEGMENT_HOP))
  const spectrum = create_spectrum()

  const synthesise_segment = (segment_index) => {
    spectrum.forEach((part) => part.fill(0))
    fill_spectrum(spectrum, segment_index)
    fft.inverse(spectrum[0], spectrum[1])
    const offset = (segment_index - 1) * SEGMENT_HOP
    channels.forEach((samples, index) => add_windowed(samples, spectrum[index], offset, window))
  }

  for (let segment_index = 0; segment_index < segment_count; segment_index++) {
    synthesise_segment(segment_index)
    if (segment_index % SEGMENTS_PER_STEP === 0) yield
  }
  return channels
}
