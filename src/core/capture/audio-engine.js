// AudioEngine: runs the microphone and the speaker through one capture, and feeds the recording to the capture
// pipeline and to a raw file while it arrives.

import { amplitude_to_db } from '#core/dsp/decibels.js'
import { get_peak } from '#core/dsp/levels.js'
import { get_shared_sweep } from '#core/dsp/sweep.js'
import { CancelledError, create_user_error } from '#core/errors.js'

import { load_compensation } from './device-profiles.js'
import { create_emitter } from './emitter.js'
import { CAPTURE_FAILURES } from './messages.js'
import { open_microphone_stream } from './microphone-stream.js'
import { create_capture_pipeline } from './pipeline/capture-pipeline.js'
import { create_raw_recordings } from './raw-recordings.js'
import { record_clap } from './record-clap.js'
import { record_tone } from './record-tone.js'
import { is_route_refused } from './route-rules.js'

// Reported for digital silence, so that every level is finite.
export const LEVEL_FLOOR_DBFS = -100

const STATE_BY_PHASE = Object.freeze({
  countdown: 'countdown',
  sweep: 'playing',
  clap: 'listening',
  tail: 'listening',
  processing: 'processing'
})

const get_level_dbfs = (channels) => Math.max(LEVEL_FLOOR_DBFS, amplitude_to_db(Math.max(...channels.map(get_peak))))

export const create_audio_engine = ({ platform, directories, run_task }) => {
  const { audio, app_state, files, create_uuid } = platform
  const raw_recordings = create_raw_recordings({ files, directories, run_task, create_uuid })
  const levels = create_emitter()
  const states = create_emitter()
  const microphone_openings = create_emitter()
  const microphone_closings = create_emitter()
  let latest_stream = null
  let active_controller = null

  // A capture takes over the meter's stream, so Start does not wait for the audio session a second time.
  const get_open_stream = () => {
    if (latest_stream?.is_open()) return latest_stream
    latest_stream = open_microphone_stream({
      audio,
      app_state,
      previous_release: latest_stream?.released,
      on_audio: ({ channels }) => levels.emit(get_level_dbfs(channels)),
      on_open: microphone_openings.emit,
      on_close: microphone_closings.emit
    })
    return latest_stream
  }

  // Resolves once the pipeline has consumed the whole recording.
  const record = async ({ method, stream, pipeline, raw_file, signal }) => {
    const { sample_rate, play } = await stream.ready
    const set_phase = (phase) => { if (!signal.aborted) states.emit(STATE_BY_PHASE[phase], phase) }

    let last_task = Promise.resolve()
    const enqueue_task = (steps) => {
      last_task = last_task.then(() => run_task({ steps, signal }))
      // Clipping, for example, must silence the sweep at once.
      last_task.catch(stream.close)
      return last_task
    }
    const write = (channels) => {
      raw_file.append(channels)
      return enqueue_task(pipeline.push({ channels }))
    }

    if (method === 'tone') {
      const sweep = await run_task({ steps: get_shared_sweep(), signal })
      enqueue_task(pipeline.prepare())
      const play_sweep = () => play({ samples: sweep })
      await record_tone({ read: stream.read, write, play_sweep, sample_rate, set_phase })
    } else {
      await record_clap({ read: stream.read, write, get_status: pipeline.get_status, set_phase })
    }
    // From here on, no interruption can reach the capture.
    stream.close()
    set_phase('processing')
    await last_task
  }

  const cancel = () => {
    active_controller?.abort()
    active_controller = null
    latest_stream?.close()
  }

  const start = async (method) => {
    if (active_controller) cancel()
    const controller = new AbortController()
    active_controller = controller
    const { signal } = controller
    const stream = get_open_stream()
    let raw_file = null

    try {
      const { sample_rate, channel_count, route } = await stream.ready
      if (is_route_refused({ method, route })) throw create_user_error(CAPTURE_FAILURES.wireless_output)
      const compensation = await load_compensation({ method, route, files, directories, run_task, signal })
      const pipeline = create_capture_pipeline({ method, sample_rate, channel_count, route, compensation })
      raw_file = raw_recordings.create_file({ sample_rate, channel_count, signal })

      await record({ method, stream, pipeline, raw_file, signal })
      const path = await raw_file.close()
      if (signal.aborted) throw new CancelledError()
      return { path, remove: raw_file.remove, route, process: pipeline.finish }
    } catch (error) {
      controller.abort()
      stream.close()
      raw_file?.remove()
      throw error
    } finally {
      if (active_controller === controller) active_controller = null
    }
  }

  return {
    // Resolves to the raw recording file: { path, remove(), route, *process() }. `path` is null if the file could not
    // be written; process() runs the rest of the pipeline. Rejects with a UserError, or a CancelledError after
    // cancel(). The microphone is released in every case.
    start,
    // Ends the capture or the meter.
    cancel,
    // Opens the microphone for onLevel alone.
    start_meter: () => { get_open_stream() },
    // listener(peak_dbfs), for every buffer
    onLevel: levels.subscribe,
    // listener(state, capture_phase)
    onState: states.subscribe,
    // listener({ route })
    on_microphone_open: microphone_openings.subscribe,
    // listener({ has_route_changed })
    on_microphone_close: microphone_closings.subscribe
  }
}
