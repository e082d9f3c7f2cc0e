// The two filters of the resampler: a linear-phase low-pass, applied by FFT, and an 8-tap interpolation kernel whose
// treble loss the low-pass undoes in advance, as in a non-uniform FFT.

// The low-pass is flat up to this fraction of the lower Nyquist frequency, and 100 dB down at that frequency itself.
const PASS_BAND_FRACTION = 0.9
const LOW_PASS_SHAPE = 10.5
// Half the low-pass's length, in frames at the lower of the two rates.
export const LOW_PASS_RADIUS = 68

// Rejects images by 110 dB if the signal is sampled at MIN_OVERSAMPLING times its Nyquist rate or more.
export const KERNEL_RADIUS = 4
export const MIN_OVERSAMPLING = 1.8
const KERNEL_SHAPE = 17.8
const TAP_COUNT = 2 * KERNEL_RADIUS

// The "exponential of semicircle" window, for a position from -1 to 1: like Kaiser's, without a Bessel function.
const get_window = (position, shape) => Math.exp(shape * (Math.sqrt(1 - position * position) - 1))

const get_kernel = (distance) => get_window(distance / KERNEL_RADIUS, KERNEL_SHAPE)

// `frequency` is in cycles per interpolated input frame.
export const get_kernel_gain = (frequency) => {
  let gain = get_kernel(0)
  for (let distance = 1; distance < KERNEL_RADIUS; distance++) {
    gain += 2 * get_kernel(distance) * Math.cos(2 * Math.PI * frequency * distance)
  }
  return gain
}

// The gain of each FFT bin. The taps are centred on frame 0, so the gains are real and the filter adds no delay.
export const create_low_pass_gains = ({ fft, input_rate, lower_rate }) => {
  const radius = LOW_PASS_RADIUS * input_rate / lower_rate
  const cutoff = (1 + PASS_BAND_FRACTION) / 2 * lower_rate / input_rate
  const taps = new Float32Array(fft.size)
  taps[0] = cutoff
  for (let index = 1; index < radius; index++) {
    taps[index] = Math.sin(Math.PI * cutoff * index) / (Math.PI * index) * get_window(index / radius, LOW_PASS_SHAPE)
    taps[fft.size - index] = taps[index]
  }
  fft.forward(taps, new Float32Array(fft.size))
  return taps
}

const get_greatest_common_divisor = (first, second) =>
  second === 0 ? first : get_greatest_common_divisor(second, first % second)

// Returns a function that fills `output` with `source` read from the fractional index `start_position` onwards.
export const create_interpolator = ({ source_rate, output_rate }) => {
  // The fractional position repeats after phase_count output frames, which span source_period source frames.
  const divisor = get_greatest_common_divisor(source_rate, output_rate)
  const phase_count = output_rate / divisor
  const source_period = source_rate / divisor
  const weights = new Float32Array(phase_count * TAP_COUNT)

  // Weights are computed on first use: a rate such as 95999 Hz has 48000 phases, too many for one task step.
  const get_weight_offset = (phase) => {
    const offset = phase * TAP_COUNT
    if (weights[offset] === 0) {
      for (let tap = 0; tap < TAP_COUNT; tap++) {
        weights[offset + tap] = get_kernel(tap + 1 - KERNEL_RADIUS - phase / phase_count)
      }
    }
    return offset
  }

  return ({ source, start_position, output }) => {
    const { length } = output
    const start_in_phases = Math.round(start_position * phase_count)

    // Visiting the frames phase by phase keeps the weights in local variables.
    for (let first_index = 0; first_index < phase_count && first_index < length; first_index++) {
      const position_in_phases = start_in_phases + first_index * source_period
      const phase = position_in_phases % phase_count
      const offset = get_weight_offset(phase)
      const weight0 = weights[offset]
      const weight1 = weights[offset + 1]
      const weight2 = weights[offset + 2]
      const weight3 = weights[offset + 3]
      const weight4 = weights[offset + 4]
      const weight5 = weights[offset + 5]
      const weight6 = weights[offset + 6]
      const weight7 = weights[offset + 7]
      let start = (position_in_phases - phase) / phase_count + 1 - KERNEL_RADIUS
      for (let index = first_index; index < length; index += phase_count, start += source_period) {
        output[index] =
          weight0 * source[start] + weight1 * source[start + 1] +
          weight2 * source[start + 2] + weight3 * source[start + 3] +
          weight4 * source[start + 4] + weight5 * source[start + 5] +
          weight6 * source[start + 6] + weight7 * source[start + 7]
      }
    }
  }
}
