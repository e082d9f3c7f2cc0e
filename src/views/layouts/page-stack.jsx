// Slides `page` (a keyed element, or null) in and out above `base`, which stays mounted and keeps its scroll position.

import { createContext, useContext } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { DoubleTapGuard } from '#views/components/common/double-tap-guard.jsx'
import { usePresence } from '#views/hooks/use-presence.js'
import { useTheme } from '#views/hooks/use-theme.js'

// How far the base moves and dims while a page covers it.
const PARALLAX_RATIO = 0.25
const MAX_DIM_OPACITY = 0.3

const PageProgressContext = createContext(null)

// The shared value that positions the page: 0 is off screen and 1 covers the base.
export const usePageProgress = () => useContext(PageProgressContext)

export const PageStack = ({ base, page }) => {
  const theme = useTheme()
  const { width } = useSafeAreaFrame()
  const { element, is_present, progress } = usePresence(page)
  const base_style = useAnimatedStyle(() => ({ transform: [{ translateX: -progress.get() * width * PARALLAX_RATIO }] }))
  const dim_style = useAnimatedStyle(() => ({ opacity: progress.get() * MAX_DIM_OPACITY }))
  const page_style = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - progress.get()) * width }] }))

  return (
    <DoubleTapGuard content_key={page?.key}>
      <Animated.View aria-hidden={is_present} style={[styles.fill, is_present && styles.inert, base_style]}>
        {base}
      </Animated.View>
      {element && (
        <View aria-hidden={!is_present} style={[StyleSheet.absoluteFill, !is_present && styles.inert]}>
          <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }, dim_style]} />
          <Animated.View style={[styles.fill, { backgroundColor: theme.background }, page_style]}>
            <PageProgressContext value={progress}>{element}</PageProgressContext>
          </Animated.View>
        </View>
      )}
    </DoubleTapGuard>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' }
})
