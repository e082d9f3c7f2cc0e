// Checks of the files that a manifest lists. A manifest is { files: [entry] }, and an entry has:
//   file, sha256
//   expected                                 'accept' or 'refuse', by format alone
//   sample_rate, frame_count, peak, rms      as independent decoders read the file; peak and rms are per channel
//   published                                [{ band_hz, value_sec }]: the T30 that the room's measurers published

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { get_peak } from '#core/dsp/levels.js'
import { OCTAVE_CENTRES_HZ } from '#core/dsp/octaves.js'
import { import_file } from '#core/rooms/import-file.js'
import { run_task } from '#dev/run-steps.js'
import { create_node_files } from '#dev/stand-ins/node-files.js'
import { describe_refusal } from '#test/support/audio-files.js'
import { get_rms } from '#test/support/signals.js'

// The manifests give seven significant digits.
const LEVEL_TOLERANCE = 1e-6
const T30_TOLERANCE = 0.15
const T30_OCTAVES_HZ = [250, 500, 1000, 2000, 4000]

const files = create_node_files()

const assert_close = ({ name, actual, expected, tolerance }) =>
  assert.ok(Math.abs(actual - expected) <= tolerance * expected, `${name} is ${actual}, expected ${expected}`)

const import_entry = ({ path, file }) => import_file({ files, path, file_name: file, run_task })

const is_importable = ({ expected, frame_count, peak }) =>
  expected === 'accept' && frame_count >= 64 && peak.some((channel_peak) => channel_peak > 0)

const check_decoding = async ({ path, sample_rate, frame_count, peak, rms }) => {
  const audio = await read_audio_file({ files, path, run_task })
  assert.equal(audio.sample_rate, sample_rate)
  assert.deepEqual(audio.channels.map(({ length }) => length), peak.map(() => frame_count))
  audio.channels.forEach((samples, index) => {
    assert_close({ name: 'peak', actual: get_peak(samples), expected: peak[index], tolerance: LEVEL_TOLERANCE })
    assert_close({ name: 'rms', actual: get_rms(samples), expected: rms[index], tolerance: LEVEL_TOLERANCE })
  })
}

const check_draft = async (entry) => {
  const { channels, metadata } = await import_entry(entry)
  const expected_frame_count = Math.round(48000 * Math.min(20, entry.frame_count / entry.sample_rate))
  assert.deepEqual(channels.map(({ length }) => length), entry.peak.map(() => expected_frame_count))
  assert.ok([metadata.rt60Sec, metadata.wetGain, ...metadata.decayCurveL].every(Number.isFinite))
}

const check_entry = async (entry) => {
  if (is_importable(entry)) {
    await check_decoding(entry)
    await check_draft(entry)
  } else {
    await assert.rejects(import_entry(entry), describe_refusal(/\.$/))
  }
  assert.equal(await files.hash_file(entry), entry.sha256, 'The source file changed.')
}

const check_published_t30 = async (entry) => {
  const [{ band_hz, value_sec }] = entry.published
  const { rt60BandsSec } = (await import_entry(entry)).metadata
  return T30_OCTAVES_HZ.map((centre_hz) => {
    const actual = rt60BandsSec[OCTAVE_CENTRES_HZ.indexOf(centre_hz)]
    const expected = value_sec[band_hz.indexOf(centre_hz)]
    assert_close({ name: `RT60 at ${centre_hz} Hz`, actual, expected, tolerance: T30_TOLERANCE })
    return `${centre_hz} Hz ${(100 * (actual / expected - 1)).toFixed(1)} %`
  }).join(', ')
}

const check_short_rt60 = async (entry) => {
  const { rt60Sec } = (await import_entry(entry)).metadata
  assert.ok(rt60Sec > 0 && rt60Sec < 1, `rt60Sec is ${rt60Sec}, expected between 0 and 1`)
  return `${rt60Sec.toFixed(2)} s`
}

const RT60_CHECKS = {
  'openair-hamilton-mausoleum.wav': check_published_t30,
  'openair-st-andrews-church.wav': check_published_t30,
  // Two small rooms whose tails hold DC drift and an ultrasonic tone, which a plain fit reads as several seconds.
  'openair-living-room.wav': check_short_rt60,
  'openair-basement.wav': check_short_rt60
}

export const create_manifest_checks = (manifest_path) => {
  const manifest = JSON.parse(readFileSync(manifest_path, 'utf8'))
  const entries = manifest.files.map((entry) => ({ ...entry, path: join(dirname(manifest_path), entry.file) }))
  return [
    ...entries.map((entry) => ({ name: entry.file, run: () => check_entry(entry) })),
    ...entries
      .filter(({ file }) => file in RT60_CHECKS)
      .map((entry) => ({ name: `RT60 of ${entry.file}`, run: () => RT60_CHECKS[entry.file](entry) }))
  ]
}
