import { screen } from '@testing-library/react-native'
import { StatusBar } from 'react-native'

import { dependencies } from '#package.json'
import {
  choose_option, create_scenario_device, get_button, launch_app, press_button, restart_app
} from '#test/support/app-driver.jsx'

const open_settings = async (options) => {
  const platform = await launch_app(options)
  await press_button('Settings')
  return platform
}

describe('appearance', () => {
  test('the theme and accent colour the app after a restart', async () => {
    const platform = await open_settings()
    await choose_option('Dark')
    await choose_option('Teal')
    await restart_app(platform)
    expect(get_button('Capture')).toHaveStyle({ backgroundColor: '#35d6c8' })
  })

  test('the dark theme has a light status bar', async () => {
    await open_settings()
    await choose_option('Dark')
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content')
  })

  test('a setting that cannot be stored shows an error', async () => {
    await open_settings({ device: await create_scenario_device('settings-write-fails') })
    await choose_option('Teal')
    expect(screen.getByText('The setting couldn’t be saved')).toBeOnTheScreen()
  })
})

describe('help', () => {
  test('shows the steps of the chosen host', async () => {
    await open_settings()
    await press_button('Host plug-in help')
    await choose_option('Cubasis')
    expect(screen.getByText('In Insert Effects, tap an empty slot.')).toBeOnTheScreen()
  })

  test('explains sharing a WAV on Android', async () => {
    await open_settings({ os: 'android' })
    await press_button('Host plug-in help')
    expect(screen.getByText('Load it into any convolution reverb.')).toBeOnTheScreen()
  })
})

describe('About', () => {
  beforeEach(async () => {
    await open_settings()
    await press_button('About and privacy')
  })

  test('states that the app works offline', () => {
    expect(screen.getByText('Works offline')).toBeOnTheScreen()
  })

  test('lists the licence of every production dependency', () => {
    expect(Object.keys(dependencies).filter((name) => !screen.queryByText(name))).toEqual([])
  })
})
