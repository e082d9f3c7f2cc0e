// Every network interface of the JavaScript runtime fails here, as in airplane mode. The plug-in is a separate
// process, so its test shows instead that it imports no function that could reach a network.

import { execFileSync } from 'node:child_process'
import { Socket } from 'node:net'

import { screen } from '@testing-library/react-native'

import { build_renderer } from '#dev/runners/renderer/build-renderer.js'
import { capture_room, import_files, launch_app, open_room, press_button } from '#test/support/app-driver.jsx'
import { REPOSITORY_DIRECTORY, set_up_plugin_host } from '#test/support/plugin-host.js'
import { create_impulse, get_rms } from '#test/support/signals.js'

describe('check 12: without a network', () => {
  const refuse_connection = jest.fn(() => { throw new Error('ENETDOWN') })

  beforeAll(() => {
    for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']) globalThis[name] = refuse_connection
    jest.spyOn(Socket.prototype, 'connect').mockImplementation(refuse_connection)
  })
  afterEach(() => expect(refuse_connection).not.toHaveBeenCalled())
  afterAll(() => Socket.prototype.connect.mockRestore())

  test('a capture is saved', async () => {
    await launch_app()
    await capture_room()
    await press_button('Save')
    expect(screen.getByRole('heading', { name: 'Room 1' })).toBeOnTheScreen()
  })

  test('an import is saved', async () => {
    await import_files(await launch_app(), ['Steel Plate.wav'])
    await press_button('Save')
    expect(screen.getByRole('heading', { name: 'Steel Plate' })).toBeOnTheScreen()
  })

  test('a preview plays', async () => {
    await launch_app()
    await open_room('Small Room')
    await press_button('Preview')
    expect(screen.getByText('Playing')).toBeOnTheScreen()
  })

  describe('the plug-in’s core', () => {
    beforeAll(() => { jest.useRealTimers() })
    const host = set_up_plugin_host()

    test('plays a room', async () => {
      const { output } = await host.render({ input: [create_impulse({ frame_count: 4800 })], mix: 100 })
      expect(get_rms(output[0])).toBeGreaterThan(0.001)
    })

    test('links no socket function', () => {
      const renderer_path = build_renderer({ repository_directory: REPOSITORY_DIRECTORY })
      const imported_symbols = execFileSync('nm', ['-u', renderer_path], { encoding: 'utf8' })
      expect(imported_symbols).toMatch(/memcpy/)
      expect(imported_symbols).not.toMatch(/\b_?(socket|connect|getaddrinfo|gethostbyname|sendto)\b/)
    })
  })
})
