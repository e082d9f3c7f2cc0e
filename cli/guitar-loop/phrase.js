// The preview's guitar phrase: two finger-picked bars in G, a strummed cadence that is damped, and a rest in which
// only the room sounds. It is written as tablature and performed with seeded variations in timing and strength.

import { create_random } from '#core/dsp/random.js'

const BEAT_SEC = 60 / 96
export const LOOP_SEC = 16 * BEAT_SEC

// MIDI note numbers of standard tuning, from the low E string up.
const OPEN_STRING_PITCHES = [40, 45, 50, 55, 59, 64]

// `frets` has one character for each string from the low E up; x is not played. A note rings until its string is
// played again or an event damps it. `damp` has a d for each string to silence.
const EVENTS = [
  { beat: 0, frets: '0xxxx3', velocity: 0.8 }, // Em7
  { beat: 0.5, frets: 'xx2xxx', velocity: 0.5 },
  { beat: 1, frets: 'xxx0xx', velocity: 0.55 },
  { beat: 1.5, frets: 'xxxx3x', velocity: 0.7 },
  { beat: 1.75, frets: 'xxxxx0', velocity: 0.62 },
  { beat: 2, frets: 'x3xxx3', velocity: 0.82, damp: 'd-----' }, // Cadd9
  { beat: 2.5, frets: 'xx2xxx', velocity: 0.5 },
  { beat: 3, frets: 'xxx0xx', velocity: 0.55 },
  { beat: 3.5, frets: 'xxxxx5', velocity: 0.78 },
  { beat: 4, frets: 'xx5xx7', velocity: 0.92, damp: '-d--d-' }, // G
  { beat: 4.5, frets: 'xxx7xx', velocity: 0.6 },
  { beat: 5, frets: 'xxxx8x', velocity: 0.66 },
  { beat: 5.5, frets: 'xxxxx8', velocity: 0.78 },
  { beat: 5.75, frets: 'xxxxx7', velocity: 0.62 },
  { beat: 6, frets: 'xx4xx5', velocity: 0.8, damp: '---dd-' }, // D/F#
  { beat: 6.5, frets: 'xxx2xx', velocity: 0.52 },
  { beat: 7, frets: 'xxxx3x', velocity: 0.62 },
  { beat: 7.5, frets: 'xxxxx2', velocity: 0.72 },
  { beat: 8, frets: 'x32033', velocity: 0.62 }, // Cadd9
  { beat: 8.75, frets: 'xxx033', velocity: 0.52, is_upstroke: true },
  { beat: 9.5, frets: 'xx0232', velocity: 0.7, damp: '-d----' }, // D
  { beat: 9.9, damp: 'dddddd' },
  { beat: 10.5, frets: '320033', velocity: 0.62 }, // G
  { beat: 10.75, damp: 'dddddd' },
  { beat: 11, frets: '320033', velocity: 0.78 },
  { beat: 11.35, damp: 'dddddd' }
]

const SEED = 7
// Leaves room for the first note to be early, and for the sound of the finger before it.
const LEAD_IN_SEC = 0.04
const STRING_TO_STRING_SEC = 0.007
const TIMING_DEVIATION_SEC = 0.008
const VELOCITY_DEVIATION = 0.07
// A finger that returns to a string stops it faster than a hand that damps it.
const REPLUCK_RELEASE_SEC = 0.02
const DAMP_RELEASE_SEC = 0.07

// Returns the notes as { string_index, pitch, velocity, start_sec, stop_sec, release_sec }.
export const perform_phrase = () => {
  const get_random = create_random(SEED)
  const draw_deviation = (limit) => limit * (2 * get_random() - 1)
  const notes = []

  const stop_string = ({ string_index, stop_sec, release_sec }) => {
    const note = notes.find((note) => note.string_index === string_index && note.stop_sec === undefined)
    if (note) Object.assign(note, { stop_sec, release_sec })
  }

  for (const { beat, frets = 'xxxxxx', velocity, damp = '------', is_upstroke = false } of EVENTS) {
    const event_sec = LEAD_IN_SEC + beat * BEAT_SEC + draw_deviation(TIMING_DEVIATION_SEC)
    const string_indices = is_upstroke ? [5, 4, 3, 2, 1, 0] : [0, 1, 2, 3, 4, 5]

    for (const string_index of string_indices.filter((index) => damp[index] === 'd')) {
      stop_string({ string_index, stop_sec: event_sec, release_sec: DAMP_RELEASE_SEC })
    }
    string_indices.filter((index) => frets[index] !== 'x').forEach((string_index, stroke_index) => {
      const start_sec = event_sec + stroke_index * STRING_TO_STRING_SEC
      stop_string({ string_index, stop_sec: start_sec - REPLUCK_RELEASE_SEC, release_sec: REPLUCK_RELEASE_SEC })
      notes.push({
        string_index,
        pitch: OPEN_STRING_PITCHES[string_index] + Number(frets[string_index]),
        velocity: velocity * (1 + draw_deviation(VELOCITY_DEVIATION)),
        start_sec
      })
    })
  }
  return notes
}
