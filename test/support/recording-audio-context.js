// A silent AudioContext that records the graph built on it in `nodes`. It offers only the calls that Preview makes,
// and throws where react-native-audio-api would crash or misbehave although a browser would not.

const create_buffer = (channel_count, length, sample_rate) => {
  const channels = Array.from({ length: channel_count }, () => new Float32Array(length))
  return { length, duration: length / sample_rate, getChannelData: (channel_index) => channels[channel_index] }
}

// `targets` lists the values that the parameter was smoothed towards.
const create_parameter = () => {
  const targets = []
  return { value: 1, targets, setTargetAtTime: (target) => { targets.push(target) } }
}

export const create_recording_audio_context = () => {
  const start_ms = Date.now()
  const nodes = []

  const create_node = (type) => {
    const node = {
      type,
      output: null,
      connect: (destination) => {
        if (node.output) throw new Error(`A ${type} node has two outputs, which would share one buffer.`)
        if ([node, destination].some((end) => end.type === 'convolver' && !end.buffer)) {
          throw new Error('A convolver was connected before its buffer was set.')
        }
        node.output = destination
      },
      disconnect: () => { node.output = null }
    }
    nodes.push(node)
    return node
  }

  const create_convolver = () => {
    const node = Object.assign(create_node('convolver'), { normalize: true })
    let impulse_buffer = null
    return Object.defineProperty(node, 'buffer', {
      get: () => impulse_buffer,
      set: (buffer) => {
        if (node.normalize) throw new Error('The buffer of a convolver was set while normalize was true.')
        if (impulse_buffer) throw new Error('The buffer of a convolver was replaced.')
        impulse_buffer = buffer
      }
    })
  }

  const create_source = () => {
    const node = create_node('source')
    node.start = (start_sec, offset_sec = 0) => Object.assign(node, { start_sec, offset_sec, is_playing: true })
    node.stop = () => { node.is_playing = false }
    return node
  }

  return {
    nodes,
    destination: create_node('destination'),
    get currentTime () { return (Date.now() - start_ms) / 1000 },
    createBuffer: create_buffer,
    createBufferSource: create_source,
    createConvolver: create_convolver,
    createGain: () => Object.assign(create_node('gain'), { gain: create_parameter() }),
    close: async () => {}
  }
}
