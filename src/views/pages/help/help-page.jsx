// Host plug-in help. Android hosts load no plug-ins, so there it explains how to use a room as a WAV file.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { is_starter } from '#core/rooms/starter-rooms.js'
import { SegmentedControl } from '#views/components/common/segmented-control.jsx'
import { Text } from '#views/components/common/text.jsx'
import { useServices } from '#views/hooks/use-services.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { Page } from '#views/layouts/page.jsx'
import { ScreenContent } from '#views/layouts/screen.jsx'
import { PATHS } from '#views/paths.js'

import { PluginIllustration, SharedFileIllustration } from './help-illustrations.jsx'
import { ANDROID_GUIDE, HOST_GUIDES } from './host-guides.js'

const HOST_OPTIONS = Object.keys(HOST_GUIDES).map((host) => ({ value: host, label: host }))

const StepList = ({ steps }) => {
  const theme = useTheme()
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={[styles.step, { borderColor: theme.divider }]}>
          <Text variant='readout' color='text_secondary'>{index + 1}</Text>
          <Text variant='paragraph' style={styles.step_text}>{step}</Text>
        </View>
      ))}
    </View>
  )
}

const PluginHelp = ({ example_room }) => {
  const [host, set_host] = useState(HOST_OPTIONS[0].value)
  return (
    <>
      <PluginIllustration room={example_room} />
      <Text>Every room you keep here is already in the plug-in. There is nothing to copy.</Text>
      <SegmentedControl label='Host app' options={HOST_OPTIONS} value={host} on_change={set_host} />
      <StepList steps={HOST_GUIDES[host]} />
      <Text variant='secondary' color='text_secondary'>
        Not in the list? Quit the host and open it again. A project keeps its room, even if you delete it here.
      </Text>
    </>
  )
}

const AndroidHelp = ({ example_room }) => (
  <>
    <SharedFileIllustration room={example_room} />
    <Text>Android music apps can’t load plug-ins. Use a room as a standard WAV file instead.</Text>
    <StepList steps={ANDROID_GUIDE} />
  </>
)

export const HelpPage = () => {
  const { os, room_store } = useServices()
  const example_room = useStore(room_store.store, ({ rooms }) => rooms.findLast(is_starter))
  const Help = os === 'android' ? AndroidHelp : PluginHelp
  return (
    <Page title='Host plug-in help' parent_path={PATHS.settings}>
      <ScreenContent has_footer={false}><Help example_room={example_room} /></ScreenContent>
    </Page>
  )
}

const styles = StyleSheet.create({
  steps: { marginTop: -12 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 14, borderBottomWidth: 1 },
  step_text: { flex: 1 }
})
