// Builds WAV and AIFF files in memory, independently of the shipping writer. The chunk builders let a test arrange or
// corrupt a file. A format is { channels, sample_rate = 48000, bit_depth = 24, is_float = false }.

const WAVE_FORMAT_PCM = 1
const WAVE_FORMAT_IEEE_FLOAT = 3
const WAVE_FORMAT_EXTENSIBLE = 0xfffe
const SUBFORMAT_GUID_END = [0x80, 0x00, 0x00, 0xaa, 0x00, 0x38, 0x9b, 0x71]

const encode_text = (text) => Array.from(text, (character) => character.charCodeAt(0))

export const join_bytes = (parts) => {
  const bytes = new Uint8Array(parts.reduce((byte_count, part) => byte_count + part.length, 0))
  let offset = 0
  for (const part of parts) {
    bytes.set(part, offset)
    offset += part.length
  }
  return bytes
}

const set_integer = (bytes, offset, byte_count, value, is_little_endian) => {
  for (let index = 0; index < byte_count; index++) {
    bytes[offset + (is_little_endian ? index : byte_count - 1 - index)] = value >> (8 * index)
  }
}

// `fields` is a list of [byte_count, value].
const encode_integers = (fields, is_little_endian) => join_bytes(fields.map(([byte_count, value]) => {
  const bytes = new Uint8Array(byte_count)
  set_integer(bytes, 0, byte_count, value, is_little_endian)
  return bytes
}))

export const encode_samples = ({ channels, bit_depth = 24, is_float = false, is_little_endian = true }) => {
  const sample_byte_count = Math.ceil(bit_depth / 8)
  const full_scale = 2 ** (8 * sample_byte_count - 1)
  const bytes = new Uint8Array(channels.length * channels[0].length * sample_byte_count)
  const view = new DataView(bytes.buffer)
  channels.forEach((samples, channel_index) => {
    for (let frame = 0; frame < samples.length; frame++) {
      const offset = (frame * channels.length + channel_index) * sample_byte_count
      if (is_float) {
        view[bit_depth === 64 ? 'setFloat64' : 'setFloat32'](offset, samples[frame], is_little_endian)
      } else {
        const value = Math.max(-full_scale, Math.min(full_scale - 1, Math.round(samples[frame] * full_scale)))
        set_integer(bytes, offset, sample_byte_count, value, is_little_endian)
      }
    }
  })
  return bytes
}

export const build_chunk = ({ id, body, size = body.length, is_little_endian = true }) =>
  join_bytes([encode_text(id), encode_integers([[4, size]], is_little_endian), body, new Uint8Array(body.length % 2)])

export const build_wav_container = ({ chunks, container_id = 'RIFF', size }) => build_chunk({
  id: container_id, body: join_bytes([encode_text('WAVE'), ...chunks]), size, is_little_endian: container_id !== 'RIFX'
})

export const build_format_chunk = ({
  channels,
  sample_rate = 48000,
  bit_depth = 24,
  is_float = false,
  is_extensible = false,
  is_little_endian = true,
  format_tag = is_float ? WAVE_FORMAT_IEEE_FLOAT : WAVE_FORMAT_PCM,
  block_align = channels.length * Math.ceil(bit_depth / 8)
}) => {
  const fields = [
    [2, is_extensible ? WAVE_FORMAT_EXTENSIBLE : format_tag], [2, channels.length], [4, sample_rate],
    [4, sample_rate * block_align], [2, block_align], [2, bit_depth]
  ]
  // Extension size, valid bits, channel mask, then the subformat GUID.
  const extension = [
    [2, 22], [2, bit_depth], [4, 0], [4, format_tag], [2, 0], [2, 0x10], ...SUBFORMAT_GUID_END.map((byte) => [1, byte])
  ]
  const body = encode_integers(is_extensible ? [...fields, ...extension] : fields, is_little_endian)
  return build_chunk({ id: 'fmt ', body, is_little_endian })
}

export const build_data_chunk = ({ size, ...format }) =>
  build_chunk({ id: 'data', body: encode_samples(format), size, is_little_endian: format.is_little_endian })

// Container size, audio size and frame count as pairs of 32-bit halves, then the length of an empty table.
export const build_ds64_chunk = ({ audio_size }) => {
  const halves = [0, 0, audio_size % 2 ** 32, Math.floor(audio_size / 2 ** 32), 0, 0, 0]
  return build_chunk({ id: 'ds64', body: encode_integers(halves.map((value) => [4, value]), true) })
}

export const build_wav_bytes = (format) => build_wav_container({
  container_id: format.is_little_endian === false ? 'RIFX' : 'RIFF',
  chunks: [build_format_chunk(format), build_data_chunk(format)]
})

export const build_aiff_container = ({ chunks, form_type = 'AIFF', size }) =>
  build_chunk({ id: 'FORM', body: join_bytes([encode_text(form_type), ...chunks]), size, is_little_endian: false })

export const build_common_chunk = ({
  channels, sample_rate = 48000, bit_depth = 24, compression_type, frame_count = channels[0].length
}) => {
  const exponent = Math.floor(Math.log2(sample_rate))
  const float80 = [[2, 16383 + exponent], [4, sample_rate * 2 ** (31 - exponent)], [4, 0]]
  const fields = encode_integers([[2, channels.length], [4, frame_count], [2, bit_depth], ...float80], false)
  const compression = compression_type ? encode_text(`${compression_type}\0\0`) : []
  return build_chunk({ id: 'COMM', body: join_bytes([fields, compression]), is_little_endian: false })
}

export const build_sound_chunk = ({ size, first_frame_offset = 0, ...format }) => {
  const sound_header = encode_integers([[4, first_frame_offset], [4, 0]], false)
  const samples = encode_samples({ is_little_endian: false, ...format })
  const body = join_bytes([sound_header, new Uint8Array(first_frame_offset).fill(0x55), samples])
  return build_chunk({ id: 'SSND', body, size, is_little_endian: false })
}

// A `compression_type` makes the file AIFF-C; pass the is_float and is_little_endian that it implies.
export const build_aiff_bytes = (format) => build_aiff_container({
  form_type: format.compression_type ? 'AIFC' : 'AIFF',
  chunks: [build_common_chunk(format), build_sound_chunk(format)]
})

// An ID3v2.4 tag that holds 257 bytes of padding.
export const build_id3_tag = () => join_bytes([encode_text('ID3'), [4, 0, 0], [0, 0, 2, 1], new Uint8Array(257)])

// A tag, then silent 417-byte MPEG-1 Layer III frames (128 kbit/s, 44.1 kHz).
export const build_mp3_bytes = () => {
  const frame = join_bytes([[0xff, 0xfb, 0x90, 0x00], new Uint8Array(413)])
  return join_bytes([build_id3_tag(), ...Array(8).fill(frame)])
}
