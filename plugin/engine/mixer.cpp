#include "engine/mixer.hpp"

#include <array>
#include <cmath>
#include <numbers>
#include <utility>

namespace afterroom {
namespace {

// Each of the smoother's two poles. A step is 95 % complete after 14 ms.
constexpr double SMOOTHING_TIME_CONSTANT_SEC = 0.003;
// A step of this size changes a gain by less than -130 dB.
constexpr double INAUDIBLE_PERCENT = 1e-5;

// sin(percent * pi / 200) from its Taylor series, within 1e-9 from 0 to 100. Unlike std::sin, it vectorises.
float get_wet_gain(double percent) {
  const double angle = percent * (std::numbers::pi / 200);
  double series = 1;
  for (int order = 13; order > 1; order -= 2) series = 1 - series * (angle * angle * (1.0 / (order * (order - 1))));
  return static_cast<float>(angle * series);
}

float get_dry_gain(double percent) { return get_wet_gain(100 - percent); }

}  // namespace

Smoother::Smoother(double sample_rate) : coefficient_(-std::expm1(-1 / (SMOOTHING_TIME_CONSTANT_SEC * sample_rate))) {}

void Smoother::approach(double target) {
  intermediate_ += coefficient_ * (target - intermediate_);
  value_ += coefficient_ * (intermediate_ - value_);
  if (std::abs(target - intermediate_) + std::abs(target - value_) < INAUDIBLE_PERCENT) jump_to(target);
}

void Mixer::blend(const StereoBuffer& dry, const StereoBuffer& wet, std::span<float* const> outputs,
                  std::size_t frame_count, const AutomatedParameter& mix, bool is_dry_only) {
  const auto get_target = [&](std::size_t index) { return is_dry_only ? 0 : mix.get_ramp_percent(index); };
  const auto write_outputs = [&](auto get_percent) {
    for (std::size_t channel = 0; channel < outputs.size(); ++channel) {
      for (std::size_t index = 0; index < frame_count; ++index) {
        const double percent = get_percent(index);
        outputs[channel][index] =
            get_dry_gain(percent) * dry[channel][index] + get_wet_gain(percent) * wet[channel][index];
      }
    }
  };

  if (std::exchange(is_smoothing_skipped_, false)) mix_percent_.jump_to(get_target(0));
  if (!mix.is_ramping() && mix_percent_.has_reached(get_target(0))) {
    return write_outputs([percent = mix_percent_.get_value()](std::size_t) { return percent; });
  }

  std::array<double, HEAD_BLOCK_SIZE> percents;
  for (std::size_t index = 0; index < frame_count; ++index) {
    mix_percent_.approach(get_target(index));
    percents[index] = mix_percent_.get_value();
  }
  write_outputs([&](std::size_t index) { return percents[index]; });
}

}  // namespace afterroom
