// Tracks the peak of a recording, and fails the capture as soon as it clips.

import { CAPTURE_FAILURES } from '#core/capture/messages.js'
import { amplitude_to_db, db_to_amplitude } from '#core/dsp/decibels.js'
import { get_peak } from '#core/dsp/levels.js'
import { create_user_error } from '#core/errors.js'

const CLIPPING_DBFS = -0.1

export const create_input_level = () => {
  let peak = 0
  const get_peak_dbfs = () => amplitude_to_db(peak)

  const check_frames = (channels) => {
    peak = Math.max(peak, ...channels.map(get_peak))
    if (peak >= Math.fround(db_to_amplitude(CLIPPING_DBFS))) throw create_user_error(CAPTURE_FAILURES.clipping)
  }

  return { check_frames, get_peak_dbfs }
}
