#include "engine/partition-schedule.hpp"

#include <algorithm>
#include <array>
#include <limits>

namespace afterroom {
namespace {

struct TailSchedule {
  std::size_t max_tap_count;
  // 0 for no level.
  std::array<std::size_t, 2> block_sizes;
};

// A level's two transforms take as long as about 16 products, so a further level pays once it saves that many. Where
// two schedules are about equally fast, the smaller blocks win, because Length responds once per largest block.
constexpr std::array TAIL_SCHEDULES{
    TailSchedule{16'384, {}},
    TailSchedule{50'000, {4096}},
    TailSchedule{150'000, {8192}},
    TailSchedule{450'000, {16384}},
    TailSchedule{700'000, {4096, 32768}},
    TailSchedule{1'500'000, {8192, 65536}},
    TailSchedule{std::numeric_limits<std::size_t>::max(), {8192, 131072}},
};

// A tail level spreads its work over at least this fraction of its block. More delay lowers the peak load, but leaves
// more products to the next smaller level.
constexpr std::size_t DELAY_DIVISOR = 4;

// Batches of three pay only on the largest tail level: no larger level interrupts them, and its spectra are not cached.
constexpr std::size_t MIN_LARGE_BATCH_WINDOW_COUNT = 8;

const TailSchedule& find_tail_schedule(std::size_t tap_count) {
  return *std::find_if(TAIL_SCHEDULES.begin(), TAIL_SCHEDULES.end(),
                       [=](const TailSchedule& schedule) { return tap_count <= schedule.max_tap_count; });
}

LevelLayout create_layout(std::size_t block_size, std::size_t delay, std::size_t tap_count) {
  // A head level's first window belongs to the block that is being played; a tail level's to the block before.
  const std::ptrdiff_t first_tap = delay == 0 ? -block_size : delay;
  LevelLayout layout{block_size, delay, first_tap, std::numeric_limits<std::size_t>::max()};
  layout.window_count = count_windows_before(layout, tap_count);
  return layout;
}

}  // namespace

std::vector<LevelLayout> plan_levels(std::size_t tap_count) {
  std::vector<LevelLayout> levels;
  for (std::size_t block_size = DIRECT_BLOCK_SIZE; block_size < HEAD_BLOCK_SIZE; block_size *= 2) {
    levels.push_back(create_layout(block_size, 0, std::min(tap_count, HEAD_BLOCK_SIZE - block_size)));
  }
  levels.push_back(create_layout(HEAD_BLOCK_SIZE, 0, tap_count));

  for (const std::size_t block_size : find_tail_schedule(tap_count).block_sizes) {
    if (block_size == 0) break;
    LevelLayout& smaller = levels.back();
    // The delays differ by whole blocks of the smaller level, so that the two levels' output blocks share boundaries.
    const std::size_t delay = smaller.delay + std::max(smaller.block_size, block_size / DELAY_DIVISOR);
    // The smaller level needs windows only for the input that this level has not yet taken over.
    smaller.window_count = count_windows_before(smaller, delay + block_size - smaller.block_size);
    levels.push_back(create_layout(block_size, delay, tap_count));
  }
  if (levels.back().delay > 0 && levels.back().window_count >= MIN_LARGE_BATCH_WINDOW_COUNT)
    levels.back().batch_size = 3;
  return {levels.rbegin(), levels.rend()};
}

std::size_t count_windows_before(const LevelLayout& layout, std::ptrdiff_t tap_count) {
  if (tap_count <= layout.first_tap) return 0;
  return std::min(layout.window_count, (tap_count - layout.first_tap - 1) / layout.block_size + 1);
}

}  // namespace afterroom
