// Room Detail: one saved room, with its preview, facts and actions. A starter can only be shared and duplicated.

import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Navigate, useMatch, useParams } from 'react-router-native'
import { useStore } from 'zustand'

import { is_starter } from '#core/rooms/starter-rooms.js'
import { Button } from '#views/components/common/button.jsx'
import { Fieldset } from '#views/components/common/fieldset.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { DeleteDialog } from '#views/components/room/delete-dialog.jsx'
import { RenameDialog } from '#views/components/room/rename-dialog.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useLastPresent } from '#views/hooks/use-last-present.js'
import { useOpenPage } from '#views/hooks/use-open-page.js'
import { useServices } from '#views/hooks/use-services.js'
import { useIsNarrow } from '#views/hooks/use-size-class.js'
import { useIsLargeText } from '#views/hooks/use-theme.js'
import { Page } from '#views/layouts/page.jsx'
import { ScreenContent } from '#views/layouts/screen.jsx'
import { get_room_path, PATHS } from '#views/paths.js'

import { OctaveChart } from './octave-chart.jsx'
import { RoomFacts } from './room-facts.jsx'
import { RoomPreview } from './room-preview.jsx'

const MAX_ONE_LINE_NAME_LENGTH = 24

const RoomHeading = ({ room, on_rename }) => {
  const variant = room.name.length > MAX_ONE_LINE_NAME_LENGTH ? 'heading_small' : 'heading'
  const name = <Text role='heading' variant={variant} numberOfLines={2} style={styles.name}>{room.name}</Text>
  if (is_starter(room)) return name
  return (
    <Touchable aria-label={`Rename ${room.name}`} on_press={on_rename} style={styles.heading}>
      {name}
      <Icon icon={Pencil} size={17} color='text_secondary' />
    </Touchable>
  )
}

const RoomActions = ({ room, is_audio_missing, on_delete }) => {
  const { room_store, share_room } = useServices()
  // False while the page slides out, so that a copy that is finished after Back does not open.
  const is_current_page = useMatch(PATHS.room) !== null
  const [copy, set_copy] = useState(null)
  const is_narrow = useIsNarrow()
  const has_icons = !useIsLargeText() && !is_narrow
  const share = useAction(() => share_room({ id: room.id }))
  const duplicate = useAction(async () => set_copy(await room_store.duplicate_room({ id: room.id })))

  return (
    <>
      {copy && is_current_page && <Navigate replace to={get_room_path(copy)} />}
      <Button
        label='Share' icon={has_icons && Share} kind='primary' size='small'
        is_disabled={is_audio_missing} is_busy={share.is_running} on_press={share.run}
      />
      <Button
        label='Duplicate' icon={has_icons && Copy} size='small' weight={1.25}
        is_disabled={is_audio_missing} is_busy={duplicate.is_running} on_press={duplicate.run}
      />
      {!is_starter(room) && (
        <Button
          label='Delete' icon={has_icons && Trash2} kind='destructive_secondary' size='small' on_press={on_delete}
        />
      )}
    </>
  )
}

export const RoomDetailPage = () => {
  const { room_id } = useParams()
  const { room_store } = useServices()
  const { rooms, missing_audio_ids } = useStore(room_store.store)
  const stored_room = rooms.find(({ id }) => id === room_id)
  const room = useLastPresent(stored_room)
  const open_page = useOpenPage()
  const [dialog, set_dialog] = useState(null)
  const is_audio_missing = missing_audio_ids.includes(room_id)
  const open_dialog = (RoomDialog) => set_dialog(<RoomDialog room={room} on_dismiss={() => set_dialog(null)} />)

  useEffect(() => {
    if (!stored_room) open_page(PATHS.rooms)
  }, [stored_room, open_page])

  const heading = <RoomHeading room={room} on_rename={() => open_dialog(RenameDialog)} />
  const footer =
    <RoomActions room={room} is_audio_missing={is_audio_missing} on_delete={() => open_dialog(DeleteDialog)} />

  return (
    <Page heading={heading} footer={footer} overlay={dialog}>
      <ScreenContent>
        <RoomPreview room={room} is_audio_missing={is_audio_missing} />
        <RoomFacts room={room} />
        <Fieldset title='Decay by frequency'><OctaveChart bands_sec={room.rt60BandsSec} /></Fieldset>
      </ScreenContent>
    </Page>
  )
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: 10 },
  name: { flexShrink: 1 }
})
