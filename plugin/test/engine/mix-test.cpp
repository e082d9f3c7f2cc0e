// Mix and bypass.

#include <doctest/doctest.h>

#include <cmath>
#include <limits>
#include <numbers>

#include "test-host.hpp"

namespace afterroom::test {

TEST_CASE("a new processor has Mix 30 and Length 100") {
  const ReverbProcessor processor;
  CHECK(processor.get_parameter(Parameter::mix) == 30);
  CHECK(processor.get_parameter(Parameter::length) == 100);
}

TEST_CASE("values out of range are clamped") {
  ReverbProcessor processor;
  processor.set_parameter(Parameter::mix, std::numeric_limits<float>::infinity());
  processor.set_parameter(Parameter::length, -5);
  CHECK(processor.get_parameter(Parameter::mix) == 100);
  CHECK(processor.get_parameter(Parameter::length) == 10);
}

TEST_CASE("a NaN value gives the default") {
  TestHost host({});
  host.processor.set_parameter(Parameter::mix, std::numeric_limits<float>::quiet_NaN());
  CHECK(host.processor.get_parameter(Parameter::mix) == 30);
}

TEST_CASE("the dry and wet gains are the cosine and sine of Mix from the first frame") {
  for (float mix_percent = 0; mix_percent <= 100; mix_percent += 12.5f) {
    CAPTURE(mix_percent);
    TestHost host({{0, 1, 0}});
    host.processor.set_parameter(Parameter::mix, mix_percent);
    const Samples output = host.render_mono(create_unit_impulse(2));
    CHECK(std::abs(output[0] - std::cos(mix_percent * std::numbers::pi / 200)) < 3e-7);
    CHECK(std::abs(output[1] - std::sin(mix_percent * std::numbers::pi / 200)) < 3e-7);
  }
}

TEST_CASE("Mix 0 passes the input unchanged") {
  const Samples input = create_noise(3000, 1);
  TestHost host({create_decay(2000, 2)});
  host.processor.set_parameter(Parameter::mix, 0);
  CHECK(host.render_mono(input) == input);
}

TEST_CASE("with no impulse the input passes unchanged, even at Mix 100") {
  const Samples input = create_noise(3000, 1);
  TestHost host({});
  CHECK(host.render_mono(input) == input);
}

TEST_CASE("bypass passes the input unchanged within 100 ms") {
  const Samples input = create_noise(SAMPLE_RATE / 10, 1);
  TestHost host({create_decay(2000, 2)});
  host.render_mono(input);
  host.processor.set_bypassed(true);
  host.render_mono(input);
  CHECK(host.render_mono(input) == input);
}

// An inverting impulse is the worst case: the output swings by twice the input's amplitude.
TEST_CASE("jumps of Mix between 0 and 100 do not click") {
  TestHost host({Samples{-1}});
  host.block_sizes = {1001};
  host.before_block = [&](std::size_t frame) { host.processor.set_parameter(Parameter::mix, frame % 2 * 100); };
  CHECK(get_artefact_dbfs(host.render_mono(create_sine(SAMPLE_RATE))) < MAX_ARTEFACT_DBFS);
}

TEST_CASE("switching bypass does not click") {
  TestHost host({Samples{-1}});
  host.block_sizes = {1001};
  host.before_block = [&](std::size_t frame) { host.processor.set_bypassed(frame % 2 == 1); };
  CHECK(get_artefact_dbfs(host.render_mono(create_sine(SAMPLE_RATE))) < MAX_ARTEFACT_DBFS);
}

}  // namespace afterroom::test
