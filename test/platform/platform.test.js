import { Appearance, Dimensions } from 'react-native'

import { native_device, native_keep_awake } from './support/native-modules.js'
import { create_phone, flush_promises } from './support/phone.js'

test.each([['ios', 1], ['android', 0]])('a change of rooms on %s notifies %i plug-in', async (os, expected_count) => {
  await create_phone(os).notify_rooms_changed()

  expect(native_device.notifyRoomsChanged).toHaveBeenCalledTimes(expected_count)
})

test.each(['activate', 'deactivate'])('keep_awake.%s passes its tag to the library', async (method) => {
  await create_phone().keep_awake[method]({ tag: 'tone-capture' })

  expect(native_keep_awake[method]).toHaveBeenCalledWith('tone-capture')
})

test.each([
  ['light', 'light'], ['dark', 'dark'], ['system', 'unspecified']
])('the %s theme sets the native colour scheme to %s', (theme, expected_scheme) => {
  const set_color_scheme = jest.spyOn(Appearance, 'setColorScheme')

  create_phone().set_native_theme(theme)

  expect(set_color_scheme).toHaveBeenLastCalledWith(expected_scheme)
})

test('a UUID comes from the system\'s generator', () => {
  globalThis.expo.uuidv4.mockReturnValue('3b241101-e2bb-4255-8caf-4136c566a962')

  expect(create_phone().create_uuid()).toBe('3b241101-e2bb-4255-8caf-4136c566a962')
})

test('yielding resumes only when the scheduler is idle', async () => {
  globalThis.requestIdleCallback = jest.fn()
  const resume = jest.fn()
  const yielding = create_phone().yield_to_event_loop().then(resume)
  await flush_promises()
  expect(resume).not.toHaveBeenCalled()

  globalThis.requestIdleCallback.mock.lastCall[0]()
  await yielding

  expect(resume).toHaveBeenCalled()
})

test('a listener to the text size can read the new scale', () => {
  const { text_size } = create_phone()
  const scales = []
  const unsubscribe = text_size.on_change(() => scales.push(text_size.get_scale()))

  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.35 } })
  unsubscribe()

  expect(scales).toEqual([1.35])
})
