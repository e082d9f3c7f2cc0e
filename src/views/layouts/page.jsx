// A screen above Rooms. Its header button, Android's back button, the iOS edge swipe and VoiceOver's escape gesture
// all do the same: open `parent_path`, or call `on_close` on a page that has work to stop or discard.

import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { IconButton } from '#views/components/common/icon-button.jsx'
import { useBackButton } from '#views/hooks/use-back-button.js'
import { useOpenPage } from '#views/hooks/use-open-page.js'
import { GEOMETRY_TIMING } from '#views/hooks/use-presence.js'
import { PATHS } from '#views/paths.js'

import { Screen, ScreenTitle } from './screen.jsx'
import { useBackSwipe } from './use-back-swipe.js'

const ENTRY_OFFSET = 48

// A short slide of the page's own, which is all that moves when one page replaces another.
const useEntryStyle = () => {
  const offset = useSharedValue(ENTRY_OFFSET)
  useEffect(() => offset.set(withTiming(0, GEOMETRY_TIMING)), [offset])
  return useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
}

export const Page = ({ title, heading, parent_path = PATHS.rooms, on_close, footer, overlay, children }) => {
  const open_page = useOpenPage()
  const is_modal = Boolean(on_close)
  const go_back = () => is_modal ? on_close() : open_page(parent_path)
  const back_swipe = useBackSwipe({ is_modal, on_back: go_back })
  const entry_style = useEntryStyle()
  useBackButton(go_back)
  useEffect(() => Keyboard.dismiss(), [])

  const header = (
    <>
      <IconButton label={is_modal ? 'Close' : 'Back'} icon={is_modal ? X : ChevronLeft} on_press={go_back} />
      {heading ?? <ScreenTitle>{title}</ScreenTitle>}
    </>
  )

  return (
    <GestureDetector gesture={back_swipe} touchAction='pan-y'>
      <Animated.View onAccessibilityEscape={go_back} style={[styles.page, entry_style]}>
        <Screen header={header} footer={footer} overlay={overlay}>{children}</Screen>
      </Animated.View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 }
})
