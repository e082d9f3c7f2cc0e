import './support/native-audio.js'

import { readFileSync, readdirSync } from 'node:fs'

import { render, screen } from '@testing-library/react-native'
import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { create_native_error } from './support/fake-module.js'
import { native_device, native_fs, native_storage } from './support/native-modules.js'

const BUNDLE_PREFIX = '/Afterroom.app/'
const LAUNCH_TIMEOUT_MS = 30_000

// The app bundle holds the repository's assets, and nothing else has been stored.
const install_app = () => {
  native_storage.legacy_getAllKeys.mockResolvedValue([])
  native_storage.legacy_multiGet.mockImplementation(async (keys) => keys.map((key) => [key, null]))
  native_device.getFileInfo.mockResolvedValue(null)
  native_device.listDirectory.mockImplementation(async (path) => {
    const names = path.startsWith(BUNDLE_PREFIX) ? readdirSync(path.replace(BUNDLE_PREFIX, '')) : []
    return JSON.stringify(names.map((name) => ({ name })))
  })
  native_fs.readFile.mockImplementation(async (path) => {
    if (!path.startsWith(BUNDLE_PREFIX)) throw create_native_error({ code: 'ENOENT' })
    return readFileSync(path.replace(BUNDLE_PREFIX, ''), 'base64')
  })
}

test('the phone\'s entry point opens on the starter rooms through the real adapters', async () => {
  install_app()
  globalThis.requestIdleCallback = (callback) => setTimeout(callback, 0)
  const register_component = jest.spyOn(AppRegistry, 'registerComponent')
  require('../../index.js')
  const [, get_root_component] = register_component.mock.lastCall

  render(createElement(get_root_component()))

  expect(await screen.findByText('Stone Chamber', {}, { timeout: LAUNCH_TIMEOUT_MS })).toBeOnTheScreen()
})
