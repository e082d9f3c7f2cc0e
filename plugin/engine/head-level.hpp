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

  // Sets the output of a chunk that is one whole block to the response to all input from first_input_frame on.
  void render_block(const Chunk& chunk, std::size_t first_input_frame, const LengthChange& length_change);

  // For a chunk that is part of one block, adds the response to the earlier blocks from first_input_frame on.
  void add_earlier_blocks(const Chunk& chunk, std::size_t first_input_frame, const LengthChange& length_change);

 private:
  void store_input(const float* block);
  void compute_output(const OutputPlan& plan, const LengthChange& length_change, float* block);

  BlockConvolver convolver_;
  std::vector<float> output_;
};

}  // namespace afterroom
