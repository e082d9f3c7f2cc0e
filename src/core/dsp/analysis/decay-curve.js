// The stored decay curve: the energy that remains, in dB below the total, at evenly spaced times.

import { power_to_db } from '#core/dsp/decibels.js'

import { integrate_backward } from './envelope.js'

const POINT_COUNT = 64
const FLOOR_DB = -100

// `length_in_blocks` is the room's whole length, which exceeds the envelope's when the room ends in silence.
export const create_decay_curve = ({ envelope, length_in_blocks }) => {
  const remaining = integrate_backward(envelope)

  return Array.from({ length: POINT_COUNT }, (_, point) => {
    const position = length_in_blocks * point / (POINT_COUNT - 1)
    const block = Math.floor(position)
    if (point === POINT_COUNT - 1 || !(remaining[block] > 0)) return FLOOR_DB

    const level_db = power_to_db((remaining[block] - (position - block) * envelope[block]) / remaining[0])
    // Adding 0 turns -0, which JSON cannot hold, into 0.
    return Math.max(FLOOR_DB, Math.round(10 * level_db) / 10) + 0
  })
}
