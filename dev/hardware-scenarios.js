// The simulated phones that `?scenario=NAME` and the tests choose from.

import { create_simulated_app_state } from '#dev/stand-ins/simulated-app-state.js'
import { create_simulated_audio } from '#dev/stand-ins/simulated-audio.js'
import { create_simulated_keep_awake } from '#dev/stand-ins/simulated-keep-awake.js'
import { create_simulated_permissions } from '#dev/stand-ins/simulated-permissions.js'

export const PORTS = Object.freeze({
  microphone: { id: 'builtin-microphone', name: 'iPhone Microphone', type: 'builtin' },
  speaker: { id: 'builtin-speaker', name: 'iPhone Speaker', type: 'builtin' },
  headphones: { id: 'wired-headphones', name: 'Headphones', type: 'wired' },
  usb_microphone: { id: 'usb-microphone', name: 'USB Microphone', type: 'usb' },
  usb_input: { id: 'usb-interface-input', name: 'USB Audio Interface', type: 'usb' },
  usb_output: { id: 'usb-interface-output', name: 'USB Audio Interface', type: 'usb' },
  bluetooth: { id: 'bluetooth-speaker', name: 'Bluetooth Speaker', type: 'wireless' },
  airplay: { id: 'airplay-speaker', name: 'Kitchen (AirPlay)', type: 'wireless' }
})

const BUILTIN_ROUTE = { input: PORTS.microphone, output: PORTS.speaker, volume: 0.8 }
const USB_ROUTE = { input: PORTS.usb_input, output: PORTS.usb_output }
// Within the sweep of a tone capture, and within the tail of a clap capture.
const EVENT_DELAY_MS = 4000
const BACKGROUND_DURATION_MS = 500

const visit_background = ({ app_state }) => {
  app_state.set_state('background')
  setTimeout(() => app_state.set_state('active'), BACKGROUND_DURATION_MS)
}

const emit_harmless_events = ({ audio, app_state }) => {
  audio.set_route({})
  app_state.set_state('inactive')
  app_state.set_state('active')
}

// Besides its label, an entry may hold:
//   permission, prompt_answer            see simulated-permissions.js
//   route, format, measurement_output    see simulated-audio.js
//   is_recorder_broken                   the recorder never delivers a buffer
//   rt60_sec, recording                  the room's decay, and parameters of dev/simulation/recordings.js
//   first_attempt                        a fault that Try again does not repeat:
//                                        { recording, is_silent, is_recorder_dead, emit_event }
export const HARDWARE_SCENARIOS = Object.freeze({
  default: { label: 'Phone in a new room each time' },
  'tiled-room': { label: 'Quiet tiled room', rt60_sec: 1.1, recording: { snr_db: 55 } },
  'permission-ask': { label: 'Permission: asked, then granted', permission: 'undetermined' },
  'permission-ask-deny': {
    label: 'Permission: asked, then denied', permission: 'undetermined', prompt_answer: 'denied'
  },
  'permission-denied': { label: 'Permission: denied earlier', permission: 'denied' },
  'low-volume': { label: 'Low volume', route: { volume: 0.25 } },
  bluetooth: { label: 'Bluetooth speaker', route: { output: PORTS.bluetooth } },
  airplay: { label: 'AirPlay speaker', route: { output: PORTS.airplay } },
  'usb-stereo': { label: 'USB: two microphones', route: USB_ROUTE, format: { device: 'usb', inputs: 'stereo' } },
  'usb-dead-channel': {
    label: 'USB: one of two inputs dead', route: USB_ROUTE, format: { device: 'usb', inputs: 'second_only' }
  },
  'usb-44100': { label: 'USB: 44.1 kHz', route: USB_ROUTE, format: { device: 'usb', sample_rate: 44100 } },
  'usb-96000': { label: 'USB: 96 kHz', route: USB_ROUTE, format: { device: 'usb', sample_rate: 96000 } },
  clipping: { label: 'Clipping', first_attempt: { recording: { peak_dbfs: 3 } } },
  silence: { label: 'Silence', first_attempt: { is_silent: true } },
  'quiet-clap': { label: 'Clap too quiet', first_attempt: { recording: { peak_dbfs: -24 } } },
  'late-clap': { label: 'Clap at 9.9 s', recording: { clap_time_sec: 9.9 } },
  call: { label: 'Incoming call', first_attempt: { emit_event: ({ audio }) => audio.interrupt() } },
  'route-change': {
    label: 'Microphone plugged in mid-capture',
    first_attempt: { emit_event: ({ audio }) => audio.set_route({ input: PORTS.usb_microphone }) }
  },
  background: { label: 'App sent to the background', first_attempt: { emit_event: visit_background } },
  'session-change': {
    label: 'Own session change (no interruption)',
    route: { output: PORTS.bluetooth },
    measurement_output: PORTS.speaker,
    first_attempt: { emit_event: emit_harmless_events }
  },
  'noisy-room': { label: 'Noisy room', recording: { snr_db: 22 } },
  'door-slam': { label: 'Door slam during the tone', first_attempt: { recording: { has_door_slam: true } } },
  'muted-speaker': { label: 'Muted speaker', first_attempt: { recording: { speaker: 'muted' } } },
  'dead-recorder': { label: 'Recorder stops at Start', first_attempt: { is_recorder_dead: true } },
  'broken-recorder': { label: 'Recorder never delivers', is_recorder_broken: true }
})

// Returns the { audio, permissions, app_state, keep_awake } parts of the platform. `seed` selects the first room.
export const create_simulated_hardware = ({ scenario_name = 'default', create_audio_context, seed = 1 }) => {
  if (!Object.hasOwn(HARDWARE_SCENARIOS, scenario_name)) {
    throw new RangeError(`scenario_name "${scenario_name}" is not one of ${Object.keys(HARDWARE_SCENARIOS).join(', ')}`)
  }
  const scenario = HARDWARE_SCENARIOS[scenario_name]
  const { permission, prompt_answer, format, measurement_output, rt60_sec } = scenario
  const route = { ...BUILTIN_ROUTE, ...scenario.route }
  const app_state = create_simulated_app_state()
  const permissions = create_simulated_permissions({ app_state, permission, prompt_answer })
  const audio = create_simulated_audio({ route, format, measurement_output, create_audio_context })
  audio.set_recorder_responding(!scenario.is_recorder_broken)
  let attempt_index = 0
  let event_timer = null

  const begin_attempt = ({ tag }) => {
    const fault = (attempt_index === 0 && scenario.first_attempt) || {}
    const room_seed = seed + attempt_index++
    if (fault.emit_event) event_timer = setTimeout(() => fault.emit_event({ audio, app_state }), EVENT_DELAY_MS)
    if (fault.is_recorder_dead) audio.set_recorder_responding(false)
    if (fault.is_recorder_dead || fault.is_silent) return

    const method = tag === 'clap-capture' ? 'clap' : 'tone'
    const recording = { ...scenario.recording, ...fault.recording }
    audio.simulate_capture({ method, seed: room_seed, rt60_sec, recording })
  }

  const end_attempt = () => {
    clearTimeout(event_timer)
    audio.set_recorder_responding(true)
  }

  // The app keeps the screen on exactly while it captures, under a tag that names the method. The microphone alone
  // could not tell a capture from the idle meter.
  const keep_awake = create_simulated_keep_awake({ on_activate: begin_attempt, on_deactivate: end_attempt })

  return { audio, permissions, app_state, keep_awake }
}
