import { act, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { advance_time, import_files, launch_app, open_room, press_button } from '#test/support/app-driver.jsx'

jest.mock('#views/pages/about/licence-list.jsx', () => ({
  LicenceList: () => { throw new Error('LicenceList failed to render.') }
}))

afterEach(() => jest.restoreAllMocks())

describe('Android’s back button', () => {
  const handlers = new Set()

  // Resolves to whether the app handled it; otherwise Android closes the app.
  const press_back = async () => {
    const was_handled = await act(async () => [...handlers].reverse().some((handler) => handler()))
    await advance_time()
    return was_handled
  }

  let platform

  beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      handlers.add(handler)
      return { remove: () => handlers.delete(handler) }
    })
    platform = await launch_app({ os: 'android' })
  })

  test('leaves the app from Rooms', async () => {
    expect(await press_back()).toBe(false)
  })

  test('returns from a room to Rooms', async () => {
    await open_room('Church')
    await press_back()
    expect(screen.getByRole('heading', { name: 'Rooms' })).toBeOnTheScreen()
  })

  test('returns from the help page to the open drawer', async () => {
    await press_button('Settings')
    await press_button('Host plug-in help')
    await press_back()
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
  })

  test('asks before leaving Review', async () => {
    await import_files(platform, ['Steel Plate.wav'])
    await press_back()
    expect(screen.getByText('Discard this room?')).toBeOnTheScreen()
  })

  test('closes a dialog and stays on its page', async () => {
    await import_files(platform, ['Steel Plate.wav'])
    await press_button('Discard')
    await press_back()
    expect(screen.getByRole('heading', { name: 'Review' })).toBeOnTheScreen()
  })
})

test('a screen that throws shows an error page that leads back to Rooms', async () => {
  await launch_app()
  jest.spyOn(console, 'error').mockImplementation(() => {})
  await press_button('Settings')
  await press_button('About and privacy')
  await press_button('Back to Rooms')
  expect(screen.getByRole('heading', { name: 'Rooms' })).toBeOnTheScreen()
})
