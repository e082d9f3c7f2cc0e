#include "engine/spectra.hpp"

namespace afterroom {
namespace {

// The sums of one tile fill eight registers: enough independent chains to hide the latency of a multiply-add.
constexpr std::size_t TILE_VECTOR_COUNT = 4;

}  // namespace

void sum_products(SpectrumList inputs, SpectrumList windows, std::size_t first_bin, std::size_t bin_count,
                  ComplexVector* sum) {
  const std::size_t end_vector = (first_bin + bin_count) / LANE_COUNT;
  for (std::size_t offset = first_bin / LANE_COUNT; offset < end_vector; offset += TILE_VECTOR_COUNT) {
    ComplexVector tile[TILE_VECTOR_COUNT] = {};
    for (std::size_t product = 0; product < inputs.size(); ++product) {
      const ComplexVector* input = inputs[product] + offset;
      const ComplexVector* window = windows[product] + offset;
      for (std::size_t index = 0; index < TILE_VECTOR_COUNT; ++index) {
        tile[index] = multiply_add(input[index], window[index], tile[index]);
      }
    }
    for (std::size_t index = 0; index < TILE_VECTOR_COUNT; ++index) sum[offset + index] = tile[index];
  }
}

}  // namespace afterroom
