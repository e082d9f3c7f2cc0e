// An impulse response as the engine receives it.

#pragma once

#include <cstddef>
#include <vector>

namespace afterroom {

struct Impulse {
  // One or two channels of equal length and finite samples, at the host's sample rate. Empty means "no room".
  std::vector<std::vector<float>> channels;
  // Linear gain of the wet signal.
  float gain = 1;

  std::size_t get_frame_count() const { return channels.empty() ? 0 : channels.front().size(); }
};

}  // namespace afterroom
