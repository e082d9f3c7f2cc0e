// Saves every screen and state as build/screenshots/<state>.<size>.<scheme>.png.
// Usage: npm run screenshots -- [PART_OF_STATE_NAME...]
//
// A state may have `query` (see simulator-controls.js), `blocked_url` (requests left unanswered), `first_text` (what
// ends the launch), `reach(app)` (the steps from there) and `has_keyboard` (the window ends where a keyboard begins).

import { start_preview_browser } from '#dev/browser/preview-browser.js'

import { CAPTURE_STATES } from './capture-states.js'
import { LIBRARY_STATES } from './library-states.js'
import { open_paused_app } from './paused-app.js'

const OUTPUT_DIRECTORY = 'build/screenshots'
const FRAME_MS = 17

const PHONE = { width: 393, height: 852, keyboard_height: 336, top: 54, bottom: 34, text_scale: 1 }
const SIZES = {
  phone: PHONE,
  small: { width: 320, height: 568, keyboard_height: 253, top: 20, bottom: 0, text_scale: 1 },
  'large-text': { ...PHONE, text_scale: 2 },
  tablet: { width: 820, height: 1180, keyboard_height: 340, top: 24, bottom: 20, text_scale: 1 }
}

const save_variants = async ({ app: { page, advance_clock }, name, has_keyboard }) => {
  const devtools = await page.context().newCDPSession(page)
  for (const [size_name, { width, height, keyboard_height, top, bottom, text_scale }] of Object.entries(SIZES)) {
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom: has_keyboard ? 0 : bottom } })
    await page.setViewportSize({ width, height: has_keyboard ? height - keyboard_height : height })
    await page.evaluate(() => dispatchEvent(new Event('resize')))
    await page.locator('[name=text_scale]').selectOption(String(text_scale), { force: true })

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme })
      // Measuring a view and redrawing it each take a real frame and a frame of the paused clock.
      for (let frame_index = 0; frame_index < 3; frame_index++) {
        await page.waitForTimeout(FRAME_MS)
        await advance_clock(FRAME_MS)
      }
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${size_name}.${colorScheme}.png` })
    }
  }
}

const save_state = async ({ browser, name, state: { query = '', blocked_url, first_text, reach, has_keyboard } }) => {
  const page = await browser.create_page({ deviceScaleFactor: 2 })
  const app = await open_paused_app({ page, query, blocked_url })
  await app.wait_for_text(first_text ?? 'Rooms')
  await reach?.(app)
  await save_variants({ app, name, has_keyboard })
  await page.close()
}

const filters = process.argv.slice(2)
const browser = await start_preview_browser()
try {
  for (const [name, state] of Object.entries({ ...LIBRARY_STATES, ...CAPTURE_STATES })) {
    if (filters.length > 0 && !filters.some((filter) => name.includes(filter))) continue
    await save_state({ browser, name, state })
    console.log(name)
  }
} finally {
  await browser.close()
}
