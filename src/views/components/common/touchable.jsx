// The base of every tappable control: at least a thumb's size, with one pressed appearance on any background.

import { Pressable, StyleSheet, View } from 'react-native'

import { TOUCH_TARGET } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'

export const Touchable = ({ role = 'button', on_press, style, children, ...props }) => {
  const theme = useTheme()
  return (
    <Pressable role={role} onPress={() => on_press()} style={[styles.target, style]} {...props}>
      {({ pressed }) => (
        <>
          {pressed && <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.pressed }]} />}
          {children}
        </>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, overflow: 'hidden' }
})
