// A choice of one among a few options, each `{ value, label, icon }`.

import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { COLOR_TRANSITION_MS } from '#styles/metrics.js'
import { useIsLargeText, useTheme } from '#views/hooks/use-theme.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const Segment = ({ label, icon, is_selected, on_press }) => {
  const theme = useTheme()
  const color = is_selected ? 'background' : 'text_secondary'
  const fill_style = useAnimatedStyle(() => ({
    opacity: withTiming(is_selected ? 1 : 0, { duration: COLOR_TRANSITION_MS })
  }))

  return (
    <Touchable role='radio' aria-label={label} aria-checked={is_selected} on_press={on_press} style={styles.segment}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: theme.text }, fill_style]} />
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant={is_selected ? 'control_strong' : 'control'} color={color} numberOfLines={1}>{label}</Text>
    </Touchable>
  )
}

export const SegmentedControl = ({ label, options, value, on_change }) => {
  const theme = useTheme()
  const flexDirection = useIsLargeText() && options.length > 2 ? 'column' : 'row'
  return (
    <View role='radiogroup' aria-label={label} style={[styles.group, { flexDirection, borderColor: theme.border }]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          icon={option.icon}
          is_selected={option.value === value}
          on_press={() => on_change(option.value)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { borderWidth: 1 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 4,
    paddingVertical: 6
  }
})
