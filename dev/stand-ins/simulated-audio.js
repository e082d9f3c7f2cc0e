// `platform.audio` over a simulated microphone, speaker and room. Preview plays through the AudioContext handed in.

import { create_emitter } from '#core/capture/emitter.js'
import { NOISE_REFERENCE_SEC } from '#core/capture/timings.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { simulate_background_noise, simulate_recording } from '#dev/simulation/recordings.js'
import { create_room } from '#dev/simulation/room.js'

import { start_simulated_recorder } from './simulated-recorder.js'

const SESSION_ACTIVATION_MS = 60
// Simulating a room blocks the thread for a few hundred milliseconds, so the screen responds to Start first.
const SIMULATION_DELAY_MS = 150

const simulate_sound = ({ sound, ...parameters }) => sound === 'background'
  ? simulate_background_noise(parameters)
  : simulate_recording({ ...parameters, method: sound, room: create_room(parameters) })

// Tests repeat the same few recordings many times.
const simulation_cache = new Map()

const simulate_channels = (parameters) => {
  const key = JSON.stringify(parameters)
  if (!simulation_cache.has(key)) simulation_cache.set(key, simulate_sound(parameters).channels)
  return simulation_cache.get(key)
}

// `format` is { device, sample_rate, inputs }, as dev/simulation/recordings.js takes them. `measurement_output`
// replaces the route's output while the microphone is open.
export const create_simulated_audio = ({ route, format = {}, measurement_output, create_audio_context }) => {
  const { sample_rate = ROOM_SAMPLE_RATE } = format
  const route_changes = create_emitter()
  const interruptions = create_emitter()
  let recorder = null
  let simulation_timer = null
  let sweep_response = null
  let is_recorder_responding = true
  let is_microphone_open = false
  let open_playback_count = 0

  const play = () => {
    if (sweep_response) recorder.insert_sound({ channels: sweep_response, start_frame: recorder.get_current_frame() })
  }

  const open_microphone = async ({ on_audio }) => {
    if (is_microphone_open) throw new Error('open_microphone() was called before the previous close().')
    is_microphone_open = true
    await new Promise((resolve) => setTimeout(resolve, SESSION_ACTIVATION_MS))
    const background = simulate_channels({ sound: 'background', seed: 1, duration_sec: 2, ...format })
    const deliver_buffer = (buffer) => { if (is_recorder_responding) on_audio(buffer) }
    recorder = start_simulated_recorder({ sample_rate, background, on_audio: deliver_buffer })
    route_changes.emit()

    const close = async () => {
      clearTimeout(simulation_timer)
      recorder.stop()
      recorder = null
      sweep_response = null
      is_microphone_open = false
      route_changes.emit()
    }
    return { sample_rate, channel_count: background.length, play, close }
  }

  const open_playback = async () => {
    const context = create_audio_context()
    open_playback_count++
    const close = async () => {
      open_playback_count--
      await context.close()
    }
    return { context, close }
  }

  const prepare_tone = (channels) => {
    const noise_frame_count = NOISE_REFERENCE_SEC * sample_rate
    recorder.set_background(channels.map((samples) => samples.subarray(0, noise_frame_count)))
    sweep_response = channels.map((samples) => samples.subarray(noise_frame_count))
  }

  // Decides what the open microphone hears of a capture that begins now: a clap, or the room's response to play().
  const simulate_capture = ({ method, seed, rt60_sec, recording }) => {
    const start_frame = recorder.get_current_frame()
    simulation_timer = setTimeout(() => {
      const channels = simulate_channels({ sound: method, seed, rt60_sec, ...format, ...recording })
      if (method === 'tone') prepare_tone(channels)
      else recorder.insert_sound({ channels, start_frame })
    }, SIMULATION_DELAY_MS)
  }

  return {
    get_route: async () => recorder && measurement_output ? { ...route, output: measurement_output } : route,
    on_route_change: route_changes.subscribe,
    on_interruption: interruptions.subscribe,
    open_microphone,
    open_playback,

    simulate_capture,
    interrupt: interruptions.emit,
    set_route: (changes) => {
      route = { ...route, ...changes }
      route_changes.emit()
    },
    set_recorder_responding: (is_responding) => { is_recorder_responding = is_responding },
    is_microphone_open: () => is_microphone_open,
    is_playback_open: () => open_playback_count > 0
  }
}
