// The recording's envelope as it arrives: one bar per slice of `duration_sec`, from the moment `is_recording` is set.

import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { clamp, useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { Path } from 'react-native-svg'

import { Canvas } from '#views/components/display/display.jsx'
import { AnimatedGlowPath, EMPTY_PATH, GLOW_MARGIN } from '#views/components/display/glow-path.jsx'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useServices } from '#views/hooks/use-services.js'
import { useTheme } from '#views/hooks/use-theme.js'

const BAR_COUNT = 66
const BAR_FILL_RATIO = 0.6
const MIN_BAR_HEIGHT = 2
const RANGE_DB = 72

// Squaring the decibel scale keeps room noise flat, yet leaves a reverb's tail visible.
const get_bar_fraction = (level_dbfs) => clamp(1 + level_dbfs / RANGE_DB, 0, 1) ** 2

const get_bars_path = ({ fractions, pitch, height }) => {
  'worklet'
  const bars = fractions.map((fraction, index) => {
    const bar_height = Math.max(MIN_BAR_HEIGHT, Math.round(fraction * (height - 2 * GLOW_MARGIN)))
    return `M${(GLOW_MARGIN + (index + 0.5) * pitch).toFixed(1)} ${(height - bar_height) / 2}v${bar_height}`
  })
  return EMPTY_PATH + bars.join('')
}

export const LevelHistory = ({ duration_sec, is_recording }) => {
  const theme = useTheme()
  const { capture_session } = useServices()
  const { width, height, on_layout } = useLayoutSize()
  const pitch = Math.max(0, width - 2 * GLOW_MARGIN) / BAR_COUNT
  const bar_fractions = useSharedValue([])
  const lit_path = useDerivedValue(() => get_bars_path({ fractions: bar_fractions.get(), pitch, height }))
  const baseline_path = get_bars_path({ fractions: new Array(BAR_COUNT).fill(0), pitch, height })

  useEffect(() => {
    if (!is_recording) return
    const start_ms = Date.now()
    const fractions = []
    return capture_session.on_level((level_dbfs) => {
      const elapsed_fraction = (Date.now() - start_ms) / (1000 * duration_sec)
      const index = clamp(Math.floor(elapsed_fraction * BAR_COUNT), 0, BAR_COUNT - 1)
      const fraction = get_bar_fraction(level_dbfs)
      while (fractions.length <= index) fractions.push(fraction)
      fractions[index] = Math.max(fractions[index], fraction)
      bar_fractions.set([...fractions])
    })
  }, [capture_session, duration_sec, is_recording, bar_fractions])

  return (
    <View onLayout={on_layout} style={styles.history}>
      <Canvas>
        <Path d={baseline_path} stroke={theme.grid} strokeWidth={pitch * BAR_FILL_RATIO} />
        <AnimatedGlowPath shared_path={lit_path} stroke_width={pitch * BAR_FILL_RATIO} />
      </Canvas>
    </View>
  )
}

const styles = StyleSheet.create({
  history: { flexGrow: 0.35, minHeight: 32, maxHeight: 140, marginHorizontal: -GLOW_MARGIN, marginBottom: 4 }
})
