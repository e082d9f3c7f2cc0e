// The real library services over in-memory files and storage. A device outlives its services: launch_library() on the
// same device again is a restart of the app.

import { randomUUID } from 'node:crypto'

import { create_draft } from '#core/rooms/draft.js'
import { create_importer } from '#core/rooms/importer.js'
import { create_review_store } from '#core/rooms/review-store.js'
import { create_room_store } from '#core/rooms/room-store.js'
import { run_steps, run_task } from '#dev/run-steps.js'
import { inject_faults } from '#dev/stand-ins/faults.js'
import { create_memory_files } from '#dev/stand-ins/memory-files.js'
import { create_memory_storage } from '#dev/stand-ins/memory-storage.js'

import { REPOSITORY_ASSETS } from './repository-assets.js'
import { create_decay } from './signals.js'

export const create_device = ({ assets = REPOSITORY_ASSETS } = {}) =>
  ({ files: create_memory_files({ assets }), storage: create_memory_storage() })

export const create_test_draft = ({ seed = 1, channel_count = 2, ...options } = {}) => {
  const channels = Array.from({ length: channel_count }, (_, index) =>
    create_decay({ rt60_sec: 0.1, duration_sec: 0.1, seed: 2 * seed + index }))
  return run_steps(create_draft({ channels, source: 'tone', ...options }))
}

// Creates the services without opening them. `set_fault(get_error)` is as for inject_faults(), and null clears it.
// `calls` records every call to files and storage.
export const create_library = ({ device = create_device() } = {}) => {
  const calls = []
  let get_fault = null
  const get_error = (call) => {
    calls.push(call)
    return get_fault?.(call)
  }
  const dependencies = {
    files: inject_faults({ target: device.files, get_error }),
    storage: inject_faults({ target: device.storage, get_error }),
    directories: { shared: '/shared', private: '/private', cache: '/cache', assets: '/assets' },
    run_task,
    notify_rooms_changed: jest.fn()
  }
  const room_store = create_room_store({ ...dependencies, create_uuid: randomUUID })
  const review_store = create_review_store({ ...dependencies, room_store })
  return {
    ...dependencies,
    device,
    calls,
    room_store,
    review_store,
    importer: create_importer({ ...dependencies, room_store, review_store }),
    set_fault: (get_next_fault) => { get_fault = get_next_fault },
    get_user_rooms: () => room_store.store.getState().rooms.filter((room) => room.source !== 'starter'),
    save_room: (name, options) => room_store.save_room({ draft: create_test_draft(options), name }),
    list_names: async (path) => (await device.files.list_directory({ path })).map(({ name }) => name).sort(),
    read_json: async (path) => JSON.parse(await device.files.read_text({ path })),
    read_bytes: (path) => device.files.read_range({ path, offset: 0, byte_count: Infinity })
  }
}

export const launch_library = async ({ device } = {}) => {
  const library = create_library({ device })
  await library.room_store.open()
  await library.review_store.open()
  await library.room_store.wait_for_repairs()
  return library
}

export const get_names = (rooms) => rooms.map((room) => room.name)

export const fail_operation = (failing_operation) => ({ operation }) =>
  operation === failing_operation && new Error(`${operation} failed`)
