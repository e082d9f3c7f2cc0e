// Cuts the peaks of this particular phone that the stored compensation leaves. Extrapolated back to time zero, a
// diffuse reverb has the spectrum of the speaker and microphone alone, because nothing has been absorbed yet. So the
// initial energies of a well compensated capture are level, and the room's own colour lies in its decay rates.

import { BANDS, SIGNAL_RANGE, select_bands } from './bands.js'
import { db_to_power } from './decibels.js'
import { get_median } from './statistics.js'

// No room is perfectly diffuse, so the cut is bounded. The bass is left alone: its modes are part of a room's sound.
const LOWEST_GAIN = db_to_power(-9)

// A power gain of at most 1 for each band.
export const get_residual_gains = (decays) => {
  const densities = decays.map(({ initial_energy }, index) => initial_energy / BANDS[index].bin_count)
  const reference = get_median(select_bands({ values: densities, ...SIGNAL_RANGE }))
  return densities.map((density, index) =>
    density > reference && !BANDS[index].is_bass ? Math.max(LOWEST_GAIN, reference / density) : 1)
}
