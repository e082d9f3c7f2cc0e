// True for the length of a double tap after `content_key` changes. A page, dialog or button that appears under the
// finger takes no touches meanwhile, so the second tap cannot press a control that the user has not seen.

import { useEffect, useState } from 'react'

// Longer than Android's double tap timeout (300 ms) and than the exit of a page or dialog.
export const DOUBLE_TAP_MS = 350

export const useDoubleTapGuard = (content_key) => {
  const [unguarded_key, set_unguarded_key] = useState(content_key)
  const is_guarded = content_key !== unguarded_key

  useEffect(() => {
    if (!is_guarded) return
    const timer = setTimeout(() => set_unguarded_key(content_key), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [is_guarded, content_key])

  return is_guarded
}
