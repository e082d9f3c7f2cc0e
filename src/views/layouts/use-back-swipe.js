// The iOS swipe from the left edge. It drags the page away and calls `on_back`; on a page that must confirm or stop
// something first (`is_modal`), it only calls `on_back`. Android delivers its own gesture as the back button.

import { Gesture } from 'react-native-gesture-handler'
import { clamp, withTiming } from 'react-native-reanimated'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { GEOMETRY_TIMING } from '#views/hooks/use-presence.js'
import { useServices } from '#views/hooks/use-services.js'

import { usePageProgress } from './page-stack.jsx'

const EDGE_WIDTH = 24
const DRAG_THRESHOLD = 10
const SCROLL_THRESHOLD = 16
// A release completes the swipe if the finger, moving on for this long, would pass the middle of the screen.
const PROJECTION_SEC = 0.2

export const useBackSwipe = ({ is_modal, on_back }) => {
  const { os } = useServices()
  const { width } = useSafeAreaFrame()
  const progress = usePageProgress()

  return Gesture.Pan()
    .enabled(os === 'ios')
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(DRAG_THRESHOLD)
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onUpdate(({ translationX }) => {
      if (!is_modal) progress.set(clamp(1 - translationX / width, 0, 1))
    })
    .onEnd(({ translationX, velocityX }, was_released) => {
      if (was_released && translationX + velocityX * PROJECTION_SEC > width / 2) scheduleOnRN(on_back)
      else progress.set(withTiming(1, GEOMETRY_TIMING))
    })
}
