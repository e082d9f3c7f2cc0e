// Kills the app at each file or storage call of a change in turn, launches it again, and compares the library with
// the only two acceptable outcomes: the change did not happen, or it happened completely.

import { create_device, create_library, create_test_draft, launch_library } from '#test/support/memory-room-store.js'

const DRAFTS = [1, 2, 3].map((seed) => create_test_draft({ seed, channel_count: 1 }))

// Every call from `call_index` on fails. If the first of them is a write, half of its data reaches the file.
const run_until_killed = async ({ library, call_index, action }) => {
  const { files } = library.device
  let call_count = 0
  library.set_fault(({ operation, path, text, bytes, destination_path }) => {
    if (call_count++ < call_index) return null
    if (call_count === call_index + 1) {
      if (text) files.write_text({ path, text: text.slice(0, text.length / 2) })
      if (bytes) files[operation]({ path, bytes: bytes.subarray(0, bytes.length / 2) })
      if (operation === 'copy_file') files.write_bytes({ path: destination_path, bytes: new Uint8Array(100) })
    }
    return new Error('The app was killed.')
  })
  await Promise.allSettled([action(library)])
  return { was_killed: call_count > call_index }
}

const open_library = async ({ room_store, review_store }) => {
  await room_store.open()
  await Promise.all([review_store.open(), room_store.wait_for_repairs()])
}

// Checks that every room has both files intact and that no other file exists. Returns the names that the user sees.
const verify_library = async (device) => {
  const library = await launch_library({ device })
  const rooms = library.get_user_rooms()
  for (const room of rooms) {
    expect(await library.read_json(`/shared/rooms/${room.id}.json`)).toEqual(room)
    expect(await library.files.hash_file({ path: `/shared/rooms/${room.id}.wav` })).toBe(room.irHash)
  }
  expect(await library.list_names('/shared/rooms')).toHaveLength(2 * rooms.length)
  const { draft, name } = library.review_store.store.getState()
  return [...rooms.map((room) => room.name).sort(), ...draft ? [`${name} in Review`] : []].join(', ')
}

const interrupt_change = async ({ change, call_index }) => {
  const library = await launch_library({ device: create_device({ assets: {} }) })
  await library.room_store.save_room({ draft: DRAFTS[0], name: 'Cave' })
  const { id } = await library.room_store.save_room({ draft: DRAFTS[1], name: 'Hall' })
  await change.prepare?.(library)
  const { was_killed } = await run_until_killed({ library, call_index, action: () => change.run({ ...library, id }) })
  return { device: library.device, was_killed }
}

// `run_trial(call_index)` resolves to { was_killed, outcomes }. Ends with the first trial that ran to completion.
const collect_outcomes = async (run_trial) => {
  const all_outcomes = []
  for (let call_index = 0; ; call_index++) {
    const { was_killed, outcomes } = await run_trial(call_index)
    all_outcomes.push(...outcomes)
    if (!was_killed) return [...new Set(all_outcomes)]
  }
}

const begin_review = ({ review_store }) => review_store.begin_review({ draft: DRAFTS[2] })

describe.each([
  {
    title: 'save',
    run: ({ room_store }) => room_store.save_room({ draft: DRAFTS[2], name: 'New' }),
    expected: ['Cave, Hall', 'Cave, Hall, New']
  },
  {
    title: 'rename',
    run: ({ room_store, id }) => room_store.rename_room({ id, name: 'Nave' }),
    expected: ['Cave, Hall', 'Cave, Nave']
  },
  {
    title: 'duplicate',
    run: ({ room_store, id }) => room_store.duplicate_room({ id }),
    expected: ['Cave, Hall', 'Cave, Hall, Hall 2']
  },
  {
    title: 'delete',
    run: ({ room_store, id }) => room_store.delete_room({ id }),
    expected: ['Cave, Hall', 'Cave']
  },
  {
    title: 'opening Review',
    run: begin_review,
    expected: ['Cave, Hall', 'Cave, Hall, Room 1 in Review']
  },
  {
    title: 'Save in Review',
    prepare: begin_review,
    run: ({ review_store }) => review_store.save(),
    expected: ['Cave, Hall, Room 1 in Review', 'Cave, Hall, Room 1']
  },
  {
    title: 'Discard in Review',
    prepare: begin_review,
    run: ({ review_store }) => review_store.discard(),
    expected: ['Cave, Hall, Room 1 in Review', 'Cave, Hall']
  }
])('$title', (change) => {
  test('happens completely or not at all, wherever the app is killed', async () => {
    const outcomes = await collect_outcomes(async (call_index) => {
      const { device, was_killed } = await interrupt_change({ change, call_index })
      return { was_killed, outcomes: [await verify_library(device)] }
    })
    expect(outcomes).toEqual(change.expected)
  })

  test('also survives a second kill anywhere in the next launch', async () => {
    const outcomes = await collect_outcomes(async (call_index) => {
      let trial
      const outcomes = await collect_outcomes(async (launch_call_index) => {
        trial = await interrupt_change({ change, call_index })
        const library = create_library(trial)
        const { was_killed } = await run_until_killed({ library, call_index: launch_call_index, action: open_library })
        return { was_killed, outcomes: [await verify_library(trial.device)] }
      })
      return { was_killed: trial.was_killed, outcomes }
    })
    expect(outcomes).toEqual(change.expected)
  })
})
