// The draft in Review and the name typed for it. Both are kept on disk until Save or Discard, so that they survive
// the app being killed.

import limit_concurrency from 'p-limit'
import { createStore } from 'zustand/vanilla'

import { run_best_effort } from '#core/storage/storage-errors.js'

import { create_pending_capture } from './pending-capture.js'
import { normalise_name } from './room-names.js'

// `id` is chosen when the review begins. RoomStore saves an id once, so no repeated save can duplicate the room.
const NO_REVIEW = { id: null, draft: null, name: '' }

export const suggest_name = ({ draft, room_store }) =>
  normalise_name(draft.suggested_name ?? '') || room_store.get_default_name()

export const create_review_store = ({ files, directories, room_store, run_task }) => {
  const store = createStore(() => NO_REVIEW)
  const pending_capture = create_pending_capture({ files, directories, run_task })
  const enqueue_operation = limit_concurrency(1)
  const enqueue_best_effort = (operation) => enqueue_operation(() => run_best_effort(operation))
  // Reviews that a newer draft replaced before the user decided. They are saved, since a room can be deleted later.
  const replaced_reviews = []
  let persisted_id = null
  let may_have_unread_review = true
  let current_save = null

  const create_review = ({ draft, id = room_store.create_room_id(), name = suggest_name({ draft, room_store }) }) =>
    ({ id, draft, name })

  const remove_persisted_review = async (id) => {
    if (persisted_id !== id) return
    persisted_id = null
    await run_best_effort(pending_capture.remove_review)
  }

  const save_review = async ({ id, draft, name }) => {
    const encoded_wav_path = persisted_id === id ? pending_capture.wav_path : undefined
    const room = await room_store.save_room({ id, draft, name, encoded_wav_path })
    await remove_persisted_review(id)
    return room
  }

  const save_replaced_reviews = async () => {
    while (replaced_reviews.length > 0) {
      const { id, draft, name } = replaced_reviews[0]
      await save_review({ id, draft, name: normalise_name(name) || suggest_name({ draft, room_store }) })
      replaced_reviews.shift()
    }
  }

  // A draft that open() could not read must not be overwritten by the next one.
  const preserve_unread_review = async () => {
    try {
      const review = await pending_capture.read_review()
      if (review !== null) replaced_reviews.push(create_review(review))
    } catch {
      await pending_capture.move_to_library({ id: room_store.create_room_id() })
    }
    may_have_unread_review = false
  }

  // Call after room_store.open(). A draft that cannot be read now stays on disk for the next launch.
  const open = () => enqueue_best_effort(async () => {
    const review = await pending_capture.read_review()
    may_have_unread_review = false
    if (review === null || room_store.find_room(review.id)) return pending_capture.remove_review()
    store.setState(create_review(review))
    persisted_id = store.getState().id
  })

  // The draft is in the state when this returns. The promise resolves when writing it has succeeded or failed.
  const begin_review = ({ draft }) => {
    if (store.getState().draft !== null) replaced_reviews.push(store.getState())
    current_save = null
    const review = create_review({ draft })
    store.setState(review)
    return enqueue_best_effort(async () => {
      if (may_have_unread_review) await preserve_unread_review()
      await save_replaced_reviews()
      await pending_capture.write_review(review)
      persisted_id = review.id
    })
  }

  const set_name = (name) => {
    store.setState({ name })
    const review = store.getState()
    return enqueue_best_effort(async () => {
      const is_latest_keystroke = store.getState() === review
      if (is_latest_keystroke && persisted_id === review.id) await pending_capture.write_json(review)
    })
  }

  const save_current_review = async () => {
    const review = store.getState()
    if (review.draft === null) throw new Error('save() needs a draft: call begin_review() first.')
    // A replaced review that met a full disk may exist only in memory.
    enqueue_best_effort(save_replaced_reviews)
    const room = await enqueue_operation(() => save_review(review))
    if (store.getState().id === review.id) store.setState(NO_REVIEW)
    return room
  }

  // Resolves to the Room. A second tap receives the result of the first; after a failure the draft is still in Review.
  const save = () => {
    current_save ??= save_current_review().catch((error) => {
      current_save = null
      throw error
    })
    return current_save
  }

  const discard = () => {
    const { id, draft } = store.getState()
    store.setState(NO_REVIEW)
    return enqueue_operation(async () => {
      if (draft !== null) await remove_persisted_review(id)
    })
  }

  return { store, open, begin_review, set_name, save, discard }
}
