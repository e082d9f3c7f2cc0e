// Replaces only the native half of each library, so the adapters are tested through the libraries' real JavaScript.

import { EventEmitter } from 'node:events'

import { NativeModules } from 'react-native'

import { create_fake_module } from './fake-module.js'

const succeed = async () => {}

export const native_fs = create_fake_module({
  pathForGroup: async (group) => `/groups/${group}`,
  getFSInfo: async () => ({ freeSpace: 8e9 }),
  exists: async () => false,
  mkdir: succeed,
  readFile: succeed,
  readFileAssets: succeed,
  writeFile: succeed,
  appendFile: succeed,
  copyFile: succeed,
  copyFileAssets: succeed,
  unlink: succeed,
  hash: succeed,
  addListener: () => {},
  removeListeners: () => {}
})
export const native_picker = create_fake_module({
  pick: async () => [],
  isKnownType: (kind, extension) => ({ UTType: `type.${extension}` }),
  releaseSecureAccess: succeed
})
export const native_share = create_fake_module({
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: async () => ({ success: true })
})
export const native_permissions = create_fake_module({ check: succeed, request: succeed, openSettings: succeed })
export const native_storage = create_fake_module({
  legacy_getAllKeys: succeed,
  legacy_multiGet: succeed,
  legacy_multiSet: succeed,
  legacy_multiRemove: succeed
})
export const native_keep_awake = create_fake_module({ activate: succeed, deactivate: succeed })

export const device_events = new EventEmitter()
export const native_device = create_fake_module({
  addListener: (name, listener) => {
    device_events.on(name, listener)
    return { remove: () => device_events.off(name, listener) }
  },
  getRoute: succeed,
  preferInputFormat: succeed,
  getInputFormat: async () => ({ sampleRate: 48000, channelCount: 1 }),
  getAppGroup: async () => 'group.app.afterroom',
  notifyRoomsChanged: succeed,
  listDirectory: succeed,
  getFileInfo: succeed,
  readRange: succeed,
  replaceFile: succeed,
  openDocument: succeed,
  closeDocument: succeed,
  takeReceivedDocuments: async () => []
})

afterEach(() => device_events.removeAllListeners())

Object.assign(NativeModules, {
  RNFSManager: {
    ...native_fs,
    RNFSDocumentDirectoryPath: '/documents',
    RNFSCachesDirectoryPath: '/cache',
    RNFSMainBundlePath: '/Afterroom.app'
  },
  RNDocumentPicker: native_picker,
  RNShare: native_share,
  RNPermissions: native_permissions,
  RNAsyncStorage: native_storage
})

globalThis.expo = {
  uuidv4: jest.fn(),
  modules: { AfterroomDevice: native_device, ExpoKeepAwake: native_keep_awake }
}
process.env.EXPO_OS = 'ios'
