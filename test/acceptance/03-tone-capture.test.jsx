import { screen } from '@testing-library/react-native'

import { capture_room, launch_app, press_button, wait_for_text } from '#test/support/app-driver.jsx'

describe('check 3: a tone capture in a quiet tiled room', () => {
  beforeEach(() => launch_app({ scenario_name: 'tiled-room' }))

  test('reaches Review within 15 s of simulated time', async () => {
    await press_button('Capture')
    const start_ms = Date.now()
    await press_button('Start')
    await wait_for_text('Review')
    expect(Date.now() - start_ms).toBeLessThan(15_000)
  })

  test('shows a stereo decay curve with an RT60 between 0.2 and 3 s', async () => {
    await capture_room()
    const rt60_sec = Number(screen.getByText(/^\d+\.\d\d$/).props.children)
    expect(screen.getByRole('img', { name: /^Stereo decay curve/ })).toBeOnTheScreen()
    expect(rt60_sec).toBeGreaterThan(0.2)
    expect(rt60_sec).toBeLessThan(3)
  })
})
