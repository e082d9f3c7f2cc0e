// Asks before an action that cannot be undone. A failure of `on_confirm` is shown above the dialog.

import { Button } from '#views/components/common/button.jsx'
import { useAction } from '#views/hooks/use-action.js'

import { Dialog } from './dialog.jsx'

export const ConfirmDialog = ({ title, message, confirm_label, on_confirm, on_dismiss }) => {
  const confirm = useAction(on_confirm)
  const actions = (
    <>
      <Button label='Cancel' on_press={on_dismiss} />
      <Button label={confirm_label} kind='destructive' is_busy={confirm.is_running} on_press={confirm.run} />
    </>
  )
  return <Dialog title={title} message={message} actions={actions} on_dismiss={on_dismiss} />
}
