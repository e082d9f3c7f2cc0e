// Gives native file errors the two codes that callers act on: 'ENOSPC' for a full disk and 'ENOENT' for an absent file.

import { Platform } from 'react-native'
import RNFS from 'react-native-fs'

// react-native-fs spells a Foundation error as 'E', its domain and its number.
const CODES_BY_FOUNDATION_ERROR = {
  ENSCOCOAERRORDOMAIN4: 'ENOENT',
  ENSCOCOAERRORDOMAIN260: 'ENOENT',
  ENSCOCOAERRORDOMAIN640: 'ENOSPC'
}

// File systems keep a reserve, so writes begin to fail before the reported free space reaches zero.
const FULL_DISK_FREE_BYTES = 64 * 1024 * 1024

const get_error_code = (error) => {
  if (/No space left on device/.test(error.message)) return 'ENOSPC'
  if (/No such file or directory/.test(error.message)) return 'ENOENT'
  return CODES_BY_FOUNDATION_ERROR[error.code] ?? error.code
}

const create_file_error = ({ cause, code }) => Object.assign(new Error(cause.message), { cause, code })

export const run_read = async (operation) => {
  try {
    return await operation()
  } catch (error) {
    throw create_file_error({ cause: error, code: get_error_code(error) })
  }
}

// On iOS react-native-fs discards the cause of a failed write or append, so the free space has to tell. Android's
// errors name their cause, and its getFSInfo crashes the app where external storage cannot be examined.
const is_ios_disk_full = async () => Platform.OS === 'ios' && (await RNFS.getFSInfo()).freeSpace < FULL_DISK_FREE_BYTES

export const run_write = async (operation) => {
  try {
    await operation()
  } catch (error) {
    throw create_file_error({ cause: error, code: await is_ios_disk_full() ? 'ENOSPC' : get_error_code(error) })
  }
}
