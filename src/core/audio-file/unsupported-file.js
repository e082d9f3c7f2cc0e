// The error for a file that cannot be read as audio, and the causes that more than one parser reports.

import { UserError } from '#core/errors.js'

export const DAMAGED_DETAIL = 'It is damaged or incomplete. Download or export it again.'
export const COMPRESSED_DETAIL = 'It is compressed. Export it as an uncompressed WAV or AIFF.'
export const NO_AUDIO_DETAIL = 'It contains no audio.'

export const create_unsupported_error = (detail) => new UserError('Unsupported file', { detail })
