// A panel that rises from the bottom edge with an icon, an explanation and its actions.

import { ScrollView, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CONTENT_COLUMN, MARGIN } from '#styles/metrics.js'
import { ButtonRow } from '#views/components/common/button.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Scrim, useOverlayProgress } from './overlay-host.jsx'

export const Sheet = ({ icon, title, message, actions, on_dismiss }) => {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const progress = useOverlayProgress()
  const entry_style = useAnimatedStyle(() => ({ transform: [{ translateY: `${(1 - progress.get()) * 100}%` }] }))
  const surface = {
    backgroundColor: theme.surface_elevated,
    boxShadow: `0 -8px 32px ${theme.shadow}`,
    marginTop: insets.top + MARGIN,
    paddingBottom: Math.max(insets.bottom, MARGIN)
  }
  useAnnouncement(title)

  return (
    <View style={styles.container}>
      <Scrim on_dismiss={on_dismiss} />
      <Animated.View
        role='dialog'
        aria-modal
        onAccessibilityEscape={() => on_dismiss()}
        style={[styles.sheet, surface, entry_style]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
          <Icon icon={icon} size={32} color='accent' />
          <Text role='heading' variant='headline'>{title}</Text>
          <Text variant='paragraph' color='text_secondary'>{message}</Text>
        </ScrollView>
        <ButtonRow>{actions}</ButtonRow>
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: { ...CONTENT_COLUMN, flexShrink: 1, gap: 24, paddingHorizontal: MARGIN, paddingTop: 24 },
  body: { gap: MARGIN }
})
