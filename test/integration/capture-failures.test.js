// Each way in which a capture fails, and Try again after it.

import { PORTS } from '#dev/hardware-scenarios.js'
import { NO_RESOURCES, open_capture_session } from '#test/support/capture-harness.js'

const TOO_LOUD = 'Too loud — move the phone away or lower the volume'
const NO_TONE = 'No tone heard — turn the volume up and unplug headphones'
const WIRELESS = 'Use the phone speaker or a wired/USB speaker'
const INTERRUPTED = 'Capture interrupted'
const UNRESPONSIVE = "The microphone isn't responding"

const select_speaker = (audio) => audio.set_route({ output: PORTS.speaker })
const repair_recorder = (audio) => audio.set_recorder_responding(true)

beforeEach(() => jest.useFakeTimers())

describe.each([
  { scenario_name: 'bluetooth', method: 'tone', error: WIRELESS, remove_cause: select_speaker },
  { scenario_name: 'clipping', method: 'tone', error: TOO_LOUD },
  { scenario_name: 'clipping', method: 'clap', error: TOO_LOUD },
  { scenario_name: 'muted-speaker', method: 'tone', error: NO_TONE },
  { scenario_name: 'silence', method: 'clap', error: 'No clap heard' },
  { scenario_name: 'quiet-clap', method: 'clap', error: 'No clap heard' },
  { scenario_name: 'call', method: 'tone', error: INTERRUPTED },
  { scenario_name: 'route-change', method: 'clap', error: INTERRUPTED },
  { scenario_name: 'background', method: 'clap', error: INTERRUPTED },
  { scenario_name: 'dead-recorder', method: 'clap', error: UNRESPONSIVE },
  { scenario_name: 'broken-recorder', method: 'clap', error: UNRESPONSIVE, remove_cause: repair_recorder }
])('$scenario_name in a $method capture', ({ scenario_name, method, error, remove_cause }) => {
  let failed_state, held_resources, retried_state

  beforeAll(async () => {
    jest.useFakeTimers()
    const { audio, run_capture, get_held_resources } = await open_capture_session({ scenario_name, method })
    failed_state = await run_capture()
    held_resources = await get_held_resources()
    remove_cause?.(audio)
    retried_state = await run_capture()
  })

  test(`fails with "${error}"`, () => {
    expect(failed_state).toMatchObject({ state: 'failed', error })
  })

  test('leaves nothing open', () => {
    expect(held_resources).toEqual(NO_RESOURCES)
  })

  test('succeeds on Try again', () => {
    expect(retried_state).toMatchObject({ state: 'review', error: null })
  })
})

test('a clap under the threshold adds advice', async () => {
  const { run_capture } = await open_capture_session({ scenario_name: 'quiet-clap', method: 'clap' })

  expect(await run_capture()).toMatchObject({ error_detail: 'Clap louder or closer to the phone.' })
})

test('a failed capture keeps its peak level for the meter', async () => {
  const { run_capture } = await open_capture_session({ scenario_name: 'clipping', method: 'clap' })

  expect(await run_capture()).toMatchObject({ peakDbfs: 0 })
})

test.each(['dead-recorder', 'broken-recorder'])('%s fails within 2 s of Start', async (scenario_name) => {
  const { session, get_state } = await open_capture_session({ scenario_name })
  session.start()
  await jest.advanceTimersByTimeAsync(2000)

  expect(get_state()).toMatchObject({ state: 'failed', error: UNRESPONSIVE })
})

describe('an unexpected exception', () => {
  const exception = new TypeError('undefined is not a function')
  let final_state

  beforeEach(async () => {
    const { permissions, run_capture } = await open_capture_session({ scenario_name: 'permission-ask' })
    jest.spyOn(permissions, 'request_microphone').mockRejectedValue(exception)
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    final_state = await run_capture()
  })

  test('becomes a message for the user', () => {
    expect(final_state).toMatchObject({ state: 'failed', error: 'The capture couldn’t be finished' })
  })

  test('is logged', () => {
    expect(console.warn).toHaveBeenCalledWith(expect.any(String), exception)
  })
})
