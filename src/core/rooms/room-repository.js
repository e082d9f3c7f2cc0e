// The user's rooms on disk, with the index kept in step. The caller runs these functions one at a time.

import { commit_temporary_file, write_json_atomically } from '#core/storage/atomic-write.js'
import { run_best_effort } from '#core/storage/storage-errors.js'

import { process_in_batches } from './batches.js'
import { get_json_path, remove_room_files, write_room_files } from './room-files.js'
import { create_index_entry } from './room-index.js'
import { scan_library } from './scan-library.js'

export const create_room_repository = ({ files, directory, index, run_task }) => {
  const write_json = (room) =>
    write_json_atomically({ files, path: get_json_path({ directory, id: room.id }), value: room })

  const index_room = (room) => run_best_effort(async () => {
    const json_info = await files.get_file_info({ path: get_json_path({ directory, id: room.id }) })
    await index.write_entries([create_index_entry({ room, json_info })])
  })

  const scan_rooms = async () => {
    await files.make_directory({ path: directory })
    return scan_library({ files, directory, index, run_task })
  }

  const insert_room = async ({ draft, encoded_wav_path, id, name }) => {
    try {
      const created_at = new Date().toISOString()
      const room = await write_room_files({ files, directory, run_task, draft, encoded_wav_path, id, name, created_at })
      await index_room(room)
      return room
    } catch (error) {
      await run_best_effort(() => remove_room_files({ files, directory, id }))
      throw error
    }
  }

  // The index entry is removed first. Modification times can be as coarse as one second, so an outdated entry could
  // otherwise pass for the new file.
  const update_room = async (room) => {
    await index.remove_entries([room.id])
    await write_json(room)
    await index_room(room)
  }

  const delete_room = async (room) => {
    await index.remove_entries([room.id])
    // Deleting is how the user frees a full disk, so it goes ahead even if `deleted` cannot be written.
    const is_marked_deleted = await run_best_effort(() => write_json({ ...room, deleted: true }))
    try {
      await remove_room_files({ files, directory, id: room.id })
    } catch (error) {
      if (!is_marked_deleted) throw error
    }
  }

  // Whatever fails here is found again by the next scan.
  const repair_files = async (scan) => {
    for (const id of scan.uncommitted_ids) {
      await run_best_effort(() => commit_temporary_file({ files, path: get_json_path({ directory, id }) }))
    }
    for (const name of scan.temporary_names) await run_best_effort(() => files.remove({ path: `${directory}/${name}` }))
    for (const id of scan.deleted_ids) await run_best_effort(() => remove_room_files({ files, directory, id }))
    for (const room of scan.restored_rooms) await run_best_effort(() => write_json(room).then(() => index_room(room)))
    await process_in_batches({ items: scan.stale_index_ids, run_task, process_batch: index.remove_entries })
    await process_in_batches({ items: scan.new_index_entries, run_task, process_batch: index.write_entries })
  }

  return { scan_rooms, insert_room, update_room, delete_room, repair_files }
}
