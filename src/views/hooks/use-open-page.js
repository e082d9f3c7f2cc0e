// Navigation without history: where Back leads follows from the page, not from the pages visited before it.

import { useCallback, useState } from 'react'
import { useNavigate } from 'react-router-native'

export const useOpenPage = () => {
  // `navigate` is recreated at each location only to resolve relative paths. Ours are absolute, so keeping the first
  // one spares every mounted list row a render during a page transition.
  const current_navigate = useNavigate()
  const [navigate] = useState(() => current_navigate)
  return useCallback((path) => navigate(path, { replace: true }), [navigate])
}
