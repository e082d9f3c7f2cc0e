// The instance's threading contract, used as a host uses it. The thread and real-time sanitizers watch this test.

#include <doctest/doctest.h>

#include <algorithm>
#include <atomic>
#include <cmath>
#include <thread>

#include "test/support/render.hpp"
#include "test/support/test-store.hpp"

namespace afterroom::test {
namespace {

void edit_project(PluginInstance& instance) {
  for (int index = 0; index < 30; ++index) {
    instance.select_room(std::array{"hall", "stairs", "absent"}[index % 3]);
    instance.set_parameter(Parameter::mix, static_cast<float>(index * 3));
    instance.set_parameter(Parameter::length, static_cast<float>(100 - index * 3));
    instance.reload_rooms();
    instance.release_retired_engines();
  }
}

void autosave_and_undo(PluginInstance& instance) {
  auto previous_state = instance.save_state();
  for (int index = 0; index < 30; ++index) {
    const auto state = instance.save_state();
    CHECK(instance.restore_state(*previous_state));
    previous_state = state;
  }
}

}  // namespace

TEST_CASE("a host renders while other threads edit, save and restore" * doctest::test_suite("threads")) {
  const TestStore store;
  store.add_room({});
  store.add_room({.id = "hall", .channels = {create_decay(20000, 1), create_decay(20000, 2)}});
  PluginInstance instance(store.create_library());
  REQUIRE(instance.prepare(SAMPLE_RATE, BLOCK_SIZE));
  instance.select_room("stairs");
  instance.set_parameter(Parameter::mix, 100);
  const auto initial_state = instance.save_state();

  std::atomic<bool> is_stopped = false;
  bool is_output_bounded = true;
  std::thread render_thread([&] {
    const Samples noise = create_noise(BLOCK_SIZE, 3);
    do {
      const Samples left = render_block(instance, noise).front();
      is_output_bounded &= std::ranges::all_of(left, [](float sample) { return std::abs(sample) < 10; });
    } while (!is_stopped);
  });
  std::thread view_thread([&] { edit_project(instance); });
  autosave_and_undo(instance);
  view_thread.join();
  is_stopped = true;
  render_thread.join();

  CHECK(is_output_bounded);
  REQUIRE(instance.restore_state(*initial_state));
  instance.reset();
  CHECK(has_impulse_response(instance, TestRoom().channels));
}

}  // namespace afterroom::test
