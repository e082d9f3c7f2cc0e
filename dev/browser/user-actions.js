// What a user does to the app, as Playwright steps.

import { SAMPLE_FILES } from '#test/support/sample-files.js'

// Controls hidden from screen readers do not match.
export const get_button = (page, name) => page.getByRole('button', { name, exact: true })

export const press_button = (page, name) => get_button(page, name).last().click()

export const choose_option = (page, name) => page.getByRole('radio', { name, exact: true }).click()

export const get_room_row = (page, room_name) => page.getByRole('link', { name: new RegExp(`^${room_name}, `) })

export const wait_for_heading = (page, name) => page.getByRole('heading', { name, exact: true }).waitFor()

export const type_name = (page, name) => page.getByRole('textbox', { name: 'Name' }).fill(name)

export const drag_pointer = async (page, { from, to }) => {
  await page.mouse.move(from.x, from.y)
  await page.mouse.down()
  await page.mouse.move(to.x, to.y, { steps: 12 })
  await page.mouse.up()
}

export const swipe_row_left = async (page, room_name) => {
  const row = get_room_row(page, room_name)
  // Hovering waits until the row is in view and has stopped moving.
  await row.hover()
  const { x, y, width, height } = await row.boundingBox()
  const from = { x: x + width - 20, y: y + height / 2 }
  await drag_pointer(page, { from, to: { ...from, x: from.x - 200 } })
}

// `file_names` are keys of SAMPLE_FILES.
export const import_files = async (page, file_names) => {
  const [file_chooser] = await Promise.all([page.waitForEvent('filechooser'), press_button(page, 'Import')])
  await file_chooser.setFiles(file_names.map((name) => (
    { name, mimeType: 'application/octet-stream', buffer: Buffer.from(SAMPLE_FILES[name]()) }
  )))
}

export const open_room = (page, room_name) => get_room_row(page, room_name).click()
