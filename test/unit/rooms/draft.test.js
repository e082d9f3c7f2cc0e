import fc from 'fast-check'

import { amplitude_to_db } from '#core/dsp/decibels.js'
import { get_peak } from '#core/dsp/levels.js'
import { create_draft } from '#core/rooms/draft.js'
import { run_steps } from '#dev/run-steps.js'
import { concatenate_signals, create_decay, get_error_db } from '#test/support/signals.js'

const create_imported_draft = (channels) => run_steps(create_draft({ channels, source: 'import' }))

describe('create_draft', () => {
  test('describes a stereo capture', () => {
    const channels = [1, 2].map((seed) => create_decay({ rt60_sec: 0.5, duration_sec: 0.75, seed }))
    const route = { input_device: 'Microphone', output_device: 'Speaker' }

    const { metadata } = run_steps(create_draft({ channels, source: 'tone', ...route, corrected: true }))

    expect(metadata).toEqual({
      source: 'tone',
      sampleRate: 48000,
      channels: 2,
      lengthSec: 0.75,
      rt60Sec: expect.closeTo(0.5, 1),
      rt60BandsSec: new Array(7).fill(expect.any(Number)),
      decayCurveL: new Array(64).fill(expect.any(Number)),
      decayCurveR: new Array(64).fill(expect.any(Number)),
      wetGain: expect.any(Number),
      inputDevice: 'Microphone',
      outputDevice: 'Speaker',
      corrected: true
    })
  })

  test('gives a mono import no right curve, devices, warnings or name', () => {
    expect(create_imported_draft([create_decay({ rt60_sec: 0.2 })])).toMatchObject({
      warnings: [],
      suggested_name: null,
      metadata: { channels: 1, decayCurveR: null, inputDevice: '', outputDevice: null, corrected: false }
    })
  })

  test.each([1e-9, 0.01, 1e12])('normalises a room that starts at RMS %d to -1 dBFS', (rms) => {
    const { channels } = create_imported_draft([create_decay({ rt60_sec: 0.2, rms })])

    expect(amplitude_to_db(get_peak(channels[0]))).toBeCloseTo(-1, 4)
  })

  test('changes nothing but the gain, even when the analysis excludes the direct sound', () => {
    const samples = concatenate_signals([1], create_decay({ rt60_sec: 1, rms: 0.0005 }), new Float32Array(1000))
    const expected = samples.map((sample) => sample * 10 ** (-1 / 20))

    const { channels } = create_imported_draft([samples])

    expect(get_error_db({ actual: channels[0], expected })).toBeLessThan(-130)
  })

  test('gives any finite samples metadata that JSON can hold', () => {
    const any_run = fc.tuple(fc.integer({ min: 1, max: 3000 }), fc.float({ noNaN: true, noDefaultInfinity: true }))
      .map(([frame_count, value]) => new Float32Array(frame_count).fill(value))

    fc.assert(fc.property(fc.array(any_run, { minLength: 1, maxLength: 6 }), (runs) => {
      const { metadata } = create_imported_draft([concatenate_signals(...runs)])

      expect(JSON.parse(JSON.stringify(metadata))).toEqual(metadata)
    }), { seed: 6, numRuns: 200 })
  })
})
