// The axes and curves of the decay chart: left solid, right dashed. The curves draw in once, and the part after
// `length_percent` is dimmed.

import { memo, useEffect, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { G, Path, Text as SvgText } from 'react-native-svg'

import { get_text_style } from '#styles/typography.js'
import { Canvas } from '#views/components/display/display.jsx'
import { GLOW_MARGIN, GlowPath } from '#views/components/display/glow-path.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

import { CHART_FLOOR_DB, get_curve_paths, get_time_ticks, get_visible_points } from './decay-geometry.js'

export const RIGHT_CHANNEL_DASHES = '3 3'

const LEVEL_TICKS_DB = [0, -20, -40, CHART_FLOOR_DB]
const INSETS = { left: 30, top: GLOW_MARGIN, right: 1, bottom: 19 }
const DRAW_IN_MS = 700
// The advance of a Departure Mono character.
const CHARACTER_WIDTH_EM = 0.64

const get_layout = ({ metadata: { decayCurveL, decayCurveR, lengthSec }, width, height }) => {
  const curves = [decayCurveL, decayCurveR].filter(Boolean)
    .map((curve_db) => get_visible_points({ curve_db, length_sec: lengthSec }))
  // The axis spans the audible decay, not the silence that may follow it in an imported file.
  const time_ticks = get_time_ticks(Math.max(...curves.map((points) => points.at(-1).time_sec)) || lengthSec)
  const x_scale = (width - INSETS.left - INSETS.right) / time_ticks.at(-1).time_sec
  const y_scale = (height - INSETS.top - INSETS.bottom) / CHART_FLOOR_DB
  const get_x = (time_sec) => INSETS.left + time_sec * x_scale
  const get_y = (level_db) => INSETS.top + level_db * y_scale
  const [left, right] = curves.map((points) => get_curve_paths({ points, get_x, get_y }))
  return { width, height, time_ticks, get_x, get_y, left, right }
}

const Axes = ({ layout: { width, height, time_ticks, get_x, get_y } }) => {
  const theme = useTheme()
  const { fontFamily, fontSize } = get_text_style({ variant: 'display_caption', text_scale: 1 })
  const label_props = { fontFamily, fontSize, fill: theme.text_secondary }
  const grid_lines = [
    ...LEVEL_TICKS_DB.map((level_db) => `M${INSETS.left} ${get_y(level_db)}H${width - INSETS.right}`),
    ...time_ticks.map(({ time_sec }) => `M${get_x(time_sec)} ${get_y(0)}V${get_y(CHART_FLOOR_DB)}`)
  ]
  const end_label = `${time_ticks.at(-1).label} s`
  // A label that would touch the right-aligned last one is left out.
  const inner_ticks = time_ticks.filter(({ time_sec, label }) =>
    get_x(time_sec) + (label.length / 2 + 1 + end_label.length) * fontSize * CHARACTER_WIDTH_EM < width)

  return (
    <>
      <Path d={grid_lines.join('')} stroke={theme.grid} strokeWidth={1} />
      {LEVEL_TICKS_DB.map((level_db) => (
        <SvgText key={level_db} {...label_props} x={INSETS.left - 7} y={get_y(level_db) + 4} textAnchor='end'>
          {String(level_db)}
        </SvgText>
      ))}
      {inner_ticks.map(({ time_sec, label }) => (
        <SvgText key={label} {...label_props} x={get_x(time_sec)} y={height - 2} textAnchor='middle'>{label}</SvgText>
      ))}
      <SvgText {...label_props} x={width} y={height - 2} textAnchor='end'>{end_label}</SvgText>
    </>
  )
}

// The two channels of most rooms coincide, so the right one is drawn on top, in a lighter colour.
const Curves = ({ layout: { left, right } }) => {
  const theme = useTheme()
  return (
    <>
      <Path d={left.area} fill={theme.text} fillOpacity={0.1} />
      <GlowPath path={left.line} stroke_width={2} />
      {right && (
        <Path
          d={right.line} fill='none' stroke={theme.highlight} strokeWidth={1.2} strokeDasharray={RIGHT_CHANNEL_DASHES}
        />
      )}
    </>
  )
}

const DimmedLayer = memo(({ layout }) => (
  <Canvas>
    <Axes layout={layout} />
    <G opacity={0.3}><Curves layout={layout} /></G>
  </Canvas>
))

const LitLayer = memo(({ layout }) => (
  <Svg width={layout.width} height={layout.height}><Curves layout={layout} /></Svg>
))

export const DecayPlot = ({ metadata, length_percent, width, height }) => {
  const theme = useTheme()
  const layout = useMemo(() => get_layout({ metadata, width, height }), [metadata, width, height])
  const cut_x = length_percent < 100 ? layout.get_x(metadata.lengthSec * length_percent / 100) : width
  const drawn_fraction = useSharedValue(0)
  const clip_style = useAnimatedStyle(() => ({ width: Math.min(cut_x, drawn_fraction.get() * width) }))

  useEffect(() => {
    drawn_fraction.set(withTiming(1, { duration: DRAW_IN_MS, easing: Easing.inOut(Easing.quad) }))
  }, [drawn_fraction])

  return (
    <>
      <DimmedLayer layout={layout} />
      <Animated.View style={[styles.clip, clip_style]}><LitLayer layout={layout} /></Animated.View>
      {cut_x < width && <View style={[styles.cut_line, { left: cut_x, backgroundColor: theme.text }]} />}
    </>
  )
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  cut_line: { position: 'absolute', top: INSETS.top, bottom: INSETS.bottom, width: 1 }
})
