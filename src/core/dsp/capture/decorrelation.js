// Makes a stereo pair from a mono response with one Schroeder all-pass per side. Each side keeps the magnitude
// spectrum, the sides correlate by 0.2, and their sum has no notch. A cascade of all-passes would cancel in mono.

import { CHUNK_FRAME_COUNT } from '#core/dsp/chunks.js'

// A prime, about 7 ms: too short to be heard as an echo.
const DELAY_FRAMES = 331
const COEFFICIENT = 0.5

const run_all_passes = (samples, left, right, start, end) => {
  const coefficient = COEFFICIENT
  for (let index = start, delayed = start - DELAY_FRAMES; index < end; index++, delayed++) {
    const input = samples[index]
    if (delayed < 0) {
      left[index] = -coefficient * input
      right[index] = coefficient * input
    } else {
      const delayed_input = samples[delayed]
      left[index] = delayed_input + coefficient * (left[delayed] - input)
      right[index] = delayed_input - coefficient * (right[delayed] - input)
    }
  }
}

export function * decorrelate_mono ({ samples }) {
  const { length } = samples
  const left = new Float32Array(length)
  const right = new Float32Array(length)
  for (let start = 0; start < length; start += CHUNK_FRAME_COUNT) {
    run_all_passes(samples, left, right, start, Math.min(length, start + CHUNK_FRAME_COUNT))
    yield
  }
  return [left, right]
}
