// What happens to a failure of the file system or the key-value storage.

import { CancelledError, UserError } from '#core/errors.js'

const FULL_DISK_DETAIL = 'Your phone’s storage is full. Free up some space, then try again.'
const DEFAULT_DETAIL = 'Try again. If it keeps happening, restart your phone.'

// Returns the error to show for `cause`. An error that callers already know how to handle is returned unchanged.
export const create_storage_error = ({ message, detail = DEFAULT_DETAIL, cause }) => {
  if (cause instanceof UserError || cause instanceof CancelledError) return cause
  return new UserError(message, { detail: cause?.code === 'ENOSPC' ? FULL_DISK_DETAIL : detail, cause })
}

// For clean-up and notification: a failure loses nothing, and must not fail the change that has already been made.
export const run_best_effort = async (operation) => {
  try {
    await operation()
    return true
  } catch {
    return false
  }
}
