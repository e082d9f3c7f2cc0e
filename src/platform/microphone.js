// Records from the microphone, and plays the sweep beside it, inside an active measurement session.

import { Platform } from 'react-native'
import { AudioRecorder } from 'react-native-audio-api'

import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

import { start_context } from './audio-session.js'
import { device_module } from './device-module.js'

const MAX_CHANNEL_COUNT = 2

// One buffer is one step of the level meter.
const BUFFER_SEC = 0.04

// The recorder returns its failures instead of throwing them.
const check_result = (result) => {
  if (result.status === 'error') throw new Error(result.message)
}

const play_samples = ({ context, samples }) => {
  const buffer = context.createBuffer(1, samples.length, ROOM_SAMPLE_RATE)
  // copyToChannel would ignore the offset and length of a subarray.
  buffer.getChannelData(0).set(samples)

  const source = context.createBufferSource()
  source.buffer = buffer
  source.connect(context.destination)
  source.start()
}

export const start_microphone = async ({ add_cleanup, on_audio, on_error }) => {
  if (Platform.OS === 'ios') await device_module.preferInputFormat(ROOM_SAMPLE_RATE, MAX_CHANNEL_COUNT)

  const recorder = new AudioRecorder()
  recorder.onError(({ message }) => on_error(new Error(message)))
  add_cleanup(() => recorder.clearOnError())
  check_result(await recorder.start())
  add_cleanup(() => recorder.stop())

  // On iOS the context and the recorder share one engine. Starting the context restarts it, so that must precede the
  // first buffer. The context also closes first: otherwise stopping the recorder would restart the engine once more,
  // and closing the context would then stop it on the JavaScript thread.
  const context = await start_context({ add_cleanup })

  // Any format but the hardware's makes the library resample and mix channels. Android knows it only once recording.
  const format = await device_module.getInputFormat()
  const sample_rate = format.sampleRate
  const channel_count = Math.min(format.channelCount, MAX_CHANNEL_COUNT)
  if (channel_count === 0) throw new Error('The audio route has no input channel.')

  check_result(recorder.onAudioReady(
    { sampleRate: sample_rate, channelCount: channel_count, bufferLength: Math.round(sample_rate * BUFFER_SEC) },
    // Every buffer is a new allocation, so its channels need no copy.
    ({ buffer }) => on_audio({
      channels: Array.from({ length: channel_count }, (_, index) => buffer.getChannelData(index))
    })
  ))
  add_cleanup(() => recorder.clearOnAudioReady())

  return { sample_rate, channel_count, play: ({ samples }) => play_samples({ context, samples }) }
}
