#include "engine/channel-convolver.hpp"

#include <algorithm>
#include <cmath>

namespace afterroom {
namespace {

constexpr double LENGTH_CROSSFADE_SEC = 0.04;

}  // namespace

ChannelConvolver::ChannelConvolver(const ImpulseTaps& taps, std::span<const LevelLayout> layouts,
                                   std::span<const Fft> ffts, double sample_rate)
    : taps_(taps),
      largest_layout_(layouts.front()),
      crossfade_frame_count_(std::lround(LENGTH_CROSSFADE_SEC * sample_rate)),
      input_(2 * largest_layout_.block_size),
      direct_level_(taps) {
  for (std::size_t index = 0; index < layouts.size(); ++index) {
    if (layouts[index].delay > 0) {
      tail_levels_.emplace_back(layouts[index], taps, ffts[index]);
    } else {
      head_levels_.emplace_back(layouts[index], taps, ffts[index]);
    }
  }
  next_level_indexes_.resize(head_levels_.size());
}

void ChannelConvolver::process(const float* input, float* output, std::size_t frame_count, float length_percent) {
  for (std::size_t offset = 0; offset < frame_count;) {
    const std::size_t count = std::min(frame_count - offset, count_frames_to_block_end(frame_, HEAD_BLOCK_SIZE));
    float* stored_input = input_.get_samples(frame_);
    std::copy_n(input + offset, count, stored_input);
    if (get_block_offset(frame_, largest_layout_.block_size) == 0) latch_length(length_percent);
    render_levels({frame_, count, stored_input, output + offset});
    frame_ += count;
    offset += count;
  }
}

void ChannelConvolver::reset() {
  frame_ = 0;
  for (TailLevel& level : tail_levels_) level.reset();
}

// A change starts with the largest level's next output block: the first frame that no level has begun to compute.
void ChannelConvolver::latch_length(float length_percent) {
  const std::size_t kept_count = taps_.get_kept_count(length_percent);
  if (frame_ == 0) {
    length_change_ = {kept_count, kept_count, {}};
  } else if (kept_count != length_change_.kept_count && frame_ >= length_change_.fade.end_frame) {
    const std::size_t start_frame = frame_ + largest_layout_.delay;
    length_change_ = {length_change_.kept_count, kept_count, {start_frame, start_frame + crossfade_frame_count_}};
  }
}

void ChannelConvolver::render_levels(const Chunk& chunk) {
  render_head(0, chunk, tail_levels_.empty() ? 0 : tail_levels_.back().get_input_end(chunk.first_frame));
  const TailLevel* larger_level = nullptr;
  for (TailLevel& level : tail_levels_) {
    level.render(chunk, input_, larger_level, length_change_);
    larger_level = &level;
  }
}

// A level that gets its blocks in parts costs more than it saves, so the choice is the largest level whose blocks
// divide the chunk. Any choice gives the same output.
std::size_t ChannelConvolver::choose_next_level(std::size_t level_index, std::size_t frame_count) const {
  std::size_t index = level_index + 1;
  while (index + 1 < head_levels_.size() && get_block_offset(frame_count, head_levels_[index].get_block_size()) != 0) {
    ++index;
  }
  return index;
}

void ChannelConvolver::render_head(std::size_t level_index, const Chunk& chunk, std::size_t first_input_frame) {
  if (level_index == head_levels_.size()) return direct_level_.render(chunk, length_change_);

  HeadLevel& level = head_levels_[level_index];
  const std::size_t block_size = level.get_block_size();
  for (std::size_t offset = 0; offset < chunk.frame_count;) {
    const std::size_t frame = chunk.first_frame + offset;
    const std::size_t count = std::min(chunk.frame_count - offset, count_frames_to_block_end(frame, block_size));
    const Chunk slice = chunk.get_slice(offset, count);
    if (count == block_size) {
      level.render_block(slice, first_input_frame, length_change_);
    } else {
      const std::size_t block_offset = get_block_offset(frame, block_size);
      if (block_offset == 0) next_level_indexes_[level_index] = choose_next_level(level_index, count);
      render_head(next_level_indexes_[level_index], slice, frame - block_offset);
      level.add_earlier_blocks(slice, first_input_frame, length_change_);
    }
    offset += count;
  }
}

}  // namespace afterroom
