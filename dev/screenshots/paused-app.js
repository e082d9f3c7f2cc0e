// Drives the preview with its clock paused, so that a passing state holds still for as many pictures as are needed.

import * as actions from '#dev/browser/user-actions.js'

const TICK_MS = 100
const SETTLE_MS = 1000
const MAX_TICK_COUNT = 600
const START_TIME = new Date('2027-01-08T14:05:00')

// Runs in the page. Under a paused clock a computation never uses up its time slice, so it would finish between two
// pictures. While `text` is on screen, each reading of the clock therefore takes time, and after a few slices the
// computation's zero-delay timer is dropped.
const pause_tasks_at = (text) => {
  const READING_MS = 1
  const PAUSE_AFTER_MS = 48
  const { setTimeout: set_timer, Date: { now: read_clock } } = window
  let elapsed_ms = 0
  Date.now = () => {
    if (elapsed_ms < 2 * PAUSE_AFTER_MS && document.body.textContent.includes(text)) elapsed_ms += READING_MS
    return read_clock() + elapsed_ms
  }
  window.setTimeout = (callback, delay_ms) =>
    elapsed_ms >= PAUSE_AFTER_MS && delay_ms === undefined ? 0 : set_timer(callback, delay_ms)
}

export const open_paused_app = async ({ page, query, blocked_url }) => {
  await page.clock.install({ time: START_TIME })
  await page.clock.pauseAt(START_TIME.getTime() + 10_000)
  if (blocked_url) await page.route(blocked_url, () => {})
  await page.goto(`/?${query}`)

  const advance_clock = (duration_ms) => page.clock.runFor(duration_ms)

  const advance_until_visible = async (locator) => {
    for (let tick_count = 0; !await locator.isVisible(); tick_count++) {
      if (tick_count === MAX_TICK_COUNT) throw new Error(`${locator} did not appear in ${MAX_TICK_COUNT} ticks.`)
      await advance_clock(TICK_MS)
    }
  }

  // React renders between clock calls, so the first call starts an animation and the second finishes it.
  const settle_animations = async () => {
    await advance_clock(TICK_MS)
    await advance_clock(SETTLE_MS)
  }

  const bind_action = (action) => async (argument) => {
    await action(page, argument)
    await settle_animations()
  }

  return {
    page,
    advance_clock,
    wait_for_text: (text) =>
      advance_until_visible(page.getByText(text, { exact: true }).last()).then(settle_animations),
    press_button: bind_action(actions.press_button),
    choose_option: bind_action(actions.choose_option),
    type_name: bind_action(actions.type_name),
    swipe_row_left: bind_action(actions.swipe_row_left),
    open_room: bind_action(actions.open_room),
    import_files: (file_names) => actions.import_files(page, file_names),
    pause_tasks_at: (text) => page.evaluate(pause_tasks_at, text)
  }
}
