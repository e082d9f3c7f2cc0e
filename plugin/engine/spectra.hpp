// Storage for spectra of one size.

#pragma once

#include <cstddef>
#include <span>
#include <vector>

#include "engine/simd.hpp"

namespace afterroom {

class SpectrumArray {
 public:
  SpectrumArray(std::size_t spectrum_count, std::size_t bin_count)
      : stride_(bin_count / LANE_COUNT + PADDING_VECTOR_COUNT), vectors_(spectrum_count * stride_) {}

  // Owners keep pointers to the spectra, which a move preserves and a copy would not.
  SpectrumArray(SpectrumArray&&) = default;
  SpectrumArray& operator=(SpectrumArray&&) = default;

  ComplexVector* operator[](std::size_t index) { return &vectors_[index * stride_]; }

 private:
  // Without padding, the same bin of every spectrum would compete for one cache set.
  static constexpr std::size_t PADDING_VECTOR_COUNT = 10;

  std::size_t stride_;
  std::vector<ComplexVector> vectors_;
};

using SpectrumList = std::span<ComplexVector* const>;

}  // namespace afterroom
