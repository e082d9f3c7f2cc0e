// The system's text size, as a factor of the default size.

import { Dimensions, PixelRatio } from 'react-native'

export const text_size = {
  get_scale: () => PixelRatio.getFontScale(),
  on_change: (listener) => {
    const subscription = Dimensions.addEventListener('change', () => listener())
    return () => subscription.remove()
  }
}
