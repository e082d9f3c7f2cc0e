// How a room's stored values read on screen.

import AudioWaveform from 'lucide-react-native/icons/audio-waveform'
import Box from 'lucide-react-native/icons/box'
import Hand from 'lucide-react-native/icons/hand'
import Import from 'lucide-react-native/icons/import'

export const SOURCES = Object.freeze({
  tone: { label: 'Tone', icon: AudioWaveform },
  clap: { label: 'Clap', icon: Hand },
  import: { label: 'Import', icon: Import },
  starter: { label: 'Starter', icon: Box }
})

export const format_seconds = (duration_sec) => duration_sec.toFixed(2)

export const format_channels = (channel_count) => channel_count === 2 ? 'Stereo' : 'Mono'
