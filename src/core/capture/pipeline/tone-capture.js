// The tone method: a noise reference, then the sweep and its tail.

import { CAPTURE_FAILURES } from '#core/capture/messages.js'
import { find_external_port } from '#core/capture/route-rules.js'
import { NOISE_REFERENCE_SEC, SWEEP_SEC, TONE_TAIL_SEC } from '#core/capture/timings.js'
import { create_compensation_equaliser } from '#core/dsp/capture/equalisers.js'
import { slice_channels } from '#core/dsp/chunks.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { create_user_error } from '#core/errors.js'

import { create_input_level } from './input-level.js'
import { create_recording_buffer } from './recording-buffer.js'
import { build_reverb } from './reverb-builder.js'
import { create_slam_detector } from './slam-detector.js'
import { create_tone_response } from './tone-response.js'

const SWEEP_END_SEC = NOISE_REFERENCE_SEC + SWEEP_SEC
const RECORDING_SEC = SWEEP_END_SEC + TONE_TAIL_SEC

export function * create_tone_capture ({ sample_rate, channel_count, route, compensation }) {
  // Only then is the speaker centimetres from the microphone.
  const is_builtin = find_external_port({ method: 'tone', route }) === undefined
  const input_level = create_input_level()
  const recording = create_recording_buffer({ sample_rate, channel_count, capacity_sec: RECORDING_SEC })
  yield
  const is_compensated = compensation !== null
  const equaliser = is_compensated ? create_compensation_equaliser(compensation) : null
  const response = yield * create_tone_response({ recording, equaliser, is_builtin })
  const slam_detector = create_slam_detector({ recording })

  // These count frames at the hardware's rate.
  const sweep_start_index = Math.round(NOISE_REFERENCE_SEC * sample_rate)
  const end_index = Math.round(RECORDING_SEC * sample_rate)
  let received_count = 0

  function * push (channels) {
    const accepted = slice_channels(channels, 0, end_index - received_count)
    input_level.check_frames(slice_channels(accepted, sweep_start_index - received_count))
    received_count += accepted[0].length

    yield * recording.append(accepted)
    yield
    yield * slam_detector.process_new_frames()
    yield * response.process_new_frames()
  }

  function * finish () {
    if (received_count < SWEEP_END_SEC * sample_rate) throw create_user_error(CAPTURE_FAILURES.too_short)

    yield * recording.close()
    const { latency_frames, ...measurement } = yield * response.complete_response()
    const levelling_limit_hz = is_compensated ? Infinity : 0
    const reverb = yield * build_reverb({ ...measurement, has_speaker_ringing: is_builtin, levelling_limit_hz })
    // The speaker's own distortion also interrupts single bands, so only a slam counts as a disturbance.
    const latency_sec = latency_frames / ROOM_SAMPLE_RATE
    const has_slam = slam_detector.has_slam({ latency_sec, peak_dbfs: input_level.get_peak_dbfs() })
    return { ...reverb, is_disturbed: has_slam, latency_frames: Math.max(0, latency_frames) }
  }

  return { push, finish, get_status: () => ({ is_complete: received_count === end_index, clap_detected: false }) }
}
