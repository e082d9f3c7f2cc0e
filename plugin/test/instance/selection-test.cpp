// Choosing a room, and the instance's life cycle.

#include <doctest/doctest.h>

#include <cmath>

#include "instance/parameter-address.hpp"
#include "test/support/render.hpp"
#include "test/support/test-store.hpp"

namespace afterroom::test {
namespace {

// A prepared instance on the default TestRoom at Mix 100.
struct SelectedRoom : TestStore {
  SelectedRoom() {
    add_room({});
    instance.select_room("stairs");
    instance.set_parameter(Parameter::mix, 100);
    REQUIRE(instance.prepare(SAMPLE_RATE, BLOCK_SIZE));
  }

  PluginInstance instance{create_library()};
};

}  // namespace

TEST_CASE_FIXTURE(TestStore, "a new instance has the default room at Mix 30 and Length 100") {
  add_starter({.id = std::string(DEFAULT_ROOM_ID)});
  const PluginInstance instance(create_library());
  CHECK(instance.get_selection().room.value().id == std::string(DEFAULT_ROOM_ID));
  CHECK(instance.get_parameter(Parameter::mix) == 30);
  CHECK(instance.get_parameter(Parameter::length) == 100);
}

TEST_CASE_FIXTURE(TestStore, "the tail time is known before prepare") {
  add_starter({.id = std::string(DEFAULT_ROOM_ID), .channels = {create_decay(4800, 1)}});
  CHECK(PluginInstance(create_library()).get_tail_time_sec() == 0.1);
}

TEST_CASE_FIXTURE(SelectedRoom, "the selected room plays") {
  CHECK(has_impulse_response(instance, TestRoom().channels));
}

TEST_CASE_FIXTURE(SelectedRoom, "a room deleted while its project is open survives the next save and restore") {
  delete_room("stairs");
  instance.reload_rooms();
  PluginInstance reopened(create_library());
  REQUIRE(reopened.restore_state(*instance.save_state()));
  REQUIRE(reopened.prepare(SAMPLE_RATE, BLOCK_SIZE));
  CHECK(has_impulse_response(reopened, TestRoom().channels));
}

TEST_CASE_FIXTURE(SelectedRoom, "a deleted room plays again after release and prepare") {
  delete_room("stairs");
  instance.release();
  REQUIRE(instance.prepare(SAMPLE_RATE, BLOCK_SIZE));
  CHECK(has_impulse_response(instance, TestRoom().channels));
}

TEST_CASE_FIXTURE(SelectedRoom, "selecting the current room after its deletion keeps it") {
  delete_room("stairs");
  instance.select_room("stairs");
  CHECK(has_impulse_response(instance, TestRoom().channels));
}

TEST_CASE_FIXTURE(SelectedRoom, "selecting the current room after damage to its file keeps the embedded copy") {
  const auto state_before = instance.save_state();
  corrupt_audio({});
  instance.select_room("stairs");
  CHECK(*instance.save_state() == *state_before);
}

TEST_CASE_FIXTURE(SelectedRoom, "a room with damaged audio is selected as missing, by name") {
  add_room({.id = "cellar"});
  write_file("rooms/cellar.wav", "not audio");
  instance.select_room("cellar");
  CHECK(instance.get_selection().status == RoomStatus::missing);
  CHECK(instance.get_selection().room_name == "cellar");
}

TEST_CASE_FIXTURE(SelectedRoom, "reloading adopts the selected room's new name") {
  add_room({.fields = {{"name", R"("Back Stairs")"}}});
  instance.reload_rooms();
  CHECK(decode_state(*instance.save_state()).value().room_name == "Back Stairs");
}

TEST_CASE_FIXTURE(SelectedRoom, "an unsupported sample rate is refused") {
  for (const double sample_rate : {0.0, 384000.0, std::nan("")}) CHECK_FALSE(instance.prepare(sample_rate, BLOCK_SIZE));
}

TEST_CASE("hosts address Mix as 0 and Length as 1") {
  CHECK(find_parameter(0) == Parameter::mix);
  CHECK(find_parameter(1) == Parameter::length);
  CHECK_FALSE(find_parameter(2));
}

}  // namespace afterroom::test
