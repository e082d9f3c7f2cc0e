// Continues the native launch screen while the library opens.

import { StyleSheet, View } from 'react-native'

import { AppMark } from '#views/components/common/app-mark.jsx'
import { Text } from '#views/components/common/text.jsx'

// The size of the mark on the native launch screens.
const MARK_SIZE = 96

export const LaunchPage = () => (
  <View accessible role='progressbar' aria-label='Opening Afterroom' style={styles.page}>
    <View style={styles.half} />
    <AppMark size={MARK_SIZE} />
    <View style={styles.half}><Text variant='wordmark'>Afterroom</Text></View>
  </View>
)

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', gap: 16 },
  half: { flex: 1 }
})
