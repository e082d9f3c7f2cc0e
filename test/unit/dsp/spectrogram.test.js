import { BANDS } from '#core/dsp/capture/bands.js'
import { measure_noise_floors } from '#core/dsp/capture/noise-floor.js'
import { create_spectrogram, synthesise_segments } from '#core/dsp/capture/spectrogram.js'
import { run_steps } from '#dev/run-steps.js'
import { create_white_noise } from '#dev/simulation/white-noise.js'
import { create_decay, get_error_db, mix_signals } from '#test/support/signals.js'

// Unit white noise through a sine window of 1024 points has an energy of 512 in each bin.
const measure_largest_floor_error_db = (samples) => {
  const energies = run_steps(measure_noise_floors({ channels: [samples], equaliser: null }))
  return Math.max(...energies.map((energy, index) => Math.abs(10 * Math.log10(energy / BANDS[index].bin_count / 512))))
}

test.each([0, 1])('synthesis restores channel %d of the analysis, times the transform size', (channel_index) => {
  const channels = [1, 2].map((seed) => create_white_noise({ frame_count: 5120, seed }))
  const { spectra, analyse_frames } = create_spectrogram({ channels, equaliser: null })
  run_steps(analyse_frames({ frame_count: 5120 }))
  const fill_spectrum = (spectrum, index) => spectrum.forEach((part, side) => part.set(spectra[index][side]))
  const restored = run_steps(synthesise_segments({ segment_count: 10, channel_count: 2, fill_spectrum }))

  const actual = restored[channel_index].subarray(0, 4608).map((sample) => sample / 1024)
  expect(get_error_db({ actual, expected: channels[channel_index].subarray(0, 4608) })).toBeLessThan(-120)
})

test('the noise floor of every band is measured within 1 dB', () => {
  expect(measure_largest_floor_error_db(create_white_noise({ frame_count: 72000, seed: 1 }))).toBeLessThan(1)
})

test('a knock 40 dB above the noise does not raise the noise floor', () => {
  const knock = create_decay({ rt60_sec: 0.1, rms: 100, seed: 2 })
  const samples = mix_signals(create_white_noise({ frame_count: 72000, seed: 1 }), knock)
  expect(measure_largest_floor_error_db(samples)).toBeLessThan(1)
})
