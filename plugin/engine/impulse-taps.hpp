// One channel of an impulse as FIR taps, and what Length does to them.

#pragma once

#include <cstddef>
#include <span>

#include "engine/crossfade.hpp"

namespace afterroom {

class ImpulseTaps {
 public:
  // `samples` is not copied and must outlive this object.
  ImpulseTaps(std::span<const float> samples, double sample_rate);

  std::size_t get_count() const { return samples_.size(); }
  std::size_t get_max_fade_count() const { return max_fade_count_; }

  // The number of taps that a Length keeps: at least 1.
  std::size_t get_kept_count(float length_percent) const;

  // The first tap that differs from the full impulse's when kept_count taps are kept.
  std::size_t get_fade_start(std::size_t kept_count) const;

  // Fills `destination` with the taps from first_tap on, shortened to kept_count, times `scale`. Taps
  // before 0 and from kept_count on are 0.
  void copy_taps(std::ptrdiff_t first_tap, std::size_t kept_count, float scale, std::span<float> destination) const;

 private:
  std::span<const float> samples_;
  std::size_t max_fade_count_;
};

// The latest change of Length. Every level follows the same fade, because only the sum of the levels is continuous.
struct LengthChange {
  std::size_t previous_kept_count = 0;
  std::size_t kept_count = 0;
  Crossfade fade;

  // The change as an output block that starts at first_frame sees it. Outside the fade, both counts are equal.
  LengthChange get_for_block(std::size_t first_frame) const {
    if (first_frame < fade.start_frame) return {previous_kept_count, previous_kept_count, {}};
    if (first_frame >= fade.end_frame) return {kept_count, kept_count, {}};
    return *this;
  }

  bool is_fading() const { return kept_count != previous_kept_count; }
};

}  // namespace afterroom
