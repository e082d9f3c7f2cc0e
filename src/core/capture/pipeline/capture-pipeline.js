// From a raw recording to a draft, for both capture methods. The recording is processed as it arrives, so little is
// left to do when it ends. docs/signal-processing.md explains the steps.

import { slice_channels } from '#core/dsp/chunks.js'
import { get_energy } from '#core/dsp/levels.js'
import { create_draft } from '#core/rooms/draft.js'
import { WARNINGS } from '#core/rooms/warnings.js'

import { create_clap_capture } from './clap-capture.js'
import { create_tone_capture } from './tone-capture.js'

const CAPTURE_FACTORIES = { tone: create_tone_capture, clap: create_clap_capture }
const LOW_SIGNAL_SNR_DB = 30
// A chunk of any size is divided, so that checking and storing it fits in one task step.
const STEP_FRAME_COUNT = 4096
// Building the reverb and analysing it take about equally long.
const REVERB_PROGRESS = 0.5

const replace_non_finite = (samples) =>
  Number.isFinite(get_energy(samples)) ? samples : samples.map((sample) => Number.isFinite(sample) ? sample : 0)

const list_warnings = ({ is_disturbed, snr_db }) =>
  [is_disturbed && WARNINGS.disturbed, snr_db < LOW_SIGNAL_SNR_DB && WARNINGS.low_signal].filter(Boolean)

// `compensation` is the stored response of the speaker and microphone, or null for no correction.
export const create_capture_pipeline = ({ method, sample_rate, channel_count, route, compensation = null }) => {
  let capture = null

  function * create_capture () {
    capture = yield * CAPTURE_FACTORIES[method]({ sample_rate, channel_count, route, compensation })
  }
  const preparation = create_capture()

  // Optional: push() and finish() complete whatever is left of the preparation.
  function * prepare () {
    yield * preparation
  }

  // Takes the recording in order, in chunks of any size. Throws a UserError as soon as the capture has failed.
  function * push ({ channels }) {
    yield * prepare()
    for (let start = 0; start < channels[0].length && !capture.get_status().is_complete; start += STEP_FRAME_COUNT) {
      yield * capture.push(slice_channels(channels, start, start + STEP_FRAME_COUNT).map(replace_non_finite))
    }
  }

  const get_status = () => capture?.get_status() ?? { is_complete: false, clap_detected: false }

  // Returns { draft, latency_frames }. The latency is counted at 48 kHz, and is null for a clap.
  function * finish () {
    yield * prepare()
    yield 0
    const reverb = yield * capture.finish()
    yield REVERB_PROGRESS
    const draft = yield * create_draft({
      channels: reverb.channels,
      source: method,
      input_device: route.input?.name ?? '',
      output_device: method === 'tone' ? route.output.name : null,
      corrected: method === 'tone' && compensation !== null,
      warnings: list_warnings(reverb),
      measured_octaves: reverb.measured_octaves
    })
    yield 1
    return { draft, latency_frames: reverb.latency_frames }
  }

  return { prepare, push, get_status, finish }
}

// Runs a whole recording through the same code.
export function * process_recording ({ channels, ...parameters }) {
  const pipeline = create_capture_pipeline({ ...parameters, channel_count: channels.length })
  yield * pipeline.push({ channels })
  return yield * pipeline.finish()
}
