import { get_peak } from '#core/dsp/levels.js'
import { create_sweep } from '#core/dsp/sweep.js'
import { run_steps } from '#dev/run-steps.js'

const sweep = run_steps(create_sweep())

const count_cycles = (samples) => samples.filter((sample, index) => sample > 0 && samples[index - 1] <= 0).length

test('the sweep lasts 6 s', () => {
  expect(sweep).toHaveLength(288000)
})

test('the sweep peaks at -6 dBFS', () => {
  expect(get_peak(sweep)).toBeCloseTo(0.501187, 5)
})

test.each([[0, 20], [2, 200], [4, 2000]])('from %d s, the sweep covers the decade above %d Hz in 2 s', (sec, hz) => {
  const expected_count = 9 * hz * 2 / Math.LN10
  expect(Math.abs(count_cycles(sweep.subarray(sec * 48000, (sec + 2) * 48000)) - expected_count)).toBeLessThan(2)
})

test('the sweep ends without a step', () => {
  expect(get_peak(sweep.subarray(-5))).toBeLessThan(0.001)
})
