// Everything that is stored about an impulse response, for captures, imports and starter rooms alike. The audio itself
// is not changed.

import { for_each_chunk, map_channels } from './chunks.js'
import { create_decay_curve } from './decay-curve.js'
import { find_dominant_direct_sound_end } from './decay-range.js'
import { add_envelopes, measure_envelope } from './envelope.js'
import { design_high_pass, design_low_pass } from './filter-design.js'
import { halve_sample_rate } from './half-band.js'
import { measure_octave_rt60, OCTAVE_CENTRES_HZ } from './octaves.js'
import { estimate_rt60 } from './rt60.js'
import { ROOM_SAMPLE_RATE } from './sample-rate.js'
import { measure_wet_gain } from './wet-gain.js'

// Outside this band, DC drift and ultrasonic tones outlast the room without being heard.
const AUDIBLE_BAND_SECTIONS = [
  ...design_high_pass({ cutoff_hz: 40, order: 8 }),
  ...design_low_pass({ cutoff_hz: 16000, order: 8 })
]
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
  return channels.map((samples) => samples.subarray(0, frame_count))
}

const BLOCK_FRAME_COUNT = 48
const BLOCK_SEC = BLOCK_FRAME_COUNT / ROOM_SAMPLE_RATE

// The two passes whose results several measurements share.
function * preprocess_channels (channels) {
  const envelopes = yield * map_channels(channels, (samples) =>
    measure_envelope({ samples, sections: AUDIBLE_BAND_SECTIONS, block_frame_count: BLOCK_FRAME_COUNT }))
  const half_rate_channels = yield * map_channels(channels, halve_sample_rate)
  return { channels, half_rate_channels, envelopes, envelope: add_envelopes(envelopes) }
}

export function * analyse_impulse ({ channels, measured_octaves = ALL_OCTAVES }) {
  const whole = yield * preprocess_channels(yield * strip_trailing_silence(channels))

  // A dominant direct sound is cut off before filtering, because the filters would ring louder than the room.
  const reverb_start = find_dominant_direct_sound_end({ envelope: whole.envelope, block_sec: BLOCK_SEC })
  const reverb = reverb_start === 0
    ? whole
    : yield * preprocess_channels(whole.channels.map((samples) => samples.subarray(reverb_start * BLOCK_FRAME_COUNT)))

  const rt60_sec = estimate_rt60({ envelope: reverb.envelope, block_sec: BLOCK_SEC })
  yield
  const octave_rt60_sec = rt60_sec === 0
    ? measured_octaves.map((is_measured) => is_measured ? 0 : null)
    : yield * measure_octave_rt60({ ...reverb, measured_octaves })

  const wet_gain = yield * measure_wet_gain({ channels: whole.half_rate_channels, sample_rate: ROOM_SAMPLE_RATE / 2 })
  const length_in_blocks = channels[0].length / BLOCK_FRAME_COUNT
  const decay_curves = whole.envelopes.map((envelope) => create_decay_curve({ envelope, length_in_blocks }))

  return { rt60_sec, octave_rt60_sec, decay_curves, wet_gain }
}
