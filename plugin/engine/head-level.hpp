// A level without delay. When a render call holds one of its blocks whole, it convolves that block too and no smaller
// level runs. Otherwise it adds the response to the earlier blocks and leaves the current one to the next level. So
// the engine uses the largest transform that each call allows, without being told the host's block size.

#pragma once

#include <cstddef>
#include <vector>

#include "engine/block-convolver.hpp"
#include "engine/chunk.hpp"

namespace afterroom {

class HeadLevel {
 public:
  HeadLevel(const LevelLayout& layout, const ImpulseTaps& taps, const Fft& fft);

  std::size_t get_block_size() const { return output_.size(); }

  // Adds the response to the whole blocks from first_input_frame on. `chunk` lies within one block.
  void render(const Chunk& chunk, std::size_t first_input_frame, const LengthChange& length_change);

 private:
  void add_input(const float* block);

  BlockConvolver convolver_;
  std::vector<float> output_;
};

}  // namespace afterroom
