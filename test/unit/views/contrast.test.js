// Text contrast as WCAG 2 defines it, in both themes and all seven accents.

import { ACCENTS } from '#core/settings/settings-store.js'
import { create_theme, DISPLAY_TINT_OPACITY, get_swatch_color } from '#styles/theme.js'

const MIN_CONTRAST = 4.5

const SURFACES_BY_TEXT_ROLE = {
  text: ['background', 'surface_secondary', 'surface_elevated', 'border'],
  text_secondary: ['background', 'surface_secondary', 'surface_elevated'],
  background: ['text'],
  accent: ['background', 'surface_elevated'],
  error: ['background', 'surface_elevated'],
  warning: ['warning_background'],
  on_accent: ['accent', 'error']
}

const parse_color = (hex) => hex.match(/\w\w/g).map((byte) => parseInt(byte, 16) / 255)

const blend_colors = ([red, green, blue, opacity = 1], background) =>
  [red, green, blue].map((channel, index) => channel * opacity + background[index] * (1 - opacity))

const get_luminance = (color) => {
  const [red, green, blue] = color.map((value) => value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const get_contrast = (text_hex, surface) => {
  const luminances = [blend_colors(parse_color(text_hex), surface), surface].map(get_luminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

test('black on white has the contrast of 21 that WCAG gives', () => {
  expect(get_contrast('#000000', parse_color('#ffffff'))).toBeCloseTo(21, 6)
})

const APPEARANCES = ['light', 'dark'].flatMap((color_scheme) => ACCENTS.map((accent) => ({ color_scheme, accent })))

describe.each(APPEARANCES)('$color_scheme theme with the $accent accent', (appearance) => {
  const theme = create_theme(appearance)

  test('text is legible on every page surface that it is used on', () => {
    const illegible_pairs = Object.entries(SURFACES_BY_TEXT_ROLE).flatMap(([role, surfaces]) => surfaces
      .filter((surface) => get_contrast(theme[role], parse_color(theme[surface])) < MIN_CONTRAST)
      .map((surface) => `${role} on ${surface}`))
    expect(illegible_pairs).toEqual([])
  })

  test('secondary text is legible at the tinted centre of a display', () => {
    const { background, text, text_secondary } = theme.display
    const centre = blend_colors([...parse_color(text), DISPLAY_TINT_OPACITY], parse_color(background))
    expect(get_contrast(text_secondary, centre)).toBeGreaterThanOrEqual(MIN_CONTRAST)
  })

  test('the check mark is legible on the swatch', () => {
    const swatch = parse_color(get_swatch_color(appearance.accent))
    expect(get_contrast(theme.on_swatch, swatch)).toBeGreaterThanOrEqual(MIN_CONTRAST)
  })
})
