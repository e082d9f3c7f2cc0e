// The display of Review and Room Detail: RT60 above the decay curves. `metadata` is a Room or a draft's metadata.

import { StyleSheet, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import Svg, { Line } from 'react-native-svg'

import { Text } from '#views/components/common/text.jsx'
import { Display } from '#views/components/display/display.jsx'
import { Readout } from '#views/components/display/readout.jsx'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { describe_rt60, format_channels, format_rt60 } from '#views/room-labels.js'

import { DecayPlot, RIGHT_CHANNEL_DASHES } from './decay-plot.jsx'

const MIN_HEIGHT = 200
const MAX_HEIGHT = 640

const LegendEntry = ({ label, color = 'text', dashes }) => {
  const theme = useTheme()
  return (
    <>
      <Text variant='display_label' color='text_secondary'>{label}</Text>
      <Svg width={16} height={2}>
        <Line x1={0} y1={1} x2={16} y2={1} stroke={theme[color]} strokeWidth={1.5} strokeDasharray={dashes} />
      </Svg>
    </>
  )
}

const describe_decay = ({ channels, lengthSec, rt60Sec }) =>
  `${format_channels(channels)} decay curve over ${lengthSec.toFixed(1)} seconds, ${describe_rt60(rt60Sec)}`

// `height_ratio` is the chart's minimum share of the window's height. It grows into any space that its page leaves.
export const DecayChart = ({ metadata, length_percent = 100, height_ratio = 0 }) => {
  const window_height = useSafeAreaFrame().height
  const { on_layout, ...plot_size } = useLayoutSize()
  const height = Math.max(MIN_HEIGHT, Math.round(window_height * height_ratio))
  const is_stereo = metadata.channels === 2

  return (
    <Display accessible role='img' aria-label={describe_decay(metadata)} style={[styles.display, { height }]}>
      <View style={styles.row}>
        <Text variant='display_label' color='text_secondary'>RT60</Text>
        <Text variant='display_label' color='text_secondary'>DECAY dB</Text>
      </View>
      <View style={styles.row}>
        <View style={styles.value}>
          <Readout>{format_rt60(metadata.rt60Sec)}</Readout>
          <Text variant='readout' style={styles.unit}>s</Text>
        </View>
        <View style={styles.legend}>
          <LegendEntry label={is_stereo ? 'L' : 'MONO'} />
          {is_stereo && <LegendEntry label='R' color='highlight' dashes={RIGHT_CHANNEL_DASHES} />}
        </View>
      </View>
      <View onLayout={on_layout} style={styles.plot}>
        {plot_size.width > 0 && <DecayPlot metadata={metadata} length_percent={length_percent} {...plot_size} />}
      </View>
    </Display>
  )
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, maxHeight: MAX_HEIGHT, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  unit: { marginBottom: 4 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  plot: { flex: 1, marginTop: 6 }
})
