// The app's mark as SVG fragments on a square canvas: an impulse and its decay, glowing on the dark display.

export const CANVAS_SIZE = 1024

export const ORANGE = { glow: '#ff5a14', line: '#ff7f42', bright: '#ffc49a', core: '#fff6ec' }
export const GREY = { glow: '#8a8a8a', line: '#d0d0d0', bright: '#f2f2f2', core: '#ffffff' }

const DISPLAY_COLOUR = '#0c0a08'

const PLOT = { left: 176, onset: 300, right: 848, top: 218, bottom: 778 }
const CURVE_WIDTH = 44
const DECAY_POINT_COUNT = 96
const DECAY_RATE = 2.6
const GRID_PITCH = 133

// An exponential, offset so that it reaches the bottom of the plot at its right edge.
const get_decay_y = (x) => {
  const position = (x - PLOT.onset) / (PLOT.right - PLOT.onset)
  const level = (Math.exp(-DECAY_RATE * position) - Math.exp(-DECAY_RATE)) / (1 - Math.exp(-DECAY_RATE))
  return PLOT.bottom - level * (PLOT.bottom - PLOT.top)
}

const DECAY_POINTS = Array.from({ length: DECAY_POINT_COUNT }, (_, index) => {
  const x = PLOT.onset + (PLOT.right - PLOT.onset) * index / (DECAY_POINT_COUNT - 1)
  return `${x} ${get_decay_y(x)}`
})
const CURVE_PATH = `M${PLOT.left} ${PLOT.bottom}H${PLOT.onset}L${DECAY_POINTS.join('L')}`

const draw_curve = ({ stroke, width = CURVE_WIDTH }) => `
  <path d="${CURVE_PATH}" fill="none" stroke="${stroke}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`

const define_blur = ({ id, radius }) => `
  <filter id="${id}" filterUnits="userSpaceOnUse" x="-20%" y="-20%" width="140%" height="140%"
    color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${radius}"/></filter>`

export const draw_signal = ({ palette }) => `
  ${define_blur({ id: 'halo', radius: 62 })}
  ${define_blur({ id: 'glow', radius: 13 })}
  <radialGradient id="heat" gradientUnits="userSpaceOnUse" cx="${PLOT.onset}" cy="${PLOT.top}" r="78%">
    <stop offset="0.05" stop-color="${palette.core}"/>
    <stop offset="0.32" stop-color="${palette.bright}"/>
    <stop offset="0.68" stop-color="${palette.line}"/>
    <stop offset="1" stop-color="${palette.glow}"/>
  </radialGradient>
  <linearGradient id="fade" x2="0" y2="1">
    <stop offset="0.15" stop-color="${palette.line}" stop-opacity="0.85"/>
    <stop offset="1" stop-color="${palette.glow}" stop-opacity="0"/>
  </linearGradient>
  <g filter="url(#halo)" opacity="0.52">${draw_curve({ stroke: palette.glow, width: CURVE_WIDTH * 2 })}</g>
  <path d="${CURVE_PATH}" fill="url(#fade)"/>
  <g filter="url(#glow)" opacity="0.8">${draw_curve({ stroke: palette.glow, width: CURVE_WIDTH * 1.2 })}</g>
  ${draw_curve({ stroke: 'url(#heat)' })}`

// Without its glow the curve needs a heavier line to match the system's other monochrome icons.
export const draw_silhouette = () => draw_curve({ stroke: '#ffffff', width: CURVE_WIDTH * 1.5 })

export const fill_canvas = (fill) => `<rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="${fill}"/>`

export const draw_display = () => `
  <radialGradient id="tint" cx="0.36" cy="0.42" r="0.8">
    <stop offset="0" stop-color="${ORANGE.line}" stop-opacity="0.13"/>
    <stop offset="1" stop-color="${ORANGE.line}" stop-opacity="0"/>
  </radialGradient>
  <pattern id="grid" x="50%" y="50%" width="${GRID_PITCH}" height="${GRID_PITCH}" patternUnits="userSpaceOnUse">
    <rect width="${GRID_PITCH}" height="${GRID_PITCH}" fill="none"
      stroke="${ORANGE.line}" stroke-opacity="0.07" stroke-width="4"/>
  </pattern>
  ${[DISPLAY_COLOUR, 'url(#tint)', 'url(#grid)'].map(fill_canvas).join('')}`

export const scale_about_centre = ({ content, scale }) => {
  const margin = CANVAS_SIZE * (1 - scale) / 2
  return `<g transform="translate(${margin} ${margin}) scale(${scale})">${content}</g>`
}

// The launch screen's mark: the icon as one of the app's square, bordered displays.
export const draw_tile = () => `
  <clipPath id="tile">${fill_canvas('#000000')}</clipPath>
  <g clip-path="url(#tile)">
    ${draw_display()}
    ${draw_signal({ palette: ORANGE })}
    <g stroke="${ORANGE.line}" stroke-opacity="0.3" stroke-width="20">${fill_canvas('none')}</g>
  </g>`
