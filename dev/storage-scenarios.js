// The storage states that `?scenario=` selects, for the preview, screenshots and screen tests. Each one lives in
// memory, so none of them touches the rooms saved in the ordinary preview.

import { get_json_path, get_rooms_directory, get_wav_path } from '#core/rooms/room-files.js'

import { write_sample_library } from './sample-library.js'
import { create_file_error, get_full_disk_error, inject_faults } from './stand-ins/faults.js'
import { create_memory_files } from './stand-ins/memory-files.js'
import { create_memory_storage } from './stand-ins/memory-storage.js'

// `damage_room` receives the newest sample room, "Stairwell".
export const STORAGE_SCENARIOS = {
  'filled-library': { label: '12 rooms', room_count: 12 },
  'large-library': { label: '5,000 rooms', room_count: 5000 },
  'full-disk': { label: 'Full disk', room_count: 2, get_file_error: get_full_disk_error },
  'settings-write-fails': {
    label: 'Settings cannot be written',
    get_storage_error: ({ operation }) => operation === 'set_many' && new Error('The database is read-only.')
  },
  'missing-audio': {
    label: 'A room’s WAV is gone',
    room_count: 2,
    damage_room: ({ files, directory, id }) => files.remove({ path: get_wav_path({ directory, id }) })
  },
  'damaged-json': {
    label: 'A room’s JSON is damaged',
    room_count: 2,
    damage_room: ({ files, directory, id }) =>
      files.write_text({ path: get_json_path({ directory, id }), text: '{"formatVersion":1,"id":"0000' })
  },
  'storage-unavailable': {
    label: 'Rooms cannot be opened',
    get_file_error: ({ path }) => path?.startsWith('/shared') && create_file_error({ code: 'EACCES', path })
  }
}

const get_no_error = () => null

// Resolves to `files` and `storage` for the platform object. `assets` is as for create_memory_files().
export const create_scenario_storage = async ({ name, assets }) => {
  const { room_count = 0, damage_room, get_file_error, get_storage_error } = STORAGE_SCENARIOS[name]
  const files = create_memory_files({ assets })
  const directory = get_rooms_directory(await files.get_directories())
  const rooms = await write_sample_library({ files, directory, room_count })
  await damage_room?.({ files, directory, id: rooms[0].id })
  return {
    files: inject_faults({ target: files, get_error: get_file_error ?? get_no_error }),
    storage: inject_faults({ target: create_memory_storage(), get_error: get_storage_error ?? get_no_error })
  }
}
