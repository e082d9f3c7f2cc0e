// `platform.text_size` with a setter in place of the system's accessibility setting.

import { createStore } from 'zustand/vanilla'

export const create_simulated_text_size = (initial_scale = 1) => {
  const store = createStore(() => initial_scale)
  return { get_scale: store.getState, on_change: store.subscribe, set_scale: store.setState }
}
