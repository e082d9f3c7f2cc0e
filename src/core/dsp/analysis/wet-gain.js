// The gain at which pink noise from 100 Hz to 8 kHz leaves a room as loud as it entered: the inverse square root of
// the room's energy spectrum, averaged over the logarithm of frequency and over the channels. The spectrum is a sum
// over time, never a mean, so added silence cannot change it.

import { create_fft } from '#core/dsp/fft.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

const LOW_HZ = 100
const HIGH_HZ = 8000

// Blocks overlap by sine tapers whose squares add up to 1, so every frame contributes exactly its energy.
const BLOCK_SIZE = 8192
const OVERLAP = 1024

// A peak-normalised room needs little more than 1. The limit keeps a file with next to nothing in the band from having
// the rest of its spectrum amplified without bound.
const MAX_WET_GAIN = 4

const apply_tapers = (block, taper) => {
  for (let index = 0; index < OVERLAP; index++) {
    const gain = taper[index]
    block[index] *= gain
    block[BLOCK_SIZE - 1 - index] *= gain
  }
}

// Each bin's share of the pink noise's power.
const create_pink_weights = (bin_hz) => new Float64Array(Math.round(HIGH_HZ / bin_hz) + 1).map((_, bin) => {
  const low_hz = Math.max(LOW_HZ, (bin - 0.5) * bin_hz)
  const high_hz = Math.min(HIGH_HZ, (bin + 0.5) * bin_hz)
  return Math.max(0, Math.log(high_hz / low_hz)) / Math.log(HIGH_HZ / LOW_HZ)
})

const get_weighted_energy = (bins, weights) => {
  const bin_count = weights.length
  const size = bins.length
  let energy = 0
  for (let bin = 1; bin < bin_count; bin++) {
    const positive = bins[bin]
    const negative = bins[size - bin]
    energy += weights[bin] * (positive * positive + negative * negative)
  }
  return energy / 2
}

export function * measure_wet_gain ({ channels, sample_rate }) {
  const fft = create_fft(BLOCK_SIZE)
  const weights = create_pink_weights(sample_rate / BLOCK_SIZE)
  const taper = new Float32Array(OVERLAP).map((_, index) => Math.sin(Math.PI / 2 * (index + 0.5) / OVERLAP))
  // With one channel as each part, the mean energy of a bin and its mirror image is the channels' summed energy.
  const parts = [new Float32Array(BLOCK_SIZE), new Float32Array(BLOCK_SIZE)]
  let energy = 0
  yield

  // The first taper lies before frame 0, so that the loudest part of the room is transformed in one piece.
  for (let start = -OVERLAP; start < channels[0].length; start += BLOCK_SIZE - OVERLAP) {
    for (const part of parts) part.fill(0)
    channels.forEach((samples, index) => {
      parts[index].set(samples.subarray(Math.max(0, start), start + BLOCK_SIZE), Math.max(0, -start))
      apply_tapers(parts[index], taper)
    })
    fft.forward(...parts)
    for (const part of parts) energy += get_weighted_energy(part, weights)
    yield
  }

  // Lowering the sample rate lowered the spectrum by the same ratio.
  const room_gain = Math.sqrt(energy / channels.length) * ROOM_SAMPLE_RATE / sample_rate
  return Math.min(MAX_WET_GAIN, 1 / room_gain)
}
