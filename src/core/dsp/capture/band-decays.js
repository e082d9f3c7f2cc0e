// Measures how each band of a captured response decays, and how much of it stands clear of the noise.

import { db_to_power, power_to_db } from '#core/dsp/decibels.js'
import { get_peak } from '#core/dsp/levels.js'

import { count_undisturbed_segments } from './band-disturbances.js'
import { resolve_slopes } from './band-slopes.js'
import { BANDS, count_segments, get_energy_variance } from './bands.js'
import { estimate_decay, match_initial_energy, refine_decay } from './decay-fit.js'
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
// The middle of that opening is about this far below its start.
const OPENING_MIDDLE_DB = 6
const REFINEMENT_COUNT = 3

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

// `energies` begin at segment `start`.
const describe_decay = ({ energies, noise_energy, bin_count, start, slope_db }) => {
  const segment_count = Math.max(MIN_OPENING_SEGMENT_COUNT, Math.round(OPENING_DECAY_DB / slope_db))
  const start_energy = match_initial_energy({ energies: energies.subarray(0, segment_count), noise_energy, slope_db })
  const initial_energy = start_energy * db_to_power(slope_db * start)
  const snr_db = initial_energy > 0 ? power_to_db(initial_energy / noise_energy) : -Infinity
  const clean_deviation_db = power_to_db(Math.E) * Math.sqrt(get_energy_variance({ bin_count, segment_count }))
  const level_deviation_db = clean_deviation_db * (1 + db_to_power(OPENING_MIDDLE_DB - snr_db))
  return { slope_db, initial_energy, level_deviation_db, snr_db }
}

const select_usable_fit = (fit, { noise_energy, is_bass }) =>
  fit !== null && fit.start_energy >= noise_energy * (is_bass ? USABLE_BASS_RATIO : USABLE_RATIO) ? fit : null

// Fits each band from its element of `fit_starts` on. Returns null if no band decays, and otherwise { slope_db,
// initial_energy, level_deviation_db, snr_db, is_fitted } for each band. The energy, its standard deviation and its
// ratio to the noise are those of segment 0.
export function * measure_band_decays ({ bands, fit_starts }) {
  const inputs = bands.map((band, index) =>
    ({ ...BANDS[index], ...band, start: fit_starts[index], energies: band.energies.subarray(fit_starts[index]) }))
  let fits = inputs.map(estimate_decay)
  let usable_fits, slopes_db

  // Each refinement starts from the smoothed slope, so a band's own error sets neither its range nor its weight.
  for (let pass = 0; pass <= REFINEMENT_COUNT; pass++) {
    yield
    if (pass > 0) {
      fits = fits.map((fit, index) =>
        fit && refine_decay({ ...inputs[index], start_energy: fit.start_energy, slope_db: slopes_db[index] }))
    }
    usable_fits = fits.map((fit, index) => select_usable_fit(fit, inputs[index]))
    if (!usable_fits.some(Boolean)) return null
    slopes_db = resolve_slopes(usable_fits)
  }

  return inputs.map((input, index) =>
    ({ ...describe_decay({ ...input, slope_db: slopes_db[index] }), is_fitted: usable_fits[index] !== null }))
}
