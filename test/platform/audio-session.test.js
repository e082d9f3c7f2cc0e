import { get_call_order } from './support/fake-module.js'
import { emit_audio_event, native_context, native_recorder, native_session } from './support/native-audio.js'
import { create_phone, flush_promises } from './support/phone.js'

const LISTENERS = { on_audio: () => {}, on_error: () => {} }

const get_activity_history = () => native_session.setAudioSessionActivity.mock.calls.flat()

test('the microphone uses the measurement mode, set before activation', async () => {
  await create_phone().audio.open_microphone(LISTENERS)

  expect(native_session.setAudioSessionOptions.mock.lastCall.slice(0, 2)).toEqual(['playAndRecord', 'measurement'])
  expect(get_call_order(native_session.setAudioSessionOptions))
    .toBeLessThan(get_call_order(native_session.setAudioSessionActivity))
})

test('playback gives a 48 kHz context in the playback category', async () => {
  const { context } = await create_phone().audio.open_playback()

  expect(context.sampleRate).toBe(48000)
  expect(native_session.setAudioSessionOptions.mock.lastCall.slice(0, 2)).toEqual(['playback', 'default'])
})

test('closing releases the context, the audio focus and the session', async () => {
  const playback = await create_phone().audio.open_playback()

  await playback.close()

  expect(native_context.close).toHaveBeenCalledTimes(1)
  expect(native_session.observeAudioInterruptions).toHaveBeenLastCalledWith(expect.any(String), false)
  expect(get_activity_history()).toEqual([true, false])
})

test('a session does not open while the previous one is still deactivating', async () => {
  const { audio } = create_phone()
  const microphone = await audio.open_microphone(LISTENERS)
  native_session.setAudioSessionActivity.mockReturnValueOnce(new Promise(() => {}))

  microphone.close()
  audio.open_playback()
  await flush_promises()

  expect(get_activity_history()).toEqual([true, false])
})

test('a late close of the preview leaves the newer microphone session active', async () => {
  const { audio } = create_phone()
  const playback = await audio.open_playback()

  await Promise.all([audio.open_microphone(LISTENERS), playback.close()])

  expect(get_activity_history()).toEqual([true, false, true])
  expect(native_recorder.stop).not.toHaveBeenCalled()
})

test('a refused activation rejects, and the next session still opens', async () => {
  // The library logs the error that it wraps.
  jest.spyOn(console, 'log').mockImplementationOnce(() => {})
  const { audio } = create_phone()
  native_session.setAudioSessionActivity.mockRejectedValueOnce(new Error('Failed to set audio session active state'))

  await expect(audio.open_playback()).rejects.toThrow(/audio session/)
  await expect(audio.open_playback()).resolves.toHaveProperty('context')
})

test('a cleanup step that fails does not keep the session active', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  native_context.close.mockRejectedValue(new Error('The stream is gone.'))
  const playback = await create_phone().audio.open_playback()

  await playback.close()

  expect(get_activity_history()).toEqual([true, false])
})

test.each([['began', 1], ['ended', 0]])('an interruption that %s is reported %i times', (type, expected_count) => {
  const listener = jest.fn()
  create_phone().audio.on_interruption(listener)

  emit_audio_event({ name: 'interruption', payload: { type, shouldResume: false } })

  expect(listener).toHaveBeenCalledTimes(expected_count)
})
