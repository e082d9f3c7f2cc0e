// Tone recordings of exactly known responses, at 48 kHz.

import { create_capture_pipeline } from '#core/capture/pipeline/capture-pipeline.js'
import { get_energy, get_peak } from '#core/dsp/levels.js'
import { create_sweep } from '#core/dsp/sweep.js'
import { run_steps } from '#dev/run-steps.js'
import { convolve } from '#dev/simulation/convolve.js'

import { capture_recording, create_route } from './captures.js'
import { create_decay, create_impulse, mix_signals } from './signals.js'

export const FRAME_COUNT = 10.5 * 48000
export const SWEEP_START = 1.5 * 48000
export const sweep = run_steps(create_sweep())

export const record_sweep = ({ impulses, latency_frames = 2400, samples = sweep }) => {
  const sounds = convolve({ samples, impulses })
  const gain = 0.5 / Math.max(...sounds.map(get_peak))
  const channels = sounds.map((sound) => {
    const recorded = new Float32Array(FRAME_COUNT)
    recorded.set(sound.map((sample) => sample * gain), SWEEP_START + latency_frames)
    return recorded
  })
  return { sample_rate: 48000, channels }
}

export const add_direct_sound = (reverb) =>
  mix_signals(reverb, create_impulse({ frame_count: 1, amplitude: Math.sqrt(1000 * get_energy(reverb)) }))

// A 1 s decay behind a direct sound with 30 dB more energy, without noise.
export const [clean_samples] =
  record_sweep({ impulses: [add_direct_sound(create_decay({ rt60_sec: 1, duration_sec: 1.5 }))] }).channels
export const capture_samples = (samples, options) =>
  capture_recording({ recording: { sample_rate: 48000, channels: [samples] }, ...options })
export const create_pipeline = () =>
  create_capture_pipeline({ method: 'tone', sample_rate: 48000, channel_count: 1, route: create_route('usb') })
