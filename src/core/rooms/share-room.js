// Shares a room as a stereo 48 kHz WAV that carries the room's name, through a copy in the cache.

import { read_audio_header } from '#core/audio-file/read-audio-header.js'
import { write_wav_file } from '#core/audio-file/write-wav-file.js'
import { create_user_error } from '#core/errors.js'
import { create_storage_error, run_best_effort } from '#core/storage/storage-errors.js'

import { ROOM_FAILURES } from './room-failures.js'

// The recipient may use any system, so these follow the strictest: Windows.
const RESERVED_CHARACTERS = /[<>:"/\\|?*]/g
const RESERVED_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i
// A leading dot hides a file, and Windows drops trailing dots and spaces.
const EDGE_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g

const get_share_file_name = (room_name) => {
  const base_name = room_name
    .replace(RESERVED_CHARACTERS, '-')
    .replace(EDGE_DOTS_AND_SPACES, '')
    .replace(RESERVED_DEVICE_NAME, '$1 room')
  return `${base_name || 'Room'}.wav`
}

export const create_room_sharer = ({ files, directories, room_store, run_task, share_file }) => {
  const directory = `${directories.cache}/shared-rooms`
  let has_removed_old_copies = false
  let is_preparing = false

  const write_copy = async (id) => {
    const source_path = await room_store.locate_audio({ id })
    const path = `${directory}/${get_share_file_name(room_store.find_room(id).name)}`
    const { sample_rate, channel_count } = await read_audio_header({ files, path: source_path })
      .catch((cause) => { throw create_user_error({ ...ROOM_FAILURES.unreadable_audio, cause }) })

    // A receiving app can still be reading a copy after the share sheet closes, so only earlier launches' copies go.
    has_removed_old_copies ||= await run_best_effort(() => files.remove({ path: directory }))
    await files.make_directory({ path: directory })
    if (channel_count === 2) {
      await files.copy_file({ source_path, destination_path: path })
    } else {
      const [samples] = await room_store.read_channels({ id })
      await write_wav_file({ files, path, channels: [samples, samples], sample_rate, run_task })
    }
    return path
  }

  // A tap while the copy is being written is ignored. From then on, the share sheet covers the button.
  const share_room = async ({ id }) => {
    if (is_preparing) return
    is_preparing = true
    try {
      const path = await write_copy(id).finally(() => { is_preparing = false })
      await share_file({ path })
    } catch (cause) {
      throw create_storage_error({ ...ROOM_FAILURES.share, cause })
    }
  }

  return share_room
}
