import { fireEvent, screen } from '@testing-library/react-native'

import {
  advance_time, capture_room, create_scenario_device, get_button, get_listed_names, import_files, launch_app,
  press_button, restart_app, STARTER_NAMES, type_name
} from '#test/support/app-driver.jsx'

const open_review = async (options) => {
  const platform = await launch_app(options)
  await import_files(platform, ['Steel Plate.wav'])
  return platform
}

test.each([
  ['noisy-room', /^The room was noisy/],
  ['door-slam', /^A noise disturbed the capture/],
  ['usb-stereo', /no speaker or microphone correction/]
])('a capture in the %s scenario shows its notice and can be saved', async (scenario_name, notice) => {
  await launch_app({ scenario_name })
  await capture_room()
  expect(screen.getByText(notice)).toBeOnTheScreen()
  expect(get_button('Save')).toBeEnabled()
})

test('a capture is back in Review after the app was killed', async () => {
  const platform = await launch_app()
  await capture_room('Clap')
  await restart_app(platform)
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Room 1')
})

test('an empty name blocks Save', async () => {
  await open_review()
  type_name(' ')
  expect(get_button('Save')).toBeDisabled()
})

test('a pasted name is cut to 40 characters', async () => {
  await open_review()
  type_name('a'.repeat(50))
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(40))
})

test('a double tap on Save saves one room', async () => {
  await open_review()
  await advance_time()
  fireEvent.press(get_button('Save'))
  fireEvent.press(get_button('Save'))
  await advance_time()
  await press_button('Back')
  expect(get_listed_names()).toEqual([...STARTER_NAMES, 'Steel Plate'])
})

test('closing asks first', async () => {
  await open_review()
  await press_button('Close')
  expect(screen.getByText('Discard this room?')).toBeOnTheScreen()
})

test('a confirmed Discard returns to Rooms without the room', async () => {
  await open_review()
  await press_button('Discard')
  await press_button('Discard')
  expect(get_listed_names()).toEqual(STARTER_NAMES)
})

describe('saving to a full disk', () => {
  beforeEach(async () => {
    await launch_app({ device: await create_scenario_device('full-disk') })
    await capture_room('Clap')
    type_name('Crypt')
    await press_button('Save')
  })

  test('names the cause', () => {
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen()
  })

  test('keeps Review open with the typed name', async () => {
    await press_button('OK')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Crypt')
  })
})
