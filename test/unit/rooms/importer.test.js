import { get_full_disk_error } from '#dev/stand-ins/faults.js'
import { create_picked_file } from '#dev/stand-ins/picked-file.js'
import { build_mp3_bytes, build_wav_bytes } from '#test/support/audio-file-bytes.js'
import { create_test_draft, get_names, launch_library } from '#test/support/memory-room-store.js'
import { create_decay } from '#test/support/signals.js'

let library
let importer

beforeEach(async () => {
  library = await launch_library()
  importer = library.importer
})

const pick_file = (name, load_bytes) => {
  const picked_file = create_picked_file({ files: library.files, name, load_bytes })
  return { ...picked_file, release: jest.fn(picked_file.release) }
}

// Files with the same seed hold the same audio. `on_open` runs when the importer reaches the file.
const pick_wav = (name, seed, on_open) => pick_file(name, () => {
  on_open?.()
  return build_wav_bytes({ channels: [create_decay({ rt60_sec: 0.1, seed })] })
})
const pick_mp3 = () => pick_file('song.mp3', build_mp3_bytes)
const pick_unreadable_file = () => pick_file('cloud.wav', () => Promise.reject(new Error('The provider is offline.')))

const get_state = () => importer.store.getState()
const get_review = () => library.review_store.store.getState()
const get_outcomes = () => get_state().results.map(({ file_name, outcome }) => `${file_name} ${outcome}`)

test('a cancelled picker leaves the importer idle', async () => {
  await importer.import_files([])
  expect(get_state().status).toBe('idle')
})

describe('one file', () => {
  test('is shown as being read at once', () => {
    importer.import_files([pick_wav('Hall.wav', 1)])
    expect(get_state()).toMatchObject({ status: 'reading', current_name: 'Hall.wav', file_count: 1 })
  })

  test('goes to Review under its file name, unsaved', async () => {
    await importer.import_files([pick_wav('Hall.WAV', 1)])
    expect([get_state().status, get_review().name, library.get_user_rooms()]).toEqual(['review', 'Hall', []])
  })

  test.each([
    ['Unsupported file', pick_mp3],
    ['The file couldn’t be imported', pick_unreadable_file]
  ])('can fail with "%s"', async (message, pick_failing_file) => {
    await importer.import_files([pick_failing_file()])
    expect(get_state()).toMatchObject({ status: 'failed', error: { message, detail: expect.any(String) } })
  })

  test('is abandoned by Stop', async () => {
    await importer.import_files([pick_wav('Hall.wav', 1, importer.stop)])
    expect([get_state().status, get_review().draft, library.get_user_rooms()]).toEqual(['idle', null, []])
  })

  test('is abandoned by a Stop that comes after the audio was read', async () => {
    await importer.import_files([{ ...pick_wav('Hall.wav', 1), release: importer.stop }])
    expect([get_review().draft, library.get_user_rooms()]).toEqual([null, []])
  })

  test('can be picked straight after Stop', async () => {
    importer.import_files([pick_wav('First.wav', 1)])
    importer.stop()
    await importer.import_files([pick_wav('Second.wav', 2)])
    expect([get_state().status, get_review().name]).toEqual(['review', 'Second'])
  })

  test('is saved directly while Review holds another draft', async () => {
    const draft = create_test_draft()
    await library.review_store.begin_review({ draft })
    await importer.import_files([pick_wav('Hall.wav', 1)])
    expect(get_outcomes()).toEqual(['Hall.wav saved'])
    expect(get_review().draft).toBe(draft)
  })

  test('becomes a batch when another file arrives', async () => {
    const open_another_file = () => importer.import_files([pick_wav('B.wav', 2)])
    await importer.import_files([pick_wav('A.wav', 1, open_another_file)])
    expect(get_state()).toMatchObject({ status: 'finished', file_count: 2 })
    expect(get_outcomes()).toEqual(['A.wav saved', 'B.wav saved'])
  })
})

