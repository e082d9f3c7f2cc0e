// Shared sizes in points, and animation durations.

export const MARGIN = 16
export const TOUCH_TARGET = 44
export const MAX_CONTENT_WIDTH = 600
export const ICON_STROKE_WIDTH = 1.6

export const COLOR_TRANSITION_MS = 150
export const GEOMETRY_TRANSITION_MS = 280

// Fills a phone's width and is centred on a tablet.
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' }
