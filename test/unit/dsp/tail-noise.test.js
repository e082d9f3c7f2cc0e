// The noise that continues a decay, written into one band.

import { BANDS, SEGMENT_SIZE } from '#core/dsp/capture/bands.js'
import { synthesise_segments } from '#core/dsp/capture/spectrogram.js'
import { create_noise_writer } from '#core/dsp/capture/tail-noise.js'
import { get_energy } from '#core/dsp/levels.js'
import { run_steps } from '#dev/run-steps.js'

const BAND = BANDS[3]
const FILLED_SEGMENT_COUNT = 6
// By Parseval's theorem, with both halves of the spectrum and a sine window, which keeps half of the energy.
const UNIT_ENERGY = FILLED_SEGMENT_COUNT * BAND.bin_count * SEGMENT_SIZE

test.each([[0, 1], [1, 0.5]])('channel %d has the exact energy of its amplitude %d', (channel_index, amplitude) => {
  const write_noise = create_noise_writer()
  const amplitudes = { left: Array(BAND.bin_count).fill(1), right: Array(BAND.bin_count).fill(0.5) }
  // Half of segment 0 precedes the signal.
  const fill_spectrum = (spectrum, index) => index > 0 && write_noise(spectrum, index, amplitudes, BAND, 1)
  const segment_count = FILLED_SEGMENT_COUNT + 1
  const channels = run_steps(synthesise_segments({ segment_count, channel_count: 2, fill_spectrum }))
  expect(get_energy(channels[channel_index]) / UNIT_ENERGY).toBeCloseTo(amplitude ** 2, 5)
})
