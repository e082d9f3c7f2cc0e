// A level whose output is due layout.delay frames after its input block ends. Its work is spread evenly over those
// frames, so it needs no worker thread and an offline render equals a live one.

#pragma once

#include <cstddef>

#include "engine/block-convolver.hpp"
#include "engine/sample-ring.hpp"

namespace afterroom {

class TailLevel {
 public:
  TailLevel(const LevelLayout& layout, const ImpulseTaps& taps, const Fft& fft);

  // Adds this level's part to a chunk that lies within one head block. larger_level is null for the largest level.
  void render(const Chunk& chunk, SampleRing& input, const TailLevel* larger_level, const LengthChange& length_change);

  // This level and the larger ones convolve the input before the returned frame into output_frame.
  std::size_t get_input_end(std::size_t output_frame) const;

  void reset() { convolver_.reset(); }

 private:
  void run_job(std::size_t cost_budget, float* output_block);

  LevelLayout layout_;
  BlockConvolver convolver_;
  StepRunner runner_;
  // The block being played and the block being computed, addressed by output frame minus layout.delay.
  SampleRing output_;
};

}  // namespace afterroom
