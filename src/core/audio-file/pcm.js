// Converts between interleaved PCM bytes and Float32Array channels, with full scale at 1. Each kernel handles one
// channel: `bytes` starts at its first sample, and `stride` is the byte count of a frame.

export const INT24_BYTE_COUNT = 3

// Some tools scale floats to the 32-bit integer range. Far larger values are corrupt, and would overflow in filters.
const MAX_FLOAT_MAGNITUDE = 2 ** 40

const to_signed_bytes = (bytes) => new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length)
const to_data_view = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length)

// On Hermes, a weighted sum of one view per byte is faster than DataView calls or bit shifts.
const decode_int16 = ({ bytes, stride, is_little_endian, samples }) => {
  const high_bytes = to_signed_bytes(bytes.subarray(is_little_endian ? 1 : 0))
  const low_bytes = bytes.subarray(is_little_endian ? 0 : 1)
  const frame_count = samples.length
  for (let frame = 0, offset = 0; frame < frame_count; frame++, offset += stride) {
    samples[frame] = high_bytes[offset] / 0x80 + low_bytes[offset] / 0x8000
  }
}

const decode_int24 = ({ bytes, stride, is_little_endian, samples }) => {
  const high_bytes = to_signed_bytes(bytes.subarray(is_little_endian ? 2 : 0))
  const middle_bytes = bytes.subarray(1)
  const low_bytes = bytes.subarray(is_little_endian ? 0 : 2)
  const frame_count = samples.length
  for (let frame = 0, offset = 0; frame < frame_count; frame++, offset += stride) {
    samples[frame] = high_bytes[offset] / 0x80 + middle_bytes[offset] / 0x8000 + low_bytes[offset] / 0x800000
  }
}

const decode_int32 = ({ bytes, stride, is_little_endian, samples }) => {
  const view = to_data_view(bytes)
  const frame_count = samples.length
  for (let frame = 0, offset = 0; frame < frame_count; frame++, offset += stride) {
    samples[frame] = view.getInt32(offset, is_little_endian) / 0x80000000
  }
}

// NaN fails both comparisons, so it becomes 0 like the infinities.
const decode_float32 = ({ bytes, stride, is_little_endian, samples }) => {
  const view = to_data_view(bytes)
  const frame_count = samples.length
  for (let frame = 0, offset = 0; frame < frame_count; frame++, offset += stride) {
    const sample = view.getFloat32(offset, is_little_endian)
    samples[frame] = sample >= -MAX_FLOAT_MAGNITUDE && sample <= MAX_FLOAT_MAGNITUDE ? sample : 0
  }
}

const INTEGER_DECODERS = { 16: decode_int16, 24: decode_int24, 32: decode_int32 }

// Clips to full scale and rounds to the nearest step. Adding 2^24 leaves the low 24 bits as they are and makes the
// value positive, so that truncation rounds it without a slow Math.round call. NaN becomes 0.
const encode_int24 = ({ bytes, stride, samples }) => {
  const middle_bytes = bytes.subarray(1)
  const high_bytes = bytes.subarray(2)
  const frame_count = samples.length
  for (let frame = 0, offset = 0; frame < frame_count; frame++, offset += stride) {
    let value = samples[frame] * 0x800000
    if (value < -0x800000) value = -0x800000
    if (value > 0x7fffff) value = 0x7fffff
    value = (value + 0x1000000 + 0.5) | 0
    bytes[offset] = value
    middle_bytes[offset] = value >> 8
    high_bytes[offset] = value >> 16
  }
}

// Fills `channels` from the first frames of `bytes`, which are laid out as `header` describes.
export const decode_frames = ({ bytes, header, channels }) => {
  const { bit_depth, sample_byte_count, is_float, is_little_endian } = header
  const decode_channel = is_float ? decode_float32 : INTEGER_DECODERS[bit_depth]
  const stride = sample_byte_count * channels.length
  channels.forEach((samples, index) => {
    decode_channel({ bytes: bytes.subarray(index * sample_byte_count), stride, is_little_endian, samples })
  })
}

// Writes `channels` to the start of `bytes` as little-endian 24-bit frames.
export const encode_frames = ({ channels, bytes }) => {
  const stride = INT24_BYTE_COUNT * channels.length
  channels.forEach((samples, index) => {
    encode_int24({ bytes: bytes.subarray(index * INT24_BYTE_COUNT), stride, samples })
  })
}
