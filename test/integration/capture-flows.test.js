// Captures that reach Review, through the real session, engine and pipeline.

import { measure_band_rt60 } from '#core/dsp/analysis/rt60.js'
import { WARNINGS } from '#core/rooms/warnings.js'
import { run_steps } from '#dev/run-steps.js'
import { create_hardware } from '#dev/simulation/hardware.js'
import { create_file_error } from '#dev/stand-ins/faults.js'
import { NO_RESOURCES, open_capture_session } from '#test/support/capture-harness.js'

beforeEach(() => jest.useFakeTimers())

// Runs one capture and lists each phase that it entered.
const trace_capture = async (options) => {
  const harness = await open_capture_session(options)
  await harness.wait_for_meter()
  const steps = []
  harness.session.store.subscribe(({ state, capture_phase, startedAt }, previous) => {
    if (capture_phase === previous.capture_phase) return
    const elapsed_sec = (Date.now() - startedAt) / 1000
    steps.push({ state, capture_phase, elapsed_sec, is_screen_kept_on: harness.keep_awake.is_active() })
  })
  await harness.run_capture()
  return { ...harness, steps, draft: harness.drafts[0], held_resources: await harness.get_held_resources() }
}

describe('a tone capture of a 1.1 s room', () => {
  let trace
  beforeAll(async () => {
    jest.useFakeTimers()
    trace = await trace_capture({ scenario_name: 'tiled-room' })
  })

  test('counts down for 3 s, plays for 6 s and listens for 3 s', () => {
    expect(trace.steps).toMatchObject([
      { state: 'countdown', capture_phase: 'countdown', elapsed_sec: 0 },
      { state: 'playing', capture_phase: 'sweep', elapsed_sec: expect.closeTo(3, 1) },
      { state: 'listening', capture_phase: 'tail', elapsed_sec: expect.closeTo(9, 1) },
      { state: 'processing', capture_phase: 'processing', elapsed_sec: expect.closeTo(12, 1) },
      { state: 'review', capture_phase: null }
    ])
  })

  test('hands Review a corrected stereo room that names its devices', () => {
    expect(trace.draft.metadata).toMatchObject({
      source: 'tone', channels: 2, corrected: true, inputDevice: 'iPhone Microphone', outputDevice: 'iPhone Speaker'
    })
  })

  test('keeps the decay time of the middle frequencies within 7 %', () => {
    const rt60_sec = run_steps(measure_band_rt60({ channels: trace.draft.channels, low_hz: 354, high_hz: 1414 }))

    expect(Math.abs(rt60_sec / 1.1 - 1)).toBeLessThan(0.07)
  })

  test('raises no warning', () => {
    expect(trace.draft.warnings).toEqual([])
  })

  test('keeps the screen on from the countdown through Processing', () => {
    expect(trace.steps.map((step) => step.is_screen_kept_on)).toEqual([true, true, true, true, false])
  })

  test('stores the measured latency in the built-in device profile', async () => {
    const values = await trace.storage.get_many({ keys: ['device-profiles'] })
    const [profile] = JSON.parse(values['device-profiles']).profiles
    expect(profile.latencySamples / 48000).toBeCloseTo(create_hardware({ seed: 1, device: 'builtin' }).latency_sec, 2)
  })

  test('leaves nothing open', () => {
    expect(trace.held_resources).toEqual(NO_RESOURCES)
  })
})

describe('a clap capture', () => {
  test('records 4 s of tail even after a clap at 9.9 s', async () => {
    const { steps } = await trace_capture({ scenario_name: 'late-clap', method: 'clap' })
    const [, tail, processing] = steps

    expect(steps.map(({ state }) => state)).toEqual(['listening', 'listening', 'processing', 'review'])
    expect(tail.elapsed_sec).toBeGreaterThanOrEqual(9.9)
    expect(processing.elapsed_sec - tail.elapsed_sec).toBeCloseTo(4, 1)
  })

  test('is allowed with a Bluetooth output, and is stored uncorrected without one', async () => {
    const { draft } = await trace_capture({ scenario_name: 'bluetooth', method: 'clap' })

    expect(draft.metadata).toMatchObject({ source: 'clap', corrected: false, outputDevice: null })
  })
})

test.each(['usb-stereo', 'usb-dead-channel', 'usb-44100', 'usb-96000'])(
  '%s gives an uncorrected stereo room at 48 kHz',
  async (scenario_name) => {
    const { draft } = await trace_capture({ scenario_name })

    expect(draft.metadata)
      .toMatchObject({ channels: 2, sampleRate: 48000, corrected: false, inputDevice: 'USB Audio Interface' })
  }
)

test.each([
  ['noisy-room', WARNINGS.low_signal],
  ['door-slam', WARNINGS.disturbed]
])('%s reaches Review with a warning', async (scenario_name, warning) => {
  const { draft } = await trace_capture({ scenario_name })

  expect(draft.warnings).toEqual([warning])
})

test('our own session change and the inactive state neither refuse nor interrupt a capture', async () => {
  const { get_state } = await trace_capture({ scenario_name: 'session-change' })

  expect(get_state().state).toBe('review')
})

test('a call or backgrounding during Processing does not lose the capture', async () => {
  const { audio, app_state, act_on_state, run_capture } = await open_capture_session({ method: 'clap' })
  act_on_state(({ state }) => state === 'processing', () => {
    audio.interrupt()
    app_state.set_state('background')
  })

  expect(await run_capture()).toMatchObject({ state: 'review' })
})

test('a full disk does not lose the capture', async () => {
  const { files, storage, run_capture, get_held_resources } = await open_capture_session()
  const full_disk_error = create_file_error({ code: 'ENOSPC', path: '/cache' })
  jest.spyOn(files, 'append_bytes').mockRejectedValue(full_disk_error)
  jest.spyOn(storage, 'set_many').mockRejectedValue(full_disk_error)

  expect(await run_capture()).toMatchObject({ state: 'review' })
  expect(await get_held_resources()).toEqual(NO_RESOURCES)
})

test('the simulated room differs on each capture', async () => {
  const { session, drafts, run_capture } = await open_capture_session({ method: 'clap' })
  await run_capture()
  await session.open()
  await run_capture()

  expect(drafts[1].metadata.rt60Sec).not.toBeCloseTo(drafts[0].metadata.rt60Sec, 1)
})
