// The last level: convolves the frames of an incomplete smallest block in the time domain, which has no latency.

#pragma once

#include <array>
#include <cstddef>

#include "engine/chunk.hpp"
#include "engine/impulse-taps.hpp"
#include "engine/partition-schedule.hpp"

namespace afterroom {

class DirectLevel {
 public:
  explicit DirectLevel(const ImpulseTaps& taps) : taps_(taps) {}

  // Sets the output to the response to the current block's input so far. `chunk` lies within one block of
  // DIRECT_BLOCK_SIZE.
  void render(const Chunk& chunk, const LengthChange& length_change);

 private:
  using Block = std::array<float, DIRECT_BLOCK_SIZE>;

  Block convolve(const Chunk& chunk, std::size_t kept_count);

  ImpulseTaps taps_;
  // The taps from -DIRECT_BLOCK_SIZE on, so that a vector may be loaded across either end of the block's own taps.
  std::array<float, 3 * DIRECT_BLOCK_SIZE> padded_taps_{};
  std::size_t kept_count_ = 0;
};

}  // namespace afterroom
