// The committed guitar loop. `npm run assets:guitar` regenerates it.

import { get_peak } from '#core/dsp/levels.js'
import { read_bytes } from '#test/support/audio-files.js'
import { REPOSITORY_ASSETS } from '#test/support/repository-assets.js'

let audio
beforeAll(async () => { audio = await read_bytes({ bytes: REPOSITORY_ASSETS['audio/guitar-loop.wav']() }) })

const find_last_time_sec = (level_dbfs) =>
  audio.channels[0].findLastIndex((sample) => Math.abs(sample) > 10 ** (level_dbfs / 20)) / 48000

test('the loop is 10 s of mono at 48 kHz', () => {
  expect([audio.sample_rate, audio.channels.length, audio.channels[0].length]).toEqual([48000, 1, 480000])
})

test('the loop peaks at -6 dBFS', () => {
  expect(get_peak(audio.channels[0])).toBeCloseTo(10 ** (-6 / 20), 5)
})

test('the loop starts from silence, so it repeats without a click', () => {
  expect(get_peak(audio.channels[0].subarray(0, 48))).toBe(0)
})

test('the last chord is damped by 60 dB within 100 ms, which is faster than any room decays', () => {
  expect(find_last_time_sec(-80) - find_last_time_sec(-20)).toBeLessThan(0.1)
})

test('the loop ends in a rest of at least 2.5 s', () => {
  expect(find_last_time_sec(-120)).toBeLessThan(7.5)
})
