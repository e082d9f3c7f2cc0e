import fc from 'fast-check'

import { get_peak } from '#core/dsp/levels.js'
import { create_resampler, resample } from '#core/dsp/resample.js'
import { run_steps } from '#dev/run-steps.js'
import { create_white_noise } from '#dev/simulation/white-noise.js'
import { concatenate_signals, create_sine, get_error_db, get_rms_db } from '#test/support/signals.js'

const PROPERTY_OPTIONS = { seed: 3, numRuns: 60 }
const COMMON_RATES = [8000, 16000, 22050, 32000, 44056, 44100, 64000, 88200, 96000, 176400, 192000]
const duration_sec = 0.25

const any_rate = fc.oneof(fc.constantFrom(...COMMON_RATES), fc.integer({ min: 8000, max: 192000 }))
const any_fraction = fc.integer({ min: 1, max: 1000 }).map((thousandths) => thousandths / 1000)

const resample_mono = ({ samples, input_rate }) => run_steps(resample({ channels: [samples], input_rate }))[0]

// A sine that starts and stops abruptly is a pure tone only away from its ends.
const remove_ends = (samples) => samples.subarray(500, 11500)

const resample_sine = ({ frequency_hz, input_rate }) => {
  const samples = create_sine({ frequency_hz, duration_sec, sample_rate: input_rate })
  return remove_ends(resample_mono({ samples, input_rate }))
}

// The difference from the ideal sine holds any gain error, delay, image and alias.
const get_sine_error_db = ({ frequency_hz, input_rate }) => get_error_db({
  actual: resample_sine({ frequency_hz, input_rate }),
  expected: remove_ends(create_sine({ frequency_hz, duration_sec }))
})

describe('resample', () => {
  test('reproduces any sine up to 90 % of the lower Nyquist frequency within -95 dB', () => {
    fc.assert(fc.property(any_rate, any_fraction, (input_rate, fraction) => {
      const frequency_hz = fraction * 0.9 * Math.min(input_rate, 48000) / 2

      expect(get_sine_error_db({ frequency_hz, input_rate })).toBeLessThan(-95)
    }), PROPERTY_OPTIONS)
  })

  test.each([44056, 44100, 47999, 48001, 86400, 88200, 95999, 96000])('reproduces 19 kHz from %i Hz', (input_rate) => {
    expect(get_sine_error_db({ frequency_hz: 19000, input_rate })).toBeLessThan(-95)
  })

  test('attenuates any tone above 24 kHz by 95 dB', () => {
    fc.assert(fc.property(any_rate.filter((rate) => rate > 48000), any_fraction, (input_rate, fraction) => {
      const frequency_hz = 24000 + fraction * (input_rate / 2 - 24000)

      expect(get_rms_db(resample_sine({ frequency_hz, input_rate }))).toBeLessThan(-95 - 3.01)
    }), PROPERTY_OPTIONS)
  })

  test('keeps the duration to the nearest frame', () => {
    fc.assert(fc.property(any_rate, fc.nat(20000), fc.constantFrom(1, 2), (input_rate, frame_count, channel_count) => {
      const channels = Array.from({ length: channel_count }, () => new Float32Array(frame_count))

      const lengths = run_steps(resample({ channels, input_rate })).map(({ length }) => length)

      expect(lengths).toEqual(channels.map(() => Math.round(frame_count * 48000 / input_rate)))
    }), PROPERTY_OPTIONS)
  })

  test('ends as if silence followed the input', () => {
    fc.assert(fc.property(any_rate, fc.integer({ min: 64, max: 10000 }), (input_rate, frame_count) => {
      const samples = create_white_noise({ frame_count, seed: 1 })
      const padded = resample_mono({ samples: concatenate_signals(samples, new Float32Array(20000)), input_rate })

      const actual = resample_mono({ samples, input_rate })

      expect(get_error_db({ actual, expected: padded.subarray(0, actual.length) })).toBeLessThan(-120)
    }), PROPERTY_OPTIONS)
  })

  test.each([44100, 96000])('keeps stereo channels apart from %i Hz', (input_rate) => {
    const samples = create_white_noise({ frame_count: 10000, seed: 1, rms: 0.2 })

    const [left, right] = run_steps(resample({ channels: [new Float32Array(10000), samples], input_rate }))

    expect(get_peak(left)).toBeLessThan(1e-6)
    expect(get_error_db({ actual: right, expected: resample_mono({ samples, input_rate }) })).toBeLessThan(-120)
  })

  test('leaves 48 kHz samples unchanged', () => {
    const samples = create_white_noise({ frame_count: 100, seed: 1 })

    expect(resample_mono({ samples, input_rate: 48000 })).toEqual(samples)
  })
})

describe('create_resampler', () => {
  test('gives the same samples however the input is divided', () => {
    const samples = create_white_noise({ frame_count: 20000, seed: 1 })

    fc.assert(fc.property(any_rate, fc.array(fc.nat(samples.length)), (input_rate, offsets) => {
      const starts = [0, ...offsets].sort((first, second) => first - second)
      const resampler = create_resampler({ input_rate, channel_count: 1 })

      const chunks = starts.flatMap((start, index) =>
        run_steps(resampler.push({ channels: [samples.subarray(start, starts[index + 1])] })))
      const actual = concatenate_signals(...chunks, ...run_steps(resampler.flush()))

      expect(get_error_db({ actual, expected: resample_mono({ samples, input_rate }) })).toBe(-Infinity)
    }), PROPERTY_OPTIONS)
  })

  test.each([7999, 192001, 44100.5, NaN])('refuses the input rate %d', (input_rate) => {
    expect(() => create_resampler({ input_rate, channel_count: 1 })).toThrow('input_rate must be an integer from 8000')
  })

  test('refuses more than two channels', () => {
    expect(() => create_resampler({ input_rate: 44100, channel_count: 4 })).toThrow('channel_count must be 1 or 2')
  })
})
