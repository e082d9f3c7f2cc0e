// Saves every screen and state as build/screenshots/<state>.<size>.<scheme>.png.
// Usage: npm run screenshots -- [PART_OF_STATE_NAME...]
//
// A state may have `query` (see simulator-controls.js), `blocked_url` (requests left unanswered), `first_text` (what
// ends the launch), `reach(app)` (the steps from there), `scroll_target` (a text that is scrolled to the centre) and
// `has_keyboard` (the window ends where a keyboard begins).

import { availableParallelism } from 'node:os'

import limit_concurrency from 'p-limit'

import { start_preview_browser } from '#dev/browser/preview-browser.js'

import { CAPTURE_STATES } from './capture-states.js'
import { LIBRARY_STATES } from './library-states.js'
import { open_paused_app } from './paused-app.js'

const OUTPUT_DIRECTORY = 'build/screenshots'
const FRAME_MS = 17
const LAYOUT_FRAME_COUNT = 3

const PHONE = { width: 393, height: 852, keyboard_height: 336, top: 54, bottom: 34, text_scale: 1 }
// The compact sizes come last, because they unmount Capture's level history.
const SIZES = {
  phone: PHONE,
  tablet: { width: 820, height: 1180, keyboard_height: 340, top: 24, bottom: 20, text_scale: 1 },
  small: { width: 320, height: 568, keyboard_height: 253, top: 20, bottom: 0, text_scale: 1 },
  'large-text': { ...PHONE, text_scale: 2 }
}

// Measuring a view and redrawing it each take a real frame and a frame of the paused clock.
const wait_for_layout = async ({ page, advance_clock }) => {
  for (let frame_index = 0; frame_index < LAYOUT_FRAME_COUNT; frame_index++) {
    await page.waitForTimeout(FRAME_MS)
    await advance_clock(FRAME_MS)
  }
}

const scroll_to_text = (page, text) =>
  page.getByText(text, { exact: true }).last().evaluate((element) => element.scrollIntoView({ block: 'center' }))

const save_variants = async ({ app, name, state: { scroll_target, has_keyboard } }) => {
  const { page } = app
  const devtools = await page.context().newCDPSession(page)
  for (const [size_name, { width, height, keyboard_height, top, bottom, text_scale }] of Object.entries(SIZES)) {
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom: has_keyboard ? 0 : bottom } })
    await page.setViewportSize({ width, height: has_keyboard ? height - keyboard_height : height })
    await page.evaluate(() => dispatchEvent(new Event('resize')))
    await page.locator('[name=text_scale]').selectOption(String(text_scale), { force: true })
    await wait_for_layout(app)
    if (scroll_target) await scroll_to_text(page, scroll_target)

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme })
      await wait_for_layout(app)
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${size_name}.${colorScheme}.png` })
    }
  }
}

const save_state = async ({ browser, name, state }) => {
  const { query = '', blocked_url, first_text = 'Rooms', reach } = state
  const page = await browser.create_page({ deviceScaleFactor: 2 })
  const app = await open_paused_app({ page, query, blocked_url })
  await app.wait_for_text(first_text)
  await reach?.(app)
  await save_variants({ app, name, state })
  await page.close()
  console.log(name)
}

const filters = process.argv.slice(2)
const selected_states = Object.entries({ ...LIBRARY_STATES, ...CAPTURE_STATES })
  .filter(([name]) => filters.length === 0 || filters.some((filter) => name.includes(filter)))
const enqueue_state = limit_concurrency(availableParallelism())
const browser = await start_preview_browser()
try {
  await Promise.all(selected_states.map(([name, state]) => enqueue_state(() => save_state({ browser, name, state }))))
} finally {
  await browser.close()
}
