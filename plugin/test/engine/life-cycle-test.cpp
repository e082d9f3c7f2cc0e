// Preparing and resetting.

#include <doctest/doctest.h>

#include "test-host.hpp"

namespace afterroom::test {

TEST_CASE("reset silences the tail") {
  TestHost host({create_noise(40000, 1)});
  host.render_mono(create_noise(50001, 2));
  host.processor.reset();
  CHECK(host.render_mono(Samples(50000)) == Samples(50000));
}

TEST_CASE("a reset at any point of a transform leaves a shortened impulse intact") {
  const Samples impulse = create_noise(40000, 1);
  const Samples expected = shorten_impulse(impulse, 12000, SAMPLE_RATE / 20);
  for (std::size_t reset_frame = 4000; reset_frame < 5300; reset_frame += 150) {
    CAPTURE(reset_frame);
    TestHost host({impulse});
    host.processor.set_parameter(Parameter::length, 30);
    host.render_mono(create_noise(reset_frame, 2));
    host.processor.reset();
    CHECK(get_error_db(host.render_mono(create_unit_impulse(expected.size())), expected) < MAX_ERROR_DB);
  }
}

TEST_CASE("a reset during a crossfade plays only the new room") {
  TestHost host({Samples{1}});
  host.render_mono({1});
  host.processor.set_impulse({.channels = {Samples{2}}}, Transition::crossfade);
  host.render_mono({1});
  host.processor.reset();
  CHECK(host.render_mono({1}) == Samples{2});
}

TEST_CASE("prepare drops the impulse") {
  TestHost host({Samples{2}});
  host.processor.prepare(96000, 512);
  CHECK(host.render_mono({1}) == Samples{1});
}

TEST_CASE("prepare keeps Mix and Length") {
  ReverbProcessor processor;
  processor.set_parameter(Parameter::mix, 50);
  processor.set_parameter(Parameter::length, 60);
  processor.prepare(SAMPLE_RATE, MAX_FRAME_COUNT);
  CHECK(processor.get_parameter(Parameter::mix) == 50);
  CHECK(processor.get_parameter(Parameter::length) == 60);
}

}  // namespace afterroom::test
