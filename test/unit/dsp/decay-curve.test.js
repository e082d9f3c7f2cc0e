import { analyse_impulse } from '#core/dsp/analysis/impulse-analysis.js'
import { run_steps } from '#dev/run-steps.js'
import { concatenate_signals, create_decay } from '#test/support/signals.js'

const measure_curves = (...channels) => run_steps(analyse_impulse({ channels })).decay_curves

// The first half is clear of the final plunge that every finite backward integral has.
const expect_straight_first_half = ({ curve, total_drop_db }) => {
  curve.slice(0, 32).forEach((level_db, point) => expect(level_db).toBeCloseTo(-total_drop_db * point / 63, 0))
}

describe('decay curves', () => {
  test('follow the exponential decay of each channel', () => {
    const [left, right] = measure_curves(create_decay({ rt60_sec: 2 }), create_decay({ rt60_sec: 1, duration_sec: 2 }))

    expect_straight_first_half({ curve: left, total_drop_db: 60 })
    expect_straight_first_half({ curve: right, total_drop_db: 120 })
  })

  test('run from 0 to -100 dB in 64 points', () => {
    const [curve] = measure_curves(create_decay({ rt60_sec: 0.5 }))

    expect([curve.length, curve[0], curve[63]]).toEqual([64, 0, -100])
  })

  test('are rounded to 0.1 dB', () => {
    expect(JSON.stringify(measure_curves(create_decay({ rt60_sec: 0.5 })))).not.toMatch(/\.\d\d/)
  })

  test('span trailing silence', () => {
    const [curve] = measure_curves(concatenate_signals(create_decay({ rt60_sec: 1 }), new Float32Array(48000)))

    expect(curve.indexOf(-100)).toBe(32)
  })

  test('stay at -100 dB for a silent channel', () => {
    const [, right] = measure_curves(create_decay({ rt60_sec: 1 }), new Float32Array(48000))

    expect(right).toEqual(new Array(64).fill(-100))
  })
})
