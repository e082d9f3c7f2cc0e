// The shipping platform object over fake native modules, which must be installed before the libraries load.

import './native-audio.js'
import './native-modules.js'

import { Platform } from 'react-native'

import { create_platform } from '#platform/platform.js'

export const create_phone = (os = 'ios') => {
  jest.replaceProperty(Platform, 'OS', os)
  return create_platform()
}

export const flush_promises = () => new Promise((resolve) => setTimeout(resolve, 0))
