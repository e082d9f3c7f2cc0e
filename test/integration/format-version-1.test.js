// test/fixtures/format-version-1 is what version 1 leaves on a phone. Every later release must pass these tests
// without a change to those files.

import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { create_review_store } from '#core/rooms/review-store.js'
import { create_room_store } from '#core/rooms/room-store.js'
import { create_settings_store } from '#core/settings/settings-store.js'
import { run_task } from '#dev/run-steps.js'
import { create_memory_storage } from '#dev/stand-ins/memory-storage.js'
import { create_node_files } from '#dev/stand-ins/node-files.js'

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/format-version-1')
const ROOM_ID = '376e213e-4404-4e23-a4fd-3fde2b1ff30d'
const ROOM_JSON_PATH = `shared/rooms/${ROOM_ID}.json`

const read_fixture = (path) => JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, path), 'utf8'))

let directory
let dependencies

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'afterroom-format-'))
  cpSync(FIXTURE_DIRECTORY, directory, { recursive: true })
  dependencies = {
    files: create_node_files(),
    storage: create_memory_storage({ values: new Map(Object.entries(read_fixture('storage.json'))) }),
    directories: {
      shared: `${directory}/shared`, private: `${directory}/private`, assets: join(__dirname, '../../assets')
    },
    run_task,
    notify_rooms_changed: async () => {}
  }
})

afterEach(() => rmSync(directory, { recursive: true }))

const open_room_store = async () => {
  const room_store = create_room_store(dependencies)
  await room_store.open()
  await room_store.wait_for_repairs()
  return room_store
}

test('the room opens with every field, and needs no recovery', async () => {
  await dependencies.storage.remove_many({ keys: [`room:${ROOM_ID}`] })
  const room_store = await open_room_store()
  expect(room_store.find_room(ROOM_ID)).toMatchObject(read_fixture(ROOM_JSON_PATH))
  expect(room_store.store.getState().recovered_count).toBe(0)
})

test("the room's audio opens", async () => {
  const channels = await (await open_room_store()).read_channels({ id: ROOM_ID })
  expect(channels.map((samples) => samples.length)).toEqual([4800, 4800])
})

test('the index entry restores the room', async () => {
  rmSync(join(directory, ROOM_JSON_PATH))
  expect((await open_room_store()).find_room(ROOM_ID)).toMatchObject(read_fixture(ROOM_JSON_PATH))
})

test('the settings open', async () => {
  const { open, store } = create_settings_store(dependencies)
  await open()
  expect(store.getState()).toMatchObject({ theme: 'dark', accent: 'teal', lastMethod: 'clap' })
})

describe('the capture that waited in Review', () => {
  const { id, metadata, warnings } = read_fixture('private/pending/capture.json')
  let review_store

  beforeEach(async () => {
    review_store = create_review_store({ ...dependencies, room_store: await open_room_store() })
    await review_store.open()
  })

  test('opens with its warnings', () => {
    expect(review_store.store.getState().draft.warnings).toEqual(warnings)
  })

  test('is saved with every field', async () => {
    expect(await review_store.save()).toMatchObject({ ...metadata, id, name: 'Cellar' })
  })
})
