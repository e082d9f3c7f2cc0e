// A centred question or message. It stays above the keyboard, and its body scrolls while `actions` stay in view.

import { ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MARGIN } from '#styles/metrics.js'
import { ButtonRow } from '#views/components/common/button.jsx'
import { Text } from '#views/components/common/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Scrim, useOverlayProgress } from './overlay-host.jsx'

const ENTRY_OFFSET = 12

export const Dialog = ({ title, message, actions, on_dismiss, children }) => {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const progress = useOverlayProgress()
  const entry_style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_OFFSET }]
  }))
  const surface = {
    backgroundColor: theme.surface_elevated,
    borderColor: theme.border,
    boxShadow: `0 12px 40px ${theme.shadow}`
  }
  useAnnouncement(title)

  return (
    <KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <Scrim on_dismiss={on_dismiss} />
      <View style={[styles.centre, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View
          role='dialog'
          aria-modal
          onAccessibilityEscape={() => on_dismiss()}
          style={[styles.dialog, surface, entry_style]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps='always'
            contentContainerStyle={styles.body}
          >
            <Text role='heading' variant='row_title'>{title}</Text>
            {message && <Text variant='paragraph' color='text_secondary'>{message}</Text>}
            {children}
          </ScrollView>
          <ButtonRow>{actions}</ButtonRow>
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: MARGIN, pointerEvents: 'box-none' },
  dialog: { width: '100%', maxWidth: 345, flexShrink: 1, gap: 18, padding: 20, borderWidth: 1 },
  body: { gap: 14 }
})
