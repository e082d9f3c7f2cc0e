// Storage for spectra, and the sum of their products, which is convolution in the frequency domain.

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

// Sets bin_count bins of `sum`, from first_bin on, to the sum of inputs[i] * windows[i]. The lists are equally long;
// first_bin and bin_count are multiples of 16.
void sum_products(SpectrumList inputs, SpectrumList windows, std::size_t first_bin, std::size_t bin_count,
                  ComplexVector* sum);

}  // namespace afterroom
