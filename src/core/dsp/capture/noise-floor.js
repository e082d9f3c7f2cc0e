// The background noise of a capture, as the energy that it puts into one segment of each band.

import { db_to_power } from '#core/dsp/decibels.js'
import { get_median, list_block_means } from '#core/dsp/statistics.js'

import { count_segments } from './bands.js'
import { create_spectrogram } from './spectrogram.js'

const BLOCK_SEGMENT_COUNT = count_segments(0.1)
// A level that falls less than 1 dB in half a second or more belongs to no room: its RT60 would be over 30 s.
const PLATEAU_RATIO = db_to_power(1)
const MIN_PLATEAU_SEGMENT_COUNT = count_segments(0.5)
// Two estimates of one steady noise stay closer than this, even in the narrowest band.
const SIGNIFICANT_RATIO = db_to_power(3)

// `channels` hold at least 0.12 s of background. The median of the blocks ignores the phone being put down.
export function * measure_noise_floors ({ channels, equaliser }) {
  const spectrogram = create_spectrogram({ channels, equaliser })
  yield * spectrogram.analyse_frames({ frame_count: channels[0].length })
  // Half of the first segment precedes the signal.
  return spectrogram.get_band_energies()
    .map((energies) => get_median(list_block_means(energies.subarray(1), BLOCK_SEGMENT_COUNT)))
}

// The median energies of the third and the last quarter.
const measure_late_energies = (energies) => {
  const quarter_count = Math.floor(energies.length / 4)
  return [energies.subarray(-2 * quarter_count, -quarter_count), energies.subarray(-quarter_count)].map(get_median)
}

// Checks `reference_energy` against the second half of a band's decay.
export const correct_noise_floor = ({ energies, reference_energy }) => {
  if (energies.length < 4 * MIN_PLATEAU_SEGMENT_COUNT) return reference_energy

  const late_energies = measure_late_energies(energies)
  const lowest_energy = Math.min(...late_energies)
  // A decay cannot fall below the noise, so the reference held a voice or the reverb of a thump.
  if (lowest_energy * SIGNIFICANT_RATIO < reference_energy) return lowest_energy

  // Noise can also begin after the reference was taken, as an amplifier's hiss does.
  const is_plateau = Math.max(...late_energies) < lowest_energy * PLATEAU_RATIO
  return is_plateau && lowest_energy > reference_energy * PLATEAU_RATIO ? lowest_energy : reference_energy
}

export const is_still_falling = (energies) => {
  const [earlier_energy, later_energy] = measure_late_energies(energies)
  return later_energy * SIGNIFICANT_RATIO < earlier_energy
}

// How many leading segments stand above `threshold`. The index at which the summed excess peaks needs no smoothing
// length, and a gap before an echo does not count as the end.
export const count_segments_above = (energies, threshold) => {
  const { length } = energies
  let count = 0
  let excess_since_count = 0
  for (let index = 0; index < length; index++) {
    excess_since_count += energies[index] - threshold
    if (excess_since_count > 0) {
      count = index + 1
      excess_since_count = 0
    }
  }
  return count
}
