// The levelling of bands whose initial energies are given in dB from a flat spectrum.

import { BANDS } from '#core/dsp/capture/bands.js'
import { plan_residual_correction } from '#core/dsp/capture/residual-correction.js'
import { db_to_power, power_to_db } from '#core/dsp/decibels.js'

// The correction of one band, among others that are exactly flat.
const correct_band = ({ band_index, level_db, level_deviation_db = 0 }) => {
  const decays = BANDS.map(({ bin_count }, index) => index === band_index
    ? { initial_energy: bin_count * db_to_power(level_db), level_deviation_db }
    : { initial_energy: bin_count, level_deviation_db: 0 })
  return plan_residual_correction({ decays, high_hz: 10000 })[band_index]
}

test.each([
  ['levels a peak', 8, 6, -6],
  ['restores weak bass', 1, -12, 12],
  ['cuts by 9 dB at most', 8, 20, -9],
  ['boosts the bass by 18 dB at most', 0, -30, 18],
  ['boosts a higher band by 3 dB at most', 8, -20, 3],
  ['leaves a band above its limit alone', 16, 6, 0]
])('the residual correction %s', (_, band_index, level_db, expected_db) => {
  expect(power_to_db(correct_band({ band_index, level_db }).power_gain)).toBeCloseTo(expected_db, 6)
})

test('a peak that chance explains is left in place', () => {
  const { power_gain } = correct_band({ band_index: 5, level_db: 3, level_deviation_db: 3 })
  expect(Math.abs(power_to_db(power_gain))).toBeLessThan(0.5)
})

test('bass that starts 20 dB above the middle bands is foreign', () => {
  expect(correct_band({ band_index: 0, level_db: 20 }).is_foreign).toBe(true)
})

test.each([['foreign', 20], ['absent', -Infinity]])('%s bass is expected at the level of the rest', (_, level_db) => {
  expect(correct_band({ band_index: 0, level_db }).expected_energy).toBeCloseTo(BANDS[0].bin_count, 6)
})
