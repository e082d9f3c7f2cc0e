// AudioEngine on its own, as the capture session uses it.

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { create_audio_engine } from '#core/capture/audio-engine.js'
import { CancelledError } from '#core/errors.js'
import { create_capture_dependencies } from '#test/support/capture-harness.js'

beforeEach(() => jest.useFakeTimers())

test('start() resolves with a raw file of 1.5 + 9 s in the format of the hardware', async () => {
  const { platform, directories, run_task } = await create_capture_dependencies({ scenario_name: 'usb-44100' })
  const engine = create_audio_engine({ platform, directories, run_task })
  engine.on_microphone_open(() => platform.audio.simulate_capture({ method: 'tone', seed: 2 }))
  const recording = engine.start('tone')
  await jest.advanceTimersByTimeAsync(12_500)

  const { path } = await recording
  const { sample_rate, channels } = await read_audio_file({ files: platform.files, path, run_task })
  expect(sample_rate).toBe(44100)
  expect(channels.map((samples) => samples.length)).toEqual([10.5 * 44100])
})

test('cancel() rejects start() with a CancelledError', async () => {
  const engine = create_audio_engine(await create_capture_dependencies())
  const recording = engine.start('clap')
  await jest.advanceTimersByTimeAsync(500)
  engine.cancel()

  await expect(recording).rejects.toBeInstanceOf(CancelledError)
})

test('a second start() cancels the first', async () => {
  const engine = create_audio_engine(await create_capture_dependencies())
  const first_recording = engine.start('clap')
  engine.start('clap')

  await expect(first_recording).rejects.toBeInstanceOf(CancelledError)
})
