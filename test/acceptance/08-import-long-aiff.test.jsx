import { screen } from '@testing-library/react-native'

import { import_files, launch_app, press_button } from '#test/support/app-driver.jsx'
import { launch_library } from '#test/support/memory-room-store.js'

describe('check 8: importing a 30 s stereo AIFF', () => {
  let platform

  beforeEach(async () => {
    platform = await launch_app()
    await import_files(platform, ['Grain Silo.aiff'])
  })

  test('says in Review that it was shortened', () => {
    expect(screen.getByText(/^Shortened to 20 s/)).toBeOnTheScreen()
  })

  test('saves a 20 s room with the source "import"', async () => {
    await press_button('Save')
    const library = await launch_library({ device: platform })
    expect(library.get_user_rooms()).toMatchObject([{ name: 'Grain Silo', lengthSec: 20, source: 'import' }])
  })
})
