// The ruled heading of a list section, with an optional count.

import { StyleSheet, View } from 'react-native'

import { useTheme } from '#views/hooks/use-theme.js'

import { Text } from './text.jsx'

export const SectionHeader = ({ title, count, style }) => {
  const theme = useTheme()
  return (
    <View accessible role='heading' style={[styles.header, style]}>
      <Text variant='label' color='text_secondary'>{title}</Text>
      <View style={[styles.rule, { backgroundColor: theme.border }]} />
      {count !== undefined && <Text variant='label' color='text_secondary'>{count}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  rule: { flex: 1, height: 1 }
})
