// Explains why Capture needs the microphone, and leads to the system settings.

import MicOff from 'lucide-react-native/icons/mic-off'

import { Button } from '#views/components/common/button.jsx'
import { Sheet } from '#views/components/overlay/sheet.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useServices } from '#views/hooks/use-services.js'

const REASON = 'Afterroom listens only while you capture a room, and nothing leaves your phone.'
const MESSAGES = { ios: `${REASON} Importing and the plug-in still work.`, android: `${REASON} Importing still works.` }

export const PermissionSheet = ({ on_dismiss }) => {
  const { os, open_system_settings } = useServices()
  const open_settings = useAction(open_system_settings)
  const message = MESSAGES[os]
  const actions = (
    <>
      <Button label='Not now' on_press={on_dismiss} />
      <Button label='Open Settings' kind='primary' weight={1.6} on_press={open_settings.run} />
    </>
  )
  return <Sheet icon={MicOff} title='Microphone is off' message={message} actions={actions} on_dismiss={on_dismiss} />
}
