// Provides `useShowError`: one dialog, above every page, for an action that failed.

import { useCallback, useState } from 'react'
import { Keyboard } from 'react-native'

import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/overlay/dialog.jsx'
import { OverlayHost } from '#views/components/overlay/overlay-host.jsx'
import { describe_error } from '#views/describe-error.js'
import { ShowErrorContext } from '#views/hooks/use-action.js'

export const ErrorDialogProvider = ({ children }) => {
  const [description, set_description] = useState(null)
  const dismiss_error = () => set_description(null)
  const show_error = useCallback((error) => {
    Keyboard.dismiss()
    set_description(describe_error(error))
  }, [])

  const dialog = description && (
    <Dialog
      title={description.message}
      message={description.detail}
      actions={<Button label='OK' kind='primary' on_press={dismiss_error} />}
      on_dismiss={dismiss_error}
    />
  )

  return (
    <ShowErrorContext value={show_error}>
      <OverlayHost overlay={dialog}>{children}</OverlayHost>
    </ShowErrorContext>
  )
}
