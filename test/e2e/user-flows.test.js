// The three kinds of user, each through one whole job in real time.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import wavefile from 'wavefile'

import {
  choose_option, get_room_row, import_files, open_room, press_button, swipe_row_left, type_name, wait_for_heading
} from '#dev/browser/user-actions.js'

import { set_up_app_pages } from './app-page.js'

const STARTER_COUNT = 5

const open_app = set_up_app_pages()

const capture_room = async (page, method) => {
  await press_button(page, 'Capture')
  await choose_option(page, method)
  await press_button(page, 'Start')
  await wait_for_heading(page, 'Review')
}

const save_room = async (page, name) => {
  await type_name(page, name)
  await press_button(page, 'Save')
  await wait_for_heading(page, name)
}

const get_user_room_names = async (page) => {
  await wait_for_heading(page, 'Rooms')
  const labels = await page.getByRole('link').evaluateAll((rows) => rows.map((row) => row.ariaLabel))
  return labels.slice(STARTER_COUNT).map((label) => label.split(', ')[0])
}

const get_fact = (page, label) => page.getByLabel(`${label}: `).getAttribute('aria-label')

test('a musician captures a room with a tone and hears it after a restart', async () => {
  const page = await open_app()
  await capture_room(page, 'Tone')
  await save_room(page, 'Stairwell')
  await page.reload()
  await open_room(page, 'Stairwell')
  await press_button(page, 'Preview')
  await page.getByText('Guitar through this room').waitFor()
  assert.equal(await get_fact(page, 'Speaker/mic corrected'), 'Speaker/mic corrected: Yes')
})

test('a musician captures a room with a clap', async () => {
  const page = await open_app()
  await capture_room(page, 'Clap')
  await save_room(page, 'Car park')
  await press_button(page, 'Back')
  assert.match(await get_room_row(page, 'Car park').getAttribute('aria-label'), /^Car park, Clap, Stereo/)
})

test('a collector imports several files, then renames one and deletes another by swiping', async () => {
  const page = await open_app()
  await import_files(page, ['Old Chapel.wav', 'demo.mp3', 'Steel Plate.wav'])
  await press_button(page, 'Done')
  await swipe_row_left(page, 'Old Chapel')
  await press_button(page, 'Rename')
  await type_name(page, 'Chapel')
  await press_button(page, 'Save')
  await swipe_row_left(page, 'Steel Plate')
  await press_button(page, 'Delete')
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
  assert.deepEqual(await get_user_room_names(page), ['Chapel'])
})

test('a collector shares an imported mono room as a stereo 48 kHz WAV', async () => {
  const page = await open_app()
  await import_files(page, ['Steel Plate.wav'])
  await save_room(page, 'Plate')
  const [download] = await Promise.all([page.waitForEvent('download'), press_button(page, 'Share')])
  const { numChannels, sampleRate } = new wavefile.WaveFile(readFileSync(await download.path())).fmt
  assert.deepEqual([download.suggestedFilename(), numChannels, sampleRate], ['Plate.wav', 2, 48000])
})

test('a studio user captures through a USB interface, which is named and not corrected', async () => {
  const page = await open_app({ query: 'scenario=usb-stereo' })
  await capture_room(page, 'Tone')
  await save_room(page, 'Live room')
  assert.equal(await get_fact(page, 'Input'), 'Input: USB Audio Interface')
  assert.equal(await get_fact(page, 'Speaker/mic corrected'), 'Speaker/mic corrected: No')
})
