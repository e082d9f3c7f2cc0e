// Reports when the app becomes 'active', 'inactive' or 'background'.

import { AppState, Platform } from 'react-native'

export const create_app_state = ({ is_prompting }) => ({
  on_change: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // Android's permission prompt pauses the activity, which React Native reports as 'background'. Passed on
      // unchanged, it would interrupt the capture that asked for the permission.
      const is_behind_prompt = Platform.OS === 'android' && state === 'background' && is_prompting()
      listener(is_behind_prompt ? 'inactive' : state)
    })
    return () => subscription.remove()
  }
})
