// The committed starter rooms against their own JSON and their designs. `npm run assets:rooms` regenerates them.

import { createHash } from 'node:crypto'

import { get_peak } from '#core/dsp/levels.js'
import { create_draft } from '#core/rooms/draft.js'
import { run_steps } from '#dev/run-steps.js'
import { read_bytes } from '#test/support/audio-files.js'
import { REPOSITORY_ASSETS } from '#test/support/repository-assets.js'
import { get_band, measure_correlation, measure_energy_db } from '#test/support/reverb-measurements.js'
import { get_rms_db, mix_signals } from '#test/support/signals.js'

import { STARTER_DESIGNS } from '../../../cli/starter-rooms/designs.js'

// 100 Hz to 8 kHz.
const THIRD_OCTAVE_CENTRES_HZ = Array.from({ length: 20 }, (_, index) => 100 * 2 ** (index / 3))

const read_room = (path) => JSON.parse(new TextDecoder().decode(REPOSITORY_ASSETS[path]()))

test('the starters keep the ids that host projects store, in list order', () => {
  const rooms = Object.keys(REPOSITORY_ASSETS).filter((path) => /^rooms\/.*\.json$/.test(path)).map(read_room)

  rooms.sort((first, second) => first.createdAt.localeCompare(second.createdAt))

  expect(rooms.map(({ id, name, source }) => [id, name, source])).toEqual([
    ['5a1e0c2e-7b1d-4c53-9a01-0d6f3b8e2a01', 'Small Room', 'starter'],
    ['5a1e0c2e-7b1d-4c53-9a01-0d6f3b8e2a02', 'Live Studio', 'starter'],
    ['5a1e0c2e-7b1d-4c53-9a01-0d6f3b8e2a03', 'Stone Chamber', 'starter'],
    ['5a1e0c2e-7b1d-4c53-9a01-0d6f3b8e2a04', 'Concert Hall', 'starter'],
    ['5a1e0c2e-7b1d-4c53-9a01-0d6f3b8e2a05', 'Church', 'starter']
  ])
})

describe.each(STARTER_DESIGNS)('$name', (design) => {
  const room = read_room(`rooms/${design.id}.json`)
  const bytes = REPOSITORY_ASSETS[`rooms/${room.fileName}`]()
  let audio
  beforeAll(async () => { audio = await read_bytes({ bytes }) })

  test('irHash is the SHA-256 of the WAV', () => {
    expect(room.irHash).toBe(createHash('sha256').update(bytes).digest('hex'))
  })

  test('the WAV is stereo at 48 kHz, and lasts lengthSec', () => {
    const { sample_rate, channels } = audio

    expect([sample_rate, channels.length, channels[0].length / 48000]).toEqual([48000, 2, room.lengthSec])
  })

  test('the WAV peaks at -1 dBFS', () => {
    expect(Math.max(...audio.channels.map(get_peak))).toBeCloseTo(10 ** (-1 / 20), 5)
  })

  test('the JSON agrees with the current analysis', () => {
    const channels = audio.channels.map((samples) => samples.slice())

    const { metadata } = run_steps(create_draft({ channels, source: 'starter' }))

    expect(room.rt60Sec / metadata.rt60Sec).toBeCloseTo(1, 2)
    expect(room.wetGain / metadata.wetGain).toBeCloseTo(1, 2)
  })

  test('the RT60 is within 5 % of the design', () => {
    expect(Math.abs(room.rt60Sec / design.rt60_sec - 1)).toBeLessThan(0.05)
  })

  test('the RT60 of each octave from 250 Hz to 2 kHz is within 10 % of the design', () => {
    const errors = room.rt60BandsSec.map((rt60_sec, index) => Math.abs(rt60_sec / design.octave_rt60_sec[index] - 1))

    expect(Math.max(...errors.slice(1, 5))).toBeLessThan(0.1)
  })

  test('there is no direct sound: the first 3 ms are silent', () => {
    expect(audio.channels.map((samples) => get_peak(samples.subarray(0, 144)))).toEqual([0, 0])
  })

  test('the tail has decayed by 60 dB before its fade in the last tenth', () => {
    const [samples] = audio.channels
    const get_level_db = (start, end) => get_rms_db(samples.subarray(start * samples.length, end * samples.length))

    expect(get_level_db(0.85, 0.9) - get_level_db(0, 0.05)).toBeLessThan(-60)
  })

  test('the correlation between the channels is below 0.25', () => {
    expect(Math.abs(measure_correlation(audio.channels))).toBeLessThan(0.25)
  })

  test('summing to mono cancels no third-octave by more than 2 dB', () => {
    const mono = mix_signals(...audio.channels)

    const gains_db = THIRD_OCTAVE_CENTRES_HZ.map((centre_hz) => {
      const band = get_band({ centre_hz, octaves: 1 / 3 })
      return measure_energy_db({ channels: [mono], band }) - measure_energy_db({ channels: audio.channels, band })
    })

    expect(Math.min(...gains_db)).toBeGreaterThan(-2)
  })
})
