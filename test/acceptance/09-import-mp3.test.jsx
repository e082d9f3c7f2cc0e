import { screen } from '@testing-library/react-native'

import { get_listed_names, import_files, launch_app, restart_app, STARTER_NAMES } from '#test/support/app-driver.jsx'

describe('check 9: importing an MP3', () => {
  test('shows "Unsupported file" with the cause', async () => {
    await import_files(await launch_app(), ['demo.mp3'])
    expect(screen.getByText('Unsupported file')).toBeOnTheScreen()
    expect(screen.getByText('Choose a WAV or AIFF file.')).toBeOnTheScreen()
  })

  test('saves nothing', async () => {
    const platform = await launch_app()
    await import_files(platform, ['demo.mp3'])
    await restart_app(platform)
    expect(get_listed_names()).toEqual(STARTER_NAMES)
  })
})
