// Decides whether two recorded channels come from two microphones. Interfaces also deliver two channels when one
// input is unconnected, and some copy one microphone to both.

import { db_to_power } from '#core/dsp/decibels.js'
import { get_energy } from '#core/dsp/levels.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

import { measure_background_power, measure_prominence_db } from './direct-sound.js'

// The channels are compared on their reflections, since the direct sound is alike at any two microphones.
const REFLECTIONS_DELAY_FRAMES = ROOM_SAMPLE_RATE / 100
const REFLECTIONS_FRAME_COUNT = ROOM_SAMPLE_RATE / 10
// The peaks of noise alone stand 13 dB above its RMS.
const MIN_PROMINENCE_DB = 20
// A channel this much weaker than the other holds crosstalk.
const CROSSTALK_RATIO = db_to_power(-30)
// A copy differs from its original by less than this, apart from its own noise.
const COPY_ERROR_RATIO = db_to_power(-30)

const get_inner_product = (first, second) => {
  const { length } = first
  let sum = 0
  for (let index = 0; index < length; index++) sum += first[index] * second[index]
  return sum
}

const describe_channel = ({ samples, index, peak_index }) => {
  const start = peak_index + REFLECTIONS_DELAY_FRAMES
  const reflections = samples.subarray(start, start + REFLECTIONS_FRAME_COUNT)
  return {
    index,
    reflections,
    energy: get_energy(reflections),
    noise_energy: measure_background_power({ samples, peak_index }) * REFLECTIONS_FRAME_COUNT,
    has_response: measure_prominence_db({ samples, peak_index }) >= MIN_PROMINENCE_DB
  }
}

// True when the share of energy that a gain does not explain is small, and no more than twice that of the noise.
const is_scaled_copy = (first, second) => {
  const unexplained = 1 - get_inner_product(first.reflections, second.reflections) ** 2 / (first.energy * second.energy)
  const noise_share = first.noise_energy / first.energy + second.noise_energy / second.energy
  return unexplained < Math.min(0.5, COPY_ERROR_RATIO + 2 * noise_share)
}

// The indices of the channels to keep: both for true stereo, otherwise the one that holds the response.
export const select_channel_indices = ({ channels, peak_index }) => {
  if (channels.length === 1) return [0]

  const [better, worse] = channels
    .map((samples, index) => describe_channel({ samples, index, peak_index }))
    .sort((first, second) => second.has_response - first.has_response || second.energy - first.energy)
  const is_connected = worse.has_response && worse.energy > better.energy * CROSSTALK_RATIO
  return is_connected && !is_scaled_copy(better, worse) ? [0, 1] : [better.index]
}
