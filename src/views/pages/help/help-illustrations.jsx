// Drawings of what the help page leads to: the plug-in's view on iOS, and a shared WAV file on Android.

import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import Share from 'lucide-react-native/icons/share'
import { StyleSheet, View } from 'react-native'
import { Circle, Path } from 'react-native-svg'

import { MIN_LENGTH_PERCENT } from '#core/preview/preview-player.js'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Canvas } from '#views/components/display/display.jsx'
import { get_tick_path } from '#views/components/display/tick-geometry.js'
import { DecayThumbnail } from '#views/components/room/decay-thumbnail.jsx'
import { TextScaleContext, useTheme } from '#views/hooks/use-theme.js'

const KNOB_RADIUS = 56
const KNOB_TICK_COUNT = 31
const KNOB_TRAVEL_TURNS = 0.75

const get_knob_tick = ({ fraction, ...radii }) =>
  get_tick_path({ centre: KNOB_RADIUS, turn: (fraction - 0.5) * KNOB_TRAVEL_TURNS, ...radii })

const KNOB_TICKS = Array.from({ length: KNOB_TICK_COUNT }, (_, index) =>
  get_knob_tick({ fraction: index / (KNOB_TICK_COUNT - 1), inner_radius: 47, outer_radius: KNOB_RADIUS }))

const Knob = ({ label, percent, min = 0 }) => {
  const theme = useTheme()
  const fraction = (percent - min) / (100 - min)
  const pointer = get_knob_tick({ fraction, inner_radius: 23, outer_radius: 37 })
  const lit_count = Math.floor(fraction * (KNOB_TICK_COUNT - 1)) + 1
  return (
    <View style={styles.knob}>
      <View style={styles.dial}>
        <Canvas>
          <Path d={KNOB_TICKS.slice(0, lit_count).join('')} stroke={theme.accent} strokeWidth={2.4} />
          <Path d={KNOB_TICKS.slice(lit_count).join('')} stroke={theme.border} strokeWidth={2.4} />
          <Circle cx={KNOB_RADIUS} cy={KNOB_RADIUS} r={39} fill={theme.surface_elevated} stroke={theme.border} />
          <Path d={pointer} stroke={theme.text} strokeWidth={3} />
        </Canvas>
        <Text variant='readout'>{percent}%</Text>
      </View>
      <Text variant='label' color='text_secondary'>{label}</Text>
    </View>
  )
}

// A drawing keeps its proportions at any text size, so its text is not scaled.
const Illustration = ({ label, control, children }) => {
  const theme = useTheme()
  const get_surface = (role) => ({ backgroundColor: theme[role], borderColor: theme.border })
  return (
    <View accessible role='img' aria-label={label} style={[styles.frame, get_surface('surface_secondary')]}>
      <TextScaleContext value={1}>
        <View style={[styles.control, get_surface('surface_elevated')]}>{control}</View>
        {children}
      </TextScaleContext>
    </View>
  )
}

export const PluginIllustration = ({ room }) => {
  const picker = (
    <>
      <Text variant='row_title' style={styles.fill}>{room.name}</Text>
      <Icon icon={ChevronsUpDown} size={18} />
    </>
  )
  return (
    <Illustration label='The plug-in: a room picker, a Mix knob and a Length knob' control={picker}>
      <View style={styles.knobs}>
        <Knob label='Mix' percent={50} />
        <Knob label='Length' percent={60} min={MIN_LENGTH_PERCENT} />
      </View>
    </Illustration>
  )
}

export const SharedFileIllustration = ({ room }) => {
  const file = (
    <>
      <DecayThumbnail room={room} />
      <View style={styles.fill}>
        <Text variant='row_title'>{room.name}.wav</Text>
        <Text variant='row_detail' color='text_secondary'>Stereo, 48 kHz</Text>
      </View>
      <Icon icon={Share} size={20} color='accent' />
    </>
  )
  return <Illustration label='A room shared as a WAV file' control={file} />
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { gap: 12, padding: 12, borderWidth: 1 },
  control: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10, paddingLeft: 14, borderWidth: 1 },
  knobs: { flexDirection: 'row', justifyContent: 'center', gap: 36 },
  knob: { alignItems: 'center' },
  dial: {
    width: 2 * KNOB_RADIUS,
    height: 2 * KNOB_RADIUS,
    marginBottom: -6,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
