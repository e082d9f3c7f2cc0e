#include "engine/head-level.hpp"

namespace afterroom {

HeadLevel::HeadLevel(const LevelLayout& layout, const ImpulseTaps& taps, const Fft& fft)
    : convolver_(layout, taps, fft), output_(layout.block_size) {}

void HeadLevel::render(const Chunk& chunk, std::size_t first_input_frame, const LengthChange& length_change) {
  const std::size_t block_size = get_block_size();
  const std::size_t offset = get_block_offset(chunk.first_frame, block_size);
  if (offset + chunk.frame_count == block_size) add_input(chunk.input - offset);

  if (offset == 0) {
    // Window 0 belongs to the block that is being played.
    const OutputPlan plan{.first_frame = chunk.first_frame,
                          .first_window = chunk.frame_count == block_size ? 0u : 1u,
                          .input_count = (chunk.first_frame + chunk.frame_count - first_input_frame) / block_size};
    StepRunner runner;
    convolver_.begin_output(plan, length_change);
    convolver_.compute_output(runner, output_.data());
  }
  chunk.add_to_output(&output_[offset]);
}

void HeadLevel::add_input(const float* block) {
  StepRunner runner;
  convolver_.begin_input(block);
  convolver_.transform_input(runner);
}

}  // namespace afterroom
