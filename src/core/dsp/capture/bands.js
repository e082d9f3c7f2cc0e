// The time-frequency grid on which a captured decay is measured and repaired. A segment is one window of the
// short-time Fourier transform; segment n is centred on frame n * SEGMENT_HOP.

import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

export const SEGMENT_SIZE = 1024
export const SEGMENT_HOP = SEGMENT_SIZE / 2
export const BIN_WIDTH_HZ = ROOM_SAMPLE_RATE / SEGMENT_SIZE

// Third-octaves up to 20 kHz, but at least three bins wide.
const EDGE_BINS = [1, 4, 8, 12, 16, 21, 27, 34, 43, 54, 68, 86, 108, 136, 171, 215, 271, 341, 427]
// Below this a phone is weak, and background noise is strong and unsteady.
const BASS_LIMIT_HZ = 350
// Where every phone and every clap is strong.
export const SIGNAL_RANGE = { low_hz: 500, high_hz: 4000 }
// A band that outlasts others by more than this factor holds rumble, hum or distortion rather than the room.
export const LONGEST_RELATIVE_DECAY = 1.5

export const BANDS = EDGE_BINS.slice(1).map((end_bin, index) => {
  const first_bin = EDGE_BINS[index]
  const low_hz = (first_bin - 0.5) * BIN_WIDTH_HZ
  const high_hz = (end_bin - 0.5) * BIN_WIDTH_HZ
  const centre_hz = (low_hz + high_hz) / 2
  return { first_bin, end_bin, bin_count: end_bin - first_bin, high_hz, centre_hz, is_bass: centre_hz < BASS_LIMIT_HZ }
})

export const count_segments = (duration_sec) => Math.round(duration_sec * ROOM_SAMPLE_RATE / SEGMENT_HOP)

// The relative variance of the energy of a diffuse field in a block of the grid. Segments overlap by half, so two of
// its cells hold one independent value.
export const get_energy_variance = ({ bin_count, segment_count }) => 2 / (bin_count * segment_count)

// Of `values`, which holds one element per band, those whose band is centred between the two frequencies.
export const select_bands = ({ values, low_hz, high_hz }) =>
  values.filter((_, index) => BANDS[index].centre_hz >= low_hz && BANDS[index].centre_hz < high_hz)
