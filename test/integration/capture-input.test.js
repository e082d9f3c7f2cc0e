// The idle Capture page: permission, the level meter, the route and the method.

import { PORTS } from '#dev/hardware-scenarios.js'
import { NO_RESOURCES, open_capture_session } from '#test/support/capture-harness.js'

const WIRELESS = 'Use the phone speaker or a wired/USB speaker'

beforeEach(() => jest.useFakeTimers())

const open_with_meter = async (options) => {
  const harness = await open_capture_session(options)
  await harness.wait_for_meter()
  return harness
}

describe('permission', () => {
  test('opening the page neither prompts nor opens the microphone', async () => {
    const { permissions, get_held_resources } = await open_capture_session({ scenario_name: 'permission-ask' })

    expect(await get_held_resources()).toEqual(NO_RESOURCES)
    expect(permissions.get_prompt_count()).toBe(0)
  })

  test('Start prompts, and the capture begins once it is granted', async () => {
    const { session, permissions, wait_for_phase } = await open_capture_session({ scenario_name: 'permission-ask' })
    session.start()
    await wait_for_phase('countdown')

    expect(permissions.get_prompt_count()).toBe(1)
  })

  test('a refusal returns to idle with the meter off', async () => {
    const { run_capture } = await open_capture_session({ scenario_name: 'permission-ask-deny' })

    expect(await run_capture())
      .toMatchObject({ state: 'idle', permission: 'denied', is_metering: false, is_starting: false })
  })

  test('a refusal stands when a later check reads undetermined, as on Android', async () => {
    const harness = await open_capture_session({ scenario_name: 'permission-ask-deny' })
    await harness.run_capture()
    jest.spyOn(harness.permissions, 'check_microphone').mockResolvedValue('undetermined')
    await harness.session.open()

    expect(harness.get_state().permission).toBe('denied')
  })

  test('granting it in the system settings starts the meter on return', async () => {
    const { permissions, get_state } = await open_capture_session({ scenario_name: 'permission-denied' })
    await permissions.open_settings()
    await jest.advanceTimersByTimeAsync(1000)

    expect(get_state()).toMatchObject({ permission: 'granted', is_metering: true })
  })
})

describe('the meter', () => {
  test('reports 25 levels a second', async () => {
    const { session } = await open_with_meter()
    const listener = jest.fn()
    session.on_level(listener)
    await jest.advanceTimersByTimeAsync(1000)

    expect(listener).toHaveBeenCalledTimes(25)
  })

  test('releases the microphone in the background', async () => {
    const { app_state, get_held_resources } = await open_with_meter()
    app_state.set_state('background')

    expect(await get_held_resources()).toEqual(NO_RESOURCES)
  })

  test('resumes in the foreground without reporting a failure', async () => {
    const { app_state, get_state } = await open_with_meter()
    app_state.set_state('background')
    app_state.set_state('active')
    await jest.advanceTimersByTimeAsync(200)

    expect(get_state()).toMatchObject({ state: 'idle', is_metering: true })
  })

  test('resumes when the page is opened again after Cancel', async () => {
    const { session, get_state, wait_for_phase } = await open_with_meter()
    session.start()
    await wait_for_phase('countdown')
    session.cancel()
    session.open()
    await jest.advanceTimersByTimeAsync(200)

    expect(get_state()).toMatchObject({ state: 'idle', is_metering: true })
  })

  test('hands its open microphone to the capture', async () => {
    const { session, audio, wait_for_phase } = await open_with_meter()
    const open_microphone = jest.spyOn(audio, 'open_microphone')
    session.start()
    await wait_for_phase('countdown')

    expect(open_microphone).not.toHaveBeenCalled()
  })

  test('reopens the microphone for a new input, whose format may differ', async () => {
    const { audio, get_state } = await open_with_meter()
    const open_microphone = jest.spyOn(audio, 'open_microphone')
    audio.set_route({ input: PORTS.usb_microphone })
    await jest.advanceTimersByTimeAsync(1000)

    expect(open_microphone).toHaveBeenCalledTimes(1)
    expect(get_state()).toMatchObject({ is_metering: true, route: { input: { name: 'USB Microphone' } } })
  })

  test('stays off after a recorder that delivers nothing', async () => {
    const { get_state, get_held_resources } = await open_capture_session({ scenario_name: 'broken-recorder' })
    await jest.advanceTimersByTimeAsync(2000)

    expect(await get_held_resources()).toEqual(NO_RESOURCES)
    expect(get_state()).toMatchObject({ state: 'idle', is_metering: false })
  })
})

describe('the route', () => {
  test.each([
    { scenario_name: 'default', method: 'tone', route_refusal: null, has_external_device: false },
    { scenario_name: 'usb-stereo', method: 'tone', route_refusal: null, has_external_device: true },
    { scenario_name: 'bluetooth', method: 'tone', route_refusal: WIRELESS, has_external_device: true },
    { scenario_name: 'airplay', method: 'tone', route_refusal: WIRELESS, has_external_device: true },
    { scenario_name: 'bluetooth', method: 'clap', route_refusal: null, has_external_device: false }
  ])('$scenario_name for a $method has refusal $route_refusal', async ({ scenario_name, method, ...expected }) => {
    const { get_state } = await open_with_meter({ scenario_name, method })

    expect(get_state()).toMatchObject(expected)
  })

  test('is not refused before the measurement session has chosen its output', async () => {
    const { get_state } = await open_capture_session({ scenario_name: 'session-change' })

    expect(get_state()).toMatchObject({ route: { output: PORTS.bluetooth }, route_refusal: null })
  })

  test('follows the volume without restarting the meter', async () => {
    const { audio, get_state } = await open_with_meter()
    audio.set_route({ volume: 0.2 })
    await jest.advanceTimersByTimeAsync(0)

    expect(get_state()).toMatchObject({ route: { volume: 0.2 }, is_metering: true })
  })
})

describe('the method', () => {
  test('is remembered in the settings', async () => {
    const { session, settings_store } = await open_capture_session()
    await session.set_method('clap')

    expect(settings_store.store.getState().lastMethod).toBe('clap')
  })

  test('is restored from the settings when the page opens', async () => {
    const { session, settings_store, get_state } = await open_capture_session()
    await settings_store.update({ lastMethod: 'clap' })
    await session.open()

    expect(get_state().method).toBe('clap')
  })

  test('applies even if it cannot be stored', async () => {
    const { session, storage, get_state } = await open_capture_session()
    jest.spyOn(storage, 'set_many').mockRejectedValue(new Error('database is locked'))

    await expect(session.set_method('clap')).rejects.toMatchObject({ name: 'UserError' })
    expect(get_state().method).toBe('clap')
  })

  test('cannot change during a capture', async () => {
    const { session, get_state } = await open_capture_session()
    session.start()
    await session.set_method('clap')

    expect(get_state().method).toBe('tone')
  })
})
