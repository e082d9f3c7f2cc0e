// Raised-cosine fades, applied in place. A fade longer than the signal is shortened to fit.

const get_fade_gain = (index, frame_count) => 0.5 - 0.5 * Math.cos(Math.PI * index / frame_count)

// The first sample becomes 0.
export const apply_fade_in = ({ samples, frame_count }) => {
  const length = Math.min(frame_count, samples.length)
  for (let index = 0; index < length; index++) samples[index] *= get_fade_gain(index, length)
}

// The last sample becomes 0.
export const apply_fade_out = ({ samples, frame_count }) => {
  const length = Math.min(frame_count, samples.length)
  const last_index = samples.length - 1
  for (let index = 0; index < length; index++) samples[last_index - index] *= get_fade_gain(index, length)
}
