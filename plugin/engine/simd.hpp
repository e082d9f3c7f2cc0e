// 128-bit SIMD through compiler vector extensions, which compile to NEON on arm64 and to SSE on x86-64.

#pragma once

#include <cstddef>
#include <cstring>

namespace afterroom {

inline constexpr std::size_t LANE_COUNT = 4;

using RealVector = float __attribute__((vector_size(LANE_COUNT * sizeof(float))));

// Four complex numbers, split so that arithmetic needs no shuffle.
struct alignas(2 * sizeof(RealVector)) ComplexVector {
  RealVector real;
  RealVector imaginary;
};

inline RealVector load_vector(const float* source) {
  RealVector vector;
  std::memcpy(&vector, source, sizeof vector);
  return vector;
}

inline void store_vector(RealVector vector, float* destination) { std::memcpy(destination, &vector, sizeof vector); }

inline ComplexVector operator+(ComplexVector a, ComplexVector b) {
  return {a.real + b.real, a.imaginary + b.imaginary};
}
inline ComplexVector operator-(ComplexVector a, ComplexVector b) {
  return {a.real - b.real, a.imaginary - b.imaginary};
}
inline ComplexVector operator*(ComplexVector a, ComplexVector b) {
  return {a.real * b.real - a.imaginary * b.imaginary, a.real * b.imaginary + a.imaginary * b.real};
}

inline ComplexVector operator+(RealVector a, ComplexVector b) { return {a + b.real, b.imaginary}; }
inline ComplexVector operator-(RealVector a, ComplexVector b) { return {a - b.real, -b.imaginary}; }
inline ComplexVector operator*(RealVector a, ComplexVector b) { return {a * b.real, a * b.imaginary}; }

inline ComplexVector conjugate(ComplexVector a) { return {a.real, -a.imaginary}; }
inline ComplexVector multiply_by_i(ComplexVector a) { return {-a.imaginary, a.real}; }

// sum + a * b, ordered so that it compiles to four fused multiply-adds.
inline ComplexVector multiply_add(ComplexVector a, ComplexVector b, ComplexVector sum) {
  return {sum.real + a.real * b.real - a.imaginary * b.imaginary,
          sum.imaginary + a.real * b.imaginary + a.imaginary * b.real};
}

// Treats the four vectors as the rows of a 4 x 4 matrix.
inline void transpose(RealVector& a, RealVector& b, RealVector& c, RealVector& d) {
  const RealVector ab_low = __builtin_shufflevector(a, b, 0, 4, 1, 5);
  const RealVector ab_high = __builtin_shufflevector(a, b, 2, 6, 3, 7);
  const RealVector cd_low = __builtin_shufflevector(c, d, 0, 4, 1, 5);
  const RealVector cd_high = __builtin_shufflevector(c, d, 2, 6, 3, 7);
  a = __builtin_shufflevector(ab_low, cd_low, 0, 1, 4, 5);
  b = __builtin_shufflevector(ab_low, cd_low, 2, 3, 6, 7);
  c = __builtin_shufflevector(ab_high, cd_high, 0, 1, 4, 5);
  d = __builtin_shufflevector(ab_high, cd_high, 2, 3, 6, 7);
}

}  // namespace afterroom
