import { act, isHiddenFromAccessibility, screen, within } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import {
  advance_time, import_files, launch_app, open_room, press_button, start_capture, wait_for_text
} from '#test/support/app-driver.jsx'

const is_control = (element) =>
  typeof element.type === 'string' && Boolean(element.props.onClick ?? element.props.onAccessibilityAction)

const has_role_and_name = (control) => {
  const { role, accessibilityRole, accessibilityLabel, 'aria-label': label } = control.props
  return Boolean(role ?? accessibilityRole) && Boolean(label ?? accessibilityLabel ?? within(control).queryByText(/./))
}

test.each([
  ['Rooms', async () => {}],
  ['Settings', () => press_button('Settings')],
  ['Capture', () => press_button('Capture')],
  ['Room Detail', () => open_room('Church')],
  ['Review', (platform) => import_files(platform, ['Steel Plate.wav'])],
  ['Import', (platform) => import_files(platform, ['demo.mp3'])]
])('every control of %s has a role and a name', async (_, open_screen) => {
  await open_screen(await launch_app())
  const controls = screen.root.findAll(is_control).filter((control) => !isHiddenFromAccessibility(control))
  expect(controls.length).toBeGreaterThan(2)
  expect(controls.filter(has_role_and_name)).toHaveLength(controls.length)
})

test('nothing is announced from Start to the end of the tail', async () => {
  await launch_app()
  AccessibilityInfo.announceForAccessibility.mockClear()
  await start_capture()
  await wait_for_text('Listening as the room dies away.')
  await advance_time(2500)
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled()
})

test('a capture failure is announced', async () => {
  await launch_app({ scenario_name: 'call' })
  await start_capture()
  await wait_for_text('Capture interrupted')
  expect(AccessibilityInfo.announceForAccessibility.mock.lastCall[0]).toMatch(/^Capture interrupted/)
})

test('body text follows a change of the system text size to 200 %', async () => {
  const { text_size } = await launch_app()
  act(() => text_size.set_scale(2))
  expect(screen.getByText('Church')).toHaveStyle({ fontSize: 32 })
})
