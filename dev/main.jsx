// The browser entry: the same App as on the phone, over stand-ins for the phone's hardware.

import { createRoot } from 'react-dom/client'

import { App } from '#app'

import { create_simulated_hardware } from './hardware-scenarios.js'
import { mount_simulator_controls, read_simulator_options } from './simulator-controls.js'
import { create_browser_picker } from './stand-ins/browser-picker.js'
import { create_browser_share } from './stand-ins/browser-share.js'
import { BROWSER_ASSETS, create_browser_files, create_browser_storage } from './stand-ins/browser-storage.js'
import { create_simulated_text_size } from './stand-ins/simulated-text-size.js'
import { create_scenario_storage } from './storage-scenarios.js'

const create_platform = async ({ hardware, storage: storage_scenario, os, text_scale }) => {
  const { files, storage } = storage_scenario
    ? await create_scenario_storage({ name: storage_scenario, assets: BROWSER_ASSETS })
    : { files: await create_browser_files(), storage: await create_browser_storage() }
  const create_audio_context = () => new AudioContext({ sampleRate: 48000 })

  return {
    os,
    files,
    storage,
    picker: create_browser_picker({ files }),
    share_file: create_browser_share({ files }),
    text_size: create_simulated_text_size(Number(text_scale)),
    create_uuid: () => crypto.randomUUID(),
    yield_to_event_loop: () => new Promise((resolve) => setTimeout(resolve)),
    // The preview has no plug-in beside it, and no system views to theme.
    set_native_theme: () => {},
    notify_rooms_changed: async () => {},
    ...create_simulated_hardware({ scenario_name: hardware, create_audio_context, seed: Date.now() })
  }
}

const selected_options = read_simulator_options()
const platform = await create_platform(selected_options)
const form = document.getElementById('simulator')
mount_simulator_controls({ form, selected_options, on_text_scale: platform.text_size.set_scale })
// On a phone the fonts are there before the first frame.
await Promise.all([...document.fonts].map((font) => font.load()))
createRoot(document.getElementById('phone')).render(<App platform={platform} />)
