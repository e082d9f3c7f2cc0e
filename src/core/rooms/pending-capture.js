// The draft that waits in Review, on disk as pending/capture.wav and pending/capture.json. The WAV appears last and is
// removed first, so its presence alone says whether a draft is waiting.

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { commit_temporary_file, get_temporary_path, write_json_atomically } from '#core/storage/atomic-write.js'
import { read_json_object } from '#core/storage/read-json.js'

import { recover_draft } from './recover-room.js'
import { get_rooms_directory, get_wav_path, write_draft_wav } from './room-files.js'
import { FORMAT_VERSION, is_valid_metadata } from './room-format.js'

const is_valid_review = ({ id, name, warnings, metadata }) =>
  Array.isArray(warnings) && [id, name, ...warnings].every((value) => typeof value === 'string') &&
  is_valid_metadata(metadata)

// A review is { id, name, draft }, where `id` is the id that the room will be saved under.
export const create_pending_capture = ({ files, directories, run_task }) => {
  const directory = `${directories.private}/pending`
  const wav_path = `${directory}/capture.wav`
  const json_path = `${directory}/capture.json`

  const remove_review = async () => {
    await files.remove({ path: wav_path })
    await files.remove({ path: directory })
  }

  const write_json = ({ id, name, draft: { warnings, metadata } }) => {
    const value = { formatVersion: FORMAT_VERSION, id, name, warnings, metadata }
    return write_json_atomically({ files, path: json_path, value })
  }

  const write_review = async (review) => {
    await remove_review()
    await files.make_directory({ path: directory })
    await write_json(review)
    await write_draft_wav({ files, path: get_temporary_path(wav_path), draft: review.draft, run_task })
    await commit_temporary_file({ files, path: wav_path })
  }

  // Resolves to null if no draft is waiting. If the JSON is damaged, the review has only its `draft`.
  const read_review = async () => {
    if (!await files.get_file_info({ path: wav_path })) return null
    const fields = await read_json_object({ files, path: json_path })
    if (!is_valid_review(fields)) return { draft: await recover_draft({ files, path: wav_path, run_task }) }

    const { id, name, warnings, metadata } = fields
    const { channels } = await read_audio_file({ files, path: wav_path, run_task })
    return { id, name, draft: { channels, warnings, suggested_name: null, metadata } }
  }

  // For a WAV that cannot be read. Among the rooms it is never removed, and each launch tries to recover it.
  const move_to_library = ({ id }) => files.replace_file({
    source_path: wav_path,
    destination_path: get_wav_path({ directory: get_rooms_directory(directories), id })
  })

  return { wav_path, read_review, write_review, write_json, remove_review, move_to_library }
}
