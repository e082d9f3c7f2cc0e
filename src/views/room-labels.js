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

// An RT60 of 0 means that the file has no decay to measure.
export const format_rt60 = (rt60_sec) => rt60_sec > 0 ? rt60_sec.toFixed(2) : '-.--'

export const describe_rt60 = (rt60_sec) => rt60_sec > 0 ? `RT60 ${format_rt60(rt60_sec)} seconds` : 'RT60 not measured'

export const format_channels = (channel_count) => channel_count === 2 ? 'Stereo' : 'Mono'
