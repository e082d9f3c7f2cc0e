// The root component. `platform` holds every device capability: index.js passes the phone's adapters.

import { ErrorBoundary } from 'react-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { NativeRouter } from 'react-router-native'

import { useLaunch } from '#views/hooks/use-launch.js'
import { ServicesContext } from '#views/hooks/use-services.js'
import { ErrorDialogProvider } from '#views/layouts/error-dialog-provider.jsx'
import { ThemeProvider } from '#views/layouts/theme-provider.jsx'
import { ErrorPage } from '#views/pages/launch/error-page.jsx'
import { LaunchPage } from '#views/pages/launch/launch-page.jsx'
import { AppRoutes } from '#views/routes.jsx'

// Navigation renders at once, in step with the stores, instead of as a low-priority transition.
const ROUTER_FLAGS = { v7_startTransition: false, v7_relativeSplatPath: true }

const render_unexpected_error = ({ error, resetErrorBoundary }) =>
  <ErrorPage error={error} action_label='Back to Rooms' on_action={resetErrorBoundary} />

const AppContent = ({ launch: { services, is_ready, error, retry } }) => {
  if (error) return <ErrorPage error={error} action_label='Try again' on_action={retry} />
  if (!is_ready) return <LaunchPage />
  return (
    <ServicesContext value={services}>
      <ErrorBoundary fallbackRender={render_unexpected_error}>
        <ErrorDialogProvider>
          <NativeRouter future={ROUTER_FLAGS}><AppRoutes /></NativeRouter>
        </ErrorDialogProvider>
      </ErrorBoundary>
    </ServicesContext>
  )
}

export const App = ({ platform }) => {
  const launch = useLaunch(platform)
  // Nothing is drawn before the settings are read, so the first frame has the user's theme and accent.
  const can_draw = launch.services !== null || launch.error !== null

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {can_draw && (
            <ThemeProvider settings_store={launch.services?.settings_store} platform={platform}>
              <AppContent launch={launch} />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
