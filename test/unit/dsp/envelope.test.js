import { measure_audible_envelope } from '#core/dsp/analysis/audible-envelope.js'
import { measure_band_pass_envelope } from '#core/dsp/analysis/band-pass-envelope.js'
import { design_band_pass, design_high_pass, design_low_pass } from '#core/dsp/filter-design.js'
import { create_filter } from '#core/dsp/filter.js'
import { get_energy } from '#core/dsp/levels.js'
import { run_steps } from '#dev/run-steps.js'
import { create_white_noise } from '#dev/simulation/white-noise.js'
import { concatenate_signals, create_impulse, get_error_db } from '#test/support/signals.js'

const block_frame_count = 64
// Several chunks, and a last block that is not full. Ending on 0, it has no DC offset to remove.
const NOISE = concatenate_signals(create_white_noise({ frame_count: 40010, seed: 1 }), [0])

const get_block_energies = (samples) => new Float64Array(Math.ceil(samples.length / block_frame_count))
  .map((_, block) => get_energy(samples.subarray(block * block_frame_count, (block + 1) * block_frame_count)))

describe('measure_band_pass_envelope', () => {
  test('equals the block energies of the filtered signal', () => {
    const sections = design_band_pass({ low_hz: 354, high_hz: 1414 })
    const expected = get_block_energies(create_filter(sections)(NOISE.slice()))

    const actual = run_steps(measure_band_pass_envelope({ samples: NOISE, sections, block_frame_count }))

    expect(get_error_db({ actual, expected })).toBeLessThan(-120)
  })
})

describe('measure_audible_envelope', () => {
  const measure_envelope = (samples) => run_steps(measure_audible_envelope({ samples, block_frame_count }))

  test('equals the block energies of the signal filtered backwards from 40 Hz to 16 kHz', () => {
    const high_pass = create_filter(design_high_pass({ cutoff_hz: 40, order: 8 }))
    const low_pass = create_filter(design_low_pass({ cutoff_hz: 16000, order: 8 }))
    const expected = get_block_energies(high_pass(low_pass(NOISE.slice().reverse())).reverse()).subarray(1)

    expect(get_error_db({ actual: measure_envelope(NOISE).subarray(1), expected })).toBeLessThan(-120)
  })

  test('finds the same energy in an impulse at frame 0 as in a later one', () => {
    const [first_energy, later_energy] = [0, 24000].map((index) =>
      measure_envelope(create_impulse({ frame_count: 48000, index })).reduce((sum, energy) => sum + energy))

    expect(first_energy).toBeCloseTo(later_energy, 5)
  })
})
