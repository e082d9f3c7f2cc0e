// A dial of sixty ticks around a readout. It fills the free space of a display, and lights up clockwise with the
// optional shared value `fraction`.

import { createContext, useContext, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'
import { Path } from 'react-native-svg'

import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Canvas } from './display.jsx'
import { AnimatedGlowPath, EMPTY_PATH, GLOW_MARGIN } from './glow-path.jsx'
import { get_tick_path } from './tick-geometry.js'

const TICK_COUNT = 60
const MAJOR_TICK_INTERVAL = 5
const TICK_WIDTH = 2.4
const MIN_SIZE = 180
const MAX_SIZE = 360
const MAX_WIDTH_RATIO = 0.8

const RingSizeContext = createContext(null)

export const useRingSize = () => useContext(RingSizeContext)

const get_ticks = (size) => {
  const outer_radius = size / 2 - GLOW_MARGIN
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    const inner_radius = outer_radius * (index % MAJOR_TICK_INTERVAL === 0 ? 0.85 : 0.9)
    return get_tick_path({ centre: size / 2, turn: index / TICK_COUNT, inner_radius, outer_radius })
  })
}

export const TickRing = ({ fraction, children }) => {
  const theme = useTheme()
  const { width, height, on_layout } = useLayoutSize()
  const size = Math.max(MIN_SIZE, Math.min(MAX_SIZE, width * MAX_WIDTH_RATIO, height))
  const ticks = useMemo(() => get_ticks(size), [size])
  const lit_count = useDerivedValue(() => fraction ? Math.ceil(fraction.get() * TICK_COUNT) : 0)
  const lit_path = useDerivedValue(() => EMPTY_PATH + ticks.slice(0, lit_count.get()).join(''))

  return (
    <View onLayout={on_layout} style={[styles.area, width === 0 && styles.unmeasured]}>
      {width > 0 && (
        <View style={[styles.ring, { width: size, height: size }]}>
          <Canvas>
            <Path d={ticks.join('')} stroke={theme.grid} strokeWidth={TICK_WIDTH} />
            <AnimatedGlowPath shared_path={lit_path} stroke_width={TICK_WIDTH} />
          </Canvas>
        </View>
      )}
      <RingSizeContext value={size}>{children}</RingSizeContext>
    </View>
  )
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, height: MIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
  ring: { position: 'absolute' }
})
