// Finds the direct sound of a captured response, which sets the time origin, and removes it: it describes the phone or
// the hands, and the dry signal takes its place in the mix.

import { power_to_db } from '#core/dsp/decibels.js'
import { apply_fade_in } from '#core/dsp/fades.js'
import { get_energy, get_peak } from '#core/dsp/levels.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { get_median, measure_blocks } from '#core/dsp/statistics.js'

const FRAMES_PER_MS = ROOM_SAMPLE_RATE / 1000
// A trimmed response starts this long before its direct peak.
export const PRE_PEAK_FRAME_COUNT = 2 * FRAMES_PER_MS
// A reflection can be the loudest arrival, so ISO 3382 sets the onset threshold 20 dB lower.
const ARRIVAL_TO_MAX_RATIO = 0.1
// Gaussian noise exceeds six times its RMS once in three hours.
const ARRIVAL_TO_NOISE_RATIO = 6
const LONGEST_ARRIVAL_GAP_FRAMES = 50 * FRAMES_PER_MS
const RISE_FRAME_COUNT = 2 * FRAMES_PER_MS
const NOISE_BLOCK_FRAME_COUNT = 20 * FRAMES_PER_MS
const FADE_FRAME_COUNT = 3 * FRAMES_PER_MS
// The background is measured from 110 to 10 ms before the direct peak.
export const BACKGROUND_LEAD_FRAMES = 110 * FRAMES_PER_MS
const BACKGROUND_FRAME_COUNT = 100 * FRAMES_PER_MS

const find_maximum = (channels, start, end) => {
  const candidates = channels.map((samples) => {
    const range = samples.subarray(start, end)
    const peak = get_peak(range)
    return { samples, peak, index: start + Math.max(range.indexOf(peak), range.indexOf(-peak)) }
  })
  return candidates.reduce((loudest, candidate) => candidate.peak > loudest.peak ? candidate : loudest)
}

// Follows samples above `threshold` backwards from `index`, for as long as they are less than 50 ms apart.
const find_first_arrival = ({ samples, start, index, threshold }) => {
  let arrival = index
  for (let earlier = index; earlier >= start && earlier >= arrival - LONGEST_ARRIVAL_GAP_FRAMES; earlier--) {
    const sample = samples[earlier]
    if (sample > threshold || sample < -threshold) arrival = earlier
  }
  return arrival
}

const measure_noise_rms = (samples) =>
  Math.sqrt(get_median(measure_blocks(samples, NOISE_BLOCK_FRAME_COUNT, get_energy)) / NOISE_BLOCK_FRAME_COUNT)

// The index of the earliest direct peak in any channel between `start` (at least BACKGROUND_LEAD_FRAMES) and `end`.
export const find_direct_peak = ({ channels, start, end }) => {
  const { peak, index } = find_maximum(channels, start, end)
  const arrival = Math.min(...channels.map((samples) => {
    const noise_rms = measure_noise_rms(samples.subarray(0, index))
    const threshold = Math.max(peak * ARRIVAL_TO_MAX_RATIO, noise_rms * ARRIVAL_TO_NOISE_RATIO)
    return find_first_arrival({ samples, start, index, threshold })
  }))
  return find_maximum(channels, arrival, arrival + RISE_FRAME_COUNT).index
}

export const measure_background_power = ({ samples, peak_index }) => {
  const start = peak_index - BACKGROUND_LEAD_FRAMES
  return get_energy(samples, start, start + BACKGROUND_FRAME_COUNT) / BACKGROUND_FRAME_COUNT
}

// How far the loudest early arrival stands above the RMS of the background. Silence gives 0 dB.
export const measure_prominence_db = ({ samples, peak_index }) => {
  const peak = get_peak(samples.subarray(peak_index - RISE_FRAME_COUNT, peak_index + LONGEST_ARRIVAL_GAP_FRAMES))
  return peak === 0 ? 0 : power_to_db(peak ** 2 / measure_background_power({ samples, peak_index }))
}

// Silences trimmed `channels` in place until `duration_ms` after the direct peak, then fades them in. Returns the
// number of silent frames.
export const remove_direct_sound = ({ channels, duration_ms }) => {
  const silent_frame_count = PRE_PEAK_FRAME_COUNT + duration_ms * FRAMES_PER_MS
  for (const samples of channels) {
    samples.fill(0, 0, silent_frame_count)
    apply_fade_in({ samples: samples.subarray(silent_frame_count), frame_count: FADE_FRAME_COUNT })
  }
  return silent_frame_count
}
