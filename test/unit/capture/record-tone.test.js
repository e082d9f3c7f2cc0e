import { record_tone } from '#core/capture/record-tone.js'

// One frame a millisecond, in buffers that divide none of the durations.
const SAMPLE_RATE = 1000
const BUFFER_FRAME_COUNT = 37

beforeEach(() => jest.useFakeTimers({ now: 0 }))

// Each sample is its own frame index. `get_delivery_ms` maps the end of a buffer to the time at which it is delivered.
const record_frame_indexes = async ({ get_delivery_ms }) => {
  const written_frames = []
  let frame_count = 0
  let sweep_start = null

  const read = async () => {
    const samples = Float32Array.from({ length: BUFFER_FRAME_COUNT }, () => frame_count++)
    jest.setSystemTime(get_delivery_ms(frame_count))
    return [samples]
  }
  await record_tone({
    read,
    write: ([samples]) => written_frames.push(...samples),
    play_sweep: () => { sweep_start = { time_ms: Date.now(), delivered_frame_count: frame_count } },
    sample_rate: SAMPLE_RATE,
    set_phase: () => {}
  })
  return { written_frames, sweep_start }
}

const block_thread = ({ start_ms, end_ms }) => (time_ms) => time_ms >= start_ms && time_ms < end_ms ? end_ms : time_ms

test('writes every frame from 1.5 s before the start of the sweep to 9 s after it', async () => {
  const { written_frames, sweep_start } = await record_frame_indexes({ get_delivery_ms: (time_ms) => time_ms })

  const first_frame = sweep_start.time_ms - 1500
  expect(written_frames).toEqual(Array.from({ length: 10500 }, (_, index) => first_frame + index))
})

test.each([
  ['the thread is blocked across the end of the countdown', block_thread({ start_ms: 2800, end_ms: 3900 })],
  ['the thread is blocked for several seconds', block_thread({ start_ms: 1000, end_ms: 7000 })],
  ['the thread is blocked when the countdown begins', block_thread({ start_ms: 0, end_ms: 900 })],
  ['the hardware delivers in bursts of 230 ms', (time_ms) => Math.ceil(time_ms / 230) * 230]
])('the sweep starts within one buffer of 1.5 s into the recording when %s', async (_, get_delivery_ms) => {
  const { written_frames, sweep_start } = await record_frame_indexes({ get_delivery_ms })

  const delay_ms = sweep_start.time_ms - written_frames[1500]
  expect(delay_ms).toBeGreaterThanOrEqual(0)
  expect(delay_ms).toBeLessThanOrEqual(BUFFER_FRAME_COUNT)
})

test('a jump of the system clock lengthens the countdown by at most a second', async () => {
  const get_delivery_ms = (time_ms) => time_ms < 2000 ? time_ms : time_ms + 60_000
  const { sweep_start } = await record_frame_indexes({ get_delivery_ms })

  expect(sweep_start.delivered_frame_count).toBeLessThanOrEqual(4000 + 2 * BUFFER_FRAME_COUNT)
})
