// A hairline box whose title interrupts its top edge, and the label and value rows that it usually holds.

import { StyleSheet, View } from 'react-native'

import { get_text_style } from '#styles/typography.js'
import { useTextScale, useTheme } from '#views/hooks/use-theme.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

export const Fieldset = ({ title, children }) => {
  const theme = useTheme()
  const overhang = get_text_style({ variant: 'label', text_scale: useTextScale() }).lineHeight / 2
  return (
    <View>
      <View style={[styles.frame, { top: overhang, borderColor: theme.border }]} />
      <View style={[styles.legend, { backgroundColor: theme.background }]}>
        <Text role='heading' variant='label' color='text_secondary'>{title}</Text>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  )
}

export const FieldsetRow = ({ icon, label, value }) => (
  <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
    <View style={styles.row_label}>
      {icon && <Icon icon={icon} size={16} color='text_secondary' />}
      <Text variant='control' color='text_secondary' style={styles.shrink}>{label}</Text>
    </View>
    <Text variant='control' align='right' style={styles.row_value}>{value}</Text>
  </View>
)

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, right: 0, bottom: 0, borderWidth: 1 },
  legend: { alignSelf: 'flex-start', marginHorizontal: 9, paddingHorizontal: 6, maxWidth: '94%' },
  content: { paddingHorizontal: 15, paddingTop: 6, paddingBottom: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, paddingVertical: 5 },
  row_label: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%' },
  row_value: { flexGrow: 1, maxWidth: '100%' },
  shrink: { flexShrink: 1 }
})
