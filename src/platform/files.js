// The file system, over react-native-fs and the device module. Paths under the assets directory can be listed, read
// and copied; the path of a picked file supports get_file_info and read_range.

import { Platform } from 'react-native'
import RNFS from 'react-native-fs'

import { encode_base64 } from './base64.js'
import { device_module } from './device-module.js'
import { encode_path } from './encode-path.js'
import { run_read, run_write } from './file-errors.js'

// Android's assets are entries of the APK and have no path of their own. Files.kt recognises the same prefix.
const APK_ASSETS_DIRECTORY = '/android_asset'

const is_apk_asset = (path) => path.startsWith(`${APK_ASSETS_DIRECTORY}/`)

const get_asset_name = (path) => path.slice(APK_ASSETS_DIRECTORY.length + 1)

// On Android react-native-fs parses a path as a URI whenever it opens a stream, and takes it literally otherwise.
const get_stream_path = (path) => Platform.OS === 'android' ? encode_path(path) : path

const get_directories = async () => {
  const is_ios = Platform.OS === 'ios'
  return {
    shared: is_ios ? await RNFS.pathForGroup(await device_module.getAppGroup()) : RNFS.DocumentDirectoryPath,
    private: RNFS.DocumentDirectoryPath,
    cache: RNFS.CachesDirectoryPath,
    assets: is_ios ? `${RNFS.MainBundlePath}/assets` : APK_ASSETS_DIRECTORY
  }
}

const list_directory = async ({ path }) => JSON.parse(await run_read(() => device_module.listDirectory(path)))

const get_file_info = ({ path }) => run_read(() => device_module.getFileInfo(path))

const make_directory = ({ path }) => run_write(() => RNFS.mkdir(path))

const read_text = ({ path }) => run_read(() =>
  is_apk_asset(path) ? RNFS.readFileAssets(get_asset_name(path), 'utf8') : RNFS.readFile(get_stream_path(path), 'utf8')
)

const read_range = ({ path, offset, byte_count }) => run_read(() => device_module.readRange(path, offset, byte_count))

const write_text = ({ path, text }) => run_write(() => RNFS.writeFile(get_stream_path(path), text, 'utf8'))

const write_bytes = ({ path, bytes }) =>
  run_write(() => RNFS.writeFile(get_stream_path(path), encode_base64(bytes), 'base64'))

const append_bytes = ({ path, bytes }) =>
  run_write(() => RNFS.appendFile(get_stream_path(path), encode_base64(bytes), 'base64'))

const remove = ({ path }) => run_write(async () => {
  if (await RNFS.exists(path)) await RNFS.unlink(path)
})

const copy_file = async ({ source_path, destination_path }) => {
  // iOS refuses to copy over an existing file.
  await remove({ path: destination_path })
  await run_write(() => is_apk_asset(source_path)
    ? RNFS.copyFileAssets(get_asset_name(source_path), get_stream_path(destination_path))
    : RNFS.copyFile(get_stream_path(source_path), get_stream_path(destination_path))
  )
}

const replace_file = ({ source_path, destination_path }) =>
  run_write(() => device_module.replaceFile(source_path, destination_path))

const hash_file = ({ path }) => run_read(() => RNFS.hash(path, 'sha256'))

export const files = {
  get_directories,
  list_directory,
  get_file_info,
  make_directory,
  read_text,
  read_range,
  write_text,
  write_bytes,
  append_bytes,
  remove,
  copy_file,
  replace_file,
  hash_file
}
