// The FFT's arithmetic. A polynomial modulo x^4n - r^4, given as four quarters of n coefficients, splits into its
// residues modulo x^n - r, x^n - ir, x^n + r and x^n + ir. Merging undoes a split and multiplies by the radix.

#pragma once

#include "engine/simd.hpp"

namespace afterroom {

// r, r^2 and r^3 for one split.
struct Twiddles {
  ComplexVector root;
  ComplexVector squared;
  ComplexVector cubed;
};

// One coefficient from each of four quarters, or from each of four residues.
template <typename Vector>
struct Quartet {
  Vector a, b, c, d;
};

// With RealVector coefficients, the products with their zero imaginary parts are never computed.
template <typename Vector>
inline Quartet<ComplexVector> split_quartet(const Quartet<Vector>& quarters, const Twiddles& twiddles) {
  const ComplexVector b = quarters.b * twiddles.root;
  const ComplexVector c = quarters.c * twiddles.squared;
  const ComplexVector d = quarters.d * twiddles.cubed;
  const ComplexVector even_sum = quarters.a + c;
  const ComplexVector even_difference = quarters.a - c;
  const ComplexVector odd_sum = b + d;
  const ComplexVector odd_difference = multiply_by_i(b - d);
  return {even_sum + odd_sum, even_difference + odd_difference, even_sum - odd_sum, even_difference - odd_difference};
}

inline Quartet<ComplexVector> merge_quartet(const Quartet<ComplexVector>& residues, const Twiddles& twiddles) {
  const ComplexVector even_sum = residues.a + residues.c;
  const ComplexVector odd_sum = residues.a - residues.c;
  const ComplexVector even_difference = residues.b + residues.d;
  const ComplexVector odd_difference = multiply_by_i(residues.d - residues.b);
  return {even_sum + even_difference, (odd_sum + odd_difference) * conjugate(twiddles.root),
          (even_sum - even_difference) * conjugate(twiddles.squared),
          (odd_sum - odd_difference) * conjugate(twiddles.cubed)};
}

// The radix-2 split, into the residues modulo x^2n - r^2 and x^2n + r^2.
inline void split_pair(ComplexVector& low, ComplexVector& high, const Twiddles& twiddles) {
  const ComplexVector product = high * twiddles.squared;
  high = low - product;
  low = low + product;
}

inline void merge_pair(ComplexVector& low, ComplexVector& high, const Twiddles& twiddles) {
  const ComplexVector difference = low - high;
  low = low + high;
  high = difference * conjugate(twiddles.squared);
}

inline Quartet<ComplexVector> transpose_quartet(Quartet<ComplexVector> rows) {
  transpose(rows.a.real, rows.b.real, rows.c.real, rows.d.real);
  transpose(rows.a.imaginary, rows.b.imaginary, rows.c.imaginary, rows.d.imaginary);
  return rows;
}

inline Quartet<ComplexVector> load_quartet(const ComplexVector* source, std::size_t stride) {
  return {source[0], source[stride], source[2 * stride], source[3 * stride]};
}

inline void store_quartet(const Quartet<ComplexVector>& quartet, ComplexVector* destination, std::size_t stride) {
  destination[0] = quartet.a;
  destination[stride] = quartet.b;
  destination[2 * stride] = quartet.c;
  destination[3 * stride] = quartet.d;
}

}  // namespace afterroom
