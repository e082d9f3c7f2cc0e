// An impulse response as the engine receives it.

#pragma once

#include <cstddef>
#include <vector>

namespace afterroom {

struct Impulse {
  // One or two channels of equal length and finite samples, at the host's sample rate and with the wet gain applied.
  // Empty means "no room".
  std::vector<std::vector<float>> channels;

  std::size_t get_frame_count() const { return channels.empty() ? 0 : channels.front().size(); }
};

}  // namespace afterroom
