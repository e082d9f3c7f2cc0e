#include "engine/head-level.hpp"

namespace afterroom {

HeadLevel::HeadLevel(const LevelLayout& layout, const ImpulseTaps& taps, const Fft& fft)
    : convolver_(layout, taps, fft), output_(layout.block_size) {}

void HeadLevel::render_block(const Chunk& chunk, std::size_t first_input_frame, const LengthChange& length_change) {
  const std::size_t input_count = (chunk.first_frame - first_input_frame) / get_block_size() + 1;
  store_input(chunk.input);
  compute_output({.first_frame = chunk.first_frame, .input_count = input_count}, length_change, chunk.output);
}

void HeadLevel::add_earlier_blocks(const Chunk& chunk, std::size_t first_input_frame,
                                   const LengthChange& length_change) {
  const std::size_t offset = get_block_offset(chunk.first_frame, get_block_size());
  if (offset == 0) {
    const std::size_t input_count = (chunk.first_frame - first_input_frame) / get_block_size();
    // Window 0 belongs to the current block.
    const OutputPlan plan{.first_frame = chunk.first_frame, .first_window = 1, .input_count = input_count};
    compute_output(plan, length_change, output_.data());
  }
  chunk.add_to_output(&output_[offset]);
  if (offset + chunk.frame_count == get_block_size()) store_input(chunk.input - offset);
}

void HeadLevel::store_input(const float* block) {
  StepRunner runner;
  convolver_.begin_input(block);
  convolver_.transform_input(runner);
}

void HeadLevel::compute_output(const OutputPlan& plan, const LengthChange& length_change, float* block) {
  StepRunner runner;
  convolver_.begin_output(plan, length_change);
  convolver_.compute_output(runner, block);
}

}  // namespace afterroom
