// The block sizes with which an impulse is convolved. docs/convolution.md has the diagram.

#pragma once

#include <cstddef>
#include <vector>

namespace afterroom {

// Within a block of this size that a render call delivers only in part, convolution is direct.
inline constexpr std::size_t DIRECT_BLOCK_SIZE = 64;
// The largest block that is computed within one render call.
inline constexpr std::size_t HEAD_BLOCK_SIZE = 1024;

struct LevelLayout {
  std::size_t block_size;
  // Frames from the end of an input block to the start of the output block that needs it. 0 for a head level.
  std::size_t delay;
  // A window is the 2 * block_size taps that connect one input block to one output block. Window w starts at
  // first_tap + w * block_size.
  std::ptrdiff_t first_tap;
  std::size_t window_count;
  // How many output blocks share one pass over the spectra: 2 or 3.
  std::size_t batch_size = 2;
};

// The levels for an impulse of tap_count taps, largest first: any tail levels, then the head levels.
std::vector<LevelLayout> plan_levels(std::size_t tap_count);

// The number of a level's windows that start before tap_count.
std::size_t count_windows_before(const LevelLayout& layout, std::ptrdiff_t tap_count);

}  // namespace afterroom
