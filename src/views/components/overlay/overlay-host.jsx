// Shows `overlay` (a Dialog, a Sheet or nothing) above its children, which it hides from screen readers meanwhile.

import { createContext, useContext } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { DoubleTapGuard } from '#views/components/common/double-tap-guard.jsx'
import { useBackButton } from '#views/hooks/use-back-button.js'
import { usePresence } from '#views/hooks/use-presence.js'
import { useTheme } from '#views/hooks/use-theme.js'

const OverlayProgressContext = createContext(null)

export const useOverlayProgress = () => useContext(OverlayProgressContext)

export const OverlayHost = ({ overlay, children }) => {
  const { element, is_present, progress } = usePresence(overlay)
  return (
    <DoubleTapGuard content_key={is_present}>
      <View aria-hidden={is_present} collapsable={false} style={styles.fill}>{children}</View>
      {element && (
        <View aria-hidden={!is_present} style={[StyleSheet.absoluteFill, !is_present && styles.exiting]}>
          <OverlayProgressContext value={progress}>{element}</OverlayProgressContext>
        </View>
      )}
    </DoubleTapGuard>
  )
}

// Dims the page behind an overlay. A tap on it dismisses the overlay, as Android's back button does.
export const Scrim = ({ on_dismiss }) => {
  const theme = useTheme()
  const progress = useOverlayProgress()
  const fade_style = useAnimatedStyle(() => ({ opacity: progress.get() }))
  useBackButton(on_dismiss)
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }, fade_style]}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => on_dismiss()} style={styles.fill} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  exiting: { pointerEvents: 'none' }
})
