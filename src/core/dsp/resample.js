// Streaming conversion to 48 kHz from any integer rate. Aliases and images are at least 90 dB down, the response is
// flat within 0.05 dB up to 90 % of the lower Nyquist frequency, and the output is not delayed.

import { create_block_converter } from './resample-block.js'
import { ROOM_SAMPLE_RATE } from './sample-rate.js'

const MIN_INPUT_RATE = 8000
const MAX_INPUT_RATE = 192000

const create_channels = ({ channel_count, frame_count }) =>
  Array.from({ length: channel_count }, () => new Float32Array(frame_count))

const create_pass_through = ({ channel_count }) => ({
  * push ({ channels }) { return channels },
  * flush () { return create_channels({ channel_count, frame_count: 0 }) }
})

// push() returns the output that is ready, which trails the input by up to 160 ms, and flush() ends the stream with
// the rest. Together they return round(input frames * 48000 / input_rate) frames, however the input was divided.
export const create_resampler = ({ input_rate, channel_count }) => {
  if (!Number.isInteger(input_rate) || input_rate < MIN_INPUT_RATE || input_rate > MAX_INPUT_RATE) {
    throw new RangeError(`input_rate must be an integer from ${MIN_INPUT_RATE} to ${MAX_INPUT_RATE}, got ${input_rate}`)
  }
  if (channel_count !== 1 && channel_count !== 2) {
    throw new RangeError(`channel_count must be 1 or 2, got ${channel_count}`)
  }
  if (input_rate === ROOM_SAMPLE_RATE) return create_pass_through({ channel_count })

  const { block_size, margin, hop, get_first_output_frame, convert_pair } = create_block_converter({ input_rate })
  // A pair is one block of each stereo channel, or two consecutive mono blocks.
  const hops_per_pair = 2 / channel_count
  const buffer_size = hops_per_pair * hop + 2 * margin
  const buffers = create_channels({ channel_count, frame_count: buffer_size })
  let buffered_count = margin
  let next_block_index = 0

  function * convert_buffers ({ outputs, output_start }) {
    const select_block = (channel_index, hop_index) => {
      const block_index = next_block_index + hop_index
      const start = get_first_output_frame(block_index) - output_start
      const end = get_first_output_frame(block_index + 1) - output_start
      const input = buffers[channel_index].subarray(hop_index * hop, hop_index * hop + block_size)
      return { input, block_index, output: outputs[channel_index].subarray(start, end) }
    }
    yield * convert_pair([select_block(0, 0), channel_count === 2 ? select_block(1, 0) : select_block(0, 1)])

    for (const buffer of buffers) buffer.copyWithin(0, hops_per_pair * hop)
    buffered_count = 2 * margin
    next_block_index += hops_per_pair
  }

  function * push ({ channels }) {
    const frame_count = channels[0].length
    const pair_count = Math.max(0, Math.floor((buffered_count + frame_count - 2 * margin) / (hops_per_pair * hop)))
    const output_start = get_first_output_frame(next_block_index)
    const output_end = get_first_output_frame(next_block_index + pair_count * hops_per_pair)
    const outputs = create_channels({ channel_count, frame_count: output_end - output_start })

    for (let offset = 0; offset < frame_count;) {
      const count = Math.min(frame_count - offset, buffer_size - buffered_count)
      buffers.forEach((buffer, index) => buffer.set(channels[index].subarray(offset, offset + count), buffered_count))
      offset += count
      buffered_count += count
      if (buffered_count === buffer_size) yield * convert_buffers({ outputs, output_start })
    }
    return outputs
  }

  function * flush () {
    const input_frame_count = next_block_index * hop + buffered_count - margin
    const output_frame_count = Math.round(input_frame_count * ROOM_SAMPLE_RATE / input_rate)
    const remaining_count = output_frame_count - get_first_output_frame(next_block_index)
    const outputs = yield * push({ channels: create_channels({ channel_count, frame_count: buffer_size - margin }) })
    return outputs.map((samples) => samples.slice(0, remaining_count))
  }

  return { push, flush }
}

// Converts a whole signal into new arrays.
export function * resample ({ channels, input_rate }) {
  const resampler = create_resampler({ input_rate, channel_count: channels.length })
  const heads = yield * resampler.push({ channels })
  const tails = yield * resampler.flush()

  return heads.map((head, index) => {
    const samples = new Float32Array(head.length + tails[index].length)
    samples.set(head)
    samples.set(tails[index], head.length)
    return samples
  })
}
