// Builds the final response from the plans of tail-plan.js: each band's kept segments, then seeded noise with the
// spectrum, stereo balance, level and slope at which the recording left off.

import { db_to_amplitude } from '#core/dsp/decibels.js'
import { apply_fade_out } from '#core/dsp/fades.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { get_sum } from '#core/dsp/statistics.js'

import { BANDS, SEGMENT_SIZE } from './bands.js'
import { synthesise_segments } from './spectrogram.js'
import { create_noise_writer } from './tail-noise.js'

// Enough to estimate a bin's power within 1 dB.
const AVERAGED_SEGMENT_COUNT = 24
// Unrelated segments add in power where those of one signal add in amplitude, and so lose 3 dB in overlap-add.
const OVERLAP_POWER_GAIN = 2
const FADE_FRAME_COUNT = ROOM_SAMPLE_RATE / 20

// Separates the two channels of a spectrum by their symmetry, and adds the power of each bin of the band.
const add_bin_powers = (left_powers, right_powers, [real, imag], { first_bin, bin_count }) => {
  for (let index = 0, bin = first_bin, mirror = SEGMENT_SIZE - bin; index < bin_count; index++, bin++, mirror--) {
    const positive_real = real[bin]
    const positive_imag = imag[bin]
    const negative_real = real[mirror]
    const negative_imag = imag[mirror]
    const left_real = positive_real + negative_real
    const left_imag = positive_imag - negative_imag
    const right_real = positive_imag + negative_imag
    const right_imag = negative_real - positive_real
    left_powers[index] += left_real * left_real + left_imag * left_imag
    right_powers[index] += right_real * right_real + right_imag * right_imag
  }
}

// The amplitude of each bin of each channel in the first continued segment. With no segment to match, they are equal.
const measure_continuation_amplitudes = ({ spectra, band, plan, channel_count }) => {
  const end = plan.gains.length
  const left_powers = new Float64Array(band.bin_count)
  const right_powers = new Float64Array(band.bin_count)
  const averaged_spectra = spectra.slice(Math.max(plan.matched_start, end - AVERAGED_SEGMENT_COUNT), end)
  averaged_spectra.forEach((spectrum) => add_bin_powers(left_powers, right_powers, spectrum, band))
  if (averaged_spectra.length === 0) {
    left_powers.fill(1)
    if (channel_count === 2) right_powers.fill(1)
  }

  const total_power = get_sum(left_powers) + get_sum(right_powers)
  const scale = total_power > 0 ? OVERLAP_POWER_GAIN * plan.continuation_energy / total_power : 0
  const get_amplitude = (power) => Math.sqrt(power * scale)
  return { left: left_powers.map(get_amplitude), right: right_powers.map(get_amplitude) }
}

const copy_band = ([real, imag], [source_real, source_imag], { first_bin, end_bin }, gain) => {
  for (let bin = first_bin, mirror = SEGMENT_SIZE - bin; bin < end_bin; bin++, mirror--) {
    real[bin] = source_real[bin] * gain
    imag[bin] = source_imag[bin] * gain
    real[mirror] = source_real[mirror] * gain
    imag[mirror] = source_imag[mirror] * gain
  }
}

export function * synthesise_response ({ spectra, plans, channel_count }) {
  const write_noise = create_noise_writer()
  yield
  const amplitudes = plans.map((plan, index) =>
    measure_continuation_amplitudes({ spectra, band: BANDS[index], plan, channel_count }))
  yield

  const fill_spectrum = (spectrum, segment_index) => plans.forEach(({ gains, slope_db, segment_count }, index) => {
    const continued_count = segment_index - gains.length
    if (continued_count < 0) {
      copy_band(spectrum, spectra[segment_index], BANDS[index], gains[segment_index])
    } else if (segment_index < segment_count) {
      const gain = db_to_amplitude(-slope_db * continued_count)
      write_noise(spectrum, segment_index, amplitudes[index], BANDS[index], gain)
    }
  })
  const segment_count = Math.max(...plans.map((plan) => plan.segment_count))
  const channels = yield * synthesise_segments({ segment_count, channel_count, fill_spectrum })

  const frame_count = Math.min(FADE_FRAME_COUNT, channels[0].length / 2)
  for (const samples of channels) apply_fade_out({ samples, frame_count })
  return channels
}
