// The role tokens of the enclosing surface (a page or a display), and the system text size.

import { createContext, useContext } from 'react'

// From this scale on, side-by-side controls no longer fit a phone's width and are stacked.
const LARGE_TEXT_SCALE = 1.3

export const ThemeContext = createContext(null)
export const TextScaleContext = createContext(1)

export const useTheme = () => useContext(ThemeContext)
export const useTextScale = () => useContext(TextScaleContext)
export const useIsLargeText = () => useTextScale() >= LARGE_TEXT_SCALE
