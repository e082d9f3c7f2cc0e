import fc from 'fast-check'
import FFT from 'fft.js'

import { create_fft, get_next_power_of_two } from '#core/dsp/fft.js'
import { create_white_noise } from '#dev/simulation/white-noise.js'
import { get_error_db } from '#test/support/signals.js'

const MAX_ERROR_DB = -130

const split_complex = (interleaved) => [0, 1].map((part) => interleaved.filter((_, index) => index % 2 === part))

describe('create_fft', () => {
  test.each([2, 4, 8, 16, 32, 512, 1024, 2048, 16384])('matches fft.js at %i points', (size) => {
    const signal = create_white_noise({ frame_count: 2 * size, seed: size })
    const spectrum = new Float64Array(2 * size)
    new FFT(size).transform(spectrum, signal)
    const [expected_real, expected_imag] = split_complex(spectrum)
    const [real, imag] = split_complex(signal)

    create_fft(size).forward(real, imag)

    expect(get_error_db({ actual: real, expected: expected_real })).toBeLessThan(MAX_ERROR_DB)
    expect(get_error_db({ actual: imag, expected: expected_imag })).toBeLessThan(MAX_ERROR_DB)
  })

  test('returns the signal multiplied by the size after a forward and an inverse transform', () => {
    fc.assert(fc.property(fc.integer({ min: 3, max: 14 }), fc.nat(), (exponent, seed) => {
      const fft = create_fft(2 ** exponent)
      const parts = split_complex(create_white_noise({ frame_count: 2 * fft.size, seed }))
      const expected_parts = parts.map((part) => part.map((value) => value * fft.size))

      fft.forward(...parts)
      fft.inverse(...parts)

      parts.forEach((actual, index) => {
        expect(get_error_db({ actual, expected: expected_parts[index] })).toBeLessThan(MAX_ERROR_DB)
      })
    }), { seed: 1, numRuns: 30 })
  })

  test.each([0, 3, 1000, NaN])('refuses the size %d', (size) => {
    expect(() => create_fft(size)).toThrow(`size must be a power of two, got ${size}`)
  })

  test('refuses arrays of another length than its size', () => {
    expect(() => create_fft(8).forward(new Float32Array(8), new Float32Array(4))).toThrow('must have length 8')
  })
})

describe('get_next_power_of_two', () => {
  test.each([[0.3, 1], [1024, 1024], [1025, 2048]])('rounds %d up to %i', (value, expected) => {
    expect(get_next_power_of_two(value)).toBe(expected)
  })
})
