// Simulated sounds other than the sweep: background noise, a hand clap and a door slam.

import { db_to_amplitude } from '#core/dsp/decibels.js'
import { design_high_pass, design_low_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

import { design_resonance } from './hardware.js'
import { create_random_values } from './random-values.js'
import { create_white_noise } from './white-noise.js'

// Equally strong one-pole noises, two octaves apart, sum to a pink spectrum between the outer two.
const PINK_POLES_HZ = [16, 64, 256, 1024, 4096, 16384]
const HUM_HZ = 50
// Amplitudes of the mains frequency and its harmonics, relative to the RMS of the pink noise.
const HUM_AMPLITUDES = [0.4, 0.2, 0.15]

// The power per hertz of the pink noise at 0 dBFS.
export const get_noise_density = (frequency_hz) => 1 / (frequency_hz * PINK_POLES_HZ.length * Math.log(4))

// Pink noise with an RMS of `level_dbfs`, plus mains hum. Returns a function that reads the next `frame_count` frames.
export const create_noise_source = ({ seed, sample_rate, level_dbfs }) => {
  const { draw_uniform } = create_random_values({ seed, stream: 'noise' })
  const rms = db_to_amplitude(level_dbfs)
  const feedbacks = Float64Array.from(PINK_POLES_HZ, (pole_hz) => Math.exp(-2 * Math.PI * pole_hz / sample_rate))
  const input_gains = feedbacks.map((feedback) => Math.sqrt(3 * (1 - feedback ** 2) / feedbacks.length))
  const states = new Float64Array(feedbacks.length)
  const hum_frame_count = Math.round(sample_rate / HUM_HZ)
  const hum_cycle = Float32Array.from({ length: hum_frame_count }, (_, index) => HUM_AMPLITUDES.reduce(
    (sum, amplitude, harmonic) => sum + amplitude * Math.sin(2 * Math.PI * (harmonic + 1) * index / hum_frame_count), 0
  ))
  let hum_index = 0

  return (frame_count) => {
    const samples = new Float32Array(frame_count)
    for (let index = 0; index < frame_count; index++) {
      let sum = hum_cycle[hum_index++ % hum_frame_count]
      for (let pole = 0; pole < states.length; pole++) {
        states[pole] = feedbacks[pole] * states[pole] + input_gains[pole] * draw_uniform(-1, 1)
        sum += states[pole]
      }
      samples[index] = rms * sum
    }
    return samples
  }
}

const create_noise_burst = ({ seed, time_constant_sec, duration_sec }) =>
  create_white_noise({ frame_count: duration_sec * ROOM_SAMPLE_RATE, seed })
    .map((sample, index) => sample * Math.exp(-index / (time_constant_sec * ROOM_SAMPLE_RATE)))

// A burst of a few milliseconds that excites the cavity between the hands.
export const create_clap = ({ seed }) => {
  const { draw_uniform, draw_log_uniform, draw_seed } = create_random_values({ seed, stream: 'clap' })
  const treble_feedback = Math.exp(-2 * Math.PI * draw_uniform(1200, 2500) / ROOM_SAMPLE_RATE)
  const filter = create_filter([
    ...design_high_pass({ cutoff_hz: draw_uniform(250, 400), order: 2 }),
    design_resonance({ frequency_hz: draw_log_uniform(630, 1850), quality_factor: 2, gain_db: draw_uniform(3, 9) }),
    { b0: 1 - treble_feedback, b1: 0, b2: 0, a1: -treble_feedback, a2: 0 }
  ])
  const time_constant_sec = draw_uniform(0.0007, 0.002)
  return filter(create_noise_burst({ seed: draw_seed(), time_constant_sec, duration_sec: 0.05 }))
}

// A heavy thump with the rattle of a latch.
export const create_door_slam = ({ seed }) => {
  const { draw_seed } = create_random_values({ seed, stream: 'door_slam' })
  const filter = create_filter([
    ...design_low_pass({ cutoff_hz: 2000, order: 2 }),
    design_resonance({ frequency_hz: 70, quality_factor: 0.4, gain_db: 20 })
  ])
  return filter(create_noise_burst({ seed: draw_seed(), time_constant_sec: 0.03, duration_sec: 0.3 }))
}
