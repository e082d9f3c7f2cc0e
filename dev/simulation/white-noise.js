// Seeded Gaussian white noise, by the Box-Muller transform.

import { create_random } from '#core/dsp/random.js'

export const create_white_noise = ({ frame_count, seed, rms = 1 }) => {
  const get_random = create_random(seed)
  const samples = new Float32Array(frame_count)
  for (let index = 0; index < frame_count; index++) {
    const radius = rms * Math.sqrt(-2 * Math.log(1 - get_random()))
    samples[index] = radius * Math.cos(2 * Math.PI * get_random())
  }
  return samples
}
