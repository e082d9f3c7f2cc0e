// Audio input and output, over react-native-audio-api and the device module.

import { AudioManager } from 'react-native-audio-api'

import { get_route } from './audio-route.js'
import { create_session_opener, start_context } from './audio-session.js'
import { device_module } from './device-module.js'
import { start_microphone } from './microphone.js'

// Measurement mode turns off gain control and filtering. Wireless outputs stay routed so that the app can refuse them
// by name: otherwise iOS would play a loud sweep from the speaker to someone who expects it in their headphones.
const MEASUREMENT_OPTIONS = {
  iosCategory: 'playAndRecord',
  iosMode: 'measurement',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay']
}
const PLAYBACK_OPTIONS = { iosCategory: 'playback', iosMode: 'default', iosOptions: [] }

const on_route_change = (listener) => {
  const subscriptions = [
    device_module.addListener('onRouteChange', () => listener()),
    AudioManager.addSystemEventListener('volumeChange', () => listener())
  ]
  return () => subscriptions.forEach((subscription) => subscription.remove())
}

const on_interruption = (listener) => {
  const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') listener()
  })
  return () => subscription.remove()
}

export const create_audio = () => {
  const open_session = create_session_opener()
  AudioManager.observeVolumeChanges(true)

  const open_microphone = ({ on_audio, on_error }) => open_session({
    options: MEASUREMENT_OPTIONS,
    // Exclusive focus also silences Android's notification sounds.
    focus_type: 'gainTransientExclusive',
    start: ({ add_cleanup }) => start_microphone({ add_cleanup, on_audio, on_error })
  })

  const open_playback = () => open_session({
    options: PLAYBACK_OPTIONS,
    focus_type: 'gainTransient',
    start: async ({ add_cleanup }) => ({ context: await start_context({ add_cleanup }) })
  })

  return { get_route, on_route_change, on_interruption, open_microphone, open_playback }
}
