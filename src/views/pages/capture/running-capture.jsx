// The Capture page from Start until Review. Each moving part updates itself, so the page renders once per phase.
// Whatever changes while the microphone records is hidden from screen readers: their speech would be recorded.

import AudioLines from 'lucide-react-native/icons/audio-lines'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { clamp, Easing, ReduceMotion, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated'

import { CLAP_THRESHOLD_DBFS } from '#core/capture/timings.js'
import { GEOMETRY_TRANSITION_MS } from '#styles/metrics.js'
import { Text } from '#views/components/common/text.jsx'
import { Display } from '#views/components/display/display.jsx'
import { RingReadout } from '#views/components/display/ring-readout.jsx'
import { StatusMessage } from '#views/components/display/status-message.jsx'
import { TickRing } from '#views/components/display/tick-ring.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useServices } from '#views/hooks/use-services.js'
import { useIsCompact } from '#views/hooks/use-size-class.js'
import { useStoreProgress } from '#views/hooks/use-store-progress.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { CAPTURE_PHASES, HISTORY_DURATIONS_SEC } from './capture-phases.js'
import { InputMeter } from './input-meter.jsx'
import { LevelHistory } from './level-history.jsx'

const READOUT_INTERVAL_MS = 100

const Steps = ({ phases, current_phase }) => {
  const theme = useTheme()
  const current_index = phases.indexOf(current_phase)
  return (
    <View style={styles.steps}>
      {phases.map(({ step }, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.step_bar, { backgroundColor: index <= current_index ? theme.text : theme.grid }]} />
          <Text variant='display_caption' color={index === current_index ? 'text' : 'text_secondary'}>{step}</Text>
        </View>
      ))}
    </View>
  )
}

const TimedReadout = ({ phase: { duration_sec, get_readout }, started_ms }) => {
  const [now_ms, set_now_ms] = useState(started_ms)
  useEffect(() => {
    const timer = setInterval(() => set_now_ms(Date.now()), READOUT_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])
  return <RingReadout {...get_readout(clamp((now_ms - started_ms) / 1000, 0, duration_sec))} />
}

const TimedRing = ({ phase, started_ms }) => {
  const fraction = useSharedValue(phase.ring[0])
  useEffect(() => {
    // The ring is a clock, so Reduce Motion keeps it moving.
    const timing = { duration: phase.duration_sec * 1000, easing: Easing.linear, reduceMotion: ReduceMotion.Never }
    fraction.set(phase.ring[0])
    fraction.set(withTiming(phase.ring[1], timing))
  }, [fraction, phase])
  return <TickRing fraction={fraction}><TimedReadout phase={phase} started_ms={started_ms} /></TickRing>
}

// Processing reports its progress in a few large steps, which the ring eases between.
const ProcessingRing = () => {
  const progress = useStoreProgress(useServices().capture_session.store)
  const fraction = useDerivedValue(() => withTiming(progress.get(), { duration: GEOMETRY_TRANSITION_MS }))
  return <TickRing fraction={fraction}><RingReadout icon={AudioLines} caption='Measuring decay' /></TickRing>
}

export const RunningCapture = ({ method, capture_phase, phase_started_ms }) => {
  const phase = CAPTURE_PHASES[method][capture_phase]
  const is_compact = useIsCompact()
  const is_processing = capture_phase === 'processing'
  const is_awaiting_clap = capture_phase === 'clap'
  useAnnouncement(is_processing ? phase.title : null)

  return (
    <>
      <Display aria-hidden style={styles.display}>
        <Steps phases={Object.values(CAPTURE_PHASES[method])} current_phase={phase} />
        {is_processing ? <ProcessingRing /> : <TimedRing phase={phase} started_ms={phase_started_ms} />}
        {!is_compact && <LevelHistory duration_sec={HISTORY_DURATIONS_SEC[method]} is_recording={!is_awaiting_clap} />}
        <InputMeter threshold_dbfs={is_awaiting_clap ? CLAP_THRESHOLD_DBFS : null} />
      </Display>
      <StatusMessage
        title={phase.title} message={phase.message} aria-label={is_processing ? phase.title : 'Capturing'}
      />
    </>
  )
}

const styles = StyleSheet.create({
  display: { flexGrow: 1 },
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, gap: 7 },
  step_bar: { height: 3 }
})
