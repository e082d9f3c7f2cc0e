// Applies the appearance settings and the system text size to everything below, and to the system's own views.

import { useEffect, useMemo, useSyncExternalStore } from 'react'
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native'
import { createStore, useStore } from 'zustand'

import { DEFAULT_SETTINGS } from '#core/settings/settings-store.js'
import { create_theme } from '#styles/theme.js'
import { TextScaleContext, ThemeContext } from '#views/hooks/use-theme.js'

// Applies when the launch failed before the settings could be read.
const DEFAULT_SETTINGS_STORE = { store: createStore(() => DEFAULT_SETTINGS) }

export const ThemeProvider = ({ settings_store = DEFAULT_SETTINGS_STORE, platform, children }) => {
  const { text_size, set_native_theme } = platform
  const { theme: theme_setting, accent } = useStore(settings_store.store)
  const system_scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const color_scheme = theme_setting === 'system' ? system_scheme : theme_setting
  const theme = useMemo(() => create_theme({ color_scheme, accent }), [color_scheme, accent])
  const text_scale = useSyncExternalStore(text_size.on_change, text_size.get_scale)
  useEffect(() => set_native_theme(theme_setting), [set_native_theme, theme_setting])

  return (
    <ThemeContext value={theme}>
      <TextScaleContext value={text_scale}>
        <StatusBar barStyle={color_scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <View style={[styles.root, { backgroundColor: theme.background }]}>{children}</View>
      </TextScaleContext>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' }
})
