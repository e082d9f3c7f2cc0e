// The microphone permission, as 'granted', 'undetermined' (a request would show the prompt) or 'denied'.

import { Platform } from 'react-native'
import { PERMISSIONS, RESULTS, check, openSettings, request } from 'react-native-permissions'

export const create_permissions = () => {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO
  let is_request_pending = false

  // RESULTS.DENIED means "can be requested". Android also reports it after a refusal, which only a request reveals.
  const check_microphone = async () => {
    const result = await check(permission)
    if (result === RESULTS.GRANTED) return 'granted'
    return result === RESULTS.DENIED ? 'undetermined' : 'denied'
  }

  const request_microphone = async () => {
    is_request_pending = true
    try {
      return await request(permission) === RESULTS.GRANTED ? 'granted' : 'denied'
    } finally {
      is_request_pending = false
    }
  }

  return {
    check_microphone,
    request_microphone,
    open_settings: () => openSettings('application'),
    is_prompting: () => is_request_pending
  }
}
