import fc from 'fast-check'

import { power_to_db } from '#core/dsp/decibels.js'
import { create_fft } from '#core/dsp/fft.js'
import { design_low_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { get_energy, get_peak } from '#core/dsp/levels.js'
import { resample } from '#core/dsp/resample.js'
import { create_draft } from '#core/rooms/draft.js'
import { run_steps } from '#dev/run-steps.js'
import {
  concatenate_signals, create_decay, create_impulse, create_pink_noise, create_sine
} from '#test/support/signals.js'

const fft = create_fft(2 ** 18)

const get_spectrum = (samples) => {
  const real = new Float32Array(fft.size)
  const imag = new Float32Array(fft.size)
  real.set(samples)
  fft.forward(real, imag)
  return real.map((value, bin) => Math.sqrt(value ** 2 + imag[bin] ** 2))
}

const PINK_SPECTRUM = get_spectrum(create_pink_noise({ frame_count: fft.size }))

// The room as it is played: normalised, then multiplied by its wet gain.
const get_wet_channels = (...input_channels) => {
  const { channels, metadata } = run_steps(create_draft({ channels: input_channels, source: 'import' }))
  return channels.map((samples) => samples.map((sample) => sample * metadata.wetGain))
}

// The change in level of periodic pink noise, by the convolution theorem.
const get_pink_gain_db = (channels) => {
  const outputs = channels.map((samples) => get_spectrum(samples).map((gain, bin) => gain * PINK_SPECTRUM[bin]))
  return power_to_db(get_energy(concatenate_signals(...outputs)) / channels.length / get_energy(PINK_SPECTRUM))
}

describe('wet gain', () => {
  test('returns pink noise within 0.1 dB of its level, whatever the length, level and colour of the room', () => {
    const any_room = fc.record({
      rt60_sec: fc.constantFrom(0.05, 0.3, 1, 3),
      rms: fc.constantFrom(0.25, 0.008),
      cutoff_hz: fc.integer({ min: 500, max: 20000 }),
      seeds: fc.array(fc.nat(), { minLength: 1, maxLength: 2 })
    })

    fc.assert(fc.property(any_room, ({ rt60_sec, rms, cutoff_hz, seeds }) => {
      const sections = design_low_pass({ cutoff_hz, order: 2 })
      const channels = seeds.map((seed) => create_filter(sections)(create_decay({ rt60_sec, rms, seed })))

      expect(Math.abs(get_pink_gain_db(get_wet_channels(...channels)))).toBeLessThan(0.1)
    }), { seed: 5, numRuns: 15 })
  })

  test.each([0, 7001, 15360, 29999])('brings a lone impulse at frame %i to unity gain', (index) => {
    const [samples] = get_wet_channels(create_impulse({ frame_count: 30000, index, amplitude: 0.5 }))

    expect(samples[index]).toBeCloseTo(1, 4)
  })

  test('is unchanged by padding a 1 s room to 16 s', () => {
    const samples = create_decay({ rt60_sec: 1 })

    const [padded] = get_wet_channels(concatenate_signals(samples, new Float32Array(15 * 48000)))

    expect(get_peak(padded)).toBe(get_peak(get_wet_channels(samples)[0]))
  })

  test.each([44100, 96000])('undoes the gain by which resampling from %i Hz changes a room', (input_rate) => {
    const samples = create_decay({ rt60_sec: 0.5, sample_rate: input_rate })

    const channels = get_wet_channels(...run_steps(resample({ channels: [samples], input_rate })))

    expect(Math.abs(get_pink_gain_db(channels))).toBeLessThan(0.1)
  })

  test('is limited to 4 for a file with nothing between 100 Hz and 8 kHz', () => {
    const channels = [create_sine({ frequency_hz: 20000, duration_sec: 0.1 })]

    expect(run_steps(create_draft({ channels, source: 'import' })).metadata.wetGain).toBe(4)
  })
})
