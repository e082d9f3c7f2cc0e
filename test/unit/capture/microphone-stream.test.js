import { open_microphone_stream } from '#core/capture/microphone-stream.js'
import { create_simulated_hardware, PORTS } from '#dev/hardware-scenarios.js'

const UNRESPONSIVE = "The microphone isn't responding"
const BUFFER = { channels: [new Float32Array(1920)] }

beforeEach(() => jest.useFakeTimers())

// The test plays the recorder, through the returned `recorder.on_audio` and `recorder.on_error`.
const open_stream = async ({ open_device = async () => ({ close: async () => {} }) } = {}) => {
  const { audio, app_state } = create_simulated_hardware({})
  const open_microphone = jest.spyOn(audio, 'open_microphone').mockImplementation(open_device)
  const listeners = { on_audio: jest.fn(), on_open: jest.fn(), on_close: jest.fn() }
  const stream = open_microphone_stream({ audio, app_state, ...listeners })
  await jest.advanceTimersByTimeAsync(0)
  return { stream, audio, listeners, recorder: open_microphone.mock.calls[0][0] }
}

const open_ready_stream = async (options) => {
  const result = await open_stream(options)
  result.recorder.on_audio(BUFFER)
  await result.stream.ready
  return result
}

test('is not ready before the first buffer', async () => {
  const { listeners } = await open_stream()
  await jest.advanceTimersByTimeAsync(1000)

  expect(listeners.on_open).not.toHaveBeenCalled()
})

test('empty buffers do not count as audio', async () => {
  const { stream, recorder } = await open_stream()
  setInterval(() => recorder.on_audio({ channels: [new Float32Array(0)] }), 40)
  await jest.advanceTimersByTimeAsync(2000)

  await expect(stream.ready).rejects.toThrow(UNRESPONSIVE)
})

test('a microphone that cannot be opened is reported as not responding', async () => {
  const { stream } = await open_stream({ open_device: () => Promise.reject(new Error('Session activation failed')) })

  await expect(stream.ready).rejects.toThrow(UNRESPONSIVE)
})

test('an opening that never completes times out', async () => {
  const { stream } = await open_stream({ open_device: () => new Promise(() => {}) })
  await jest.advanceTimersByTimeAsync(5000)

  await expect(stream.ready).rejects.toThrow(UNRESPONSIVE)
})

test('a recorder error rejects the waiting read', async () => {
  const { stream, recorder } = await open_ready_stream()
  const reading = stream.read()
  recorder.on_error(new Error('Stream disconnected'))

  await expect(reading).rejects.toThrow(UNRESPONSIVE)
})

test('a change of output is an interruption', async () => {
  const { stream, audio } = await open_ready_stream()
  audio.set_route({ output: PORTS.headphones })

  await expect(stream.read()).rejects.toThrow('Capture interrupted')
})

test('a blocked JavaScript thread is not mistaken for a stalled recorder', async () => {
  const { stream } = await open_ready_stream()
  jest.setSystemTime(Date.now() + 10_000)
  await jest.advanceTimersToNextTimerAsync()

  expect(stream.is_open()).toBe(true)
})

test('callbacks that arrive after close() are ignored', async () => {
  const { stream, recorder, listeners } = await open_stream()
  stream.close()
  recorder.on_audio(BUFFER)
  recorder.on_error(new Error('Recorder stopped'))
  await stream.released

  expect(listeners.on_audio).not.toHaveBeenCalled()
  expect(listeners.on_close).toHaveBeenCalledTimes(1)
})

test('a device that fails to close still counts as released', async () => {
  const open_device = async () => ({ close: () => Promise.reject(new Error('Session is busy')) })
  const { stream } = await open_ready_stream({ open_device })
  stream.close()

  await expect(stream.released).resolves.toBeUndefined()
})
