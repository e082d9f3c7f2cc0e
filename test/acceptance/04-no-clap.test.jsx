import { screen } from '@testing-library/react-native'

import { advance_time, launch_app, start_capture } from '#test/support/app-driver.jsx'

describe('check 4: silence in clap mode', () => {
  beforeEach(async () => {
    await launch_app({ scenario_name: 'silence' })
    await start_capture('Clap')
  })

  test('is still asking for a clap after 9 s', async () => {
    await advance_time(9000)
    expect(screen.getByText('Clap once now')).toBeOnTheScreen()
  })

  test('fails with "No clap heard" after 10 s', async () => {
    await advance_time(10_200)
    expect(screen.getByText('No clap heard')).toBeOnTheScreen()
  })
})
