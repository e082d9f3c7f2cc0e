// A room's decay curve at list size. Its width follows the square root of its duration, on one scale for all
// thumbnails, so a longer room looks longer and a short one is still legible.

import { StyleSheet } from 'react-native'
import { Path } from 'react-native-svg'

import { Canvas, Display } from '#views/components/display/display.jsx'
import { GlowPath } from '#views/components/display/glow-path.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

import { CHART_FLOOR_DB, get_curve_paths, get_visible_points } from './decay-geometry.js'

const FULL_WIDTH_SEC = 5
const PLOT_WIDTH = 54
const PLOT_HEIGHT = 30
const INSET_X = 5
const INSET_Y = 6

const get_y = (level_db) => INSET_Y + PLOT_HEIGHT * level_db / CHART_FLOOR_DB

export const DecayThumbnail = ({ room }) => {
  const theme = useTheme()
  const points = get_visible_points({ curve_db: room.decayCurveL, length_sec: room.lengthSec })
  const duration_sec = points.at(-1).time_sec || room.lengthSec
  const curve_width = PLOT_WIDTH * Math.sqrt(duration_sec / FULL_WIDTH_SEC)
  const get_x = (time_sec) => INSET_X + curve_width * time_sec / duration_sec
  const paths = get_curve_paths({ points, get_x, get_y })
  return (
    <Display has_scan_lines={false} style={styles.thumbnail}>
      <Canvas>
        <Path d={paths.area} fill={theme.display.grid} />
        <GlowPath path={paths.line} stroke_width={1.5} />
      </Canvas>
    </Display>
  )
}

const styles = StyleSheet.create({
  thumbnail: { width: PLOT_WIDTH + 2 * INSET_X + 2, height: PLOT_HEIGHT + 2 * INSET_Y + 2 }
})
