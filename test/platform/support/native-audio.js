// The native half of react-native-audio-api: its module, and the host objects that it installs as globals.

import { NativeModules } from 'react-native'

import { create_fake_module } from './fake-module.js'

// Each AudioContext creates a worklet runtime, which is native and which the app never uses.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => null
}))

const listeners = new Map()
let subscription_count = 0

afterEach(() => listeners.clear())

export const emit_audio_event = ({ name, payload }) => {
  for (const entry of listeners.values()) if (entry.name === name) entry.listener(payload)
}

export const create_native_buffer = (channels) => ({
  numberOfChannels: channels.length,
  length: channels[0].length,
  getChannelData: (index) => channels[index]
})

export const native_session = create_fake_module({
  install: () => {},
  setAudioSessionOptions: () => {},
  setAudioSessionActivity: async () => {},
  observeAudioInterruptions: () => {},
  observeVolumeChanges: () => {}
})
const native_param = { checkCurveExclusion: () => ({ status: 'success' }), setValueAtTime: () => {} }
export const native_source = create_fake_module({ setBuffer: () => {}, connect: () => {}, start: () => {} })
export const native_context = create_fake_module({
  resume: async () => {},
  close: async () => {},
  createBufferSource: () => ({ ...native_source, detune: native_param, playbackRate: native_param })
})
export const native_recorder = create_fake_module({
  start: async () => ({ status: 'success' }),
  stop: async () => ({ status: 'success' }),
  setOnAudioReady: () => ({ status: 'success' }),
  clearOnAudioReady: () => {},
  setOnError: () => {},
  clearOnError: () => {}
})

NativeModules.AudioAPIModule = native_session

Object.assign(globalThis, {
  createAudioContext: (sampleRate) => ({ ...native_context, sampleRate, destination: { name: 'destination' } }),
  createAudioRecorder: () => native_recorder,
  createAudioBuffer: (channel_count, frame_count) =>
    create_native_buffer(Array.from({ length: channel_count }, () => new Float32Array(frame_count))),
  AudioEventEmitter: {
    addAudioEventListener: (name, listener) => {
      const id = String(++subscription_count)
      listeners.set(id, { name, listener })
      return id
    },
    removeAudioEventListener: (name, id) => listeners.delete(id)
  }
})
