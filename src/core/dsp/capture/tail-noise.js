// The noise that continues a decay. With random phases, overlapping segments would interfere, and the tail's energy
// would stray from the fitted decay. So only the signs are random, and the phases are those that make all bins of all
// segments orthogonal: the evenly stacked filter bank of Princen and Bradley (1986).

import { create_random } from '#core/dsp/random.js'

import { SEGMENT_HOP, SEGMENT_SIZE } from './bands.js'

const NOISE_SEED = 1
// Each band of each segment reads a random stretch of one table, which is far cheaper than a random value per bin.
const SIGN_COUNT = 8192
const PHASE_PER_BIN = Math.PI * (SEGMENT_HOP + 1) / SEGMENT_SIZE

const create_phasors = (phase_offset) => {
  const phases = Float64Array.from({ length: SEGMENT_SIZE / 2 }, (_, bin) => bin * PHASE_PER_BIN + phase_offset)
  return { cosines: phases.map(Math.cos), sines: phases.map(Math.sin) }
}

// Returns a function that fills one band of a segment's spectrum. `left` and `right` hold the amplitude of each bin.
export const create_noise_writer = () => {
  const get_random = create_random(NOISE_SEED)
  const signs = new Int8Array(SIGN_COUNT + SEGMENT_SIZE).map(() => get_random() < 0.5 ? -1 : 1)
  // Even segments hold cosines and odd segments sines.
  const phasors_by_parity = [0, Math.PI / 2].map(create_phasors)

  return ([real, imag], segment_index, { left, right }, { first_bin, bin_count }, gain) => {
    const { cosines, sines } = phasors_by_parity[segment_index % 2]
    let left_index = Math.floor(get_random() * SIGN_COUNT)
    let right_index = Math.floor(get_random() * SIGN_COUNT)
    for (let index = 0, bin = first_bin, mirror = SEGMENT_SIZE - bin; index < bin_count; index++, bin++, mirror--) {
      const left_amplitude = left[index] * gain * signs[left_index++]
      const right_amplitude = right[index] * gain * signs[right_index++]
      const cosine = cosines[bin]
      const sine = sines[bin]
      real[bin] = left_amplitude * cosine - right_amplitude * sine
      imag[bin] = left_amplitude * sine + right_amplitude * cosine
      real[mirror] = left_amplitude * cosine + right_amplitude * sine
      imag[mirror] = right_amplitude * cosine - left_amplitude * sine
    }
  }
}
