import { create_settings_store } from '#core/settings/settings-store.js'
import { create_library, fail_operation } from '#test/support/memory-room-store.js'

const DEFAULTS = { theme: 'system', accent: 'orange', lastMethod: 'tone' }

let library

beforeEach(() => { library = create_library() })

const open_settings = async () => {
  const settings_store = create_settings_store(library)
  await settings_store.open()
  return settings_store
}
const get_settings_at_launch = async () => (await open_settings()).store.getState()
const store_text = (settings) => library.storage.set_many({ entries: { settings } })

test('the first launch uses the defaults', async () => {
  expect(await get_settings_at_launch()).toEqual(DEFAULTS)
})

test.each(['', '{"theme":', 'null', '"dark"', '[]'])('the stored value %j gives the defaults', async (text) => {
  await store_text(text)
  expect(await get_settings_at_launch()).toEqual(DEFAULTS)
})

test('storage that fails every call gives the defaults', async () => {
  library.set_fault(() => new Error('EIO'))
  expect(await get_settings_at_launch()).toEqual(DEFAULTS)
})

test('an invalid field does not reset the others', async () => {
  await store_text('{"theme":"dark","accent":"pink","lastMethod":"clap"}')
  expect(await get_settings_at_launch()).toEqual({ theme: 'dark', accent: 'orange', lastMethod: 'clap' })
})

test('a change applies before it is written', async () => {
  const { store, update } = await open_settings()
  update({ theme: 'dark' })
  expect(store.getState().theme).toBe('dark')
})

test('the last of several quick changes survives a restart', async () => {
  const { update } = await open_settings()
  await Promise.all([update({ accent: 'red' }), update({ theme: 'dark' }), update({ accent: 'teal' })])
  expect(await get_settings_at_launch()).toEqual({ theme: 'dark', accent: 'teal', lastMethod: 'tone' })
})

test('a change keeps what a later release stored', async () => {
  const later_settings = { formatVersion: 2, theme: 'dark', accent: 'pink', lastMethod: 'tone', haptics: false }
  await store_text(JSON.stringify(later_settings))
  await (await open_settings()).update({ lastMethod: 'clap' })
  const { settings } = await library.storage.get_many({ keys: ['settings'] })
  expect(JSON.parse(settings)).toEqual({ ...later_settings, lastMethod: 'clap' })
})

test('an invalid change is refused', async () => {
  const { store, update } = await open_settings()
  await expect(update({ theme: 'sepia' })).rejects.toThrow(RangeError)
  expect(store.getState()).toEqual(DEFAULTS)
})

describe('after a failed write', () => {
  let settings_store

  beforeEach(async () => {
    settings_store = await open_settings()
    library.set_fault(fail_operation('set_many'))
    await expect(settings_store.update({ accent: 'red' })).rejects.toThrow('The setting couldn’t be saved')
    library.set_fault(null)
  })

  test('the value stays in memory', () => {
    expect(settings_store.store.getState().accent).toBe('red')
  })

  test('the next write stores the value too', async () => {
    await settings_store.update({ theme: 'dark' })
    expect(await get_settings_at_launch()).toMatchObject({ accent: 'red' })
  })
})

describe('appearance.json', () => {
  const read_appearance = () => library.read_json('/shared/appearance.json')

  test('follows the theme and the accent', async () => {
    await (await open_settings()).update({ theme: 'dark', accent: 'violet' })
    expect(await read_appearance()).toEqual({ formatVersion: 1, theme: 'dark', accent: 'violet' })
  })

  test('is written at launch if it is missing', async () => {
    await store_text('{"accent":"teal"}')
    await open_settings()
    expect(await read_appearance()).toMatchObject({ accent: 'teal' })
  })

  test.each([[{ accent: 'red' }, 1], [{ lastMethod: 'clap' }, 0]])('%j notifies %i times', async (changes, count) => {
    const { update } = await open_settings()
    library.notify_rooms_changed.mockClear()
    await update(changes)
    expect(library.notify_rooms_changed).toHaveBeenCalledTimes(count)
  })
})