describe('several files', () => {
  test('get a result each, and a failure does not end the batch', async () => {
    await importer.import_files([pick_wav('A.wav', 1), pick_mp3(), pick_unreadable_file(), pick_wav('B.wav', 2)])
    expect(get_outcomes()).toEqual(['A.wav saved', 'song.mp3 failed', 'cloud.wav failed', 'B.wav saved'])
  })

  test('get valid and different names from any file name', async () => {
    const file_names = ['Hall.wav', 'hall.aif', '.wav', `${'x'.repeat(50)}1.wav`, `${'x'.repeat(50)}2.wav`]
    await importer.import_files(file_names.map((name, index) => pick_wav(name, index + 1)))
    expect(get_names(library.get_user_rooms()).reverse())
      .toEqual(['Hall', 'hall 2', 'Room 1', 'x'.repeat(40), `${'x'.repeat(38)} 2`])
  })

  test('skip audio that is already in the library, and name the room that has it', async () => {
    await importer.import_files([pick_wav('A.wav', 1), pick_wav('Copy of A.wav', 1)])
    expect(get_state().results[1]).toMatchObject({ outcome: 'skipped', room: { name: 'A' } })
    expect(library.get_user_rooms()).toHaveLength(1)
  })

  test("skip a room's own WAV when it comes back from being shared", async () => {
    const { fileName } = await library.save_room('Hall')
    const shared_file = pick_file('Hall.wav', () => library.read_bytes(`/shared/rooms/${fileName}`))
    await importer.import_files([shared_file, pick_wav('B.wav', 9)])
    expect(get_outcomes()).toContain('Hall.wav skipped')
  })

  test('do not skip the audio of a room whose WAV is missing', async () => {
    await importer.import_files([pick_wav('A.wav', 1), pick_wav('B.wav', 2)])
    await library.files.remove({ path: `/shared/rooms/${get_state().results[0].room.fileName}` })
    library = await launch_library(library)
    importer = library.importer
    await importer.import_files([pick_wav('A.wav', 1), pick_wav('B.wav', 2)])
    expect(get_outcomes()).toEqual(['A.wav saved', 'B.wav skipped'])
  })

  test('report progress under the name of the current file', async () => {
    const names = new Set()
    importer.store.subscribe(({ status, current_name, progress }) => {
      if (status === 'importing' && progress > 0) names.add(current_name)
    })
    await importer.import_files([pick_wav('A.wav', 1), pick_wav('B.wav', 2)])
    expect([...names]).toEqual(['A.wav', 'B.wav'])
  })

  test('keep the rooms saved before Stop', async () => {
    await importer.import_files([pick_wav('A.wav', 1), pick_wav('B.wav', 2, importer.stop), pick_wav('C.wav', 3)])
    expect(get_state()).toMatchObject({ status: 'finished', was_stopped: true, results: [{ file_name: 'A.wav' }] })
    expect(get_names(library.get_user_rooms())).toEqual(['A'])
  })

  test('name a full disk in the result', async () => {
    library.set_fault(get_full_disk_error)
    await importer.import_files([pick_wav('A.wav', 1), pick_wav('B.wav', 2)])
    expect(get_state().results[0].error.detail).toMatch('storage is full')
  })

  test('are each released once, whether saved, refused, unreadable, stopped or never reached', async () => {
    const stopped_file = pick_wav('B.wav', 2, importer.stop)
    const picked_files = [pick_wav('A.wav', 1), pick_mp3(), pick_unreadable_file(), stopped_file, pick_wav('C.wav', 3)]
    await importer.import_files(picked_files)
    expect(picked_files.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1, 1, 1])
  })

  test('leave nothing in the cache', async () => {
    await importer.import_files([pick_wav('A.wav', 1), pick_wav('Copy of A.wav', 1), pick_mp3()])
    expect(await library.list_names('/cache')).toEqual([])
  })

  test('report nothing more after reset', async () => {
    await importer.import_files([pick_wav('A.wav', 1), pick_wav('B.wav', 2, importer.reset)])
    expect(get_state()).toMatchObject({ status: 'idle', results: [] })
  })
})
