// Gestures, scrolling and motion, which need real layout.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  drag_pointer, get_button, get_room_row, open_room, press_button, swipe_row_left, wait_for_heading
} from '#dev/browser/user-actions.js'

import { set_up_app_pages } from './app-page.js'

const SMALL_PHONE = { width: 320, height: 568 }
const EDGE_SWIPE = { from: { x: 4, y: 500 }, to: { x: 300, y: 500 } }

const open_app = set_up_app_pages()

// Hovering waits until the element has stopped moving and nothing covers it.
const get_settled_box = (locator) => locator.hover().then(() => locator.boundingBox())

test('a swipe from the left edge opens Settings', async () => {
  const page = await open_app()
  await drag_pointer(page, EDGE_SWIPE)
  await wait_for_heading(page, 'Settings')
  assert.equal(await page.getByRole('radio').count(), 3 + 7)
})

test('a swipe from the left edge goes back from a room', async () => {
  const page = await open_app()
  await open_room(page, 'Church')
  await get_settled_box(get_button(page, 'Share'))
  await drag_pointer(page, EDGE_SWIPE)
  await wait_for_heading(page, 'Rooms')
  assert.equal(await get_button(page, 'Share').count(), 0)
})

test('dragging the Mix slider past its end sets 100%', async () => {
  const page = await open_app()
  await open_room(page, 'Church')
  const slider = page.getByRole('slider', { name: 'Mix' })
  const { x, y, width, height } = await get_settled_box(slider)
  await drag_pointer(page, { from: { x: x + width / 2, y: y + height / 2 }, to: { x: x + width, y: y + height / 2 } })
  await slider.getByText('100%').waitFor()
  assert.equal(await slider.getAttribute('aria-valuenow'), '100')
})

test('the list keeps its scroll position while a room is open', async () => {
  const page = await open_app({ query: 'scenario=filled-library' })
  const { y: expected_y } = await get_settled_box(get_room_row(page, 'Kitchen'))
  await open_room(page, 'Kitchen')
  await press_button(page, 'Back')
  assert.equal((await get_room_row(page, 'Kitchen').boundingBox()).y, expected_y)
})

test('a swiped row closes when another room is opened', async () => {
  const page = await open_app({ query: 'scenario=filled-library' })
  await swipe_row_left(page, 'Stairwell')
  await get_button(page, 'Rename').waitFor()
  await open_room(page, 'Church')
  await press_button(page, 'Back')
  await get_settled_box(get_button(page, 'Capture'))
  assert.equal(await get_button(page, 'Rename').count(), 0)
})

test('a search typed over a scrolled list shows its first match', async () => {
  const page = await open_app({ query: 'scenario=filled-library', viewport: SMALL_PHONE })
  await get_settled_box(get_room_row(page, 'Kitchen'))
  await press_button(page, 'Search')
  await page.keyboard.type('r')
  await get_room_row(page, 'Live Studio').waitFor({ state: 'detached' })
  await get_settled_box(get_button(page, 'Clear'))
  const { y } = await get_room_row(page, 'Small Room').boundingBox()
  assert.ok(y > 0, `the first match starts at ${y}`)
})

test('a tap on the scrim closes Settings', async () => {
  const page = await open_app()
  await press_button(page, 'Settings')
  await get_settled_box(get_button(page, 'Close settings'))
  await page.mouse.click(370, 500)
  await wait_for_heading(page, 'Rooms')
  assert.equal(await page.getByRole('radio').count(), 0)
})

test('a new room is in view on return to the list of a small phone', async () => {
  const page = await open_app({ query: 'scenario=filled-library', viewport: SMALL_PHONE })
  await open_room(page, 'Small Room')
  await press_button(page, 'Duplicate')
  await wait_for_heading(page, 'Small Room 2')
  await press_button(page, 'Back')
  const footer = await get_settled_box(get_button(page, 'Capture'))
  const { y, height } = await get_room_row(page, 'Small Room 2').boundingBox()
  assert.ok(y > 0 && y + height <= footer.y, `the row spans ${y} to ${y + height}; the footer starts at ${footer.y}`)
})

test('a list of 5,000 rooms mounts only the rows near the screen', async () => {
  const page = await open_app({ query: 'scenario=large-library' })
  await get_room_row(page, 'Church').hover()
  await page.mouse.wheel(0, 100_000)
  await page.getByRole('link', { name: / 14\d\d, / }).first().waitFor()
  const row_count = await page.getByRole('link').count()
  assert.ok(row_count < 80, `${row_count} rows are mounted`)
})

test('a page does not slide under Reduce Motion', async () => {
  const page = await open_app({ reducedMotion: 'reduce' })
  await page.clock.install()
  await page.clock.pauseAt(Date.now() + 60_000)
  await open_room(page, 'Church')
  await wait_for_heading(page, 'Church')
  // A sixth of the time that the slide takes.
  await page.clock.runFor(48)
  assert.equal((await get_button(page, 'Share').boundingBox()).x, 16)
})
