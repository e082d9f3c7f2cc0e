// The route table. Rooms and the Settings drawer have no element of their own: the root layout always renders them.

import { useRoutes } from 'react-router-native'

import { RootLayout } from './layouts/root-layout.jsx'
import { AboutPage } from './pages/about/about-page.jsx'
import { CapturePage } from './pages/capture/capture-page.jsx'
import { HelpPage } from './pages/help/help-page.jsx'
import { ImportPage } from './pages/import/import-page.jsx'
import { ReviewPage } from './pages/review/review-page.jsx'
import { RoomDetailPage } from './pages/room-detail/room-detail-page.jsx'
import { PATHS } from './paths.js'

const ROUTES = [
  {
    path: PATHS.rooms,
    element: <RootLayout />,
    children: [
      { path: PATHS.capture, element: <CapturePage /> },
      { path: PATHS.import, element: <ImportPage /> },
      { path: PATHS.review, element: <ReviewPage /> },
      { path: PATHS.room, element: <RoomDetailPage /> },
      { path: PATHS.settings, element: null },
      { path: PATHS.help, element: <HelpPage /> },
      { path: PATHS.about, element: <AboutPage /> }
    ]
  }
]

export const AppRoutes = () => useRoutes(ROUTES)
