// `platform.files` and `platform.storage` for the browser preview: the in-memory stand-ins, mirrored to IndexedDB so
// that rooms and settings survive a reload.

import { createStore, delMany, entries as read_entries, keys as read_keys, set, setMany } from 'idb-keyval'

import { create_memory_files } from './memory-files.js'
import { create_memory_storage } from './memory-storage.js'

const ASSETS_PREFIX = '../../assets/'
const ASSET_URLS = import.meta.glob('../../assets/**/*.{wav,json}', { query: '?url', import: 'default', eager: true })

export const BROWSER_ASSETS = Object.fromEntries(Object.entries(ASSET_URLS).map(([path, url]) => [
  path.slice(ASSETS_PREFIX.length),
  async () => new Uint8Array(await (await fetch(url)).arrayBuffer())
]))

// Every file that the app means to keep is renamed into position, so only renames and removals are mirrored.
export const create_browser_files = async () => {
  const database = createStore('afterroom-files', 'files')
  const entries = new Map(await read_entries(database))
  const files = create_memory_files({ assets: BROWSER_ASSETS, entries })
  return {
    ...files,
    replace_file: async ({ source_path, destination_path }) => {
      await files.replace_file({ source_path, destination_path })
      await set(destination_path, entries.get(destination_path), database)
      await delMany([source_path], database)
    },
    remove: async ({ path }) => {
      await files.remove({ path })
      const stored_paths = await read_keys(database)
      await delMany(stored_paths.filter((stored_path) => `${stored_path}/`.startsWith(`${path}/`)), database)
    }
  }
}

export const create_browser_storage = async () => {
  const database = createStore('afterroom-storage', 'values')
  const storage = create_memory_storage({ values: new Map(await read_entries(database)) })
  return {
    ...storage,
    set_many: async ({ entries }) => {
      await setMany(Object.entries(entries), database)
      await storage.set_many({ entries })
    },
    remove_many: async ({ keys }) => {
      await delMany(keys, database)
      await storage.remove_many({ keys })
    }
  }
}
