// The input level meter: live, with a held peak, or frozen at the peak of a failed capture.

import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  clamp, Easing, ReduceMotion, useDerivedValue, useSharedValue, withDelay, withTiming
} from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'

import { Text } from '#views/components/common/text.jsx'
import { SegmentBar } from '#views/components/display/segment-bar.jsx'
import { useServices } from '#views/hooks/use-services.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { useSampledLevel } from './use-sampled-level.js'

const FLOOR_DBFS = -60
const SCALE_DBFS = [FLOOR_DBFS, -40, -20, 0]
const READOUT_INTERVAL_MS = 250
const FULL_RELEASE_MS = 1500
const PEAK_HOLD_MS = 1200

const get_fraction = (level_dbfs) => clamp(1 - level_dbfs / FLOOR_DBFS, 0, 1)

// Jumps up to `fraction`, holds, then falls at a constant rate. The fall is information, so Reduce Motion keeps it.
const raise_indicator = (indicator, fraction, hold_ms) => {
  'worklet'
  if (fraction < indicator.get()) return
  const release = { duration: fraction * FULL_RELEASE_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }
  indicator.set(fraction)
  indicator.set(withDelay(hold_ms, withTiming(0, release), ReduceMotion.Never))
}

const Meter = ({ readout, threshold_dbfs, ...bar_props }) => {
  const theme = useTheme()
  const threshold_style = threshold_dbfs && {
    left: `${get_fraction(threshold_dbfs) * 100}%`,
    backgroundColor: theme.text
  }

  return (
    <View aria-hidden style={styles.meter}>
      <View style={styles.row}>
        <Text variant='display_label' color='text_secondary'>INPUT</Text>
        <Text variant='display_label' color='text_secondary'>{readout}</Text>
      </View>
      <View>
        <SegmentBar {...bar_props} />
        {threshold_style && <View style={[styles.threshold, threshold_style]} />}
      </View>
      <View style={styles.row}>
        {SCALE_DBFS.map((level_dbfs) => (
          <Text key={level_dbfs} variant='display_caption' color='text_secondary'>
            {String(level_dbfs).padStart(3, '\u00a0')}
          </Text>
        ))}
      </View>
    </View>
  )
}

const LevelText = () => {
  const level_dbfs = useSampledLevel({ interval_ms: READOUT_INTERVAL_MS, combine: Math.max })
  return level_dbfs === null ? null : `${level_dbfs} dB`
}

export const InputMeter = ({ threshold_dbfs }) => {
  const { capture_session } = useServices()
  const fraction = useSharedValue(0)
  const peak_fraction = useSharedValue(0)

  useEffect(() => capture_session.on_level((level_dbfs) => {
    scheduleOnUI(raise_indicator, fraction, get_fraction(level_dbfs), 0)
    scheduleOnUI(raise_indicator, peak_fraction, get_fraction(level_dbfs), PEAK_HOLD_MS)
  }), [capture_session, fraction, peak_fraction])

  return (
    <Meter readout={<LevelText />} threshold_dbfs={threshold_dbfs} fraction={fraction} peak_fraction={peak_fraction} />
  )
}

// Renders nothing for a capture that ended before any signal was recorded.
export const PeakMeter = ({ peak_dbfs, threshold_dbfs }) => {
  const peak_fraction = get_fraction(peak_dbfs)
  const fraction = useDerivedValue(() => peak_fraction)
  if (peak_fraction === 0) return null
  return <Meter readout={`Peak ${Math.round(peak_dbfs)} dB`} threshold_dbfs={threshold_dbfs} fraction={fraction} />
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  threshold: { position: 'absolute', top: -5, bottom: -5, width: 2, marginLeft: -1 }
})
