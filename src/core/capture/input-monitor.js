// Keeps the input half of the capture session's store current (permission, route, is_metering), and runs the level
// meter while the Capture page is idle in the foreground.

export const create_input_monitor = ({ platform, engine, get_state, set_state }) => {
  const { audio, app_state, permissions } = platform
  let subscriptions = null
  let is_in_background = false

  const can_open_microphone = () => subscriptions !== null && !is_in_background && get_state().permission === 'granted'

  const start_meter = () => {
    const { state, is_starting } = get_state()
    if (state === 'idle' && !is_starting && can_open_microphone()) engine.start_meter()
  }

  const check_permission = async () => {
    const permission = await permissions.check_microphone()
    // Android reports a refusal only to a request. A later check reads 'undetermined' and must not undo it.
    if (permission !== 'undetermined' || get_state().permission === null) set_state({ permission })
    start_meter()
  }

  // A failure of either query only leaves the display as it is. Start repeats both and reports the failure.
  const refresh_route = () => audio.get_route().then((route) => set_state({ route })).catch(() => {})
  const refresh_permission = () => check_permission().catch(() => {})
  const refresh = async () => { await Promise.all([refresh_route(), refresh_permission()]) }

  const handle_app_state = (app_state_name) => {
    if (app_state_name === 'inactive') return
    is_in_background = app_state_name === 'background'
    // The user may be returning from the system settings.
    if (!is_in_background) refresh()
  }

  engine.on_microphone_open(({ route }) => set_state({ route, is_metering: true }))
  engine.on_microphone_close(({ has_route_changed }) => {
    set_state({ is_metering: false })
    if (has_route_changed) start_meter()
  })

  const open = () => {
    subscriptions ??= [audio.on_route_change(refresh_route), app_state.on_change(handle_app_state)]
    return refresh()
  }

  const close = () => {
    subscriptions?.forEach((unsubscribe) => unsubscribe())
    subscriptions = null
    is_in_background = false
  }

  // Shows the system prompt if necessary. Resolves to whether the microphone may be opened now.
  const request_microphone = async () => {
    if (get_state().permission !== 'granted') set_state({ permission: await permissions.request_microphone() })
    return can_open_microphone()
  }

  return { open, close, request_microphone }
}
