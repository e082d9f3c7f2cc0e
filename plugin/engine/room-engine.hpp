// Everything that is built for one impulse at one sample rate: its samples, transforms and a convolver per channel.

#pragma once

#include <array>
#include <cstddef>
#include <span>
#include <vector>

#include "engine/channel-convolver.hpp"
#include "engine/impulse.hpp"

namespace afterroom {

inline constexpr std::size_t MAX_CHANNEL_COUNT = 2;

// Up to one head block of one channel.
using ChannelBuffer = std::array<float, HEAD_BLOCK_SIZE>;
using StereoBuffer = std::array<ChannelBuffer, MAX_CHANNEL_COUNT>;

class RoomEngine {
 public:
  RoomEngine(Impulse impulse, double sample_rate);

  bool has_impulse() const { return !convolvers_.empty(); }

  // Frames processed since construction or reset().
  std::size_t get_frame() const { return frame_; }

  // Fills each channel of `wet` from the same channel of `dry`. Without an impulse, `wet` is silent.
  void process(const StereoBuffer& dry, std::span<ChannelBuffer> wet, std::size_t frame_count, float length_percent);

  void reset();

 private:
  Impulse impulse_;
  std::vector<Fft> ffts_;
  std::vector<ChannelConvolver> convolvers_;
  std::size_t frame_ = 0;
};

}  // namespace afterroom
