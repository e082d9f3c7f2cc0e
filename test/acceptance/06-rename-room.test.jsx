import { screen } from '@testing-library/react-native'

import {
  create_device_with_rooms, get_button, get_listed_names, launch_app, open_room, press_button, STARTER_NAMES, type_name
} from '#test/support/app-driver.jsx'

describe('check 6: renaming a saved room', () => {
  beforeEach(async () => {
    await launch_app({ device: await create_device_with_rooms(['Stairwell']) })
    await open_room('Stairwell')
    await press_button('Rename Stairwell')
  })

  test.each(['', '   '])('is blocked for the name "%s"', (name) => {
    type_name(name)
    expect(get_button('Save')).toBeDisabled()
    expect(screen.getByText('A name can’t be empty')).toBeOnTheScreen()
  })

  test('to "Stairs" updates the list', async () => {
    type_name('Stairs')
    await press_button('Save')
    await press_button('Back')
    expect(get_listed_names()).toEqual([...STARTER_NAMES, 'Stairs'])
  })
})
