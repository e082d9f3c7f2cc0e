// Fills its parent, and keeps touches from its children just after `content_key` changes.

import { StyleSheet, View } from 'react-native'

import { useDoubleTapGuard } from '#views/hooks/use-double-tap-guard.js'

export const DoubleTapGuard = ({ content_key, children }) => {
  const is_guarded = useDoubleTapGuard(content_key)
  return <View collapsable={false} style={[styles.fill, is_guarded && styles.guarded]}>{children}</View>
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Not 'none', which on iOS disables user interaction and with it the focus of a text input inside.
  guarded: { pointerEvents: 'box-only' }
})
