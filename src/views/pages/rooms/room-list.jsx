// The virtualised list of rooms that match `query`, with its two empty states.

import ArrowDown from 'lucide-react-native/icons/arrow-down'
import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react'
import { FlatList, Keyboard, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { search_rooms } from '#core/rooms/room-names.js'
import { is_starter } from '#core/rooms/starter-rooms.js'
import { CONTENT_COLUMN, MARGIN } from '#styles/metrics.js'
import { EmptyMessage } from '#views/components/common/empty-message.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { SectionHeader } from '#views/components/common/section-header.jsx'
import { useIsLargeText, useTextScale } from '#views/hooks/use-theme.js'

import { create_list_items } from './list-items.js'
import { RoomRow } from './room-row.jsx'

// Rows stay mounted for this many screen heights, centred on the visible one.
const WINDOW_SIZE = 5
const INITIAL_ITEM_COUNT = 14

const FIRST_ROOM_MESSAGE = (
  <EmptyMessage
    title='Capture your first room'
    message={'A stairwell, a bathroom, a car park.\nIt takes about ten seconds.'}
  >
    <Icon icon={ArrowDown} size={30} color='accent' />
  </EmptyMessage>
)

const get_empty_message = ({ rooms, items, query }) => {
  if (query === '') return rooms.every(is_starter) ? FIRST_ROOM_MESSAGE : null
  if (items.length > 0) return null
  return <EmptyMessage title='No rooms found' message={`No name matches “${query}”.\nTry another word.`} />
}

const get_item_layout = (items, index) => ({ length: items[index].length, offset: items[index].offset, index })

// Brings the newest room into view whenever the library has grown, as soon as no search filters the list.
const useScrollToNewRoom = ({ list, items, room_count, is_filtered }) => {
  const previous_room_count = useRef(room_count)
  const scroll_to_newest = useEffectEvent(() => {
    const index = items.findIndex(({ room }) => room && !is_starter(room))
    if (index !== -1) list.current.scrollToIndex({ index, viewPosition: 0.75, animated: false })
  })

  useEffect(() => {
    if (is_filtered) return
    if (room_count > previous_room_count.current) scroll_to_newest()
    previous_room_count.current = room_count
  }, [room_count, is_filtered])
}

// Tracks the row that is swiped open, and closes it when another one is swiped.
const useSingleOpenRow = () => {
  const open_swipeable = useRef(null)
  const close_open_row = useCallback(() => open_swipeable.current?.current?.close(), [])
  const on_swipe_open = useCallback((swipeable) => {
    if (open_swipeable.current !== swipeable) close_open_row()
    open_swipeable.current = swipeable
  }, [close_open_row])
  return { close_open_row, on_swipe_open }
}

export const RoomList = ({ rooms, missing_audio_ids, query, has_footer, on_action }) => {
  const insets = useSafeAreaInsets()
  const list = useRef(null)
  const text_scale = useTextScale()
  const is_large_text = useIsLargeText()
  const { close_open_row, on_swipe_open } = useSingleOpenRow()
  const is_filtered = query !== ''
  const items = useMemo(() => {
    const matching_rooms = search_rooms({ rooms, query })
    return create_list_items({ rooms: matching_rooms, is_filtered, text_scale, is_large_text })
  }, [rooms, query, is_filtered, text_scale, is_large_text])
  useScrollToNewRoom({ list, items, room_count: rooms.length, is_filtered })

  useEffect(() => {
    if (query !== '') list.current.scrollToOffset({ offset: 0, animated: false })
  }, [query])

  const run_row_action = useCallback((row_action) => {
    close_open_row()
    on_action(row_action)
  }, [close_open_row, on_action])

  const begin_scroll = () => {
    close_open_row()
    Keyboard.dismiss()
  }

  const render_item = ({ item: { room, title, count, length } }) => {
    if (!room) return <SectionHeader title={title} count={count} style={[styles.header, { height: length }]} />
    return (
      <RoomRow
        room={room}
        height={length}
        is_audio_missing={missing_audio_ids.includes(room.id)}
        on_action={run_row_action}
        on_swipe_open={on_swipe_open}
      />
    )
  }

  return (
    <FlatList
      ref={list}
      data={items}
      renderItem={render_item}
      getItemLayout={get_item_layout}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={WINDOW_SIZE}
      onScrollBeginDrag={begin_scroll}
      keyboardShouldPersistTaps='handled'
      ListFooterComponent={get_empty_message({ rooms, items, query })}
      ListFooterComponentStyle={styles.empty_message}
      contentContainerStyle={[styles.content, !has_footer && { paddingBottom: insets.bottom }]}
    />
  )
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1 },
  header: { paddingHorizontal: MARGIN, paddingTop: 12 },
  empty_message: { flexGrow: 1 }
})
