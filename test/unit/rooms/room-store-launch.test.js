import { build_wav_bytes } from '#test/support/audio-file-bytes.js'
import {
  create_library, create_test_draft, fail_operation, get_names, launch_library
} from '#test/support/memory-room-store.js'

let library
let room
let json_path
let wav_path

beforeEach(async () => {
  library = await launch_library()
  room = await library.save_room('Stairwell')
  json_path = `/shared/rooms/${room.id}.json`
  wav_path = `/shared/rooms/${room.id}.wav`
})

const write_json_text = (text) => library.files.write_text({ path: json_path, text })
const edit_json = (changes) => write_json_text(JSON.stringify({ ...room, ...changes }))
const clear_index = async () => library.storage.remove_many({ keys: await library.storage.get_all_keys() })

const restart_app = async (get_fault = null) => {
  library = create_library(library)
  library.set_fault(get_fault)
  await library.room_store.open()
  await library.room_store.wait_for_repairs()
  return library.get_user_rooms()
}

const get_room_file_calls = () => library.calls.filter(({ path }) => path?.startsWith('/shared/rooms/'))

describe('the index', () => {
  test('lets a launch list rooms without opening their files', async () => {
    expect(await restart_app()).toEqual([room])
    expect(get_room_file_calls()).toEqual([])
  })

  test('is rebuilt from the files', async () => {
    await clear_index()
    await restart_app()
    expect(await restart_app()).toEqual([room])
    expect(get_room_file_calls()).toEqual([])
  })

  test('gives way to a JSON file that has changed', async () => {
    await edit_json({ name: 'Edited' })
    expect(get_names(await restart_app())).toEqual(['Edited'])
  })

  test.each(['{"modifiedMs":', 'null', '{"room":{"name":7}}'])('loses no room when an entry is %s', async (text) => {
    await library.storage.set_many({ entries: { [`room:${room.id}`]: text } })
    expect(await restart_app()).toEqual([room])
  })

  test.each(['get_many', 'get_all_keys'])('loses no room when %s fails', async (operation) => {
    expect(await restart_app(fail_operation(operation))).toEqual([room])
  })

  test('drops the entry of a room whose files are both gone', async () => {
    await library.files.remove({ path: '/shared/rooms' })
    expect(await restart_app()).toEqual([])
    expect(await library.storage.get_all_keys()).toEqual([])
  })

  test.each([
    ['damaged', () => write_json_text('{"id":')],
    ['missing', () => library.files.remove({ path: json_path })]
  ])('restores a %s JSON', async (_, damage_json) => {
    await damage_json()
    expect(await restart_app()).toEqual([room])
    expect(await library.read_json(json_path)).toEqual(room)
  })
})

describe('without an index', () => {
  beforeEach(clear_index)

  test.each(['', '{"id":', '[]', 'null', '\0\0\0'])('a room whose JSON is %j is analysed again', async (text) => {
    await write_json_text(text)
    const { id, irHash, lengthSec } = room
    const rt60Sec = expect.closeTo(room.rt60Sec, 3)
    expect(await restart_app()).toMatchObject([{ name: 'Recovered room', id, irHash, lengthSec, rt60Sec }])
  })

  test('a recovery is reported on one launch only', async () => {
    await write_json_text('')
    await restart_app()
    expect(library.room_store.store.getState().recovered_count).toBe(1)
    await restart_app()
    expect(library.room_store.store.getState().recovered_count).toBe(0)
  })

  test('intact rooms are listed before a recovery reads any audio', async () => {
    await library.save_room('Intact')
    await write_json_text('')
    library = create_library(library)
    await library.room_store.open()
    expect(get_names(library.get_user_rooms())).toEqual(['Intact'])
    expect(library.calls).not.toContainEqual(expect.objectContaining({ path: wav_path }))
  })

  test('a recovered room is listed even if its JSON cannot be written', async () => {
    await write_json_text('')
    expect(get_names(await restart_app(fail_operation('write_text')))).toEqual(['Recovered room'])
  })

  test('one invalid field is rebuilt, and the other fields are kept', async () => {
    await edit_json({ lengthSec: '0.1' })
    expect(await restart_app()).toEqual([room])
  })

  test("a fileName that is not the room's own WAV is replaced", async () => {
    await edit_json({ fileName: '../other.wav' })
    expect(await restart_app()).toEqual([room])
  })

  test('a JSON that fails to read once keeps its contents', async () => {
    let read_count = 0
    const fail_first_read = ({ path }) => path === json_path && ++read_count === 1 && new Error('EIO')
    expect(await restart_app(fail_first_read)).toEqual([room])
  })

  test('a JSON with a byte order mark and Windows line endings reads like a clean one', async () => {
    await write_json_text(`\ufeff${JSON.stringify(room, null, 2).replaceAll('\n', '\r\n')}`)
    expect(await restart_app()).toEqual([room])
  })
})

describe('a JSON from a later release', () => {
  test('keeps its version and unknown fields through a rename', async () => {
    await edit_json({ formatVersion: 2, tags: ['stone'] })
    await restart_app()
    await library.room_store.rename_room({ id: room.id, name: 'Stairs' })
    expect(await library.read_json(json_path)).toEqual({ ...room, formatVersion: 2, tags: ['stone'], name: 'Stairs' })
  })

  test('is left unlisted and unchanged if this release cannot use it', async () => {
    await edit_json({ formatVersion: 20, channels: 4 })
    expect(await restart_app()).toEqual([])
    expect(get_room_file_calls()).toEqual([{ operation: 'read_text', path: json_path }])
  })
})

test('a room whose WAV is gone is listed as missing its audio', async () => {
  await library.files.remove({ path: wav_path })
  expect(await restart_app()).toEqual([room])
  expect(library.room_store.store.getState().missing_audio_ids).toEqual([room.id])
})

test.each([
  ['.DS_Store', new Uint8Array(8)],
  ['notes.json', new Uint8Array(8)],
  ['damaged.wav', new Uint8Array(8)],
  ['44100.wav', build_wav_bytes({ channels: create_test_draft().channels, sample_rate: 44100 })]
])('the foreign file %s is neither listed nor removed', async (name, bytes) => {
  await library.files.write_bytes({ path: `/shared/rooms/${name}`, bytes })
  expect(await restart_app()).toEqual([room])
  expect(await library.list_names('/shared/rooms')).toContain(name)
})

test('a launch that cannot list the directory can be tried again', async () => {
  await expect(restart_app(fail_operation('list_directory'))).rejects.toThrow('Your rooms couldn’t be opened')
  library.set_fault(null)
  await library.room_store.open()
  expect(library.get_user_rooms()).toEqual([room])
})
