// The outcome of one file in an import of several.

import Check from 'lucide-react-native/icons/check'
import CopyCheck from 'lucide-react-native/icons/copy-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { WARNINGS } from '#core/rooms/warnings.js'
import { MARGIN } from '#styles/metrics.js'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { format_channels, format_rt60 } from '#views/room-labels.js'

const describe_result = ({ outcome, file_name, room, warnings, error }) => {
  if (outcome === 'failed') return { icon: TriangleAlert, color: 'error', title: file_name, detail: error.detail }
  if (outcome === 'skipped') {
    return { icon: CopyCheck, color: 'text_secondary', title: file_name, detail: `Already saved as “${room.name}”` }
  }
  const remark = warnings.includes(WARNINGS.truncated) ? 'Shortened to 20 s' : format_channels(room.channels)
  const detail = `RT60 ${format_rt60(room.rt60Sec)} s · ${remark}`
  return { icon: Check, color: 'success', title: room.name, detail }
}

export const ImportResultRow = memo(({ result }) => {
  const theme = useTheme()
  const { icon, color, title, detail } = describe_result(result)
  return (
    <View accessible style={[styles.row, { borderColor: theme.divider }]}>
      <Icon icon={icon} size={20} color={color} />
      <View style={styles.labels}>
        <Text variant='body_strong' numberOfLines={2} align='left'>{title}</Text>
        {result.error && <Text variant='secondary' color='error'>{result.error.message}</Text>}
        <Text variant='secondary' color='text_secondary'>{detail}</Text>
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: MARGIN,
    paddingVertical: 11,
    borderBottomWidth: 1
  },
  labels: { flex: 1 }
})
