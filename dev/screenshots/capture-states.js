// The states of Capture and Review. See take-screenshots.js for the fields.

const start_capture = async (app, method = 'Tone') => {
  await app.press_button('Capture')
  await app.choose_option(method)
  await app.press_button('Start')
}

const open_capture = (app) => app.press_button('Capture')

const capture_until = (text, method) => async (app) => {
  await start_capture(app, method)
  await app.wait_for_text(text)
}

const open_review = capture_until('Review')

const show_sweep = async (app) => {
  await capture_until('Keep still')(app)
  await app.advance_clock(2900)
}

const show_processing = async (app) => {
  await start_capture(app)
  await app.pause_tasks_at('Processing')
  await app.wait_for_text('Processing')
}

export const CAPTURE_STATES = {
  'capture-idle': { reach: open_capture },
  'capture-idle-clap': { reach: (app) => open_capture(app).then(() => app.choose_option('Clap')) },
  'capture-permission-not-asked': { query: 'scenario=permission-ask', reach: open_capture },
  'capture-permission-denied': { query: 'scenario=permission-denied', reach: open_capture },
  'capture-bluetooth': { query: 'scenario=bluetooth', reach: open_capture },
  'capture-low-volume': { query: 'scenario=low-volume', reach: open_capture },
  'capture-external-device': { query: 'scenario=usb-stereo', reach: open_capture },
  'capture-countdown': { reach: start_capture },
  'capture-sweep': { reach: show_sweep },
  'capture-tail': { reach: capture_until('Listening as the room dies away.') },
  'capture-processing': { reach: show_processing },
  'capture-clap': { query: 'scenario=silence', reach: capture_until('Clap once now', 'Clap') },
  'capture-clap-tail': { reach: capture_until('Keep still', 'Clap') },
  'capture-failed-too-loud': { query: 'scenario=clipping', reach: capture_until('Nothing saved') },
  'capture-failed-no-clap': { query: 'scenario=quiet-clap', reach: capture_until('Nothing saved', 'Clap') },
  'capture-failed-no-tone': { query: 'scenario=muted-speaker', reach: capture_until('Nothing saved') },
  'capture-failed-interrupted': { query: 'scenario=call', reach: capture_until('Nothing saved') },
  'capture-failed-microphone': { query: 'scenario=dead-recorder', reach: capture_until('Nothing saved') },
  'capture-failed-bluetooth': { query: 'scenario=bluetooth', reach: capture_until('Nothing saved') },
  review: { reach: open_review },
  'review-low-signal': { query: 'scenario=noisy-room', reach: open_review },
  'review-disturbed': { query: 'scenario=door-slam', reach: open_review },
  'review-external-device': { query: 'scenario=usb-stereo', reach: open_review },
  'review-keyboard': { has_keyboard: true, reach: (app) => open_review(app).then(() => app.type_name('Stairwell')) },
  'review-name-empty': { has_keyboard: true, reach: (app) => open_review(app).then(() => app.type_name('')) },
  'review-discard': { reach: (app) => open_review(app).then(() => app.press_button('Discard')) },
  'review-disk-full': {
    query: 'scenario=full-disk',
    reach: (app) => open_review(app).then(() => app.press_button('Save'))
  }
}
