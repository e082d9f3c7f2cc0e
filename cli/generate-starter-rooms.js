// Models the five starter rooms and writes them to assets/rooms/ through the code that saves a user's room.
// The result is deterministic. Run `npm run assets:rooms` after changing a design or the analysis.

import { fileURLToPath } from 'node:url'

import { create_draft } from '#core/rooms/draft.js'
import { write_room_files } from '#core/rooms/room-files.js'
import { run_task } from '#dev/run-steps.js'
import { create_node_files } from '#dev/stand-ins/node-files.js'

import { apply_absorption } from './starter-rooms/absorption.js'
import { STARTER_DESIGNS } from './starter-rooms/designs.js'
import { render_reflections } from './starter-rooms/reflections.js'

const directory = fileURLToPath(new URL('../assets/rooms', import.meta.url))
const files = create_node_files()

await files.make_directory({ path: directory })
for (const design of STARTER_DESIGNS) {
  const { id, name, created_at } = design
  const channels = render_reflections(design).map((samples) => apply_absorption({ samples, design }))
  const draft = await run_task({ steps: create_draft({ channels, source: 'starter' }) })
  const room = await write_room_files({ files, directory, run_task, draft, id, name, created_at })
  const octave_list = room.rt60BandsSec.map((rt60_sec) => rt60_sec.toFixed(2)).join(', ')
  console.log(`${name}: RT60 ${room.rt60Sec.toFixed(2)} s, by octave ${octave_list}`)
}
