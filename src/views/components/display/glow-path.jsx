// A lit stroke on a display. Wider translucent copies underneath give the glow, which costs far less than a blur.

import Animated, { useAnimatedProps } from 'react-native-reanimated'
import { Path } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'

const AnimatedPath = Animated.createAnimatedComponent(Path)

const GLOW_LAYERS = [{ spread: 8, opacity: 0.06 }, { spread: 3.5, opacity: 0.14 }]

// The room that a canvas needs around a stroke for its glow.
export const GLOW_MARGIN = 8

// Path data that draws nothing: react-native-svg ignores an update to an empty string.
export const EMPTY_PATH = 'M0 0'

const useStrokes = (stroke_width) => {
  const { text: stroke } = useTheme()
  const glow_strokes = GLOW_LAYERS.map(({ spread, opacity }) => (
    { stroke, strokeWidth: stroke_width + spread, strokeOpacity: opacity, strokeLinecap: 'round' }
  ))
  return [...glow_strokes, { stroke, strokeWidth: stroke_width }]
}

export const GlowPath = ({ path, stroke_width }) =>
  useStrokes(stroke_width).map((stroke) => (
    <Path key={stroke.strokeWidth} d={path} fill='none' strokeLinejoin='round' {...stroke} />
  ))

const AnimatedStroke = ({ shared_path, stroke }) => {
  const animated_props = useAnimatedProps(() => ({ d: shared_path.get() }))
  return <AnimatedPath animatedProps={animated_props} fill='none' {...stroke} />
}

// `shared_path` is a Reanimated shared value, so the stroke changes without a React render.
export const AnimatedGlowPath = ({ shared_path, stroke_width }) =>
  useStrokes(stroke_width).map((stroke) => (
    <AnimatedStroke key={stroke.strokeWidth} shared_path={shared_path} stroke={stroke} />
  ))
