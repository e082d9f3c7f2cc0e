// Edits a saved room's name.

import { useState } from 'react'
import { Keyboard } from 'react-native'

import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/overlay/dialog.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useServices } from '#views/hooks/use-services.js'

import { is_name_empty, NameField } from './name-field.jsx'

export const RenameDialog = ({ room, on_dismiss }) => {
  const { room_store } = useServices()
  const [name, set_name] = useState(room.name)

  const close_dialog = () => {
    Keyboard.dismiss()
    on_dismiss()
  }
  const rename = useAction(async () => {
    await room_store.rename_room({ id: room.id, name })
    close_dialog()
  })
  // A stray tap outside the dialog must not throw a typed name away; Cancel does.
  const dismiss_unless_edited = () => name === room.name ? close_dialog() : Keyboard.dismiss()

  const actions = (
    <>
      <Button label='Cancel' on_press={close_dialog} />
      <Button label='Save' kind='primary' is_disabled={is_name_empty(name)} on_press={rename.run} />
    </>
  )

  return (
    <Dialog title='Rename room' actions={actions} on_dismiss={dismiss_unless_edited}>
      <NameField name={name} on_change={set_name} on_submit={rename.run} autoFocus />
    </Dialog>
  )
}
