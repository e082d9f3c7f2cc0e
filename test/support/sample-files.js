// Files for the Import screens, as bytes.

import { build_aiff_bytes, build_mp3_bytes, build_wav_bytes } from './audio-file-bytes.js'
import { create_decay_channels } from './audio-files.js'

const create_channels = (decay) => create_decay_channels({ duration_sec: decay.rt60_sec * 1.1, ...decay })

export const SAMPLE_FILES = {
  'Old Chapel.wav': () => build_wav_bytes({ channels: create_channels({ rt60_sec: 2.8 }) }),
  'Steel Plate.wav': () => build_wav_bytes({ channels: create_channels({ rt60_sec: 1.2, channel_count: 1 }) }),
  'Grain Silo.aiff': () =>
    build_aiff_bytes({ channels: create_channels({ rt60_sec: 18, duration_sec: 30 }), bit_depth: 16 }),
  'Ambisonic.wav': () => build_wav_bytes({ channels: create_channels({ rt60_sec: 0.5, channel_count: 4 }) }),
  'demo.mp3': build_mp3_bytes
}
