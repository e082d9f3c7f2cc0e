import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { run_task } from '#dev/run-steps.js'
import { create_memory_files } from '#dev/stand-ins/memory-files.js'
import {
  build_aiff_bytes, build_chunk, build_data_chunk, build_ds64_chunk, build_format_chunk, build_mp3_bytes,
  build_wav_bytes, build_wav_container
} from '#test/support/audio-file-bytes.js'
import {
  create_single_file, describe_refusal, EXACT_CHANNELS as channels, read_bytes
} from '#test/support/audio-files.js'

const DAMAGED = 'It is damaged or incomplete. Download or export it again.'
const COMPRESSED = 'It is compressed. Export it as an uncompressed WAV or AIFF.'

const format_chunk = build_format_chunk({ channels })
const build_wav = (format) => build_wav_bytes({ channels, ...format })

test.each([
  ['an MP3', build_mp3_bytes(), 'Choose a WAV or AIFF file.'],
  ['an empty file', new Uint8Array(0), 'It is empty. Download or export it again.'],
  ['four channels', build_wav({ channels: [...channels, ...channels] }), 'It has 4 channels. Use mono or stereo.'],
  ['8-bit audio', build_wav({ bit_depth: 8 }), 'It is 8-bit. Use 16, 24 or 32-bit.'],
  ['64-bit float audio', build_wav({ bit_depth: 64, is_float: true }), 'It is 64-bit. Use 16, 24 or 32-bit.'],
  ['MP3 audio in a WAV', build_wav({ format_tag: 0x55 }), COMPRESSED],
  ['mu-law audio in an extensible WAV', build_wav({ format_tag: 7, is_extensible: true }), COMPRESSED],
  ['ADPCM audio in an AIFF-C', build_aiff_bytes({ channels, compression_type: 'ima4' }), COMPRESSED],
  ['a file that ends within its format chunk', build_wav().slice(0, 30), DAMAGED],
  ['a sample rate of 0', build_wav({ sample_rate: 0 }), DAMAGED],
  ['a file without an audio chunk', build_wav_container({ chunks: [format_chunk] }), 'It contains no audio.']
])('the refusal of %s names the cause', async (_, bytes, detail) => {
  await expect(read_bytes({ bytes })).rejects.toMatchObject(describe_refusal(detail))
})

test('metadata after an empty audio chunk is not mistaken for streamed audio', async () => {
  const metadata_chunk = build_chunk({ id: 'LIST', body: new Uint8Array(600).fill(0x41) })
  const bytes = build_wav_container({ chunks: [format_chunk, build_chunk({ id: 'data', body: [] }), metadata_chunk] })

  await expect(read_bytes({ bytes })).rejects.toMatchObject(describe_refusal('It contains no audio.'))
})

test('a header followed by a gigabyte of zeros is refused after one read', async () => {
  const file = create_single_file({ bytes: build_wav_container({ chunks: [] }), file_byte_count: 2 ** 30 })

  await expect(read_audio_file({ ...file, run_task })).rejects.toMatchObject(describe_refusal(DAMAGED))
  expect(file.read_byte_counts).toHaveLength(1)
})

test('a large metadata chunk is skipped without being read', async () => {
  const picture_chunk = build_chunk({ id: 'id3 ', body: new Uint8Array(4e6) })
  const chunks = [format_chunk, picture_chunk, build_data_chunk({ channels })]
  const file = create_single_file({ bytes: build_wav_container({ chunks }) })

  await read_audio_file({ ...file, run_task })

  expect(file.get_read_byte_count()).toBeLessThan(100_000)
})

test('an RF64 file of more than 4 GiB gives its first max_duration_sec', async () => {
  const audio_size = 2 ** 32 + 2
  const chunks = [build_ds64_chunk({ audio_size }), format_chunk, build_data_chunk({ channels, size: 0xffffffff })]
  const bytes = build_wav_container({ container_id: 'RF64', size: 0xffffffff, chunks })

  const audio = await read_bytes({ bytes, file_byte_count: audio_size + 80, max_duration_sec: 1 })

  expect(audio.channels[0]).toHaveLength(48000)
})

test('a file that shrinks while it is read is refused', async () => {
  const bytes = build_wav()
  const { files, path } = create_single_file({ bytes: bytes.slice(0, -6) })
  files.get_file_info = async () => ({ byte_count: bytes.length })

  await expect(read_audio_file({ files, path, run_task })).rejects.toMatchObject(describe_refusal(DAMAGED))
})

test('an absent file rejects with ENOENT', async () => {
  const reading = read_audio_file({ files: create_memory_files(), path: '/cache/absent.wav', run_task })

  await expect(reading).rejects.toMatchObject({ code: 'ENOENT' })
})
