// `platform.files` in memory, for Node, a browser and Hermes. Like a real file system, it rejects a write into a
// directory that does not exist, and any write under the assets directory.

import { sha256 } from '@noble/hashes/sha2'
import { bytesToHex, concatBytes } from '@noble/hashes/utils'

import { create_file_error } from './faults.js'

const DIRECTORIES = Object.freeze({ shared: '/shared', private: '/private', cache: '/cache', assets: '/assets' })
const ASSETS_PREFIX = `${DIRECTORIES.assets}/`

const get_parent_path = (path) => path.slice(0, path.lastIndexOf('/'))

// A file's content is `{ text }` or `{ chunks }`. Text stays a string, because Hermes 0.12 has no text codecs.
const create_text_content = (text) => ({ text, byte_count: unescape(encodeURIComponent(text)).length })
const create_binary_content = (chunks) => ({ chunks, byte_count: chunks.reduce((sum, { length }) => sum + length, 0) })
const get_chunks = (content) => content.chunks ?? [new TextEncoder().encode(content.text)]

const get_bytes = (content) => {
  if (content.chunks?.length > 1) content.chunks = [concatBytes(...content.chunks)]
  return get_chunks(content)[0]
}

// `assets` maps a path relative to assets/ to a function that loads its bytes. `entries` maps an absolute path to
// `{ content, modified_ms }`; pass one in to restore or to inspect the stored files.
export const create_memory_files = ({ assets = {}, entries = new Map() } = {}) => {
  const directory_paths = new Set([DIRECTORIES.shared, DIRECTORIES.private, DIRECTORIES.cache])
  const asset_entries = new Map()

  const add_directory = (path) => {
    for (let ancestor = path; ancestor !== ''; ancestor = get_parent_path(ancestor)) directory_paths.add(ancestor)
  }
  for (const path of entries.keys()) add_directory(get_parent_path(path))

  const find_entry = async (path) => {
    if (!path.startsWith(ASSETS_PREFIX)) return entries.get(path)
    const load_bytes = assets[path.slice(ASSETS_PREFIX.length)]
    if (load_bytes && !asset_entries.has(path)) {
      asset_entries.set(path, { content: create_binary_content([await load_bytes()]), modified_ms: 0 })
    }
    return asset_entries.get(path)
  }

  const read_content = async (path) => {
    const entry = await find_entry(path)
    if (!entry) throw create_file_error({ code: 'ENOENT', path })
    return entry.content
  }

  const write_content = (path, content) => {
    if (path.startsWith(ASSETS_PREFIX)) throw create_file_error({ code: 'EROFS', path })
    if (!directory_paths.has(get_parent_path(path))) throw create_file_error({ code: 'ENOENT', path })
    entries.set(path, { content, modified_ms: Date.now() })
  }

  const list_assets = (path) => Object.keys(assets)
    .filter((asset_path) => get_parent_path(ASSETS_PREFIX + asset_path) === path)
    .map((asset_path) => ({ name: asset_path.split('/').pop(), byte_count: 0, modified_ms: 0 }))

  return {
    get_directories: async () => DIRECTORIES,
    make_directory: async ({ path }) => add_directory(path),
    list_directory: async ({ path }) => {
      if (path.startsWith(ASSETS_PREFIX)) return list_assets(path)
      if (!directory_paths.has(path)) throw create_file_error({ code: 'ENOENT', path })
      const listing = []
      entries.forEach(({ content, modified_ms }, file_path) => {
        if (get_parent_path(file_path) !== path) return
        listing.push({ name: file_path.slice(path.length + 1), byte_count: content.byte_count, modified_ms })
      })
      return listing
    },
    get_file_info: async ({ path }) => {
      const entry = await find_entry(path)
      return entry ? { byte_count: entry.content.byte_count, modified_ms: entry.modified_ms } : null
    },
    read_text: async ({ path }) => {
      const content = await read_content(path)
      return content.text ?? new TextDecoder().decode(get_bytes(content))
    },
    read_range: async ({ path, offset, byte_count }) =>
      get_bytes(await read_content(path)).slice(offset, offset + byte_count),
    write_text: async ({ path, text }) => write_content(path, create_text_content(text)),
    write_bytes: async ({ path, bytes }) => write_content(path, create_binary_content([new Uint8Array(bytes)])),
    append_bytes: async ({ path, bytes }) => {
      const chunks = entries.has(path) ? get_chunks(entries.get(path).content) : []
      write_content(path, create_binary_content([...chunks, new Uint8Array(bytes)]))
    },
    copy_file: async ({ source_path, destination_path }) =>
      write_content(destination_path, await read_content(source_path)),
    replace_file: async ({ source_path, destination_path }) => {
      write_content(destination_path, await read_content(source_path))
      entries.delete(source_path)
    },
    remove: async ({ path }) => {
      entries.delete(path)
      if (!directory_paths.delete(path)) return
      for (const collection of [entries, directory_paths]) {
        for (const child_path of collection.keys()) {
          if (child_path.startsWith(`${path}/`)) collection.delete(child_path)
        }
      }
    },
    hash_file: async ({ path }) => bytesToHex(sha256(get_bytes(await read_content(path))))
  }
}
