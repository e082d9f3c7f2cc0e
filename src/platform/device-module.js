// The app's own native module, implemented in modules/afterroom-device.

import { requireNativeModule } from 'expo-modules-core'

export const device_module = requireNativeModule('AfterroomDevice')
