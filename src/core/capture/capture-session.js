// CaptureSession: the state that the Capture page draws, from the idle meter through one capture to the draft that
// Review receives. At most one attempt is active, and an aborted attempt never writes to the store.

import { createStore } from 'zustand/vanilla'

import { report_failure } from '#core/errors.js'

import { create_audio_engine, LEVEL_FLOOR_DBFS } from './audio-engine.js'
import { save_device_profile } from './device-profiles.js'
import { create_input_monitor } from './input-monitor.js'
import { CAPTURE_FAILURES } from './messages.js'
import { find_external_port, is_route_refused } from './route-rules.js'

const NO_ATTEMPT = Object.freeze({ is_starting: false, capture_phase: null, phase_started_ms: null, rawFile: null })
const NO_RESULT = Object.freeze({ peakDbfs: LEVEL_FLOOR_DBFS, progress: 0, error: null, error_detail: null })
const IDLE = Object.freeze({ ...NO_ATTEMPT, ...NO_RESULT, state: 'idle', startedAt: 0 })

// The measurement session can itself leave a wireless output, so a route is refused only while that session runs.
const derive_route_fields = ({ method, route, is_metering }) => ({
  route_refusal: is_metering && is_route_refused({ method, route }) ? CAPTURE_FAILURES.wireless_output.message : null,
  has_external_device: route !== null && find_external_port({ method, route }) !== undefined
})

export const create_capture_session = ({ platform, directories, run_task, settings_store, review_store }) => {
  const get_last_method = () => settings_store.store.getState().lastMethod
  const store = createStore(() => ({
    ...IDLE,
    method: get_last_method(),
    permission: null,
    is_metering: false,
    route: null,
    route_refusal: null,
    has_external_device: false
  }))
  const set_state = (changes) =>
    store.setState((state) => ({ ...changes, ...derive_route_fields({ ...state, ...changes }) }))

  const engine = create_audio_engine({ platform, directories, run_task })
  const input_monitor = create_input_monitor({ platform, engine, get_state: store.getState, set_state })
  let attempt_controller = null

  engine.onState((state, capture_phase) => {
    const first_phase_changes = store.getState().is_starting && { ...NO_RESULT, startedAt: Date.now() }
    set_state({ ...first_phase_changes, is_starting: false, state, capture_phase, phase_started_ms: Date.now() })
  })

  engine.onLevel((level_dbfs) => {
    const { capture_phase, peakDbfs } = store.getState()
    if (capture_phase !== null && level_dbfs > peakDbfs) set_state({ peakDbfs: level_dbfs })
  })

  // Derived from the store, so that no way of ending an attempt can leave the screen on.
  store.subscribe(({ capture_phase }, previous) => {
    if ((capture_phase === null) === (previous.capture_phase === null)) return
    const { activate, deactivate } = platform.keep_awake
    const set_keep_awake = capture_phase === null ? deactivate : activate
    // A capture is shorter than most screen timeouts, so it goes ahead even if the request fails.
    set_keep_awake({ tag: `${previous.method}-capture` }).catch(() => {})
  })

  const end_attempt = (changes) => {
    attempt_controller?.abort()
    attempt_controller = null
    engine.cancel()
    set_state({ ...NO_ATTEMPT, ...changes })
  }

  const capture_draft = async ({ method, signal }) => {
    const recording = await engine.start(method)
    try {
      if (!signal.aborted) set_state({ rawFile: recording.path })
      const on_progress = (progress) => set_state({ progress })
      const { draft, latency_frames } = await run_task({ steps: recording.process(), signal, on_progress })
      if (method === 'tone') {
        // Review neither waits for the profile nor depends on it.
        save_device_profile({ storage: platform.storage, route: recording.route, latency_frames }).catch(() => {})
      }
      return draft
    } finally {
      recording.remove()
    }
  }

  const run_attempt = async (signal) => {
    const can_record = await input_monitor.request_microphone()
    if (signal.aborted) return
    if (!can_record) return end_attempt(IDLE)

    const draft = await capture_draft({ method: store.getState().method, signal })
    if (signal.aborted) return
    // The draft is in the review store on return. Review opens while its backup copy is still being written.
    review_store.begin_review({ draft })
    end_attempt({ state: 'review' })
  }

  // Never rejects. Resolves when the attempt is over, with its outcome in the store.
  const start = async () => {
    if (attempt_controller) return
    attempt_controller = new AbortController()
    const { signal } = attempt_controller
    // An earlier failure stays on screen until the microphone delivers.
    set_state({ is_starting: true, peakDbfs: LEVEL_FLOOR_DBFS })
    try {
      await run_attempt(signal)
    } catch (error) {
      if (signal.aborted) return
      const { message, detail } = report_failure({ error, fallback: CAPTURE_FAILURES.unexpected })
      end_attempt({ state: 'failed', error: message, error_detail: detail })
    }
  }

  // Releases the microphone. open() starts the meter again.
  const cancel = () => end_attempt({ ...NO_RESULT, state: 'cancelled' })

  const open = () => {
    if (attempt_controller) cancel()
    set_state({ ...IDLE, method: get_last_method() })
    return input_monitor.open()
  }

  const close = () => {
    input_monitor.close()
    end_attempt(IDLE)
  }

  const set_method = async (method) => {
    if (attempt_controller) return
    set_state({ method })
    await settings_store.update({ lastMethod: method })
  }

  return { store, open, close, set_method, start, cancel, on_level: engine.onLevel }
}
