// Zero-latency convolution of one channel: the levels of a partition schedule, summed.

#pragma once

#include <cstddef>
#include <span>
#include <vector>

#include "engine/direct-level.hpp"
#include "engine/head-level.hpp"
#include "engine/tail-level.hpp"

namespace afterroom {

class ChannelConvolver {
 public:
  // `ffts` holds one transform for each layout and must outlive this object.
  ChannelConvolver(const ImpulseTaps& taps, std::span<const LevelLayout> layouts, std::span<const Fft> ffts,
                   double sample_rate);

  // Overwrites `output`. length_percent, within LENGTH_RANGE, is read whenever the largest level starts a block.
  void process(const float* input, float* output, std::size_t frame_count, float length_percent);

  // Takes constant time: no level reads input from before frame 0, so no buffer needs clearing.
  void reset();

 private:
  void latch_length(float length_percent);
  void render_levels(const Chunk& chunk);
  std::size_t choose_next_level(std::size_t level_index, std::size_t frame_count) const;
  void render_head(std::size_t level_index, const Chunk& chunk, std::size_t first_input_frame);

  ImpulseTaps taps_;
  LevelLayout largest_layout_;
  std::size_t crossfade_frame_count_;
  SampleRing input_;
  // Largest first.
  std::vector<TailLevel> tail_levels_;
  std::vector<HeadLevel> head_levels_;
  DirectLevel direct_level_;

  std::size_t frame_ = 0;
  LengthChange length_change_;
  // For each head level, the level that completes its current block. One past the last means the direct level.
  std::vector<std::size_t> next_level_indexes_;
};

}  // namespace afterroom
