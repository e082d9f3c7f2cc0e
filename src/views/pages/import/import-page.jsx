// Import: reading one file or why it was refused, or the progress and results of several.

import Import from 'lucide-react-native/icons/import'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'

import { Button } from '#views/components/common/button.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Display } from '#views/components/display/display.jsx'
import { FailurePanel } from '#views/components/display/failure-panel.jsx'
import { RingReadout } from '#views/components/display/ring-readout.jsx'
import { StatusMessage } from '#views/components/display/status-message.jsx'
import { TickRing } from '#views/components/display/tick-ring.jsx'
import { useLastPresent } from '#views/hooks/use-last-present.js'
import { useOpenPage } from '#views/hooks/use-open-page.js'
import { usePickFiles } from '#views/hooks/use-pick-files.js'
import { useServices } from '#views/hooks/use-services.js'
import { useStoreProgress } from '#views/hooks/use-store-progress.js'
import { Page } from '#views/layouts/page.jsx'
import { ScreenContent } from '#views/layouts/screen.jsx'
import { PATHS } from '#views/paths.js'

import { BatchImport } from './batch-import.jsx'

// The progress changes many times a second and is drawn from a shared value instead.
const select_page_state = ({ progress, ...page_state }) => page_state

const FileName = ({ name }) =>
  <Text variant='display_label' color='text_secondary' align='center' numberOfLines={2}>{name}</Text>

const SingleImport = ({ file_name, error, file_progress }) => {
  if (error) return <FailurePanel caption='Nothing saved' {...error}><FileName name={file_name} /></FailurePanel>
  return (
    <>
      <Display style={styles.display}>
        <TickRing fraction={file_progress}><RingReadout icon={Import} /></TickRing>
        <FileName name={file_name} />
      </Display>
      <StatusMessage title='Reading the file' message='Measuring how its sound dies away.' />
    </>
  )
}

const ImportActions = ({ status, on_close }) => {
  const { importer } = useServices()
  const pick_files = usePickFiles()
  if (status === 'importing') return <Button label='Stop' on_press={importer.stop} />
  if (status === 'finished') return <Button label='Done' kind='primary' on_press={on_close} />
  if (status !== 'failed') return <Button label='Cancel' on_press={on_close} />
  return (
    <>
      <Button label='Cancel' on_press={on_close} />
      <Button label='Choose a file' kind='primary' weight={2} on_press={pick_files.run} />
    </>
  )
}

export const ImportPage = () => {
  const { importer } = useServices()
  const current_state = useStore(importer.store, useShallow(select_page_state))
  const state = useLastPresent(current_state.status !== 'idle' && current_state)
  const file_progress = useStoreProgress(importer.store)
  const open_page = useOpenPage()
  const is_batch = state.status === 'importing' || state.status === 'finished'

  const close_page = () => {
    importer.reset()
    open_page(PATHS.rooms)
  }

  return (
    <Page
      title='Import'
      on_close={state.status === 'importing' ? importer.stop : close_page}
      footer={<ImportActions status={state.status} on_close={close_page} />}
    >
      {is_batch && <BatchImport batch={state} file_progress={file_progress} />}
      {!is_batch && (
        <ScreenContent>
          <SingleImport file_name={state.current_name} error={state.error} file_progress={file_progress} />
        </ScreenContent>
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  display: { flexGrow: 1 }
})
