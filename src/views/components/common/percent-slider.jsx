// A labelled slider over whole percentages. The thumb follows the finger on the UI thread.

import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { TOUCH_TARGET } from '#styles/metrics.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useIsLargeText, useTextScale, useTheme } from '#views/hooks/use-theme.js'

import { Text } from './text.jsx'

const MAX_PERCENT = 100
const THUMB_WIDTH = 14
// Fit "Length" and "100%", so that the tracks of adjacent sliders line up.
const LABEL_WIDTH = 54
const VALUE_WIDTH = 40
// A touch that moves this far sideways drags the thumb; one that moves this far vertically scrolls the page.
const DRAG_THRESHOLD = 4
const SCROLL_THRESHOLD = 12
const ACCESSIBILITY_STEPS = { increment: 5, decrement: -5 }
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }))

const Track = ({ value, min, on_change, style }) => {
  const theme = useTheme()
  const { width, on_layout } = useLayoutSize()
  const travel = Math.max(1, width - THUMB_WIDTH)
  const dragged_value = useSharedValue(null)
  const thumb_x = useDerivedValue(() => travel * ((dragged_value.get() ?? value) - min) / (MAX_PERCENT - min))

  const gesture = useMemo(() => {
    const drag_thumb = ({ x }) => {
      'worklet'
      const percent = Math.round(min + (MAX_PERCENT - min) * clamp((x - THUMB_WIDTH / 2) / travel, 0, 1))
      if (percent !== dragged_value.get()) scheduleOnRN(on_change, percent)
      dragged_value.set(percent)
    }
    // Queued behind the last `on_change`, so that the thumb does not jump back to the previous value.
    const release_thumb = () => dragged_value.set(null)
    const end_drag = () => {
      'worklet'
      scheduleOnRN(release_thumb)
    }
    const pan = Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
      .onUpdate(drag_thumb)
      .onEnd(end_drag)
    return Gesture.Race(pan, Gesture.Tap().maxDistance(SCROLL_THRESHOLD).onStart(drag_thumb).onEnd(end_drag))
  }, [dragged_value, min, on_change, travel])

  const fill_style = useAnimatedStyle(() => ({ width: thumb_x.get() }))
  const thumb_style = useAnimatedStyle(() => ({ transform: [{ translateX: thumb_x.get() }] }))

  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <View onLayout={on_layout} style={[styles.track, style]}>
        <View style={[styles.rail, { backgroundColor: theme.border }]}>
          <Animated.View style={[styles.rail, { backgroundColor: theme.accent }, fill_style]} />
        </View>
        <Animated.View style={[styles.thumb, { backgroundColor: theme.text }, thumb_style]} />
      </View>
    </GestureDetector>
  )
}

export const PercentSlider = ({ label, value, min = 0, on_change }) => {
  const text_scale = useTextScale()
  const is_stacked = useIsLargeText()
  const step_value = ({ nativeEvent }) =>
    on_change(clamp(value + ACCESSIBILITY_STEPS[nativeEvent.actionName], min, MAX_PERCENT))

  return (
    <View
      accessible
      accessibilityRole='adjustable'
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={MAX_PERCENT}
      aria-valuenow={value}
      aria-valuetext={`${value}%`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={step_value}
    >
      <View style={styles.row}>
        <Text variant='control' color='text_secondary' style={{ minWidth: LABEL_WIDTH * text_scale }}>{label}</Text>
        {!is_stacked && <Track value={value} min={min} on_change={on_change} style={styles.inline_track} />}
        <Text variant='control_strong' align='right' style={{ minWidth: VALUE_WIDTH * text_scale }}>{value}%</Text>
      </View>
      {is_stacked && <Track value={value} min={min} on_change={on_change} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  track: { height: TOUCH_TARGET, justifyContent: 'center' },
  inline_track: { flex: 1 },
  rail: { height: 4 },
  thumb: { position: 'absolute', width: THUMB_WIDTH, height: 24 }
})
