// A recorder that runs on Date.now(). Like the hardware, it keeps recording while JavaScript is busy and then delivers
// the overdue buffers in a burst. It hears `background` in a loop, except where a sound has been inserted.

const BUFFER_MS = 40

const copy_looped = ({ source, destination, start_frame }) => {
  for (let index = 0; index < destination.length; index++) {
    destination[index] = source[(start_frame + index) % source.length]
  }
}

// `start_frame` is the position of `destination` within `source`, and may lie outside it.
const copy_overlap = ({ source, destination, start_frame }) => {
  const end_frame = start_frame + destination.length
  if (end_frame > 0) destination.set(source.subarray(Math.max(0, start_frame), end_frame), Math.max(0, -start_frame))
}

export const start_simulated_recorder = ({ sample_rate, background, on_audio }) => {
  const start_ms = Date.now()
  const buffer_frame_count = sample_rate * BUFFER_MS / 1000
  let delivered_frame_count = 0
  let sound = null

  const get_current_frame = () => Math.round((Date.now() - start_ms) * sample_rate / 1000)

  const render_buffer = (start_frame) => background.map((source, channel_index) => {
    const destination = new Float32Array(buffer_frame_count)
    copy_looped({ source, destination, start_frame })
    if (sound) {
      copy_overlap({ source: sound.channels[channel_index], destination, start_frame: start_frame - sound.start_frame })
    }
    return destination
  })

  const timer = setInterval(() => {
    const current_frame = get_current_frame()
    for (; delivered_frame_count + buffer_frame_count <= current_frame; delivered_frame_count += buffer_frame_count) {
      on_audio({ channels: render_buffer(delivered_frame_count) })
    }
  }, BUFFER_MS)

  return {
    get_current_frame,
    set_background: (channels) => { background = channels },
    insert_sound: ({ channels, start_frame }) => { sound = { channels, start_frame } },
    stop: () => clearInterval(timer)
  }
}
