// Imports picked files. One file goes to Review ('reading', then 'review' or 'failed'). Several are saved directly
// ('importing', then 'finished' with a result per file), and so is one file while Review already holds a draft.

import limit_concurrency from 'p-limit'
import { createStore } from 'zustand/vanilla'

import { CancelledError } from '#core/errors.js'
import { create_storage_error, run_best_effort } from '#core/storage/storage-errors.js'

import { import_file } from './import-file.js'
import { suggest_name } from './review-store.js'
import { ROOM_FAILURES } from './room-failures.js'
import { write_draft_wav } from './room-files.js'

const IDLE_STATE = {
  status: 'idle', file_count: 0, current_name: '', progress: 0, error: null, was_stopped: false, results: []
}

const describe_error = (cause) => {
  const { message, detail } = create_storage_error({ ...ROOM_FAILURES.import, cause })
  return { message, detail }
}

export const create_importer = ({ files, directories, room_store, review_store, run_task }) => {
  const store = createStore(() => IDLE_STATE)
  // A stopped batch finishes its current file operation before the next batch starts.
  const enqueue_batch = limit_concurrency(1)
  // The running batch that the state describes: { queued_files, controller, completion }, or null.
  let current_batch = null

  const update_state = (batch, changes) => {
    if (batch === current_batch) store.setState(changes)
  }

  const finish_batch = (batch, changes) => {
    if (batch !== current_batch) return
    current_batch = null
    store.setState(changes)
  }

  const is_review_empty = () => review_store.store.getState().draft === null
  const is_single_file = (batch) => batch === current_batch && store.getState().status === 'reading'

  const read_draft = async ({ batch, picked_file }) => {
    try {
      const { path } = await picked_file.open()
      const on_progress = (progress) => update_state(batch, { progress })
      const { signal } = batch.controller
      return await import_file({ files, path, file_name: picked_file.name, run_task, signal, on_progress })
    } finally {
      await run_best_effort(picked_file.release)
    }
  }

  // A room whose audio is missing does not count: importing its file again is how the user gets it back.
  const find_identical_room = (ir_hash) => {
    const { rooms, missing_audio_ids } = room_store.store.getState()
    return rooms.find((room) => room.irHash === ir_hash && !missing_audio_ids.includes(room.id))
  }

  const save_unless_identical = async ({ draft, signal }) => {
    const path = `${directories.cache}/import.wav`
    try {
      await write_draft_wav({ files, path, draft, run_task, signal })
      const identical_room = find_identical_room(await files.hash_file({ path }))
      if (identical_room) return { outcome: 'skipped', room: identical_room }
      const name = suggest_name({ draft, room_store })
      const room = await room_store.save_room({ draft, name, encoded_wav_path: path })
      return { outcome: 'saved', room, warnings: draft.warnings }
    } finally {
      await run_best_effort(() => files.remove({ path }))
    }
  }

  const import_picked_file = async ({ batch, picked_file }) => {
    const add_result = (result) => update_state(batch, ({ results }) => ({
      results: [...results, { file_name: picked_file.name, room: null, warnings: [], error: null, ...result }]
    }))
    update_state(batch, { current_name: picked_file.name, progress: 0 })
    try {
      const draft = await read_draft({ batch, picked_file })
      if (is_single_file(batch) && is_review_empty()) {
        const persistence = review_store.begin_review({ draft })
        finish_batch(batch, { status: 'review' })
        await persistence
      } else {
        add_result(await save_unless_identical({ draft, signal: batch.controller.signal }))
      }
    } catch (cause) {
      if (cause instanceof CancelledError) return
      if (is_single_file(batch)) finish_batch(batch, { status: 'failed', error: describe_error(cause) })
      else add_result({ outcome: 'failed', error: describe_error(cause) })
    }
  }

  const run_batch = async (batch) => {
    const { queued_files, controller: { signal } } = batch
    while (queued_files.length > 0 && !signal.aborted) {
      await import_picked_file({ batch, picked_file: queued_files.shift() })
    }
    finish_batch(batch, { status: 'finished', current_name: '', was_stopped: signal.aborted })
    for (const unread_file of queued_files) await run_best_effort(unread_file.release)
  }

  // Sets the status before it returns, and resolves when the batch ends. Files that arrive during a batch join it.
  const import_files = async (picked_files) => {
    if (picked_files.length === 0) return
    if (current_batch !== null && !current_batch.controller.signal.aborted) {
      current_batch.queued_files.push(...picked_files)
      store.setState(({ file_count }) => ({ status: 'importing', file_count: file_count + picked_files.length }))
      return current_batch.completion
    }

    const batch = { queued_files: [...picked_files], controller: new AbortController() }
    batch.completion = enqueue_batch(() => run_batch(batch))
    current_batch = batch
    const status = picked_files.length === 1 && is_review_empty() ? 'reading' : 'importing'
    store.setState({ ...IDLE_STATE, status, file_count: picked_files.length, current_name: picked_files[0].name })
    return batch.completion
  }

  // Stops any import, and forgets its results. Rooms that were already saved stay.
  const reset = () => {
    current_batch?.controller.abort()
    current_batch = null
    store.setState(IDLE_STATE)
  }

  const stop = () => {
    if (store.getState().status === 'reading') reset()
    else current_batch?.controller.abort()
  }

  return { store, import_files, stop, reset }
}
