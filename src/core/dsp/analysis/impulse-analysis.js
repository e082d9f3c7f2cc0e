// Measures a peak-normalised 48 kHz impulse response: RT60, RT60 by octave, decay curves and wet gain. The samples are
// not changed.

import { for_each_chunk, map_channels, slice_channels } from '#core/dsp/chunks.js'
import { OCTAVE_CENTRES_HZ } from '#core/dsp/octaves.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

import { measure_audible_envelope } from './audible-envelope.js'
import { create_decay_curve } from './decay-curve.js'
import { find_dominant_direct_sound_end } from './decay-range.js'
import { add_envelopes, get_block_frame_count } from './envelope.js'
import { halve_sample_rate } from './half-band.js'
import { measure_octave_rt60 } from './octave-rt60.js'
import { estimate_rt60 } from './rt60.js'
import { measure_wet_gain } from './wet-gain.js'

const ALL_OCTAVES = OCTAVE_CENTRES_HZ.map(() => true)

const get_length_without_silence = (samples) => {
  let { length } = samples
  while (length > 0 && samples[length - 1] === 0) length--
  return length
}

function * strip_trailing_silence (channels) {
  let frame_count = 0
  for (const samples of channels) {
    yield * for_each_chunk(samples, (chunk, offset) => {
      const length = get_length_without_silence(chunk)
      if (length > 0) frame_count = Math.max(frame_count, offset + length)
    })
  }
  return slice_channels(channels, 0, frame_count)
}

// The two passes whose results several measurements share.
function * preprocess_channels (channels) {
  const block_frame_count = get_block_frame_count({ frame_count: channels[0].length, sample_rate: ROOM_SAMPLE_RATE })
  const block_sec = block_frame_count / ROOM_SAMPLE_RATE
  const envelopes = yield * map_channels(channels, (samples) =>
    measure_audible_envelope({ samples, block_frame_count }))
  const envelope = add_envelopes(envelopes)
  const half_rate_channels = yield * map_channels(channels, halve_sample_rate)
  return { channels, half_rate_channels, envelopes, envelope, block_frame_count, block_sec }
}

// The cut is made in the samples, because the octave filters would otherwise ring louder than the room.
function * exclude_dominant_direct_sound (impulse) {
  const start = find_dominant_direct_sound_end(impulse) * impulse.block_frame_count
  yield
  return start === 0 ? impulse : yield * preprocess_channels(slice_channels(impulse.channels, start))
}

export function * analyse_impulse ({ channels, measured_octaves = ALL_OCTAVES }) {
  const impulse = yield * preprocess_channels(yield * strip_trailing_silence(channels))
  const reverb = yield * exclude_dominant_direct_sound(impulse)

  const rt60_sec = estimate_rt60(reverb)
  yield
  // Where the whole does not decay, an octave could only report its own filter's ringing.
  const octave_rt60_sec = rt60_sec === 0
    ? measured_octaves.map((is_measured) => is_measured ? 0 : null)
    : yield * measure_octave_rt60({ ...reverb, measured_octaves })

  const wet_gain = yield * measure_wet_gain({ channels: impulse.half_rate_channels, sample_rate: ROOM_SAMPLE_RATE / 2 })
  const length_in_blocks = channels[0].length / impulse.block_frame_count
  const decay_curves = impulse.envelopes.map((envelope) => create_decay_curve({ envelope, length_in_blocks }))

  return { rt60_sec, octave_rt60_sec, decay_curves, wet_gain }
}
