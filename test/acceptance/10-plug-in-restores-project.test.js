// Acceptance check 10: a reopened host project has the room, Mix and Length that it was saved with.

import { create_decay_channels } from '#test/support/audio-files.js'
import { set_up_plugin_host } from '#test/support/plugin-host.js'
import { create_impulse } from '#test/support/signals.js'

const host = set_up_plugin_host()
const input = [create_impulse({ frame_count: 9600 })]

let room
let saved

beforeEach(async () => {
  room = await host.save_room({ name: 'Stairs', channels: create_decay_channels({ rt60_sec: 0.2 }) })
  saved = await host.render({ input, room_id: room.id, mix: 50, length: 60 })
})

test('a reopened project shows "Stairs" with Mix 50 and Length 60', async () => {
  const { report } = await host.render({ input, state: saved.state })

  expect(report).toEqual({
    roomId: room.id, roomNameSnapshot: 'Stairs', mix: 50, length: 60, irHash: room.irHash, roomStatus: 'stored'
  })
})

test('a reopened project sounds as it did when it was saved', async () => {
  const { output } = await host.render({ input, state: saved.state })

  expect(output).toEqual(saved.output)
})

test('the restored Mix 50 blends dry and wet at equal power', async () => {
  const [impulse] = await host.room_store.read_channels({ id: room.id })

  const { output: [left] } = await host.render({ input, state: saved.state })

  expect(left[0]).toBeCloseTo(Math.SQRT1_2 * (1 + room.wetGain * impulse[0]), 6)
  expect(left[100]).toBeCloseTo(Math.SQRT1_2 * room.wetGain * impulse[100], 6)
})

test('the restored Length 60 ends the reverb after 60 % of the room', async () => {
  const { output: [left] } = await host.render({ input, state: saved.state })

  expect(left.findLastIndex((sample) => Math.abs(sample) > 1e-7) / 9600).toBeCloseTo(0.6, 2)
})
