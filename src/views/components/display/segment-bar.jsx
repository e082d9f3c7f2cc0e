// A row of segments, lit from the left up to the shared value `fraction`. The optional shared value `peak_fraction`
// lights one more segment on its own.

import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'
import { Path } from 'react-native-svg'

import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Canvas } from './display.jsx'
import { AnimatedGlowPath, EMPTY_PATH, GLOW_MARGIN } from './glow-path.jsx'

const SEGMENT_COUNT = 40
const SEGMENT_HEIGHT = 20
const SEGMENT_FILL_RATIO = 0.62

export const SegmentBar = ({ fraction, peak_fraction }) => {
  const theme = useTheme()
  const { width, on_layout } = useLayoutSize()
  const pitch = Math.max(0, width - 2 * GLOW_MARGIN) / (SEGMENT_COUNT - 1 + SEGMENT_FILL_RATIO)
  const segment_width = pitch * SEGMENT_FILL_RATIO
  const segments = Array.from({ length: SEGMENT_COUNT }, (_, index) =>
    `M${(GLOW_MARGIN + segment_width / 2 + index * pitch).toFixed(2)} ${GLOW_MARGIN}v${SEGMENT_HEIGHT}`)

  // Whole counts change less often than the fractions, and the path is rebuilt only when they do.
  const lit_count = useDerivedValue(() => Math.round(fraction.get() * SEGMENT_COUNT))
  const peak_count = useDerivedValue(() => peak_fraction ? Math.round(peak_fraction.get() * SEGMENT_COUNT) : 0)
  const lit_path = useDerivedValue(() =>
    EMPTY_PATH + segments.filter((_, index) => index < lit_count.get() || index === peak_count.get() - 1).join(''))

  return (
    <View onLayout={on_layout} style={styles.bar}>
      <Canvas>
        <Path d={segments.join('')} stroke={theme.grid} strokeWidth={segment_width} />
        <AnimatedGlowPath shared_path={lit_path} stroke_width={segment_width} />
      </Canvas>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: SEGMENT_HEIGHT + 2 * GLOW_MARGIN, margin: -GLOW_MARGIN }
})
