import { amplitude_to_db, db_to_amplitude, db_to_power, power_to_db } from '#core/dsp/decibels.js'
import { apply_fade_in, apply_fade_out } from '#core/dsp/fades.js'
import { get_energy, get_peak, normalise_peak } from '#core/dsp/levels.js'
import { run_steps } from '#dev/run-steps.js'
import { create_impulse } from '#test/support/signals.js'

describe('decibel conversions', () => {
  test('equate a tenth of the amplitude with -20 dB', () => {
    expect(amplitude_to_db(0.1)).toBeCloseTo(-20, 10)
    expect(db_to_amplitude(-20)).toBeCloseTo(0.1, 10)
  })

  test('equate a tenth of the power with -10 dB', () => {
    expect(power_to_db(0.1)).toBeCloseTo(-10, 10)
    expect(db_to_power(-10)).toBeCloseTo(0.1, 10)
  })
})

describe('get_peak', () => {
  test('counts negative samples by their magnitude', () => {
    expect(get_peak(Float32Array.of(0.5, -0.75, 0.25))).toBe(0.75)
  })
})

describe('get_energy', () => {
  test('includes start and excludes end', () => {
    expect(get_energy(Float32Array.of(1, 2, 3, 4), 1, 3)).toBe(13)
  })
})

describe('normalise_peak', () => {
  test('scales both channels by the gain that the louder one needs', () => {
    const channels = [2, -4].map((amplitude) => create_impulse({ frame_count: 50000, index: 49999, amplitude }))

    run_steps(normalise_peak({ channels, peak_dbfs: 0 }))

    expect(channels.map((samples) => samples[49999])).toEqual([0.5, -1])
  })

  test.each([
    { name: 'silence', amplitude: 0 },
    { name: 'a peak within one 24-bit step of the target', amplitude: 1 - 2 ** -24 }
  ])('leaves $name unchanged', ({ amplitude }) => {
    const channels = [Float32Array.of(amplitude)]

    run_steps(normalise_peak({ channels, peak_dbfs: 0 }))

    expect(channels[0][0]).toBe(amplitude)
  })
})

describe('fades', () => {
  const get_gains = ({ apply_fade, length, frame_count }) => {
    const samples = new Float32Array(length).fill(1)
    apply_fade({ samples, frame_count })
    return [...samples]
  }

  test('rise from 0 along a raised cosine', () => {
    expect(get_gains({ apply_fade: apply_fade_in, length: 5, frame_count: 3 })).toEqual([0, 0.25, 0.75, 1, 1])
  })

  test('fall to 0 along a raised cosine', () => {
    expect(get_gains({ apply_fade: apply_fade_out, length: 5, frame_count: 3 })).toEqual([1, 1, 0.75, 0.25, 0])
  })

  test('shorten to the length of the signal', () => {
    expect(get_gains({ apply_fade: apply_fade_out, length: 3, frame_count: 100 })).toEqual([0.75, 0.25, 0])
  })
})
