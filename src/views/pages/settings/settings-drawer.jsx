// The drawer that holds Settings beside Rooms. It is open at every path under /settings, and a swipe or a tap on the
// scrim changes the path to match.

import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import DrawerLayout, { DrawerType } from 'react-native-gesture-handler/ReanimatedDrawerLayout'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useLocation } from 'react-router-native'

import { MARGIN, TOUCH_TARGET } from '#styles/metrics.js'
import { useBackButton } from '#views/hooks/use-back-button.js'
import { useOpenPage } from '#views/hooks/use-open-page.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { PATHS } from '#views/paths.js'

import { SettingsPanel } from './settings-panel.jsx'

const MAX_DRAWER_WIDTH = 328
// Any movement within the edge starts the drawer's gesture, so the edge must end before the Settings button's icon.
const EDGE_WIDTH = MARGIN

export const SettingsDrawer = ({ children }) => {
  const theme = useTheme()
  const { width } = useSafeAreaFrame()
  const { pathname } = useLocation()
  const open_page = useOpenPage()
  const drawer = useRef(null)
  const is_open = pathname.startsWith(PATHS.settings)
  const close_drawer = () => open_page(PATHS.rooms)
  useBackButton(is_open && close_drawer)

  useEffect(() => {
    if (is_open) drawer.current.openDrawer()
    else drawer.current.closeDrawer()
  }, [is_open])

  const render_panel = () => (
    <View aria-hidden={!is_open} collapsable={false} onAccessibilityEscape={close_drawer} style={styles.fill}>
      <SettingsPanel on_close={close_drawer} />
    </View>
  )

  return (
    <DrawerLayout
      ref={drawer}
      drawerType={DrawerType.FRONT}
      drawerWidth={Math.min(MAX_DRAWER_WIDTH, width - TOUCH_TARGET)}
      edgeWidth={EDGE_WIDTH}
      drawerBackgroundColor={theme.background}
      overlayColor={theme.scrim}
      renderNavigationView={render_panel}
      onDrawerOpen={() => pathname === PATHS.rooms && open_page(PATHS.settings)}
      onDrawerClose={() => pathname === PATHS.settings && close_drawer()}
    >
      <View aria-hidden={is_open} collapsable={false} style={styles.fill}>{children}</View>
    </DrawerLayout>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
