// Offers a WAV file to the system share sheet. On Android `path` must be under the cache directory, the only private
// location that react-native-share's FileProvider exposes.

import Share from 'react-native-share'

import { encode_path } from './encode-path.js'

export const share_file = async ({ path }) => {
  await Share.open({ url: `file://${encode_path(path)}`, type: 'audio/x-wav', failOnCancel: false })
}
