// Has the screen reader speak `message` when it appears or changes. A null message is silent.

import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

export const useAnnouncement = (message) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
