// The dark panel that shows a signal. Its children read the display's roles from useTheme, not the page's.

import { memo, useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Line, RadialGradient, Rect, Stop } from 'react-native-svg'

import { MAX_CONTENT_WIDTH } from '#styles/metrics.js'
import { DISPLAY_TINT_OPACITY } from '#styles/theme.js'
import { ThemeContext, useTheme } from '#views/hooks/use-theme.js'

// Fills its parent with a decorative drawing.
export const Canvas = ({ children }) => (
  <View aria-hidden style={styles.canvas}>
    <Svg width='100%' height='100%'>{children}</Svg>
  </View>
)

const Backdrop = memo(({ has_scan_lines }) => {
  const theme = useTheme()
  const gradient_id = useId()
  return (
    <Canvas>
      <Defs>
        <RadialGradient id={gradient_id} cx='50%' cy='45%' r='75%'>
          <Stop offset={0} stopColor={theme.text} stopOpacity={DISPLAY_TINT_OPACITY} />
          <Stop offset={1} stopColor={theme.text} stopOpacity={0.02} />
        </RadialGradient>
      </Defs>
      <Rect width='100%' height='100%' fill={`url(#${gradient_id})`} />
      {/* One dashed stroke as wide as the panel draws every scan line. */}
      {has_scan_lines && (
        <Line
          x1='50%' y1={0} x2='50%' y2='100%'
          stroke={theme.scan_line} strokeWidth={MAX_CONTENT_WIDTH} strokeDasharray='1 2'
        />
      )}
    </Canvas>
  )
})

export const Display = ({ has_scan_lines = true, style, children, ...props }) => {
  const { display } = useTheme()
  const colors = { backgroundColor: display.background, borderColor: display.border }
  return (
    <View style={[styles.display, colors, style]} {...props}>
      <ThemeContext value={display}>
        <Backdrop has_scan_lines={has_scan_lines} />
        {children}
      </ThemeContext>
    </View>
  )
}

const styles = StyleSheet.create({
  display: { borderWidth: 1, overflow: 'hidden', padding: 14 },
  canvas: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' }
})
