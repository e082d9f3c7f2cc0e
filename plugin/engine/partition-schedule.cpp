#include "engine/partition-schedule.hpp"

#include <algorithm>
#include <bit>
#include <limits>
#ifdef TUNE
#include <cstdlib>
#include <sstream>
#endif

namespace afterroom {
namespace {

// A level's two transforms take about as long as this many products, so beyond it a larger block is cheaper.
constexpr std::size_t MAX_WINDOW_COUNT = 16;
// The same balance, for the ratio between the block sizes of neighbouring levels.
constexpr std::size_t MAX_SIZE_RATIO = 16;
constexpr std::size_t MIN_SIZE_RATIO = 4;
// A tail level spreads its work over at least this fraction of its block. More delay lowers the peak load, but leaves
// more products to the next smaller level.
constexpr std::size_t DELAY_DIVISOR = 4;

// Smallest first.
std::vector<std::size_t> choose_block_sizes(std::size_t tap_count) {
#ifdef TUNE
  if (getenv("SIZES")) {
    std::vector<std::size_t> r;
    std::stringstream s(getenv("SIZES"));
    for (std::size_t v; s >> v;) r.push_back(v);
    return r;
  }
#endif
  std::vector<std::size_t> sizes{DIRECT_BLOCK_SIZE, HEAD_BLOCK_SIZE};
  const std::size_t largest_size = std::bit_ceil(tap_count / MAX_WINDOW_COUNT);
  const std::size_t ratio = largest_size / HEAD_BLOCK_SIZE;
  if (ratio > MAX_SIZE_RATIO) sizes.push_back(HEAD_BLOCK_SIZE << std::countr_zero(ratio) / 2);
  if (ratio >= MIN_SIZE_RATIO) sizes.push_back(largest_size);
  return sizes;
}

}  // namespace

std::vector<LevelLayout> plan_levels(std::size_t tap_count) {
  std::vector<LevelLayout> levels;
  for (const std::size_t block_size : choose_block_sizes(tap_count)) {
    LevelLayout level{block_size, 0, -static_cast<std::ptrdiff_t>(block_size), std::numeric_limits<std::size_t>::max()};
    if (!levels.empty()) {
      LevelLayout& smaller = levels.front();
      if (block_size > HEAD_BLOCK_SIZE) {
        // A whole number of the smaller level's blocks, so that the two levels' output blocks share their boundaries.
        level.delay = smaller.delay + std::max(smaller.block_size, block_size / DELAY_DIVISOR);
        level.first_tap = level.delay;
      }
      // The smaller level's last window ends with this level's first whole block of past input.
      smaller.window_count = count_windows_before(smaller, level.delay + block_size - smaller.block_size);
    }
    level.window_count = count_windows_before(level, tap_count);
    levels.insert(levels.begin(), level);
  }
  return levels;
}

std::size_t count_windows_before(const LevelLayout& layout, std::ptrdiff_t tap_count) {
  if (tap_count <= layout.first_tap) return 0;
  return std::min(layout.window_count, (tap_count - layout.first_tap - 1) / layout.block_size + 1);
}

}  // namespace afterroom
