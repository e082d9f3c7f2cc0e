// The room name input of Review and the rename dialog, with its character count and its error.

import { StyleSheet, View } from 'react-native'

import { ROOM_FAILURES } from '#core/rooms/room-failures.js'
import { count_characters, limit_name, MAX_NAME_LENGTH, normalise_name } from '#core/rooms/room-names.js'
import { Text } from '#views/components/common/text.jsx'
import { TextField } from '#views/components/common/text-field.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

const EMPTY_NAME_MESSAGE = ROOM_FAILURES.empty_name.message

export const is_name_empty = (name) => normalise_name(name) === ''

export const NameField = ({ name, on_change, on_submit, ...field_props }) => {
  const is_empty = is_name_empty(name)
  useAnnouncement(is_empty ? EMPTY_NAME_MESSAGE : null)

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.labels}>
        <Text variant='label' color='text_secondary'>Name</Text>
        <Text variant='label' color='text_secondary'>{count_characters(name)}/{MAX_NAME_LENGTH}</Text>
      </View>
      <TextField
        label='Name'
        value={name}
        is_invalid={is_empty}
        on_change={(text) => on_change(limit_name(text))}
        onSubmitEditing={() => is_empty || on_submit?.()}
        autoCapitalize='words'
        enterKeyHint='done'
        selectTextOnFocus
        style={styles.field}
        {...field_props}
      />
      {is_empty && <Text variant='secondary' color='error'>{EMPTY_NAME_MESSAGE}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  field: { minHeight: 52 }
})
