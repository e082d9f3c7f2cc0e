// All text in the app. `variant` names an entry of typography.js, and `color` a role of the enclosing surface.

import { Text as NativeText } from 'react-native'

import { get_text_style } from '#styles/typography.js'
import { useTextScale, useTheme } from '#views/hooks/use-theme.js'

export const Text = ({ variant = 'body', color = 'text', align, style, ...props }) => {
  const theme = useTheme()
  const text_style = get_text_style({ variant, text_scale: useTextScale() })
  return (
    <NativeText
      allowFontScaling={false}
      style={[text_style, { color: theme[color], textAlign: align, includeFontPadding: false }, style]}
      {...props}
    />
  )
}
