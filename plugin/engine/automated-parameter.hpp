// A parameter that any thread can set and that the render thread moves with sample-timed events and linear ramps.

#pragma once

#include <algorithm>
#include <atomic>
#include <cstddef>

#include "engine/parameters.hpp"

namespace afterroom {

class AutomatedParameter {
 public:
  explicit AutomatedParameter(const ParameterRange& range)
      : range_(range), shared_percent_(range.default_percent), target_percent_(range.default_percent) {}

  // Any thread.
  void set_percent(float percent) { shared_percent_ = range_.clamp(percent); }
  float get_percent() const { return shared_percent_; }

  // The rest is for the render thread.

  // Adopts a value from set_percent(), which ends any ramp.
  void accept_request() {
    const float percent = shared_percent_;
    if (percent == target_percent_) return;
    target_percent_ = percent;
    ramp_frame_count_ = 0;
  }

  void start_ramp(float percent, std::size_t frame_count) {
    const double start_percent = get_ramp_percent(0);
    float previous_target = target_percent_;
    target_percent_ = range_.clamp(percent);
    // Fails only if set_percent() was called since accept_request(); that newer value then wins.
    shared_percent_.compare_exchange_strong(previous_target, target_percent_);
    ramp_frame_count_ = frame_count;
    if (frame_count > 0) percent_per_frame_ = (target_percent_ - start_percent) / static_cast<double>(frame_count);
  }

  bool is_ramping() const { return ramp_frame_count_ > 0; }

  // The value frame_offset frames from now.
  double get_ramp_percent(std::size_t frame_offset) const {
    if (frame_offset >= ramp_frame_count_) return target_percent_;
    return target_percent_ - percent_per_frame_ * static_cast<double>(ramp_frame_count_ - frame_offset);
  }

  void advance(std::size_t frame_count) { ramp_frame_count_ -= std::min(frame_count, ramp_frame_count_); }

 private:
  static_assert(std::atomic<float>::is_always_lock_free);

  ParameterRange range_;
  std::atomic<float> shared_percent_;
  float target_percent_;
  double percent_per_frame_ = 0;
  std::size_t ramp_frame_count_ = 0;
};

}  // namespace afterroom
