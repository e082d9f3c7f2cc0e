// One opening of the microphone, shared by the level meter and a capture. The stream closes itself on a call, on a
// change of ports, in the background and when the recorder stalls, so an open stream is continuous audio in one
// format. It ignores whatever the platform reports after that.

import { CancelledError, create_user_error } from '#core/errors.js'

import { CAPTURE_FAILURES } from './messages.js'
import { have_same_ports } from './route-rules.js'
import { start_watchdog } from './watchdog.js'

// Activating the audio session can take seconds while the system moves audio off a wireless device.
const OPEN_TIMEOUT_MS = 5000
// Dozens of buffers, and short enough to report a dead recorder within 2 s.
const STALL_TIMEOUT_MS = 1500

const create_deferred = () => {
  const deferred = {}
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }))
  return deferred
}

// The hardware is opened once `previous_release`, the `released` of the preceding stream, has resolved.
//   ready      resolves to { sample_rate, channel_count, route, play } once the first buffer has arrived
//   read()     resolves to the channels of the next buffer; buffers are queued from the first call on
//   close(e)   makes `ready` and read() reject with `e`, and calls on_close({ has_route_changed })
//   released   resolves once the hardware is closed
export const open_microphone_stream = ({ audio, app_state, previous_release, on_audio, on_open, on_close }) => {
  const first_buffer = create_deferred()
  const ready = create_deferred()
  const closed = create_deferred()
  let close_error = null
  let has_route_changed = false
  let buffers = null
  let resume_reader = null

  const close = (error = new CancelledError()) => {
    if (close_error) return
    close_error = error
    watchdog.stop()
    subscriptions.forEach((unsubscribe) => unsubscribe())
    ready.reject(error)
    closed.resolve()
    resume_reader?.()
    on_close({ has_route_changed })
  }
  const close_as_interrupted = () => close(create_user_error(CAPTURE_FAILURES.interrupted))
  const close_as_unresponsive = () => close(create_user_error(CAPTURE_FAILURES.microphone_unresponsive))

  const watchdog = start_watchdog({ timeout_ms: OPEN_TIMEOUT_MS, on_timeout: close_as_unresponsive })
  const subscriptions = [
    audio.on_interruption(close_as_interrupted),
    // 'inactive' is a system prompt or the notification shade, under which recording continues.
    app_state.on_change((state) => { if (state === 'background') close_as_interrupted() })
  ]

  const receive_buffer = ({ channels }) => {
    if (close_error || !channels[0]?.length) return
    watchdog.reset(STALL_TIMEOUT_MS)
    first_buffer.resolve()
    buffers?.push(channels)
    resume_reader?.()
    on_audio({ channels })
  }

  const open_device = async () => {
    await previous_release
    if (close_error) return null
    return audio.open_microphone({ on_audio: receive_buffer, on_error: close_as_unresponsive })
  }
  const device_opening = open_device()

  const check_ports = async (initial_route) => {
    if (have_same_ports(initial_route, await audio.get_route())) return
    has_route_changed = true
    close_as_interrupted()
  }

  const wait_until_recording = async () => {
    const device = await device_opening
    watchdog.reset(STALL_TIMEOUT_MS)
    // Starting the recorder restarts the audio engine and may move the route. Both have settled by the first buffer.
    await first_buffer.promise
    const route = await audio.get_route()
    if (close_error) return

    subscriptions.push(audio.on_route_change(() => check_ports(route).catch(close)))
    on_open({ route })
    ready.resolve({ sample_rate: device.sample_rate, channel_count: device.channel_count, play: device.play, route })
  }
  wait_until_recording().catch(close_as_unresponsive)
  // The meter never awaits `ready`, so its rejection must not count as unhandled.
  ready.promise.catch(() => {})

  const read = async () => {
    buffers ??= []
    if (buffers.length === 0 && !close_error) await new Promise((resolve) => { resume_reader = resolve })
    if (close_error) throw close_error
    return buffers.shift()
  }

  // A device that failed to open or to close must not block the next stream.
  const released = Promise.all([device_opening, closed.promise]).then(([device]) => device?.close()).catch(() => {})

  return { ready: ready.promise, read, close, released, is_open: () => close_error === null }
}
