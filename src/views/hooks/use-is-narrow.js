// Whether the window is narrower than the phones that the layouts are drawn for.

import { useSafeAreaFrame } from 'react-native-safe-area-context'

const MIN_REGULAR_WIDTH = 360

export const useIsNarrow = () => useSafeAreaFrame().width < MIN_REGULAR_WIDTH
