// The path of every screen. routes.jsx maps them to pages.

import { generatePath } from 'react-router-native'

export const PATHS = Object.freeze({
  rooms: '/',
  room: '/rooms/:room_id',
  capture: '/capture',
  review: '/review',
  import: '/import',
  settings: '/settings',
  help: '/settings/help',
  about: '/settings/about'
})

export const get_room_path = (room) => generatePath(PATHS.room, { room_id: encodeURIComponent(room.id) })
