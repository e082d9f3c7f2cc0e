// Isolates the room in a response whose direct peak is known.

import { select_channel_indices } from '#core/dsp/capture/channel-selection.js'
import { PRE_PEAK_FRAME_COUNT, remove_direct_sound } from '#core/dsp/capture/direct-sound.js'
import { create_spectrogram } from '#core/dsp/capture/spectrogram.js'

// This much of the response must follow the direct peak.
export const REQUIRED_REFLECTIONS_SEC = 0.11

// Picks the channels that hold the room, trims them by one offset and removes their direct sound in place. The
// caller advances the returned spectrogram as the rest of `channels` is filled.
export const isolate_reflections = ({ channels, peak_index, direct_sound_ms, equaliser }) => {
  const channel_indices = select_channel_indices({ channels, peak_index })
  const onset_index = peak_index - PRE_PEAK_FRAME_COUNT
  const trimmed = channel_indices.map((index) => channels[index].subarray(onset_index))
  const silent_frame_count = remove_direct_sound({ channels: trimmed, duration_ms: direct_sound_ms })
  const spectrogram = create_spectrogram({ channels: trimmed, equaliser })
  return { channel_indices, onset_index, silent_frame_count, spectrogram }
}
