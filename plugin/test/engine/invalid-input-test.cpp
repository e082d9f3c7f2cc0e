// Input samples that could stop or slow the reverb.

#include <doctest/doctest.h>

#include <limits>

#include "test-host.hpp"

namespace afterroom::test {
namespace {

using Limits = std::numeric_limits<float>;

Samples render_sine_with_sample(float sample) {
  Samples input = create_sine(8000);
  input[1000] = sample;
  TestHost host({create_decay(5000, 1)});
  host.processor.set_parameter(Parameter::mix, 50);
  return host.render_mono(input);
}

}  // namespace

TEST_CASE("NaN, infinite and overflowing samples count as zero") {
  const Samples expected = render_sine_with_sample(0);
  for (const float sample : {Limits::quiet_NaN(), Limits::infinity(), -Limits::infinity(), Limits::max()}) {
    CAPTURE(sample);
    CHECK(render_sine_with_sample(sample) == expected);
  }
}

TEST_CASE("denormal input is flushed to zero") {
  TestHost host({create_noise(3000, 1)});
  host.processor.set_parameter(Parameter::mix, 50);
  CHECK(host.render_mono(Samples(4000, Limits::min() / 2)) == Samples(4000));
}

TEST_CASE("rendering restores the caller's handling of denormals") {
  TestHost host({Samples{1}});
  host.render_mono({1});
  volatile float smallest_normal = Limits::min();
  CHECK(smallest_normal / 2 > 0);
}

}  // namespace afterroom::test
