// Energy envelopes: the energy of a filtered signal in short consecutive blocks. All decay analysis works on these, so
// each sample is visited once per band.

import { get_next_power_of_two } from '#core/dsp/fft.js'

// Blocks last about a millisecond. A short signal gets shorter ones, since its whole decay may take a few milliseconds.
const BLOCK_SEC = 0.001
const SHORT_SIGNAL_BLOCK_COUNT = 4096

// A power of two, so that no block spans two chunks.
export const get_block_frame_count = ({ frame_count, sample_rate }) =>
  get_next_power_of_two(Math.min(BLOCK_SEC * sample_rate, frame_count / SHORT_SIGNAL_BLOCK_COUNT))

export const add_envelopes = (envelopes) => {
  const sum = envelopes[0].slice()
  const { length } = sum
  for (const envelope of envelopes.slice(1)) {
    for (let index = 0; index < length; index++) sum[index] += envelope[index]
  }
  return sum
}

// Schroeder's backward integral: element n is the energy from block n on, and one extra element holds the final 0.
export const integrate_backward = (envelope) => {
  const remaining = new Float64Array(envelope.length + 1)
  for (let index = envelope.length - 1, sum = 0; index >= 0; index--) {
    sum += envelope[index]
    remaining[index] = sum
  }
  return remaining
}
