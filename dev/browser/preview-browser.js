// Starts the preview server and a headless Chromium, for the end-to-end tests and the screenshots. Chromium is
// CHROMIUM_PATH, or `chromium` on the PATH.

import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import { chromium } from 'playwright-core'
import { createServer } from 'vite'

const PHONE_VIEWPORT = { width: 393, height: 852 }
// Covers the first page load, in which Vite bundles the libraries, on a busy two-core machine.
const ACTION_TIMEOUT_MS = 90_000

const find_chromium = () => {
  const candidates = process.env.PATH.split(delimiter).map((directory) => join(directory, 'chromium'))
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!path) throw new Error('chromium is not on the PATH: install it, or set CHROMIUM_PATH to its executable.')
  return path
}

export const start_preview_browser = async () => {
  const executablePath = find_chromium()
  const server = await createServer({
    configFile: join(import.meta.dirname, '../vite.config.js'),
    server: { host: '127.0.0.1', hmr: false, watch: null, forwardConsole: false },
    logLevel: 'error'
  })
  await server.listen()
  const { origin } = new URL(server.resolvedUrls.local[0])
  // Hinting would round glyph widths to whole pixels, which a phone does not do.
  const browser = await chromium.launch({ executablePath, args: ['--font-render-hinting=none'] })

  // Each page has storage of its own, like a fresh install. Its relative URLs resolve against the preview.
  const create_page = async (options) => {
    const page = await browser.newPage({ baseURL: origin, viewport: PHONE_VIEWPORT, ...options })
    page.setDefaultTimeout(ACTION_TIMEOUT_MS)
    return page
  }

  const close = async () => {
    await browser.close()
    await server.close()
  }

  return { origin, create_page, close }
}
