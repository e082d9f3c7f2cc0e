// A centred title and explanation that fills the space where content would be.

import { StyleSheet, View } from 'react-native'

import { MARGIN } from '#styles/metrics.js'

import { Text } from './text.jsx'

export const EmptyMessage = ({ title, message, children }) => (
  <View style={styles.container}>
    <Text role='heading' variant='headline' align='center'>{title}</Text>
    <Text variant='secondary' color='text_secondary' align='center'>{message}</Text>
    {children && <View style={styles.accessory}>{children}</View>}
  </View>
)

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 10, paddingHorizontal: MARGIN, paddingVertical: 24 },
  accessory: { alignItems: 'center', paddingTop: 14 }
})
