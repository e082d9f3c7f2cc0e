// The system events after which a phone is expected to fall silent: a call, leaving the app, and losing headphones or
// another external output, which would move the sound to the speaker.

// Returns a function that ends the watch. `on_stop` is never called after that.
export const watch_for_stop_events = ({ audio, app_state, on_stop }) => {
  let is_watching = true
  let was_output_external = false

  const check_output = async () => {
    // Playback continues if the route cannot be read.
    const route = await audio.get_route().catch(() => null)
    if (!route || !is_watching) return
    const is_output_external = route.output.type !== 'builtin'
    if (was_output_external && !is_output_external) on_stop()
    was_output_external = is_output_external
  }
  check_output()

  const subscriptions = [
    audio.on_route_change(check_output),
    audio.on_interruption(on_stop),
    app_state.on_change((state) => { if (state === 'background') on_stop() })
  ]

  return () => {
    is_watching = false
    subscriptions.forEach((unsubscribe) => unsubscribe())
  }
}
