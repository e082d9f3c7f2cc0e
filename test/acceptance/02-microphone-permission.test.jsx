import { screen } from '@testing-library/react-native'

import { get_button, launch_app, press_button, start_capture, wait_for_text } from '#test/support/app-driver.jsx'

describe('check 2: the microphone permission has not been asked', () => {
  test('opening Capture shows no system prompt', async () => {
    const { permissions } = await launch_app({ scenario_name: 'permission-ask' })
    await press_button('Capture')
    expect(permissions.get_prompt_count()).toBe(0)
  })

  test('Start shows the system prompt', async () => {
    const { permissions } = await launch_app({ scenario_name: 'permission-ask' })
    await start_capture()
    expect(permissions.get_prompt_count()).toBe(1)
  })

  test('granting it begins the countdown', async () => {
    await launch_app({ scenario_name: 'permission-ask' })
    await start_capture()
    expect(await wait_for_text('Get ready')).toBeOnTheScreen()
  })

  test('denying it shows the explanation with Open Settings', async () => {
    await launch_app({ scenario_name: 'permission-ask-deny' })
    await start_capture()
    await wait_for_text('Microphone is off')
    expect(screen.getByText(/listens only while you capture a room/)).toBeOnTheScreen()
    expect(get_button('Open Settings')).toBeOnTheScreen()
  })
})
