// Animates an optional element in and out. `progress` runs from 0 (hidden) to 1 (shown) on the UI thread, and
// `element` stays rendered until the exit has finished. Reanimated skips the movement under Reduce Motion.

import { useEffect, useState } from 'react'
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated'

import { GEOMETRY_TRANSITION_MS } from '#styles/metrics.js'

import { useLastPresent } from './use-last-present.js'

export const GEOMETRY_TIMING = { duration: GEOMETRY_TRANSITION_MS, easing: Easing.out(Easing.cubic) }

export const usePresence = (optional_element) => {
  const is_present = Boolean(optional_element)
  const last_element = useLastPresent(optional_element)
  const [has_exited, set_has_exited] = useState(!is_present)
  const progress = useSharedValue(is_present ? 1 : 0)

  useEffect(() => {
    progress.set(withTiming(is_present ? 1 : 0, GEOMETRY_TIMING))
    if (is_present) {
      set_has_exited(false)
      return
    }
    const exit_timer = setTimeout(() => set_has_exited(true), GEOMETRY_TRANSITION_MS)
    return () => clearTimeout(exit_timer)
  }, [is_present, progress])

  return { element: is_present || !has_exited ? last_element : null, is_present, progress }
}
