// Assembles the platform object, through which the rest of the app reaches every capability of the phone.

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { uuid } from 'expo-modules-core'
import { Appearance, Platform } from 'react-native'

import { create_app_state } from './app-state.js'
import { create_audio } from './audio.js'
import { device_module } from './device-module.js'
import { files } from './files.js'
import { create_permissions } from './permissions.js'
import { picker } from './picker.js'
import { share_file } from './share.js'
import { storage } from './storage.js'
import { text_size } from './text-size.js'

// An idle callback runs as soon as pending touches, audio buffers and renders have. A zero timeout would also wait for
// the next display frame, and setImmediate is a microtask in React Native, so it would not yield at all.
const yield_to_event_loop = () => new Promise((resolve) => globalThis.requestIdleCallback(() => resolve()))

// Only iOS has a plug-in to notify.
const notify_rooms_changed = async () => {
  if (Platform.OS === 'ios') await device_module.notifyRoomsChanged()
}

// Applies the theme setting to what the system draws: the share sheet, the file picker, scroll indicators and
// Android's navigation bar.
const set_native_theme = (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme)

export const create_platform = () => {
  const { is_prompting, ...permissions } = create_permissions()

  return {
    os: Platform.OS,
    create_uuid: () => uuid.v4(),
    yield_to_event_loop,
    notify_rooms_changed,
    set_native_theme,
    files,
    storage,
    picker,
    share_file,
    permissions,
    keep_awake: {
      activate: ({ tag }) => activateKeepAwakeAsync(tag),
      deactivate: ({ tag }) => deactivateKeepAwake(tag)
    },
    app_state: create_app_state({ is_prompting }),
    text_size,
    audio: create_audio()
  }
}
