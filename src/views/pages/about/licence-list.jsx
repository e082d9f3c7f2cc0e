// The third-party software and fonts in the app. A row expands to its licence.

import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

// Written by `npm run assets:licences`.
import LICENCES from './licences.json'

const LicenceRow = ({ name, licence, text }) => {
  const theme = useTheme()
  const [is_expanded, set_is_expanded] = useState(false)
  return (
    <View style={[styles.row, { borderColor: theme.divider }]}>
      <Touchable aria-expanded={is_expanded} on_press={() => set_is_expanded(!is_expanded)} style={styles.summary}>
        <Text variant='secondary' style={styles.name}>{name}</Text>
        <Text variant='caption' color='text_secondary'>{licence}</Text>
        <Icon icon={is_expanded ? ChevronUp : ChevronDown} size={16} color='text_secondary' />
      </Touchable>
      {is_expanded && <Text variant='secondary' color='text_secondary' style={styles.text}>{text}</Text>}
    </View>
  )
}

export const LicenceList = () => <View>{LICENCES.map((entry) => <LicenceRow key={entry.name} {...entry} />)}</View>

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 8 },
  name: { flex: 1 },
  text: { paddingBottom: 14 }
})
