// The energy envelope of the audible band, 40 Hz to 16 kHz with 8th-order Butterworth edges. Outside that band, DC
// drift and ultrasonic tones outlast a room without being heard.
//
// The filter runs backwards in time, so that it rings before each sound and not into the decay. Run forwards, its own
// RT60 of 0.14 s would lengthen dry rooms and bend the curve after a strong direct sound.

import { CHUNK_FRAME_COUNT } from '#core/dsp/chunks.js'
import { design_high_pass, design_low_pass } from '#core/dsp/filter-design.js'
import { DENORMAL_OFFSET } from '#core/dsp/filter.js'

// The filter's ringing falls by about 30 dB in these 100 ms.
const RINGING_FRAME_COUNT = 4800

const SECTIONS = [...design_low_pass({ cutoff_hz: 16000, order: 8 }), ...design_high_pass({ cutoff_hz: 40, order: 8 })]
const ENERGY_GAIN = SECTIONS.reduce((gain, { b0 }) => gain * b0 * b0, 1)

// The eight sections are unrolled so that a sample is read once and never written; create_filter would take four
// passes. With b0 factored out, the numerators are (1, 2, 1) for the low-pass and (1, -2, 1) for the high-pass.
// Section n has the output yn and the state s1_n, s2_n.
const fill_envelope = ({ samples, envelope, block_frame_count, state }) => {
  const [a1_1, a1_2, a1_3, a1_4, a1_5, a1_6, a1_7, a1_8] = SECTIONS.map(({ a1 }) => a1)
  const [a2_1, a2_2, a2_3, a2_4, a2_5, a2_6, a2_7, a2_8] = SECTIONS.map(({ a2 }) => a2)
  const { dc_offset } = state
  let [s1_1, s1_2, s1_3, s1_4, s1_5, s1_6, s1_7, s1_8] = state.s1
  let [s2_1, s2_2, s2_3, s2_4, s2_5, s2_6, s2_7, s2_8] = state.s2
  let index = samples.length - 1

  for (let block = Math.floor(index / block_frame_count); block >= 0; block--) {
    const first_index = block * block_frame_count
    let energy = 0
    s2_1 += DENORMAL_OFFSET
    for (; index >= first_index; index--) {
      const y0 = samples[index] - dc_offset
      const y1 = y0 + s1_1
      s1_1 = s2_1 + 2 * y0 - a1_1 * y1
      s2_1 = y0 - a2_1 * y1
      const y2 = y1 + s1_2
      s1_2 = s2_2 + 2 * y1 - a1_2 * y2
      s2_2 = y1 - a2_2 * y2
      const y3 = y2 + s1_3
      s1_3 = s2_3 + 2 * y2 - a1_3 * y3
      s2_3 = y2 - a2_3 * y3
      const y4 = y3 + s1_4
      s1_4 = s2_4 + 2 * y3 - a1_4 * y4
      s2_4 = y3 - a2_4 * y4
      const y5 = y4 + s1_5
      s1_5 = s2_5 - 2 * y4 - a1_5 * y5
      s2_5 = y4 - a2_5 * y5
      const y6 = y5 + s1_6
      s1_6 = s2_6 - 2 * y5 - a1_6 * y6
      s2_6 = y5 - a2_6 * y6
      const y7 = y6 + s1_7
      s1_7 = s2_7 - 2 * y6 - a1_7 * y7
      s2_7 = y6 - a2_7 * y7
      const y8 = y7 + s1_8
      s1_8 = s2_8 - 2 * y7 - a1_8 * y8
      s2_8 = y7 - a2_8 * y8
      energy += y8 * y8
    }
    envelope[block] += ENERGY_GAIN * energy
  }
  state.s1.set([s1_1, s1_2, s1_3, s1_4, s1_5, s1_6, s1_7, s1_8])
  state.s2.set([s2_1, s2_2, s2_3, s2_4, s2_5, s2_6, s2_7, s2_8])
}

export function * measure_audible_envelope ({ samples, block_frame_count }) {
  const envelope = new Float32Array(Math.ceil(samples.length / block_frame_count))
  // With the last sample subtracted, a file that ends on a DC offset does not start the filter with a step.
  const dc_offset = samples[samples.length - 1]
  const state = { dc_offset, s1: new Float64Array(SECTIONS.length), s2: new Float64Array(SECTIONS.length) }
  for (let offset = samples.length - samples.length % CHUNK_FRAME_COUNT; offset >= 0; offset -= CHUNK_FRAME_COUNT) {
    const chunk = samples.subarray(offset, offset + CHUNK_FRAME_COUNT)
    const chunk_envelope = envelope.subarray(offset / block_frame_count)
    fill_envelope({ samples: chunk, envelope: chunk_envelope, block_frame_count, state })
    yield
  }

  // What rings on past frame 0 still belongs to the first block.
  const silence = new Float32Array(RINGING_FRAME_COUNT)
  fill_envelope({ samples: silence, envelope, block_frame_count: silence.length, state })
  return envelope
}
