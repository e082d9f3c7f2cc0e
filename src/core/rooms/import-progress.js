// Combines an import's two stages, reading and analysis, into one progress value that rises evenly from 0 to 1.

import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

// Reading's share of the time on Hermes, without and with resampling.
const READING_SHARE = 0.15
const RESAMPLED_READING_SHARE = 0.55
// The analysis reports no progress of its own, but its number of steps is nearly proportional to its input.
const SAMPLES_PER_ANALYSIS_STEP = 1750

export const create_import_progress = ({ sample_rate, on_progress }) => {
  const reading_share = sample_rate === ROOM_SAMPLE_RATE ? READING_SHARE : RESAMPLED_READING_SHARE
  let reported_percent = 0

  // Only whole percents are reported, because each report renders the screen.
  const report_progress = (progress) => {
    const percent = Math.min(100, Math.floor(100 * progress))
    if (percent === reported_percent) return
    reported_percent = percent
    on_progress?.(percent / 100)
  }

  function * track_analysis ({ steps, channels }) {
    const expected_step_count = channels.length * channels[0].length / SAMPLES_PER_ANALYSIS_STEP
    for (let step_count = 1; ; step_count++) {
      const { done, value } = steps.next()
      if (done) return value
      report_progress(reading_share + (1 - reading_share) * step_count / expected_step_count)
      yield
    }
  }

  return { report_reading: (progress) => report_progress(reading_share * progress), track_analysis }
}
