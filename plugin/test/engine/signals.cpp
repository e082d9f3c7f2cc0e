#include "signals.hpp"

#include <algorithm>
#include <cmath>
#include <numbers>
#include <numeric>
#include <random>

namespace afterroom::test {
namespace {

using std::numbers::pi;

double get_energy(SampleSpan samples) {
  return std::inner_product(samples.begin(), samples.end(), samples.begin(), 0.0);
}

// NaN if any value is NaN, so that every comparison with the result fails.
double get_peak(std::size_t first_index, std::size_t end_index, auto get_value) {
  double peak = 0;
  for (std::size_t index = first_index; index < end_index; ++index) {
    const double magnitude = std::abs(get_value(index));
    if (std::isnan(magnitude)) return magnitude;
    peak = std::max(peak, magnitude);
  }
  return peak;
}

// One second-order high-pass section, from Robert Bristow-Johnson's Audio EQ Cookbook.
void apply_high_pass(std::vector<double>& samples, double cutoff_hz, double quality_factor) {
  const double cosine = std::cos(2 * pi * cutoff_hz / SAMPLE_RATE);
  const double alpha = std::sin(2 * pi * cutoff_hz / SAMPLE_RATE) / (2 * quality_factor);
  double previous = 0;
  double before_previous = 0;
  for (double& sample : samples) {
    const double state = (sample + 2 * cosine * previous - (1 - alpha) * before_previous) / (1 + alpha);
    sample = (1 + cosine) / 2 * (state - 2 * previous + before_previous);
    before_previous = previous;
    previous = state;
  }
}

}  // namespace

Samples create_noise(std::size_t frame_count, unsigned seed) {
  std::mt19937 generator(seed);
  Samples samples(frame_count);
  for (float& sample : samples) sample = static_cast<float>(static_cast<double>(generator()) / 0x1p31 - 1);
  return samples;
}

Samples create_sparse_noise(std::size_t frame_count, unsigned seed) {
  const Samples noise = create_noise(frame_count, seed);
  Samples samples(frame_count);
  for (std::size_t index = 0; index < frame_count; index += 1 + std::min(index / 2, frame_count / 19)) {
    samples[index] = noise[index];
  }
  samples.back() = 1;
  return samples;
}

Samples create_decay(std::size_t frame_count, unsigned seed) {
  Samples samples = create_noise(frame_count, seed);
  for (std::size_t index = 0; index < frame_count; ++index) samples[index] *= std::pow(10, -3.0 * index / frame_count);
  const double gain = 1 / std::sqrt(get_energy(samples));
  for (float& sample : samples) sample *= gain;
  return samples;
}

Samples create_unit_impulse(std::size_t frame_count) {
  Samples samples(frame_count);
  samples.at(0) = 1;
  return samples;
}

Samples create_sine(std::size_t frame_count) {
  const double amplitude = std::pow(10, -12.0 / 20);
  Samples samples(frame_count);
  for (std::size_t index = 0; index < frame_count; ++index) {
    const double fade_gain = (1 - std::cos(pi * std::min(1.0, index / (0.02 * SAMPLE_RATE)))) / 2;
    samples[index] = fade_gain * amplitude * std::sin(2 * pi * 220 * index / SAMPLE_RATE);
  }
  return samples;
}

Samples convolve_directly(SampleSpan a, SampleSpan b, std::size_t frame_count) {
  std::vector<double> sums(frame_count);
  for (std::size_t a_index = 0; a_index < std::min(a.size(), frame_count); ++a_index) {
    const double factor = a[a_index];
    if (factor == 0) continue;
    const std::size_t term_count = std::min(b.size(), frame_count - a_index);
    for (std::size_t b_index = 0; b_index < term_count; ++b_index) sums[a_index + b_index] += factor * b[b_index];
  }
  return Samples(sums.begin(), sums.end());
}

Samples shorten_impulse(SampleSpan impulse, std::size_t kept_count, std::size_t fade_count) {
  Samples samples(impulse.begin(), impulse.begin() + kept_count);
  for (std::size_t index = 0; index < fade_count; ++index) {
    samples[kept_count - 1 - index] *= static_cast<double>(index) / fade_count;
  }
  return samples;
}

double get_error_db(SampleSpan actual, SampleSpan expected, std::size_t first_frame) {
  const double peak =
      get_peak(first_frame, expected.size(), [&](auto index) { return actual[index] - expected[index]; });
  return 20 * std::log10(peak / std::sqrt(get_energy(expected) / expected.size()));
}

double get_artefact_dbfs(SampleSpan samples) {
  // An eighth-order Butterworth filter.
  std::vector<double> filtered(samples.begin(), samples.end());
  for (const int pole : {1, 3, 5, 7}) apply_high_pass(filtered, 5000, 0.5 / std::cos(pole * pi / 16));
  return 20 * std::log10(get_peak(0, filtered.size(), [&](auto index) { return filtered[index]; }));
}

}  // namespace afterroom::test
