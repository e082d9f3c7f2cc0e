// The part of a room's impulse that Preview convolves with, as an AudioBuffer. The cost of a ConvolverNode grows with
// the length of its buffer, so the inaudible end is left out.

import { db_to_power } from '#core/dsp/decibels.js'
import { get_energy } from '#core/dsp/levels.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

const AUDIBLE_DECAY_DB = -60
const ENERGY_BLOCK_FRAME_COUNT = 2048
const LENGTH_FADE_FRAME_COUNT = 0.05 * ROOM_SAMPLE_RATE
// react-native-audio-api completes a partial last partition with samples of the one before it, instead of zeros.
const PARTITION_FRAME_COUNT = 128

// The number of frames until the remaining energy is AUDIBLE_DECAY_DB of the total, rounded up to a block.
export function * count_audible_frames ({ channels }) {
  const frame_count = channels[0].length
  const block_energies = []
  for (let start = 0; start < frame_count; start += ENERGY_BLOCK_FRAME_COUNT) {
    const end = Math.min(start + ENERGY_BLOCK_FRAME_COUNT, frame_count)
    block_energies.push(channels.reduce((energy, samples) => energy + get_energy(samples, start, end), 0))
    yield
  }

  const inaudible_energy = db_to_power(AUDIBLE_DECAY_DB) * block_energies.reduce((sum, energy) => sum + energy)
  let block_count = block_energies.length
  for (let tail_energy = 0; block_count > 1; block_count--) {
    tail_energy += block_energies[block_count - 1]
    if (tail_energy > inaudible_energy) break
  }
  return Math.min(block_count * ENERGY_BLOCK_FRAME_COUNT, frame_count)
}

// Length keeps the first `length_percent` of the whole impulse and ends it with a fade, as the plug-in does.
export const get_impulse_extent = ({ channels, audible_frame_count, length_percent }) => {
  const frame_count = Math.round(channels[0].length * length_percent / 100)
  const fade_frame_count = Math.min(LENGTH_FADE_FRAME_COUNT, Math.floor(frame_count / 2))
  const is_audibly_shortened = length_percent < 100 && frame_count - fade_frame_count < audible_frame_count
  if (is_audibly_shortened) return { frame_count, fade_frame_count }
  return { frame_count: audible_frame_count, fade_frame_count: 0 }
}

export const create_impulse_buffer = ({ context, channels, frame_count, fade_frame_count }) => {
  const padded_frame_count = Math.ceil(frame_count / PARTITION_FRAME_COUNT) * PARTITION_FRAME_COUNT
  const buffer = context.createBuffer(channels.length, padded_frame_count, ROOM_SAMPLE_RATE)
  channels.forEach((samples, channel_index) => {
    // Not copyToChannel(): given a view, react-native-audio-api copies its whole ArrayBuffer.
    const output = buffer.getChannelData(channel_index)
    output.set(samples.subarray(0, frame_count))
    for (let index = 0; index < fade_frame_count; index++) output[frame_count - 1 - index] *= index / fade_frame_count
  })
  return buffer
}
