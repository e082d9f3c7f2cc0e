import { WaveFile } from 'wavefile'

import { launch_app, open_room, press_button } from '#test/support/app-driver.jsx'
import { launch_library } from '#test/support/memory-room-store.js'

describe.each([1, 2])('check 7: sharing a saved room with channel count %i', (channel_count) => {
  let room
  let shared_path
  let shared_wav

  beforeEach(async () => {
    const library = await launch_library()
    room = await library.save_room('Stairs', { channel_count })
    const { share_file } = await launch_app({ device: library.device })
    await open_room('Stairs')
    await press_button('Share')
    shared_path = share_file.mock.lastCall[0].path
    shared_wav = new WaveFile(await library.read_bytes(shared_path))
  })

  test('offers a stereo 48 kHz WAV', () => {
    expect(shared_wav.fmt).toMatchObject({ numChannels: 2, sampleRate: 48000 })
  })

  test('offers a file whose length matches lengthSec', () => {
    expect(shared_wav.getSamples()[0].length / 48000).toBeCloseTo(room.lengthSec, 6)
  })

  test('names the file after the room', () => {
    expect(shared_path).toMatch(/\/Stairs\.wav$/)
  })
})
