// Flattens the rooms into section headers and rows with known offsets, so that a list of any size can be scrolled
// to any room without measuring the rows before it.

import { is_starter } from '#core/rooms/starter-rooms.js'
import { get_text_style } from '#styles/typography.js'

const HEADER_PADDING = 20
const ROW_PADDING = 26

const get_heights = ({ text_scale, is_large_text }) => {
  const get_line_height = (variant) => get_text_style({ variant, text_scale }).lineHeight
  // With large text, the RT60 moves under the thumbnail and the name may take two lines.
  const name_line_count = is_large_text ? 2 : 1
  return {
    header: HEADER_PADDING + get_line_height('label'),
    row: ROW_PADDING + name_line_count * get_line_height('row_title') + get_line_height('row_detail')
  }
}

// Items have FlatList's `length` and `offset`, and either `room` or a header's `title` and `count`.
export const create_list_items = ({ rooms, is_filtered, text_scale, is_large_text }) => {
  const heights = get_heights({ text_scale, is_large_text })
  const sections = [
    { title: 'Starter rooms', section_rooms: rooms.filter(is_starter) },
    { title: 'Your rooms', section_rooms: rooms.filter((room) => !is_starter(room)) }
  ]

  const items = []
  let offset = 0
  for (const { title, section_rooms } of sections) {
    if (is_filtered && section_rooms.length === 0) continue
    items.push({ key: title, title, count: section_rooms.length, length: heights.header, offset })
    offset += heights.header
    for (const room of section_rooms) {
      items.push({ key: room.id, room, length: heights.row, offset })
      offset += heights.row
    }
  }
  return items
}
