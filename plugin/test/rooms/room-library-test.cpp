// Listing rooms and reading the appearance from the app's files.

#include <doctest/doctest.h>

#include "test/support/test-store.hpp"

namespace afterroom::test {
namespace {

using Ids = std::vector<std::string>;

Ids list_ids(const RoomLibrary& library) {
  Ids ids;
  for (const Room& room : library.list_rooms()) ids.push_back(room.id);
  return ids;
}

}  // namespace

TEST_CASE_FIXTURE(TestStore, "starters are listed oldest first, then user rooms newest first") {
  add_room({.id = "older", .fields = {{"createdAt", R"("2025-03-01T10:00:00.000Z")"}}});
  add_room({.id = "newer", .fields = {{"createdAt", R"("2025-03-01T10:00:00.001Z")"}}});
  add_starter({.id = "church", .fields = {{"createdAt", R"("2026-01-02T00:00:00.000Z")"}}});
  add_starter({.id = "small", .fields = {{"createdAt", R"("2026-01-01T00:00:00.000Z")"}}});
  CHECK(list_ids(create_library()) == Ids{"small", "church", "newer", "older"});
}

TEST_CASE_FIXTURE(TestStore, "a listed room carries what the picker shows") {
  add_starter({.channels = {{0.5f}}, .fields = {{"name", R"("Caf\u00e9 \"A\"")"}, {"source", R"("starter")"}}});
  const Room room = create_library().list_rooms().at(0);
  CHECK(room.name == "Café \"A\"");
  CHECK(room.is_starter);
  CHECK(room.rt60_sec == 1.25);
  CHECK(room.left_curve.back() == -63);
  CHECK_FALSE(room.right_curve);
}

TEST_CASE_FIXTURE(TestStore, "an unusable room is skipped") {
  add_room({.id = "intact"});
  SUBCASE("deleted") { add_room({.fields = {{"deleted", "true"}}}); }
  SUBCASE("without a name") { add_room({.fields = {{"name", ""}}}); }
  SUBCASE("with a short curve") { add_room({.fields = {{"decayCurveL", "[0,-1]"}}}); }
  SUBCASE("with a gain that is not a number") { add_room({.fields = {{"wetGain", "null"}}}); }
  SUBCASE("with the id of another file") { add_room({.fields = {{"id", R"("intact")"}}}); }
  SUBCASE("without its WAV") { write_file("rooms/stairs.json", TestRoom().encode_json()); }
  SUBCASE("with truncated JSON") {
    add_room({});
    write_file("rooms/stairs.json", TestRoom().encode_json().substr(0, 200));
  }
  SUBCASE("still being saved") {
    write_file("rooms/stairs.wav", TestRoom().encode_wav());
    write_file("rooms/stairs.json.tmp", TestRoom().encode_json());
  }
  CHECK(list_ids(create_library()) == Ids{"intact"});
}

TEST_CASE_FIXTURE(TestStore, "a room of a later format version is listed") {
  add_room({.fields = {{"formatVersion", "2"}, {"tags", R"(["stone"])"}}});
  CHECK(list_ids(create_library()) == Ids{"stairs"});
}

TEST_CASE("absent directories list no rooms") { CHECK(RoomLibrary("/absent", "").list_rooms().empty()); }

TEST_CASE_FIXTURE(TestStore, "a room id cannot name a file outside the rooms directory") {
  add_room({.id = "../outside"});
  CHECK_FALSE(create_library().read_room("../outside"));
}

TEST_CASE_FIXTURE(TestStore, "the appearance follows the app's file") {
  write_file("appearance.json", R"({"formatVersion":1,"theme":"dark","accent":"teal"})");
  const Appearance appearance = create_library().read_appearance();
  CHECK(appearance.theme == "dark");
  CHECK(appearance.accent == "teal");
}

TEST_CASE_FIXTURE(TestStore, "the appearance falls back to the system theme and orange") {
  SUBCASE("without a file") {}
  SUBCASE("with a damaged file") { write_file("appearance.json", R"({"theme":"da)"); }
  SUBCASE("with unknown values") { write_file("appearance.json", R"({"theme":"sepia","accent":7})"); }
  const Appearance appearance = create_library().read_appearance();
  CHECK(appearance.theme == "system");
  CHECK(appearance.accent == "orange");
}

}  // namespace afterroom::test
