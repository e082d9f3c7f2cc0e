// The second tap of a double tap lands on whichever control has replaced the first one.

import { fireEvent, screen } from '@testing-library/react-native'

import {
  advance_time, get_button, import_files, launch_app, open_room, start_capture
} from '#test/support/app-driver.jsx'

const TAP_INTERVAL_MS = 200

const double_tap = async (first_name, second_name) => {
  await advance_time()
  fireEvent.press(get_button(first_name))
  await advance_time(TAP_INTERVAL_MS)
  fireEvent.press(get_button(second_name))
  await advance_time()
}

const open_review = async () => import_files(await launch_app(), ['Steel Plate.wav'])

describe('a double tap', () => {
  test('on Capture does not start a capture', async () => {
    await launch_app()
    await double_tap('Capture', 'Start')
    expect(screen.getByText('READY')).toBeOnTheScreen()
  })

  test('on Start does not cancel', async () => {
    await launch_app()
    fireEvent.press(get_button('Capture'))
    await double_tap('Start', 'Cancel')
    expect(screen.getByText('Get ready')).toBeOnTheScreen()
  })

  test('on Cancel does not start again', async () => {
    await launch_app()
    await start_capture()
    await double_tap('Cancel', 'Start')
    expect(screen.getByText('READY')).toBeOnTheScreen()
  })

  test('on Save does not duplicate the room', async () => {
    await open_review()
    await double_tap('Save', 'Duplicate')
    expect(screen.getByRole('heading', { name: 'Steel Plate' })).toBeOnTheScreen()
  })

  test('on Discard does not confirm it', async () => {
    await open_review()
    await double_tap('Discard', 'Discard')
    expect(screen.getByText('Discard this room?')).toBeOnTheScreen()
  })

  test('on Back does not open Settings', async () => {
    await launch_app()
    await open_room('Church')
    await double_tap('Back', 'Settings')
    expect(screen.getByRole('heading', { name: 'Rooms' })).toBeOnTheScreen()
  })
})
