// Explains why Capture needs the microphone, and leads to the system settings.

import MicOff from 'lucide-react-native/icons/mic-off'

import { Button } from '#views/components/common/button.jsx'
import { Sheet } from '#views/components/overlay/sheet.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useServices } from '#views/hooks/use-services.js'

const MESSAGE = 'Afterroom listens only while you capture a room, and nothing leaves your phone. ' +
  'Importing and the plug-in still work.'

export const PermissionSheet = ({ on_dismiss }) => {
  const open_settings = useAction(useServices().open_system_settings)
  const actions = (
    <>
      <Button label='Not now' on_press={on_dismiss} />
      <Button label='Open Settings' kind='primary' weight={1.6} on_press={open_settings.run} />
    </>
  )
  return <Sheet icon={MicOff} title='Microphone is off' message={MESSAGE} actions={actions} on_dismiss={on_dismiss} />
}
