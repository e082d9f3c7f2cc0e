// Simulated rooms. A room is { reflections, rt60_sec, critical_distance_m }: what two microphones hear after a unit
// impulse, at 48 kHz and without the direct sound. The reflections have unit gain in the mid band, which is the gain
// of a direct sound that travels the critical distance.

import { measure_band_rt60 } from '#core/dsp/analysis/rt60.js'
import { apply_fade_in } from '#core/dsp/fades.js'
import { design_band_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { apply_gain, get_energy, get_peak } from '#core/dsp/levels.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { run_steps } from '#dev/run-steps.js'

import { get_cached_fft, transform_channels } from './convolve.js'
import { create_random_values } from './random-values.js'

export const MID_BAND = { low_hz: 354, high_hz: 1414 }
const SPEED_OF_SOUND_M_PER_SEC = 343
const DECAY_OCTAVES_HZ = [125, 250, 500, 1000, 2000, 4000, 8000, 16000]
const SIMULATED_DECAY_DB = 70
// Scattering surfaces keep even a hall's first reflections from being arbitrarily sparse.
const MIN_REFLECTIONS_PER_SEC = 200
const MEASURED_DIRECT_SEC = 0.005
const MEASURED_FADE_SEC = 0.003

const get_typical_volume_m3 = (rt60_sec) => 400 * rt60_sec ** 2

const assemble_room = ({ reflections, rt60_sec, volume_m3 }) => {
  const mid_band_share = (MID_BAND.high_hz - MID_BAND.low_hz) / (ROOM_SAMPLE_RATE / 2)
  const mid_energy = get_energy(create_filter(design_band_pass(MID_BAND))(reflections[0].slice()))
  for (const samples of reflections) apply_gain(samples, Math.sqrt(mid_band_share / mid_energy))
  return { reflections, rt60_sec, critical_distance_m: 0.057 * Math.sqrt(volume_m3 / rt60_sec) }
}

// Impulses of constant mean power, whose number per second grows with the square of time as in any enclosure.
const create_arrivals = ({ frame_count, volume_m3, draw_uniform }) => {
  const samples = new Float32Array(frame_count)
  const first_arrival_sec = draw_uniform(0.3, 0.6) * Math.cbrt(volume_m3) / SPEED_OF_SOUND_M_PER_SEC
  const density_growth = 4 * Math.PI * SPEED_OF_SOUND_M_PER_SEC ** 3 / volume_m3
  for (let index = Math.round(first_arrival_sec * ROOM_SAMPLE_RATE); index < frame_count; index++) {
    const arrivals_per_sec = MIN_REFLECTIONS_PER_SEC + density_growth * (index / ROOM_SAMPLE_RATE) ** 2
    const probability = Math.min(1, arrivals_per_sec / ROOM_SAMPLE_RATE)
    if (draw_uniform(0, 1) < probability) samples[index] = draw_uniform(-1, 1) / Math.sqrt(probability)
  }
  return samples
}

// Splits `channels` into overlapping octaves that sum to the input, and gives each its own exponential decay.
const apply_octave_decays = ({ channels, octave_rt60s_sec }) => {
  const frame_count = channels[0].length
  const fft = get_cached_fft(frame_count)
  const [real, imag] = transform_channels({ fft, channels })
  const octave_positions = new Float32Array(fft.size)
  for (let bin = 0; bin < fft.size; bin++) {
    const frequency_hz = Math.min(bin, fft.size - bin) * ROOM_SAMPLE_RATE / fft.size
    const position = Math.log2(frequency_hz / DECAY_OCTAVES_HZ[0])
    octave_positions[bin] = Math.max(0, Math.min(DECAY_OCTAVES_HZ.length - 1, position))
  }

  const result = channels.map(() => new Float32Array(frame_count))
  const parts = [new Float32Array(fft.size), new Float32Array(fft.size)]
  octave_rt60s_sec.forEach((rt60_sec, octave_index) => {
    for (let bin = 0; bin < fft.size; bin++) {
      const weight = Math.max(0, 1 - Math.abs(octave_positions[bin] - octave_index))
      parts[0][bin] = real[bin] * weight
      parts[1][bin] = imag[bin] * weight
    }
    fft.inverse(...parts)
    const gain_per_frame = 10 ** (-3 / (rt60_sec * ROOM_SAMPLE_RATE))
    for (let index = 0, gain = 1; index < frame_count; index++, gain *= gain_per_frame) {
      result[0][index] += parts[0][index] * gain
      result[1][index] += parts[1][index] * gain
    }
  })
  return result
}

// `rt60_sec` is the mid-band value. Walls absorb more as the frequency rises, and air absorbs the highest octaves.
export const create_room = ({ seed, rt60_sec: requested_rt60_sec }) => {
  const { draw_uniform, draw_log_uniform } = create_random_values({ seed, stream: 'room' })
  const rt60_sec = requested_rt60_sec ?? draw_log_uniform(0.4, 2.8)
  const volume_m3 = get_typical_volume_m3(rt60_sec) * draw_log_uniform(0.6, 1.7)
  const wall_exponent = draw_uniform(0.03, 0.16)

  const octave_rt60s_sec = DECAY_OCTAVES_HZ.map((frequency_hz) => {
    const wall_db_per_sec = 60 / rt60_sec * (frequency_hz / 800) ** wall_exponent * draw_uniform(0.95, 1.05)
    const air_db_per_sec = 0.5 * (frequency_hz / 1000) ** 2
    return 60 / (wall_db_per_sec + air_db_per_sec)
  })
  const frame_count = Math.round(Math.max(...octave_rt60s_sec) * SIMULATED_DECAY_DB / 60 * ROOM_SAMPLE_RATE)
  const channels = [0, 1].map(() => create_arrivals({ frame_count, volume_m3, draw_uniform }))
  return assemble_room({ reflections: apply_octave_decays({ channels, octave_rt60s_sec }), rt60_sec, volume_m3 })
}

// A room from a measured 48 kHz impulse response. Its own direct sound is dropped: the simulated hardware adds one.
export const create_measured_room = ({ channels }) => {
  const onset_level = Math.max(...channels.map(get_peak)) / 10
  const onset_index = channels[0].findIndex((_, index) => channels.some((part) => Math.abs(part[index]) >= onset_level))
  const direct_frame_count = MEASURED_DIRECT_SEC * ROOM_SAMPLE_RATE

  const reflections = [channels[0], channels[1] ?? channels[0]].map((measured) => {
    const samples = measured.slice(onset_index).fill(0, 0, direct_frame_count)
    apply_fade_in({ samples: samples.subarray(direct_frame_count), frame_count: MEASURED_FADE_SEC * ROOM_SAMPLE_RATE })
    return samples
  })
  const rt60_sec = run_steps(measure_band_rt60({ channels: reflections, ...MID_BAND }))
  return assemble_room({ reflections, rt60_sec, volume_m3: get_typical_volume_m3(rt60_sec) })
}
