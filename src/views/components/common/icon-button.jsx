// A button that shows only an icon. `label` is what a screen reader says.

import { StyleSheet } from 'react-native'

import { Icon } from './icon.jsx'
import { Touchable } from './touchable.jsx'

export const IconButton = ({ label, on_press, ...icon_props }) => (
  <Touchable aria-label={label} on_press={on_press} style={styles.button}>
    <Icon {...icon_props} />
  </Touchable>
)

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' }
})
