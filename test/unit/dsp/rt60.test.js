import fc from 'fast-check'

import { analyse_impulse } from '#core/dsp/analysis/impulse-analysis.js'
import { db_to_amplitude } from '#core/dsp/decibels.js'
import { get_energy } from '#core/dsp/levels.js'
import { OCTAVE_CENTRES_HZ } from '#core/dsp/octaves.js'
import { run_steps } from '#dev/run-steps.js'
import { create_white_noise } from '#dev/simulation/white-noise.js'
import { get_error_percent } from '#test/support/reverb-measurements.js'
import { concatenate_signals, create_decay, create_impulse, create_sine, mix_signals } from '#test/support/signals.js'

const PROPERTY_OPTIONS = { seed: 4, numRuns: 20 }
const DECAY_RMS = 0.2
const ONE_SECOND_DECAY = create_decay({ rt60_sec: 1, rms: DECAY_RMS })

const analyse_channels = (...channels) => run_steps(analyse_impulse({ channels }))

const create_decaying_sine = ({ frequency_hz, rt60_sec }) => create_sine({ frequency_hz, duration_sec: 1.5 * rt60_sec })
  .map((sample, index) => sample * db_to_amplitude(-60 * index / 48000 / rt60_sec))

const add_direct_sound = ({ ratio_db, pre_delay_sec = 0 }) => {
  const amplitude = Math.sqrt(get_energy(ONE_SECOND_DECAY)) * db_to_amplitude(ratio_db)
  return concatenate_signals(create_impulse({ frame_count: 1 + pre_delay_sec * 48000, amplitude }), ONE_SECOND_DECAY)
}

const create_noise_floor = ({ level_db, seed = 2 }) =>
  create_white_noise({ frame_count: 4 * 48000, seed, rms: DECAY_RMS * db_to_amplitude(level_db) })

describe('broadband RT60', () => {
  test('is within 5 % for decaying noise from 0.1 to 8 s', () => {
    fc.assert(fc.property(fc.integer({ min: 1, max: 80 }), fc.nat(), (tenths, seed) => {
      const channels = [0, 1].map((index) => create_decay({ rt60_sec: tenths / 10, seed: seed + index }))

      expect(get_error_percent(analyse_channels(...channels).rt60_sec, tenths / 10)).toBeLessThan(5)
    }), PROPERTY_OPTIONS)
  })

  test.each([0.03, 0.3, 3])('is within 1 %% for a sine that decays in %d s', (expected_sec) => {
    const { rt60_sec } = analyse_channels(create_decaying_sine({ frequency_hz: 1000, rt60_sec: expected_sec }))

    expect(get_error_percent(rt60_sec, expected_sec)).toBeLessThan(1)
  })

  test.each([0, 10, 15, 19, 20, 21, 30, 46, 60])('is within 5 %% behind a direct sound at +%d dB', (ratio_db) => {
    expect(get_error_percent(analyse_channels(add_direct_sound({ ratio_db })).rt60_sec, 1)).toBeLessThan(5)
  })

  test('is within 8 % over a noise floor at least 30 dB down', () => {
    fc.assert(fc.property(fc.integer({ min: -70, max: -30 }), fc.integer({ min: 2 }), (level_db, seed) => {
      const { rt60_sec } = analyse_channels(mix_signals(ONE_SECOND_DECAY, create_noise_floor({ level_db, seed })))

      expect(get_error_percent(rt60_sec, 1)).toBeLessThan(8)
    }), PROPERTY_OPTIONS)
  })

  test.each([0.1, 0.4])('does not take a pre-delay of %d s for the noise floor', (pre_delay_sec) => {
    const room = add_direct_sound({ ratio_db: -3, pre_delay_sec })
    const samples = mix_signals(room, create_noise_floor({ level_db: -60 }))

    expect(get_error_percent(analyse_channels(samples).rt60_sec, 1)).toBeLessThan(5)
  })

  test.each([
    { name: 'DC drift', frequency_hz: 0.7 },
    { name: 'an ultrasonic tone', frequency_hz: 20600 }
  ])('ignores $name', ({ frequency_hz }) => {
    const samples = mix_signals(ONE_SECOND_DECAY, create_sine({ frequency_hz, duration_sec: 2, amplitude: 0.1 }))

    expect(get_error_percent(analyse_channels(samples).rt60_sec, 1)).toBeLessThan(5)
  })

  test('ignores leading silence', () => {
    const { rt60_sec } = analyse_channels(concatenate_signals(new Float32Array(96000), ONE_SECOND_DECAY))

    expect(get_error_percent(rt60_sec, 1)).toBeLessThan(5)
  })

  test('ignores a silent channel', () => {
    expect(get_error_percent(analyse_channels(new Float32Array(48000), ONE_SECOND_DECAY).rt60_sec, 1)).toBeLessThan(5)
  })

  test('finds the noise floor in front of trailing silence', () => {
    const samples = mix_signals(ONE_SECOND_DECAY, create_noise_floor({ level_db: -35 }), new Float32Array(10 * 48000))

    expect(get_error_percent(analyse_channels(samples).rt60_sec, 1)).toBeLessThan(8)
  })
})

describe('octave RT60', () => {
  test('is within 5 % when each octave decays 1.4 times faster than the one below', () => {
    const octaves = OCTAVE_CENTRES_HZ.map((frequency_hz, index) => ({ frequency_hz, rt60_sec: 3 / 1.4 ** index }))

    const { octave_rt60_sec } = analyse_channels(mix_signals(...octaves.map(create_decaying_sine)))

    octaves.forEach(({ rt60_sec }, index) => {
      expect(get_error_percent(octave_rt60_sec[index], rt60_sec)).toBeLessThan(5)
    })
  })

  test('is within 10 % behind a direct sound with 30 dB more energy', () => {
    const { octave_rt60_sec } = analyse_channels(add_direct_sound({ ratio_db: 30 }))

    expect(Math.max(...octave_rt60_sec.map((rt60_sec) => get_error_percent(rt60_sec, 1)))).toBeLessThan(10)
  })

  test('is null in exactly the octaves that were not measured', () => {
    const measured_octaves = [false, true, true, true, false, true, false]

    const { octave_rt60_sec } = run_steps(analyse_impulse({ channels: [ONE_SECOND_DECAY], measured_octaves }))

    expect(octave_rt60_sec).toEqual(measured_octaves.map((is_measured) => is_measured ? expect.any(Number) : null))
  })
})

describe('RT60 without a decay', () => {
  test.each([
    ['silence', new Float32Array(1000)],
    ['a single sample', Float32Array.of(1)],
    ['a lone impulse', create_impulse({ frame_count: 48000, index: 101 })],
    ['a lone echo', concatenate_signals(create_impulse({ frame_count: 4800 }), Float32Array.of(0.15))],
    ['a steady tone', create_sine({ frequency_hz: 440, duration_sec: 1 })],
    ['64 frames of a steady tone', create_sine({ frequency_hz: 3000, duration_sec: 64 / 48000 })],
    ['steady noise', create_white_noise({ frame_count: 48000, seed: 1 })],
    ['a constant', new Float32Array(48000).fill(0.5)]
  ])('is 0 in every band for %s', (_, samples) => {
    expect(analyse_channels(samples)).toMatchObject({ rt60_sec: 0, octave_rt60_sec: [0, 0, 0, 0, 0, 0, 0] })
  })
})
