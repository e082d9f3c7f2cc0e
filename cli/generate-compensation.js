// Writes assets/compensation/builtin.wav: the minimum-phase inverse of a typical phone speaker's response.
// The result is deterministic. Run `npm run assets:compensation` after changing a curve.

import { fileURLToPath } from 'node:url'

import { write_wav_file } from '#core/audio-file/write-wav-file.js'
import { SEGMENT_SIZE } from '#core/dsp/capture/bands.js'
import { get_bass_roll_off, interpolate_curve } from '#core/dsp/capture/equalisers.js'
import { db_to_amplitude } from '#core/dsp/decibels.js'
import { apply_fade_out } from '#core/dsp/fades.js'
import { create_fft } from '#core/dsp/fft.js'
import { normalise_peak } from '#core/dsp/levels.js'
import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { get_sum } from '#core/dsp/statistics.js'
import { run_task } from '#dev/run-steps.js'
import { create_node_files } from '#dev/stand-ins/node-files.js'

// [frequency in Hz, level in dB], about 0 dB at 1 kHz. docs/signal-processing.md credits the sources.
const SPEAKER_CURVES = [
  // The median of eight Android phones.
  [
    [100, -36], [125, -32], [160, -23], [200, -22], [250, -19], [315, -17], [400, -15], [500, -9], [630, -8],
    [800, -4], [1000, 0], [1600, 0], [2000, 3], [2500, 4], [3150, 6], [4000, 6], [5000, 3.5], [8000, 0], [10000, 0],
    [12500, -9], [16000, -14]
  ],
  // A Galaxy S26 Ultra.
  [
    [125, -20.2], [160, -14], [200, -8.9], [250, -4.9], [315, -6], [400, -5.6], [500, -4.7], [630, -2.8], [800, 1],
    [1000, 0.3], [1250, 3], [1600, 2.3], [2000, 5.3], [2500, 10.7], [3150, 11.1], [4000, 10.9], [5000, 15.7],
    [6300, 13.3], [8000, 7.9], [10000, -1.6], [12500, -12]
  ]
]
// Finer detail than an octave differs from one phone to the next.
const SMOOTHING_OFFSETS_OCTAVES = [-3, -2, -1, 0, 1, 2, 3].map((step) => step / 6)
// More boost would raise noise and distortion rather than the room.
const BOOST_LIMIT_CURVE = [[8000, 24], [10000, 9]]
// Large enough that the cepstrum does not alias.
const FFT_SIZE = 65536
// The logarithm needs a finite gain at 0 Hz.
const LOWEST_FREQUENCY_HZ = 1

const get_compensation_gain = (frequency_hz) => {
  const levels_db = SPEAKER_CURVES.flatMap((curve) =>
    SMOOTHING_OFFSETS_OCTAVES.map((offset) => interpolate_curve(curve, frequency_hz * 2 ** offset)))
  const speaker_db = get_sum(levels_db) / levels_db.length
  const boost_db = Math.min(-speaker_db, interpolate_curve(BOOST_LIMIT_CURVE, frequency_hz))
  return db_to_amplitude(boost_db) * get_bass_roll_off(frequency_hz)
}

// The homomorphic method: fold the real cepstrum onto positive time, then exponentiate its spectrum.
const create_minimum_phase_response = (get_gain) => {
  const fft = create_fft(FFT_SIZE)
  const imag = new Float32Array(FFT_SIZE)
  const real = imag.map((_, bin) => {
    const frequency_hz = Math.min(bin, FFT_SIZE - bin) * ROOM_SAMPLE_RATE / FFT_SIZE
    return Math.log(get_gain(Math.max(LOWEST_FREQUENCY_HZ, frequency_hz))) / FFT_SIZE
  })
  fft.inverse(real, imag)

  for (let index = 1; index < FFT_SIZE / 2; index++) real[index] *= 2
  fft.forward(real.fill(0, FFT_SIZE / 2 + 1), imag.fill(0))
  for (let bin = 0; bin < FFT_SIZE; bin++) {
    const gain = Math.exp(real[bin])
    real[bin] = gain * Math.cos(imag[bin])
    imag[bin] = gain * Math.sin(imag[bin])
  }
  fft.inverse(real, imag)
  return real
}

const directory = fileURLToPath(new URL('../assets/compensation', import.meta.url))
const files = create_node_files()

const channels = [create_minimum_phase_response(get_compensation_gain).slice(0, SEGMENT_SIZE)]
apply_fade_out({ samples: channels[0], frame_count: SEGMENT_SIZE / 4 })
await run_task({ steps: normalise_peak({ channels, peak_dbfs: -1 }) })
await files.make_directory({ path: directory })
await write_wav_file({ files, path: `${directory}/builtin.wav`, channels, sample_rate: ROOM_SAMPLE_RATE, run_task })
