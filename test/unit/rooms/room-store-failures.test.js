import { get_full_disk_error } from '#dev/stand-ins/faults.js'
import { fail_operation, get_names, launch_library } from '#test/support/memory-room-store.js'

let library
let room_store
let room

beforeEach(async () => {
  // A stopped clock gives every file the same modification time, as a file system with coarse times can.
  jest.useFakeTimers()
  library = await launch_library()
  room_store = library.room_store
  room = await library.save_room('Hall A')
})

afterEach(() => jest.useRealTimers())

const get_names_after_restart = async () => get_names((await launch_library(library)).get_user_rooms()).sort()
const rename_room = () => room_store.rename_room({ id: room.id, name: 'Hall B' })

describe('on a full disk', () => {
  beforeEach(() => library.set_fault(get_full_disk_error))

  test.each([
    ['The room couldn’t be saved', () => library.save_room('Cave')],
    ['The room couldn’t be duplicated', () => room_store.duplicate_room(room)],
    ['The new name couldn’t be saved', rename_room]
  ])('"%s" names the cause', async (message, change) => {
    const detail = 'Your phone’s storage is full. Free up some space, then try again.'
    await expect(change()).rejects.toMatchObject({ name: 'UserError', message, detail })
  })

  test('a room can still be deleted', async () => {
    await room_store.delete_room(room)
    expect(await library.list_names('/shared/rooms')).toEqual([])
  })

  test('a new name stays in the list', async () => {
    await expect(rename_room()).rejects.toThrow()
    expect(get_names(library.get_user_rooms())).toEqual(['Hall B'])
  })

  test('a new name is written with the next change that succeeds', async () => {
    await expect(rename_room()).rejects.toThrow()
    library.set_fault(null)
    await library.save_room('Cave')
    expect(await get_names_after_restart()).toEqual(['Cave', 'Hall B'])
  })

  test('a new name is not written after its room is deleted', async () => {
    await expect(rename_room()).rejects.toThrow()
    library.set_fault(null)
    await room_store.delete_room(room)
    expect(await get_names_after_restart()).toEqual([])
  })
})

test.each(['hash_file', 'write_text', 'replace_file'])('a save that fails in %s leaves no file', async (operation) => {
  library.set_fault(fail_operation(operation))
  await expect(library.save_room('Cave')).rejects.toThrow('The room couldn’t be saved')
  expect(await library.list_names('/shared/rooms')).toEqual([`${room.id}.json`, `${room.id}.wav`])
})

test('a delete that can change no file keeps the room', async () => {
  library.set_fault(() => new Error('EROFS'))
  await expect(room_store.delete_room(room)).rejects.toThrow('The room couldn’t be deleted')
  expect(library.get_user_rooms()).toEqual([room])
})

describe('when the index cannot be written', () => {
  beforeEach(() => library.set_fault(fail_operation('set_many')))

  test('a save reports the index error', async () => {
    await library.save_room('Cave')
    expect(room_store.store.getState().index_error.message).toBe('The room list couldn’t be updated')
  })

  test('a saved room survives a restart', async () => {
    await library.save_room('Cave')
    expect(await get_names_after_restart()).toEqual(['Cave', 'Hall A'])
  })

  test('a rename that changes neither size nor modification time survives a restart', async () => {
    await rename_room()
    expect(await get_names_after_restart()).toEqual(['Hall B'])
  })
})

describe('when the WAV disappears', () => {
  beforeEach(() => library.files.remove({ path: `/shared/rooms/${room.fileName}` }))

  test.each(['read_channels', 'duplicate_room'])('%s marks the audio as missing', async (method) => {
    await expect(room_store[method](room)).rejects.toThrow('This room’s audio is missing')
    expect(room_store.store.getState().missing_audio_ids).toEqual([room.id])
  })

  test('the room can be deleted', async () => {
    await room_store.delete_room(room)
    expect(await get_names_after_restart()).toEqual([])
  })
})

test('a damaged WAV is reported as unreadable, not as an unsupported import', async () => {
  await library.files.write_bytes({ path: `/shared/rooms/${room.fileName}`, bytes: new Uint8Array(100) })
  await expect(room_store.read_channels(room)).rejects.toThrow('This room’s audio couldn’t be read')
})
