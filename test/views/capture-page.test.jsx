import { act, screen } from '@testing-library/react-native'

import {
  advance_time, choose_option, get_button, launch_app, press_button, restart_app, start_capture, wait_for_text
} from '#test/support/app-driver.jsx'

const open_capture = async (scenario_name) => {
  const platform = await launch_app({ scenario_name })
  await press_button('Capture')
  await advance_time(1500)
  return platform
}

describe('before Start', () => {
  test('names the input and the output', async () => {
    await open_capture()
    expect(screen.getByLabelText('Input: iPhone Microphone')).toBeOnTheScreen()
    expect(screen.getByLabelText('Output: iPhone Speaker')).toBeOnTheScreen()
  })

  test('reads a quiet room from the meter', async () => {
    await open_capture()
    expect(screen.getByText('Room is quiet')).toBeOnTheScreen()
  })

  test('says that an external device is not corrected', async () => {
    await open_capture('usb-stereo')
    expect(screen.getByText(/no speaker or microphone correction/)).toBeOnTheScreen()
  })

  test('warns of a low volume until it is turned up', async () => {
    const { audio } = await open_capture('low-volume')
    expect(screen.getByText(/^The volume is low/)).toBeOnTheScreen()
    await act(async () => audio.set_route({ volume: 0.9 }))
    expect(screen.queryByText(/^The volume is low/)).toBeNull()
  })

  test('refuses a Bluetooth output for a tone', async () => {
    await open_capture('bluetooth')
    expect(screen.getByText('Use the phone speaker or a wired/USB speaker')).toBeOnTheScreen()
  })

  test('accepts a Bluetooth output for a clap', async () => {
    await open_capture('bluetooth')
    await choose_option('Clap')
    expect(screen.queryByText('Use the phone speaker or a wired/USB speaker')).toBeNull()
  })

  test('remembers the method after a restart', async () => {
    const platform = await open_capture()
    await choose_option('Clap')
    await restart_app(platform)
    await press_button('Capture')
    expect(screen.getByRole('radio', { name: 'Clap' })).toBeChecked()
  })

  test('closes the permission sheet on return from the system settings', async () => {
    await open_capture('permission-denied')
    await press_button('Open Settings')
    expect(await wait_for_text('READY')).toBeOnTheScreen()
  })

  test('releases the microphone on leaving the page', async () => {
    const { audio } = await open_capture()
    await press_button('Back')
    await advance_time()
    expect(audio.is_microphone_open()).toBe(false)
  })
})

describe('while capturing', () => {
  test('Cancel returns to Start', async () => {
    await open_capture()
    await press_button('Start')
    await wait_for_text('Keep still')
    await press_button('Cancel')
    expect(get_button('Start')).toBeOnTheScreen()
  })
})

describe('a failure', () => {
  test.each([
    ['clipping', 'Too loud — move the phone away or lower the volume'],
    ['muted-speaker', 'No tone heard — turn the volume up and unplug headphones'],
    ['route-change', 'Capture interrupted'],
    ['dead-recorder', /^The microphone isn.t responding$/],
    ['airplay', 'Use the phone speaker or a wired/USB speaker']
  ])('in the %s scenario shows its message', async (scenario_name, message) => {
    await launch_app({ scenario_name })
    await start_capture()
    await wait_for_text('Nothing saved')
    expect(screen.getByRole('heading', { name: message })).toBeOnTheScreen()
  })

  test('before any recording shows no level meter', async () => {
    await launch_app({ scenario_name: 'bluetooth' })
    await start_capture()
    await wait_for_text('Nothing saved')
    expect(screen.queryByText('INPUT', { includeHiddenElements: true })).toBeNull()
  })

  test('is followed by a working Try again', async () => {
    await launch_app({ scenario_name: 'call' })
    await start_capture('Clap')
    await wait_for_text('Capture interrupted')
    await press_button('Try again')
    expect(await wait_for_text('Review')).toBeOnTheScreen()
  })
})
