import { fireEvent, screen } from '@testing-library/react-native'

import {
  create_device_with_rooms, create_scenario_device, get_listed_names, get_room_row, launch_app, press_button,
  run_accessibility_action, STARTER_NAMES, type_name
} from '#test/support/app-driver.jsx'

const FIVE_NAMES = ['Attic', 'Cellar', 'Église', 'Garage', 'Stairwell']

describe('search', () => {
  const search_for = async (query) => {
    await launch_app({ device: await create_device_with_rooms(FIVE_NAMES) })
    await press_button('Search')
    fireEvent.changeText(screen.getByLabelText('Search rooms'), query)
  }

  test('is not offered for nine rooms', async () => {
    await launch_app({ device: await create_device_with_rooms(FIVE_NAMES.slice(1)) })
    expect(screen.queryByRole('button', { name: 'Search' })).toBeNull()
  })

  test('lists only the matching rooms', async () => {
    await search_for('eglise')
    expect(get_listed_names()).toEqual(['Église'])
  })

  test('says when nothing matches', async () => {
    await search_for('cathedral')
    expect(screen.getByText('No rooms found')).toBeOnTheScreen()
  })
})

describe('row actions', () => {
  beforeEach(async () => launch_app({ device: await create_device_with_rooms(['Attic']) }))

  test('Rename changes the listed name', async () => {
    await run_accessibility_action(get_room_row('Attic'), 'rename')
    type_name('Loft')
    await press_button('Save')
    expect(get_listed_names()).toEqual([...STARTER_NAMES, 'Loft'])
  })

  test('a confirmed Delete removes the room', async () => {
    await run_accessibility_action(get_room_row('Attic'), 'delete')
    await press_button('Delete')
    expect(get_listed_names()).toEqual(STARTER_NAMES)
  })

  test('a cancelled Delete keeps the room', async () => {
    await run_accessibility_action(get_room_row('Attic'), 'delete')
    await press_button('Cancel')
    expect(get_listed_names()).toEqual([...STARTER_NAMES, 'Attic'])
  })

  test('a starter can only be opened', () => {
    expect(get_room_row('Church').props.accessibilityActions).toEqual([{ name: 'activate', label: 'Open' }])
  })
})

describe('storage faults', () => {
  test.each([
    ['missing-audio', 'Audio missing'],
    ['damaged-json', /^A room lost its details/],
    ['storage-unavailable', 'Your rooms couldn’t be opened']
  ])('the %s scenario is reported at launch', async (scenario_name, message) => {
    await launch_app({ device: await create_scenario_device(scenario_name) })
    expect(screen.getByText(message)).toBeOnTheScreen()
  })
})
