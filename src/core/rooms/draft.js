// A draft is a finished impulse response with its metadata, before it has a name and an id. Captures, imports and
// starter rooms all become one here.

import { analyse_impulse } from '#core/dsp/analysis/impulse-analysis.js'
import { normalise_peak } from '#core/dsp/levels.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

// Leaves headroom for the peaks between samples when another program resamples a shared room.
const STORED_PEAK_DBFS = -1

// Normalises `channels` in place. `measured_octaves` holds false for each octave whose RT60 is to be null.
export function * create_draft ({
  channels,
  source,
  input_device = '',
  output_device = null,
  corrected = false,
  warnings = [],
  suggested_name = null,
  measured_octaves
}) {
  yield * normalise_peak({ channels, peak_dbfs: STORED_PEAK_DBFS })
  const { rt60_sec, octave_rt60_sec, decay_curves, wet_gain } = yield * analyse_impulse({ channels, measured_octaves })

  return {
    channels,
    warnings,
    suggested_name,
    metadata: {
      source,
      sampleRate: ROOM_SAMPLE_RATE,
      channels: channels.length,
      lengthSec: channels[0].length / ROOM_SAMPLE_RATE,
      rt60Sec: rt60_sec,
      rt60BandsSec: octave_rt60_sec,
      decayCurveL: decay_curves[0],
      decayCurveR: decay_curves[1] ?? null,
      wetGain: wet_gain,
      inputDevice: input_device,
      outputDevice: output_device,
      corrected
    }
  }
}
