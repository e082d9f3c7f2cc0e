// Creates rooms from files without a phone, through the shipping import, capture and storage code. Prints one JSON
// line per file. The exit status is 1 if any file failed, and 2 for bad arguments.

import { randomUUID } from 'node:crypto'
import { statSync } from 'node:fs'
import { basename, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { load_compensation } from '#core/capture/device-profiles.js'
import { process_recording } from '#core/capture/pipeline/capture-pipeline.js'
import { CLAP_TAIL_SEC, CLAP_WINDOW_SEC } from '#core/capture/timings.js'
import { UserError } from '#core/errors.js'
import { import_file } from '#core/rooms/import-file.js'
import { suggest_name } from '#core/rooms/review-store.js'
import { create_room_store } from '#core/rooms/room-store.js'
import { run_task } from '#dev/run-steps.js'
import { create_memory_storage } from '#dev/stand-ins/memory-storage.js'
import { create_node_files } from '#dev/stand-ins/node-files.js'

const USAGE =
  'Usage: npm run -s room:create -- import|tone|clap --store-directory DIRECTORY [--device builtin|usb] FILE...'
const SOURCES = ['import', 'tone', 'clap']
// A late clap is the longest capture. The pipeline ignores what follows it.
const MAX_RECORDING_SEC = CLAP_WINDOW_SEC + CLAP_TAIL_SEC + 1

const USB_PORT = { id: 'usb', name: 'USB audio device', type: 'usb' }
const ROUTES = {
  builtin: {
    input: { id: 'microphone', name: 'Built-in microphone', type: 'builtin' },
    output: { id: 'speaker', name: 'Built-in speaker', type: 'builtin' }
  },
  usb: { input: USB_PORT, output: USB_PORT }
}

// npm runs scripts in the package root, and passes the directory it was started in as INIT_CWD.
const resolve_path = (path) => resolve(process.env.INIT_CWD ?? '.', path)

const exit_with_message = (message) => {
  console.error(message)
  process.exit(2)
}

const parse_arguments = () => {
  try {
    const { values: { 'store-directory': store_directory, device }, positionals: [source, ...paths] } = parseArgs({
      options: { 'store-directory': { type: 'string' }, device: { type: 'string', default: 'builtin' } },
      allowPositionals: true
    })
    if (!SOURCES.includes(source)) throw new Error(`Expected import, tone or clap, not "${source ?? ''}".`)
    if (!store_directory) throw new Error('--store-directory is required.')
    if (!Object.hasOwn(ROUTES, device)) throw new Error(`--device must be builtin or usb, not "${device}".`)
    if (paths.length === 0) throw new Error('At least one FILE is required.')
    return { source, store_directory, route: ROUTES[device], paths }
  } catch (error) {
    exit_with_message(`${error.message}\n${USAGE}`)
  }
}

const { source, store_directory, route, paths } = parse_arguments()
const directories = {
  shared: resolve_path(store_directory),
  assets: fileURLToPath(new URL('../../assets', import.meta.url))
}
const files = create_node_files({ directories })
const room_store = create_room_store({
  files,
  storage: create_memory_storage(),
  directories,
  run_task,
  create_uuid: randomUUID,
  notify_rooms_changed: () => {}
})

const read_draft = async (path) => {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) throw new UserError('File not found', { detail: path })
  if (source === 'import') return import_file({ files, path, file_name: basename(path), run_task })

  const recording = await read_audio_file({ files, path, run_task, max_duration_sec: MAX_RECORDING_SEC })
  const compensation = await load_compensation({ method: source, route, files, directories, run_task })
  const steps = process_recording({ ...recording, method: source, route, compensation })
  return (await run_task({ steps })).draft
}

await room_store.open().catch(({ cause }) => exit_with_message(`Cannot open --store-directory: ${cause.message}`))
await room_store.wait_for_repairs()

for (const file of paths) {
  try {
    const draft = await read_draft(resolve_path(file))
    const room = await room_store.save_room({ draft, name: suggest_name({ draft, room_store }) })
    console.log(JSON.stringify({ file, room, warnings: draft.warnings }))
  } catch (error) {
    console.log(JSON.stringify({ file, error: error.message }))
    console.error(`${file}: ${error instanceof UserError ? `${error.message}. ${error.detail ?? ''}` : error.stack}`)
    process.exitCode = 1
  }
}
