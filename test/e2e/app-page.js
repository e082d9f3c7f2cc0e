// Opens the app in Chromium for an end-to-end test. The test fails on any console error, uncaught exception or
// request to another origin.

import assert from 'node:assert/strict'
import { after, afterEach, before } from 'node:test'

import { start_preview_browser } from '#dev/browser/preview-browser.js'
import { wait_for_heading } from '#dev/browser/user-actions.js'

// Call at the top of a test file. The returned function resolves to a page that shows Rooms on a fresh install.
export const set_up_app_pages = () => {
  let browser
  let page
  let problems

  before(async () => { browser = await start_preview_browser() })
  after(() => browser.close())
  afterEach(async () => {
    await page.close()
    assert.deepEqual(problems, [])
  })

  return async ({ query = '', ...page_options } = {}) => {
    problems = []
    page = await browser.create_page(page_options)
    page.on('console', (message) => message.type() === 'error' && problems.push(`console error: ${message.text()}`))
    page.on('pageerror', (error) => problems.push(`uncaught exception: ${error.message}`))
    await page.route((url) => url.origin !== browser.origin, (route) => {
      problems.push(`request to another origin: ${route.request().url()}`)
      return route.abort()
    })
    await page.goto(`/?${query}`)
    await wait_for_heading(page, 'Rooms')
    return page
  }
}
