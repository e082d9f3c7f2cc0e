// Reports what the room store did or failed to do in the background, until the user dismisses it.

import { useState } from 'react'
import { View } from 'react-native'

import { CONTENT_COLUMN } from '#styles/metrics.js'
import { Notice } from '#views/components/common/notice.jsx'

const get_message = ({ recovered_count, index_error }) => {
  if (recovered_count === 1) return 'A room lost its details, but its sound is safe. Look for “Recovered room”.'
  if (recovered_count > 1) {
    return `${recovered_count} rooms lost their details, but their sound is safe. Look for “Recovered room”.`
  }
  return index_error && `${index_error.message}. ${index_error.detail}`
}

export const LibraryNotice = ({ recovered_count, index_error }) => {
  const [dismissed_message, set_dismissed_message] = useState(null)
  const message = get_message({ recovered_count, index_error })
  if (!message || message === dismissed_message) return null
  return (
    <View style={CONTENT_COLUMN}>
      <Notice message={message} on_dismiss={() => set_dismissed_message(message)} />
    </View>
  )
}
