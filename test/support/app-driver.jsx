// Renders the whole app over stand-ins under Jest's fake timers, and acts on it as a user does.

import { randomUUID } from 'node:crypto'

import { act, fireEvent, render, screen, within } from '@testing-library/react-native'

import { App } from '#app'
import { create_simulated_hardware } from '#dev/hardware-scenarios.js'
import { create_picked_file } from '#dev/stand-ins/picked-file.js'
import { create_simulated_text_size } from '#dev/stand-ins/simulated-text-size.js'
import { create_scenario_storage } from '#dev/storage-scenarios.js'
import { DOUBLE_TAP_MS } from '#views/hooks/use-double-tap-guard.js'

import { create_device, launch_library } from './memory-room-store.js'
import { create_recording_audio_context } from './recording-audio-context.js'
import { REPOSITORY_ASSETS } from './repository-assets.js'
import { SAMPLE_FILES } from './sample-files.js'

const POLL_INTERVAL_MS = 250
const DEFAULT_TIMEOUT_MS = 20_000

export const STARTER_NAMES = ['Small Room', 'Live Studio', 'Stone Chamber', 'Concert Hall', 'Church']

// By default, until a page or dialog that has just appeared has stopped moving and accepts touches.
export const advance_time = (duration_ms = DOUBLE_TAP_MS) => act(() => jest.advanceTimersByTimeAsync(duration_ms))

// `room_names` are saved in order, so the last one is the newest.
export const create_device_with_rooms = async (room_names) => {
  const library = await launch_library()
  for (const name of room_names) await library.save_room(name)
  return library.device
}

export const create_scenario_device = (name) => create_scenario_storage({ name, assets: REPOSITORY_ASSETS })

// Resolves to the platform. Launching again with the same `device` is a restart of the app.
export const launch_app = async ({ scenario_name, device = create_device(), os = 'ios' } = {}) => {
  jest.useFakeTimers()
  const platform = {
    os,
    files: device.files,
    storage: device.storage,
    picker: { pick_audio_files: jest.fn(), on_files_opened: jest.fn(() => () => {}) },
    share_file: jest.fn(async () => {}),
    text_size: create_simulated_text_size(),
    create_uuid: randomUUID,
    yield_to_event_loop: async () => {},
    set_native_theme: () => {},
    notify_rooms_changed: async () => {},
    ...create_simulated_hardware({ scenario_name, create_audio_context: create_recording_audio_context })
  }
  render(<App platform={platform} />)
  await advance_time()
  return platform
}

export const restart_app = (platform) => {
  screen.unmount()
  return launch_app({ device: platform })
}

export const wait_for_text = async (text, { timeout_ms = DEFAULT_TIMEOUT_MS } = {}) => {
  for (let elapsed_ms = 0; elapsed_ms < timeout_ms && !screen.queryByText(text); elapsed_ms += POLL_INTERVAL_MS) {
    await advance_time(POLL_INTERVAL_MS)
  }
  return screen.getByText(text)
}

const press_element = async (element) => {
  await advance_time()
  fireEvent.press(element)
  await advance_time()
}

export const get_button = (name) => screen.getByRole('button', { name })

export const press_button = (name) => press_element(get_button(name))

export const choose_option = (name) => press_element(screen.getByRole('radio', { name }))

export const type_name = (name) => fireEvent.changeText(screen.getByLabelText('Name'), name)

export const get_room_row = (name) => screen.getByRole('link', { name: new RegExp(`^${name}, `) })

export const get_listed_names = () => screen.queryAllByRole('link').map((row) => row.props['aria-label'].split(', ')[0])

export const open_room = (name) => press_element(within(get_room_row(name)).getByText(name))

export const run_accessibility_action = async (element, actionName) => {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })
  await advance_time()
}

export const start_capture = async (method = 'Tone') => {
  await press_button('Capture')
  await choose_option(method)
  await press_button('Start')
}

export const capture_room = async (method) => {
  await start_capture(method)
  await wait_for_text('Review')
}

// `file_names` are keys of SAMPLE_FILES.
export const create_picked_files = ({ files }, file_names) =>
  file_names.map((name) => create_picked_file({ files, name, load_bytes: SAMPLE_FILES[name] }))

export const import_files = (platform, file_names) => {
  platform.picker.pick_audio_files.mockResolvedValueOnce(create_picked_files(platform, file_names))
  return press_button('Import')
}
