// The Capture page before Start: the method, the live meter and the devices, with whatever stands in the way.

import BluetoothOff from 'lucide-react-native/icons/bluetooth-off'
import Mic from 'lucide-react-native/icons/mic'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { Fieldset, FieldsetRow } from '#views/components/common/fieldset.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { SegmentedControl } from '#views/components/common/segmented-control.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Display } from '#views/components/display/display.jsx'
import { RingReadout } from '#views/components/display/ring-readout.jsx'
import { TickRing } from '#views/components/display/tick-ring.jsx'
import { UncorrectedNotice } from '#views/components/room/uncorrected-notice.jsx'
import { useShowError } from '#views/hooks/use-action.js'
import { useServices } from '#views/hooks/use-services.js'
import { SOURCES } from '#views/room-labels.js'

import { InputMeter } from './input-meter.jsx'
import { useSampledLevel } from './use-sampled-level.js'

const METHOD_OPTIONS = ['tone', 'clap'].map((value) => ({ value, ...SOURCES[value] }))

const ADVICE = {
  tone: 'Turn the volume up, put the phone down away from the walls and keep still.',
  clap: 'For large rooms, or where a tone won’t do. Stand a step away and clap once.'
}

// A phone's reverb starts near -20 dBFS, so steady noise above this leaves too little of the decay to measure.
const NOISY_ROOM_DBFS = -42
// The lowest level of each interval is the steady noise, whatever happened in between.
const NOISE_INTERVAL_MS = 600
// Half of the system's volume range is already some 20 dB below the speaker's full level.
const LOW_VOLUME = 0.5

const ReadyReadout = () => {
  const noise_dbfs = useSampledLevel({ interval_ms: NOISE_INTERVAL_MS, combine: Math.min })
  const noise_label = noise_dbfs > NOISY_ROOM_DBFS ? 'Room is noisy' : 'Room is quiet'
  // A blank caption keeps the word from moving when the first level arrives.
  return <RingReadout word='READY' caption={noise_dbfs === null ? '\u00a0' : noise_label} />
}

const StatusReadout = ({ permission, route_refusal }) => {
  if (permission === 'denied') return <RingReadout word='MIC OFF' />
  if (permission === 'undetermined') return <RingReadout word='MIC OFF' caption='Start turns it on' />
  if (route_refusal) return <RingReadout icon={BluetoothOff} caption='Wireless output' />
  return <ReadyReadout />
}

const get_notice = ({ method, route, route_refusal, has_external_device, is_metering }) => {
  if (route_refusal) return <Notice message={route_refusal} />
  if (has_external_device) return <UncorrectedNotice />
  // iOS reports the volume reliably only while the audio session is active.
  const is_volume_low = method === 'tone' && is_metering && route.volume < LOW_VOLUME
  return is_volume_low && <Notice message='The volume is low. Turn it up so that the tone fills the room.' />
}

export const IdleCapture = () => {
  const { capture_session } = useServices()
  const session_state = useStore(capture_session.store)
  const { method, permission, route, route_refusal } = session_state
  const show_error = useShowError()
  const set_method = (value) => capture_session.set_method(value).catch(show_error)
  const output_name = method === 'clap' ? 'Not used' : route?.output.name
  const notice = get_notice(session_state)

  return (
    <>
      <SegmentedControl label='Capture method' options={METHOD_OPTIONS} value={method} on_change={set_method} />
      {notice}
      <Display style={styles.display}>
        <TickRing><StatusReadout permission={permission} route_refusal={route_refusal} /></TickRing>
        <InputMeter />
      </Display>
      <Fieldset title='Devices'>
        <FieldsetRow icon={Mic} label='Input' value={route?.input?.name ?? 'Off'} />
        <FieldsetRow icon={Volume2} label='Output' value={output_name ?? 'Off'} />
      </Fieldset>
      {!notice && <Text variant='secondary' color='text_secondary'>{ADVICE[method]}</Text>}
    </>
  )
}

const styles = StyleSheet.create({
  display: { flexGrow: 1 }
})
