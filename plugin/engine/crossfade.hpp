// The crossfade between two Length settings or two rooms.

#pragma once

#include <algorithm>
#include <cstddef>

namespace afterroom {

// A span of an engine's frames. The default is a fade that has already ended.
struct Crossfade {
  std::size_t start_frame = 0;
  std::size_t end_frame = 0;

  // Makes `incoming` fade in from `outgoing`. Both hold frame_count samples from first_frame >= start_frame on.
  // The curve is smoothstep, because the corners of a linear fade are faint clicks.
  void apply(std::size_t first_frame, std::size_t frame_count, const float* outgoing, float* incoming) const {
    if (first_frame >= end_frame) return;
    const int elapsed_count = static_cast<int>(first_frame - start_frame);
    const int faded_count = static_cast<int>(std::min(frame_count, end_frame - first_frame));
    const float progress_per_frame = 1.0f / static_cast<float>(end_frame - start_frame);
    for (int index = 0; index < faded_count; ++index) {
      const float progress = static_cast<float>(elapsed_count + index) * progress_per_frame;
      const float gain = progress * progress * (3 - 2 * progress);
      incoming[index] = outgoing[index] + gain * (incoming[index] - outgoing[index]);
    }
  }
};

}  // namespace afterroom
