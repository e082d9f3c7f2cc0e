// Cancel, leaving the page, and taps that overlap.

import fc from 'fast-check'

import { PORTS } from '#dev/hardware-scenarios.js'
import { NO_RESOURCES, open_capture_session } from '#test/support/capture-harness.js'

beforeEach(() => jest.useFakeTimers())

test.each([
  { step: 'the opening of the microphone', method: 'tone', matches: (state) => state.is_starting },
  { step: 'the countdown', method: 'tone', matches: (state) => state.capture_phase === 'countdown' },
  { step: 'the sweep', method: 'tone', matches: (state) => state.capture_phase === 'sweep' },
  { step: 'the tail of a tone', method: 'tone', matches: (state) => state.capture_phase === 'tail' },
  { step: 'the wait for a clap', method: 'clap', matches: (state) => state.capture_phase === 'clap' },
  { step: 'the tail of a clap', method: 'clap', matches: (state) => state.capture_phase === 'tail' },
  { step: 'the start of Processing', method: 'clap', matches: (state) => state.capture_phase === 'processing' },
  { step: 'the middle of Processing', method: 'clap', matches: (state) => state.progress > 0.3 }
])('Cancel during $step discards the capture and leaves nothing open', async ({ method, matches }) => {
  const { session, drafts, act_on_state, run_capture, get_held_resources } = await open_capture_session({ method })
  act_on_state(matches, session.cancel)

  expect(await run_capture()).toMatchObject({ state: 'cancelled', capture_phase: null, error: null, rawFile: null })
  expect(await get_held_resources()).toEqual(NO_RESOURCES)
  expect(drafts).toEqual([])
})

test('a double tap on Start makes one capture', async () => {
  const { session, drafts } = await open_capture_session({ method: 'clap' })
  session.start()
  session.start()
  await jest.advanceTimersByTimeAsync(15_000)

  expect(drafts).toHaveLength(1)
})

test('Start directly after Cancel makes a whole new capture', async () => {
  const { session, wait_for_phase, run_capture, get_held_resources } = await open_capture_session({ method: 'clap' })
  session.start()
  await wait_for_phase('tail')
  session.cancel()

  expect(await run_capture()).toMatchObject({ state: 'review' })
  expect(await get_held_resources()).toEqual(NO_RESOURCES)
})

test('leaving the page during a capture resets the session and leaves nothing open', async () => {
  const { session, get_state, wait_for_phase, get_held_resources } = await open_capture_session({ method: 'clap' })
  session.start()
  await wait_for_phase('tail')
  session.close()

  expect(await get_held_resources()).toEqual(NO_RESOURCES)
  expect(get_state()).toMatchObject({ state: 'idle', capture_phase: null })
})

test('leaving the page while the microphone is still opening closes it', async () => {
  const { session, audio, get_held_resources } = await open_capture_session()
  await jest.advanceTimersByTimeAsync(10)
  expect(audio.is_microphone_open()).toBe(true)
  session.close()

  expect(await get_held_resources()).toEqual(NO_RESOURCES)
})

test('a permission granted after the page was left does not open the microphone', async () => {
  const { session, get_held_resources } = await open_capture_session({ scenario_name: 'permission-ask' })
  session.start()
  session.close()

  expect(await get_held_resources()).toEqual(NO_RESOURCES)
})

test('the next launch removes the raw recording of a killed app', async () => {
  const entries = new Map()
  const killed = await open_capture_session({ method: 'clap', entries })
  killed.session.start()
  await killed.wait_for_phase('tail')
  jest.clearAllTimers()
  expect((await killed.get_held_resources()).cache_paths).toHaveLength(1)

  const relaunched = await open_capture_session({ entries })

  expect((await relaunched.get_held_resources()).cache_paths).toEqual([])
})

test('no sequence of taps and system events leaves anything open after the page is left', async () => {
  const actions = {
    start: ({ session }) => session.start(),
    cancel: ({ session }) => session.cancel(),
    open: ({ session }) => session.open(),
    close: ({ session }) => session.close(),
    call: ({ audio }) => audio.interrupt(),
    plug_in: ({ audio }) => audio.set_route({ input: PORTS.usb_microphone }),
    unplug: ({ audio }) => audio.set_route({ input: PORTS.microphone }),
    background: ({ app_state }) => app_state.set_state('background'),
    foreground: ({ app_state }) => app_state.set_state('active')
  }
  const step = fc.record({ action: fc.constantFrom(...Object.keys(actions)), delay_ms: fc.constantFrom(0, 1, 30, 70) })

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 4 }), async (steps) => {
    const harness = await open_capture_session({ scenario_name: 'silence', method: 'clap' })
    for (const { action, delay_ms } of steps) {
      actions[action](harness)
      if (delay_ms > 0) await jest.advanceTimersByTimeAsync(delay_ms)
      expect([null, 'Capture interrupted']).toContain(harness.get_state().error)
    }
    harness.session.close()
    expect(await harness.get_held_resources()).toEqual(NO_RESOURCES)
  }), { seed: 1, numRuns: 60 })
})
