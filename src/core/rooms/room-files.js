// A room's two files, <id>.wav and <id>.json, and the order of operations that keeps the pair consistent when the app
// is killed between any two of them.

import { write_wav_file } from '#core/audio-file/write-wav-file.js'
import { commit_temporary_file, get_temporary_path } from '#core/storage/atomic-write.js'

import { create_room } from './room-format.js'

export const get_rooms_directory = (directories) => `${directories.shared}/rooms`
export const get_wav_path = ({ directory, id }) => `${directory}/${id}.wav`
export const get_json_path = ({ directory, id }) => `${directory}/${id}.json`

export const write_draft_wav = ({ files, path, draft, run_task, signal }) =>
  write_wav_file({ files, path, channels: draft.channels, sample_rate: draft.metadata.sampleRate, run_task, signal })

// Resolves to the Room. `encoded_wav_path` names a WAV that already holds the draft's audio in the stored format:
// copying it is native, and so much faster than encoding `draft.channels`.
export const write_room_files = async ({
  files, directory, run_task, draft, encoded_wav_path, id, name, created_at
}) => {
  const wav_path = get_wav_path({ directory, id })
  const json_path = get_json_path({ directory, id })
  const temporary_wav_path = get_temporary_path(wav_path)

  if (encoded_wav_path) await files.copy_file({ source_path: encoded_wav_path, destination_path: temporary_wav_path })
  else await write_draft_wav({ files, path: temporary_wav_path, draft, run_task })
  const ir_hash = await files.hash_file({ path: temporary_wav_path })
  const room = create_room({ id, name, created_at, ir_hash, metadata: draft.metadata })
  await files.write_text({ path: get_temporary_path(json_path), text: JSON.stringify(room) })

  // The first rename commits the room. If the second never happens, the next launch performs it.
  await commit_temporary_file({ files, path: wav_path })
  await commit_temporary_file({ files, path: json_path })
  return room
}

// The WAV goes first: left without its JSON, it would be recovered as a room.
export const remove_room_files = async ({ files, directory, id }) => {
  for (const path of [get_wav_path({ directory, id }), get_json_path({ directory, id })]) {
    await files.remove({ path })
    await files.remove({ path: get_temporary_path(path) })
  }
}
