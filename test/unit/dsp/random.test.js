import { create_random } from '#core/dsp/random.js'
import { create_white_noise } from '#dev/simulation/white-noise.js'
import { get_rms } from '#test/support/signals.js'

const frame_count = 100_000
// Four standard deviations of the correlation between independent signals.
const MAX_CORRELATION = 4 / Math.sqrt(frame_count)

const get_correlation = (first, second) =>
  Math.abs(second.reduce((sum, sample, index) => sum + sample * first[index], 0) / second.length)

describe('create_random', () => {
  test('repeats its sequence for the same seed', () => {
    expect(Array.from({ length: 10 }, create_random(7))).toEqual(Array.from({ length: 10 }, create_random(7)))
  })

  test('covers the range from 0 to 1 evenly', () => {
    const shares = new Array(10).fill(0)
    for (const value of Array.from({ length: frame_count }, create_random(1))) {
      shares[Math.floor(10 * value)] += 1 / frame_count
    }

    for (const share of shares) expect(share).toBeCloseTo(0.1, 2)
  })
})

describe('create_white_noise', () => {
  const noise = create_white_noise({ frame_count, seed: 1 })

  test('has the requested RMS', () => {
    expect(get_rms(create_white_noise({ frame_count, seed: 1, rms: 0.5 }))).toBeCloseTo(0.5, 2)
  })

  test.each([1, 2, 512, 16384])('is uncorrelated with itself %i frames later', (lag) => {
    expect(get_correlation(noise, noise.subarray(lag))).toBeLessThan(MAX_CORRELATION)
  })

  test('is uncorrelated with the noise of the next seed', () => {
    expect(get_correlation(noise, create_white_noise({ frame_count, seed: 2 }))).toBeLessThan(MAX_CORRELATION)
  })
})
