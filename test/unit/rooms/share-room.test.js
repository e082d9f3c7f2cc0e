import { WaveFile } from 'wavefile'

import { create_room_sharer } from '#core/rooms/share-room.js'
import { create_file_error } from '#dev/stand-ins/faults.js'
import { fail_operation, launch_library } from '#test/support/memory-room-store.js'

let library
let share_file
let share_room

beforeEach(async () => {
  library = await launch_library()
  share_file = jest.fn()
  share_room = create_room_sharer({ ...library, share_file })
})

const read_shared_wav = async (room) => {
  await share_room(room)
  return new WaveFile(await library.read_bytes(share_file.mock.lastCall[0].path))
}

test.each([
  ['a stereo room', () => library.save_room('Hall')],
  ['a mono room', () => library.save_room('Hall', { channel_count: 1 })],
  ['a starter', () => library.room_store.store.getState().rooms[0]]
])('%s is shared as a stereo 48 kHz WAV of its length', async (_, get_room) => {
  const room = await get_room()
  const wav = await read_shared_wav(room)
  expect(wav.fmt).toMatchObject({ numChannels: 2, sampleRate: 48000, bitsPerSample: 24 })
  expect(wav.getSamples()[0]).toHaveLength(Math.round(room.lengthSec * 48000))
})

test('both channels of a shared mono room hold its stored samples', async () => {
  const room = await library.save_room('Hall', { channel_count: 1 })
  const samples = new WaveFile(await library.read_bytes(`/shared/rooms/${room.fileName}`)).getSamples()
  expect((await read_shared_wav(room)).getSamples()).toEqual([samples, samples])
})

test.each([
  ['Église 地下 🎸 100% #1', 'Église 地下 🎸 100% #1.wav'],
  ['A/B: "wet"?', 'A-B- -wet--.wav'],
  ['../../rooms', '-..-rooms.wav'],
  ['.hidden.', 'hidden.wav'],
  ['...', 'Room.wav'],
  ['Aux', 'Aux room.wav'],
  ['Concert', 'Concert.wav']
])('the room "%s" is shared as "%s"', async (name, file_name) => {
  await share_room(await library.save_room(name))
  expect(share_file).toHaveBeenCalledWith({ path: `/cache/shared-rooms/${file_name}` })
})

test('copies from an earlier launch are removed, and copies from this launch stay', async () => {
  await share_room(await library.save_room('Old'))
  share_room = create_room_sharer({ ...library, share_file })
  await share_room(await library.save_room('A'))
  await share_room(await library.save_room('B'))
  expect(await library.list_names('/cache/shared-rooms')).toEqual(['A.wav', 'B.wav'])
})

test('a double tap opens one share sheet', async () => {
  const room = await library.save_room('Hall')
  await Promise.all([share_room(room), share_room(room)])
  expect(share_file).toHaveBeenCalledTimes(1)
})

test('a full disk is named as the cause', async () => {
  const room = await library.save_room('Hall')
  library.set_fault(({ operation }) => operation === 'copy_file' && create_file_error({ code: 'ENOSPC' }))
  await expect(share_room(room)).rejects.toMatchObject({ detail: expect.stringContaining('storage is full') })
})

test('a failed share can be repeated', async () => {
  const room = await library.save_room('Hall')
  library.set_fault(fail_operation('copy_file'))
  await expect(share_room(room)).rejects.toThrow('The room couldn’t be shared')
  library.set_fault(null)
  await share_room(room)
  expect(share_file).toHaveBeenCalledTimes(1)
})

test.each([
  [0, 'This room’s audio is missing'],
  [100, 'This room’s audio couldn’t be read']
])('a WAV of %i zero bytes is not shared', async (byte_count, message) => {
  const room = await library.save_room('Hall')
  await library.files.write_bytes({ path: `/shared/rooms/${room.fileName}`, bytes: new Uint8Array(byte_count) })
  await expect(share_room(room)).rejects.toThrow(message)
})
