// The impulse response of a tone capture, computed while the recording arrives. By its end the first 2.5 s or so are
// deconvolved and analysed, and more is computed only for a room that is still decaying then.

import { CAPTURE_FAILURES } from '#core/capture/messages.js'
import { NOISE_REFERENCE_SEC } from '#core/capture/timings.js'
import { delimit_bands } from '#core/dsp/capture/band-decays.js'
import { BANDS, count_segments, SEGMENT_HOP } from '#core/dsp/capture/bands.js'
import { create_deconvolver } from '#core/dsp/capture/deconvolution.js'
import { BACKGROUND_LEAD_FRAMES, find_direct_peak, measure_prominence_db } from '#core/dsp/capture/direct-sound.js'
import { apply_power_gain } from '#core/dsp/capture/equalisers.js'
import { is_still_falling, measure_noise_floors } from '#core/dsp/capture/noise-floor.js'
import { count_frames, ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { get_shared_sweep, get_sweep_time_sec, SWEEP_END_HZ, SWEEP_START_HZ } from '#core/dsp/sweep.js'
import { create_user_error } from '#core/errors.js'

import { isolate_reflections, REQUIRED_REFLECTIONS_SEC } from './reflections.js'

// The recording is cut at a buffer boundary, so the sweep can seem to start early. The latest arrival allows for
// 500 ms of latency and a distant microphone.
const EARLIEST_LATENCY_SEC = -0.1
const LATEST_ARRIVAL_SEC = 0.6
// The index in the response of a direct sound without latency.
const ORIGIN_INDEX = BACKGROUND_LEAD_FRAMES - count_frames(EARLIEST_LATENCY_SEC)
const SEARCH_END_INDEX = ORIGIN_INDEX + count_frames(LATEST_ARRIVAL_SEC)
const LOCATING_FRAME_COUNT = SEARCH_END_INDEX + count_frames(REQUIRED_REFLECTIONS_SEC)
// A phone's own speaker gives over 60 dB, and what leaks from headphones about 40 dB. Noise alone gives 13 dB.
const MIN_PROMINENCE_DB = { builtin: 50, external: 25 }
const DIRECT_SOUND_MS = 5
// The abrupt end of the recording smears over this much of the response.
const RECORDING_END_MARGIN_SEC = 0.1
// A band that is above its noise this close to the end of the analysed part may go on beyond it.
const UNFINISHED_SEGMENT_COUNT = count_segments(0.1)
const EXTENSION_SEC = 0.9

// `recording` is a recording buffer that starts with the noise reference.
export function * create_tone_response ({ recording, equaliser, is_builtin }) {
  const start_index = count_frames(NOISE_REFERENCE_SEC) - ORIGIN_INDEX
  const deconvolver = yield * create_deconvolver({
    sweep: yield * get_shared_sweep(),
    start_hz: SWEEP_START_HZ,
    end_hz: SWEEP_END_HZ,
    recording: recording.channels.map((samples) => samples.subarray(start_index))
  })
  let reflections = null

  // The noise reference gets the magnitude response that the deconvolution gives the noise in the response.
  function * measure_noise ({ channel_indices }) {
    const end = count_frames(NOISE_REFERENCE_SEC + EARLIEST_LATENCY_SEC)
    return yield * measure_noise_floors({
      channels: channel_indices.map((index) => recording.channels[index].subarray(0, end)),
      equaliser: apply_power_gain({ equaliser, get_power_gain: deconvolver.get_power_gain })
    })
  }

  function * locate_reflections () {
    const channels = deconvolver.response
    const peak_index = find_direct_peak({ channels, start: BACKGROUND_LEAD_FRAMES, end: SEARCH_END_INDEX })
    yield
    const prominence_db = Math.max(...channels.map((samples) => measure_prominence_db({ samples, peak_index })))
    if (prominence_db < MIN_PROMINENCE_DB[is_builtin ? 'builtin' : 'external']) {
      throw create_user_error(CAPTURE_FAILURES.no_tone)
    }

    const isolated = isolate_reflections({ channels, peak_index, direct_sound_ms: DIRECT_SOUND_MS, equaliser })
    yield
    const noise_energies = yield * measure_noise(isolated)
    return { ...isolated, noise_energies, latency_frames: peak_index - ORIGIN_INDEX }
  }

  function * analyse_response (frame_count) {
    if (frame_count < LOCATING_FRAME_COUNT) return
    reflections ??= yield * locate_reflections()
    yield * reflections.spectrogram.analyse_frames({ frame_count: frame_count - reflections.onset_index })
  }

  function * process_new_frames () {
    const recorded_frame_count = recording.get_frame_count() - start_index
    yield * analyse_response(yield * deconvolver.process_new_frames({ recorded_frame_count }))
  }

  // The later the sweep reaches a band, the less of that band's decay the recording holds.
  const count_recorded_segments = ({ high_hz }) => {
    const recorded_sec = (recording.get_frame_count() - start_index - reflections.onset_index) / ROOM_SAMPLE_RATE
    return Math.max(0, count_segments(recorded_sec - RECORDING_END_MARGIN_SEC - get_sweep_time_sec(high_hz)))
  }

  // After the recording has ended. Returns { reflections, bands, latency_frames }.
  function * complete_response () {
    yield * process_new_frames()
    yield * analyse_response(yield * deconvolver.extend_response({ frame_count: LOCATING_FRAME_COUNT }))
    const { spectrogram, noise_energies, onset_index, latency_frames } = reflections
    const { spectra } = spectrogram
    const recorded_counts = BANDS.map(count_recorded_segments)
    const is_unfinished = ({ energies, noise_energy, is_disturbed, clear_count }, index) => {
      // A noise floor that was read from the end of the band is too high for as long as the band falls.
      const is_floor_provisional = noise_energy < noise_energies[index] && !is_disturbed && is_still_falling(energies)
      const is_above_floor = clear_count > spectra.length - UNFINISHED_SEGMENT_COUNT
      return spectra.length < recorded_counts[index] && (is_above_floor || is_floor_provisional)
    }

    for (;;) {
      const band_energies = spectrogram.get_band_energies()
        .map((energies, index) => energies.subarray(0, recorded_counts[index]))
      const bands = yield * delimit_bands({ band_energies, noise_energies, echo_segment_count: Infinity })
      if (!bands.some(is_unfinished)) return { reflections, bands, latency_frames }

      const frame_count = onset_index + spectra.length * SEGMENT_HOP + count_frames(EXTENSION_SEC)
      yield * analyse_response(yield * deconvolver.extend_response({ frame_count }))
    }
  }

  return { process_new_frames, complete_response }
}
