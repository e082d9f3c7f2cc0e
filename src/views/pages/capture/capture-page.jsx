// Capture: opens the capture session while the page is shown, and chooses the content and buttons for its state.

import { useLayoutEffect, useState } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'

import { CLAP_THRESHOLD_DBFS } from '#core/capture/timings.js'
import { Button } from '#views/components/common/button.jsx'
import { FailurePanel } from '#views/components/display/failure-panel.jsx'
import { useServices } from '#views/hooks/use-services.js'
import { Page } from '#views/layouts/page.jsx'
import { ScreenContent } from '#views/layouts/screen.jsx'

import { IdleCapture } from './idle-capture.jsx'
import { PeakMeter } from './input-meter.jsx'
import { PermissionSheet } from './permission-sheet.jsx'
import { RunningCapture } from './running-capture.jsx'

// A screen reader stays silent once the recording runs, so it gives the instructions with the Start button.
const START_HINTS = {
  tone: 'Plays a tone after three seconds. Keep quiet until you hear Processing.',
  clap: 'Clap once within ten seconds, then keep quiet until you hear Processing.'
}

// Leaves out the peak and the progress, which change many times a second.
const select_page_state = ({ state, method, capture_phase, phase_started_ms, is_starting, permission }) =>
  ({ state, method, capture_phase, phase_started_ms, is_starting, permission })

const FailedCapture = () => {
  const { method, error, error_detail, peakDbfs } = useStore(useServices().capture_session.store)
  return (
    <FailurePanel caption='Nothing saved' message={error} detail={error_detail}>
      <PeakMeter peak_dbfs={peakDbfs} threshold_dbfs={method === 'clap' ? CLAP_THRESHOLD_DBFS : null} />
    </FailurePanel>
  )
}

export const CapturePage = () => {
  const { capture_session } = useServices()
  const { state, is_starting, permission, ...phase } = useStore(capture_session.store, useShallow(select_page_state))
  const [is_sheet_dismissed, set_is_sheet_dismissed] = useState(false)
  const is_running = phase.capture_phase !== null
  const has_failed = state === 'failed'

  // A layout effect, so that the outcome of the previous visit is never painted.
  useLayoutEffect(() => {
    capture_session.open()
    return () => capture_session.close()
  }, [capture_session])

  const start_capture = () => {
    set_is_sheet_dismissed(false)
    capture_session.start()
  }
  // Opening again cancels a running capture, clears a failure and restarts the meter.
  const return_to_idle = () => capture_session.open()

  const start_props = { kind: 'primary', is_busy: is_starting, hint: START_HINTS[phase.method] }
  const main_button_props = is_running
    ? { label: 'Cancel', on_press: return_to_idle }
    : { label: has_failed ? 'Try again' : 'Start', on_press: start_capture, ...start_props }
  // One element for Start and Cancel keeps the screen reader's focus, which would otherwise move and speak.
  const footer = (
    <>
      {has_failed && <Button label='Close' size='large' on_press={return_to_idle} />}
      <Button size='large' weight={2} {...main_button_props} />
    </>
  )
  const sheet = permission === 'denied' && !is_sheet_dismissed &&
    <PermissionSheet on_dismiss={() => set_is_sheet_dismissed(true)} />

  return (
    <Page title='Capture' on_close={is_running ? return_to_idle : null} footer={footer} overlay={sheet}>
      <ScreenContent>
        {is_running && <RunningCapture {...phase} />}
        {has_failed && <FailedCapture />}
        {!is_running && !has_failed && <IdleCapture />}
      </ScreenContent>
    </Page>
  )
}
