// WAV bytes to planar float samples.

#pragma once

#include <cstddef>
#include <optional>
#include <string_view>
#include <vector>

namespace afterroom {

struct Audio {
  double sample_rate = 0;
  std::vector<std::vector<float>> channels;  // One or two, of equal length.

  std::size_t get_frame_count() const { return channels.front().size(); }
};

// Returns nullopt unless `bytes` is a mono or stereo WAV. A truncated file yields the frames present.
std::optional<Audio> decode_wav(std::string_view bytes);

}  // namespace afterroom
