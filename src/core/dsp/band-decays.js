// Measures how each band of a captured response decays, and how much of it stands clear of the noise.

import { count_undisturbed_segments } from './band-disturbances.js'
import { resolve_slopes } from './band-slopes.js'
import { BANDS, count_segments } from './bands.js'
import { fit_decay, match_initial_energy } from './decay-fit.js'
import { db_to_power } from './decibels.js'
import { get_peak } from './levels.js'
import { count_segments_above, find_plateau_energy } from './noise-floor.js'

// The earlier segments overlap the silence that replaces the direct sound.
export const FIRST_FULL_SEGMENT = 2
// A band is fitted until it is within 6 dB of its noise floor, and kept until it is within 3 dB.
const FIT_END_RATIO = db_to_power(6)
const TRUNCATION_RATIO = db_to_power(3)
// Bounds a decay that meets no noise, relative to its loudest segment.
const LOWEST_FLOOR_RATIO = db_to_power(-75)
// The first span that any band reaches decides which fits are usable. The second serves a very noisy capture.
const USABLE_SPANS_DB = [12, 6]
// Traffic and ventilation fluctuate, so a low band must also start well above them.
const RUMBLE_LIMIT_HZ = 500
const RUMBLE_CLEARANCE_RATIO = db_to_power(20)
const OPENING_DECAY_DB = 10
const MINIMUM_OPENING_SEGMENT_COUNT = count_segments(0.1)

// For each band: its `energies` up to any disturbance, its `noise_energy`, and the segment counts at which its fit
// and its kept part end.
export function * delimit_bands ({ band_energies, noise_energies, echo_segment_count }) {
  const undisturbed_counts = count_undisturbed_segments({ band_energies, echo_segment_count })
  const bands = []
  for (const [index, recorded_energies] of band_energies.entries()) {
    yield
    const energies = recorded_energies.subarray(0, undisturbed_counts[index])
    const noise_energy = Math.max(noise_energies[index], find_plateau_energy(recorded_energies))
    const floor_energy = Math.max(noise_energy, get_peak(energies) * LOWEST_FLOOR_RATIO)
    bands.push({
      energies,
      noise_energy,
      is_disturbed: energies.length < recorded_energies.length,
      fit_end_energy: floor_energy * FIT_END_RATIO,
      fit_end: count_segments_above(energies, floor_energy * FIT_END_RATIO),
      kept_end: count_segments_above(energies, floor_energy * TRUNCATION_RATIO)
    })
  }
  return bands
}

const is_clear_of_rumble = ({ fit_end_energy, noise_energy }, { span_db }, band_index) =>
  BANDS[band_index].centre_hz >= RUMBLE_LIMIT_HZ ||
  fit_end_energy * db_to_power(span_db) >= noise_energy * RUMBLE_CLEARANCE_RATIO

// Fits each band from its element of `fit_starts`. Returns { slope_db, initial_energy, is_fitted } for each band,
// where initial_energy is the start of the fitted range extrapolated to segment 0, or null if no band decays.
export function * measure_band_decays ({ bands, fit_starts }) {
  const fits = []
  for (const [index, { energies, noise_energy, fit_end, fit_end_energy }] of bands.entries()) {
    const fitted_energies = energies.subarray(fit_starts[index], fit_end)
    fits.push(fit_decay({ energies: fitted_energies, noise_energy, end_energy: fit_end_energy }))
    yield
  }

  const is_usable = (fit, index, span_db) => fit.span_db >= span_db && is_clear_of_rumble(bands[index], fit, index)
  const usable_fits = USABLE_SPANS_DB
    .map((span_db) => fits.map((fit, index) => is_usable(fit, index, span_db) ? fit : null))
    .find((candidates) => candidates.some(Boolean))
  if (!usable_fits) return null

  return resolve_slopes(usable_fits).map((slope_db, index) => {
    const { energies, noise_energy } = bands[index]
    const start = fit_starts[index]
    const opening_count = Math.max(MINIMUM_OPENING_SEGMENT_COUNT, Math.round(OPENING_DECAY_DB / slope_db))
    const end = Math.min(energies.length, start + opening_count)
    const initial_energy = match_initial_energy({ energies, noise_energy, slope_db, start, end })
    return { slope_db, initial_energy, is_fitted: usable_fits[index] !== null }
  })
}
