// Sample-timed events and ramps. With a silent impulse and a constant input of 1, the output is the dry gain.

#include <doctest/doctest.h>

#include <algorithm>
#include <cmath>
#include <numbers>

#include "test-host.hpp"

namespace afterroom::test {
namespace {

const std::vector<Samples> SILENT_IMPULSE{Samples{0}};

double get_mix_percent(float dry_gain) { return std::acos(dry_gain) * 200 / std::numbers::pi; }

std::ptrdiff_t find_first_changed_frame(std::size_t event_offset) {
  TestHost host(SILENT_IMPULSE);
  host.processor.schedule_event({.parameter = Parameter::mix, .percent = 0, .frame_offset = event_offset});
  const Samples dry_gains = host.render_mono(Samples(960, 1));
  return std::find_if(dry_gains.begin(), dry_gains.end(), [](float gain) { return gain != 0; }) - dry_gains.begin();
}

}  // namespace

TEST_CASE("an event takes effect at its frame") { CHECK(find_first_changed_frame(123) == 123); }

TEST_CASE("an event at the first frame applies without smoothing") {
  TestHost host(SILENT_IMPULSE);
  host.processor.schedule_event({.parameter = Parameter::mix, .percent = 0});
  CHECK(host.render_mono({1}) == Samples{1});
}

TEST_CASE("an event past the end of a 480-frame call takes effect at its end") {
  CHECK(find_first_changed_frame(100000) == 480);
}

TEST_CASE("a ramp continues linearly across calls and stops at its target") {
  TestHost host(SILENT_IMPULSE);
  host.processor.schedule_event({.parameter = Parameter::mix, .percent = 20, .ramp_frame_count = 40000});
  const Samples dry_gains = host.render_mono(Samples(48000, 1));
  // Smoothing delays the ramp by 6 ms, in which it moves by 0.58.
  CHECK(std::abs(get_mix_percent(dry_gains[10000]) - 80.58) < 0.01);
  CHECK(std::abs(get_mix_percent(dry_gains[30000]) - 40.58) < 0.01);
  CHECK(get_mix_percent(dry_gains.back()) == doctest::Approx(20));
}

TEST_CASE("set_parameter ends a ramp") {
  TestHost host(SILENT_IMPULSE);
  host.processor.schedule_event({.parameter = Parameter::mix, .percent = 0, .ramp_frame_count = 100000});
  host.render_mono(Samples(1000, 1));
  host.processor.set_parameter(Parameter::mix, 50);
  CHECK(get_mix_percent(host.render_mono(Samples(4800, 1)).back()) == doctest::Approx(50));
}

TEST_CASE("get_parameter follows rendered events") {
  TestHost host(SILENT_IMPULSE);
  host.processor.schedule_event({.parameter = Parameter::length, .percent = 60, .frame_offset = 5});
  host.render_mono(Samples(10));
  CHECK(host.processor.get_parameter(Parameter::length) == 60);
}

TEST_CASE("with more events than frames, each parameter still ends at its last value") {
  TestHost host(SILENT_IMPULSE);
  for (std::size_t index = 0; index < 3 * MAX_FRAME_COUNT; ++index) {
    host.processor.schedule_event({.parameter = Parameter::mix, .percent = 10, .frame_offset = index / 100});
  }
  host.processor.schedule_event({.parameter = Parameter::mix, .percent = 70, .frame_offset = 200});
  host.processor.schedule_event({.parameter = Parameter::length, .percent = 40, .frame_offset = 200});
  host.render_mono(Samples(480));
  CHECK(host.processor.get_parameter(Parameter::mix) == 70);
  CHECK(host.processor.get_parameter(Parameter::length) == 40);
}

TEST_CASE("ramps of Mix and Length render the same at every block size") {
  const auto render_ramps = [](const std::vector<std::size_t>& block_sizes) {
    TestHost host({create_noise(9000, 1)});
    host.block_sizes = block_sizes;
    host.processor.schedule_event({.parameter = Parameter::mix, .percent = 50, .ramp_frame_count = 15000});
    host.processor.schedule_event({.parameter = Parameter::length, .percent = 10, .ramp_frame_count = 20000});
    return host.render_mono(create_noise(24000, 2));
  };
  CHECK(get_error_db(render_ramps(VARYING_BLOCK_SIZES), render_ramps({64})) < MAX_ERROR_DB);
}

}  // namespace afterroom::test
