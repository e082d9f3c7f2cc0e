import { get_call_order } from './support/fake-module.js'
import {
  create_native_buffer, emit_audio_event, native_context, native_recorder, native_session, native_source
} from './support/native-audio.js'
import { native_device } from './support/native-modules.js'
import { create_phone } from './support/phone.js'

const open_microphone = async (os) => {
  const listeners = { on_audio: jest.fn(), on_error: jest.fn() }
  return { ...listeners, ...await create_phone(os).audio.open_microphone(listeners) }
}

const record_buffer = (channels) =>
  emit_audio_event({ name: 'audioReady', payload: { buffer: create_native_buffer(channels) } })

describe('the format', () => {
  test('is the hardware\'s, in buffers of 40 ms', async () => {
    native_device.getInputFormat.mockResolvedValue({ sampleRate: 44100, channelCount: 2 })

    expect(await open_microphone()).toMatchObject({ sample_rate: 44100, channel_count: 2 })
    expect(native_recorder.setOnAudioReady.mock.lastCall[0])
      .toMatchObject({ sampleRate: 44100, channelCount: 2, bufferLength: 1764 })
  })

  test('has two channels of an interface with more', async () => {
    native_device.getInputFormat.mockResolvedValue({ sampleRate: 48000, channelCount: 8 })

    expect((await open_microphone()).channel_count).toBe(2)
  })

  test.each([['ios', [[48000, 2]]], ['android', []]])('requests on %s are %j', async (os, expected_calls) => {
    await open_microphone(os)

    expect(native_device.preferInputFormat.mock.calls).toEqual(expected_calls)
  })
})

describe('recording', () => {
  test('delivers each channel of a buffer', async () => {
    native_device.getInputFormat.mockResolvedValue({ sampleRate: 48000, channelCount: 2 })
    const { on_audio } = await open_microphone()
    const channels = [Float32Array.of(0.5, 0.25), Float32Array.of(-0.5, 0)]

    record_buffer(channels)

    expect(on_audio).toHaveBeenCalledWith({ channels })
  })

  test('delivers nothing after closing', async () => {
    const { on_audio, close } = await open_microphone()

    await close()
    record_buffer([Float32Array.of(0.5)])

    expect(native_recorder.stop).toHaveBeenCalledTimes(1)
    expect(on_audio).not.toHaveBeenCalled()
  })

  test('reports an error of the recorder', async () => {
    const { on_error } = await open_microphone()

    emit_audio_event({ name: 'recorderError', payload: { message: 'ErrorTimeout' } })

    expect(on_error).toHaveBeenCalledWith(new Error('ErrorTimeout'))
  })
})

describe('playing', () => {
  test('cannot cut a gap into the recording, because the context starts before any buffer is requested', async () => {
    await open_microphone()

    expect(get_call_order(native_context.resume)).toBeLessThan(get_call_order(native_recorder.setOnAudioReady))
  })

  test('ends before the recorder stops, which leaves iOS no engine to restart', async () => {
    const { close } = await open_microphone()

    await close()

    expect(get_call_order(native_context.close)).toBeLessThan(get_call_order(native_recorder.stop))
  })

  test('sends exactly the samples of a subarray to the output', async () => {
    const { play } = await open_microphone()

    play({ samples: Float32Array.of(1, 0.5, 0.25, 0).subarray(1, 3) })

    expect(native_source.setBuffer.mock.lastCall[0].getChannelData(0)).toEqual(Float32Array.of(0.5, 0.25))
    expect(native_source.connect).toHaveBeenCalledWith({ name: 'destination' })
    expect(native_source.start).toHaveBeenCalledTimes(1)
  })
})

describe('a failure to open deactivates the session', () => {
  const expect_clean_failure = async (message) => {
    await expect(open_microphone()).rejects.toThrow(message)
    expect(native_session.setAudioSessionActivity).toHaveBeenLastCalledWith(false)
  }

  test('when the recorder does not start', async () => {
    native_recorder.start.mockResolvedValue({ status: 'error', message: 'Failed to open audio stream' })

    await expect_clean_failure('Failed to open audio stream')
  })

  test('when the recorder refuses the format', async () => {
    native_recorder.setOnAudioReady.mockReturnValue({ status: 'error', message: 'Input format is unavailable' })

    await expect_clean_failure('Input format is unavailable')
  })

  test('when the route has no input', async () => {
    native_device.getInputFormat.mockResolvedValue({ sampleRate: 48000, channelCount: 0 })

    await expect_clean_failure('no input channel')
  })
})
