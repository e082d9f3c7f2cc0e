// `platform.files` over real directories, for command-line scripts.

import { createHash } from 'node:crypto'
import fs from 'node:fs/promises'

const get_file_info = async ({ path }) => {
  try {
    const { size, mtimeMs } = await fs.stat(path)
    return { byte_count: size, modified_ms: mtimeMs }
  } catch (error) {
    if (error.code === 'ENOENT') return null
    throw error
  }
}

const list_directory = async ({ path }) => {
  const entries = await fs.readdir(path, { withFileTypes: true })
  return Promise.all(entries
    .filter((entry) => entry.isFile())
    .map(async ({ name }) => ({ name, ...await get_file_info({ path: `${path}/${name}` }) })))
}

const read_range = async ({ path, offset, byte_count }) => {
  const handle = await fs.open(path)
  try {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(byte_count), 0, byte_count, offset)
    return buffer.subarray(0, bytesRead)
  } finally {
    await handle.close()
  }
}

// `directories` is what get_directories() returns; a script that passes explicit paths can leave it out.
export const create_node_files = ({ directories } = {}) => ({
  get_directories: async () => directories,
  get_file_info,
  list_directory,
  read_range,
  make_directory: ({ path }) => fs.mkdir(path, { recursive: true }),
  read_text: ({ path }) => fs.readFile(path, 'utf8'),
  write_text: ({ path, text }) => fs.writeFile(path, text),
  write_bytes: ({ path, bytes }) => fs.writeFile(path, bytes),
  append_bytes: ({ path, bytes }) => fs.appendFile(path, bytes),
  copy_file: ({ source_path, destination_path }) => fs.copyFile(source_path, destination_path),
  replace_file: ({ source_path, destination_path }) => fs.rename(source_path, destination_path),
  remove: ({ path }) => fs.rm(path, { recursive: true, force: true }),
  hash_file: async ({ path }) => createHash('sha256').update(await fs.readFile(path)).digest('hex')
})
