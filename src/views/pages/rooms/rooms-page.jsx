// Rooms, the home screen: the library, with search, Import and Capture.

import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import Import from 'lucide-react-native/icons/import'
import Menu from 'lucide-react-native/icons/menu'
import Mic from 'lucide-react-native/icons/mic'
import Search from 'lucide-react-native/icons/search'
import { useCallback, useDeferredValue, useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '#views/components/common/button.jsx'
import { IconButton } from '#views/components/common/icon-button.jsx'
import { TextField } from '#views/components/common/text-field.jsx'
import { DeleteDialog } from '#views/components/room/delete-dialog.jsx'
import { RenameDialog } from '#views/components/room/rename-dialog.jsx'
import { useBackButton } from '#views/hooks/use-back-button.js'
import { useOpenPage } from '#views/hooks/use-open-page.js'
import { usePickFiles } from '#views/hooks/use-pick-files.js'
import { useServices } from '#views/hooks/use-services.js'
import { Screen, ScreenTitle } from '#views/layouts/screen.jsx'
import { get_room_path, PATHS } from '#views/paths.js'

import { LibraryNotice } from './library-notice.jsx'
import { RoomList } from './room-list.jsx'

// Fewer rooms fit on one screen.
const MIN_SEARCHABLE_ROOM_COUNT = 10
const DIALOGS = { rename: RenameDialog, delete: DeleteDialog }

const Toolbar = ({ can_search, on_search }) => {
  const open_page = useOpenPage()
  const pick_files = usePickFiles()
  return (
    <>
      <IconButton label='Settings' icon={Menu} on_press={() => open_page(PATHS.settings)} />
      <ScreenTitle>Rooms</ScreenTitle>
      {can_search && <IconButton label='Search' icon={Search} on_press={on_search} />}
      <IconButton label='Import' icon={Import} on_press={pick_files.run} />
    </>
  )
}

const SearchBar = ({ query, on_change, on_close }) => {
  useBackButton(on_close)
  return (
    <>
      <IconButton label='Close search' icon={ChevronLeft} on_press={on_close} />
      <TextField
        label='Search rooms'
        placeholder='Search rooms'
        value={query}
        on_change={on_change}
        autoCapitalize='none'
        autoFocus
        enterKeyHint='search'
        style={styles.search_field}
      />
    </>
  )
}

export const RoomsPage = () => {
  const { room_store } = useServices()
  const { rooms, missing_audio_ids, recovered_count, index_error } = useStore(room_store.store)
  const open_page = useOpenPage()
  // Null while the search bar is closed.
  const [query, set_query] = useState(null)
  const [dialog, set_dialog] = useState(null)
  const list_query = useDeferredValue(query?.trim() ?? '')

  // A search would hide a room that was just saved.
  useEffect(() => room_store.store.subscribe((state, previous_state) => {
    if (state.rooms.length > previous_state.rooms.length) set_query(null)
  }), [room_store])

  const run_row_action = useCallback(({ action, room }) => {
    if (action === 'activate') return open_page(get_room_path(room))
    const RoomDialog = DIALOGS[action]
    set_dialog(<RoomDialog key={room.id} room={room} on_dismiss={() => set_dialog(null)} />)
  }, [open_page])

  const is_searching = query !== null
  const header = is_searching
    ? <SearchBar query={query} on_change={set_query} on_close={() => set_query(null)} />
    : <Toolbar can_search={rooms.length >= MIN_SEARCHABLE_ROOM_COUNT} on_search={() => set_query('')} />
  const open_capture = () => open_page(PATHS.capture)
  const footer = <Button label='Capture' icon={Mic} kind='primary' size='large' on_press={open_capture} />

  return (
    <Screen header={header} footer={!is_searching && footer} overlay={dialog}>
      <LibraryNotice recovered_count={recovered_count} index_error={index_error} />
      <RoomList
        rooms={rooms}
        missing_audio_ids={missing_audio_ids}
        query={list_query}
        has_footer={!is_searching}
        on_action={run_row_action}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  search_field: { flex: 1, borderWidth: 0, backgroundColor: 'transparent' }
})
