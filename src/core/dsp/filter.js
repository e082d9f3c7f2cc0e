// Runs a cascade of second-order sections { b0, b1, b2, a1, a2 } in transposed direct form II.

const IDENTITY_SECTION = { b0: 1, b1: 0, b2: 0, a1: 0, a2: 0 }

// Added to a filter's state so that it never decays into denormal numbers, which are many times slower on some
// processors. It is far below the smallest Float32, so silence still comes out as 0.
export const DENORMAL_OFFSET = 1e-100

// Two sections share a pass because reading and writing a sample costs Hermes more than one section's arithmetic.
const run_section_pair = (samples, { first, second, state }) => {
  const { b0, b1, b2, a1, a2 } = first
  const { b0: next_b0, b1: next_b1, b2: next_b2, a1: next_a1, a2: next_a2 } = second
  const { length } = samples
  const offset = DENORMAL_OFFSET
  let [state1, state2, next_state1, next_state2] = state

  for (let index = 0; index < length; index++) {
    const input = samples[index]
    const middle = b0 * input + state1
    state1 = b1 * input - a1 * middle + state2
    state2 = b2 * input - a2 * middle + offset
    const output = next_b0 * middle + next_state1
    next_state1 = next_b1 * middle - next_a1 * output + next_state2
    next_state2 = next_b2 * middle - next_a2 * output + offset
    samples[index] = output
  }
  state.set([state1, state2, next_state1, next_state2])
}

// Returns a function that filters consecutive chunks of one signal in place, and returns the chunk.
export const create_filter = (sections) => {
  const pairs = []
  for (let index = 0; index < sections.length; index += 2) {
    pairs.push({ first: sections[index], second: sections[index + 1] ?? IDENTITY_SECTION, state: new Float64Array(4) })
  }

  return (samples) => {
    for (const pair of pairs) run_section_pair(samples, pair)
    return samples
  }
}
