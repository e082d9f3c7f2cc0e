// Text variants. The app applies the system text size itself, so that line heights are known before layout and the
// room list can compute every row's offset. `max_scale` limits text that is already large or sits in fixed geometry.

// PostScript names. The semibold file's family is renamed "CommitMono SemiBold": within one family, iOS would choose
// the weight by the name's suffix, which is "Regular" for both.
const REGULAR = 'CommitMono-400Regular'
const SEMIBOLD = 'CommitMono-600Regular'
const PIXEL = 'DepartureMono-Regular'

const UPPERCASE = { textTransform: 'uppercase' }
const TRACKED_UPPERCASE = { ...UPPERCASE, letterSpacing: 0.5 }
const DEFAULT_MAX_SCALE = 2

const TEXT_VARIANTS = {
  label: { font: REGULAR, size: 12, line_height: 16, style: TRACKED_UPPERCASE },
  caption: { font: REGULAR, size: 12, line_height: 16, max_scale: 1.3 },
  caption_strong: { font: SEMIBOLD, size: 12, line_height: 16, max_scale: 1.3 },
  secondary: { font: REGULAR, size: 13, line_height: 19 },
  paragraph: { font: REGULAR, size: 14, line_height: 21 },
  body: { font: REGULAR, size: 15, line_height: 21 },
  body_strong: { font: SEMIBOLD, size: 15, line_height: 21 },
  row_title: { font: SEMIBOLD, size: 16, line_height: 23 },
  row_detail: { font: REGULAR, size: 13, line_height: 19, max_scale: 1.4 },
  input: { font: REGULAR, size: 17, line_height: 24 },
  heading: { font: SEMIBOLD, size: 19, line_height: 24, max_scale: 1.3 },
  heading_small: { font: SEMIBOLD, size: 15, line_height: 19, max_scale: 1.3 },
  control: { font: REGULAR, size: 14, line_height: 20 },
  control_strong: { font: SEMIBOLD, size: 14, line_height: 20 },
  button_small: { font: SEMIBOLD, size: 12, line_height: 16, max_scale: 1.3, style: TRACKED_UPPERCASE },
  button: { font: SEMIBOLD, size: 14, line_height: 20, max_scale: 1.5, style: TRACKED_UPPERCASE },
  button_large: { font: SEMIBOLD, size: 16, line_height: 22, max_scale: 1.5, style: TRACKED_UPPERCASE },
  title: { font: PIXEL, size: 22, line_height: 28, max_scale: 1.25, style: UPPERCASE },
  headline: { font: PIXEL, size: 22, line_height: 28, max_scale: 1.75, style: UPPERCASE },
  wordmark: { font: PIXEL, size: 22, line_height: 28, max_scale: 1, style: UPPERCASE },
  readout_small: { font: PIXEL, size: 16.5, line_height: 22, max_scale: 1.1 },
  readout: { font: PIXEL, size: 22, line_height: 28, max_scale: 1.25 },
  readout_word: { font: PIXEL, size: 27.5, line_height: 34, max_scale: 1 },
  readout_medium: { font: PIXEL, size: 33, line_height: 40, max_scale: 1 },
  readout_large: { font: PIXEL, size: 44, line_height: 52, max_scale: 1 },
  readout_largest: { font: PIXEL, size: 55, line_height: 64, max_scale: 1 },
  display_label: { font: PIXEL, size: 13, line_height: 18, max_scale: 1.25 },
  display_caption: { font: PIXEL, size: 11, line_height: 14, max_scale: 1.1 }
}

export const get_text_style = ({ variant, text_scale }) => {
  const { font, size, line_height, max_scale = DEFAULT_MAX_SCALE, style } = TEXT_VARIANTS[variant]
  const scale = Math.min(text_scale, max_scale)
  return { fontFamily: font, fontSize: size * scale, lineHeight: Math.round(line_height * scale), ...style }
}
