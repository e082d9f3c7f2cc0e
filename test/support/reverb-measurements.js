// Textbook measurements of a 48 kHz impulse response, as references for the capture pipeline.

import { power_to_db } from '#core/dsp/decibels.js'
import { design_band_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { get_energy } from '#core/dsp/levels.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { get_sum } from '#core/dsp/statistics.js'
import { convolve } from '#dev/simulation/convolve.js'
import { MID_BAND } from '#dev/simulation/room.js'

import { create_pink_noise, mix_signals } from './signals.js'

export const AUDIBLE_BAND = { low_hz: 40, high_hz: 16000 }
const THIRD_OCTAVE_CENTRES_HZ = Array.from({ length: 19 }, (_, index) => 200 * 2 ** (index / 3))
const PINK_NOISE_FRAME_COUNT = 2 ** 17

export const get_band = ({ centre_hz, octaves = 1 }) =>
  ({ low_hz: centre_hz / 2 ** (octaves / 2), high_hz: centre_hz * 2 ** (octaves / 2) })

const filter_band = (samples, band) => band ? create_filter(design_band_pass(band))(samples.slice()) : samples

export const measure_energy_db = ({ channels, band }) =>
  power_to_db(get_sum(channels.map((samples) => get_energy(filter_band(samples, band)))))

// T20 x 3 of the summed channel energy, with no treatment of noise or of the direct sound. `band` is optional.
export const measure_reference_rt60 = ({ channels, band }) => {
  const remaining = new Float64Array(channels[0].length)
  for (const samples of channels.map((unfiltered) => filter_band(unfiltered, band))) {
    for (let index = samples.length - 1, energy = 0; index >= 0; index--) {
      energy += samples[index] ** 2
      remaining[index] += energy
    }
  }
  const [start, end] = [-5, -25]
    .map((level_db) => remaining.findIndex((energy) => power_to_db(energy / remaining[0]) <= level_db))
  const count = end - start
  const moments = remaining.subarray(start, end).map((energy, index) => (index - (count - 1) / 2) * power_to_db(energy))
  const slope_db_per_frame = 12 * get_sum(moments) / (count ** 3 - count)
  return -60 / slope_db_per_frame / ROOM_SAMPLE_RATE
}

export const get_error_percent = (actual, expected) => Math.abs(100 * (actual / expected - 1))

export const measure_mid_error_percent = ({ channels, expected_channels }) => get_error_percent(
  measure_reference_rt60({ channels, band: MID_BAND }),
  measure_reference_rt60({ channels: expected_channels, band: MID_BAND })
)

export const measure_correlation = ([left, right]) =>
  get_sum(left.map((sample, index) => sample * right[index])) / Math.sqrt(get_energy(left) * get_energy(right))

// The largest departure of any third-octave from the overall change of level when the channels are summed.
export const measure_fold_down_ripple_db = (channels) => {
  const mono = mix_signals(...channels)
  const get_change_db = (band) => measure_energy_db({ channels: [mono], band }) - measure_energy_db({ channels, band })
  const overall_db = get_change_db()
  return Math.max(...THIRD_OCTAVE_CENTRES_HZ.map((centre_hz) =>
    Math.abs(get_change_db(get_band({ centre_hz, octaves: 1 / 3 })) - overall_db)))
}

// The level of pink noise through a draft at its wet gain, relative to the level at which it entered.
export const measure_wet_level_db = ({ channels, metadata }) => {
  const samples = create_pink_noise({ frame_count: PINK_NOISE_FRAME_COUNT })
  const wet_db = measure_energy_db({ channels: convolve({ samples, impulses: channels }) })
  return wet_db + power_to_db(metadata.wetGain ** 2 / channels.length / get_energy(samples))
}
