import { count_audible_frames, create_impulse_buffer, get_impulse_extent } from '#core/preview/preview-impulse.js'
import { run_steps } from '#dev/run-steps.js'
import { create_recording_audio_context } from '#test/support/recording-audio-context.js'
import { create_decay, create_impulse } from '#test/support/signals.js'

const count_audible_sec = (channels) => run_steps(count_audible_frames({ channels })) / 48000

describe('count_audible_frames', () => {
  test('ends an exponential decay at its RT60', () => {
    expect(count_audible_sec([create_decay({ rt60_sec: 1, duration_sec: 3 })])).toBeCloseTo(1, 1)
  })

  test('keeps a late echo in either channel', () => {
    const channels = [0, 96000].map((index) => create_impulse({ frame_count: 144000, index }))

    expect(count_audible_sec(channels)).toBeGreaterThan(2)
  })

  test('keeps the whole of an impulse that is shorter than a block', () => {
    expect(count_audible_sec([create_impulse({ frame_count: 96 })])).toBe(0.002)
  })
})

describe('get_impulse_extent', () => {
  const get_extent = ({ frame_count = 48000, audible_frame_count = frame_count, length_percent }) =>
    get_impulse_extent({ channels: [new Float32Array(frame_count)], audible_frame_count, length_percent })

  test('leaves the impulse unchanged at Length 100', () => {
    expect(get_extent({ length_percent: 100 })).toEqual({ frame_count: 48000, fade_frame_count: 0 })
  })

  test('takes Length as a share of the whole impulse, with a 50 ms fade', () => {
    expect(get_extent({ length_percent: 25, audible_frame_count: 24000 }))
      .toEqual({ frame_count: 12000, fade_frame_count: 2400 })
  })

  test('fades at most half of what is kept', () => {
    expect(get_extent({ frame_count: 9600, length_percent: 10 })).toEqual({ frame_count: 960, fade_frame_count: 480 })
  })

  test('stops at the audible end when Length removes only what is inaudible', () => {
    expect(get_extent({ length_percent: 80, audible_frame_count: 24000 }))
      .toEqual({ frame_count: 24000, fade_frame_count: 0 })
  })
})

describe('create_impulse_buffer', () => {
  const create_samples = (channels) =>
    create_impulse_buffer({ context: create_recording_audio_context(), channels, frame_count: 6, fade_frame_count: 4 })
      .getChannelData(0)

  test('fades linearly to zero and pads with zeros to a whole partition of 128 frames', () => {
    const samples = create_samples([new Float32Array(200).fill(1)])

    expect(Array.from(samples)).toEqual([1, 1, 0.75, 0.5, 0.25, ...new Array(123).fill(0)])
  })

  test('does not modify the channels of the room', () => {
    const samples = new Float32Array(200).fill(1)
    create_samples([samples])

    expect(samples).toEqual(new Float32Array(200).fill(1))
  })
})
