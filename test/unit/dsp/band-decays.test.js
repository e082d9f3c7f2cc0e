// These tests give every band an exact envelope, with one value per segment.

import { delimit_bands, measure_band_decays } from '#core/dsp/capture/band-decays.js'
import { resolve_slopes } from '#core/dsp/capture/band-slopes.js'
import { BANDS } from '#core/dsp/capture/bands.js'
import { estimate_decay, refine_decay } from '#core/dsp/capture/decay-fit.js'
import { find_ringing_limits } from '#core/dsp/capture/speaker-ringing.js'
import { run_steps } from '#dev/run-steps.js'

const SLOPE_DB = 0.5
const NOISE_ENERGY = 1e-5

const get_decay = (segment, slope_db = SLOPE_DB) => 10 ** (-slope_db * segment / 10)
const get_late_decay = (segment, start) => segment >= start ? get_decay(segment - start) : 0
const create_envelope = (get_energy) => Float64Array.from({ length: 400 }, (_, segment) => get_energy(segment))

const create_bands = ({ get_extra_energy = () => 0, echo_segment_count = Infinity }) => {
  const band_energies = BANDS.map((_, band) => create_envelope((segment) =>
    get_decay(segment) + NOISE_ENERGY + get_extra_energy({ band, segment })))
  return run_steps(delimit_bands({ band_energies, noise_energies: BANDS.map(() => NOISE_ENERGY), echo_segment_count }))
}

const list_indices = (values, predicate) => values.flatMap((value, index) => predicate(value) ? [index] : [])
const list_disturbed_bands = (bands) => list_indices(bands, ({ is_disturbed }) => is_disturbed)

describe('the decay fit', () => {
  test.each([Infinity, 40, 10])('converges on the slope of a decay that starts %d dB above the noise', (snr_db) => {
    const noise_energy = 10 ** (-snr_db / 10)
    const energies = create_envelope((segment) => get_decay(segment) + noise_energy)
    const band = { energies, noise_energy, bin_count: 4 }
    let fit = estimate_decay(band)
    for (let pass = 0; pass < 4; pass++) fit = refine_decay({ ...band, ...fit })
    expect(fit.slope_db).toBeCloseTo(SLOPE_DB, 3)
  })

  test.each([0, 1])('finds no decay in a constant energy of %d', (noise_energy) => {
    const bands = BANDS.map(() => ({ energies: create_envelope(() => noise_energy), noise_energy }))
    expect(run_steps(measure_band_decays({ bands, fit_starts: BANDS.map(() => 0) }))).toBeNull()
  })

  test('moves an uncertain band to the slope of its certain neighbours', () => {
    const fits = BANDS.map((_, index) =>
      index === 6 ? { slope_db: 2 * SLOPE_DB, variance: 1 } : { slope_db: SLOPE_DB, variance: 0 })
    expect(resolve_slopes(fits)[6]).toBeCloseTo(SLOPE_DB, 2)
  })

  test('keeps a certain band that differs from its neighbours', () => {
    const fits = BANDS.map((_, index) => ({ slope_db: index === 6 ? 2 * SLOPE_DB : SLOPE_DB, variance: 0 }))
    expect(resolve_slopes(fits)[6]).toBeCloseTo(2 * SLOPE_DB, 6)
  })

  test('lets no band decay more than 1.5 times as long as the middle bands', () => {
    const fits = BANDS.map(({ is_bass }) => ({ slope_db: is_bass ? SLOPE_DB / 4 : SLOPE_DB, variance: 0 }))
    const slopes_db = resolve_slopes(fits)
    expect(slopes_db[4] / slopes_db[0]).toBeCloseTo(1.5, 9)
  })
})

describe('the limits of a band', () => {
  test('end before a sound that enters that band alone', () => {
    const get_extra_energy = ({ band, segment }) => band === 6 ? get_late_decay(segment, 60) : 0
    const bands = create_bands({ get_extra_energy })
    expect(list_disturbed_bands(bands)).toEqual([6])
    expect(bands[6].energies).toHaveLength(60)
  })

  test('include an echo, which all bands share', () => {
    const bands = create_bands({ get_extra_energy: ({ segment }) => get_late_decay(segment, 60) })
    expect(list_disturbed_bands(bands)).toEqual([])
  })

  test('end before a shared sound that is too late for an echo', () => {
    const get_extra_energy = ({ segment }) => get_late_decay(segment, 60)
    expect(list_disturbed_bands(create_bands({ get_extra_energy, echo_segment_count: 30 }))).toHaveLength(BANDS.length)
  })

  test('follow a steady noise that began after the reference was taken', () => {
    const [{ noise_energy }] = create_bands({ get_extra_energy: () => 99 * NOISE_ENERGY })
    expect(noise_energy / NOISE_ENERGY).toBeCloseTo(100, 1)
  })
})

describe('ringing', () => {
  const get_ringing = (segment) => 10000 * get_decay(segment, 10)

  test('in one band is held to the decay that follows it', () => {
    const bands = create_bands({ get_extra_energy: ({ band, segment }) => band === 4 ? get_ringing(segment) : 0 })
    const band_limits = run_steps(find_ringing_limits({ bands }))
    expect(list_indices(band_limits, (limits) => limits.length > 0)).toEqual([4])
    expect(band_limits[4][3]).toBeCloseTo(get_decay(3), 1)
  })

  test('is not found in strong early reflections, which all bands share', () => {
    const bands = create_bands({ get_extra_energy: ({ segment }) => get_ringing(segment) })
    expect(run_steps(find_ringing_limits({ bands })).flat()).toEqual([])
  })
})
