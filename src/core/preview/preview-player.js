// Preview: plays the bundled guitar loop through a room, with live Mix and Length. It holds the playback session only
// while it is audible, and never holds two at once.

import { createStore } from 'zustand/vanilla'

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { report_failure } from '#core/errors.js'

import { start_preview_graph, STOP_FADE_MS } from './preview-graph.js'
import { count_audible_frames } from './preview-impulse.js'
import { watch_for_stop_events } from './stop-events.js'

export const MIN_LENGTH_PERCENT = 10

const GUITAR_LOOP_ASSET = 'audio/guitar-loop.wav'
const INITIAL_STATE = Object.freeze({ status: 'stopped', mix_percent: 30, length_percent: 100, error: null })
const PLAYBACK_FAILURE = Object.freeze({
  message: 'The preview couldn’t be played',
  detail: 'End any call in progress, then try again.'
})

const wait_for_duration = (duration_ms) => new Promise((resolve) => setTimeout(resolve, duration_ms))

export const create_preview_player = ({ platform, directories, run_task }) => {
  const { audio, app_state, files } = platform
  const store = createStore(() => INITIAL_STATE)
  let loop_samples = null
  // { controller, stop_watching, playback_opening, graph } from play() until stop(); the last two start as null.
  let active_preview = null
  let last_release = Promise.resolve()

  const release_playback = async ({ playback_opening, has_fade }) => {
    const playback = await playback_opening
    if (has_fade) await wait_for_duration(STOP_FADE_MS)
    await playback.close()
  }

  const end_preview = ({ is_immediate }) => {
    if (!active_preview) return
    const { controller, stop_watching, playback_opening, graph } = active_preview
    active_preview = null
    controller.abort()
    stop_watching()
    graph?.stop()
    if (playback_opening) {
      // A session that failed to open or to close must not block the next one.
      last_release = release_playback({ playback_opening, has_fade: graph !== null && !is_immediate }).catch(() => {})
    }
    store.setState({ status: 'stopped' })
  }

  const stop = () => end_preview({ is_immediate: false })
  // Android suspends timers in the background, so waiting for the fade would hold the audio focus and keep the
  // convolver running until the user returned.
  const stop_immediately = () => end_preview({ is_immediate: true })

  const start_preview = async ({ preview, metadata, read_channels }) => {
    const { signal } = preview.controller
    const path = `${directories.assets}/${GUITAR_LOOP_ASSET}`
    loop_samples ??= (await read_audio_file({ files, path, run_task, signal })).channels[0]
    const channels = await read_channels({ signal })
    const audible_frame_count = await run_task({ steps: count_audible_frames({ channels }), signal })

    await last_release
    if (signal.aborted) return
    preview.playback_opening = audio.open_playback()
    const { context } = await preview.playback_opening
    if (signal.aborted) return

    const { mix_percent, length_percent } = store.getState()
    const impulse = { channels, audible_frame_count, wet_gain: metadata.wetGain }
    preview.graph = start_preview_graph({ context, loop_samples, impulse, mix_percent, length_percent })
    store.setState({ status: 'playing' })
  }

  // Never rejects. Resolves once the preview is playing, has failed or was stopped.
  const play = async ({ metadata, read_channels }) => {
    stop()
    const preview = {
      controller: new AbortController(),
      stop_watching: watch_for_stop_events({ audio, app_state, on_stop: stop_immediately }),
      playback_opening: null,
      graph: null
    }
    active_preview = preview
    store.setState({ status: 'loading', error: null })
    try {
      await start_preview({ preview, metadata, read_channels })
    } catch (error) {
      if (active_preview !== preview) return
      stop()
      store.setState({ error: report_failure({ error, fallback: PLAYBACK_FAILURE }) })
    }
  }

  const set_mix = (mix_percent) => {
    store.setState({ mix_percent })
    active_preview?.graph?.set_mix(mix_percent)
  }

  const set_length = (length_percent) => {
    store.setState({ length_percent })
    active_preview?.graph?.set_length(length_percent)
  }

  const reset = () => {
    stop()
    store.setState(INITIAL_STATE)
  }

  return { store, play, stop, set_mix, set_length, reset }
}
