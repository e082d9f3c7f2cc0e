import { get_peak } from '#core/dsp/levels.js'
import { CancelledError } from '#core/errors.js'
import { import_file } from '#core/rooms/import-file.js'
import { WARNINGS } from '#core/rooms/warnings.js'
import { run_task } from '#dev/run-steps.js'
import { build_aiff_bytes, build_mp3_bytes, build_wav_bytes } from '#test/support/audio-file-bytes.js'
import { create_decay_channels, create_single_file, describe_refusal, import_bytes } from '#test/support/audio-files.js'
import { create_impulse, create_sine, get_error_db } from '#test/support/signals.js'

const STORED_PEAK = 10 ** (-1 / 20)
const FLOAT = { bit_depth: 32, is_float: true }

const channels = create_decay_channels({ rt60_sec: 0.5 })
const import_wav = (format) => import_bytes({ bytes: build_wav_bytes({ channels, ...format }) })

test.each([44100, 47952, 48000, 88200, 96000])('a room at %d Hz keeps its length and RT60', async (sample_rate) => {
  const { metadata } = await import_wav({ channels: create_decay_channels({ rt60_sec: 1, sample_rate }), sample_rate })

  expect(metadata).toMatchObject({
    source: 'import', sampleRate: 48000, channels: 2, lengthSec: 1, rt60Sec: expect.closeTo(1, 1)
  })
})

test('resampled audio is continuous across reads', async () => {
  const sine = { frequency_hz: 997, duration_sec: 3, amplitude: STORED_PEAK }

  const draft = await import_wav({ channels: [create_sine({ ...sine, sample_rate: 96000 })], sample_rate: 96000 })

  const [actual, expected] = [draft.channels[0], create_sine(sine)].map((samples) => samples.subarray(480, -480))
  expect(get_error_db({ actual, expected })).toBeLessThan(-60)
})

test('mono stays mono', async () => {
  expect((await import_wav({ channels: [channels[0]] })).metadata).toMatchObject({ channels: 1, decayCurveR: null })
})

test('leading silence is kept, because it is the pre-delay', async () => {
  const impulse = create_impulse({ frame_count: 9600, index: 1920, amplitude: 0.5 })

  const { channels: [samples] } = await import_wav({ channels: [impulse], sample_rate: 96000 })

  expect(samples.indexOf(get_peak(samples))).toBe(960)
})

test('float samples above full scale are scaled and not clipped', async () => {
  const samples = Object.assign(new Float32Array(24000), { 0: 4, 4800: -2 })

  const { channels: [imported] } = await import_wav({ channels: [samples], ...FLOAT })

  expect([imported[0], imported[4800]]).toEqual([expect.closeTo(STORED_PEAK, 5), expect.closeTo(-STORED_PEAK / 2, 5)])
})

test.each([1e-7, 2 ** 31])('a float file with an RMS of %d is normalised like any other', async (rms) => {
  const [expected] = (await import_wav(FLOAT)).channels

  const [actual] = (await import_wav({ channels: create_decay_channels({ rt60_sec: 0.5, rms }), ...FLOAT })).channels

  expect(get_error_db({ actual, expected })).toBeLessThan(-120)
})

test.each([
  ['HALL.WAV', 'HALL'],
  ['hall.aif', 'hall'],
  ['St. Mary 2.5s.SDIR', 'St. Mary 2.5s'],
  ['Plate 2.5s', 'Plate 2.5s']
])('a WAV named "%s" suggests the name "%s"', async (file_name, expected_name) => {
  expect((await import_bytes({ bytes: build_wav_bytes({ channels }), file_name })).suggested_name).toBe(expected_name)
})

