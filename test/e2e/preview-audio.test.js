// What Preview sounds like: the shipping graph, rendered by Chromium's Web Audio implementation and measured here.

import assert from 'node:assert/strict'
import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { after, before, test } from 'node:test'

import { build } from 'rolldown'

import { read_audio_file } from '#core/audio-file/read-audio-file.js'
import { amplitude_to_db } from '#core/dsp/decibels.js'
import { create_filter } from '#core/dsp/filter.js'
import { design_high_pass } from '#core/dsp/filter-design.js'
import { get_peak } from '#core/dsp/levels.js'
import { STOP_FADE_MS } from '#core/preview/preview-graph.js'
import { create_draft } from '#core/rooms/draft.js'
import { start_preview_browser } from '#dev/browser/preview-browser.js'
import { run_steps, run_task } from '#dev/run-steps.js'
import { create_node_files } from '#dev/stand-ins/node-files.js'
import {
  concatenate_signals, create_decay, create_impulse, create_pink_noise, create_sine, get_error_db, get_rms_db
} from '#test/support/signals.js'

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../../assets')
// The graph starts its loop 50 ms in, and plays it 3 dB down.
const START_FRAME = 2400
const OUTPUT_GAIN = 10 ** (-3 / 20)
const ECHO_FRAME = 1000
const CLICK = create_impulse({ frame_count: 96000 })
const SINE = create_sine({ frequency_hz: 220, duration_sec: 1, amplitude: 0.25 })
// Periodic, so that its level over one period does not depend on where the period starts.
const PINK_NOISE = create_pink_noise({ frame_count: 2 ** 17 })

let browser, page

before(async () => {
  const input = path.join(import.meta.dirname, 'render-preview.js')
  const { output } = await build({ input, write: false, output: { format: 'iife', name: 'renderer' } })
  browser = await start_preview_browser()
  page = await browser.create_page()
  await page.addScriptTag({ content: output[0].code })
})

after(() => browser.close())

const render_room = ({ channels, mix_percent = 100, length_percent = 100, duration_sec = 2, calls = [], ...rest }) => {
  const { metadata } = run_steps(create_draft({ channels, source: 'import' }))
  const parameters = { channels, wet_gain: metadata.wetGain, mix_percent, length_percent, duration_sec, calls, ...rest }
  return page.evaluate((page_parameters) => window.renderer.render_preview(page_parameters), parameters)
}

const create_stereo_decay = (decay) => [1, 2].map((seed) => create_decay({ ...decay, seed }))

const create_echo = () => [create_impulse({ frame_count: 4800, index: ECHO_FRAME })]

const read_asset = async (asset_path) => {
  const file_path = path.join(ASSETS_DIRECTORY, asset_path)
  return (await read_audio_file({ files: create_node_files(), path: file_path, run_task })).channels
}

const measure_wet_level_db = async (channels) => {
  const output = await render_room({ channels, loop_samples: PINK_NOISE, duration_sec: 6 })
  return get_rms_db(concatenate_signals(...output.map((samples) => samples.subarray(-PINK_NOISE.length))))
}

// A 220 Hz sine has nothing above 5 kHz once the reverb of its own onset has died away, which takes a second.
const measure_click_dbfs = (samples) =>
  amplitude_to_db(get_peak(create_filter(design_high_pass({ cutoff_hz: 5000, order: 8 }))(samples).subarray(48000)))

