// The energy envelope of a signal through the three sections of design_band_pass.

import { for_each_chunk } from '#core/dsp/chunks.js'
import { DENORMAL_OFFSET } from '#core/dsp/filter.js'

// The sections are unrolled so that a sample is read once and never written. With b0 factored out, each numerator is
// (1, 0, -1). Section n has the output yn and the negated state s1_n, s2_n.
const fill_envelope = ({ samples, envelope, sections, block_frame_count, state }) => {
  const [a1_1, a1_2, a1_3] = sections.map(({ a1 }) => a1)
  const [a2_1, a2_2, a2_3] = sections.map(({ a2 }) => a2)
  const energy_gain = sections.reduce((gain, { b0 }) => gain * b0 * b0, 1)
  const { length } = samples
  let [s1_1, s1_2, s1_3, s2_1, s2_2, s2_3] = state

  for (let block = 0, index = 0; index < length; block++) {
    const end = index + block_frame_count < length ? index + block_frame_count : length
    let energy = 0
    s2_1 += DENORMAL_OFFSET
    for (; index < end; index++) {
      const y0 = samples[index]
      const y1 = y0 - s1_1
      s1_1 = s2_1 + a1_1 * y1
      s2_1 = y0 + a2_1 * y1
      const y2 = y1 - s1_2
      s1_2 = s2_2 + a1_2 * y2
      s2_2 = y1 + a2_2 * y2
      const y3 = y2 - s1_3
      s1_3 = s2_3 + a1_3 * y3
      s2_3 = y2 + a2_3 * y3
      energy += y3 * y3
    }
    envelope[block] = energy_gain * energy
  }
  state.set([s1_1, s1_2, s1_3, s2_1, s2_2, s2_3])
}

export function * measure_band_pass_envelope ({ samples, sections, block_frame_count }) {
  const envelope = new Float32Array(Math.ceil(samples.length / block_frame_count))
  const state = new Float64Array(2 * sections.length)
  yield * for_each_chunk(samples, (chunk, offset) => {
    const chunk_envelope = envelope.subarray(offset / block_frame_count)
    fill_envelope({ samples: chunk, envelope: chunk_envelope, sections, block_frame_count, state })
  })
  return envelope
}
