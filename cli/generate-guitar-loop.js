// Renders assets/audio/guitar-loop.wav, the dry mono signal that Preview plays through a room. The notes are the
// acoustic guitar samples of tonejs-instruments (CC BY 3.0). The result is deterministic: `npm run assets:guitar`.

import { createRequire } from 'node:module'
import { dirname } from 'node:path'
import { fileURLToPath } from 'node:url'

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { write_wav_file } from '#core/audio-file/write-wav-file.js'
import { db_to_amplitude } from '#core/dsp/decibels.js'
import { apply_fade_out } from '#core/dsp/fades.js'
import { design_high_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { get_peak, normalise_peak } from '#core/dsp/levels.js'
import { resample } from '#core/dsp/resample.js'
import { count_frames, ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { run_task } from '#dev/run-steps.js'
import { create_node_files } from '#dev/stand-ins/node-files.js'

import { LOOP_SEC, perform_phrase } from './guitar-loop/phrase.js'

const NOTE_NAMES = ['C', 'Cs', 'D', 'Ds', 'E', 'F', 'Fs', 'G', 'Gs', 'A', 'As', 'B']
// The samples all peak at one level, which makes the bass strings cover the melody. From the low E string up.
const STRING_GAINS_DB = [-4, -3, -4, -3, 0, 0]
// The samples start with 20 to 30 ms of finger noise. The pluck is where they first reach this share of their peak.
const PLUCK_THRESHOLD = 0.1
// Each note has one sample. A treble shelf makes it brighter for a harder pluck and darker for a softer one.
const SAMPLE_VELOCITY = 0.65
const SHELF_CORNER_HZ = 3000
const SHELF_DB_PER_VELOCITY = 14
const RUMBLE_CUTOFF_HZ = 70
const PEAK_DBFS = -6

const output_path = fileURLToPath(new URL('../assets/audio/guitar-loop.wav', import.meta.url))
const require = createRequire(import.meta.url)
const files = create_node_files()

const read_note_samples = async (pitch) => {
  const note_name = `${NOTE_NAMES[pitch % 12]}${Math.floor(pitch / 12) - 1}`
  const path = require.resolve(`tonejs-instrument-guitar-acoustic-wav/${note_name}.wav`)
  const { channels, sample_rate } = await read_audio_file({ files, path, run_task })
  const [samples] = await run_task({ steps: resample({ channels, input_rate: sample_rate }) })
  return samples
}

// The bilinear transform of the first-order shelf (gain * s + corner) / (s + corner).
const design_treble_shelf = (gain_db) => {
  const gain = db_to_amplitude(gain_db)
  const corner = Math.tan(Math.PI * SHELF_CORNER_HZ / ROOM_SAMPLE_RATE)
  const a0 = corner + 1
  return [{ b0: (corner + gain) / a0, b1: (corner - gain) / a0, b2: 0, a1: (corner - 1) / a0, a2: 0 }]
}

const add_note = async ({ loop, note: { string_index, pitch, velocity, start_sec, stop_sec, release_sec } }) => {
  const recording = await read_note_samples(pitch)
  const threshold = PLUCK_THRESHOLD * get_peak(recording)
  const pluck_frame = recording.findIndex((sample) => Math.abs(sample) >= threshold)

  const samples = recording.subarray(0, pluck_frame + count_frames(stop_sec + release_sec - start_sec))
  create_filter(design_treble_shelf((velocity - SAMPLE_VELOCITY) * SHELF_DB_PER_VELOCITY))(samples)
  apply_fade_out({ samples, frame_count: count_frames(release_sec) })

  const gain = velocity * db_to_amplitude(STRING_GAINS_DB[string_index])
  const start_frame = count_frames(start_sec) - pluck_frame
  samples.forEach((sample, frame) => { loop[start_frame + frame] += gain * sample })
}

const loop = new Float32Array(count_frames(LOOP_SEC))
for (const note of perform_phrase()) await add_note({ loop, note })
create_filter(design_high_pass({ cutoff_hz: RUMBLE_CUTOFF_HZ, order: 2 }))(loop)
await run_task({ steps: normalise_peak({ channels: [loop], peak_dbfs: PEAK_DBFS }) })

await files.make_directory({ path: dirname(output_path) })
await write_wav_file({ files, path: output_path, channels: [loop], sample_rate: ROOM_SAMPLE_RATE, run_task })
console.log(`Wrote ${output_path}`)
