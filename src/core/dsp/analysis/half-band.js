// Halves the sample rate for analysis with a seventh-order elliptic half-band filter in polyphase form: two branches
// of first-order all-passes that run at the output rate. It is flat within 0.001 dB up to a sixth of the input rate,
// and what aliases into that range is 68 dB down. Its phase is not linear, so it never touches stored audio.

import { for_each_chunk } from '#core/dsp/chunks.js'
import { DENORMAL_OFFSET } from '#core/dsp/filter.js'

// The first and the last filter the odd frames; the middle one filters the even frames.
const ALL_PASS_COEFFICIENTS = [0.09210888101944568, 0.34342775832167655, 0.7312544567111052]

// Silence appended to the input, in which the filter's response falls by more than 60 dB.
const TAIL_FRAME_COUNT = 48

const run_half_band = (input, output, state) => {
  const [coefficient1, coefficient2, coefficient3] = ALL_PASS_COEFFICIENTS
  const pair_count = Math.floor(input.length / 2)
  const offset = DENORMAL_OFFSET
  let [previous_even, even_output, previous_odd, previous_middle, odd_output] = state

  for (let index = 0; index < pair_count; index++) {
    const even = input[2 * index] + offset
    const odd = input[2 * index + 1] + offset
    const middle = coefficient1 * (odd - previous_middle) + previous_odd
    even_output = coefficient2 * (even - even_output) + previous_even
    odd_output = coefficient3 * (middle - odd_output) + previous_middle
    previous_even = even
    previous_odd = odd
    previous_middle = middle
    output[index] = 0.5 * (even_output + odd_output)
  }
  state.set([previous_even, even_output, previous_odd, previous_middle, odd_output])
}

export function * halve_sample_rate (samples) {
  const pair_count = Math.floor(samples.length / 2)
  const output = new Float32Array(pair_count + TAIL_FRAME_COUNT / 2)
  const state = new Float64Array(5)
  yield * for_each_chunk(samples, (chunk, offset) => run_half_band(chunk, output.subarray(offset / 2), state))

  const tail = new Float32Array(TAIL_FRAME_COUNT)
  tail.set(samples.subarray(2 * pair_count))
  run_half_band(tail, output.subarray(pair_count), state)
  return output
}
