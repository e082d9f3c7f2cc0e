// Acceptance check 11: a host project keeps playing a room that was deleted in the app.

import { create_decay_channels } from '#test/support/audio-files.js'
import { set_up_plugin_host } from '#test/support/plugin-host.js'
import { create_impulse } from '#test/support/signals.js'

const host = set_up_plugin_host()
const input = [create_impulse({ frame_count: 4800 })]

let saved

beforeEach(async () => {
  const { id } = await host.save_room({ name: 'Stairs', channels: create_decay_channels({ rt60_sec: 0.1 }) })
  saved = await host.render({ input, room_id: id, mix: 100 })
  await host.room_store.delete_room({ id })
})

test('the reopened project plays the embedded copy of "Stairs"', async () => {
  const { report, output } = await host.render({ input, state: saved.state })

  expect(report).toMatchObject({ roomNameSnapshot: 'Stairs', roomStatus: 'embedded' })
  expect(output).toEqual(saved.output)
})

test('the embedded copy survives an edit and another save', async () => {
  const edited = await host.render({ input, state: saved.state, mix: 20 })

  const { output } = await host.render({ input, state: edited.state, mix: 100 })

  expect(output).toEqual(saved.output)
})

test('without the embedded copy the room is missing and audio passes dry, even at Mix 100', async () => {
  const first_line = saved.state.subarray(0, saved.state.indexOf('\n') + 1)

  const { report, output } = await host.render({ input, state: first_line })

  expect(report).toMatchObject({ roomNameSnapshot: 'Stairs', mix: 100, roomStatus: 'missing' })
  expect(output).toEqual([input[0], input[0]])
})
