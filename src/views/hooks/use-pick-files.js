// The action that opens the system file picker and imports the chosen files.

import { useAction } from './use-action.js'
import { useServices } from './use-services.js'

export const usePickFiles = () => {
  const { picker, importer } = useServices()
  return useAction(async () => {
    const picked_files = await picker.pick_audio_files()
    if (picked_files.length > 0) importer.import_files(picked_files)
  })
}
