// Confirms and deletes a saved room.

import { ConfirmDialog } from '#views/components/overlay/confirm-dialog.jsx'
import { useServices } from '#views/hooks/use-services.js'

export const DeleteDialog = ({ room, on_dismiss }) => {
  const { room_store } = useServices()
  const delete_room = async () => {
    await room_store.delete_room({ id: room.id })
    on_dismiss()
  }

  return (
    <ConfirmDialog
      title={`Delete “${room.name}”?`}
      message='This can’t be undone. Projects that already use it keep their own copy.'
      confirm_label='Delete'
      on_confirm={delete_room}
      on_dismiss={on_dismiss}
    />
  )
}
