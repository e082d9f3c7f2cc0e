// The room index: a copy of each room's JSON in key-value storage, with the size and modification time of the file it
// came from. It saves one file read per room at launch, and restores a JSON that is damaged. The files are
// authoritative, so an index that cannot be read or written loses nothing: no function here rejects.

import { parse_json_object } from '#core/storage/read-json.js'

import { is_valid_room } from './room-format.js'

const KEY_PREFIX = 'room:'

const get_key = (id) => KEY_PREFIX + id

export const create_index_entry = ({ room, json_info }) =>
  ({ modifiedMs: json_info.modified_ms, byteCount: json_info.byte_count, room })

export const is_entry_current = ({ entry, json_info }) =>
  entry.modifiedMs === json_info.modified_ms && entry.byteCount === json_info.byte_count

export const create_room_index = ({ storage, on_write_error }) => {
  const read_ids = async () => {
    const keys = await storage.get_all_keys().catch(() => [])
    return keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length))
  }

  // Resolves to one entry per id, or null where there is no valid one.
  const read_entries = async (ids) => {
    const keys = ids.map(get_key)
    const values = await storage.get_many({ keys }).catch(() => ({}))
    return ids.map((id, index) => {
      const entry = parse_json_object(values[keys[index]] ?? '{}')
      return is_valid_room({ fields: entry.room, id }) ? entry : null
    })
  }

  const write_entries = (entries) => storage.set_many({
    entries: Object.fromEntries(entries.map((entry) => [get_key(entry.room.id), JSON.stringify(entry)]))
  }).catch(on_write_error)

  const remove_entries = (ids) => storage.remove_many({ keys: ids.map(get_key) }).catch(on_write_error)

  return { read_ids, read_entries, write_entries, remove_entries }
}
