// Builds every service of the app over one platform object, with the settings already read.

import { create_capture_session } from './capture/capture-session.js'
import { create_preview_player } from './preview/preview-player.js'
import { create_importer } from './rooms/importer.js'
import { create_review_store } from './rooms/review-store.js'
import { ROOM_FAILURES } from './rooms/room-failures.js'
import { create_room_store } from './rooms/room-store.js'
import { create_room_sharer } from './rooms/share-room.js'
import { create_settings_store } from './settings/settings-store.js'
import { create_storage_error } from './storage/storage-errors.js'
import { create_task_runner } from './task-runner.js'

export const create_services = async ({ platform }) => {
  const { os, files, storage, picker, share_file, create_uuid, notify_rooms_changed } = platform
  const run_task = create_task_runner({ yield_to_event_loop: platform.yield_to_event_loop })
  const directories = await files.get_directories().catch((cause) => {
    throw create_storage_error({ ...ROOM_FAILURES.open, cause })
  })

  const settings_store = create_settings_store({ storage, files, directories, notify_rooms_changed })
  await settings_store.open()
  const room_store = create_room_store({ files, storage, directories, run_task, create_uuid, notify_rooms_changed })
  const review_store = create_review_store({ files, directories, room_store, run_task })

  // Separate from creation, so that the launch screen already has the user's theme while the rooms are read.
  const open_library = async () => {
    await room_store.open()
    await review_store.open()
  }

  return {
    os,
    picker,
    open_system_settings: platform.permissions.open_settings,
    open_library,
    settings_store,
    room_store,
    review_store,
    importer: create_importer({ files, directories, room_store, review_store, run_task }),
    share_room: create_room_sharer({ files, directories, room_store, run_task, share_file }),
    capture_session: create_capture_session({ platform, directories, run_task, settings_store, review_store }),
    preview_player: create_preview_player({ platform, directories, run_task })
  }
}
