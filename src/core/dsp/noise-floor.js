// The background noise of a capture, as the energy that it puts into one segment of each band.

import { count_segments } from './bands.js'
import { db_to_power } from './decibels.js'
import { create_spectrogram } from './spectrogram.js'
import { get_mean, get_median, split_into_blocks } from './statistics.js'

const BLOCK_SEGMENT_COUNT = count_segments(0.1)
// A level that falls less than 1 dB in half a second or more belongs to no room: its RT60 would be over 30 s.
const PLATEAU_RATIO = db_to_power(1)
const MINIMUM_PLATEAU_SEGMENT_COUNT = count_segments(0.5)

// `channels` hold at least 0.12 s of background. The median of the blocks ignores the phone being put down.
export function * measure_noise_floors ({ channels, equaliser }) {
  const spectrogram = create_spectrogram({ channels, equaliser })
  yield * spectrogram.analyse_frames({ frame_count: channels[0].length })
  // Half of the first segment precedes the signal.
  return spectrogram.get_band_energies()
    .map((energies) => get_median(split_into_blocks(energies.subarray(1), BLOCK_SEGMENT_COUNT).map(get_mean)))
}

// The energy at which the second half of a band's decay stands still, or 0 if it keeps falling. This is the floor
// when noise began after the reference was taken, such as an amplifier's hiss.
export const find_plateau_energy = (energies) => {
  const quarter_count = Math.floor(energies.length / 4)
  if (quarter_count < MINIMUM_PLATEAU_SEGMENT_COUNT) return 0

  const [earlier, later] = split_into_blocks(energies, quarter_count).slice(2).map(get_median)
  return earlier < later * PLATEAU_RATIO ? Math.min(earlier, later) : 0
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
