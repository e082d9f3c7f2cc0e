// What the running Capture page shows in each phase. A phase with `duration_sec` moves the ring from `ring[0]` to
// `ring[1]` over that time.

import Hand from 'lucide-react-native/icons/hand'

import { CLAP_TAIL_SEC, CLAP_WINDOW_SEC, COUNTDOWN_SEC, SWEEP_SEC, TONE_TAIL_SEC } from '#core/capture/timings.js'
import { get_sweep_frequency_hz } from '#core/dsp/sweep.js'

const TONE_SEC = COUNTDOWN_SEC + SWEEP_SEC + TONE_TAIL_SEC
const SWEEP_START_FRACTION = COUNTDOWN_SEC / TONE_SEC
const TAIL_START_FRACTION = (COUNTDOWN_SEC + SWEEP_SEC) / TONE_SEC

// A phase ends with the audio, which can be slightly later than the clock, so the count stops at 1.
const count_seconds = (remaining_sec) => String(Math.max(1, Math.ceil(remaining_sec)))

const get_sweep_readout = (elapsed_sec) => {
  const frequency_hz = get_sweep_frequency_hz(elapsed_sec)
  const caption = `${count_seconds(SWEEP_SEC + TONE_TAIL_SEC - elapsed_sec)} s left`
  return frequency_hz < 1000
    ? { number: String(Math.floor(frequency_hz)), unit: 'Hz', caption }
    : { number: (frequency_hz / 1000).toFixed(1), unit: 'kHz', caption }
}

const create_tail_phase = ({ duration_sec, ring }) => ({
  step: 'TAIL',
  title: 'Keep still',
  message: 'Listening as the room dies away.',
  duration_sec,
  ring,
  get_readout: (elapsed_sec) => ({ number: count_seconds(duration_sec - elapsed_sec), caption: 's left' })
})

const PROCESSING = { step: 'PROCESS', title: 'Processing', message: 'Turning the recording into a room.' }

export const CAPTURE_PHASES = {
  tone: {
    countdown: {
      step: 'COUNT',
      title: 'Get ready',
      message: 'Put the phone down and keep quiet.',
      duration_sec: COUNTDOWN_SEC,
      ring: [0, SWEEP_START_FRACTION],
      get_readout: (elapsed_sec) => ({ number: count_seconds(COUNTDOWN_SEC - elapsed_sec), caption: 'Tone is next' })
    },
    sweep: {
      step: 'TONE',
      title: 'Keep still',
      message: 'Playing the tone and listening.',
      duration_sec: SWEEP_SEC,
      ring: [SWEEP_START_FRACTION, TAIL_START_FRACTION],
      get_readout: get_sweep_readout
    },
    tail: create_tail_phase({ duration_sec: TONE_TAIL_SEC, ring: [TAIL_START_FRACTION, 1] }),
    processing: PROCESSING
  },
  clap: {
    clap: {
      step: 'CLAP',
      title: 'Clap once now',
      message: 'One sharp clap, a step away from the phone.',
      duration_sec: CLAP_WINDOW_SEC,
      ring: [1, 0],
      get_readout: (elapsed_sec) => ({ icon: Hand, caption: `${count_seconds(CLAP_WINDOW_SEC - elapsed_sec)} s left` })
    },
    tail: create_tail_phase({ duration_sec: CLAP_TAIL_SEC, ring: [0, 1] }),
    processing: PROCESSING
  }
}

// The level history covers a whole tone capture, and a clap capture from the clap on.
export const HISTORY_DURATIONS_SEC = { tone: TONE_SEC, clap: CLAP_TAIL_SEC }
