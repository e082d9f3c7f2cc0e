// The Web Audio graph that plays a loop through a room:
//
//   loop -----------------------------------------> dry gain --+--> output gain --> destination
//   loop --> fade in --> convolver --> fade out --> wet gain --+
//
// Each branch has its own source. react-native-audio-api's GainNode scales the buffer of its input in place, so a
// node with two outputs would pass one branch's gain on to the other.

import { db_to_amplitude } from '#core/dsp/decibels.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

import { create_impulse_buffer, get_impulse_extent } from './preview-impulse.js'

// `wet_gain` levels a room for pink noise, but a held note that meets a resonance peaks up to 3 dB higher in measured
// rooms. The loop peaks at -6 dBFS, so this leaves 9 dB of headroom.
const OUTPUT_GAIN_DB = -3
// Scheduling ahead lets two sources start on the same frame.
const START_DELAY_SEC = 0.05
// Exponential time constants. After 10 of them a fade is at -87 dB, and its nodes can be dropped without a click.
const GAIN_TIME_CONSTANT_SEC = 0.015
const CROSSFADE_TIME_CONSTANT_SEC = 0.035
const SETTLED_TIME_CONSTANT_COUNT = 10
const CROSSFADE_MS = 1000 * (START_DELAY_SEC + SETTLED_TIME_CONSTANT_COUNT * CROSSFADE_TIME_CONSTANT_SEC)
export const STOP_FADE_MS = 1000 * SETTLED_TIME_CONSTANT_COUNT * GAIN_TIME_CONSTANT_SEC

// Equal power: the squares of the two gains sum to 1.
const get_mix_gains = (mix_percent) => {
  const angle = mix_percent / 100 * Math.PI / 2
  return { dry: Math.cos(angle), wet: Math.sin(angle) }
}

// Starts playing. `impulse` is { channels, audible_frame_count, wet_gain }; `loop_samples` is mono.
export const start_preview_graph = ({ context, loop_samples, impulse, mix_percent, length_percent }) => {
  const loop_buffer = context.createBuffer(1, loop_samples.length, ROOM_SAMPLE_RATE)
  loop_buffer.getChannelData(0).set(loop_samples)

  const create_gain = ({ value, destination }) => {
    const node = context.createGain()
    node.gain.value = value
    node.connect(destination)
    return node
  }

  const create_loop_source = (destination) => {
    const source = context.createBufferSource()
    source.buffer = loop_buffer
    source.loop = true
    source.connect(destination)
    return source
  }

  const output = create_gain({ value: db_to_amplitude(OUTPUT_GAIN_DB), destination: context.destination })
  const dry = create_gain({ value: get_mix_gains(mix_percent).dry, destination: output })
  const wet = create_gain({ value: get_mix_gains(mix_percent).wet, destination: output })

  // The library needs this order: `normalize`, then `buffer`, then the connections. It cannot replace a live buffer.
  const create_wet_branch = ({ extent, input_gain }) => {
    const convolver = context.createConvolver()
    convolver.normalize = false
    convolver.buffer = create_impulse_buffer({ context, channels: impulse.channels, ...extent })
    const fade_out = create_gain({ value: impulse.wet_gain, destination: wet })
    convolver.connect(fade_out)
    const fade_in = create_gain({ value: input_gain, destination: convolver })
    return { extent, source: create_loop_source(fade_in), fade_in, fade_out }
  }

  let requested_extent = get_impulse_extent({ ...impulse, length_percent })
  let wet_branch = create_wet_branch({ extent: requested_extent, input_gain: 1 })
  let crossfade_timer = null

  const dry_source = create_loop_source(dry)
  const loop_start_sec = context.currentTime + START_DELAY_SEC
  dry_source.start(loop_start_sec)
  wet_branch.source.start(loop_start_sec)

  // Requests made during a crossfade wait for its end, where the latest wins, so at most two convolvers run.
  const apply_requested_extent = () => {
    if (crossfade_timer !== null || requested_extent.frame_count === wet_branch.extent.frame_count) return
    const previous_branch = wet_branch
    wet_branch = create_wet_branch({ extent: requested_extent, input_gain: 0 })

    // The new branch fades in before its convolver: a loop entered mid-note is a click, which the room would sustain.
    const start_sec = context.currentTime + START_DELAY_SEC
    wet_branch.source.start(start_sec, (start_sec - loop_start_sec) % loop_buffer.duration)
    wet_branch.fade_in.gain.setTargetAtTime(1, start_sec, GAIN_TIME_CONSTANT_SEC)
    previous_branch.fade_out.gain.setTargetAtTime(0, start_sec, CROSSFADE_TIME_CONSTANT_SEC)

    crossfade_timer = setTimeout(() => {
      previous_branch.source.stop()
      previous_branch.fade_out.disconnect()
      crossfade_timer = null
      apply_requested_extent()
    }, CROSSFADE_MS)
  }

  const set_length = (percent) => {
    requested_extent = get_impulse_extent({ ...impulse, length_percent: percent })
    apply_requested_extent()
  }

  const smooth_gain = (node, value) => node.gain.setTargetAtTime(value, context.currentTime, GAIN_TIME_CONSTANT_SEC)

  const set_mix = (percent) => {
    smooth_gain(dry, get_mix_gains(percent).dry)
    smooth_gain(wet, get_mix_gains(percent).wet)
  }

  // The context can be closed STOP_FADE_MS later.
  const stop = () => {
    clearTimeout(crossfade_timer)
    smooth_gain(output, 0)
  }

  return { set_mix, set_length, stop }
}