describe('refusals', () => {
  const dither = Float32Array.from({ length: 4800 }, (_, frame) => (frame % 3 - 1) / 2 ** 15)

  test('the bytes decide the format, not the extension', async () => {
    await expect(import_bytes({ bytes: build_mp3_bytes(), file_name: 'hall.wav' }))
      .rejects.toMatchObject(describe_refusal('Choose a WAV or AIFF file.'))
  })

  test.each([
    ['a low sample rate', { sample_rate: 22050 }, 'Its sample rate is 22.05 kHz. Use 44.1 to 96 kHz.'],
    ['a high sample rate', { sample_rate: 192000 }, 'Its sample rate is 192 kHz. Use 44.1 to 96 kHz.'],
    ['63 frames', { channels: [channels[0].subarray(0, 63)] }, 'It is too short to be a room.'],
    ['digital silence', { channels: [new Float32Array(4800)] }, 'It is silent.'],
    ['dithered silence', { channels: [dither], bit_depth: 16 }, 'It is silent.'],
    ['nothing but NaN', { channels: [new Float32Array(4800).fill(NaN)], ...FLOAT }, 'It is silent.']
  ])('the refusal of %s names the cause', async (_, format, detail) => {
    await expect(import_wav(format)).rejects.toMatchObject(describe_refusal(detail))
  })

  test('64 frames are enough', async () => {
    expect((await import_wav({ channels: [channels[0].subarray(0, 64)] })).channels[0]).toHaveLength(64)
  })

  test('one silent channel does not make a file silent', async () => {
    expect((await import_wav({ channels: [new Float32Array(24000), channels[1]] })).channels).toHaveLength(2)
  })
})

describe('the 20 s limit', () => {
  const build_constant = ({ duration_sec, ...format }) =>
    build_aiff_bytes({ channels: [new Float32Array(duration_sec * 48000).fill(0.5)], bit_depth: 16, ...format })

  describe('a 10-minute file', () => {
    const file_byte_count = 600 * 48000 * 2
    const bytes = build_constant({ duration_sec: 21, size: file_byte_count })
    const file = create_single_file({ bytes, file_byte_count })
    let draft
    beforeAll(async () => { draft = await import_file({ ...file, file_name: 'Long.aif', run_task }) })

    test('is cut at exactly 20 s, with a warning', () => {
      expect([draft.channels[0].length, draft.warnings]).toEqual([20 * 48000, [WARNINGS.truncated]])
    })

    test('fades out over the last 50 ms', () => {
      const gains = [2400, 1200, 0].map((remaining_count) => draft.channels[0].at(-1 - remaining_count) / STORED_PEAK)

      expect(gains).toEqual([expect.closeTo(1, 5), expect.closeTo(0.5, 3), 0])
    })

    test('has only its headers and 20 s read', () => {
      expect(file.get_read_byte_count()).toBeLessThanOrEqual(32 * 1024 + 20 * 48000 * 2)
    })

    test('takes fewer than 10 reads', () => {
      expect(file.read_byte_counts.length).toBeLessThan(10)
    })
  })

  test('a file of exactly 20 s is left whole', async () => {
    const draft = await import_bytes({ bytes: build_constant({ duration_sec: 20 }) })

    expect([draft.channels[0].at(-1), draft.warnings]).toEqual([expect.closeTo(STORED_PEAK, 5), []])
  })

  test('a file whose sound starts after 20 s is refused with that cause', async () => {
    const late_impulse = create_impulse({ frame_count: 21 * 48000, index: 20 * 48000 })

    await expect(import_wav({ channels: [late_impulse], bit_depth: 16 }))
      .rejects.toMatchObject(describe_refusal('Its first 20 s are silent.'))
  })
})

describe.each([44100, 48000])('a long import at %d Hz', (sample_rate) => {
  const bytes = build_wav_bytes({ channels: create_decay_channels({ rt60_sec: 6, sample_rate }), sample_rate })

  test('reports progress that rises from 0 to 1 in steps of at most 15 %', async () => {
    const values = [0]

    await import_bytes({ bytes, on_progress: (progress) => values.push(progress) })

    const increments = values.map((value, index) => (values[index + 1] ?? 1) - value)
    expect(increments.filter((increment) => !(increment >= 0 && increment <= 0.15))).toEqual([])
  })

  test('stops reading when it is cancelled', async () => {
    const file = create_single_file({ bytes })
    const controller = new AbortController()
    const cancellation = { signal: controller.signal, on_progress: () => controller.abort() }

    const importing = import_file({ ...file, file_name: 'Hall.wav', run_task, ...cancellation })

    await expect(importing).rejects.toThrow(CancelledError)
    expect(file.get_read_byte_count()).toBeLessThan(0.6 * bytes.length)
  })
})
