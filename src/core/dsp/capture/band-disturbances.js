// Finds where another sound intrudes on each band's decay: the band rises, or stops falling while its neighbours fall.
//
// An echo also rises, but in all bands at once. Deconvolution delays each band of a foreign sound differently, so in
// a tone capture the two can be told apart at any time. After a clap they cannot, and a late rise counts as foreign.

import { power_to_db } from '#core/dsp/decibels.js'
import { get_median, list_block_means } from '#core/dsp/statistics.js'

import { BANDS, count_segments, LONGEST_RELATIVE_DECAY } from './bands.js'

const BLOCK_SEGMENT_COUNT = count_segments(0.043)
// The first block holds the build-up of the reverb and the ringing of the speaker.
const FIRST_BLOCK_INDEX = 1
// A disturbance takes up to this long to pass the tolerance.
const ONSET_BLOCK_COUNT = 3
// The expected level follows a dip only in part, since the dip may be a fluctuation.
const DIP_TRACKING_SHARE = 0.5
// An excess counts beyond 2 dB plus 2.5 standard deviations, and raises the alarm once it sums to three more.
const TOLERANCE_DB = 2
const TOLERATED_DEVIATIONS = 2.5
const ALARM_DEVIATIONS = 3
// About two octaves, of which a foreign sound reaches one or two bands at a time.
const NEIGHBOURHOOD_BAND_COUNT = 7
// An echo raises half of the bands by this much within one block.
const ECHO_RISE_DB = 2
const ECHO_BAND_COUNT = BANDS.length / 2

// The standard deviation of a block's level in a diffuse field.
const get_deviation_db = ({ bin_count }) => 5.5 / Math.sqrt(bin_count * BLOCK_SEGMENT_COUNT)

const select_neighbourhood = (values, band_index) => {
  const centred_start = band_index - (NEIGHBOURHOOD_BAND_COUNT - 1) / 2
  const start = Math.max(0, Math.min(BANDS.length - NEIGHBOURHOOD_BAND_COUNT, centred_start))
  return values.slice(start, start + NEIGHBOURHOOD_BAND_COUNT)
}

// The index of the first disturbed block, or Infinity. This is Page's cumulative sum test: one large excess raises
// the alarm, and so do several moderate ones in a row.
const find_disturbed_block = ({ levels_db, noise_db, deviation_db, neighbour_changes_db, has_echo }) => {
  const tolerance_db = TOLERANCE_DB + TOLERATED_DEVIATIONS * deviation_db
  let expected_db = levels_db[FIRST_BLOCK_INDEX]
  let last_normal_index = FIRST_BLOCK_INDEX
  let evidence_db = 0
  for (let index = FIRST_BLOCK_INDEX + 1; index < levels_db.length; index++) {
    // A band whose recording has ended counts as steady.
    const change_db = get_median(neighbour_changes_db.map((changes_db) => changes_db[index] ?? 0))
    const allowed_change_db = change_db < 0 ? change_db / LONGEST_RELATIVE_DECAY : Math.min(change_db, ECHO_RISE_DB)
    expected_db = Math.max(noise_db, expected_db + allowed_change_db)

    const excess_db = levels_db[index] - expected_db
    if (has_echo[index] || excess_db <= 0) {
      expected_db += has_echo[index] ? excess_db : excess_db * DIP_TRACKING_SHARE
      last_normal_index = index
    }
    evidence_db = has_echo[index] ? 0 : Math.max(0, evidence_db + excess_db - tolerance_db)
    if (evidence_db > ALARM_DEVIATIONS * deviation_db) return Math.max(last_normal_index + 1, index - ONSET_BLOCK_COUNT)
  }
  return Infinity
}

// For each band, the number of segments before its first disturbance, or Infinity. Echoes are accepted within the
// first `echo_segment_count` segments.
export function * count_undisturbed_segments ({ band_energies, noise_energies, echo_segment_count }) {
  const get_level_db = (energy) => power_to_db(energy + Number.MIN_VALUE)
  const band_levels_db = band_energies
    .map((energies) => list_block_means(energies, BLOCK_SEGMENT_COUNT).map(get_level_db))
  const band_changes_db = band_levels_db.map((levels_db) =>
    levels_db.map((level_db, index) => index > 0 ? level_db - levels_db[index - 1] : 0))
  const has_echo = band_changes_db[0].map((_, index) => index * BLOCK_SEGMENT_COUNT < echo_segment_count &&
    band_changes_db.filter((changes_db) => changes_db[index] > ECHO_RISE_DB).length >= ECHO_BAND_COUNT)

  const counts = []
  for (const [index, band] of BANDS.entries()) {
    yield
    counts.push(BLOCK_SEGMENT_COUNT * find_disturbed_block({
      levels_db: band_levels_db[index],
      noise_db: get_level_db(noise_energies[index]),
      deviation_db: get_deviation_db(band),
      neighbour_changes_db: select_neighbourhood(band_changes_db, index),
      has_echo
    }))
  }
  return counts
}
