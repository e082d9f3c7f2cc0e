#include "engine/room-engine.hpp"

#include <algorithm>
#include <utility>

namespace afterroom {

RoomEngine::RoomEngine(Impulse impulse, double sample_rate) : impulse_(std::move(impulse)) {
  if (impulse_.get_frame_count() == 0) return;

  const std::vector<LevelLayout> layouts = plan_levels(impulse_.get_frame_count());
  for (const LevelLayout& layout : layouts) ffts_.emplace_back(layout.block_size);
  for (const std::vector<float>* samples : {&impulse_.channels.front(), &impulse_.channels.back()}) {
    convolvers_.emplace_back(ImpulseTaps(*samples, sample_rate), layouts, ffts_, sample_rate);
  }
}

void RoomEngine::process(const StereoBuffer& dry, std::span<ChannelBuffer> wet, std::size_t frame_count,
                         float length_percent) {
  for (std::size_t channel = 0; channel < wet.size(); ++channel) {
    if (has_impulse()) {
      convolvers_[channel].process(dry[channel].data(), wet[channel].data(), frame_count, length_percent);
    } else {
      std::fill_n(wet[channel].begin(), frame_count, 0.0f);
    }
  }
  frame_ += frame_count;
}

void RoomEngine::reset() {
  frame_ = 0;
  for (ChannelConvolver& convolver : convolvers_) convolver.reset();
}

}  // namespace afterroom
