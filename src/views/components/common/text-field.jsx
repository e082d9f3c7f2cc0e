// A bordered single-line input with a button that clears it.

import X from 'lucide-react-native/icons/x'
import { useRef, useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { TOUCH_TARGET } from '#styles/metrics.js'
import { get_text_style } from '#styles/typography.js'
import { useServices } from '#views/hooks/use-services.js'
import { useTextScale, useTheme } from '#views/hooks/use-theme.js'

import { IconButton } from './icon-button.jsx'

export const TextField = ({ label, value, on_change, on_focus_change, is_invalid = false, style, ...input_props }) => {
  const theme = useTheme()
  const input = useRef(null)
  const [is_focused, set_is_focused] = useState(false)
  // A line height shifts the text of a single-line input off centre on iOS.
  const { lineHeight, ...font_style } = get_text_style({ variant: 'input', text_scale: useTextScale() })
  // iOS lightens the selection itself and uses the same colour for the caret; Android paints it as given.
  const selection_color = useServices().os === 'ios' ? theme.accent : theme.selection
  const focus_color = is_focused ? theme.accent : theme.border
  const colors = { backgroundColor: theme.surface_elevated, borderColor: is_invalid ? theme.error : focus_color }

  const change_focus = (has_focus) => {
    set_is_focused(has_focus)
    on_focus_change?.(has_focus)
  }

  const clear_text = () => {
    on_change('')
    input.current.focus()
  }

  return (
    <View style={[styles.field, colors, style]}>
      <TextInput
        ref={input}
        aria-label={label}
        value={value}
        onChangeText={on_change}
        onFocus={() => change_focus(true)}
        onBlur={() => change_focus(false)}
        allowFontScaling={false}
        autoComplete='off'
        autoCorrect={false}
        keyboardAppearance={theme.color_scheme}
        placeholderTextColor={theme.text_secondary}
        cursorColor={theme.accent}
        selectionColor={selection_color}
        selectionHandleColor={theme.accent}
        style={[styles.input, font_style, { color: theme.text, minHeight: Math.max(TOUCH_TARGET, lineHeight) }]}
        {...input_props}
      />
      {value !== '' && <IconButton label='Clear' icon={X} size={18} color='text_secondary' on_press={clear_text} />}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', borderWidth: 1 },
  // The field's border shows the focus.
  input: { flex: 1, minWidth: 0, paddingLeft: 14, paddingVertical: 0, outlineStyle: 'solid', outlineWidth: 0 }
})
