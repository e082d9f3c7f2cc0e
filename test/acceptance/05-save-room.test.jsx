import { screen, within } from '@testing-library/react-native'
import AudioWaveform from 'lucide-react-native/icons/audio-waveform'

import {
  capture_room, create_device_with_rooms, get_listed_names, get_room_row, launch_app, press_button, STARTER_NAMES,
  type_name
} from '#test/support/app-driver.jsx'

describe('check 5: a tone capture saved as "Stairwell"', () => {
  beforeEach(async () => {
    await launch_app({ device: await create_device_with_rooms(['Kitchen']) })
    await capture_room()
    type_name('Stairwell')
    await press_button('Save')
  })

  test('opens in Room Detail', () => {
    expect(screen.getByRole('heading', { name: 'Stairwell' })).toBeOnTheScreen()
  })

  test('is at the top of the user’s rooms', async () => {
    await press_button('Back')
    expect(get_listed_names()).toEqual([...STARTER_NAMES, 'Stairwell', 'Kitchen'])
  })

  test('is listed with the tone icon and "Stereo"', async () => {
    await press_button('Back')
    const row = get_room_row('Stairwell')
    expect(row.findAllByType(AudioWaveform)).toHaveLength(1)
    expect(within(row).getByText('Tone · Stereo')).toBeOnTheScreen()
  })
})
