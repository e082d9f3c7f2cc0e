// The headline and detail that the user sees for any thrown value.

import { UserError } from '#core/errors.js'

const UNEXPECTED_ERROR = { message: 'Something went wrong', detail: 'Your saved rooms are safe. Please try again.' }

export const describe_error = (error) => error instanceof UserError ? error : UNEXPECTED_ERROR
