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
