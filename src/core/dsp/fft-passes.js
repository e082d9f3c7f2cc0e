// The butterfly passes of fft.js. A pass reads `source` and writes `target`, both { real, imag }; `stride` is the
// product of the radices of the passes before it. They are unrolled because only local variables are cheap on Hermes.
// A name ending in `r` or `i` is the real or imaginary part of: x input, y output, w twiddle factor, s sum,
// d difference.

export const run_radix_8_pass = (source, target, stride, twiddles) => {
  const { real: source_real, imag: source_imag } = source
  const { real: target_real, imag: target_imag } = target
  const { real: twiddle_real, imag: twiddle_imag } = twiddles
  const spacing = source_real.length / 8
  const root_half = Math.SQRT1_2

  for (let start = 0; start < spacing; start += stride) {
    const w1r = twiddle_real[start]
    const w1i = twiddle_imag[start]
    const w2r = w1r * w1r - w1i * w1i
    const w2i = w1r * w1i + w1i * w1r
    const w3r = w2r * w1r - w2i * w1i
    const w3i = w2r * w1i + w2i * w1r
    const w4r = w3r * w1r - w3i * w1i
    const w4i = w3r * w1i + w3i * w1r
    const w5r = w4r * w1r - w4i * w1i
    const w5i = w4r * w1i + w4i * w1r
    const w6r = w5r * w1r - w5i * w1i
    const w6i = w5r * w1i + w5i * w1r
    const w7r = w6r * w1r - w6i * w1i
    const w7i = w6r * w1i + w6i * w1r
    const end = start + stride
    const target_offset = 7 * start

    for (let butterfly = start; butterfly < end; butterfly++) {
      let index = butterfly
      const x0r = source_real[index]
      const x0i = source_imag[index]
      const x1r = source_real[index += spacing]
      const x1i = source_imag[index]
      const x2r = source_real[index += spacing]
      const x2i = source_imag[index]
      const x3r = source_real[index += spacing]
      const x3i = source_imag[index]
      const x4r = source_real[index += spacing]
      const x4i = source_imag[index]
      const x5r = source_real[index += spacing]
      const x5i = source_imag[index]
      const x6r = source_real[index += spacing]
      const x6i = source_imag[index]
      const x7r = source_real[index += spacing]
      const x7i = source_imag[index]

      const s0r = x0r + x4r
      const s0i = x0i + x4i
      const d0r = x0r - x4r
      const d0i = x0i - x4i
      const s1r = x1r + x5r
      const s1i = x1i + x5i
      const d1r = x1r - x5r
      const d1i = x1i - x5i
      const s2r = x2r + x6r
      const s2i = x2i + x6i
      const d2r = x2r - x6r
      const d2i = x2i - x6i
      const s3r = x3r + x7r
      const s3i = x3i + x7i
      const d3r = x3r - x7r
      const d3i = x3i - x7i

      // The even outputs are the 4-point transform of the sums.
      const ss02r = s0r + s2r
      const ss02i = s0i + s2i
      const ds02r = s0r - s2r
      const ds02i = s0i - s2i
      const ss13r = s1r + s3r
      const ss13i = s1i + s3i
      const ds13r = s1r - s3r
      const ds13i = s1i - s3i
      const y2r = ds02r + ds13i
      const y2i = ds02i - ds13r
      const y4r = ss02r - ss13r
      const y4i = ss02i - ss13i
      const y6r = ds02r - ds13i
      const y6i = ds02i + ds13r

      // The odd outputs are the 4-point transform of the differences, with difference n rotated by -45n degrees.
      const sd02r = d0r + d2i
      const sd02i = d0i - d2r
      const dd02r = d0r - d2i
      const dd02i = d0i + d2r
      const rotated1r = (d1r + d1i) * root_half
      const rotated1i = (d1i - d1r) * root_half
      const rotated3r = (d3r - d3i) * root_half
      const rotated3i = (d3i + d3r) * root_half
      const sd13r = rotated1r - rotated3r
      const sd13i = rotated1i - rotated3i
      const dd13r = rotated1r + rotated3r
      const dd13i = rotated1i + rotated3i
      const y1r = sd02r + sd13r
      const y1i = sd02i + sd13i
      const y3r = dd02r + dd13i
      const y3i = dd02i - dd13r
      const y5r = sd02r - sd13r
      const y5i = sd02i - sd13i
      const y7r = dd02r - dd13i
      const y7i = dd02i + dd13r

      index = butterfly + target_offset
      target_real[index] = ss02r + ss13r
      target_imag[index] = ss02i + ss13i
      target_real[index += stride] = y1r * w1r - y1i * w1i
      target_imag[index] = y1r * w1i + y1i * w1r
      target_real[index += stride] = y2r * w2r - y2i * w2i
      target_imag[index] = y2r * w2i + y2i * w2r
      target_real[index += stride] = y3r * w3r - y3i * w3i
      target_imag[index] = y3r * w3i + y3i * w3r
      target_real[index += stride] = y4r * w4r - y4i * w4i
      target_imag[index] = y4r * w4i + y4i * w4r
      target_real[index += stride] = y5r * w5r - y5i * w5i
      target_imag[index] = y5r * w5i + y5i * w5r
      target_real[index += stride] = y6r * w6r - y6i * w6i
      target_imag[index] = y6r * w6i + y6i * w6r
      target_real[index += stride] = y7r * w7r - y7i * w7i
      target_imag[index] = y7r * w7i + y7i * w7r
    }
  }
}

// Valid only as the last pass, where every twiddle factor is 1.
export const run_radix_4_pass = (source, target, stride) => {
  const { real: source_real, imag: source_imag } = source
  const { real: target_real, imag: target_imag } = target

  for (let index0 = 0; index0 < stride; index0++) {
    const index1 = index0 + stride
    const index2 = index1 + stride
    const index3 = index2 + stride
    const x0r = source_real[index0]
    const x0i = source_imag[index0]
    const x1r = source_real[index1]
    const x1i = source_imag[index1]
    const x2r = source_real[index2]
    const x2i = source_imag[index2]
    const x3r = source_real[index3]
    const x3i = source_imag[index3]
    const s0r = x0r + x2r
    const s0i = x0i + x2i
    const d0r = x0r - x2r
    const d0i = x0i - x2i
    const s1r = x1r + x3r
    const s1i = x1i + x3i
    const d1r = x1r - x3r
    const d1i = x1i - x3i
    target_real[index0] = s0r + s1r
    target_imag[index0] = s0i + s1i
    target_real[index1] = d0r + d1i
    target_imag[index1] = d0i - d1r
    target_real[index2] = s0r - s1r
    target_imag[index2] = s0i - s1i
    target_real[index3] = d0r - d1i
    target_imag[index3] = d0i + d1r
  }
}

const combine_halves = (source, target, stride) => {
  for (let index = 0; index < stride; index++) {
    const x0 = source[index]
    const x1 = source[index + stride]
    target[index] = x0 + x1
    target[index + stride] = x0 - x1
  }
}

// Valid only as the last pass, where every twiddle factor is 1.
export const run_radix_2_pass = (source, target, stride) => {
  combine_halves(source.real, target.real, stride)
  combine_halves(source.imag, target.imag, stride)
}