const assert_close = ({ actual, expected, tolerance }) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not within ${tolerance} of ${expected}`)

const assert_below = ({ actual, limit }) => assert.ok(actual < limit, `${actual} is not below ${limit}`)

for (const mix_percent of [0, 30, 50, 100]) {
  test(`Mix ${mix_percent} has equal-power gains in both channels, with a mono room too`, async () => {
    const output = await render_room({ channels: create_echo(), loop_samples: CLICK, mix_percent })

    const angle = mix_percent * Math.PI / 200
    for (const samples of output) {
      const [dry_gain, wet_gain] = [0, ECHO_FRAME].map((frame) => samples[START_FRAME + frame] / OUTPUT_GAIN)
      assert_close({ actual: dry_gain, expected: Math.cos(angle), tolerance: 0.001 })
      assert_close({ actual: wet_gain, expected: Math.sin(angle), tolerance: 0.005 })
    }
  })
}

test('a stereo room keeps its channels apart', async () => {
  const channels = [100, 200].map((index) => create_impulse({ frame_count: 4800, index }))
  const output = await render_room({ channels, loop_samples: CLICK })

  assert.deepEqual(output.map((samples) => samples.findIndex((sample) => sample > 0.01) - START_FRAME), [100, 200])
})

test('short, long, loud and quiet rooms are within 1 dB of each other', async () => {
  const levels_db = []
  for (const rt60_sec of [0.3, 3]) {
    for (const rms of [0.25, 0.008]) levels_db.push(await measure_wet_level_db(create_stereo_decay({ rt60_sec, rms })))
  }

  assert_below({ actual: Math.max(...levels_db) - Math.min(...levels_db), limit: 1 })
})

test('padding a room with zeros from 1 s to 16 s changes its level by less than 0.1 dB', async () => {
  const channels = create_stereo_decay({ rt60_sec: 1 })
  const padded_channels = channels.map((samples) => concatenate_signals(samples, new Float32Array(15 * 48000)))

  const expected = await measure_wet_level_db(channels)
  assert_close({ actual: await measure_wet_level_db(padded_channels), expected, tolerance: 0.1 })
})

test('Length 50 keeps the first half at its level, ending in a linear 50 ms fade', async () => {
  const render_at_length = (length_percent) =>
    render_room({ channels: [create_decay({ rt60_sec: 2, duration_sec: 1 })], loop_samples: CLICK, length_percent })
  const [whole] = await render_at_length(100)
  const [half] = await render_at_length(50)

  const get_envelope = (frame) => Math.min(1, Math.max(0, (START_FRAME + 24000 - 1 - frame) / 2400))
  const errors = half.map((sample, frame) => sample - whole[frame] * get_envelope(frame))
  assert_below({ actual: amplitude_to_db(get_peak(errors) / get_peak(whole)), limit: -100 })
})

test('after a live change of Length, the room sounds as if it had started at that Length', async () => {
  const render_noise = (options) => render_room({
    channels: [create_decay({ rt60_sec: 1 })], loop_samples: PINK_NOISE, mix_percent: 50, duration_sec: 5, ...options
  })
  const [expected] = await render_noise({ length_percent: 20 })
  const [actual] = await render_noise({ calls: [{ time_sec: 3, method: 'set_length', value: 20 }] })

  const error_db = get_error_db({ actual: actual.subarray(-48000), expected: expected.subarray(-48000) })
  assert_below({ actual: error_db, limit: -60 })
})

for (const [method, value] of [['set_mix', 0], ['set_length', 10], ['stop']]) {
  test(`${method}() does not click`, async () => {
    // At a peak of the sine, where an abrupt change is loudest.
    const calls = [{ time_sec: 1.208, method, value }]
    const [samples] = await render_room({ channels: [create_decay({ rt60_sec: 0.8 })], loop_samples: SINE, calls })

    assert_below({ actual: measure_click_dbfs(samples), limit: -70 })
  })
}

test('stop() is silent by the time the context is closed', async () => {
  const calls = [{ time_sec: 1.2, method: 'stop' }]
  const [samples] = await render_room({ channels: create_echo(), loop_samples: SINE, calls })

  assert_below({ actual: amplitude_to_db(get_peak(samples.subarray(48 * (1200 + STOP_FADE_MS)))), limit: -90 })
})

test('the guitar loop keeps 3 dB of headroom in every starter room', async () => {
  const [loop_samples] = await read_asset('audio/guitar-loop.wav')
  const file_names = (await readdir(path.join(ASSETS_DIRECTORY, 'rooms'))).filter((name) => name.endsWith('.wav'))
  assert.equal(file_names.length, 5)

  for (const file_name of file_names) {
    const channels = await read_asset(`rooms/${file_name}`)
    const output = await render_room({ channels, loop_samples, mix_percent: 50, duration_sec: 10 })
    assert_below({ actual: amplitude_to_db(Math.max(...output.map(get_peak))), limit: -3 })
  }
})
