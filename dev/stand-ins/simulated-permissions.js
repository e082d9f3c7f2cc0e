// `platform.permissions` with a simulated user, who gives `prompt_answer` to the system prompt and switches the
// microphone on in the system settings. Both move the app out of the active state, as they do on iOS.

const PROMPT_DURATION_MS = 300
const SETTINGS_VISIT_DURATION_MS = 600

export const create_simulated_permissions = ({ app_state, permission = 'granted', prompt_answer = 'granted' }) => {
  let prompt_count = 0

  const request_microphone = async () => {
    if (permission !== 'undetermined') return permission
    prompt_count++
    app_state.set_state('inactive')
    await new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS))
    permission = prompt_answer
    app_state.set_state('active')
    return permission
  }

  const open_settings = async () => {
    app_state.set_state('background')
    setTimeout(() => {
      permission = 'granted'
      app_state.set_state('active')
    }, SETTINGS_VISIT_DURATION_MS)
  }

  return {
    check_microphone: async () => permission,
    request_microphone,
    open_settings,
    get_prompt_count: () => prompt_count
  }
}
