// The plug-in's two parameters and their automation events.

#pragma once

#include <algorithm>
#include <cmath>
#include <cstddef>

namespace afterroom {

enum class Parameter { mix, length };

struct ParameterRange {
  float minimum_percent;
  float maximum_percent;
  float default_percent;

  // NaN gives the default.
  float clamp(float percent) const {
    return std::isnan(percent) ? default_percent : std::clamp(percent, minimum_percent, maximum_percent);
  }
};

inline constexpr ParameterRange MIX_RANGE{.minimum_percent = 0, .maximum_percent = 100, .default_percent = 30};
inline constexpr ParameterRange LENGTH_RANGE{.minimum_percent = 10, .maximum_percent = 100, .default_percent = 100};

struct ParameterEvent {
  Parameter parameter = Parameter::mix;
  float percent = 0;
  // Frames from the start of the next process() call. An offset past its end takes effect at its end.
  std::size_t frame_offset = 0;
  // Frames over which the value moves linearly to `percent`. A short or zero ramp is still smoothed against clicks.
  std::size_t ramp_frame_count = 0;
};

}  // namespace afterroom
