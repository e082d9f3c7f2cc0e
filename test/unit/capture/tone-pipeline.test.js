// Tone captures of exactly known responses.

import { design_high_pass, design_low_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { apply_gain, get_energy, get_peak } from '#core/dsp/levels.js'
import { WARNINGS } from '#core/rooms/warnings.js'
import { run_steps } from '#dev/run-steps.js'
import { convolve } from '#dev/simulation/convolve.js'
import { create_white_noise } from '#dev/simulation/white-noise.js'
import { capture_recording } from '#test/support/captures.js'
import { get_band, get_error_percent, measure_energy_db } from '#test/support/reverb-measurements.js'
import {
  concatenate_signals, create_decay, create_impulse, create_sine, get_error_db, mix_signals
} from '#test/support/signals.js'
import {
  add_direct_sound, capture_samples, clean_samples, create_pipeline, FRAME_COUNT, record_sweep, sweep, SWEEP_START
} from '#test/support/tone-recordings.js'

const find_peak_index = (samples) => {
  const peak = get_peak(samples)
  return samples.findIndex((sample) => Math.abs(sample) === peak)
}

describe('a decay behind a direct sound with 30 dB more energy', () => {
  let corrected, uncorrected
  beforeAll(async () => {
    corrected = (await capture_samples(clean_samples)).draft
    uncorrected = (await capture_samples(clean_samples, { device: 'usb' })).draft
  })

  test('keeps its RT60 within 5 %', () => {
    expect(get_error_percent(corrected.metadata.rt60Sec, 1)).toBeLessThan(5)
  })

  test('keeps its tail beyond -60 dB', () => {
    expect(corrected.metadata.lengthSec).toBeGreaterThan(1)
  })

  test('is silent until 5 ms after the direct peak', () => {
    expect(get_peak(corrected.channels[0].subarray(0, 7 * 48))).toBe(0)
  })

  test('raises no warning', () => {
    expect(corrected.warnings).toEqual([])
  })

  test('is marked as corrected only with the compensation', () => {
    expect([corrected, uncorrected].map(({ metadata }) => metadata.corrected)).toEqual([true, false])
  })

  test('gives the same samples in chunks of any size', () => {
    const pipeline = create_pipeline()
    for (let start = 0; start < FRAME_COUNT; start += 1777) {
      run_steps(pipeline.push({ channels: [clean_samples.subarray(start, start + 1777)] }))
    }
    const [actual] = run_steps(pipeline.finish()).draft.channels
    expect(get_error_db({ actual, expected: uncorrected.channels[0] })).toBe(-Infinity)
  })
})

describe('a decay that starts 20 dB above the noise', () => {
  let draft
  beforeAll(async () => {
    const noise = create_white_noise({ frame_count: FRAME_COUNT, seed: 9, rms: 0.015 })
    draft = (await capture_samples(mix_signals(clean_samples, noise), { device: 'usb' })).draft
  })

  test('warns of a low signal', () => {
    expect(draft.warnings).toEqual([WARNINGS.low_signal])
  })

  test('keeps its RT60 within 12 %', () => {
    expect(get_error_percent(draft.metadata.rt60Sec, 1)).toBeLessThan(12)
  })

  test('goes on decaying below the noise, by 42 dB in 0.7 s', () => {
    const [early, late] = [0.1, 0.8].map((sec) => get_energy(draft.channels[0], sec * 48000, sec * 48000 + 4800))
    expect(Math.abs(10 * Math.log10(early / late) - 42)).toBeLessThan(5)
  })
})

describe.each([1, 5])('a %d s decay whose noise reference holds the reverb of a thump', (rt60_sec) => {
  let draft
  beforeAll(async () => {
    const [sound] = convolve({ samples: sweep, impulses: [add_direct_sound(create_decay({ rt60_sec }))] })
    apply_gain(sound, 0.5 / get_peak(sound))
    const thump = create_decay({ rt60_sec: 5, duration_sec: 1.5, seed: 2, rms: 0.05 })
    draft = (await capture_samples(concatenate_signals(thump, sound, new Float32Array(96000)), { device: 'usb' })).draft
  })

  test('keeps its RT60 within 3 %', () => {
    expect(get_error_percent(draft.metadata.rt60Sec, rt60_sec)).toBeLessThan(3)
  })

  test('raises no warning', () => {
    expect(draft.warnings).toEqual([])
  })
})

test('a thump too early in the sweep for a warning leaves the RT60 within 12 %', async () => {
  const low_pass = create_filter(design_low_pass({ cutoff_hz: 150, order: 2 }))
  const thump = concatenate_signals(new Float32Array(2.7 * 48000), low_pass(create_decay({ rt60_sec: 1.5, rms: 1 })))
  const { draft } = await capture_samples(mix_signals(clean_samples, thump))
  expect(get_error_percent(draft.metadata.rt60Sec, 1)).toBeLessThan(12)
})

describe('two spaced microphones at which a reflection is louder than the direct sound', () => {
  let result
  beforeAll(async () => {
    const left = concatenate_signals(new Float32Array(800), create_decay({ rt60_sec: 0.5, rms: 0.02 }))
    left[0] = 0.316
    left[720] = 1
    const right = concatenate_signals(new Float32Array(24), left).subarray(0, left.length)
    result = await capture_recording({ recording: record_sweep({ impulses: [left, right] }), device: 'usb' })
  })

  test('starts at the first arrival', () => {
    expect(result.latency_frames).toBe(2400)
  })

  test('keeps the time of the reflection in each channel', () => {
    expect(result.draft.channels.map(find_peak_index)).toEqual([96 + 720, 96 + 720 + 24])
  })
})

test('a thump just after the sweep has left the bass raises the disturbance warning', async () => {
  const samples = create_filter(design_high_pass({ cutoff_hz: 500, order: 4 }))(clean_samples.slice())
  const thump = create_sine({ frequency_hz: 60, duration_sec: 0.1, amplitude: 0.1 })
  const delayed_thump = concatenate_signals(new Float32Array(SWEEP_START + 1.5 * 48000), thump)
  expect((await capture_samples(mix_signals(samples, delayed_thump))).draft.warnings).toEqual([WARNINGS.disturbed])
})

test('bass that is lost under hum is replaced at the level of the middle bands, without the hum', async () => {
  const hum = create_sine({ frequency_hz: 234, duration_sec: 10.5, amplitude: 0.1 })
  const { draft: { channels } } = await capture_samples(mix_signals(clean_samples, hum), { device: 'usb' })

  const [bass_db, middle_db] = [250, 1000].map((centre_hz) =>
    measure_energy_db({ channels, band: get_band({ centre_hz }) }) - 10 * Math.log10(centre_hz))
  expect(Math.abs(bass_db - middle_db)).toBeLessThan(3)
})

test('the continued part of a stereo decay keeps the balance of its channels', async () => {
  const impulses = [0.2, 0.1].map((rms, seed) => add_direct_sound(create_decay({ rt60_sec: 1, rms, seed })))
  const channels = record_sweep({ impulses }).channels.map((samples, seed) =>
    mix_signals(samples, create_white_noise({ frame_count: FRAME_COUNT, seed: seed + 2, rms: 0.001 })))
  const { draft } = await capture_recording({ recording: { sample_rate: 48000, channels }, device: 'usb' })

  const [left, right] = draft.channels.map((samples) => get_energy(samples, 0.85 * 48000))
  expect(Math.abs(10 * Math.log10(left / right) - 6)).toBeLessThan(1)
})

describe.each([0, 350, 500])('a speaker without bass and %d ms of latency', (latency_ms) => {
  let result
  beforeAll(async () => {
    const samples = create_filter(design_high_pass({ cutoff_hz: 300, order: 4 }))(sweep.slice())
    const impulses = [add_direct_sound(create_decay({ rt60_sec: 0.8, duration_sec: 1.2 }))]
    const recording = record_sweep({ impulses, samples, latency_frames: 48 * latency_ms })
    result = await capture_recording({ recording })
  })

  test('is located within one frame', () => {
    expect(Math.abs(result.latency_frames - 48 * latency_ms)).toBeLessThanOrEqual(1)
  })

  test('keeps the RT60 within 5 %', () => {
    expect(get_error_percent(result.draft.metadata.rt60Sec, 0.8)).toBeLessThan(5)
  })
})

test('the compensation restores 250 Hz, where a phone speaker is 12 dB down, to within 3 dB', async () => {
  const reverb = create_decay({ rt60_sec: 1 })
  const samples = create_filter(design_high_pass({ cutoff_hz: 500, order: 2 }))(sweep.slice())
  const recording = record_sweep({ impulses: [add_direct_sound(reverb)], samples })
  const { draft } = await capture_recording({ recording })

  const get_level_db = (channels, centre_hz) => measure_energy_db({ channels, band: get_band({ centre_hz }) })
  const get_bass_db = (channels) => get_level_db(channels, 250) - get_level_db(channels, 1000)
  expect(Math.abs(get_bass_db(draft.channels) - get_bass_db([reverb]))).toBeLessThan(3)
})

describe('a space without reverb', () => {
  let draft
  beforeAll(async () => {
    const [direct] = record_sweep({ impulses: [create_impulse({ frame_count: 1 })] }).channels
    const noise = create_white_noise({ frame_count: FRAME_COUNT, seed: 3, rms: 0.05 })
    draft = (await capture_samples(mix_signals(direct, noise), { device: 'usb' })).draft
  })

  test('gives finite metadata', () => {
    const { rt60Sec, wetGain, decayCurveL } = draft.metadata
    expect([rt60Sec, wetGain, ...decayCurveL].every(Number.isFinite)).toBe(true)
  })

  test('raises the low-signal warning', () => {
    expect(draft.warnings).toEqual([WARNINGS.low_signal])
  })
})
