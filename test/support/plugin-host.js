// The app and the plug-in around one temporary directory: the real RoomStore writes rooms there, and the plug-in's C++
// core plays them through the executable of `plugin:render`.

import { spawnSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { create_draft } from '#core/rooms/draft.js'
import { create_room_store } from '#core/rooms/room-store.js'
import { run_steps, run_task } from '#dev/run-steps.js'
import { build_renderer } from '#dev/runners/renderer/build-renderer.js'
import { create_memory_storage } from '#dev/stand-ins/memory-storage.js'
import { create_node_files } from '#dev/stand-ins/node-files.js'

import { build_wav_bytes } from './audio-file-bytes.js'

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..')

// The first build compiles the whole core.
const BUILD_TIMEOUT_MS = 600_000
const MAX_OUTPUT_SEC = 60

// Call at the top of a test file. Each test then finds an empty library in `host.directory` and `host.room_store`.
export const set_up_plugin_host = () => {
  const host = {}
  let renderer_path
  let files

  beforeAll(() => {
    renderer_path = build_renderer({ repository_directory: REPOSITORY_DIRECTORY })
  }, BUILD_TIMEOUT_MS)

  beforeEach(async () => {
    host.directory = mkdtempSync(path.join(tmpdir(), 'afterroom-'))
    const directories = { shared: host.directory, assets: path.join(REPOSITORY_DIRECTORY, 'assets') }
    const storage = create_memory_storage()
    files = create_node_files({ directories })
    host.room_store = create_room_store({
      files, storage, directories, run_task, create_uuid: randomUUID, notify_rooms_changed: () => {}
    })
    await host.room_store.open()
    await host.room_store.wait_for_repairs()
  })

  afterEach(() => rmSync(host.directory, { recursive: true }))

  host.save_room = ({ name = 'Stairs', channels }) => {
    const steps = create_draft({ channels: channels.map((samples) => samples.slice()), source: 'import' })
    return host.room_store.save_room({ draft: run_steps(steps), name })
  }

  // One session of a host: restores `state`, applies the options, renders the `input` channels and saves the state.
  // `report` holds the five PluginState fields and roomStatus.
  host.render = async ({ input, sample_rate, state, room_id, mix, length, block_size }) => {
    const [input_path, output_path, state_path] =
      ['input.wav', 'output.wav', 'state.bin'].map((name) => path.join(host.directory, name))
    writeFileSync(input_path, build_wav_bytes({ channels: input, sample_rate, bit_depth: 32, is_float: true }))
    if (state) writeFileSync(state_path, state)

    const options = Object.entries({
      '--store-directory': host.directory,
      '--load-state': state && state_path,
      '--save-state': state_path,
      '--room': room_id,
      '--mix': mix,
      '--length': length,
      '--block-size': block_size
    }).filter(([, value]) => value !== undefined)
    const result = spawnSync(renderer_path, [...options.flat(), input_path, output_path], { encoding: 'utf8' })
    if (result.status !== 0) throw result.error ?? new Error(result.stderr)

    const { channels } = await read_audio_file({ files, path: output_path, run_task, max_duration_sec: MAX_OUTPUT_SEC })
    return { output: channels, report: JSON.parse(result.stdout), state: readFileSync(state_path) }
  }

  return host
}
