// The root route: Rooms, the matched page above it, and the navigation that follows from the services' state.

import { Fragment, useEffect } from 'react'
import { useLocation, useOutlet } from 'react-router-native'
import { useStore } from 'zustand'

import { useOpenPage } from '#views/hooks/use-open-page.js'
import { useServices } from '#views/hooks/use-services.js'
import { RoomsPage } from '#views/pages/rooms/rooms-page.jsx'
import { SettingsDrawer } from '#views/pages/settings/settings-drawer.jsx'
import { PATHS } from '#views/paths.js'

import { PageStack } from './page-stack.jsx'

// A draft opens Review whether it was captured, imported or restored at launch. An import opens its page whether the
// files were picked or sent by another app, but never above a draft. Both wait for a running capture to end.
const useRequiredPath = () => {
  const { capture_session, review_store, importer } = useServices()
  const is_capturing = useStore(capture_session.store, ({ capture_phase }) => capture_phase !== null)
  const has_draft = useStore(review_store.store, ({ draft }) => draft !== null)
  const has_import = useStore(importer.store, ({ status }) => status !== 'idle' && status !== 'review')
  if (is_capturing) return null
  if (has_draft) return PATHS.review
  return has_import ? PATHS.import : null
}

export const RootLayout = () => {
  const { pathname } = useLocation()
  const outlet = useOutlet()
  const required_path = useRequiredPath()
  const open_page = useOpenPage()

  useEffect(() => {
    if (required_path && required_path !== pathname) open_page(required_path)
  }, [required_path, pathname, open_page])

  const has_page = pathname !== PATHS.rooms && pathname !== PATHS.settings
  return (
    <PageStack
      base={<SettingsDrawer><RoomsPage /></SettingsDrawer>}
      page={has_page ? <Fragment key={pathname}>{outlet}</Fragment> : null}
    />
  )
}
