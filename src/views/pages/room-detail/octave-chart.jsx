// RT60 per octave band as bars. A band that could not be measured shows a dash.

import { StyleSheet, View } from 'react-native'

import { OCTAVE_CENTRES_HZ } from '#core/dsp/octaves.js'
import { Text } from '#views/components/common/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

const MAX_BAR_HEIGHT = 84

const format_frequency = (centre_hz) => centre_hz < 1000 ? String(centre_hz) : `${centre_hz / 1000}k`

// At most three characters, which fit a bar on the narrowest phone.
const format_decay = (rt60_sec) => rt60_sec < 9.95 ? rt60_sec.toFixed(1) : rt60_sec.toFixed(0)

const describe_band = (rt60_sec, index) =>
  `${OCTAVE_CENTRES_HZ[index]} hertz: ${rt60_sec === null ? 'not measured' : `${format_decay(rt60_sec)} seconds`}`

export const OctaveChart = ({ bands_sec }) => {
  const theme = useTheme()
  const longest_sec = Math.max(...bands_sec)
  const get_bar_style = (rt60_sec) => ({
    height: rt60_sec ? MAX_BAR_HEIGHT * rt60_sec / longest_sec : 0,
    backgroundColor: theme.divider,
    borderColor: rt60_sec === null ? theme.border : theme.text
  })

  return (
    <View accessible role='img' aria-label={bands_sec.map(describe_band).join('. ')} style={styles.chart}>
      {bands_sec.map((rt60_sec, index) => (
        <View key={OCTAVE_CENTRES_HZ[index]} style={styles.band}>
          <Text variant='caption' align='center'>{rt60_sec === null ? '–' : format_decay(rt60_sec)}</Text>
          <View style={[styles.bar, get_bar_style(rt60_sec)]} />
          <Text variant='caption' color='text_secondary' align='center'>
            {format_frequency(OCTAVE_CENTRES_HZ[index])}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, paddingTop: 6 },
  band: { flex: 1, gap: 3 },
  bar: { borderTopWidth: 2 }
})
