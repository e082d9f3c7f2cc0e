// Simulated speakers and microphones. Each seed gives another unit, and none matches the stored compensation.

import { db_to_amplitude } from '#core/dsp/decibels.js'
import { design_high_pass, design_low_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

import { create_random_values } from './random-values.js'

const MAX_DRIFT_PPM = 100
// Distortion follows the excursion of the cone, which is small at high frequencies.
const DISTORTION_CUTOFF_HZ = 4000

// The peaking equaliser of the Audio EQ Cookbook, as one filter section.
export const design_resonance = ({ frequency_hz, quality_factor, gain_db }) => {
  const angle = 2 * Math.PI * frequency_hz / ROOM_SAMPLE_RATE
  const alpha = Math.sin(angle) / (2 * quality_factor)
  const root_gain = db_to_amplitude(gain_db / 2)
  const a0 = 1 + alpha / root_gain
  const a1 = -2 * Math.cos(angle) / a0
  return {
    b0: (1 + alpha * root_gain) / a0,
    b1: a1,
    b2: (1 - alpha * root_gain) / a0,
    a1,
    a2: (1 - alpha / root_gain) / a0
  }
}

const create_phone = ({ draw_uniform, draw_log_uniform }) => {
  const chassis_resonances = [[600, 1500], [1500, 3000], [3000, 7000]].map(([low_hz, high_hz]) => design_resonance({
    frequency_hz: draw_log_uniform(low_hz, high_hz),
    quality_factor: draw_log_uniform(4, 20),
    gain_db: draw_uniform(3, 8)
  }))
  return {
    speaker_sections: [
      ...design_high_pass({ cutoff_hz: draw_uniform(300, 750), order: 2 }),
      ...design_high_pass({ cutoff_hz: draw_uniform(90, 200), order: 2 }),
      design_resonance({ frequency_hz: draw_uniform(3000, 6000), quality_factor: 0.6, gain_db: draw_uniform(3, 11) }),
      ...design_low_pass({ cutoff_hz: draw_uniform(9000, 14000), order: 4 }),
      ...chassis_resonances
    ],
    microphone_sections: design_high_pass({ cutoff_hz: draw_uniform(30, 60), order: 2 }),
    distance_m: draw_log_uniform(0.02, 0.14),
    distortion: draw_uniform(0.01, 0.1),
    latency_sec: draw_uniform(0.01, 0.3)
  }
}

const create_studio_equipment = ({ draw_uniform }) => ({
  speaker_sections: [
    ...design_high_pass({ cutoff_hz: draw_uniform(45, 80), order: 4 }),
    design_resonance({ frequency_hz: draw_uniform(1500, 4000), quality_factor: 1, gain_db: draw_uniform(-2, 2) })
  ],
  microphone_sections: design_high_pass({ cutoff_hz: 20, order: 2 }),
  distance_m: draw_uniform(1, 3),
  distortion: 0.005,
  latency_sec: draw_uniform(0.01, 0.06)
})

// `device` is 'builtin' for a phone, or 'usb' for a monitor speaker with microphones some metres away.
export const create_hardware = ({ seed, device }) => {
  const random_values = create_random_values({ seed, stream: 'hardware' })
  const drift_ppm = random_values.draw_uniform(-MAX_DRIFT_PPM, MAX_DRIFT_PPM)
  return { drift_ppm, ...(device === 'builtin' ? create_phone : create_studio_equipment)(random_values) }
}

// The sound that the speaker makes of `samples`. At half of full scale, the second and third harmonics together
// have `distortion` times the amplitude of the fundamental.
export const apply_speaker = ({ samples, hardware: { speaker_sections, distortion } }) => {
  const sound = create_filter(design_low_pass({ cutoff_hz: DISTORTION_CUTOFF_HZ, order: 2 }))(samples.slice())
  for (let index = 0; index < sound.length; index++) {
    const excursion = sound[index]
    sound[index] = samples[index] + distortion * excursion * excursion * (3.2 - 9.6 * excursion)
  }
  return create_filter(speaker_sections)(sound)
}
