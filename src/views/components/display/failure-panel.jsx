// The body of every page that reports a failure: a display with an icon, then what happened and what to do.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'

import { Text } from '#views/components/common/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

import { Display } from './display.jsx'
import { RingReadout } from './ring-readout.jsx'
import { TickRing } from './tick-ring.jsx'

export const FailurePanel = ({ caption, message, detail, children }) => {
  useAnnouncement(detail ? `${message}. ${detail}` : message)
  return (
    <>
      <Display style={styles.display}>
        <TickRing><RingReadout icon={TriangleAlert} caption={caption} /></TickRing>
        {children}
      </Display>
      <View style={styles.explanation}>
        <Text role='heading' variant='row_title' align='center'>{message}</Text>
        {detail && <Text variant='secondary' color='text_secondary' align='center'>{detail}</Text>}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  display: { flexGrow: 1 },
  explanation: { minHeight: 64, justifyContent: 'center', gap: 6 }
})
