import { act, fireEvent, screen } from '@testing-library/react-native'

import {
  advance_time, create_device_with_rooms, create_scenario_device, get_button, get_listed_names, launch_app, open_room,
  press_button, run_accessibility_action, STARTER_NAMES
} from '#test/support/app-driver.jsx'

const open_starter = async () => {
  const platform = await launch_app()
  await open_room('Small Room')
  return platform
}

const get_slider = (name) => screen.getByRole('adjustable', { name })

test('shows the stored facts of a room', async () => {
  const expected_facts =
    ['Sample rate: 48 kHz', 'Channels: Stereo', 'Source: Tone', 'Speaker/mic corrected: No', 'Length: 0.10 s']
  await launch_app({ device: await create_device_with_rooms(['Attic']) })
  await open_room('Attic')
  expect(expected_facts.filter((fact) => screen.queryByLabelText(fact))).toEqual(expected_facts)
})

test('summarises the decay by frequency for a screen reader', async () => {
  await open_starter()
  expect(screen.getByRole('img', { name: /^125 hertz: 0\.\d seconds\..*8000 hertz/ })).toBeOnTheScreen()
})

describe('actions', () => {
  test('a starter offers neither Rename nor Delete', async () => {
    await open_starter()
    expect(screen.queryByRole('button', { name: /^(Rename|Delete)/ })).toBeNull()
  })

  test('Duplicate opens the numbered copy', async () => {
    await open_starter()
    await press_button('Duplicate')
    expect(screen.getByRole('heading', { name: 'Small Room 2' })).toBeOnTheScreen()
  })

  test('Back during Duplicate stays on Rooms, which lists the copy', async () => {
    await open_starter()
    await advance_time()
    fireEvent.press(get_button('Duplicate'))
    fireEvent.press(get_button('Back'))
    await advance_time()
    expect(get_listed_names()).toEqual([...STARTER_NAMES, 'Small Room 2'])
  })

  test('a confirmed Delete returns to Rooms without the room', async () => {
    await launch_app({ device: await create_device_with_rooms(['Attic']) })
    await open_room('Attic')
    await press_button('Delete')
    await press_button('Delete')
    expect(get_listed_names()).toEqual(STARTER_NAMES)
  })

  test('a room whose file is gone can be deleted but not shared', async () => {
    await launch_app({ device: await create_scenario_device('missing-audio') })
    await open_room('Stairwell')
    expect(get_button('Share')).toBeDisabled()
    expect(get_button('Delete')).toBeEnabled()
  })
})

describe('preview', () => {
  test('a screen reader raises Mix in steps of 5', async () => {
    await open_starter()
    await run_accessibility_action(get_slider('Mix'), 'increment')
    expect(get_slider('Mix')).toHaveAccessibilityValue({ now: 35 })
  })

  test('Length does not pass 100', async () => {
    await open_starter()
    await run_accessibility_action(get_slider('Length'), 'increment')
    expect(get_slider('Length')).toHaveAccessibilityValue({ now: 100 })
  })

  test('stops on leaving the page', async () => {
    const { audio } = await open_starter()
    await press_button('Preview')
    expect(audio.is_playback_open()).toBe(true)
    await press_button('Back')
    await advance_time()
    expect(audio.is_playback_open()).toBe(false)
  })

  test('stops on leaving the app', async () => {
    const { app_state } = await open_starter()
    await press_button('Preview')
    await act(async () => app_state.set_state('background'))
    expect(get_button('Preview')).toBeOnTheScreen()
  })
})
