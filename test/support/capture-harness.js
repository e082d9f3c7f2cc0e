// The real capture session over simulated hardware and in-memory files. Needs Jest's fake timers.

import { randomUUID } from 'node:crypto'

import { create_capture_session } from '#core/capture/capture-session.js'
import { create_settings_store } from '#core/settings/settings-store.js'
import { create_simulated_hardware } from '#dev/hardware-scenarios.js'
import { run_task } from '#dev/run-steps.js'
import { create_memory_files } from '#dev/stand-ins/memory-files.js'
import { create_memory_storage } from '#dev/stand-ins/memory-storage.js'

import { REPOSITORY_ASSETS } from './repository-assets.js'

const POLL_INTERVAL_MS = 40
const TIMEOUT_MS = 20_000

export const NO_RESOURCES = Object.freeze({
  is_microphone_open: false, is_screen_kept_on: false, timer_count: 0, cache_paths: []
})

const wait_until = async (is_done) => {
  const start_ms = Date.now()
  while (!is_done()) {
    if (Date.now() - start_ms > TIMEOUT_MS) throw new Error(`${is_done} was still false after ${TIMEOUT_MS} ms.`)
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)
  }
}

// `entries` are the files on disk, as create_memory_files() takes them.
export const create_capture_dependencies = async ({ scenario_name, entries = new Map() } = {}) => {
  const files = create_memory_files({ assets: REPOSITORY_ASSETS, entries })
  const storage = create_memory_storage()
  const platform = { ...create_simulated_hardware({ scenario_name }), files, storage, create_uuid: randomUUID }
  return { platform, directories: await files.get_directories(), run_task }
}

// Resolves as soon as open() has, which is before the microphone delivers.
export const open_capture_session = async ({ scenario_name, method = 'tone', entries = new Map() } = {}) => {
  const { platform, directories, run_task } = await create_capture_dependencies({ scenario_name, entries })
  const settings_store = create_settings_store({ ...platform, directories, notify_rooms_changed: async () => {} })
  const drafts = []
  const review_store = { begin_review: async ({ draft }) => { drafts.push(draft) } }
  const session = create_capture_session({ platform, directories, run_task, settings_store, review_store })
  await session.set_method(method)
  await session.open()

  const get_state = session.store.getState

  // Resolves to the state in which the attempt ended.
  const run_capture = async () => {
    let is_over = false
    session.start().then(() => { is_over = true })
    await wait_until(() => is_over)
    return get_state()
  }

  // Waits for a microphone that was still opening to be closed again.
  const get_held_resources = async () => {
    await jest.advanceTimersByTimeAsync(600)
    return {
      is_microphone_open: platform.audio.is_microphone_open(),
      is_screen_kept_on: platform.keep_awake.is_active(),
      timer_count: jest.getTimerCount(),
      cache_paths: [...entries.keys()].filter((path) => path.startsWith(directories.cache))
    }
  }

  // Calls `act` synchronously on the first state that satisfies `matches`. Processing takes no fake time.
  const act_on_state = (matches, act) => {
    const unsubscribe = session.store.subscribe((state) => {
      if (!matches(state)) return
      unsubscribe()
      act()
    })
  }

  const wait_for_phase = (phase) => wait_until(() => get_state().capture_phase === phase)
  const wait_for_meter = () => wait_until(() => get_state().is_metering)

  return {
    ...platform,
    session,
    settings_store,
    drafts,
    get_state,
    run_capture,
    get_held_resources,
    act_on_state,
    wait_for_phase,
    wait_for_meter
  }
}
