// Path data for one radial tick of a ring or a knob. `turn` is its angle in turns, clockwise from the top.

export const get_tick_path = ({ centre, turn, inner_radius, outer_radius }) => {
  const angle = 2 * Math.PI * turn
  const get_point = (radius) =>
    `${(centre + radius * Math.sin(angle)).toFixed(2)} ${(centre - radius * Math.cos(angle)).toFixed(2)}`
  return `M${get_point(inner_radius)}L${get_point(outer_radius)}`
}
