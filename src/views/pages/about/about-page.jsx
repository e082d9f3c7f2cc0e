// About and privacy, with credits and licences.

import HardDrive from 'lucide-react-native/icons/hard-drive'
import Mic from 'lucide-react-native/icons/mic'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { StyleSheet, View } from 'react-native'

import { version } from '#package.json'
import { Icon } from '#views/components/common/icon.jsx'
import { SectionHeader } from '#views/components/common/section-header.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Display } from '#views/components/display/display.jsx'
import { Readout } from '#views/components/display/readout.jsx'
import { Page } from '#views/layouts/page.jsx'
import { ScreenContent } from '#views/layouts/screen.jsx'
import { PATHS } from '#views/paths.js'

import { LicenceList } from './licence-list.jsx'

const PRIVACY_FACTS = [
  { icon: WifiOff, title: 'Works offline', text: 'No account, ads or tracking. Afterroom never goes online.' },
  {
    icon: Mic,
    title: 'Listens only to capture',
    text: 'The microphone is on only while the Capture screen is open.'
  },
  {
    icon: HardDrive,
    title: 'Your rooms stay yours',
    text: 'They leave this phone only when you share them, back it up or move to a new one.'
  }
]

const CREDITS = [
  {
    title: 'Guitar',
    text: 'Arranged from the University of Iowa’s instrument samples, as edited for tonejs-instruments by ' +
      'nbrosowsky. CC BY 3.0: creativecommons.org/licenses/by/3.0'
  },
  { title: 'Type', text: 'Commit Mono by Eigil Nikolajsen, and Departure Mono by Helena Zhang.' },
  {
    title: 'Plug-in',
    text: 'r8brain sample rate converter designed by Aleksey Vaneev of Voxengo (MIT). miniaudio by David Reid (MIT-0).'
  },
  { title: 'Starter rooms', text: 'Modelled for Afterroom, not recorded.' }
]

const Fact = ({ icon, title, text }) => (
  <View accessible style={styles.fact}>
    {icon && <Icon icon={icon} size={20} color='accent' />}
    <View style={styles.fact_text}>
      <Text variant='body_strong'>{title}</Text>
      <Text variant='secondary' color='text_secondary'>{text}</Text>
    </View>
  </View>
)

export const AboutPage = () => (
  <Page title='About and privacy' parent_path={PATHS.settings}>
    <ScreenContent has_footer={false}>
      <Display accessible style={styles.display}>
        <Readout variant='readout_medium'>AFTERROOM</Readout>
        <Text variant='display_label' color='text_secondary'>Version {version}</Text>
      </Display>
      <SectionHeader title='Privacy' style={styles.section} />
      {PRIVACY_FACTS.map((fact) => <Fact key={fact.title} {...fact} />)}
      <SectionHeader title='Credits' style={styles.section} />
      {CREDITS.map((credit) => <Fact key={credit.title} {...credit} />)}
      <View>
        <SectionHeader title='Licences' style={styles.section} />
        <LicenceList />
      </View>
    </ScreenContent>
  </Page>
)

const styles = StyleSheet.create({
  display: { alignItems: 'center', gap: 4, paddingVertical: 28 },
  section: { marginTop: 8 },
  fact: { flexDirection: 'row', gap: 12 },
  fact_text: { flex: 1, gap: 2 }
})
