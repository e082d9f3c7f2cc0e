import { UserError } from '#core/errors.js'
import { create_preview_player } from '#core/preview/preview-player.js'
import { create_simulated_hardware, PORTS } from '#dev/hardware-scenarios.js'
import { run_task } from '#dev/run-steps.js'
import { create_memory_files } from '#dev/stand-ins/memory-files.js'
import { create_recording_audio_context } from '#test/support/recording-audio-context.js'
import { REPOSITORY_ASSETS } from '#test/support/repository-assets.js'

// One per cent of this room is 1280 frames, a whole number of partitions.
const ROOM = { metadata: { wetGain: 0.1 }, read_channels: async () => [new Float32Array(128000).fill(0.5)] }

beforeEach(() => jest.useFakeTimers())

const create_player = () => {
  const contexts = []
  const create_audio_context = () => {
    contexts.push(create_recording_audio_context())
    return contexts.at(-1)
  }
  const hardware = create_simulated_hardware({ create_audio_context })
  const player = create_preview_player({
    platform: { ...hardware, files: create_memory_files({ assets: REPOSITORY_ASSETS }) },
    directories: { assets: '/assets' },
    run_task
  })
  const get_nodes = (type) => contexts.at(-1).nodes.filter((node) => node.type === type)
  const get_impulse_lengths = () => get_nodes('convolver').map((node) => node.buffer.length)
  return { ...hardware, player, contexts, get_nodes, get_impulse_lengths, get_state: player.store.getState }
}

const start_player = async () => {
  const harness = create_player()
  await harness.player.play(ROOM)
  return harness
}

describe('play', () => {
  test('passes through loading to playing', async () => {
    const { player, get_state } = create_player()
    const playing = player.play(ROOM)
    expect(get_state().status).toBe('loading')
    await playing
    expect(get_state().status).toBe('playing')
  })

  test('uses a Length chosen while loading', async () => {
    const { player, get_impulse_lengths } = create_player()
    const playing = player.play(ROOM)
    player.set_length(50)
    await playing

    expect(get_impulse_lengths()).toEqual([64000])
  })

  test('shows why the room could not be read', async () => {
    const { player, get_state } = create_player()
    await player.play({ ...ROOM, read_channels: () => Promise.reject(new UserError('File gone', { detail: 'Why' })) })

    expect(get_state()).toMatchObject({ status: 'stopped', error: { message: 'File gone', detail: 'Why' } })
  })

  test('shows that the playback session failed to open', async () => {
    const { player, audio, get_state } = create_player()
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    jest.spyOn(audio, 'open_playback').mockRejectedValueOnce(new Error('Session activation failed'))
    await player.play(ROOM)

    expect(get_state().error.message).toBe('The preview couldn’t be played')
  })

  test('works again after the playback session failed to open', async () => {
    const { player, audio, get_state } = create_player()
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    jest.spyOn(audio, 'open_playback').mockRejectedValueOnce(new Error('Session activation failed'))
    await player.play(ROOM)
    await player.play(ROOM)

    expect(get_state()).toMatchObject({ status: 'playing', error: null })
  })

  test('waits for the previous session to close before opening the next', async () => {
    const { player, contexts } = await start_player()
    player.play(ROOM)
    await jest.advanceTimersByTimeAsync(100)
    expect(contexts).toHaveLength(1)

    await jest.advanceTimersByTimeAsync(100)
    expect(contexts).toHaveLength(2)
  })
})

describe('Mix and Length', () => {
  test('Mix is smoothed towards equal-power gains', async () => {
    const { player, get_nodes } = await start_player()
    player.set_mix(100 / 3)

    const targets = get_nodes('gain').flatMap((node) => node.gain.targets)
    expect(targets).toEqual([expect.closeTo(Math.sqrt(3) / 2, 6), expect.closeTo(0.5, 6)])
  })

  test('a drag of Length builds convolvers for its first and last values only', async () => {
    const { player, get_impulse_lengths } = await start_player()
    for (let percent = 90; percent >= 20; percent--) player.set_length(percent)
    await jest.runAllTimersAsync()

    expect(get_impulse_lengths()).toEqual([128000, 115200, 25600])
  })

  test('a new convolver joins the loop at its current position', async () => {
    const { player, get_nodes } = await start_player()
    const [{ buffer }] = get_nodes('source')
    await jest.advanceTimersByTimeAsync(1000 * (buffer.duration + 2))
    player.set_length(50)

    expect(get_nodes('source').at(-1).offset_sec).toBeCloseTo(2, 2)
  })

  test('the previous convolver is disconnected only after the crossfade', async () => {
    const { player, get_nodes } = await start_player()
    const [previous_convolver] = get_nodes('convolver')
    player.set_length(50)
    expect(previous_convolver.output.output).not.toBeNull()

    await jest.runAllTimersAsync()
    expect(previous_convolver.output.output).toBeNull()
  })

  test('reset() stops and restores the defaults', async () => {
    const { player, get_state } = await start_player()
    player.set_mix(80)
    player.set_length(40)
    player.reset()

    expect(get_state()).toEqual({ status: 'stopped', mix_percent: 30, length_percent: 100, error: null })
  })
})

describe('stop', () => {
  test('keeps the session open until the fade has ended', async () => {
    const { player, audio } = await start_player()
    player.stop()
    await jest.advanceTimersByTimeAsync(100)
    expect(audio.is_playback_open()).toBe(true)

    await jest.advanceTimersByTimeAsync(100)
    expect(audio.is_playback_open()).toBe(false)
  })

  test('in the background closes the session without waiting for a timer', async () => {
    const { audio, app_state } = await start_player()
    app_state.set_state('background')
    await jest.advanceTimersByTimeAsync(0)

    expect(audio.is_playback_open()).toBe(false)
  })

  test('while loading opens no session', async () => {
    const { player, contexts, get_state } = create_player()
    const playing = player.play(ROOM)
    player.stop()
    await playing

    expect(contexts).toEqual([])
    expect(get_state()).toMatchObject({ status: 'stopped', error: null })
  })

  test('after rapid taps leaves no session or timer', async () => {
    const { player, audio } = create_player()
    for (const delay_ms of [0, 20, 200, 0, 160, 40]) {
      player.play(ROOM)
      await jest.advanceTimersByTimeAsync(delay_ms)
      player.set_length(10 + delay_ms / 4)
      player.stop()
    }
    await jest.advanceTimersByTimeAsync(200)

    expect(audio.is_playback_open()).toBe(false)
    expect(jest.getTimerCount()).toBe(0)
  })
})

test.each([
  ['a call', 'stopped', PORTS.speaker, ({ audio }) => audio.interrupt()],
  ['backgrounding', 'stopped', PORTS.speaker, ({ app_state }) => app_state.set_state('background')],
  ['unplugging headphones', 'stopped', PORTS.headphones, ({ audio }) => audio.set_route({ output: PORTS.speaker })],
  ['plugging in headphones', 'playing', PORTS.speaker, ({ audio }) => audio.set_route({ output: PORTS.headphones })],
  ['a volume change', 'playing', PORTS.headphones, ({ audio }) => audio.set_route({ volume: 0.3 })],
  ['the inactive state', 'playing', PORTS.speaker, ({ app_state }) => app_state.set_state('inactive')]
])('%s leaves the preview %s', async (_, expected_status, output, emit_event) => {
  const harness = create_player()
  harness.audio.set_route({ output })
  await harness.player.play(ROOM)
  emit_event(harness)
  await jest.advanceTimersByTimeAsync(0)

  expect(harness.get_state().status).toBe(expected_status)
})
