// Replacing the impulse during playback.

#include <doctest/doctest.h>

#include "test-host.hpp"

namespace afterroom::test {
namespace {

constexpr std::size_t CROSSFADE_FRAME_COUNT = SAMPLE_RATE / 20;

Impulse create_gain_impulse(float gain) { return {.channels = {Samples{gain}}}; }

}  // namespace

TEST_CASE("an immediate change renders from the next frame as a new processor would") {
  const Samples impulse = create_noise(6000, 1);
  TestHost host({create_noise(5000, 2)});
  host.processor.set_parameter(Parameter::mix, 20);
  host.render_mono(create_noise(1234, 3));

  host.processor.set_parameter(Parameter::mix, 100);
  host.processor.set_parameter(Parameter::length, 50);
  host.processor.set_impulse({{impulse}}, Transition::immediate);

  CHECK(get_error_db(host.render_mono(create_unit_impulse(3000)), shorten_impulse(impulse, 3000, 1500)) < MAX_ERROR_DB);
}

TEST_CASE("a crossfade requested before the first frame is immediate") {
  TestHost host({Samples{1}});
  host.processor.set_impulse(create_gain_impulse(2), Transition::crossfade);
  CHECK(host.render_mono({1}) == Samples{2});
}

TEST_CASE("a crossfade moves from the old room to the new one in 50 ms") {
  TestHost host({Samples{1}});
  host.render_mono({1});
  host.processor.set_impulse(create_gain_impulse(3), Transition::crossfade);
  const Samples output = host.render_mono(Samples(CROSSFADE_FRAME_COUNT + 1, 1));
  CHECK(output.front() == doctest::Approx(1));
  CHECK(output[CROSSFADE_FRAME_COUNT / 2] == doctest::Approx(2));
  CHECK(output.back() == doctest::Approx(3));
}

TEST_CASE("of several rooms chosen during a crossfade, the last one is heard") {
  TestHost host({Samples{1}});
  for (const float gain : {2, 3, 4, 5}) {
    host.render_mono(Samples(100, 1));
    host.processor.set_impulse(create_gain_impulse(gain), Transition::crossfade);
  }
  CHECK(host.render_mono(Samples(2 * CROSSFADE_FRAME_COUNT + 480, 1)).back() == doctest::Approx(5));
}

TEST_CASE("changing room every 100 ms while Length falls does not click") {
  const std::array rooms{Impulse{{create_decay(20000, 1)}}, Impulse{{create_decay(70000, 2)}}, Impulse{},
                         create_gain_impulse(-1), Impulse{{create_decay(500, 3)}}};
  // Slightly more than 100 ms, so that the changes meet the sine at different phases.
  constexpr std::size_t INTERVAL_FRAME_COUNT = 4810;
  TestHost host({});
  host.block_sizes = {INTERVAL_FRAME_COUNT / 10};
  host.processor.schedule_event({.parameter = Parameter::length, .percent = 10, .ramp_frame_count = 2 * SAMPLE_RATE});
  host.before_block = [&](std::size_t frame) {
    if (frame % INTERVAL_FRAME_COUNT != 0) return;
    host.processor.set_impulse(rooms[frame / INTERVAL_FRAME_COUNT % rooms.size()], Transition::crossfade);
  };
  CHECK(get_artefact_dbfs(host.render_mono(create_sine(2 * SAMPLE_RATE))) < MAX_ARTEFACT_DBFS);
}

TEST_CASE("the old engine is released only after its fade has ended") {
  TestHost host({Samples{1}});
  host.render_mono({1});
  host.processor.set_impulse(create_gain_impulse(2), Transition::crossfade);
  host.render_mono(Samples(CROSSFADE_FRAME_COUNT - 1));
  CHECK(host.processor.release_retired_engines());
  host.render_mono(Samples(1));
  CHECK_FALSE(host.processor.release_retired_engines());
}

}  // namespace afterroom::test
