// The clap method: wait for a clap, record its tail, and take that as the impulse response.

import { CAPTURE_FAILURES } from '#core/capture/messages.js'
import { CLAP_TAIL_SEC, CLAP_THRESHOLD_DBFS, CLAP_WINDOW_SEC, NOISE_REFERENCE_SEC } from '#core/capture/timings.js'
import { delimit_bands } from '#core/dsp/capture/band-decays.js'
import { count_segments } from '#core/dsp/capture/bands.js'
import { BACKGROUND_LEAD_FRAMES, find_direct_peak } from '#core/dsp/capture/direct-sound.js'
import { create_clap_equaliser } from '#core/dsp/capture/equalisers.js'
import { measure_noise_floors } from '#core/dsp/capture/noise-floor.js'
import { slice_channels } from '#core/dsp/chunks.js'
import { db_to_amplitude } from '#core/dsp/decibels.js'
import { get_peak } from '#core/dsp/levels.js'
import { count_frames, ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { get_median } from '#core/dsp/statistics.js'
import { create_user_error } from '#core/errors.js'

import { create_input_level } from './input-level.js'
import { create_recording_buffer } from './recording-buffer.js'
import { isolate_reflections, REQUIRED_REFLECTIONS_SEC } from './reflections.js'
import { build_reverb } from './reverb-builder.js'

// The beginning of the recording holds the tap on Start.
const IGNORED_SEC = 0.3
const CLAP_THRESHOLD = Math.fround(db_to_amplitude(CLAP_THRESHOLD_DBFS))
// The direct peak lies within this time of the first sample over the threshold.
const PEAK_SEARCH_SEC = 0.05
const LOCATING_SEC = PEAK_SEARCH_SEC + REQUIRED_REFLECTIONS_SEC
const DIRECT_SOUND_MS = 10
// With less than this before the clap, the end of the tail is a second noise reference.
const SHORTEST_NOISE_SEC = 0.3
const TAIL_NOISE_SEC = 0.6
// The round trip to a wall 50 m away. A later arrival is taken for a second clap or a voice.
const LATEST_ECHO_SEC = 0.3
// Below this, a clap's spectrum depends on the cavity between the hands, and so differs from one clap to the next.
const HAND_RESONANCE_LIMIT_HZ = 2000
// A clap under the threshold was audible if its block peaks this far above the typical one.
const AUDIBLE_CLAP_RATIO = db_to_amplitude(15)
const PEAK_BLOCK_SEC = 0.1

const is_over_threshold = (sample) => sample >= CLAP_THRESHOLD || sample <= -CLAP_THRESHOLD

// The index of the first frame that reaches the threshold, or Infinity.
const find_clap = (channels) => Math.min(...channels
  .filter((samples) => is_over_threshold(get_peak(samples)))
  .map((samples) => samples.findIndex(is_over_threshold)))

function * create_no_clap_error (recording) {
  const block_size = count_frames(PEAK_BLOCK_SEC)
  const peaks = [0]
  for (let start = count_frames(IGNORED_SEC); start < recording.get_frame_count(); start += block_size) {
    peaks.push(Math.max(...slice_channels(recording.channels, start, start + block_size).map(get_peak)))
    yield
  }
  const was_audible = Math.max(...peaks) > get_median(peaks) * AUDIBLE_CLAP_RATIO
  return create_user_error(was_audible ? CAPTURE_FAILURES.quiet_clap : CAPTURE_FAILURES.no_clap)
}

export function * create_clap_capture ({ sample_rate, channel_count }) {
  const capacity_sec = CLAP_WINDOW_SEC + CLAP_TAIL_SEC
  const input_level = create_input_level()
  const recording = create_recording_buffer({ sample_rate, channel_count, capacity_sec })
  yield
  const equaliser = create_clap_equaliser()

  // These count frames at the hardware's rate.
  const window_start_index = Math.round(IGNORED_SEC * sample_rate)
  const window_end_index = CLAP_WINDOW_SEC * sample_rate
  let clap_index = Infinity
  let received_count = 0
  let reflections = null

  const get_end_index = () => clap_index + CLAP_TAIL_SEC * sample_rate
  const get_clap_time_sec = () => clap_index / sample_rate
  const get_status = () => ({ is_complete: received_count === get_end_index(), clap_detected: clap_index < Infinity })

  function * measure_noise ({ channel_indices, start_sec, end_sec }) {
    const selected = channel_indices.map((index) => recording.channels[index])
    const channels = slice_channels(selected, count_frames(start_sec), count_frames(end_sec))
    return yield * measure_noise_floors({ channels, equaliser })
  }

  function * locate_reflections () {
    const search_start_sec = get_clap_time_sec() - PEAK_SEARCH_SEC
    const offset = count_frames(search_start_sec) - BACKGROUND_LEAD_FRAMES
    const peak_index = offset + find_direct_peak({
      channels: slice_channels(recording.channels, offset),
      start: BACKGROUND_LEAD_FRAMES,
      end: BACKGROUND_LEAD_FRAMES + count_frames(2 * PEAK_SEARCH_SEC)
    })
    const { channels } = recording
    const isolated = isolate_reflections({ channels, peak_index, direct_sound_ms: DIRECT_SOUND_MS, equaliser })
    yield

    const is_noise_brief = search_start_sec - IGNORED_SEC < SHORTEST_NOISE_SEC
    const start_sec = is_noise_brief ? 0 : Math.max(IGNORED_SEC, search_start_sec - NOISE_REFERENCE_SEC)
    const noise_energies = yield * measure_noise({ ...isolated, start_sec, end_sec: search_start_sec })
    return { ...isolated, noise_energies, is_noise_brief }
  }

  function * process_new_frames () {
    const frame_count = recording.get_frame_count()
    if (frame_count < count_frames(get_clap_time_sec() + LOCATING_SEC)) return
    reflections ??= yield * locate_reflections()
    yield * reflections.spectrogram.analyse_frames({ frame_count: frame_count - reflections.onset_index })
  }

  function * push (channels) {
    const watch_start = Math.max(0, window_start_index - received_count)
    if (clap_index === Infinity) {
      const watched = slice_channels(channels, watch_start, window_end_index - received_count)
      clap_index = received_count + watch_start + find_clap(watched)
    }
    const end_index = clap_index === Infinity ? window_end_index : get_end_index()
    const accepted = slice_channels(channels, 0, end_index - received_count)
    input_level.check_frames(slice_channels(accepted, watch_start))
    received_count += accepted[0].length

    yield * recording.append(accepted)
    yield
    if (clap_index === Infinity && received_count === window_end_index) throw yield * create_no_clap_error(recording)
    yield * process_new_frames()
  }

  // Before an early clap the tap on Start can pass for noise, and at the end of the tail a long reverb can. Both
  // errors only raise the estimate, so each band takes the lower one.
  function * get_noise_energies () {
    if (!reflections.is_noise_brief) return reflections.noise_energies
    const end_sec = recording.get_frame_count() / ROOM_SAMPLE_RATE
    const tail_energies = yield * measure_noise({ ...reflections, start_sec: end_sec - TAIL_NOISE_SEC, end_sec })
    return tail_energies.map((energy, index) => Math.min(energy, reflections.noise_energies[index]))
  }

  function * finish () {
    yield * recording.close()
    if (clap_index === Infinity) throw yield * create_no_clap_error(recording)
    yield * process_new_frames()
    if (reflections === null) throw create_user_error(CAPTURE_FAILURES.too_short)

    const bands = yield * delimit_bands({
      band_energies: reflections.spectrogram.get_band_energies(),
      noise_energies: yield * get_noise_energies(),
      echo_segment_count: count_segments(LATEST_ECHO_SEC)
    })
    const reverb = yield * build_reverb({ reflections, bands, levelling_limit_hz: HAND_RESONANCE_LIMIT_HZ })
    return { ...reverb, latency_frames: null }
  }

  return { push, finish, get_status }
}
