// The states of every screen but Capture and Review. See take-screenshots.js for the fields.

const FILLED = 'scenario=filled-library'
const LONG_NAME = 'Multi-storey car park, level 3 west ramp'
const BATCH = ['Old Chapel.wav', 'demo.mp3', 'Steel Plate.wav', 'Old Chapel.wav', 'Grain Silo.aiff', 'Ambisonic.wav']

const search_rooms = (query) => async (app) => {
  await app.press_button('Search')
  await app.page.getByRole('textbox').fill(query)
}

const open_room = (room_name, button_name) => async (app) => {
  await app.open_room(room_name)
  if (button_name) await app.press_button(button_name)
}

const open_settings_page = (name) => (app) => app.press_button('Settings').then(() => app.press_button(name))

const import_until = (file_names, text) => (app) => app.import_files(file_names).then(() => app.wait_for_text(text))

const pause_import_at = (file_names, text) => (app) =>
  app.pause_tasks_at(text).then(() => import_until(file_names, text)(app))

const show_shortened_preview = async (app) => {
  await open_room('Stairwell', 'Preview')(app)
  await app.wait_for_text('Playing')
  await app.page.getByRole('slider', { name: 'Length' }).click({ position: { x: 160, y: 22 } })
}

// The help page calls findLast, so it throws without it.
const show_unexpected_error = async (app) => {
  await app.page.evaluate(() => Reflect.deleteProperty(Array.prototype, 'findLast'))
  await open_settings_page('Host plug-in help')(app)
}

export const LIBRARY_STATES = {
  launch: { blocked_url: /rooms\/.*\.json$/, first_text: 'Afterroom' },
  'launch-storage-error': { query: 'scenario=storage-unavailable', first_text: 'Try again' },
  'unexpected-error': { reach: show_unexpected_error },
  'rooms-fresh': { scroll_target: 'Capture your first room' },
  'rooms-filled': { query: FILLED },
  'rooms-long-and-non-latin-names': { query: FILLED, scroll_target: 'Église Saint-Étienne' },
  'rooms-swiped': { query: FILLED, scroll_target: 'Stairwell', reach: (app) => app.swipe_row_left('Stairwell') },
  'rooms-search': { query: FILLED, has_keyboard: true, reach: search_rooms('room') },
  'rooms-search-empty': { query: FILLED, has_keyboard: true, reach: search_rooms('cathedral') },
  'rooms-audio-missing': { query: 'scenario=missing-audio', scroll_target: 'Audio missing' },
  'rooms-recovered': { query: 'scenario=damaged-json', first_text: 'Recovered room' },
  room: { query: FILLED, reach: open_room('Stairwell') },
  'room-playing': { query: FILLED, reach: show_shortened_preview },
  'room-scrolled': { query: FILLED, scroll_target: '8k', reach: open_room('Stairwell') },
  'room-preview-loading': { blocked_url: /guitar-loop\.wav$/, reach: open_room('Church', 'Preview') },
  'room-starter': { reach: open_room('Concert Hall') },
  'room-mono': { query: FILLED, reach: open_room('Spring tank') },
  'room-long-name': { query: FILLED, reach: open_room(LONG_NAME) },
  'room-non-latin-name': { query: FILLED, reach: open_room('地下鉄のホーム') },
  'room-audio-missing': { query: 'scenario=missing-audio', reach: open_room('Stairwell') },
  'room-rename': { query: FILLED, has_keyboard: true, reach: open_room(LONG_NAME, `Rename ${LONG_NAME}`) },
  'room-delete': { query: FILLED, reach: open_room('Stairwell', 'Delete') },
  'import-reading': { reach: pause_import_at(['Old Chapel.wav'], 'Reading the file') },
  'import-unsupported': { reach: import_until(['Ambisonic.wav'], 'Unsupported file') },
  'import-shortened': { reach: import_until(['Grain Silo.aiff'], 'Review') },
  'import-several': { reach: pause_import_at(BATCH, 'Grain Silo.aiff') },
  'import-several-finished': { reach: import_until(BATCH, 'Done') },
  settings: { reach: (app) => app.press_button('Settings') },
  'settings-write-error': {
    query: 'scenario=settings-write-fails',
    reach: (app) => app.press_button('Settings').then(() => app.choose_option('Teal'))
  },
  help: { reach: open_settings_page('Host plug-in help') },
  'help-android': { query: 'os=android', reach: open_settings_page('Host plug-in help') },
  about: { reach: open_settings_page('About and privacy') }
}
