// Seeded random numbers: one seed gives one sequence, on every platform.

// MurmurHash3's finaliser, so that neighbouring seeds give unrelated sequences.
const hash_seed = (seed) => {
  let hash = seed + 0x9e3779b9
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b)
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35)
  return (hash ^ (hash >>> 16)) >>> 0
}

// Returns a function that draws uniformly from [0, 1); `seed` is an integer. A 32-bit linear congruential generator
// is white enough for audio, and needs one bitwise operation, which is slow on Hermes. The product stays below 2^53.
export const create_random = (seed) => {
  let state = hash_seed(seed)
  return () => {
    state = (state * 1664525 + 1013904223) >>> 0
    return state / 0x100000000
  }
}
