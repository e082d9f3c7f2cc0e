// An inline message: a warning, or plain information. With `on_dismiss` it gets a close button.

import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '#views/hooks/use-theme.js'

import { Icon } from './icon.jsx'
import { IconButton } from './icon-button.jsx'
import { Text } from './text.jsx'

const KINDS = {
  warning: { icon: TriangleAlert, color: 'warning', fill: 'warning_background' },
  information: { icon: Info, color: 'text_secondary', fill: 'surface_secondary' }
}

export const Notice = ({ kind = 'warning', message, on_dismiss }) => {
  const theme = useTheme()
  const { icon, color, fill } = KINDS[kind]
  return (
    <View style={[styles.notice, { backgroundColor: theme[fill] }]}>
      <View style={styles.content}>
        <Icon icon={icon} size={18} color={color} />
        <Text variant='secondary' color={color} style={styles.message}>{message}</Text>
      </View>
      {on_dismiss && <IconButton label='Dismiss' icon={X} size={18} color={color} on_press={on_dismiss} />}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', gap: 10, paddingHorizontal: 12, paddingVertical: 10 },
  message: { flex: 1 }
})
