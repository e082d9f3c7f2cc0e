// Maps a colour scheme and an accent to role tokens. `display` holds the roles that apply inside a dark signal panel,
// so one Text or Icon component serves both surfaces.

import { ACCENT_COLORS, DISPLAY_BACKGROUND, PAGE_COLORS, SHADE } from './colors.js'

// Opacity of the accent at the centre of a display, where its text has the least contrast.
export const DISPLAY_TINT_OPACITY = 0.13

const apply_opacity = (color, opacity) => color + Math.round(opacity * 255).toString(16).padStart(2, '0')

export const get_swatch_color = (accent) => ACCENT_COLORS[accent].dark

const create_display_theme = (accent) => {
  const signal_color = ACCENT_COLORS[accent].dark
  return {
    background: DISPLAY_BACKGROUND,
    text: signal_color,
    text_secondary: apply_opacity(signal_color, 0.8),
    border: apply_opacity(signal_color, 0.25),
    grid: apply_opacity(signal_color, 0.2),
    highlight: apply_opacity(PAGE_COLORS.dark.text, 0.85),
    text_glow: apply_opacity(signal_color, 0.55),
    scan_line: apply_opacity(SHADE, 0.22)
  }
}

export const create_theme = ({ color_scheme, accent }) => {
  const page_colors = PAGE_COLORS[color_scheme]
  return {
    ...page_colors,
    color_scheme,
    accent: ACCENT_COLORS[accent][color_scheme],
    success: ACCENT_COLORS.green[color_scheme],
    on_swatch: PAGE_COLORS.dark.on_accent,
    pressed: apply_opacity(page_colors.text, 0.12),
    selection: apply_opacity(ACCENT_COLORS[accent][color_scheme], 0.3),
    scrim: apply_opacity(SHADE, 0.55),
    shadow: apply_opacity(SHADE, 0.35),
    display: create_display_theme(accent)
  }
}
