// One room of the list. A tap opens it. A user room also offers Rename and Delete, by swipe or as screen reader
// actions. `on_action` receives `{ action: 'activate' | 'rename' | 'delete', room }`.

import Pencil from 'lucide-react-native/icons/pencil'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { memo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { RectButton } from 'react-native-gesture-handler'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { is_starter } from '#core/rooms/starter-rooms.js'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

import { describe_room, RoomSummary } from './room-summary.jsx'

const SWIPE_ACTIONS = [
  { name: 'rename', label: 'Rename', icon: Pencil, fill: 'border', color: 'text' },
  { name: 'delete', label: 'Delete', icon: Trash2, fill: 'error', color: 'on_accent' }
]
const STARTER_ACTIONS = [{ name: 'activate', label: 'Open' }]
const USER_ROOM_ACTIONS = [...STARTER_ACTIONS, ...SWIPE_ACTIONS.map(({ name, label }) => ({ name, label }))]

// Unlike Pressable, gesture-handler's button is cancelled when a swipe begins.
const RowButton = ({ fill, on_press, style, ...props }) => {
  const theme = useTheme()
  return (
    <RectButton
      activeOpacity={1}
      underlayColor={theme.pressed}
      rippleColor={theme.pressed}
      onPress={on_press}
      style={[style, { backgroundColor: theme[fill] }]}
      {...props}
    />
  )
}

const SwipeableRow = ({ on_action, on_swipe_open, children }) => {
  const swipeable = useRef(null)
  const [is_open, set_is_open] = useState(false)

  const render_actions = () => (
    <View aria-hidden={!is_open} style={styles.actions}>
      {SWIPE_ACTIONS.map(({ name, label, icon, fill, color }) => (
        <RowButton
          key={name} accessible accessibilityRole='button' accessibilityLabel={label}
          fill={fill} on_press={() => on_action(name)} style={styles.action}
        >
          <View style={styles.action_content}>
            <Icon icon={icon} size={20} color={color} />
            <Text variant='caption' color={color}>{label}</Text>
          </View>
        </RowButton>
      ))}
    </View>
  )

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={render_actions}
      onSwipeableOpenStartDrag={() => on_swipe_open(swipeable)}
      onSwipeableWillOpen={() => set_is_open(true)}
      onSwipeableWillClose={() => set_is_open(false)}
      containerStyle={styles.fill}
      childrenContainerStyle={styles.fill}
    >
      {children}
    </Swipeable>
  )
}

export const RoomRow = memo(({ room, height, is_audio_missing, on_action, on_swipe_open }) => {
  const theme = useTheme()
  const run_action = (action) => on_action({ action, room })

  // The native button does not forward accessibility actions, so the view around it is the accessible element.
  const row_button = (
    <View
      accessible
      role='link'
      aria-label={describe_room({ room, is_audio_missing })}
      accessibilityActions={is_starter(room) ? STARTER_ACTIONS : USER_ROOM_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => run_action(nativeEvent.actionName)}
      style={styles.fill}
    >
      <RowButton
        accessible={false} importantForAccessibility='no'
        fill='background' on_press={() => run_action('activate')} style={styles.fill}
      >
        <RoomSummary room={room} is_audio_missing={is_audio_missing} />
      </RowButton>
    </View>
  )

  return (
    <View style={[styles.row, { height, borderColor: theme.divider }]}>
      {is_starter(room)
        ? row_button
        : <SwipeableRow on_action={run_action} on_swipe_open={on_swipe_open}>{row_button}</SwipeableRow>}
    </View>
  )
})

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { borderBottomWidth: 1 },
  actions: { flexDirection: 'row' },
  action: { width: 80 },
  action_content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 }
})
