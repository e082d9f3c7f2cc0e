// Sample rooms for the storage scenarios and the library benchmark, written by the shipping code.

import { create_draft } from '#core/rooms/draft.js'
import { get_json_path, get_wav_path, write_room_files } from '#core/rooms/room-files.js'
import { run_task } from '#dev/run-steps.js'

import { run_steps } from './run-steps.js'
import { create_room } from './simulation/room.js'

const NEWEST_CREATED_MS = Date.parse('2025-10-18T16:20:00Z')
const CREATION_INTERVAL_MS = 7 * 60 * 60 * 1000

const TONE = { source: 'tone', input_device: 'iPhone Microphone', output_device: 'Speaker', corrected: true }
const USB_TONE = { source: 'tone', input_device: 'USB Audio Interface', output_device: 'USB Audio Interface' }
const CLAP = { source: 'clap', input_device: 'iPhone Microphone' }
const IMPORT = { source: 'import' }

// Newest first.
const SAMPLE_ROOMS = [
  { name: 'Stairwell', rt60_sec: 1.7, origin: TONE },
  { name: 'Tiled bathroom', rt60_sec: 0.8, origin: TONE },
  { name: 'Canal underpass', rt60_sec: 1.3, origin: CLAP },
  { name: 'Spring tank', rt60_sec: 0.9, origin: IMPORT, channel_count: 1 },
  { name: 'Multi-storey car park, level 3 west ramp', rt60_sec: 2.6, origin: CLAP },
  { name: 'Drum room', rt60_sec: 0.45, origin: USB_TONE },
  { name: 'Église Saint-Étienne', rt60_sec: 3.4, origin: IMPORT },
  { name: '地下鉄のホーム', rt60_sec: 1.5, origin: CLAP },
  { name: 'Kitchen', rt60_sec: 0.35, origin: TONE },
  { name: 'Большой зал', rt60_sec: 1.8, origin: IMPORT },
  { name: 'حمام قديم', rt60_sec: 0.7, origin: TONE },
  { name: 'Vocal booth 🎙️', rt60_sec: 0.2, origin: USB_TONE }
]

const get_sample_id = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`
const get_creation_time = (index) => new Date(NEWEST_CREATED_MS - index * CREATION_INTERVAL_MS).toISOString()

const write_sample_room = ({ files, directory, index }) => {
  const { name, rt60_sec, origin, channel_count = 2 } = SAMPLE_ROOMS[index]
  const channels = create_room({ seed: index + 1, rt60_sec }).reflections.slice(0, channel_count)
  const draft = run_steps(create_draft({ channels, ...origin }))
  const id = get_sample_id(index)
  return write_room_files({ files, directory, run_task, draft, id, name, created_at: get_creation_time(index) })
}

// Fills the indexes from `originals.length` to `room_count` with numbered copies of `originals`.
export const write_room_copies = async ({ files, directory, originals, room_count }) => {
  for (let index = originals.length; index < room_count; index++) {
    const original = originals[index % originals.length]
    const id = get_sample_id(index)
    const name = `${original.name.split(',')[0]} ${index}`
    const room = { ...original, id, name, fileName: `${id}.wav`, createdAt: get_creation_time(index) }
    await files.copy_file({
      source_path: get_wav_path({ directory, id: original.id }),
      destination_path: get_wav_path({ directory, id })
    })
    await files.write_text({ path: get_json_path({ directory, id }), text: JSON.stringify(room) })
  }
}

// Resolves to the rooms that are not copies.
export const write_sample_library = async ({ files, directory, room_count }) => {
  await files.make_directory({ path: directory })
  const originals = []
  for (let index = 0; index < Math.min(room_count, SAMPLE_ROOMS.length); index++) {
    originals.push(await write_sample_room({ files, directory, index }))
  }
  await write_room_copies({ files, directory, originals, room_count })
  return originals
}
