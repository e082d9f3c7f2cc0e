// The grid of accent swatches.

import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'

import { ACCENTS } from '#core/settings/settings-store.js'
import { get_swatch_color } from '#styles/theme.js'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

const Swatch = ({ accent, is_selected, on_press }) => {
  const theme = useTheme()
  const label = accent[0].toUpperCase() + accent.slice(1)
  const label_props = is_selected ? { variant: 'caption_strong' } : { variant: 'caption', color: 'text_secondary' }

  return (
    <Touchable role='radio' aria-label={label} aria-checked={is_selected} on_press={on_press} style={styles.cell}>
      <View style={[styles.outline, { borderColor: is_selected ? theme.text : 'transparent' }]}>
        <View style={[styles.swatch, { backgroundColor: get_swatch_color(accent) }]}>
          {is_selected && <Icon icon={Check} color='on_swatch' />}
        </View>
      </View>
      <Text align='center' {...label_props}>{label}</Text>
    </Touchable>
  )
}

export const AccentPicker = ({ value, on_change }) => (
  <View role='radiogroup' aria-label='Accent colour' style={styles.grid}>
    {ACCENTS.map((accent) => (
      <Swatch key={accent} accent={accent} is_selected={accent === value} on_press={() => on_change(accent)} />
    ))}
  </View>
)

const styles = StyleSheet.create({
  // The negative margin aligns the swatches, not their selection outlines, with the drawer's margins.
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -6 },
  cell: { width: '25%', gap: 4, padding: 3, paddingBottom: 8 },
  outline: { borderWidth: 1, padding: 2 },
  swatch: { height: 48, alignItems: 'center', justifyContent: 'center' }
})
