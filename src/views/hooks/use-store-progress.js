// Mirrors the `progress` of a service's store into a shared value, so that it animates without a React render.

import { useEffect } from 'react'
import { useSharedValue } from 'react-native-reanimated'

export const useStoreProgress = (store) => {
  const shared_progress = useSharedValue(store.getState().progress)
  useEffect(() => store.subscribe(({ progress }) => shared_progress.set(progress)), [store, shared_progress])
  return shared_progress
}
