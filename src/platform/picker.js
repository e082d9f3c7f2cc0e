// Files from outside the app: those chosen in the system picker and those that other apps open with Afterroom. Both
// are read where they are, so the cost of an import does not grow with the size of the file.

import { errorCodes, isKnownType, pick, releaseSecureAccess } from '@react-native-documents/picker'
import { Platform } from 'react-native'

import { device_module } from './device-module.js'

// An .sdir file is an AIFF file saved by Logic's Space Designer.
const EXTENSIONS = ['wav', 'aif', 'aiff', 'aifc', 'sdir']

// Providers disagree on these types, and report an extension they do not know, such as .sdir, as an octet stream.
const ANDROID_MIME_TYPES = [
  'audio/wav', 'audio/x-wav', 'audio/wave', 'audio/vnd.wave', 'audio/aiff', 'audio/x-aiff', 'application/octet-stream'
]

// IN_PROGRESS is a second tap on Import while the picker is still opening.
const NOTHING_PICKED_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS]

// iOS is asked for each identifier because an installed app may declare its own for an extension.
const get_file_types = () => Platform.OS === 'ios'
  ? EXTENSIONS.map((value) => isKnownType({ kind: 'extension', value }).UTType).filter(Boolean)
  : ANDROID_MIME_TYPES

const create_picked_file = ({ uri, name }) => ({
  name: name ?? 'Imported room',
  open: async () => ({ path: await device_module.openDocument(uri) }),
  // Each call ignores a URI that it holds nothing for.
  release: async () => {
    await device_module.closeDocument(uri)
    await releaseSecureAccess([uri])
  }
})

const pick_audio_files = async () => {
  try {
    // The default mode, 'import', would copy every file whole before returning.
    const documents = await pick({ mode: 'open', allowMultiSelection: true, type: get_file_types() })
    return documents.map(create_picked_file)
  } catch (error) {
    if (NOTHING_PICKED_CODES.includes(error.code)) return []
    throw error
  }
}

// The device module queues opened files until they are taken, so one that launched the app is delivered too.
const on_files_opened = (listener) => {
  const deliver_files = async () => {
    const documents = await device_module.takeReceivedDocuments()
    if (documents.length > 0) listener(documents.map(create_picked_file))
  }

  const subscription = device_module.addListener('onDocumentsReceived', deliver_files)
  deliver_files()
  return () => subscription.remove()
}

export const picker = { pick_audio_files, on_files_opened }
