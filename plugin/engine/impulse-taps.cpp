#include "engine/impulse-taps.hpp"

#include <algorithm>
#include <cmath>

namespace afterroom {
namespace {

constexpr double LENGTH_FADE_SEC = 0.05;

}  // namespace

ImpulseTaps::ImpulseTaps(std::span<const float> samples, double sample_rate)
    : samples_(samples), max_fade_count_(std::lround(LENGTH_FADE_SEC * sample_rate)) {}

std::size_t ImpulseTaps::get_kept_count(float length_percent) const {
  return std::max(1L, std::lround(static_cast<double>(get_count()) * length_percent / 100));
}

std::size_t ImpulseTaps::get_fade_start(std::size_t kept_count) const {
  return kept_count == get_count() ? kept_count : kept_count - std::min(max_fade_count_, kept_count / 2);
}

void ImpulseTaps::copy_taps(std::ptrdiff_t first_tap, std::size_t kept_count, float scale,
                            std::span<float> destination) const {
  const auto get_index = [&](std::ptrdiff_t tap) {
    return static_cast<int>(std::clamp<std::ptrdiff_t>(tap - first_tap, 0, std::ssize(destination)));
  };
  const std::size_t fade_start = get_fade_start(kept_count);
  const int start_index = get_index(0);
  const int fade_index = get_index(fade_start);
  const int end_index = get_index(kept_count);
  const int silent_index = static_cast<int>(kept_count - 1 - first_tap);
  const float fade_count = static_cast<float>(kept_count - fade_start);

  std::fill(destination.begin(), destination.end(), 0.0f);
  for (int index = start_index; index < end_index; ++index) destination[index] = scale * samples_[first_tap + index];
  for (int index = fade_index; index < end_index; ++index) {
    destination[index] *= static_cast<float>(silent_index - index) / fade_count;
  }
}

}  // namespace afterroom
