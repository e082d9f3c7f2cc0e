// The content of the Settings drawer.

import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Plug from 'lucide-react-native/icons/plug'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import X from 'lucide-react-native/icons/x'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { MARGIN } from '#styles/metrics.js'
import { AppMark } from '#views/components/common/app-mark.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { IconButton } from '#views/components/common/icon-button.jsx'
import { SegmentedControl } from '#views/components/common/segmented-control.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { useShowError } from '#views/hooks/use-action.js'
import { useOpenPage } from '#views/hooks/use-open-page.js'
import { useServices } from '#views/hooks/use-services.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { PATHS } from '#views/paths.js'

import { AccentPicker } from './accent-picker.jsx'

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' }
]

const PageLink = ({ icon, label, path }) => {
  const theme = useTheme()
  const open_page = useOpenPage()
  return (
    <Touchable on_press={() => open_page(path)} style={[styles.link, { borderColor: theme.divider }]}>
      <Icon icon={icon} size={20} />
      <Text style={styles.fill}>{label}</Text>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  )
}

const Setting = ({ title, children }) => (
  <View style={styles.setting}>
    <Text role='heading' variant='label' color='text_secondary'>{title}</Text>
    {children}
  </View>
)

export const SettingsPanel = ({ on_close }) => {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const { settings_store } = useServices()
  const settings = useStore(settings_store.store)
  const show_error = useShowError()
  const update_settings = (changes) => settings_store.update(changes).catch(show_error)

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ marginTop: insets.top, marginLeft: insets.left }}
      contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, MARGIN) }]}
    >
      <View style={styles.header}>
        <AppMark size={48} />
        <View style={styles.fill}>
          <Text variant='wordmark'>Afterroom</Text>
          <Text role='heading' variant='row_detail' color='text_secondary'>Settings</Text>
        </View>
        <View style={styles.close}>
          <IconButton label='Close settings' icon={X} size={20} color='text_secondary' on_press={on_close} />
        </View>
      </View>
      <Setting title='Appearance'>
        <SegmentedControl
          label='Appearance'
          options={THEME_OPTIONS}
          value={settings.theme}
          on_change={(value) => update_settings({ theme: value })}
        />
      </Setting>
      <Setting title='Accent colour'>
        <AccentPicker value={settings.accent} on_change={(accent) => update_settings({ accent })} />
      </Setting>
      <View style={[styles.links, { borderColor: theme.divider }]}>
        <PageLink icon={Plug} label='Host plug-in help' path={PATHS.help} />
        <PageLink icon={ShieldCheck} label='About and privacy' path={PATHS.about} />
      </View>
      <Text variant='secondary' color='text_secondary'>
        Works offline. The microphone is used only to capture rooms, and nothing leaves your phone.
      </Text>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 20, padding: MARGIN },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  close: { marginHorizontal: -12 },
  setting: { gap: 10 },
  links: { flexGrow: 1, borderTopWidth: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 15, borderBottomWidth: 1 }
})
