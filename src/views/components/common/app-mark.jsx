// Afterroom's mark in the current accent: an impulse and its decay on a square display, as on the app icon.

import { G, Path } from 'react-native-svg'

import { Canvas, Display } from '#views/components/display/display.jsx'
import { GlowPath } from '#views/components/display/glow-path.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

const GRID_SIZE = 64
const CURVE = 'M11 49H19V14C26 33 36 44 53 49'

export const AppMark = ({ size }) => {
  const theme = useTheme()
  return (
    <Display has_scan_lines={false} style={{ width: size, height: size }}>
      <Canvas>
        <G transform={`scale(${(size - 2) / GRID_SIZE})`}>
          <Path d={CURVE} fill={theme.display.grid} />
          <GlowPath path={CURVE} stroke_width={2.75} />
        </G>
      </Canvas>
    </Display>
  )
}
