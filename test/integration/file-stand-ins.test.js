// The library's tests rely on the in-memory files behaving like a real file system, so both run the same tests.

import { mkdtempSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { create_memory_files } from '#dev/stand-ins/memory-files.js'
import { create_node_files } from '#dev/stand-ins/node-files.js'

describe.each([
  ['in-memory files', create_memory_files(), () => '/cache/test'],
  ['Node files', create_node_files(), () => mkdtempSync(join(tmpdir(), 'afterroom-files-'))]
])('%s', (_, files, create_directory_path) => {
  let directory
  let path

  beforeEach(async () => {
    directory = create_directory_path()
    path = `${directory}/file`
    await files.make_directory({ path: `${directory}/child` })
    await files.write_bytes({ path, bytes: Uint8Array.of(97) })
    await files.append_bytes({ path, bytes: Uint8Array.of(98, 99) })
  })

  afterEach(() => files.remove({ path: directory }))

  test('hash "abc" as in FIPS 180-2', async () => {
    expect(await files.hash_file({ path })).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad')
  })

  test('end a range at the end of the file', async () => {
    expect([...await files.read_range({ path, offset: 1, byte_count: 10 })]).toEqual([98, 99])
  })

  test('list only files, with their size in UTF-8', async () => {
    await files.write_text({ path, text: 'é🎸' })
    const { modified_ms } = await files.get_file_info({ path })
    expect(await files.list_directory({ path: directory })).toEqual([{ name: 'file', byte_count: 6, modified_ms }])
  })

  test('rename over an existing file', async () => {
    const destination_path = `${directory}/other`
    await files.write_text({ path: destination_path, text: 'old' })
    await files.replace_file({ source_path: path, destination_path })
    expect(await files.read_text({ path: destination_path })).toBe('abc')
    expect(await files.get_file_info({ path })).toBeNull()
  })

  test('refuse a write into a removed directory', async () => {
    await files.remove({ path: directory })
    const write = files.write_text({ path: `${directory}/child/file`, text: '' })
    await expect(write).rejects.toMatchObject({ code: 'ENOENT' })
  })
})
