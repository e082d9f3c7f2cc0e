// The microphone and the speaker in use, and the output volume.

import { Platform } from 'react-native'

import { device_module } from './device-module.js'

// Strings are raw values of AVAudioSession.Port. Numbers are the TYPE_ constants of Android's AudioDeviceInfo.
const NATIVE_TYPES = {
  // BUILTIN_SPEAKER, BUILTIN_MIC
  builtin: ['Speaker', 'MicrophoneBuiltIn', 2, 15],
  // WIRED_HEADSET, WIRED_HEADPHONES, LINE_ANALOG, LINE_DIGITAL, HDMI
  wired: ['MicrophoneWired', 'Headphones', 'LineIn', 'LineOut', 'HDMIOutput', 3, 4, 5, 6, 9],
  // USB_DEVICE, USB_ACCESSORY, USB_HEADSET
  usb: ['USBAudio', 11, 12, 22],
  // BLUETOOTH_A2DP, HEARING_AID, BLE_HEADSET, BLE_SPEAKER, BLE_BROADCAST. BLUETOOTH_SCO carries only calls.
  wireless: ['BluetoothA2DPOutput', 'BluetoothHFP', 'BluetoothLE', 'AirPlay', 'CarAudio', 8, 23, 26, 27, 30]
}

// Android names its active input only while recording, and its active output only from Android 13. Otherwise the
// device module lists all that are connected, and these orders repeat the system's choice among them.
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
