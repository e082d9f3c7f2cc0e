import { create_deconvolver } from '#core/dsp/capture/deconvolution.js'
import { design_band_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { get_energy } from '#core/dsp/levels.js'
import { create_sweep } from '#core/dsp/sweep.js'
import { run_steps } from '#dev/run-steps.js'
import { create_impulse, get_error_db } from '#test/support/signals.js'

const FRAME_COUNT = 9 * 48000
const DELAYS = [20000, 30001]
const sweep = run_steps(create_sweep())
const recording = DELAYS.map((delay) => {
  const samples = new Float32Array(FRAME_COUNT)
  samples.set(sweep, delay)
  return samples
})

const prepare_deconvolver = (channels) =>
  run_steps(create_deconvolver({ sweep, start_hz: 20, end_hz: 20000, recording: channels }))

const limit_band = (samples) => create_filter(design_band_pass({ low_hz: 200, high_hz: 8000 }))(samples.slice())

const whole = prepare_deconvolver(recording)
run_steps(whole.extend_response({ frame_count: FRAME_COUNT }))

test.each([0, 1])('a delayed sweep on channel %d gives a unit impulse at its delay', (channel_index) => {
  const expected = limit_band(create_impulse({ frame_count: FRAME_COUNT, index: DELAYS[channel_index] }))
  expect(get_error_db({ actual: limit_band(whole.response[channel_index]), expected })).toBeLessThan(-60)
})

test('the artefacts that follow an impulse by 50 ms or more total less than -90 dB', () => {
  const samples = limit_band(whole.response[0])
  expect(get_energy(samples, DELAYS[0] + 2400) / get_energy(samples)).toBeLessThan(1e-9)
})

describe('while the recording arrives', () => {
  const arriving = recording.map(() => new Float32Array(FRAME_COUNT))
  const { response, process_new_frames } = prepare_deconvolver(arriving)
  let ready_count = 0
  for (let end = 1920; end <= FRAME_COUNT; end += 1920) {
    arriving.forEach((samples, index) => samples.set(recording[index].subarray(end - 1920, end), end - 1920))
    ready_count = run_steps(process_new_frames({ recorded_frame_count: end }))
  }

  test('at least 2.7 s of the 3 s tail are deconvolved', () => {
    expect(ready_count).toBeGreaterThanOrEqual(2.7 * 48000)
  })

  test('the response equals that of the whole recording', () => {
    const [actual, expected] = [response[1], whole.response[1]].map((samples) => samples.subarray(0, ready_count))
    expect(get_error_db({ actual, expected })).toBe(-Infinity)
  })
})
