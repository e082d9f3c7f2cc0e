// Which tone recordings the pipeline accepts, which it refuses, and when one is complete.

import { run_steps } from '#dev/run-steps.js'
import { create_white_noise } from '#dev/simulation/white-noise.js'
import { get_error_percent } from '#test/support/reverb-measurements.js'
import { concatenate_signals } from '#test/support/signals.js'
import {
  capture_samples, clean_samples, create_pipeline, FRAME_COUNT, SWEEP_START
} from '#test/support/tone-recordings.js'

const NO_TONE = 'No tone heard — turn the volume up and unplug headphones'

const replace_sample = (index, value) => clean_samples.slice().fill(value, index, index + 1)

test.each([
  ['ends 1 s early', () => clean_samples.subarray(0, -48000)],
  ['goes on and clips after its end', () => concatenate_signals(clean_samples, new Float32Array(9600).fill(1))],
  ['starts 100 ms late', () => clean_samples.subarray(4800)],
  ['clips during the countdown', () => replace_sample(SWEEP_START - 20000, 1)],
  ['holds a sample that is not a number', () => replace_sample(FRAME_COUNT - 60000, NaN)],
  ['has a DC offset', () => clean_samples.map((sample) => sample + 0.1)]
])('a recording that %s gives the same RT60', async (_, create_samples) => {
  const { draft } = await capture_samples(create_samples(), { device: 'usb' })
  expect(get_error_percent(draft.metadata.rt60Sec, 1)).toBeLessThan(2)
})

test.each([
  ['silence', () => new Float32Array(FRAME_COUNT), NO_TONE],
  ['noise', () => create_white_noise({ frame_count: FRAME_COUNT, seed: 1, rms: 0.01 }), NO_TONE],
  ['half a sweep', () => clean_samples.subarray(0, 4.5 * 48000), 'The recording is too short'],
  ['no frames', () => new Float32Array(0), 'The recording is too short']
])('a recording of %s fails with a message', async (_, create_samples, message) => {
  const capture = capture_samples(create_samples(), { device: 'usb' })
  await expect(capture).rejects.toMatchObject({ name: 'UserError', message })
})

test('a sample at -0.1 dBFS fails the capture in the push that holds it', () => {
  const channels = [replace_sample(SWEEP_START, -(10 ** (-0.1 / 20))).subarray(0, SWEEP_START + 1)]
  expect(() => run_steps(create_pipeline().push({ channels })))
    .toThrow('Too loud — move the phone away or lower the volume')
})

test.each([[FRAME_COUNT - 1, false], [FRAME_COUNT, true]])('after %d frames is_complete is %s', (count, expected) => {
  const pipeline = create_pipeline()
  run_steps(pipeline.push({ channels: [clean_samples.subarray(0, count)] }))
  expect(pipeline.get_status().is_complete).toBe(expected)
})
