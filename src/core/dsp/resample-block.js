// Converts overlapping blocks of input to 48 kHz by overlap-save. An inverse FFT of another size than the forward one
// changes the rate by a power of two, and interpolation covers the rest of the ratio.

import { create_fft, get_next_power_of_two } from './fft.js'
import {
  create_interpolator, create_low_pass_gains, get_kernel_gain, KERNEL_RADIUS, LOW_PASS_RADIUS, MIN_OVERSAMPLING
} from './resample-filter.js'
import { ROOM_SAMPLE_RATE } from './sample-rate.js'

// Long enough for the overlap to be cheap, and short enough not to hold back a live recording.
const MIN_BLOCK_SEC = 0.04

// The rate of the inverse FFT's result: 48 kHz where a power of two leads there, else high enough to interpolate.
const get_filtered_rate = ({ input_rate, lower_rate }) =>
  input_rate === ROOM_SAMPLE_RATE * get_next_power_of_two(input_rate / ROOM_SAMPLE_RATE)
    ? ROOM_SAMPLE_RATE
    : input_rate * get_next_power_of_two(MIN_OVERSAMPLING * lower_rate / input_rate)

// Copies the positive and negative frequencies that `gains` covers into a spectrum of another size.
const copy_weighted_bins = (source, target, gains) => {
  const source_size = source.length
  const target_size = target.length
  const bin_count = gains.length
  target.fill(0)
  target[0] = source[0] * gains[0]
  for (let bin = 1; bin < bin_count; bin++) {
    const gain = gains[bin]
    target[bin] = source[bin] * gain
    target[target_size - bin] = source[source_size - bin] * gain
  }
}

// Block n holds `block_size` input frames from n * hop - margin on, and yields the output frames whose times fall in
// its middle `hop` frames.
export const create_block_converter = ({ input_rate }) => {
  const lower_rate = Math.min(input_rate, ROOM_SAMPLE_RATE)
  const filtered_rate = get_filtered_rate({ input_rate, lower_rate })
  const needs_interpolation = filtered_rate !== ROOM_SAMPLE_RATE
  const block_size = get_next_power_of_two(MIN_BLOCK_SEC * input_rate)
  const margin = Math.ceil((LOW_PASS_RADIUS + KERNEL_RADIUS) * input_rate / lower_rate)
  const hop = block_size - 2 * margin

  const input_fft = create_fft(block_size)
  const output_fft = create_fft(block_size * filtered_rate / input_rate)
  const spectrum = [new Float32Array(input_fft.size), new Float32Array(input_fft.size)]
  const filtered = [new Float32Array(output_fft.size), new Float32Array(output_fft.size)]
  const interpolate = create_interpolator({ source_rate: filtered_rate, output_rate: ROOM_SAMPLE_RATE })
  const gains = create_low_pass_gains({ fft: input_fft, input_rate, lower_rate })
    .subarray(0, Math.ceil(block_size * lower_rate / input_rate / 2))
    .map((gain, bin) => gain / block_size / (needs_interpolation ? get_kernel_gain(bin / output_fft.size) : 1))

  const get_first_output_frame = (block_index) => Math.ceil(block_index * hop * ROOM_SAMPLE_RATE / input_rate)

  const read_output = ({ source, block_index, output }) => {
    const block_start_sec = (block_index * hop - margin) / input_rate
    const start_position = (get_first_output_frame(block_index) / ROOM_SAMPLE_RATE - block_start_sec) * filtered_rate
    if (needs_interpolation) interpolate({ source, start_position, output })
    else output.set(source.subarray(Math.round(start_position)).subarray(0, output.length))
  }

  // Converts two blocks, each { input, block_index, output }, as the real and imaginary parts of one signal: a real
  // filter keeps them apart.
  function * convert_pair (blocks) {
    blocks.forEach(({ input }, part) => spectrum[part].set(input))
    input_fft.forward(...spectrum)
    spectrum.forEach((bins, part) => copy_weighted_bins(bins, filtered[part], gains))
    yield
    output_fft.inverse(...filtered)
    for (const [part, { block_index, output }] of blocks.entries()) {
      read_output({ source: filtered[part], block_index, output })
      yield
    }
  }

  return { block_size, margin, hop, get_first_output_frame, convert_pair }
}
