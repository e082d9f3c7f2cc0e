// Gives one channel of lossless reflections a room's decay and colour. The channel is split into overlapping
// third-octave bands that sum to the original. Each band decays at its own rate and is scaled to its designed level,
// which also removes the chance resonances of a random process and centres the stereo image at every frequency.

import { db_to_amplitude, db_to_power } from '#core/dsp/decibels.js'
import { apply_fade_out } from '#core/dsp/fades.js'
import { create_fft, get_next_power_of_two } from '#core/dsp/fft.js'
import { design_high_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { get_energy } from '#core/dsp/levels.js'
import { OCTAVE_CENTRES_HZ } from '#core/dsp/octaves.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

import { SPEED_OF_SOUND_M_PER_SEC } from './reflections.js'

const BANDS_PER_OCTAVE = 3
// 31 Hz to 20 kHz.
const BAND_CENTRES_HZ = Array.from({ length: 29 }, (_, index) => 31.25 * 2 ** (index / BANDS_PER_OCTAVE))
// Times the square of the frequency in kHz: air at 20 °C and 50 % humidity, from 8 kHz up.
const AIR_ABSORPTION_DB_PER_M = 0.0014
// Reverb below this only muddies a mix.
const RUMBLE_CUTOFF_HZ = 50
// The tail is already more than 60 dB down where the fade starts.
const FADE_OUT_SHARE = 0.1

// Linear over octaves. Constant below the lowest octave; above the highest, the last slope continues.
const interpolate_octaves = ({ values, frequency_hz }) => {
  const position = Math.max(0, Math.log2(frequency_hz / OCTAVE_CENTRES_HZ[0]))
  const index = Math.min(Math.floor(position), values.length - 2)
  return values[index] + (position - index) * (values[index + 1] - values[index])
}

// The designed decay times include the air up to the highest octave. Above it, the air alone adds to the loss.
const get_decay_db_per_sec = ({ octave_rt60_sec, frequency_hz }) => {
  const designed_hz = Math.min(frequency_hz, OCTAVE_CENTRES_HZ.at(-1))
  const air_db_per_m = AIR_ABSORPTION_DB_PER_M * ((frequency_hz / 1000) ** 2 - (designed_hz / 1000) ** 2)
  const rt60_sec = interpolate_octaves({ values: octave_rt60_sec, frequency_hz: designed_hz })
  return 60 / rt60_sec + air_db_per_m * SPEED_OF_SOUND_M_PER_SEC
}

// Returns `extract_band(centre_hz)`, which gives the band's samples at an arbitrary scale, and the share of white
// noise's energy that the band passes.
const create_band_splitter = (samples) => {
  // The extra second keeps the bands' ringing from wrapping around.
  const fft = create_fft(get_next_power_of_two(samples.length + ROOM_SAMPLE_RATE))
  const real = new Float32Array(fft.size)
  const imag = new Float32Array(fft.size)
  real.set(samples)
  fft.forward(real, imag)

  return (centre_hz) => {
    const gains = real.map((_, bin) => {
      const frequency_hz = Math.min(bin, fft.size - bin) * ROOM_SAMPLE_RATE / fft.size
      const distance_bands = Math.abs(BANDS_PER_OCTAVE * Math.log2(frequency_hz / centre_hz))
      return distance_bands < 1 ? Math.cos(distance_bands * Math.PI / 2) ** 2 : 0
    })
    const band = real.map((value, bin) => value * gains[bin])
    fft.inverse(band, imag.map((value, bin) => value * gains[bin]))
    return { band: band.subarray(0, samples.length), energy_share: get_energy(gains) / fft.size }
  }
}

export const apply_absorption = ({ samples, design: { octave_rt60_sec, colour_db } }) => {
  const extract_band = create_band_splitter(samples)
  const output = new Float32Array(samples.length)

  for (const frequency_hz of BAND_CENTRES_HZ) {
    const { band, energy_share } = extract_band(frequency_hz)
    const decay_db_per_frame = get_decay_db_per_sec({ octave_rt60_sec, frequency_hz }) / ROOM_SAMPLE_RATE
    const decayed_band = band.map((sample, frame) => sample * db_to_amplitude(-decay_db_per_frame * frame))
    const level_db = interpolate_octaves({ values: colour_db, frequency_hz })
    const gain = Math.sqrt(db_to_power(level_db) * energy_share / get_energy(decayed_band))
    decayed_band.forEach((sample, frame) => { output[frame] += gain * sample })
  }

  // The band filters are symmetric in time, so they leak a little ahead of the first reflection.
  output.fill(0, 0, samples.findIndex((sample) => sample !== 0))
  create_filter(design_high_pass({ cutoff_hz: RUMBLE_CUTOFF_HZ, order: 2 }))(output)
  apply_fade_out({ samples: output, frame_count: Math.round(FADE_OUT_SHARE * output.length) })
  return output
}
