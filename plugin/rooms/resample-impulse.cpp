#include "rooms/resample-impulse.hpp"

#include <audioapi/dsp/r8brain/CDSPResampler.h>

#include <cmath>
#include <numeric>

namespace afterroom {
namespace {

// Silence before the impulse that receives the filter's pre-ringing. It is a whole number of frames at every rate
// that is a multiple of 25 Hz, so removing it again shifts nothing.
constexpr double LEAD_IN_SEC = 0.08;
constexpr int BLOCK_FRAME_COUNT = 4096;

std::vector<float> resample_channel(std::vector<float> input, double input_rate, double output_rate) {
  const auto frame_count = std::lround(std::ceil(static_cast<double>(input.size()) * output_rate / input_rate));
  const auto lead_in_frame_count = std::lround(LEAD_IN_SEC * output_rate);
  input.insert(input.begin(), static_cast<std::size_t>(std::lround(LEAD_IN_SEC * input_rate)), 0.0f);

  std::vector<float> output(static_cast<std::size_t>(lead_in_frame_count + frame_count));
  r8b::CDSPResampler16 resampler(input_rate, output_rate, BLOCK_FRAME_COUNT);  // 136 dB of stop-band attenuation.
  resampler.oneshot(input.data(), static_cast<int>(input.size()), output.data(), static_cast<int>(output.size()));

  // A peak in the first frames rings before time zero. Dropping that part loses up to 4 dB, and keeping it would
  // delay the wet signal against the dry one. Adding its sum to the first tap restores the gain without a delay.
  const auto first_tap = output.begin() + lead_in_frame_count;
  *first_tap += std::accumulate(output.begin(), first_tap, 0.0f);
  output.erase(output.begin(), first_tap);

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
