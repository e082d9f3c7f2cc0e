import { createHash } from 'node:crypto'

import { CancelledError } from '#core/errors.js'
import { create_test_draft, get_names, launch_library } from '#test/support/memory-room-store.js'
import { get_error_db } from '#test/support/signals.js'

const SMALL_ROOM_ID = '5a1e0c2e-7b1d-4c53-9a01-0d6f3b8e2a01'

let library
let room_store

beforeEach(async () => {
  library = await launch_library()
  room_store = library.room_store
})

afterEach(() => jest.useRealTimers())

const get_rooms_after_restart = async () => (await launch_library(library)).get_user_rooms()

test('a new library lists the five starters in order', () => {
  expect(get_names(room_store.store.getState().rooms))
    .toEqual(['Small Room', 'Live Studio', 'Stone Chamber', 'Concert Hall', 'Church'])
})

describe('save_room', () => {
  test('writes one WAV and one JSON, named by the id', async () => {
    const { id } = await library.save_room('../Stairwell')
    expect(await library.list_names('/shared/rooms')).toEqual([`${id}.json`, `${id}.wav`])
  })

  test("stores the draft's metadata, the name, the time and the SHA-256 of the WAV", async () => {
    jest.useFakeTimers({ now: Date.parse('2026-03-04T05:06:07Z') })
    const draft = create_test_draft()
    const { id } = await room_store.save_room({ draft, name: ' Stairwell ' })
    expect(await library.read_json(`/shared/rooms/${id}.json`)).toEqual({
      ...draft.metadata,
      formatVersion: 1,
      id,
      name: 'Stairwell',
      createdAt: '2026-03-04T05:06:07.000Z',
      fileName: `${id}.wav`,
      irHash: createHash('sha256').update(await library.read_bytes(`/shared/rooms/${id}.wav`)).digest('hex'),
      deleted: false
    })
  })

  test('lists the newest room directly after the starters', async () => {
    await library.save_room('Older')
    await library.save_room('Newer')
    expect(get_names(room_store.store.getState().rooms).slice(4)).toEqual(['Church', 'Newer', 'Older'])
  })

  test('keeps the order after a restart', async () => {
    jest.useFakeTimers()
    for (const name of ['B', 'C', 'A']) {
      await library.save_room(name)
      jest.advanceTimersByTime(1)
    }
    expect(get_names(await get_rooms_after_restart())).toEqual(['A', 'C', 'B'])
  })

  test('gives simultaneous saves of one name different names', async () => {
    const rooms = await Promise.all([library.save_room('Church'), library.save_room('Church')])
    expect(get_names(rooms)).toEqual(['Church 2', 'Church 3'])
  })

  test('refuses an empty name', async () => {
    await expect(library.save_room('  ')).rejects.toThrow('A name can’t be empty')
  })
})

describe('read_channels', () => {
  test('returns the saved audio to 24-bit precision', async () => {
    const draft = create_test_draft()
    const channels = await room_store.read_channels(await room_store.save_room({ draft, name: 'Hall' }))
    expect(get_error_db({ actual: channels[1], expected: draft.channels[1] })).toBeLessThan(-120)
  })

  test('can be cancelled', async () => {
    await expect(room_store.read_channels({ id: SMALL_ROOM_ID, signal: AbortSignal.abort() }))
      .rejects.toThrow(CancelledError)
  })
})

describe('rename_room', () => {
  test('changes only the name', async () => {
    const room = await library.save_room('Stairwell')
    await room_store.rename_room({ id: room.id, name: 'Stairs' })
    expect(await get_rooms_after_restart()).toEqual([{ ...room, name: 'Stairs' }])
  })

  test.each([
    ["adds no number for the room's own name", 'HALL', 'HALL'],
    ["adds a number for another room's name", 'church', 'church 2']
  ])('%s', async (_, name, expected) => {
    const { id } = await library.save_room('Hall')
    expect(await room_store.rename_room({ id, name })).toMatchObject({ name: expected })
  })

  test('refuses an empty name', async () => {
    const { id } = await library.save_room('Hall')
    await expect(room_store.rename_room({ id, name: '' })).rejects.toThrow('A name can’t be empty')
    expect(get_names(library.get_user_rooms())).toEqual(['Hall'])
  })

  test('does not bring back a room that was deleted just before', async () => {
    const { id } = await library.save_room('Hall')
    room_store.delete_room({ id })
    await expect(room_store.rename_room({ id, name: 'Cave' })).rejects.toThrow('This room has been deleted')
    expect(await get_rooms_after_restart()).toEqual([])
  })
})

describe('duplicate_room', () => {
  test('creates a numbered copy that outlives the original', async () => {
    const original = await library.save_room('Hall')
    const { id, createdAt } = await room_store.duplicate_room(original)
    await room_store.delete_room(original)
    expect(await get_rooms_after_restart())
      .toEqual([{ ...original, id, createdAt, name: 'Hall 2', fileName: `${id}.wav` }])
  })

  test('turns a starter into an imported room with the same audio', async () => {
    const { irHash } = room_store.find_room(SMALL_ROOM_ID)
    expect(await room_store.duplicate_room({ id: SMALL_ROOM_ID }))
      .toMatchObject({ name: 'Small Room 2', source: 'import', irHash })
  })
})

describe('delete_room', () => {
  test('removes both files and the index entry', async () => {
    await room_store.delete_room(await library.save_room('Hall'))
    expect(await library.list_names('/shared/rooms')).toEqual([])
    expect(await library.storage.get_all_keys()).toEqual([])
  })

  test('accepts a double tap', async () => {
    const room = await library.save_room('Hall')
    await Promise.all([room_store.delete_room(room), room_store.delete_room(room)])
    expect(library.get_user_rooms()).toEqual([])
  })
})

test.each(['rename_room', 'delete_room'])('%s refuses a starter', async (method) => {
  await expect(room_store[method]({ id: SMALL_ROOM_ID, name: 'A' })).rejects.toThrow('Starter rooms can’t be changed')
})

test.each(['rename_room', 'duplicate_room', 'delete_room'])('%s notifies the plug-in', async (method) => {
  const { id } = await library.save_room('Hall')
  library.notify_rooms_changed.mockClear()
  await room_store[method]({ id, name: 'Cave' })
  expect(library.notify_rooms_changed).toHaveBeenCalledTimes(1)
})

test('a failed notification does not fail the save', async () => {
  library.notify_rooms_changed.mockRejectedValue(new Error('The notification failed.'))
  await expect(library.save_room('Hall')).resolves.toMatchObject({ name: 'Hall' })
})
