// The equal-power blend of dry and wet, with gains smoothed so that no change of Mix or bypass clicks.

#pragma once

#include <cstddef>
#include <span>

#include "engine/automated-parameter.hpp"
#include "engine/room-engine.hpp"

namespace afterroom {

// A critically damped low-pass filter: its response to a step has no corner and no overshoot.
class Smoother {
 public:
  explicit Smoother(double sample_rate);

  double get_value() const { return value_; }
  void jump_to(double target) { intermediate_ = value_ = target; }

  // Advances by one frame. Arrives exactly once the remaining distance is inaudible.
  void approach(double target);
  bool has_reached(double target) const { return intermediate_ == target && value_ == target; }

 private:
  double coefficient_;
  double intermediate_ = 0;
  double value_ = 0;
};

class Mixer {
 public:
  explicit Mixer(double sample_rate) : mix_percent_(sample_rate) {}

  // The next frame takes its Mix without smoothing.
  void skip_smoothing() { is_smoothing_skipped_ = true; }

  // is_dry_only overrides `mix` with 0, which is the input at unity gain.
  void blend(const StereoBuffer& dry, const StereoBuffer& wet, std::span<float* const> outputs, std::size_t frame_count,
             const AutomatedParameter& mix, bool is_dry_only);

 private:
  Smoother mix_percent_;
  bool is_smoothing_skipped_ = false;
};

}  // namespace afterroom
