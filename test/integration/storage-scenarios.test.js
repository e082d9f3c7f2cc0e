import { create_scenario_storage } from '#dev/storage-scenarios.js'
import { get_names, launch_library } from '#test/support/memory-room-store.js'

const launch_scenario = async (name) => launch_library({ device: await create_scenario_storage({ name }) })

describe('large-library', () => {
  let library
  beforeAll(async () => { library = await launch_scenario('large-library') })

  test('opens 5,000 rooms', () => {
    expect(library.get_user_rooms()).toHaveLength(5000)
  })

  test('lists the newest first', () => {
    const creation_times = library.get_user_rooms().map((room) => room.createdAt)
    expect(creation_times).toEqual([...creation_times].sort().reverse())
  })

  test('opens without reading a WAV', () => {
    expect(library.calls.filter(({ path }) => /^\/shared\/.*\.wav$/.test(path))).toEqual([])
  })
})

test('damaged-json recovers one room beside an intact one', async () => {
  const library = await launch_scenario('damaged-json')
  expect(get_names(library.get_user_rooms())).toEqual(['Recovered room', 'Tiled bathroom'])
})

test('missing-audio marks the newest room', async () => {
  const library = await launch_scenario('missing-audio')
  expect(library.room_store.store.getState().missing_audio_ids).toEqual([library.get_user_rooms()[0].id])
})

test('storage-unavailable cannot be opened', async () => {
  await expect(launch_scenario('storage-unavailable')).rejects.toThrow('Your rooms couldn’t be opened')
})
