import fc from 'fast-check'

import { create_capture_pipeline, process_recording } from '#core/capture/pipeline/capture-pipeline.js'
import { WARNINGS } from '#core/rooms/warnings.js'
import { run_steps } from '#dev/run-steps.js'
import { create_white_noise } from '#dev/simulation/white-noise.js'
import { capture_recording, create_route } from '#test/support/captures.js'
import { get_band, get_error_percent, measure_energy_db } from '#test/support/reverb-measurements.js'
import { concatenate_signals, create_decay, mix_signals } from '#test/support/signals.js'

const THRESHOLD = 10 ** (-12 / 20)
const TIMING_ADVICE = 'Clap once, sharply, within 10 seconds.'

// An ideal clap: one impulse, then a white decay.
const create_clap = ({ time_sec = 1, peak = 0.5, rt60_sec = 0.8, seed = 1 }) => concatenate_signals(
  new Float32Array(Math.round(time_sec * 48000)),
  create_decay({ rt60_sec, duration_sec: 1.5 * rt60_sec, rms: peak / 15, seed }).fill(peak, 0, 1)
)

const record_sounds = ({ sounds, duration_sec = 5.5, noise_rms = 0.0001 }) => {
  const noise = create_white_noise({ frame_count: Math.round(duration_sec * 48000), seed: 7, rms: noise_rms })
  return { sample_rate: 48000, channels: [mix_signals(noise, ...sounds).subarray(0, noise.length)] }
}

const capture_sounds = (options) => capture_recording({ recording: record_sounds(options), method: 'clap' })

const push_sounds = (options) => {
  const route = create_route('builtin')
  const pipeline = create_capture_pipeline({ method: 'clap', sample_rate: 48000, channel_count: 1, route })
  run_steps(pipeline.push(record_sounds(options)))
  return pipeline.get_status()
}

describe('a clap', () => {
  let draft
  beforeAll(async () => { draft = (await capture_sounds({ sounds: [create_clap({})] })).draft })

  test('gives an uncorrected stereo room without an output device', () => {
    expect(draft.metadata).toMatchObject({ source: 'clap', channels: 2, corrected: false, outputDevice: null })
  })

  test('is raised by the 11 dB that hands lose from 2.5 to 8 kHz', () => {
    const get_density_db = (centre_hz) => -10 * Math.log10(centre_hz) +
      measure_energy_db({ channels: draft.channels, band: get_band({ centre_hz, octaves: 1 / 3 }) })
    expect(Math.abs(get_density_db(8000) - get_density_db(2500) - 11)).toBeLessThan(2)
  })
})

test.each([[THRESHOLD, true], [0.999 * THRESHOLD, false]])('at a peak of %d clap_detected is %s', (peak, expected) => {
  expect(push_sounds({ sounds: [create_clap({ peak })], duration_sec: 1.1, noise_rms: 0 }).clap_detected).toBe(expected)
})

test.each([[13.89, false], [13.9, true]])('at %d s, a clap at 9.9 s is complete: %s', (duration_sec, expected) => {
  expect(push_sounds({ sounds: [create_clap({ time_sec: 9.9 })], duration_sec }).is_complete).toBe(expected)
})

test('the push that ends 10 s without a clap fails', () => {
  expect(() => push_sounds({ sounds: [], duration_sec: 10 })).toThrow('No clap heard')
})

test.each([
  ['background noise', { sounds: [] }, TIMING_ADVICE],
  ['digital silence', { sounds: [], noise_rms: 0 }, TIMING_ADVICE],
  ['a late clap', { sounds: [create_clap({ time_sec: 10 })], duration_sec: 11 }, TIMING_ADVICE],
  ['a quiet clap', { sounds: [create_clap({ peak: 0.1 })] }, 'Clap louder or closer to the phone.']
])('%s fails with its own advice', async (_, options, detail) => {
  await expect(capture_sounds(options)).rejects.toMatchObject({ message: 'No clap heard', detail })
})

test('a route that names no input still gives a room', () => {
  const route = { ...create_route('builtin'), input: null }
  const recording = record_sounds({ sounds: [create_clap({})] })
  expect(run_steps(process_recording({ ...recording, method: 'clap', route })).draft.metadata.inputDevice).toBe('')
})

test('a clipped clap fails as too loud', async () => {
  await expect(capture_sounds({ sounds: [create_clap({ peak: 1 })] })).rejects.toThrow('Too loud')
})

test('a recording that ends with the clap fails as too short', async () => {
  await expect(capture_sounds({ sounds: [create_clap({})], duration_sec: 1.05 })).rejects.toThrow('too short')
})

test.each([
  ['just after a clipping tap on Start', [{ time_sec: 0.05, peak: 1, rt60_sec: 0.2 }, { time_sec: 0.35 }]],
  ['after a quieter sound that fills the noise reference', [{ time_sec: 0.2, peak: 0.2, rt60_sec: 2, seed: 2 }, {}]],
  ['followed by a second clap after its decay', [{ time_sec: 1 }, { time_sec: 2, seed: 2 }]]
])('a clap %s keeps its RT60 within 5 %%', async (_, claps) => {
  const { draft } = await capture_sounds({ sounds: claps.map(create_clap) })
  expect(get_error_percent(draft.metadata.rt60Sec, 0.8)).toBeLessThan(5)
})

test('a second clap early in the decay raises the disturbance warning', async () => {
  const sounds = [1, 1.6].map((time_sec, seed) => create_clap({ time_sec, rt60_sec: 3, seed }))
  expect((await capture_sounds({ sounds })).draft.warnings).toEqual([WARNINGS.disturbed])
})

test('a room that decays for longer is cut at 8 s', async () => {
  const { draft } = await capture_sounds({ sounds: [create_clap({ rt60_sec: 10 })] })
  expect(draft.metadata.lengthSec).toBe(8)
})

test('any detected sound gives finite samples and metadata', async () => {
  const sound = fc.record({
    level: fc.constantFrom(0, 1e-30, 1e-6, 0.01, 0.2),
    frame_count: fc.integer({ min: 1, max: 30000 }),
    is_constant: fc.boolean()
  })
  const create_sound = ({ level, frame_count, is_constant }) => is_constant
    ? new Float32Array(frame_count).fill(level)
    : create_white_noise({ frame_count, seed: frame_count, rms: level / 2 })

  await fc.assert(fc.asyncProperty(fc.array(sound, { maxLength: 4 }), async (parts) => {
    const samples = concatenate_signals(new Float32Array(20000), Float32Array.of(0.5), ...parts.map(create_sound))
    const { draft } = await capture_sounds({ sounds: [samples], duration_sec: 1.5, noise_rms: 0 })
    const { channels, metadata } = draft
    expect([metadata.rt60Sec, metadata.wetGain, measure_energy_db({ channels })].every(Number.isFinite)).toBe(true)
  }), { seed: 1, numRuns: 30 })
})
