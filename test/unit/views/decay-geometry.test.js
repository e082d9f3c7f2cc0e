import fc from 'fast-check'

import { get_curve_paths, get_time_ticks, get_visible_points } from '#views/components/room/decay-geometry.js'

test('a curve ends where it crosses -60 dB', () => {
  const points = get_visible_points({ curve_db: [0, -40, -80], length_sec: 2 })
  expect(points.at(-1)).toEqual({ time_sec: 1.5, level_db: -60 })
})

test('a curve that stays above -60 dB keeps every point', () => {
  expect(get_visible_points({ curve_db: [0, -10, -20], length_sec: 2 })).toHaveLength(3)
})

test('the area closes the line along the floor', () => {
  const points = [{ time_sec: 0, level_db: 0 }, { time_sec: 1, level_db: -30 }]
  const { area } = get_curve_paths({ points, get_x: (time_sec) => 100 * time_sec, get_y: (level_db) => 0 - level_db })
  expect(area).toBe('M0.0 0.0L100.0 30.0V60H0Z')
})

test.each([
  [0.38, ['0', '0.1', '0.2', '0.3', '0.4']],
  [1.92, ['0', '0.5', '1.0', '1.5', '2.0']],
  [20, ['0', '5', '10', '15', '20']]
])('the time axis of %f s has round ticks', (duration_sec, expected_labels) => {
  expect(get_time_ticks(duration_sec).map(({ label }) => label)).toEqual(expected_labels)
})

test('the ticks of any room length have distinct labels', () => {
  fc.assert(fc.property(fc.integer({ min: 64, max: 20 * 48000 }), (frame_count) => {
    const labels = get_time_ticks(frame_count / 48000).map(({ label }) => label)
    expect(new Set(labels).size).toBe(labels.length)
  }), { seed: 1 })
})
