// The Details box of Room Detail.

import dayjs from 'dayjs'

import { is_starter } from '#core/rooms/starter-rooms.js'
import { Fieldset, FieldsetRow } from '#views/components/common/fieldset.jsx'
import { format_channels, SOURCES } from '#views/room-labels.js'

const DATE_LABELS = { tone: 'Captured', clap: 'Captured', import: 'Added' }

export const RoomFacts = ({ room }) => {
  const date_label = DATE_LABELS[room.source]
  return (
    <Fieldset title='Details'>
      <FieldsetRow label='Length' value={`${room.lengthSec.toFixed(2)} s`} />
      <FieldsetRow label='Sample rate' value={`${room.sampleRate / 1000} kHz`} />
      <FieldsetRow label='Channels' value={format_channels(room.channels)} />
      <FieldsetRow label='Source' value={is_starter(room) ? 'Starter, modelled' : SOURCES[room.source].label} />
      <FieldsetRow label='Input' value={room.inputDevice || 'None'} />
      {Boolean(room.outputDevice) && <FieldsetRow label='Output' value={room.outputDevice} />}
      <FieldsetRow label='Speaker/mic corrected' value={room.corrected ? 'Yes' : 'No'} />
      {date_label && <FieldsetRow label={date_label} value={dayjs(room.createdAt).format('D MMM YYYY, HH:mm')} />}
    </Fieldset>
  )
}
