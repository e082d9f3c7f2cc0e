// Settings, kept in key-value storage. The theme and accent are copied to appearance.json in the shared container,
// because the plug-in cannot read that storage.

import limit_concurrency from 'p-limit'
import { createStore } from 'zustand/vanilla'

import { write_json_atomically } from '#core/storage/atomic-write.js'
import { parse_json_object, read_json_object } from '#core/storage/read-json.js'
import { create_storage_error, run_best_effort } from '#core/storage/storage-errors.js'

const THEMES = ['system', 'light', 'dark']
export const ACCENTS = ['blue', 'teal', 'green', 'amber', 'orange', 'red', 'violet']

const FORMAT_VERSION = 1
const SETTINGS_KEY = 'settings'
export const DEFAULT_SETTINGS = { theme: 'system', accent: 'orange', lastMethod: 'tone' }
const ALLOWED_VALUES = new Map([['theme', THEMES], ['accent', ACCENTS], ['lastMethod', ['tone', 'clap']]])

const is_valid_setting = ([field, value]) => ALLOWED_VALUES.get(field)?.includes(value)

export const create_settings_store = ({ storage, files, directories, notify_rooms_changed }) => {
  const store = createStore(() => DEFAULT_SETTINGS)
  const enqueue_write = limit_concurrency(1)
  // Everything changed since launch, so that the next write also stores a change whose own write failed.
  const changed_settings = {}

  const read_settings = () =>
    storage.get_many({ keys: [SETTINGS_KEY] }).then((values) => parse_json_object(values[SETTINGS_KEY]), () => ({}))

  // Merging into the stored value keeps the fields and values that only a later release understands.
  const write_settings = async () => {
    const stored_settings = await read_settings()
    const settings = { formatVersion: FORMAT_VERSION, ...store.getState(), ...stored_settings, ...changed_settings }
    await storage.set_many({ entries: { [SETTINGS_KEY]: JSON.stringify(settings) } })
  }

  const sync_appearance = async () => {
    const { theme, accent } = store.getState()
    const path = `${directories.shared}/appearance.json`
    const appearance = await read_json_object({ files, path })
    if (appearance.theme === theme && appearance.accent === accent) return
    await write_json_atomically({ files, path, value: { formatVersion: FORMAT_VERSION, theme, accent } })
    await run_best_effort(notify_rooms_changed)
  }

  const open = () => enqueue_write(async () => {
    const stored_settings = Object.fromEntries(Object.entries(await read_settings()).filter(is_valid_setting))
    store.setState({ ...stored_settings, ...changed_settings })
    await run_best_effort(sync_appearance)
  })

  const update = async (changes) => {
    if (!Object.entries(changes).every(is_valid_setting)) {
      throw new RangeError(`changes holds an unknown field or value: ${JSON.stringify(changes)}`)
    }
    Object.assign(changed_settings, changes)
    store.setState(changes)
    try {
      await enqueue_write(write_settings)
      if (changes.theme || changes.accent) await enqueue_write(sync_appearance)
    } catch (cause) {
      const detail = 'It applies until you close Afterroom. Choose it again to keep it.'
      throw create_storage_error({ message: 'The setting couldn’t be saved', detail, cause })
    }
  }

  return { store, open, update }
}
