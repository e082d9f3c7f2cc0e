// Tracks the peak of a recording, and fails the capture as soon as it clips.

import { CAPTURE_FAILURES, create_capture_error } from '#core/capture/messages.js'
import { amplitude_to_db, db_to_amplitude } from '#core/dsp/decibels.js'
import { get_peak } from '#core/dsp/levels.js'

const CLIPPING_DBFS = -0.1
// Reported for silence, which keeps the level finite.
const LOWEST_PEAK_DBFS = -120

// Views of the frames from `start` up to `end`, which may lie outside the channels.
export const slice_channels = (channels, start, end = Infinity) =>
  channels.map((samples) => samples.subarray(Math.max(0, start), Math.max(0, end)))

export const create_input_level = () => {
  let peak = db_to_amplitude(LOWEST_PEAK_DBFS)
  const get_peak_dbfs = () => amplitude_to_db(peak)

  const check_frames = (channels) => {
    peak = Math.max(peak, ...channels.map(get_peak))
    if (peak >= Math.fround(db_to_amplitude(CLIPPING_DBFS))) throw create_capture_error(CAPTURE_FAILURES.clipping)
  }

  return { check_frames, get_peak_dbfs }
}
