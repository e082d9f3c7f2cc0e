// Saving and restoring a project: the stored room, else the embedded copy, else missing.

#include <doctest/doctest.h>

#include "rooms/read-file.hpp"
#include "test/support/render.hpp"
#include "test/support/test-store.hpp"

namespace afterroom::test {
namespace {

// `state` was saved on the default TestRoom at Mix 100. `instance` is new and prepared.
struct SavedProject : TestStore {
  SavedProject() {
    add_room({});
    PluginInstance original(create_library());
    original.select_room("stairs");
    original.set_parameter(Parameter::mix, 100);
    state = *original.save_state();
    REQUIRE(instance.prepare(SAMPLE_RATE, BLOCK_SIZE));
  }

  void remove_both_copies() {
    delete_room("stairs");
    PluginState decoded = decode_state(state).value();
    decoded.embedded_files = {};
    state = encode_state(decoded);
  }

  std::string state;
  PluginInstance instance{create_library()};
};

}  // namespace

TEST_CASE_FIXTURE(SavedProject, "a project uses the stored room, under its current name") {
  add_room({.fields = {{"name", R"("Back Stairs")"}}});
  REQUIRE(instance.restore_state(state));
  CHECK(instance.get_selection().status == RoomStatus::stored);
  CHECK(instance.get_selection().room_name == "Back Stairs");
}

TEST_CASE_FIXTURE(SavedProject, "a project plays its embedded copy when the stored room is unusable") {
  SUBCASE("deleted") { delete_room("stairs"); }
  SUBCASE("replaced by another impulse") { add_room({.channels = {{0.75f}}}); }
  SUBCASE("unreadable") { write_file("rooms/stairs.wav", "not audio"); }
  SUBCASE("with a damaged sample") { corrupt_audio({}); }
  REQUIRE(instance.restore_state(state));
  CHECK(instance.get_selection().status == RoomStatus::embedded);
  CHECK(has_impulse_response(instance, TestRoom().channels));
}

TEST_CASE_FIXTURE(SavedProject, "a project saved while its room was unreadable uses the room once it is repaired") {
  write_file("rooms/stairs.wav", "not audio");
  instance.select_room("stairs");
  state = *instance.save_state();
  add_room({});
  REQUIRE(instance.restore_state(state));
  CHECK(instance.get_selection().status == RoomStatus::stored);
}

TEST_CASE_FIXTURE(SavedProject, "a room without either copy is missing, under its saved name") {
  remove_both_copies();
  REQUIRE(instance.restore_state(state));
  CHECK(instance.get_selection().status == RoomStatus::missing);
  CHECK(instance.get_selection().room_name == "stairs");
}

TEST_CASE_FIXTURE(SavedProject, "a restored state saves again byte for byte") {
  SUBCASE("stored") {}
  SUBCASE("embedded") { delete_room("stairs"); }
  SUBCASE("missing") { remove_both_copies(); }
  REQUIRE(instance.restore_state(state));
  CHECK(*instance.save_state() == state);
}

TEST_CASE_FIXTURE(SavedProject, "a restored room plays from the first frame") {
  SUBCASE("restored before prepare") {
    instance.release();
    REQUIRE(instance.restore_state(state));
    REQUIRE(instance.prepare(SAMPLE_RATE, BLOCK_SIZE));
  }
  SUBCASE("restored after prepare") { REQUIRE(instance.restore_state(state)); }
  SUBCASE("restored after another room has played") {
    add_room({.id = "cellar", .channels = {create_decay(2000, 1)}});
    instance.select_room("cellar");
    render_block(instance, create_noise(BLOCK_SIZE, 2));
    REQUIRE(instance.restore_state(state));
  }
  CHECK(has_impulse_response(instance, TestRoom().channels));
}

TEST_CASE_FIXTURE(SavedProject, "restoring the room that is playing keeps its tail") {
  REQUIRE(instance.restore_state(state));
  render_block(instance, {1});
  REQUIRE(instance.restore_state(state));
  CHECK(render_block(instance, {0})[0][0] == doctest::Approx(TestRoom().channels[0][1]));
}

TEST_CASE_FIXTURE(SavedProject, "a refused state changes nothing") {
  const auto state_before = instance.save_state();
  state.pop_back();
  CHECK_FALSE(instance.restore_state(state));
  CHECK(*instance.save_state() == *state_before);
}

TEST_CASE_FIXTURE(SavedProject, "the state is encoded again only after a change") {
  const auto first_state = instance.save_state();
  CHECK(instance.save_state().get() == first_state.get());
  instance.set_parameter(Parameter::length, 42);
  CHECK(decode_state(*instance.save_state()).value().length_percent == 42);
}

TEST_CASE_FIXTURE(SavedProject, "an instance still saves a valid state after any mutated one") {
  delete_room("stairs");
  for (unsigned seed = 0; seed < 2000; ++seed) {
    CAPTURE(seed);
    if (instance.restore_state(mutate_bytes(state, seed))) render_block(instance, {1});
    REQUIRE(decode_state(*instance.save_state()));
  }
}

// Never regenerate this file: it stands for the projects that users have saved.
TEST_CASE_FIXTURE(SavedProject, "a state of format version 1 opens whole") {
  REQUIRE(instance.restore_state(read_file(FIXTURE_DIRECTORY "/state-version-1.bin", 1 << 16).value()));
  CHECK(instance.get_selection().room_name == "Café Stairs");
  CHECK(instance.get_parameter(Parameter::mix) == 50);
  CHECK(instance.get_parameter(Parameter::length) == 60);

  // One tap per channel, which wetGain brings to unity.
  std::vector<Samples> expected(2, Samples(96));
  expected[0][10] = 1;
  expected[1][20] = -1;
  instance.set_parameter(Parameter::mix, 100);
  CHECK(has_impulse_response(instance, expected));
}

}  // namespace afterroom::test
