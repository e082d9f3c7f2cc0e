// Corrects what a fixed equaliser misses of this particular phone or clap. Extrapolated back to time zero, a diffuse
// reverb has the spectrum of the source and the microphone alone, because nothing has been absorbed yet. So the initial
// energies of a well equalised capture are level, and the room's own colour lies in its decay rates.

import { db_to_power } from '#core/dsp/decibels.js'
import { get_median } from '#core/dsp/statistics.js'

import { BANDS, SIGNAL_RANGE, select_bands } from './bands.js'

// No room is perfectly diffuse, least of all in the bass, so the correction is bounded. A peak is more audible than a
// dip, and weak bass is mostly noise.
const GAIN_RANGE = { lowest: db_to_power(-9), highest: db_to_power(3) }
const BASS_GAIN_RANGE = { lowest: db_to_power(-6), highest: 1 }
// Neither a phone nor a clap gives bass that starts this far above the middle bands.
const FOREIGN_BASS_RATIO = db_to_power(15)

const measure_densities = (decays) => {
  const densities = decays.map(({ initial_energy }, index) => initial_energy / BANDS[index].bin_count)
  return { densities, reference: get_median(select_bands({ values: densities, ...SIGNAL_RANGE })) }
}

// A power gain for each band, which is 1 from `high_hz` up.
export const get_residual_gains = ({ decays, high_hz }) => {
  const { densities, reference } = measure_densities(decays)
  return densities.map((density, index) => {
    const { centre_hz, is_bass } = BANDS[index]
    if (centre_hz >= high_hz || reference === 0) return 1
    const { lowest, highest } = is_bass ? BASS_GAIN_RANGE : GAIN_RANGE
    return Math.max(lowest, Math.min(highest, reference / density))
  })
}

// For each band, whether it is bass below `high_hz` that a door or a footstep dominates.
export const find_foreign_bass = ({ decays, high_hz }) => {
  const { densities, reference } = measure_densities(decays)
  return BANDS.map(({ centre_hz, is_bass }, index) =>
    is_bass && centre_hz < high_hz && reference > 0 && densities[index] > reference * FOREIGN_BASS_RATIO)
}
