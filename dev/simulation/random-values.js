// Seeded parameter draws for the simulation.

import { create_random } from '#core/dsp/random.js'

// Each part of a simulation draws from its own stream, so that setting one parameter leaves the others as they were.
const STREAMS = ['room', 'hardware', 'recording', 'noise', 'clap', 'door_slam']

export const create_random_values = ({ seed, stream }) => {
  const get_random = create_random(seed * STREAMS.length + STREAMS.indexOf(stream))
  return {
    draw_uniform: (low, high) => low + (high - low) * get_random(),
    draw_log_uniform: (low, high) => low * (high / low) ** get_random(),
    draw_seed: () => Math.floor(get_random() * 2 ** 24)
  }
}
