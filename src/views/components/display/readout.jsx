// The large, glowing figure, word or icon of a display.

import { StyleSheet, View } from 'react-native'

import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

const TEXT_GLOW_RADIUS = 10
// In units of Lucide's 24-unit grid, whose 2-unit margin leaves room for a stroke of 4.
const ICON_GLOW_WIDTHS = [4, 3.2, 2.4]

export const Readout = ({ variant = 'readout_large', children }) => {
  const theme = useTheme()
  const glow = {
    textShadowColor: theme.text_glow,
    textShadowRadius: TEXT_GLOW_RADIUS,
    textShadowOffset: { width: 0, height: 0 }
  }
  return <Text variant={variant} style={[styles.text, glow]}>{children}</Text>
}

export const IconReadout = ({ icon: Glyph, size }) => {
  const theme = useTheme()
  return (
    <View aria-hidden>
      {ICON_GLOW_WIDTHS.map((width) => (
        <View key={width} style={styles.icon_glow}>
          <Glyph size={size} color={theme.text} strokeWidth={width} />
        </View>
      ))}
      <Icon icon={Glyph} size={size} />
    </View>
  )
}

const styles = StyleSheet.create({
  // A text's shadow is clipped to its box, so the box grows by the radius without moving the text.
  text: { padding: TEXT_GLOW_RADIUS, margin: -TEXT_GLOW_RADIUS },
  icon_glow: { position: 'absolute', opacity: 0.08 }
})
