// Device profiles: which compensation response applies to the hardware of a route, and the latency last measured
// through it.

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { parse_json_object } from '#core/storage/read-json.js'

import { find_external_port } from './route-rules.js'

const STORAGE_KEY = 'device-profiles'
const FORMAT_VERSION = 1

const BUILTIN_DEVICE = Object.freeze({
  id: 'builtin',
  name: 'Built-in speaker and microphone',
  compensationIrFile: 'compensation/builtin.wav'
})

// iOS exposes no USB product id, so the port id identifies an external device.
const identify_tone_device = (route) => {
  const port = find_external_port({ method: 'tone', route })
  return port ? { id: port.id, name: port.name, compensationIrFile: null } : BUILTIN_DEVICE
}

// Resolves to the response that corrects a capture on `route`, or to null when no correction applies.
export const load_compensation = async ({ method, route, files, directories, run_task, signal }) => {
  if (method !== 'tone') return null
  const { compensationIrFile } = identify_tone_device(route)
  if (compensationIrFile === null) return null

  const path = `${directories.assets}/${compensationIrFile}`
  const { channels } = await read_audio_file({ files, path, run_task, signal })
  return channels[0]
}

// An absent or damaged value counts as empty: every tone capture rebuilds the profile of its device.
const parse_profiles = (text) => {
  const { profiles } = parse_json_object(text)
  return Array.isArray(profiles) ? profiles.filter((profile) => typeof profile?.id === 'string') : []
}

export const save_device_profile = async ({ storage, route, latency_frames }) => {
  const profile = { ...identify_tone_device(route), latencySamples: latency_frames }
  const values = await storage.get_many({ keys: [STORAGE_KEY] })
  const other_profiles = parse_profiles(values[STORAGE_KEY]).filter(({ id }) => id !== profile.id)
  const text = JSON.stringify({ formatVersion: FORMAT_VERSION, profiles: [...other_profiles, profile] })
  await storage.set_many({ entries: { [STORAGE_KEY]: text } })
}
