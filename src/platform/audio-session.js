// Owns the phone's single audio session, which capture and preview use in turn. Opening and closing are serialised,
// opening ends the previous session first, and closing a session that has already ended does nothing.

import limit_concurrency from 'p-limit'
import { AudioContext, AudioManager } from 'react-native-audio-api'

import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'

// Empties `cleanups`, last first. A step can fail, as deactivation does during a call, and the rest must still run.
const run_cleanups = async (cleanups) => {
  while (cleanups.length > 0) {
    const clean_up = cleanups.pop()
    try {
      await clean_up()
    } catch (error) {
      console.warn('An audio session cleanup step failed.', error)
    }
  }
}

const activate_session = async ({ options, focus_type, add_cleanup }) => {
  // Options are set while the session is inactive, because the library hides their errors otherwise.
  AudioManager.setAudioSessionOptions(options)
  await AudioManager.setAudioSessionActivity(true)
  add_cleanup(() => AudioManager.setAudioSessionActivity(false))

  // On Android this is the request for audio focus, which pauses other apps.
  AudioManager.observeAudioInterruptions(focus_type)
  add_cleanup(() => AudioManager.observeAudioInterruptions(false))
}

export const start_context = async ({ add_cleanup }) => {
  const context = new AudioContext({ sampleRate: ROOM_SAMPLE_RATE })
  add_cleanup(() => context.close())
  await context.resume()
  return context
}

export const create_session_opener = () => {
  const enqueue = limit_concurrency(1)
  let current_cleanups = []

  // `start({ add_cleanup })` runs inside the active session and resolves to the fields of the result.
  const open_session = ({ options, focus_type, start }) => enqueue(async () => {
    await run_cleanups(current_cleanups)
    const cleanups = []
    current_cleanups = cleanups
    const add_cleanup = (clean_up) => cleanups.push(clean_up)

    try {
      await activate_session({ options, focus_type, add_cleanup })
      return { ...await start({ add_cleanup }), close: () => enqueue(() => run_cleanups(cleanups)) }
    } catch (error) {
      await run_cleanups(cleanups)
      throw error
    }
  })

  return open_session
}
