// What a list row shows of a room: thumbnail, name, source, channels and RT60.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'

import { MARGIN } from '#styles/metrics.js'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { DecayThumbnail } from '#views/components/room/decay-thumbnail.jsx'
import { useIsNarrow } from '#views/hooks/use-size-class.js'
import { useIsLargeText } from '#views/hooks/use-theme.js'
import { describe_rt60, format_channels, format_rt60, SOURCES } from '#views/room-labels.js'

const MISSING_AUDIO = { icon: TriangleAlert, text: 'Audio missing', color: 'error' }

const get_detail = ({ room, is_audio_missing }) => {
  if (is_audio_missing) return MISSING_AUDIO
  const { icon, label } = SOURCES[room.source]
  return { icon, text: `${label} · ${format_channels(room.channels)}`, color: 'text_secondary' }
}

export const describe_room = ({ room, is_audio_missing }) =>
  [room.name, ...get_detail({ room, is_audio_missing }).text.split(' · '), describe_rt60(room.rt60Sec)].join(', ')

export const RoomSummary = ({ room, is_audio_missing }) => {
  const is_large_text = useIsLargeText()
  const is_narrow = useIsNarrow()
  const { icon, text, color } = get_detail({ room, is_audio_missing })
  const rt60 = (
    <View style={styles.rt60}>
      <Text variant={is_narrow || is_large_text ? 'readout_small' : 'readout'}>{format_rt60(room.rt60Sec)}</Text>
      <Text variant='caption' color='text_secondary'>s</Text>
    </View>
  )

  return (
    <View style={[styles.summary, is_narrow && styles.narrow_summary]}>
      <View style={styles.thumbnail}>
        <DecayThumbnail room={room} />
        {is_large_text && rt60}
      </View>
      <View style={styles.labels}>
        <Text variant='row_title' numberOfLines={is_large_text ? 2 : 1} align='left'>{room.name}</Text>
        <View style={styles.detail}>
          <Icon icon={icon} size={15} color={color} />
          <Text variant='row_detail' color={color} numberOfLines={1} style={styles.labels}>{text}</Text>
        </View>
      </View>
      {!is_large_text && rt60}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: MARGIN },
  narrow_summary: { gap: 10 },
  thumbnail: { alignItems: 'center', gap: 6 },
  labels: { flex: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  rt60: { flexDirection: 'row', alignItems: 'baseline', gap: 3 }
})
