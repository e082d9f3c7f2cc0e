// `platform.app_state`, driven by set_state('active' | 'inactive' | 'background').

import { create_emitter } from '#core/capture/emitter.js'

export const create_simulated_app_state = () => {
  const changes = create_emitter()
  return { on_change: changes.subscribe, set_state: changes.emit }
}
