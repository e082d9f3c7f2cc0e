// The tone sequence: countdown, sweep and tail, timed by recorded frames. It writes exactly NOISE_REFERENCE_SEC from
// before the moment the sweep is started, then SWEEP_SEC and TONE_TAIL_SEC from that moment on.

import { slice_channels } from '#core/dsp/chunks.js'

import { COUNTDOWN_SEC, NOISE_REFERENCE_SEC, SWEEP_SEC, TONE_TAIL_SEC } from './timings.js'

// Half a buffer. A buffer that is no later than this cannot have another waiting behind it.
const MAX_DELIVERY_DELAY_MS = 20
// A backlog drains within milliseconds. A lag that lasts this long comes from dropped buffers or a change of the
// system clock, and waiting will not reduce it.
const BACKLOG_TIMEOUT_MS = 1000

// Resolves to the countdown's buffers, at a moment when no further buffer is waiting to be delivered. Buffers that
// queued up behind a busy JavaScript thread predate the sweep, and would otherwise be counted as part of it.
const record_countdown = async ({ read, sample_rate }) => {
  const buffers = []
  let frame_count = 0
  // Lag is the clock minus the recorded time. It is at its minimum for a buffer that was delivered at once.
  let minimum_lag_ms = Infinity
  let has_backlog = false

  const read_buffer = async () => {
    const channels = await read()
    buffers.push(channels)
    frame_count += channels[0].length
    const lag_ms = Date.now() - 1000 * frame_count / sample_rate
    minimum_lag_ms = Math.min(minimum_lag_ms, lag_ms)
    has_backlog = lag_ms - minimum_lag_ms > MAX_DELIVERY_DELAY_MS
  }
  const is_counting = () => frame_count < COUNTDOWN_SEC * sample_rate
  const is_draining = (start_ms) => has_backlog && Date.now() - start_ms < BACKLOG_TIMEOUT_MS

  while (is_counting()) await read_buffer()
  const drain_start_ms = Date.now()
  while (is_draining(drain_start_ms)) await read_buffer()
  return buffers
}

const keep_last_frames = ({ buffers, frame_count }) => {
  const kept_buffers = []
  for (let index = buffers.length - 1, missing_count = frame_count; missing_count > 0; index--) {
    const channels = buffers[index]
    kept_buffers.unshift(slice_channels(channels, channels[0].length - missing_count))
    missing_count -= channels[0].length
  }
  return kept_buffers
}

// write() is not awaited: if deconvolution falls behind, the phases and the end of the recording are still on time.
export const record_tone = async ({ read, write, play_sweep, sample_rate, set_phase }) => {
  set_phase('countdown')
  const buffers = await record_countdown({ read, sample_rate })
  play_sweep()
  const noise_frame_count = Math.round(NOISE_REFERENCE_SEC * sample_rate)
  for (const channels of keep_last_frames({ buffers, frame_count: noise_frame_count })) write(channels)

  const end_frame = (SWEEP_SEC + TONE_TAIL_SEC) * sample_rate
  let frame = 0
  const record_until = async (target_frame) => {
    while (frame < target_frame) {
      const channels = slice_channels(await read(), 0, end_frame - frame)
      write(channels)
      frame += channels[0].length
    }
  }

  set_phase('sweep')
  await record_until(SWEEP_SEC * sample_rate)
  set_phase('tail')
  await record_until(end_frame)
}
