#include "engine/tail-level.hpp"

#include <algorithm>

namespace afterroom {
namespace {

// Of the first frame_count frames of a job, those in which it works. It pauses at the start of each head block, where
// the head levels do most of their work.
std::size_t count_working_frames(std::size_t frame_count) {
  constexpr std::size_t PAUSE_FRAME_COUNT = 128;
  const std::size_t last_block_pause = std::min(frame_count % HEAD_BLOCK_SIZE, PAUSE_FRAME_COUNT);
  return frame_count - frame_count / HEAD_BLOCK_SIZE * PAUSE_FRAME_COUNT - last_block_pause;
}

}  // namespace

TailLevel::TailLevel(const LevelLayout& layout, const ImpulseTaps& taps, const Fft& fft)
    : layout_(layout), convolver_(layout, taps, fft), output_(2 * layout.block_size) {}

void TailLevel::render(const Chunk& chunk, SampleRing& input, const TailLevel* larger_level,
                       const LengthChange& length_change) {
  const std::size_t block_size = layout_.block_size;
  if (chunk.first_frame < block_size) return;
  const std::size_t offset = get_block_offset(chunk.first_frame, block_size);
  float* output_block = output_.get_samples(chunk.first_frame - offset);

  if (offset == 0) {
    const std::size_t output_frame = chunk.first_frame + layout_.delay;
    const std::size_t first_input_frame = larger_level ? larger_level->get_input_end(output_frame) : 0;
    const std::size_t input_count = (chunk.first_frame - first_input_frame) / block_size;
    convolver_.begin_input(input.get_samples(chunk.first_frame - block_size));
    convolver_.begin_output({.first_frame = output_frame, .input_count = input_count}, length_change);
    runner_ = {};
    run_job(0, output_block);
  }
  if (offset < layout_.delay) {
    const std::size_t working_count = count_working_frames(offset + chunk.frame_count);
    run_job(runner_.get_total_cost() * working_count / count_working_frames(layout_.delay), output_block);
  }
  if (chunk.first_frame >= block_size + layout_.delay) {
    chunk.add_to_output(output_.get_samples(chunk.first_frame - layout_.delay));
  }
}

std::size_t TailLevel::get_input_end(std::size_t output_frame) const {
  if (output_frame < layout_.delay) return 0;
  const std::size_t frame = output_frame - layout_.delay;
  return frame - get_block_offset(frame, layout_.block_size);
}

void TailLevel::run_job(std::size_t cost_budget, float* output_block) {
  runner_.resume(cost_budget);
  convolver_.transform_input(runner_);
  convolver_.compute_output(runner_, output_block);
}

}  // namespace afterroom
