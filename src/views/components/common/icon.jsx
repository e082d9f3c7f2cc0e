// A decorative Lucide icon in a role colour. The control around it carries the accessible label.

import { View } from 'react-native'

import { ICON_STROKE_WIDTH } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'

export const Icon = ({ icon: Glyph, size = 22, color = 'text', is_filled = false }) => {
  const stroke = useTheme()[color]
  return (
    <View aria-hidden>
      <Glyph size={size} color={stroke} fill={is_filled ? stroke : 'none'} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  )
}
