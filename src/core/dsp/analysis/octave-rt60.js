// RT60 by octave. Each octave is filtered at a sample rate of six times its centre frequency, so all seven together
// cost twice as much as the highest alone.

import { map_channels } from '#core/dsp/chunks.js'
import { OCTAVE_CENTRES_HZ } from '#core/dsp/octaves.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

import { halve_sample_rate } from './half-band.js'
import { measure_band_rt60 } from './rt60.js'

// Returns seconds in the order of OCTAVE_CENTRES_HZ, with null where `measured_octaves` holds false.
export function * measure_octave_rt60 ({ channels, half_rate_channels, measured_octaves }) {
  const results = OCTAVE_CENTRES_HZ.map(() => null)
  let band_channels = channels
  let sample_rate = ROOM_SAMPLE_RATE

  for (let index = results.length - 1; index >= 0; index--) {
    if (measured_octaves[index]) {
      const low_hz = OCTAVE_CENTRES_HZ[index] * Math.SQRT1_2
      results[index] = yield * measure_band_rt60({ channels: band_channels, low_hz, high_hz: 2 * low_hz, sample_rate })
      yield
    }
    if (sample_rate === ROOM_SAMPLE_RATE) band_channels = half_rate_channels
    else if (index > 0) band_channels = yield * map_channels(band_channels, halve_sample_rate)
    sample_rate /= 2
  }
  return results
}
