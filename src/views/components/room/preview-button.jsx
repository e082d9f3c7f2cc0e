// Plays and stops the guitar loop through a room. Playback ends, and Mix and Length reset, when it unmounts.

import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import { useEffect } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { TOUCH_TARGET } from '#styles/metrics.js'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useServices } from '#views/hooks/use-services.js'
import { useIsNarrow } from '#views/hooks/use-size-class.js'
import { useTheme } from '#views/hooks/use-theme.js'

const STATUSES = {
  stopped: { icon: Play, label: 'Preview', message: 'Preview', detail: 'Hear a guitar in this room' },
  loading: { icon: null, label: 'Cancel preview', message: 'Loading', detail: 'Getting the room ready' },
  playing: { icon: Square, label: 'Stop preview', message: 'Playing', detail: 'Guitar through this room' }
}

// The narrow layout keeps the detail on one line, so that the controls below do not move when playback starts.
const REGULAR = { diameter: 52, gap: 14 }
const NARROW = { diameter: TOUCH_TARGET, gap: 10 }

export const PreviewButton = ({ metadata, read_channels }) => {
  const theme = useTheme()
  const { diameter, gap } = useIsNarrow() ? NARROW : REGULAR
  const { preview_player } = useServices()
  const status = useStore(preview_player.store, (state) => state.status)
  const error = useStore(preview_player.store, (state) => state.error)
  const { icon, label } = STATUSES[status]
  const { message, detail } = error ?? STATUSES[status]
  const toggle_playback = () =>
    status === 'stopped' ? preview_player.play({ metadata, read_channels }) : preview_player.stop()

  useAnnouncement(error?.message)
  useEffect(() => () => { preview_player.reset() }, [preview_player])

  return (
    <Touchable
      aria-label={label} aria-busy={status === 'loading'} on_press={toggle_playback} style={[styles.row, { gap }]}
    >
      <View style={[styles.circle, { width: diameter, borderRadius: diameter / 2, borderColor: theme.accent }]}>
        {icon ? <Icon icon={icon} size={19} color='accent' is_filled /> : <ActivityIndicator color={theme.accent} />}
      </View>
      <View style={styles.labels}>
        <Text variant='body_strong' color={error ? 'error' : 'text'}>{message}</Text>
        <Text variant='secondary' color='text_secondary'>{detail}</Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  circle: { aspectRatio: 1, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
  labels: { flex: 1 }
})
