// A choice of one among a few options, each `{ value, label, icon }`.

import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { COLOR_TRANSITION_MS } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'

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
      <Text variant={is_selected ? 'control_strong' : 'control'} color={color}>{label}</Text>
    </Touchable>
  )
}

export const SegmentedControl = ({ label, options, value, on_change }) => {
  const theme = useTheme()
  return (
    <View role='radiogroup' aria-label={label} style={[styles.group, { borderColor: theme.border }]}>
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
  group: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 6
  }
})
