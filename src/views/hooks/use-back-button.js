// Calls `on_back` for Android's back button while it is a function. The handler that was enabled last runs.

import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

import { useServices } from './use-services.js'

export const useBackButton = (on_back) => {
  const { os } = useServices()
  const is_enabled = os === 'android' && Boolean(on_back)
  const handle_back = useEffectEvent(() => {
    on_back()
    return true
  })

  useEffect(() => {
    if (!is_enabled) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle_back())
    return () => subscription.remove()
  }, [is_enabled])
}
