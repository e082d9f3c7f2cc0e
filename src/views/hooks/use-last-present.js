// Returns `value`, or its last truthy value once it is gone, so that a view keeps its content while it animates out.

import { useEffect, useRef } from 'react'

export const useLastPresent = (value) => {
  const last_value = useRef(value)
  useEffect(() => {
    if (value) last_value.current = value
  })
  return value || last_value.current
}
