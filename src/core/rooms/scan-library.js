// Reconciles the rooms directory with the index at launch. It reads no WAV, and only those JSON files that changed
// since they were indexed. What needs repair is reported, not repaired, so that the list can appear first.

import { TEMPORARY_SUFFIX, get_temporary_path } from '#core/storage/atomic-write.js'
import { read_json_object } from '#core/storage/read-json.js'

import { process_in_batches } from './batches.js'
import { get_json_path } from './room-files.js'
import { is_newer_format, is_valid_room } from './room-format.js'
import { create_index_entry, is_entry_current } from './room-index.js'
import { sort_newest_first } from './sort-rooms.js'

// Groups the listing by room: a map from id to { id, wav_info, json_info }, where either file may be absent.
const group_listing = async ({ listing, run_task }) => {
  const file_pairs = new Map()
  const temporary_names = new Set()

  const add_file = (file_info) => {
    const { name } = file_info
    const dot_index = name.lastIndexOf('.')
    const id = name.slice(0, dot_index)
    const extension = name.slice(dot_index)
    if (extension === TEMPORARY_SUFFIX) temporary_names.add(name)
    if (name[0] === '.' || (extension !== '.wav' && extension !== '.json')) return

    const file_pair = file_pairs.get(id) ?? { id, wav_info: null, json_info: null }
    file_pair[extension === '.wav' ? 'wav_info' : 'json_info'] = file_info
    file_pairs.set(id, file_pair)
  }

  await process_in_batches({ items: listing, run_task, process_batch: (batch) => batch.forEach(add_file) })
  return { file_pairs, temporary_names }
}

export const scan_library = async ({ files, directory, index, run_task }) => {
  const listing = await files.list_directory({ path: directory })
  const { file_pairs, temporary_names } = await group_listing({ listing, run_task })
  const scan = {
    rooms: [],
    missing_audio_ids: [],
    temporary_names,
    // Listed from the index, because their JSON is absent or damaged.
    restored_rooms: [],
    // Listed from their temporary JSON, because their save stopped between its two renames.
    uncommitted_ids: [],
    // Rooms whose delete was interrupted.
    deleted_ids: [],
    // WAV files without any valid JSON.
    orphan_ids: [],
    new_index_entries: [],
    stale_index_ids: []
  }

  const add_room = ({ room, wav_info }) => {
    scan.rooms.push(room)
    if (!wav_info?.byte_count) scan.missing_audio_ids.push(room.id)
  }

  const scan_lone_wav = async ({ id, wav_info }) => {
    const fields = await read_json_object({ files, path: get_temporary_path(get_json_path({ directory, id })) })
    if (is_valid_room({ fields, id })) {
      add_room({ room: fields, wav_info })
      scan.uncommitted_ids.push(id)
      temporary_names.delete(get_temporary_path(`${id}.json`))
    } else {
      scan.orphan_ids.push(id)
    }
  }

  const scan_unindexed_room = async ({ id, wav_info, json_info, entry }) => {
    const fields = json_info ? await read_json_object({ files, path: get_json_path({ directory, id }) }) : {}
    if (is_valid_room({ fields, id })) {
      add_room({ room: fields, wav_info })
      scan.new_index_entries.push(create_index_entry({ room: fields, json_info }))
    } else if (fields.deleted === true) {
      scan.deleted_ids.push(id)
    } else if (is_newer_format(fields)) {
      // Not damage: the room stays untouched for the release that wrote it.
    } else if (entry) {
      add_room({ room: entry.room, wav_info })
      scan.restored_rooms.push(entry.room)
    } else if (wav_info) {
      await scan_lone_wav({ id, wav_info })
    }
  }

  const scan_batch = async (batch) => {
    const entries = await index.read_entries(batch.map(({ id }) => id))
    const file_reads = []
    batch.forEach(({ id, wav_info, json_info }, batch_index) => {
      const entry = entries[batch_index]
      if (entry && json_info && is_entry_current({ entry, json_info })) add_room({ room: entry.room, wav_info })
      else file_reads.push(scan_unindexed_room({ id, wav_info, json_info, entry }))
    })
    await Promise.all(file_reads)
  }

  await process_in_batches({ items: Array.from(file_pairs.values()), run_task, process_batch: scan_batch })
  await process_in_batches({
    items: await index.read_ids(),
    run_task,
    process_batch: (ids) => scan.stale_index_ids.push(...ids.filter((id) => !file_pairs.has(id)))
  })
  return { ...scan, rooms: await run_task({ steps: sort_newest_first(scan.rooms) }) }
}
