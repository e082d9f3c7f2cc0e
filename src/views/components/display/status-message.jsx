// What the app is doing, under the display that shows its progress.

import { StyleSheet, View } from 'react-native'

import { Text } from '#views/components/common/text.jsx'

export const StatusMessage = ({ title, message, ...props }) => (
  <View accessible style={styles.message} {...props}>
    <Text variant='headline' align='center'>{title}</Text>
    <Text variant='secondary' color='text_secondary' align='center'>{message}</Text>
  </View>
)

const styles = StyleSheet.create({
  message: { gap: 2 }
})
