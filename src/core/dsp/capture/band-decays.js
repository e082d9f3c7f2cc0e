// Measures how each band of a captured response decays, and how much of it stands clear of the noise.

import { db_to_power, power_to_db } from '#core/dsp/decibels.js'
import { get_peak } from '#core/dsp/levels.js'

import { count_undisturbed_segments } from './band-disturbances.js'
import { resolve_slopes } from './band-slopes.js'
import { BANDS, count_segments } from './bands.js'
import { fit_decay, match_initial_energy } from './decay-fit.js'
import { correct_noise_floor, count_segments_above } from './noise-floor.js'

// The earlier segments overlap the silence that replaces the direct sound.
export const FIRST_FULL_SEGMENT = 2
// Noise alone practically never stays this far above its mean.
const CLEAR_RATIO = db_to_power(6)
// Ends a decay that meets no noise, relative to its loudest segment.
const LOWEST_CLEAR_RATIO = db_to_power(-65)
// How far above its noise a band must start for its fit to be used. Traffic and ventilation fluctuate, so the bass
// needs more.
const USABLE_RATIO = db_to_power(6)
const USABLE_BASS_RATIO = db_to_power(20)
// The initial energy is matched to this much of the start of the decay.
const OPENING_DECAY_DB = 10
const MIN_OPENING_SEGMENT_COUNT = count_segments(0.1)

// Returns, for each band, its `energies` up to any disturbance, its `noise_energy`, `is_disturbed`, and `clear_count`:
// the number of segments before it sinks into the noise.
export function * delimit_bands ({ band_energies, noise_energies, echo_segment_count }) {
  const undisturbed_counts = yield * count_undisturbed_segments({ band_energies, noise_energies, echo_segment_count })
  const bands = []
  for (const [index, recorded_energies] of band_energies.entries()) {
    yield
    const energies = recorded_energies.subarray(0, undisturbed_counts[index])
    const noise_energy = correct_noise_floor({ energies, reference_energy: noise_energies[index] })
    const clear_energy = Math.max(noise_energy * CLEAR_RATIO, get_peak(energies) * LOWEST_CLEAR_RATIO)
    const is_disturbed = energies.length < recorded_energies.length
    bands.push({ energies, noise_energy, is_disturbed, clear_count: count_segments_above(energies, clear_energy) })
  }
  return bands
}

const describe_decay = ({ band: { energies, noise_energy }, start, slope_db, is_fitted }) => {
  const opening_count = Math.max(MIN_OPENING_SEGMENT_COUNT, Math.round(OPENING_DECAY_DB / slope_db))
  const opening_energies = energies.subarray(start, start + opening_count)
  const start_energy = match_initial_energy({ energies: opening_energies, noise_energy, slope_db })
  const initial_energy = start_energy * db_to_power(slope_db * start)
  const snr_db = initial_energy > 0 ? power_to_db(initial_energy / noise_energy) : -Infinity
  return { slope_db, initial_energy, snr_db, is_fitted }
}

// Fits each band from its element of `fit_starts` on. Returns null if no band decays, and otherwise { slope_db,
// initial_energy, snr_db, is_fitted } for each band, with the energy and its ratio to the noise taken at segment 0.
export function * measure_band_decays ({ bands, fit_starts }) {
  const fits = []
  for (const [index, { energies, noise_energy, is_disturbed }] of bands.entries()) {
    const { bin_count, is_bass } = BANDS[index]
    const fit = fit_decay({ energies: energies.subarray(fit_starts[index]), noise_energy, bin_count, is_disturbed })
    const is_usable = fit !== null && fit.start_energy >= noise_energy * (is_bass ? USABLE_BASS_RATIO : USABLE_RATIO)
    fits.push(is_usable ? fit : null)
    yield
  }
  if (!fits.some(Boolean)) return null

  return resolve_slopes(fits).map((slope_db, index) =>
    describe_decay({ band: bands[index], start: fit_starts[index], slope_db, is_fitted: fits[index] !== null }))
}
