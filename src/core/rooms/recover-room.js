// Rebuilds what a lost or damaged JSON said about a stored WAV, by analysing the audio again.

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { read_json_object } from '#core/storage/read-json.js'

import { create_draft } from './draft.js'
import { get_json_path, get_wav_path } from './room-files.js'
import { create_room, omit_invalid_fields } from './room-format.js'
import { normalise_name } from './room-names.js'

const RECOVERED_NAME = 'Recovered room'

export const recover_draft = async ({ files, path, run_task }) => {
  const { sample_rate, channels } = await read_audio_file({ files, path, run_task })
  if (sample_rate !== ROOM_SAMPLE_RATE) {
    throw new RangeError(`${path} has sample_rate ${sample_rate}; a stored room has ${ROOM_SAMPLE_RATE}.`)
  }
  return run_task({ steps: create_draft({ channels, source: 'import', suggested_name: RECOVERED_NAME }) })
}

// Resolves to the Room, without writing it. Fields that are still valid in a partly damaged JSON are kept.
export const recover_room = async ({ files, directory, id, run_task }) => {
  const path = get_wav_path({ directory, id })
  const { metadata } = await recover_draft({ files, path, run_task })
  const { modified_ms } = await files.get_file_info({ path })
  const fields = await read_json_object({ files, path: get_json_path({ directory, id }) })
  const room = create_room({
    id,
    name: (typeof fields.name === 'string' && normalise_name(fields.name)) || RECOVERED_NAME,
    created_at: new Date(modified_ms).toISOString(),
    ir_hash: await files.hash_file({ path }),
    metadata
  })
  return { ...room, ...omit_invalid_fields({ fields, id }) }
}
