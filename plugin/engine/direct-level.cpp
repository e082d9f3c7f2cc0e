#include "engine/direct-level.hpp"

#include <algorithm>

#include "engine/simd.hpp"

namespace afterroom {
namespace {

// Enough independent sums to hide the latency of a multiply-add.
constexpr std::size_t TILE_VECTOR_COUNT = 8;
constexpr std::size_t TILE_FRAME_COUNT = TILE_VECTOR_COUNT * LANE_COUNT;

}  // namespace

void DirectLevel::render(const Chunk& chunk, const LengthChange& length_change) {
  const LengthChange change = length_change.get_for_block(chunk.first_frame);
  Block output = convolve(chunk, change.kept_count);
  if (change.is_fading()) {
    const Block previous_output = convolve(chunk, change.previous_kept_count);
    change.fade.apply(chunk.first_frame, chunk.frame_count, previous_output.data(), output.data());
  }
  std::copy_n(output.begin(), chunk.frame_count, chunk.output);
}

DirectLevel::Block DirectLevel::convolve(const Chunk& chunk, std::size_t kept_count) {
  if (kept_count_ != kept_count) {
    taps_.copy_taps(-static_cast<std::ptrdiff_t>(DIRECT_BLOCK_SIZE), kept_count, 1, padded_taps_);
    kept_count_ = kept_count;
  }

  const std::size_t offset = get_block_offset(chunk.first_frame, DIRECT_BLOCK_SIZE);
  const float* input = chunk.input - offset;
  Block output;
  for (std::size_t start = 0; start < chunk.frame_count; start += TILE_FRAME_COUNT) {
    const std::size_t input_count = offset + std::min(start + TILE_FRAME_COUNT, chunk.frame_count);
    RealVector tile[TILE_VECTOR_COUNT] = {};
    for (std::size_t frame = 0; frame < input_count; ++frame) {
      const float* taps = &padded_taps_[DIRECT_BLOCK_SIZE + offset + start - frame];
      for (std::size_t index = 0; index < TILE_VECTOR_COUNT; ++index) {
        tile[index] += input[frame] * load_vector(taps + index * LANE_COUNT);
      }
    }
    for (std::size_t index = 0; index < TILE_VECTOR_COUNT; ++index) {
      store_vector(tile[index], &output[start + index * LANE_COUNT]);
    }
  }
  return output;
}

}  // namespace afterroom
