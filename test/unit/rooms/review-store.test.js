import { get_full_disk_error } from '#dev/stand-ins/faults.js'
import {
  create_library, create_test_draft, fail_operation, get_names, launch_library
} from '#test/support/memory-room-store.js'
import { get_error_db } from '#test/support/signals.js'

const draft = create_test_draft({ warnings: ['The room was noisy.'], input_device: 'Microphone', corrected: true })
const second_draft = create_test_draft({ seed: 2, suggested_name: 'Second' })

let library
let review_store

const start_app = async (device) => {
  library = await launch_library({ device })
  review_store = library.review_store
}
const get_review = () => review_store.store.getState()
const get_review_after_restart = () => start_app(library.device).then(get_review)

beforeEach(() => start_app())

test('the draft is in the state before it is written', () => {
  review_store.begin_review({ draft })
  expect(get_review().draft).toBe(draft)
})

test.each([
  [null, 'Room 1'],
  [' \n', 'Room 1'],
  ['Cafe\u0301 ', 'Café'],
  ['x'.repeat(200), 'x'.repeat(40)]
])('the suggested name %j is offered as "%s"', async (suggested_name, expected) => {
  await review_store.begin_review({ draft: { ...draft, suggested_name } })
  expect(get_review().name).toBe(expected)
})

describe('with a draft in Review', () => {
  beforeEach(async () => {
    await review_store.begin_review({ draft })
    await review_store.set_name('Stairwell')
  })

  test('a restart restores the typed name, the warnings and the metadata', async () => {
    const { metadata, warnings } = draft
    expect(await get_review_after_restart()).toMatchObject({ name: 'Stairwell', draft: { metadata, warnings } })
  })

  test('a restart restores the audio to 24-bit precision', async () => {
    const { channels } = (await get_review_after_restart()).draft
    expect(get_error_db({ actual: channels[1], expected: draft.channels[1] })).toBeLessThan(-120)
  })

  test('a restart recovers the audio if the JSON is damaged', async () => {
    await library.files.write_text({ path: '/private/pending/capture.json', text: '{"id' })
    await get_review_after_restart()
    expect(await review_store.save()).toMatchObject({ name: 'Recovered room', lengthSec: 0.1 })
  })

  test('Save stores the same WAV as encoding the draft directly', async () => {
    const { irHash } = await library.room_store.save_room({ draft, name: 'Direct' })
    expect(await review_store.save()).toMatchObject({ name: 'Stairwell', irHash })
  })

  test.each(['save', 'discard'])('%s empties Review', async (method) => {
    await review_store[method]()
    expect(get_review().draft).toBeNull()
  })

  test.each(['save', 'discard'])('%s removes the pending files', async (method) => {
    await review_store[method]()
    await expect(library.list_names('/private/pending')).rejects.toMatchObject({ code: 'ENOENT' })
  })

  test('repeated taps on Save create one room', async () => {
    const rooms = [...await Promise.all([review_store.save(), review_store.save()]), await review_store.save()]
    expect([...new Set(rooms)]).toEqual(library.get_user_rooms())
    expect(get_names(library.get_user_rooms())).toEqual(['Stairwell'])
  })

  test('a failed Save can be repeated', async () => {
    library.set_fault(get_full_disk_error)
    await expect(review_store.save()).rejects.toThrow('The room couldn’t be saved')
    library.set_fault(null)
    expect(await review_store.save()).toMatchObject({ name: 'Stairwell' })
  })

  test('Save with an empty name keeps the draft', async () => {
    review_store.set_name('')
    await expect(review_store.save()).rejects.toThrow('A name can’t be empty')
    expect(get_review().draft).toBe(draft)
  })

  test('a second draft saves the first instead of replacing it', async () => {
    await review_store.begin_review({ draft: second_draft })
    expect(await get_review_after_restart()).toMatchObject({ name: 'Second' })
    expect(get_names(library.get_user_rooms())).toEqual(['Stairwell'])
  })

  test('a second draft leaves the first on disk if that cannot be saved', async () => {
    library.set_fault(get_full_disk_error)
    await review_store.begin_review({ draft: second_draft })
    await review_store.discard()
    expect(await get_review_after_restart()).toMatchObject({ name: 'Stairwell' })
  })

  test('a second draft that arrives during Save stays in Review', async () => {
    await Promise.all([review_store.save(), review_store.begin_review({ draft: second_draft })])
    expect(get_review().draft).toBe(second_draft)
    expect(library.get_user_rooms()).toHaveLength(1)
  })
})

describe('with a draft that the launch could not read', () => {
  beforeEach(async () => {
    await review_store.begin_review({ draft })
    await review_store.set_name('Stairwell')
    library = create_library(library)
    library.set_fault(fail_operation('read_range'))
    await library.room_store.open()
    await library.review_store.open()
  })

  test('the next launch restores it', async () => {
    expect(await get_review_after_restart()).toMatchObject({ name: 'Stairwell' })
  })

  test('a second draft saves it if it can be read by then', async () => {
    library.set_fault(null)
    await library.review_store.begin_review({ draft: second_draft })
    expect(library.get_user_rooms()).toMatchObject([{ name: 'Stairwell', ...draft.metadata }])
  })

  test('a second draft leaves it for the next launch to recover if it still cannot be read', async () => {
    const irHash = await library.files.hash_file({ path: '/private/pending/capture.wav' })
    await library.review_store.begin_review({ draft: second_draft })
    await start_app(library.device)
    expect(library.get_user_rooms()).toMatchObject([{ name: 'Recovered room', irHash }])
  })

  test('a second draft survives a restart too', async () => {
    await library.review_store.begin_review({ draft: second_draft })
    expect(await get_review_after_restart()).toMatchObject({ name: 'Second' })
  })
})

test('a draft that was replaced on a full disk is saved with the next one', async () => {
  library.set_fault(get_full_disk_error)
  await review_store.begin_review({ draft })
  await review_store.begin_review({ draft: second_draft })
  library.set_fault(null)
  await review_store.save()
  expect(get_names(library.get_user_rooms()).sort()).toEqual(['Room 1', 'Second'])
})

test('a draft that could not be written is saved from memory', async () => {
  library.set_fault(get_full_disk_error)
  await review_store.begin_review({ draft })
  library.set_fault(null)
  expect(await review_store.save()).toMatchObject({ name: 'Room 1' })
})

test('a draft discarded while it is being written does not return', async () => {
  await Promise.all([review_store.begin_review({ draft }), review_store.discard()])
  expect((await get_review_after_restart()).draft).toBeNull()
})
