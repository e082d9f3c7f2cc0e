// What the user reads when something in the library fails. A full disk replaces the detail: see storage-errors.js.

export const ROOM_FAILURES = Object.freeze({
  open: {
    message: 'Your rooms couldn’t be opened',
    detail: 'Nothing has been deleted. Try again, or restart your phone.'
  },
  index: {
    message: 'The room list couldn’t be updated',
    detail: 'Your rooms are safe. Afterroom may take longer to open next time.'
  },
  save: { message: 'The room couldn’t be saved' },
  rename: {
    message: 'The new name couldn’t be saved',
    detail: 'It applies until you close Afterroom. Try again to keep it.'
  },
  duplicate: { message: 'The room couldn’t be duplicated' },
  delete: { message: 'The room couldn’t be deleted' },
  share: { message: 'The room couldn’t be shared' },
  import: {
    message: 'The file couldn’t be imported',
    detail: 'If it’s in cloud storage, download it to your phone, then try again.'
  },
  empty_name: { message: 'A name can’t be empty', detail: 'Enter a name for this room.' },
  starter: {
    message: 'Starter rooms can’t be changed',
    detail: 'Duplicate this room to get a copy of your own.'
  },
  not_found: { message: 'This room has been deleted', detail: 'Choose another room.' },
  missing_audio: {
    message: 'This room’s audio is missing',
    detail: 'If you have a copy of its file, import that. You can then delete this room.'
  },
  unreadable_audio: {
    message: 'This room’s audio couldn’t be read',
    detail: 'Try again. If it keeps happening, the file is damaged: import a copy if you have one.'
  }
})
