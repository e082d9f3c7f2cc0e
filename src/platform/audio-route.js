// The microphone and the speaker in use, and the output volume.

import { Platform } from 'react-native'

import { device_module } from './device-module.js'

// On iOS, raw values of AVAudioSession.Port. On Android, the names that AudioRoute.kt gives the system's device types.
const NATIVE_TYPES = {
  builtin: ['builtin', 'Speaker', 'MicrophoneBuiltIn'],
  wired: ['wired', 'MicrophoneWired', 'Headphones', 'LineIn', 'LineOut', 'HDMIOutput'],
  usb: ['usb', 'USBAudio'],
  wireless: ['wireless', 'BluetoothA2DPOutput', 'BluetoothHFP', 'BluetoothLE', 'AirPlay', 'CarAudio']
}

// Android names its active input only while recording, and its active output only from Android 13. Otherwise the
// device module lists all that are connected, and these orders estimate the system's choice. A wireless output ranks
// first, so a wrong estimate refuses a tone capture instead of sending the sweep to headphones.
const INPUT_PRIORITY = ['wired', 'usb', 'builtin', 'wireless', 'other']
const OUTPUT_PRIORITY = ['wireless', 'wired', 'usb', 'builtin', 'other']

// iOS lists no output for a moment while a route changes.
const NO_OUTPUT = { id: 'none', name: 'No output', type: 'other' }

const create_port = ({ id, name, nativeType }) => ({
  id,
  name,
  type: Object.keys(NATIVE_TYPES).find((type) => NATIVE_TYPES[type].includes(nativeType)) ?? 'other'
})

const select_port = ({ native_ports, priority, role_name }) => {
  const [port] = native_ports.map(create_port).sort((a, b) => priority.indexOf(a.type) - priority.indexOf(b.type))
  if (!port) return null

  // Android gives its built-in devices the phone's model as their whole name.
  return Platform.OS === 'android' && port.type === 'builtin' ? { ...port, name: `${port.name} ${role_name}` } : port
}

export const get_route = async () => {
  const { inputs, outputs, volume } = await device_module.getRoute()
  return {
    input: select_port({ native_ports: inputs, priority: INPUT_PRIORITY, role_name: 'Microphone' }),
    output: select_port({ native_ports: outputs, priority: OUTPUT_PRIORITY, role_name: 'Speaker' }) ?? NO_OUTPUT,
    volume
  }
}
