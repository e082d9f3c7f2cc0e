// Whether a layout has less room than on the phones that it is drawn for.

import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { useIsLargeText } from './use-theme.js'

const MIN_REGULAR_WIDTH = 360
const MIN_REGULAR_HEIGHT = 700

export const useIsNarrow = () => useSafeAreaFrame().width < MIN_REGULAR_WIDTH

// Displays shrink in a low window, and when large text takes their space.
export const useIsCompact = () => {
  const { height } = useSafeAreaFrame()
  return useIsLargeText() || height < MIN_REGULAR_HEIGHT
}
