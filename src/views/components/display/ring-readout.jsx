// The centre of a TickRing: an icon, a word or a number with its unit, above a short caption.

import { StyleSheet, View } from 'react-native'

import { Text } from '#views/components/common/text.jsx'

import { IconReadout, Readout } from './readout.jsx'
import { useRingSize } from './tick-ring.jsx'

// The smallest ring that has space for seven characters of the regular size.
const MIN_REGULAR_RING_SIZE = 245
const REGULAR = { icon_size: 72, word: 'readout_large', number: 'readout_largest', caption: 'display_label' }
const COMPACT = { icon_size: 52, word: 'readout_word', number: 'readout_large', caption: 'display_caption' }

export const RingReadout = ({ icon, word, number, unit, caption }) => {
  const sizes = useRingSize() < MIN_REGULAR_RING_SIZE ? COMPACT : REGULAR
  return (
    <View style={[styles.readout, icon && styles.icon_readout]}>
      {icon && <IconReadout icon={icon} size={sizes.icon_size} />}
      {word && <Readout variant={sizes.word}>{word}</Readout>}
      {number && <Readout variant={sizes.number}>{number}</Readout>}
      {unit && <Text variant={sizes.caption}>{unit}</Text>}
      {caption && <Text variant={sizes.caption} color='text_secondary'>{caption}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', gap: 3 },
  icon_readout: { gap: 8 }
})
