// Raw recordings: WAV files in the cache, written while the audio arrives. The pipeline is fed from memory, so a file
// that cannot be written, on a full disk for example, costs only the file and never the capture.

import { create_wav_writer } from '#core/audio-file/write-wav-file.js'

export const create_raw_recordings = ({ files, directories, run_task, create_uuid }) => {
  const directory = `${directories.cache}/raw-recordings`
  // A file that cannot be removed now is removed at the next launch, along with those of a killed app.
  const remove_path = (path) => files.remove({ path }).catch(() => {})
  const leftover_removal = remove_path(directory)

  // Calls are queued in order and never reject. close() resolves to the path, or to null if a write failed.
  const create_file = ({ sample_rate, channel_count, signal }) => {
    const path = `${directory}/${create_uuid()}.wav`
    const writer = create_wav_writer({ files, path, sample_rate, channel_count, run_task, signal })
    let last_operation = leftover_removal
    let has_failed = false

    const enqueue_write = (write) => {
      last_operation = last_operation.then(() => has_failed ? null : write()).catch(() => { has_failed = true })
      return last_operation
    }
    enqueue_write(() => files.make_directory({ path: directory }))

    return {
      append: (channels) => enqueue_write(() => writer.append({ channels })),
      close: () => enqueue_write(writer.close).then(() => has_failed ? null : path),
      remove: () => last_operation.then(() => remove_path(path))
    }
  }

  return { create_file }
}
