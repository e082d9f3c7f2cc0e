// Labelled buttons, and the row that lays them out. `weight` is a button's share of the row's width.

import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useDoubleTapGuard } from '#views/hooks/use-double-tap-guard.js'
import { useIsLargeText, useTheme } from '#views/hooks/use-theme.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const KINDS = {
  primary: { fill: 'accent', color: 'on_accent' },
  secondary: { color: 'text' },
  destructive: { fill: 'error', color: 'on_accent' },
  destructive_secondary: { color: 'error' }
}

const SIZES = {
  small: { height: 46, variant: 'button_small', icon_size: 17 },
  medium: { height: 52, variant: 'button', icon_size: 18 },
  large: { height: 60, variant: 'button_large', icon_size: 20 }
}

export const Button = ({
  label, icon, kind = 'secondary', size = 'medium', weight = 1, is_disabled = false, is_busy = false, hint, on_press
}) => {
  const theme = useTheme()
  const is_guarded = useDoubleTapGuard(label)
  const { fill, color } = KINDS[kind]
  const { height, variant, icon_size } = SIZES[size]
  const surface = fill ? { backgroundColor: theme[fill] } : { borderWidth: 1, borderColor: theme.border }
  // Large labels size their buttons, which lets the row wrap.
  const layout = { minHeight: height, flexGrow: weight, flexBasis: useIsLargeText() ? 'auto' : 0 }

  return (
    <Touchable
      aria-label={label}
      aria-busy={is_busy}
      accessibilityHint={hint}
      disabled={is_disabled}
      on_press={on_press}
      style={[styles.button, surface, layout, is_disabled && styles.disabled, is_guarded && styles.guarded]}
    >
      <View style={[styles.content, is_busy && styles.invisible]}>
        {icon && <Icon icon={icon} size={icon_size} color={color} />}
        <Text variant={variant} color={color} numberOfLines={1}>{label}</Text>
      </View>
      {is_busy && <ActivityIndicator aria-hidden color={theme[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  )
}

export const ButtonRow = ({ children }) => <View style={styles.row}>{children}</View>

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { justifyContent: 'center', paddingHorizontal: 6 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  disabled: { opacity: 0.4 },
  guarded: { pointerEvents: 'none' },
  invisible: { opacity: 0 }
})
