#include "rooms/resample-impulse.hpp"

#include <audioapi/dsp/r8brain/CDSPResampler.h>

#include <algorithm>
#include <array>
#include <cmath>
#include <numbers>
#include <utility>

namespace afterroom {
namespace {

// Silence before the impulse that receives the filter's pre-ringing. It is a whole number of frames at every rate
// that is a multiple of 25 Hz, so removing it again shifts nothing.
constexpr double LEAD_IN_SEC = 0.08;
constexpr int BLOCK_FRAME_COUNT = 4096;
// The middle of the band that wetGain levels.
constexpr double PREDICTOR_FREQUENCY_HZ = 4000;
// Nearer to the Nyquist frequency, the predictor would resonate with the ringing.
constexpr double MAX_PREDICTOR_CYCLES_PER_FRAME = 0.25;

// A peak in the first frames rings before time zero. Dropping that part loses up to 4 dB, and keeping it would delay
// the wet signal against the dry one. Instead each early tap moves onto the next three with the weights of a linear
// predictor, whose response is exactly 1 at 0 Hz and at PREDICTOR_FREQUENCY_HZ and close to 1 in between.
void remove_lead_in(std::vector<float>& taps, std::size_t lead_in_frame_count, double sample_rate) {
  const double cycles_per_frame = std::min(PREDICTOR_FREQUENCY_HZ / sample_rate, MAX_PREDICTOR_CYCLES_PER_FRAME);
  const auto weight = static_cast<float>(1 + 2 * std::cos(2 * std::numbers::pi * cycles_per_frame));
  const std::array weights = {weight, -weight, 1.0f};
  for (std::size_t index = 0; index < lead_in_frame_count; ++index) {
    for (std::size_t delay = 1; delay <= weights.size() && index + delay < taps.size(); ++delay) {
      taps[index + delay] += weights[delay - 1] * taps[index];
    }
  }
  taps.erase(taps.begin(), taps.begin() + static_cast<std::ptrdiff_t>(lead_in_frame_count));
}

std::vector<float> resample_channel(std::vector<float> input, double input_rate, double output_rate) {
  const auto frame_count = std::lround(std::ceil(static_cast<double>(input.size()) * output_rate / input_rate));
  const auto lead_in_frame_count = std::lround(LEAD_IN_SEC * output_rate);
  input.insert(input.begin(), static_cast<std::size_t>(std::lround(LEAD_IN_SEC * input_rate)), 0.0f);

  std::vector<float> output(static_cast<std::size_t>(lead_in_frame_count + frame_count));
  r8b::CDSPResampler16 resampler(input_rate, output_rate, BLOCK_FRAME_COUNT);  // 136 dB of stop-band attenuation.
  resampler.oneshot(input.data(), static_cast<int>(input.size()), output.data(), static_cast<int>(output.size()));
  remove_lead_in(output, static_cast<std::size_t>(lead_in_frame_count), output_rate);

  // Convolution sums over taps, so its gain would otherwise grow with their number.
  const auto gain = static_cast<float>(input_rate / output_rate);
  for (float& tap : output) tap *= gain;
  return output;
}

}  // namespace

Audio resample_impulse(Audio impulse, double sample_rate) {
  if (impulse.sample_rate == sample_rate) return impulse;
  for (auto& channel : impulse.channels) {
    channel = resample_channel(std::move(channel), impulse.sample_rate, sample_rate);
  }
  impulse.sample_rate = sample_rate;
  return impulse;
}

}  // namespace afterroom
