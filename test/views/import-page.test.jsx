import { act, screen } from '@testing-library/react-native'

import {
  create_picked_files, get_listed_names, import_files, launch_app, press_button, start_capture, STARTER_NAMES,
  wait_for_text
} from '#test/support/app-driver.jsx'

const open_with_afterroom = (platform, file_names) =>
  act(() => platform.picker.on_files_opened.mock.lastCall[0](create_picked_files(platform, file_names)))

test('one file opens Review under its own name', async () => {
  await import_files(await launch_app(), ['Steel Plate.wav'])
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Steel Plate')
})

test('cancelling the picker stays on Rooms', async () => {
  await import_files(await launch_app(), [])
  expect(screen.getByRole('heading', { name: 'Rooms' })).toBeOnTheScreen()
})

test('a file sent by another app opens Review', async () => {
  await open_with_afterroom(await launch_app(), ['Steel Plate.wav'])
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Steel Plate')
})

test('a file sent while Capture is idle shows its result', async () => {
  const platform = await launch_app()
  await press_button('Capture')
  await open_with_afterroom(platform, ['demo.mp3'])
  expect(screen.getByText('Unsupported file')).toBeOnTheScreen()
})

describe('a file sent during a capture', () => {
  beforeEach(async () => {
    const platform = await launch_app()
    await start_capture('Clap')
    await open_with_afterroom(platform, ['Steel Plate.wav'])
  })

  test('is kept as well as the capture', async () => {
    await wait_for_text('Review')
    await press_button('Save')
    await press_button('Back')
    expect(get_listed_names()).toEqual([...STARTER_NAMES, 'Room 1', 'Steel Plate'])
  })

  test('opens Review if the capture is cancelled', async () => {
    await press_button('Cancel')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Steel Plate')
  })
})

describe('a file sent while Review is open', () => {
  beforeEach(async () => {
    const platform = await launch_app()
    await import_files(platform, ['Steel Plate.wav'])
    await open_with_afterroom(platform, ['Old Chapel.wav'])
  })

  test('leaves that Review on screen', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Steel Plate')
  })

  test('shows its result after that Review', async () => {
    await press_button('Save')
    expect(screen.getByText('1 saved')).toBeOnTheScreen()
  })
})

test('Stop leaves the remaining files unread', async () => {
  const platform = await launch_app()
  const [first_file, second_file] = create_picked_files(platform, ['Steel Plate.wav', 'Old Chapel.wav'])
  const open_slowly = () => new Promise((resolve) => setTimeout(resolve, 2000)).then(second_file.open)
  platform.picker.pick_audio_files.mockResolvedValueOnce([first_file, { ...second_file, open: open_slowly }])
  await press_button('Import')
  await press_button('Stop')
  await wait_for_text('STOPPED')
  expect(screen.getByText('1 saved')).toBeOnTheScreen()
})

describe('several files', () => {
  beforeEach(async () => import_files(await launch_app(), ['Steel Plate.wav', 'Ambisonic.wav', 'Steel Plate.wav']))

  test.each([
    ['saved', /^RT60 1\.\d\d s · Mono$/],
    ['refused', 'It has 4 channels. Use mono or stereo.'],
    ['repeated', 'Already saved as “Steel Plate”']
  ])('show the result of the %s file', (_, result) => {
    expect(screen.getByText(result)).toBeOnTheScreen()
  })

  test('are saved without a Review', async () => {
    await press_button('Done')
    expect(get_listed_names()).toEqual([...STARTER_NAMES, 'Steel Plate'])
  })
})
