// Test signals, and references computed from their definitions in double precision.

#pragma once

#include <cstddef>
#include <span>
#include <vector>

namespace afterroom::test {

using Samples = std::vector<float>;
using SampleSpan = std::span<const float>;

inline constexpr std::size_t SAMPLE_RATE = 48000;

// Uniform from -1 to 1.
Samples create_noise(std::size_t frame_count, unsigned seed);

// Zero except for a few dozen samples, denser towards the start, and the last. It keeps direct convolution quick.
Samples create_sparse_noise(std::size_t frame_count, unsigned seed);

// Noise that falls by 60 dB over its length, with an energy of 1.
Samples create_decay(std::size_t frame_count, unsigned seed);

Samples create_unit_impulse(std::size_t frame_count);

// 220 Hz at -12 dBFS. It fades in over 20 ms, so that its onset is no click.
Samples create_sine(std::size_t frame_count);

// The first frame_count samples of the convolution. Zeros in `a` cost nothing.
Samples convolve_directly(SampleSpan a, SampleSpan b, std::size_t frame_count);

// The first kept_count samples, whose last fade_count fall linearly to zero.
Samples shorten_impulse(SampleSpan impulse, std::size_t kept_count, std::size_t fade_count);

// The largest difference from first_frame on, relative to the RMS level of all of `expected`.
double get_error_db(SampleSpan actual, SampleSpan expected, std::size_t first_frame = 0);

// The peak above 5 kHz: with a low sine as input, everything there is an artefact.
double get_artefact_dbfs(SampleSpan samples);

}  // namespace afterroom::test
