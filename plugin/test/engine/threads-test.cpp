// The threading contract, for the thread and real-time sanitizers.

#include <doctest/doctest.h>

#include <atomic>
#include <random>
#include <thread>

#include "test-host.hpp"

namespace afterroom::test {

TEST_CASE("the last room and Mix are heard after concurrent changes" * doctest::test_suite("threads")) {
  TestHost host({create_decay(5000, 1)});
  std::atomic<bool> is_finished = false;
  std::thread control_thread([&] {
    std::mt19937 generator(2);
    for (unsigned index = 0; index < 60; ++index) {
      const Transition transition = index % 5 == 0 ? Transition::immediate : Transition::crossfade;
      host.processor.set_impulse({{create_noise(1 + generator() % 50000, index)}}, transition);
      host.processor.set_parameter(Parameter::mix, generator() % 101);
      host.processor.set_parameter(Parameter::length, generator() % 101);
      host.processor.set_bypassed(index % 7 == 0);
      if (index % 11 == 0) host.processor.reset();
      host.processor.release_retired_engines();
    }
    host.processor.set_impulse({.channels = {Samples{2}}}, Transition::crossfade);
    host.processor.set_parameter(Parameter::mix, 100);
    is_finished = true;
  });

  const Samples noise = create_noise(2000, 3);
  while (!is_finished) {
    host.processor.schedule_event({.parameter = Parameter::length, .percent = 50, .ramp_frame_count = 700});
    host.render_channels({noise, noise}, 2);
  }
  control_thread.join();

  CHECK(host.render_mono(Samples(SAMPLE_RATE / 5, 1)).back() == doctest::Approx(2));
}

}  // namespace afterroom::test
