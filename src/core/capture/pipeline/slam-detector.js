// Notices a door slam or a footstep during the sweep. Once the sweep has left the bass, the level there can only
// decay, so a sudden rise far above the background is another sound.

import { NOISE_REFERENCE_SEC, SWEEP_SEC } from '#core/capture/timings.js'
import { db_to_power } from '#core/dsp/decibels.js'
import { design_low_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { get_energy } from '#core/dsp/levels.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { get_median, get_sum } from '#core/dsp/statistics.js'

const BASS_CUTOFF_HZ = 90
const BLOCKS_PER_SEC = 10
const BLOCK_FRAME_COUNT = ROOM_SAMPLE_RATE / BLOCKS_PER_SEC
// By this time after its arrival, the sweep has passed the cutoff.
const WATCH_START_SEC = 1.4
// A noise later than this after the start of playback falls behind the decay.
const WATCH_END_SEC = 6.3
const SLAM_TO_NOISE_RATIO = db_to_power(20)
// A slam also exceeds the half second before it, unlike the bass that still reverberates in a large room.
const SLAM_TO_PRECEDING_RATIO = db_to_power(10)
const PRECEDING_BLOCK_COUNT = 5
// In a very quiet room the speaker's own distortion can pass both tests, but it stays this far below the sweep's peak.
const NEGLIGIBLE_LEVEL_DB = -60

const get_block_index = (sweep_time_sec) => Math.floor((NOISE_REFERENCE_SEC + sweep_time_sec) * BLOCKS_PER_SEC)

// `recording` is a recording buffer that starts with the noise reference.
export const create_slam_detector = ({ recording }) => {
  const filters = recording.channels.map(() => create_filter(design_low_pass({ cutoff_hz: BASS_CUTOFF_HZ, order: 8 })))
  const powers = []

  const measure_block = (start) => get_sum(recording.channels.map((samples, index) =>
    get_energy(filters[index](samples.slice(start, start + BLOCK_FRAME_COUNT))))) / BLOCK_FRAME_COUNT

  function * process_new_frames () {
    const block_count = Math.min(get_block_index(WATCH_END_SEC), recording.get_frame_count() / BLOCK_FRAME_COUNT)
    while (powers.length + 1 <= block_count) {
      powers.push(measure_block(powers.length * BLOCK_FRAME_COUNT))
      yield
    }
  }

  const has_slam = ({ latency_sec, peak_dbfs }) => {
    const noise_power = get_median(powers.slice(0, get_block_index(0)))
    const threshold = Math.max(noise_power * SLAM_TO_NOISE_RATIO, db_to_power(peak_dbfs + NEGLIGIBLE_LEVEL_DB))
    // A speaker can thump when the sweep stops.
    const thump_indices = [-0.01, 0.09].map((offset_sec) => get_block_index(latency_sec + SWEEP_SEC + offset_sec))

    return powers.some((power, index) => {
      if (index < get_block_index(latency_sec + WATCH_START_SEC) || thump_indices.includes(index)) return false
      // The block just before may hold the beginning of the same slam.
      const preceding_power = Math.max(...powers.slice(index - 1 - PRECEDING_BLOCK_COUNT, index - 1))
      return power > threshold && power > preceding_power * SLAM_TO_PRECEDING_RATIO
    })
  }

  return { process_new_frames, has_slam }
}
