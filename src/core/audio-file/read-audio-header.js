// Identifies a file as WAV or AIFF from its bytes, and returns its header only if the audio can be decoded:
// { sample_rate, channel_count, frame_count, bit_depth, sample_byte_count, is_float, is_little_endian, audio_offset }.

import { read_aiff_header } from './aiff-header.js'
import { CONTAINER_HEADER_BYTE_COUNT, create_view_reader, get_four_character_code } from './chunks.js'
import { create_unsupported_error, DAMAGED_DETAIL, NO_AUDIO_DETAIL } from './unsupported-file.js'
import { read_wav_header } from './wav-header.js'

const WAV_CONTAINER_IDS = ['RIFF', 'RIFX', 'RF64', 'BW64']
const AIFF_FORM_TYPES = ['AIFF', 'AIFC']
const ID3_HEADER_BYTE_COUNT = 10
const BIT_DEPTHS = [16, 24, 32]
// No audio hardware runs outside this range, so a sample_rate beyond it is corrupt.
const MIN_PLAUSIBLE_SAMPLE_RATE = 4000
const MAX_PLAUSIBLE_SAMPLE_RATE = 768000

const UNKNOWN_FORMAT_DETAIL = 'Choose a WAV or AIFF file.'

// Some tag editors put an ID3v2 tag in front of the container. Its size is stored in four bytes of seven bits each.
const find_container_offset = async ({ read_view, file_byte_count }) => {
  if (file_byte_count < ID3_HEADER_BYTE_COUNT) return 0
  const view = await read_view({ offset: 0, byte_count: ID3_HEADER_BYTE_COUNT })
  if (!get_four_character_code({ view, offset: 0 }).startsWith('ID3')) return 0
  return ID3_HEADER_BYTE_COUNT + [6, 7, 8, 9].reduce((size, offset) => size * 128 + view.getUint8(offset), 0)
}

const read_declared_header = async ({ read_view, file_byte_count }) => {
  if (file_byte_count < CONTAINER_HEADER_BYTE_COUNT) throw create_unsupported_error(UNKNOWN_FORMAT_DETAIL)

  const view = await read_view({ offset: 0, byte_count: CONTAINER_HEADER_BYTE_COUNT })
  const container_id = get_four_character_code({ view, offset: 0 })
  const form_type = get_four_character_code({ view, offset: 8 })

  if (WAV_CONTAINER_IDS.includes(container_id) && form_type === 'WAVE') {
    return read_wav_header({ read_view, file_byte_count, is_little_endian: container_id !== 'RIFX' })
  }
  if (container_id === 'FORM' && AIFF_FORM_TYPES.includes(form_type)) {
    return read_aiff_header({ read_view, file_byte_count, is_aifc: form_type === 'AIFC' })
  }
  throw create_unsupported_error(UNKNOWN_FORMAT_DETAIL)
}

const validate_format = ({ sample_rate, channel_count, bit_depth, is_float }) => {
  const is_rate_plausible = sample_rate >= MIN_PLAUSIBLE_SAMPLE_RATE && sample_rate <= MAX_PLAUSIBLE_SAMPLE_RATE
  if (!is_rate_plausible || channel_count === 0 || bit_depth === 0 || (is_float && bit_depth < 32)) {
    throw create_unsupported_error(DAMAGED_DETAIL)
  }
  if (channel_count > 2) throw create_unsupported_error(`It has ${channel_count} channels. Use mono or stereo.`)
  if (!BIT_DEPTHS.includes(bit_depth)) throw create_unsupported_error(`It is ${bit_depth}-bit. Use 16, 24 or 32-bit.`)
}

export const read_audio_header = async ({ files, path }) => {
  const file_info = await files.get_file_info({ path })
  if (!file_info) throw Object.assign(new Error(`No file exists at path "${path}".`), { code: 'ENOENT' })
  if (file_info.byte_count === 0) throw create_unsupported_error('It is empty. Download or export it again.')

  const read_view = create_view_reader({ files, path })
  const container_offset = await find_container_offset({ read_view, file_byte_count: file_info.byte_count })
  const { audio_offset, audio_byte_count, ...format } = await read_declared_header({
    read_view: ({ offset, byte_count }) => read_view({ offset: container_offset + offset, byte_count }),
    file_byte_count: file_info.byte_count - container_offset
  })
  validate_format(format)

  const frame_count = Math.floor(audio_byte_count / (format.sample_byte_count * format.channel_count))
  if (frame_count === 0) throw create_unsupported_error(NO_AUDIO_DETAIL)
  return { ...format, frame_count, audio_offset: container_offset + audio_offset }
}
