// The two errors that callers are expected to handle. Any other exception is a defect or a platform failure.

// `message` and `detail` are shown to the user as written: a headline, then the cause or the next step.
export class UserError extends Error {
  constructor (message, { detail = null, cause } = {}) {
    super(message)
    this.name = 'UserError'
    this.detail = detail
    this.cause = cause
  }
}

export class CancelledError extends Error {
  constructor () {
    super('The operation was cancelled through its abort signal.')
    this.name = 'CancelledError'
  }
}

// Takes an entry of a failure table, such as ROOM_FAILURES, and optionally the exception behind it.
export const create_user_error = ({ message, detail, cause }) => new UserError(message, { detail, cause })

// The { message, detail } to show for an exception that goes no further. An unexpected one is logged, because
// `fallback` says nothing about its cause.
export const report_failure = ({ error, fallback }) => {
  if (error instanceof UserError) return { message: error.message, detail: error.detail }
  console.warn(fallback.message, error)
  return fallback
}
