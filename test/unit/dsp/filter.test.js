import fc from 'fast-check'

import { halve_sample_rate } from '#core/dsp/analysis/half-band.js'
import { design_band_pass, design_high_pass, design_low_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { run_steps } from '#dev/run-steps.js'
import { create_white_noise } from '#dev/simulation/white-noise.js'
import { concatenate_signals, create_impulse, create_sine, get_rms_db } from '#test/support/signals.js'

const PROPERTY_OPTIONS = { seed: 2, numRuns: 25 }
const SINE_RMS_DB = -10 * Math.log10(2)

// The last of two seconds holds a whole number of cycles and no transient.
const measure_gain_db = ({ sections, frequency_hz }) =>
  get_rms_db(create_filter(sections)(create_sine({ frequency_hz, duration_sec: 2 })).subarray(48000)) - SINE_RMS_DB

const warp_frequency = (frequency_hz) => Math.tan(Math.PI * frequency_hz / 48000)

const get_butterworth_gain_db = ({ ratio, order }) => -10 * Math.log10(1 + ratio ** (2 * order))

describe('Butterworth filters', () => {
  const edge = fc.integer({ min: 40, max: 8000 })
  const percentage = fc.integer({ min: 50, max: 250 })

  test.each([
    { name: 'low-pass', design_filter: design_low_pass, exponent: 1 },
    { name: 'high-pass', design_filter: design_high_pass, exponent: -1 }
  ])('give a $name the textbook magnitude', ({ design_filter, exponent }) => {
    fc.assert(fc.property(edge, percentage, fc.constantFrom(2, 4, 6, 8), (cutoff_hz, percent, order) => {
      const frequency_hz = Math.round(cutoff_hz * percent / 100)
      const ratio = (warp_frequency(frequency_hz) / warp_frequency(cutoff_hz)) ** exponent

      const gain_db = measure_gain_db({ sections: design_filter({ cutoff_hz, order }), frequency_hz })

      expect(gain_db).toBeCloseTo(get_butterworth_gain_db({ ratio, order }), 2)
    }), PROPERTY_OPTIONS)
  })

  test('give a band-pass the textbook magnitude of six poles', () => {
    fc.assert(fc.property(edge, percentage, (low_hz, percent) => {
      const frequency_hz = Math.round(low_hz * percent / 100)
      const [low, high, frequency] = [low_hz, 2 * low_hz, frequency_hz].map(warp_frequency)
      const ratio = (frequency ** 2 - low * high) / (frequency * (high - low))

      const gain_db = measure_gain_db({ sections: design_band_pass({ low_hz, high_hz: 2 * low_hz }), frequency_hz })

      expect(gain_db).toBeCloseTo(get_butterworth_gain_db({ ratio, order: 3 }), 2)
    }), PROPERTY_OPTIONS)
  })

  test('refuse an odd order', () => {
    expect(() => design_low_pass({ cutoff_hz: 100, order: 3 })).toThrow('order must be even and positive, got 3')
  })

  test('refuse an edge at the Nyquist frequency', () => {
    expect(() => design_low_pass({ cutoff_hz: 24000, order: 2 })).toThrow('between 0 and 24000 Hz, got 24000')
  })
})

describe('create_filter', () => {
  test('gives the same samples in chunks as in one piece', () => {
    const sections = design_high_pass({ cutoff_hz: 200, order: 6 })
    const noise = create_white_noise({ frame_count: 1000, seed: 1 })
    const filter = create_filter(sections)

    const chunked = concatenate_signals(filter(noise.slice(0, 37)), filter(noise.slice(37)))

    expect(chunked).toEqual(create_filter(sections)(noise))
  })
})

describe('halve_sample_rate', () => {
  const measure_half_rate_gain_db = (frequency_hz) => {
    const output = run_steps(halve_sample_rate(create_sine({ frequency_hz, duration_sec: 2 })))
    return get_rms_db(output.subarray(24000, 48000)) - SINE_RMS_DB
  }

  test('is flat within 0.001 dB up to a sixth of the input rate', () => {
    fc.assert(fc.property(fc.integer({ min: 1, max: 8000 }), (frequency_hz) => {
      expect(Math.abs(measure_half_rate_gain_db(frequency_hz))).toBeLessThan(0.001)
    }), PROPERTY_OPTIONS)
  })

  test('attenuates what aliases into the flat range by 68 dB', () => {
    fc.assert(fc.property(fc.integer({ min: 16000, max: 23999 }), (frequency_hz) => {
      expect(measure_half_rate_gain_db(frequency_hz)).toBeLessThan(-68)
    }), PROPERTY_OPTIONS)
  })

  test.each([100, 101])('keeps the whole response to the last of %i frames', (frame_count) => {
    const output = run_steps(halve_sample_rate(create_impulse({ frame_count, index: frame_count - 1 })))

    expect(output.reduce((sum, sample) => sum + sample)).toBeCloseTo(0.5, 3)
  })
})
