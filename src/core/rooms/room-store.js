// RoomStore: the list of rooms that views read, and every change to it. Changes run one at a time, in the order they
// were requested. A failure rejects with a UserError.

import limit_concurrency from 'p-limit'
import { createStore } from 'zustand/vanilla'

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { CancelledError, create_user_error } from '#core/errors.js'
import { create_storage_error, run_best_effort } from '#core/storage/storage-errors.js'

import { recover_room } from './recover-room.js'
import { ROOM_FAILURES } from './room-failures.js'
import { get_rooms_directory, get_wav_path } from './room-files.js'
import { get_metadata } from './room-format.js'
import { create_room_index } from './room-index.js'
import { get_default_name, get_unique_name, normalise_name } from './room-names.js'
import { create_room_repository } from './room-repository.js'
import { is_starter, read_starter_rooms } from './starter-rooms.js'

export const create_room_store = ({ files, storage, directories, run_task, create_uuid, notify_rooms_changed }) => {
  // `rooms` holds the starters, then the user's rooms, newest first.
  const store = createStore(() => ({ rooms: [], missing_audio_ids: [], recovered_count: 0, index_error: null }))
  const starter_directory = `${directories.assets}/rooms`
  const directory = get_rooms_directory(directories)
  const enqueue_change = limit_concurrency(1)
  // Rooms whose JSON on disk is behind the list, by id.
  const unwritten_rooms = new Map()
  let repairs = Promise.resolve()

  const report_index_error = (cause) =>
    store.setState({ index_error: create_storage_error({ ...ROOM_FAILURES.index, cause }) })
  const index = create_room_index({ storage, on_write_error: report_index_error })
  const repository = create_room_repository({ files, directory, index, run_task })

  const get_rooms = () => store.getState().rooms
  const find_room = (id) => get_rooms().find((room) => room.id === id)
  const get_other_rooms = (id) => get_rooms().filter((room) => room.id !== id)

  const get_room = (id) => {
    const room = find_room(id)
    if (!room) throw create_user_error(ROOM_FAILURES.not_found)
    return room
  }

  const resolve_name = ({ id, name }) => {
    const normalised_name = normalise_name(name)
    if (normalised_name === '') throw create_user_error(ROOM_FAILURES.empty_name)
    return get_unique_name({ name: normalised_name, rooms: get_other_rooms(id) })
  }

  const list_room = (room) => {
    const rooms = get_rooms().slice()
    const older_index = rooms.findIndex((other) => !is_starter(other) && other.createdAt <= room.createdAt)
    rooms.splice(older_index === -1 ? rooms.length : older_index, 0, room)
    store.setState({ rooms })
    return room
  }

  const write_room = async (room) => {
    unwritten_rooms.set(room.id, room)
    await repository.update_room(room)
    unwritten_rooms.delete(room.id)
    return room
  }

  const run_change = ({ failure, change }) => enqueue_change(async () => {
    const result = await change().catch((cause) => { throw create_storage_error({ ...failure, cause }) })
    for (const room of unwritten_rooms.values()) await run_best_effort(() => write_room(room))
    await run_best_effort(notify_rooms_changed)
    return result
  })

  // The analysis runs outside the queue, so that it does not delay the user's changes.
  const recover_orphan = async (id) => {
    const recovered_room = await recover_room({ files, directory, id, run_task })
    const change = async () => {
      if (find_room(id)) return
      const room = list_room({ ...recovered_room, name: resolve_name(recovered_room) })
      store.setState(({ recovered_count }) => ({ recovered_count: recovered_count + 1 }))
      await write_room(room)
    }
    await run_change({ failure: ROOM_FAILURES.save, change })
  }

  const repair_library = async (scan) => {
    await run_change({ failure: ROOM_FAILURES.open, change: () => repository.repair_files(scan) })
    for (const id of scan.orphan_ids) await run_best_effort(() => recover_orphan(id))
  }

  // Resolves as soon as the rooms are listed. Repairs and recovery continue in the background.
  const open = () => enqueue_change(async () => {
    try {
      const starters = await read_starter_rooms({ files, directory: starter_directory })
      const scan = await repository.scan_rooms()
      store.setState({ rooms: starters.concat(scan.rooms), missing_audio_ids: scan.missing_audio_ids })
      repairs = repair_library(scan)
    } catch (cause) {
      throw create_storage_error({ ...ROOM_FAILURES.open, cause })
    }
  })

  // Resolves to the path of the room's WAV, after checking that the file is still there.
  const locate_audio = async ({ id }) => {
    const path = get_wav_path({ directory: is_starter(get_room(id)) ? starter_directory : directory, id })
    const wav_info = await files.get_file_info({ path })
    if (wav_info?.byte_count > 0) return path
    store.setState(({ missing_audio_ids }) => ({ missing_audio_ids: [...new Set([...missing_audio_ids, id])] }))
    throw create_user_error(ROOM_FAILURES.missing_audio)
  }

  const read_channels = async ({ id, signal }) => {
    const failure = ROOM_FAILURES.unreadable_audio
    const path = await locate_audio({ id }).catch((cause) => { throw create_storage_error({ ...failure, cause }) })
    try {
      return (await read_audio_file({ files, path, run_task, signal })).channels
    } catch (cause) {
      throw cause instanceof CancelledError ? cause : create_user_error({ ...failure, cause })
    }
  }

  // A caller that may repeat a save passes an `id` from create_room_id(): the same id is saved only once.
  // `encoded_wav_path` is optional: see write_room_files().
  const save_room = ({ draft, name, id = create_uuid(), encoded_wav_path }) => run_change({
    failure: ROOM_FAILURES.save,
    change: async () => find_room(id) ??
      list_room(await repository.insert_room({ draft, encoded_wav_path, id, name: resolve_name({ id, name }) }))
  })

  // If the write fails, the list keeps the new name, and the next change that succeeds writes it.
  const rename_room = ({ id, name }) => run_change({
    failure: ROOM_FAILURES.rename,
    change: async () => {
      const renamed_room = { ...get_room(id), name: resolve_name({ id, name }) }
      if (is_starter(renamed_room)) throw create_user_error(ROOM_FAILURES.starter)
      store.setState({ rooms: get_rooms().map((room) => room.id === id ? renamed_room : room) })
      return write_room(renamed_room)
    }
  })

  const duplicate_room = ({ id }) => run_change({
    failure: ROOM_FAILURES.duplicate,
    change: async () => {
      const original = get_room(id)
      const source = is_starter(original) ? 'import' : original.source
      return list_room(await repository.insert_room({
        id: create_uuid(),
        name: get_unique_name({ name: original.name, rooms: get_rooms() }),
        draft: { metadata: { ...get_metadata(original), source } },
        encoded_wav_path: await locate_audio({ id })
      }))
    }
  })

  const delete_room = ({ id }) => run_change({
    failure: ROOM_FAILURES.delete,
    change: async () => {
      const room = find_room(id)
      if (!room) return
      if (is_starter(room)) throw create_user_error(ROOM_FAILURES.starter)
      await repository.delete_room(room)
      unwritten_rooms.delete(id)
      const missing_audio_ids = store.getState().missing_audio_ids.filter((missing_id) => missing_id !== id)
      store.setState({ rooms: get_other_rooms(id), missing_audio_ids })
    }
  })

  return {
    store,
    open,
    wait_for_repairs: () => repairs,
    create_room_id: create_uuid,
    get_default_name: () => get_default_name({ rooms: get_rooms() }),
    find_room,
    locate_audio,
    read_channels,
    save_room,
    rename_room,
    duplicate_room,
    delete_room
  }
}
