// A single tap has a flat response of 0 dB and a known delay, which resampling must keep at every host rate.

#include "rooms/resample-impulse.hpp"

#include <doctest/doctest.h>

#include <array>
#include <complex>
#include <numbers>

#include "test/engine/signals.hpp"

namespace afterroom::test {
namespace {

constexpr std::array HOST_RATES = {22050.0, 32000.0, 44100.0, 88200.0, 96000.0, 176400.0, 192000.0};

Audio resample_single_tap(std::size_t frame, double sample_rate) {
  Samples taps(4800);
  taps[frame] = 1;
  return resample_impulse({SAMPLE_RATE, {taps}}, sample_rate);
}

std::complex<double> get_response(const Audio& impulse, double frequency_hz) {
  std::complex<double> sum = 0;
  const auto rotation = std::polar(1.0, -2 * std::numbers::pi * frequency_hz / impulse.sample_rate);
  for (auto tap = impulse.channels[0].rbegin(); tap != impulse.channels[0].rend(); ++tap) {
    sum = sum * rotation + static_cast<double>(*tap);
  }
  return sum;
}

// The gain for pink noise from 100 Hz to 8 kHz, which is what wetGain levels.
double get_loudness_db(const Audio& impulse) {
  constexpr int FREQUENCY_COUNT = 20;
  double power = 0;
  for (int index = 0; index < FREQUENCY_COUNT; ++index) {
    power += std::norm(get_response(impulse, 100 * std::pow(80, (index + 0.5) / FREQUENCY_COUNT)));
  }
  return 10 * std::log10(power / FREQUENCY_COUNT);
}

}  // namespace

TEST_CASE("resampling keeps gain and timing to within -80 dB") {
  for (const double sample_rate : HOST_RATES) {
    CAPTURE(sample_rate);
    const Audio impulse = resample_single_tap(2401, sample_rate);
    for (const double frequency_hz : {50.0, 1000.0, 10000.0}) {
      const auto expected = std::polar(1.0, -2 * std::numbers::pi * frequency_hz * 2401 / SAMPLE_RATE);
      CHECK(std::abs(get_response(impulse, frequency_hz) - expected) < 1e-4);
    }
  }
}

TEST_CASE("an impulse that peaks in its first frames keeps its loudness within 0.1 dB") {
  for (const double sample_rate : HOST_RATES) {
    for (std::size_t frame = 0; frame <= 10; ++frame) {
      CAPTURE(sample_rate);
      CAPTURE(frame);
      CHECK(std::abs(get_loudness_db(resample_single_tap(frame, sample_rate))) < 0.1);
    }
  }
}

TEST_CASE("resampling keeps the duration") {
  for (const double sample_rate : HOST_RATES) {
    CHECK(resample_single_tap(0, sample_rate).get_frame_count() == static_cast<std::size_t>(sample_rate / 10));
  }
}

TEST_CASE("an impulse at the host's rate is unchanged") {
  const Samples noise = create_noise(100, 1);
  CHECK(resample_impulse({SAMPLE_RATE, {noise}}, SAMPLE_RATE).channels[0] == noise);
}

}  // namespace afterroom::test
