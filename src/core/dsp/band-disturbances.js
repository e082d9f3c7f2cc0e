// Finds where each band's decay rises again because another sound reached the microphone.
//
// An echo also rises, but in all bands at once. Deconvolution delays each band of a foreign sound differently, so in
// a tone capture the two can be told apart at any time. After a clap they cannot, and a late rise counts as foreign.

import { count_segments } from './bands.js'
import { db_to_power } from './decibels.js'
import { get_mean, split_into_blocks } from './statistics.js'

// The level of a diffuse decay in such a block has a standard deviation of 1 dB in the narrowest bands.
const BLOCK_SEGMENT_COUNT = count_segments(0.085)
const DISTURBANCE_RATIO = db_to_power(6)
const ECHO_RATIO = db_to_power(2)
const ECHO_BAND_COUNT = 6

const is_echo = (band_levels, block_index) =>
  band_levels.filter((levels) => levels[block_index] > levels[block_index - 1] * ECHO_RATIO).length >= ECHO_BAND_COUNT

// For each band, the number of segments before its first disturbance. Echoes are accepted within the first
// `echo_segment_count` segments.
export const count_undisturbed_segments = ({ band_energies, echo_segment_count }) => {
  const band_levels = band_energies.map((energies) => split_into_blocks(energies, BLOCK_SEGMENT_COUNT).map(get_mean))
  const has_echo = band_levels[0]
    .map((_, index) => index > 0 && index * BLOCK_SEGMENT_COUNT < echo_segment_count && is_echo(band_levels, index))

  return band_levels.map((levels, band_index) => {
    // The first block is skipped: the reverb of a large room is still building up.
    let quietest_index = 1
    for (let index = 2; index < levels.length; index++) {
      if (has_echo[index] || levels[index] < levels[quietest_index]) quietest_index = index
      else if (levels[index] > levels[quietest_index] * DISTURBANCE_RATIO) {
        return (quietest_index + 1) * BLOCK_SEGMENT_COUNT
      }
    }
    return band_energies[band_index].length
  })
}
