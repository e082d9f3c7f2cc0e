// Simulated phones in simulated rooms: a small part of `npm run bench:accuracy`, and the hardware variants.

import { get_energy } from '#core/dsp/levels.js'
import { WARNINGS } from '#core/rooms/warnings.js'
import { simulate_recording } from '#dev/simulation/recordings.js'
import { create_room } from '#dev/simulation/room.js'
import { capture_recording } from '#test/support/captures.js'
import {
  AUDIBLE_BAND, get_band, get_error_percent, measure_correlation, measure_fold_down_ripple_db,
  measure_mid_error_percent, measure_reference_rt60, measure_wet_level_db
} from '#test/support/reverb-measurements.js'

const capture_room = async ({ seed = 1, rt60_sec = 0.6, method = 'tone', device, ...conditions }) => {
  const room = create_room({ seed, rt60_sec })
  const recording = simulate_recording({ method, seed, room, device, ...conditions })
  const { draft } = await capture_recording({ recording, method, device })
  return { ...draft, expected_channels: room.reflections.slice(0, conditions.inputs === 'stereo' ? 2 : 1) }
}

describe.each([[0.3, 45], [1.5, 40], [5, 35]])('a %d s room at an SNR of %d dB', (rt60_sec, snr_db) => {
  let capture
  beforeAll(async () => { capture = await capture_room({ seed: snr_db, rt60_sec, snr_db }) })

  const get_error = (actual_sec, band) =>
    get_error_percent(actual_sec, measure_reference_rt60({ channels: capture.expected_channels, band }))

  test('has its mid RT60 within 7 %', () => {
    expect(measure_mid_error_percent(capture)).toBeLessThan(7)
  })

  test('has its broadband RT60 within 12 %', () => {
    expect(get_error(capture.metadata.rt60Sec, AUDIBLE_BAND)).toBeLessThan(12)
  })

  test.each([[500, 2], [1000, 3], [2000, 4], [4000, 5]])('has its RT60 at %d Hz within 10 %%', (centre_hz, index) => {
    expect(get_error(capture.metadata.rt60BandsSec[index], get_band({ centre_hz }))).toBeLessThan(10)
  })

  test('has channels that correlate by 0.25 at most', () => {
    expect(Math.abs(measure_correlation(capture.channels))).toBeLessThan(0.25)
  })

  test('raises no warning', () => {
    expect(capture.warnings).toEqual([])
  })
})

describe('a mono capture', () => {
  let capture
  beforeAll(async () => { capture = await capture_room({}) })

  test('folds down to mono within 2 dB in every third-octave', () => {
    expect(measure_fold_down_ripple_db(capture.channels)).toBeLessThan(2)
  })

  test('returns pink noise within 1 dB of its level', () => {
    expect(Math.abs(measure_wet_level_db(capture))).toBeLessThan(1)
  })

  test.each(['identical', 'second_only'])('is also what two inputs give when they are %s', async (inputs) => {
    const { channels } = await capture_room({ inputs })
    expect(measure_correlation([channels[1], capture.channels[1]])).toBeGreaterThan(0.999)
  })

  test('has channels that match in energy within 1 dB', () => {
    const [left, right] = capture.channels
    expect(Math.abs(10 * Math.log10(get_energy(left) / get_energy(right)))).toBeLessThan(1)
  })
})

test.each([0.4, 3])('a clap in a %d s room has its mid RT60 within 10 %%', async (rt60_sec) => {
  expect(measure_mid_error_percent(await capture_room({ method: 'clap', rt60_sec }))).toBeLessThan(10)
})

test.each([
  ['tone', 44100, 'mono'],
  ['tone', 96000, 'stereo'],
  ['clap', 44100, 'stereo']
])('a %s capture at %d Hz in %s has its mid RT60 within 7 %%', async (method, sample_rate, inputs) => {
  expect(measure_mid_error_percent(await capture_room({ method, device: 'usb', sample_rate, inputs }))).toBeLessThan(7)
})

describe('a door slam during the sweep', () => {
  let capture
  beforeAll(async () => { capture = await capture_room({ has_door_slam: true }) })

  test('raises the disturbance warning', () => {
    expect(capture.warnings).toEqual([WARNINGS.disturbed])
  })

  test('is left out of the bass, where it would follow the reverb by 2 s', () => {
    expect(capture.metadata.lengthSec).toBeLessThan(1.5)
  })
})

test('the reverberating bass of a full-range speaker is not taken for a slam', async () => {
  expect((await capture_room({ device: 'usb', rt60_sec: 3, snr_db: 80 })).warnings).toEqual([])
})

test('a tone that only leaks from headphones is not heard', async () => {
  await expect(capture_room({ speaker: 'headphones' })).rejects.toThrow('No tone heard')
})
