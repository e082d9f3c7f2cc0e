import { screen } from '@testing-library/react-native'

import { get_listed_names, launch_app, STARTER_NAMES } from '#test/support/app-driver.jsx'

describe('check 1: a fresh install', () => {
  beforeEach(() => launch_app())

  test('lists the five starter rooms', () => {
    expect(get_listed_names()).toEqual(STARTER_NAMES)
  })

  test('marks each of them as a starter', () => {
    expect(screen.getAllByText('Starter · Stereo')).toHaveLength(5)
  })

  test('shows the empty state for the user’s own rooms', () => {
    expect(screen.getByText('Capture your first room')).toBeOnTheScreen()
  })
})
