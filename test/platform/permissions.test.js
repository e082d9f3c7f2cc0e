import { AppState } from 'react-native'

import { native_permissions } from './support/native-modules.js'
import { create_phone } from './support/phone.js'

test.each([
  ['granted', 'granted'], ['denied', 'undetermined'], ['blocked', 'denied'], ['unavailable', 'denied']
])('a check that gives %s reads as %s', async (result, expected) => {
  native_permissions.check.mockResolvedValue(result)

  expect(await create_phone().permissions.check_microphone()).toBe(expected)
})

test.each([
  ['granted', 'granted'], ['denied', 'denied'], ['blocked', 'denied'], ['unavailable', 'denied']
])('a request that gives %s reads as %s', async (result, expected) => {
  native_permissions.request.mockResolvedValue(result)

  expect(await create_phone().permissions.request_microphone()).toBe(expected)
})

test.each([
  ['ios', 'ios.permission.MICROPHONE'], ['android', 'android.permission.RECORD_AUDIO']
])('%s is asked for %s', async (os, expected_permission) => {
  await create_phone(os).permissions.request_microphone()

  expect(native_permissions.request).toHaveBeenCalledWith(expected_permission)
})

test('Open Settings shows the app\'s own page', async () => {
  await create_phone().permissions.open_settings()

  expect(native_permissions.openSettings).toHaveBeenCalledWith('application')
})

describe('a paused Android activity', () => {
  const pause_activity = (phone) => {
    const listener = jest.fn()
    phone.app_state.on_change(listener)
    AppState.addEventListener.mock.lastCall[1]('background')
    return listener.mock.lastCall[0]
  }

  test('is inactive behind the permission prompt', () => {
    const phone = create_phone('android')
    phone.permissions.request_microphone()

    expect(pause_activity(phone)).toBe('inactive')
  })

  test('is in the background once the prompt has been answered', async () => {
    const phone = create_phone('android')
    await phone.permissions.request_microphone()

    expect(pause_activity(phone)).toBe('background')
  })
})
