// Measures a view for drawings that need its size in points. The size is zero until the first layout.

import { useState } from 'react'

export const useLayoutSize = () => {
  const [size, set_size] = useState({ width: 0, height: 0 })
  const on_layout = ({ nativeEvent: { layout } }) => set_size({ width: layout.width, height: layout.height })
  return { ...size, on_layout }
}
