// The recorder's analogue-to-digital converter. Its clock drifts against the player's, so the ratio of the rates is
// not rational, and each frame is interpolated at its exact time with a windowed sinc.

import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

const TAP_COUNT = 32
const PHASE_COUNT = 512

const get_kernel_value = (distance) => {
  const angle = 2 * Math.PI * distance / TAP_COUNT
  const blackman_window = 0.42 + 0.5 * Math.cos(angle) + 0.08 * Math.cos(2 * angle)
  return distance === 0 ? 1 : blackman_window * Math.sin(Math.PI * distance) / (Math.PI * distance)
}

const KERNELS = Array.from({ length: PHASE_COUNT + 1 }, (_, phase) =>
  Float32Array.from({ length: TAP_COUNT }, (_, tap) => get_kernel_value(tap + 1 - TAP_COUNT / 2 - phase / PHASE_COUNT)))

// Records `frame_count` frames at `sample_rate` of a 48 kHz sound that begins `delay_sec` into the recording.
export const digitise_sound = ({ samples, delay_sec, sample_rate, drift_ppm, frame_count }) => {
  const recorded = new Float32Array(frame_count)
  const step = ROOM_SAMPLE_RATE / sample_rate * (1 + drift_ppm / 1e6)

  for (let index = 0; index < frame_count; index++) {
    const position = index * step - delay_sec * ROOM_SAMPLE_RATE
    const first_index = Math.floor(position) + 1 - TAP_COUNT / 2
    const phase = Math.min((position - Math.floor(position)) * PHASE_COUNT, PHASE_COUNT - 1e-9)
    const earlier_kernel = KERNELS[Math.floor(phase)]
    const later_kernel = KERNELS[Math.floor(phase) + 1]
    const tap_end = Math.min(TAP_COUNT, samples.length - first_index)
    let earlier = 0
    let later = 0
    for (let tap = Math.max(0, -first_index); tap < tap_end; tap++) {
      earlier += samples[first_index + tap] * earlier_kernel[tap]
      later += samples[first_index + tap] * later_kernel[tap]
    }
    recorded[index] = earlier + (later - earlier) * (phase - Math.floor(phase))
  }
  return recorded
}
