// Rooms that the app analysed and stored, as the plug-in plays them.

import { create_decay_channels } from '#test/support/audio-files.js'
import { set_up_plugin_host } from '#test/support/plugin-host.js'
import {
  concatenate_signals, create_decay, create_impulse, create_pink_noise, create_sine, get_error_db, get_rms_db,
  mix_signals
} from '#test/support/signals.js'

const host = set_up_plugin_host()

const MULTITONE_HZ = [100, 170, 280, 460, 770, 1290, 2150, 3590, 5990, 10000]
// Periodic and longer than the rooms' decay, so a second period comes out in the steady state.
const PINK_NOISE = create_pink_noise({ frame_count: 2 ** 18 })

const render_wet = async ({ room, samples, ...options }) =>
  (await host.render({ input: [samples], room_id: room.id, mix: 100, ...options })).output[0]

// The level after the first 0.3 s, by when the room has filled.
const measure_multitone_db = async ({ room, sample_rate }) => {
  const samples = mix_signals(...MULTITONE_HZ.map((frequency_hz) =>
    create_sine({ frequency_hz, duration_sec: 0.5, amplitude: 0.02, sample_rate })))
  return get_rms_db((await render_wet({ room, samples, sample_rate })).subarray(0.3 * sample_rate))
}

const measure_pink_gain_db = async (impulse) => {
  const room = await host.save_room({ channels: [impulse] })
  const output = await render_wet({ room, samples: concatenate_signals(PINK_NOISE, PINK_NOISE) })
  return get_rms_db(output.subarray(PINK_NOISE.length)) - get_rms_db(PINK_NOISE)
}

// From the fall in level between the first and the second half of 0.8 s.
const measure_rt60_sec = async ({ room, sample_rate }) => {
  const half_frame_count = 0.4 * sample_rate
  const output = await render_wet({ room, samples: create_impulse({ frame_count: 2 * half_frame_count }), sample_rate })
  return 0.4 * 60 / (get_rms_db(output.subarray(0, half_frame_count)) - get_rms_db(output.subarray(half_frame_count)))
}

describe.each([44100, 96000])('at a host rate of %i Hz', (sample_rate) => {
  test.each([
    ['a decay', create_decay({ rt60_sec: 0.3 })],
    ['an impulse that peaks on its first frame', create_impulse({ frame_count: 480 })]
  ])('%s is as loud as at 48 kHz, within 0.1 dB', async (_, impulse) => {
    const room = await host.save_room({ channels: [impulse] })
    const expected_db = await measure_multitone_db({ room, sample_rate: 48000 })

    expect(Math.abs(await measure_multitone_db({ room, sample_rate }) - expected_db)).toBeLessThan(0.1)
  })

  test('a room keeps its decay time within 1 %', async () => {
    const room = await host.save_room({ channels: [create_decay({ rt60_sec: 1 })] })

    expect(Math.abs(await measure_rt60_sec({ room, sample_rate }) - 1)).toBeLessThan(0.01)
  })
})

test.each([
  { rt60_sec: 0.3, rms: 0.25 },
  { rt60_sec: 0.3, rms: 0.008 },
  { rt60_sec: 3, rms: 0.25 },
  { rt60_sec: 3, rms: 0.008 }
])('pink noise leaves a $rt60_sec s room recorded at RMS $rms as loud as it entered', async (decay) => {
  expect(Math.abs(await measure_pink_gain_db(create_decay(decay)))).toBeLessThan(0.5)
})

test('silence after a room does not change its level', async () => {
  const decay = create_decay({ rt60_sec: 1 })
  const padded = concatenate_signals(decay, new Float32Array(15 * 48000))

  expect(Math.abs(await measure_pink_gain_db(padded) - await measure_pink_gain_db(decay))).toBeLessThan(0.1)
})

test.each([37, 4096])('an offline render in blocks of %i has the restored room from frame 0', async (block_size) => {
  const room = await host.save_room({ channels: create_decay_channels({ rt60_sec: 3 }) })
  const { state } = await host.render({ input: [new Float32Array(64)], room_id: room.id, mix: 100 })
  const stored_channels = await host.room_store.read_channels({ id: room.id })

  const { output } = await host.render({ input: [create_impulse({ frame_count: 3 * 48000 })], state, block_size })

  stored_channels.forEach((samples, index) => {
    const expected = samples.map((sample) => sample * room.wetGain)
    expect(get_error_db({ actual: output[index], expected })).toBeLessThan(-100)
  })
})

test('a new instance plays Stone Chamber at Mix 30 and Length 100', async () => {
  const { report } = await host.render({ input: [new Float32Array(64)] })

  expect(report).toMatchObject({ roomNameSnapshot: 'Stone Chamber', mix: 30, length: 100, roomStatus: 'stored' })
})

test('the plug-in loads all five starter rooms', async () => {
  const statuses = []
  for (const { id } of host.room_store.store.getState().rooms) {
    statuses.push((await host.render({ input: [new Float32Array(64)], room_id: id })).report.roomStatus)
  }

  expect(statuses).toEqual(Array(5).fill('stored'))
})

test('a name with quotes, a path and an emoji reaches the plug-in unchanged', async () => {
  const name = '"Café" ../a\\b 🎸'
  const room = await host.save_room({ name, channels: [create_decay({ rt60_sec: 0.1 })] })

  const { report } = await host.render({ input: [new Float32Array(64)], room_id: room.id })

  expect(report.roomNameSnapshot).toBe(name)
})
