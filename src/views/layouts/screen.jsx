// The frame of every screen: a header and a footer inside the safe area. The footer rides above the keyboard.

import { ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CONTENT_COLUMN, MARGIN } from '#styles/metrics.js'
import { ButtonRow } from '#views/components/common/button.jsx'
import { Text } from '#views/components/common/text.jsx'
import { OverlayHost } from '#views/components/overlay/overlay-host.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

export const HEADER_PADDING = 6
const FOOTER_PADDING = 12

export const Screen = ({ header, footer, overlay, children }) => {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const bottom_padding = Math.max(insets.bottom, FOOTER_PADDING)
  const safe_area = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <OverlayHost overlay={overlay}>
      <KeyboardAvoidingView
        behavior='padding'
        keyboardVerticalOffset={FOOTER_PADDING - bottom_padding}
        style={[styles.fill, safe_area, { backgroundColor: theme.background }]}
      >
        <View style={[styles.header, { borderColor: theme.divider }]}>
          <View style={styles.header_content}>{header}</View>
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View style={[styles.footer, { borderColor: theme.divider, paddingBottom: bottom_padding }]}>
            <View style={styles.footer_content}><ButtonRow>{footer}</ButtonRow></View>
          </View>
        )}
      </KeyboardAvoidingView>
    </OverlayHost>
  )
}

export const ScreenTitle = ({ style, children }) => (
  <Text role='heading' variant='title' style={[styles.fill, style]}>{children}</Text>
)

// The scrolling body of a screen. A child with `flexGrow` takes the space that is left.
export const ScreenContent = ({ has_footer = true, children, ...props }) => {
  const insets = useSafeAreaInsets()
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[styles.content, !has_footer && { paddingBottom: insets.bottom + MARGIN }]}
      {...props}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: 1 },
  header_content: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: HEADER_PADDING,
    paddingVertical: 2
  },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: MARGIN, padding: MARGIN },
  footer: { borderTopWidth: 1, paddingTop: FOOTER_PADDING },
  footer_content: { ...CONTENT_COLUMN, paddingHorizontal: MARGIN }
})
