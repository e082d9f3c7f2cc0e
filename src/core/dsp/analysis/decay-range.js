// Finds the part of an energy envelope that is the room's decay: after the onset and any dominant direct sound, and
// before the noise floor. Positions are block indexes.

import { db_to_power } from '#core/dsp/decibels.js'
import { get_peak } from '#core/dsp/levels.js'

import { integrate_backward } from './envelope.js'

// ISO 3382-1 starts a response where it first comes within 20 dB of its maximum.
const ONSET_LEVEL_DB = -20

// A direct sound with this share of the energy drops the decay curve through most of the fitted range at once.
const DOMINANT_ENERGY_FRACTION = 0.99
const DIRECT_SOUND_SEC = 0.005

const NOISE_FLOOR_FRACTION = 0.1
const NOISE_MARGIN_DB = 3
const MIN_SMOOTHING_SEC = 0.05
// Noise smoothed over this product of bandwidth and time has a standard deviation of 1 dB, a third of the margin.
const MIN_BANDWIDTH_TIME_PRODUCT = 20
// Longer than the gaps between early reflections and than a fluctuation of the decay.
const NOISE_HOLD_SEC = 0.15
// Above the fluctuation of steady noise in the narrowest octave.
const MIN_DECAY_DB = 10

export const find_onset = (envelope) => {
  const threshold = get_peak(envelope) * db_to_power(ONSET_LEVEL_DB)
  return envelope.findIndex((energy) => energy >= threshold)
}

// The first block after a dominant direct sound, or 0 if there is none.
export const find_dominant_direct_sound_end = ({ envelope, block_sec }) => {
  const remaining = integrate_backward(envelope)
  const onset = find_onset(envelope)
  const end = Math.min(envelope.length, onset + Math.round(DIRECT_SOUND_SEC / block_sec))
  return remaining[end] < (1 - DOMINANT_ENERGY_FRACTION) * remaining[onset] ? end : 0
}

const find_loudest_window = ({ remaining, window_length, first_start }) => {
  const start_limit = remaining.length - window_length
  let loudest_start = first_start
  let loudest_energy = 0
  for (let start = first_start; start < start_limit && remaining[start] > loudest_energy; start++) {
    const energy = remaining[start] - remaining[start + window_length]
    if (energy > loudest_energy) {
      loudest_start = start
      loudest_energy = energy
    }
  }
  return { start: loudest_start, energy: loudest_energy }
}

// Where the decay meets the noise floor, given the backward integral from the onset on. It is 0 if nothing decays.
export const find_decay_end = ({ remaining, block_sec, bandwidth_hz = Infinity }) => {
  const block_count = remaining.length - 1
  const floor_length = Math.ceil(NOISE_FLOOR_FRACTION * block_count)
  const smoothing_sec = Math.max(MIN_SMOOTHING_SEC, MIN_BANDWIDTH_TIME_PRODUCT / bandwidth_hz)
  const window_length = Math.min(floor_length, Math.round(smoothing_sec / block_sec))
  const window_noise = remaining[block_count - floor_length] / floor_length * window_length

  // The search starts at the loudest reverberation, so that the silence of a pre-delay is not taken for the end.
  const loudest = find_loudest_window({ remaining, window_length, first_start: window_length })
  const peak_energy = Math.max(loudest.energy, remaining[0] - remaining[window_length])
  if (!(peak_energy > window_noise * db_to_power(MIN_DECAY_DB))) return 0

  const threshold = window_noise * db_to_power(NOISE_MARGIN_DB)
  const hold_length = NOISE_HOLD_SEC / block_sec
  let quiet_start = loudest.start
  for (let start = loudest.start; start + window_length <= block_count; start++) {
    if (remaining[start] - remaining[start + window_length] > threshold) quiet_start = start + 1
    else if (start - quiet_start >= hold_length) return quiet_start + Math.floor(window_length / 2)
  }
  return block_count
}
