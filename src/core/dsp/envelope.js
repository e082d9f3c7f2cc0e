// Energy envelopes: the energy of a filtered signal in consecutive blocks of about a millisecond. All decay analysis
// works on these, so each sample is visited once per band.

import { CHUNK_FRAME_COUNT } from './chunks.js'
import { create_filter } from './filter.js'
import { get_energy } from './levels.js'

export function * measure_envelope ({ samples, sections, block_frame_count }) {
  const envelope = new Float64Array(Math.ceil(samples.length / block_frame_count))
  const filter = create_filter(sections)
  const blocks_per_step = Math.floor(CHUNK_FRAME_COUNT / block_frame_count)

  for (let first_block = 0; first_block < envelope.length; first_block += blocks_per_step) {
    const chunk = filter(samples.slice(first_block * block_frame_count, (first_block + blocks_per_step) * block_frame_count))
    for (let start = 0, block = first_block; start < chunk.length; start += block_frame_count) {
      envelope[block++] = get_energy(chunk, start, Math.min(chunk.length, start + block_frame_count))
    }
    yield
  }
  return envelope
}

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
