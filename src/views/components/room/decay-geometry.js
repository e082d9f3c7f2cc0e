// Turns a room's stored decay curves into SVG path data and axis ticks.

export const CHART_FLOOR_DB = -60

const MAX_INTERVAL_COUNT = 5
// A room that runs this far past a tick ends the axis there instead of adding an almost empty interval.
const AXIS_OVERRUN_RATIO = 0.02

// Points of `curve_db` as `{ time_sec, level_db }`, ending exactly where the curve crosses the chart's floor.
export const get_visible_points = ({ curve_db, length_sec }) => {
  const step_sec = length_sec / (curve_db.length - 1)
  const points = curve_db.map((level_db, index) => ({ time_sec: index * step_sec, level_db }))
  const floor_index = curve_db.findIndex((level_db) => level_db <= CHART_FLOOR_DB)
  if (floor_index === -1) return points
  if (floor_index === 0) return [{ time_sec: 0, level_db: CHART_FLOOR_DB }]

  const above = points[floor_index - 1]
  const step_fraction = (CHART_FLOOR_DB - above.level_db) / (curve_db[floor_index] - above.level_db)
  const crossing = { time_sec: above.time_sec + step_fraction * step_sec, level_db: CHART_FLOOR_DB }
  return [...points.slice(0, floor_index), crossing]
}

// `line` follows the points; `area` closes it along the floor.
export const get_curve_paths = ({ points, get_x, get_y }) => {
  const format_point = ({ time_sec, level_db }) => `${get_x(time_sec).toFixed(1)} ${get_y(level_db).toFixed(1)}`
  const line = `M${points.map(format_point).join('L')}`
  return { line, area: `${line}V${get_y(CHART_FLOOR_DB)}H${get_x(0)}Z` }
}

// Ticks from 0 at a step of 1, 2 or 5 times a power of ten. The last one covers `duration_sec`.
export const get_time_ticks = (duration_sec) => {
  const covered_sec = duration_sec / (1 + AXIS_OVERRUN_RATIO)
  const min_step_sec = covered_sec / MAX_INTERVAL_COUNT
  const magnitude = 10 ** Math.floor(Math.log10(min_step_sec))
  const step_sec = [1, 2, 5, 10].map((factor) => factor * magnitude).find((step) => step >= min_step_sec)
  const decimal_count = Math.max(0, -Math.floor(Math.log10(step_sec)))
  return Array.from({ length: Math.ceil(covered_sec / step_sec) + 1 }, (_, index) => (
    { time_sec: index * step_sec, label: index === 0 ? '0' : (index * step_sec).toFixed(decimal_count) }
  ))
}
