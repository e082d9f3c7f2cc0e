// Decoding a room's two files.

#include "rooms/load-room.hpp"

#include <doctest/doctest.h>

#include <algorithm>
#include <cmath>

#include "test/support/test-store.hpp"

namespace afterroom::test {
namespace {

std::optional<LoadedRoom> load_test_room(const TestRoom& room) {
  return load_room({room.encode_json(), room.encode_wav()});
}

bool is_playable(const Audio& impulse) {
  return std::ranges::all_of(impulse.channels, [](const Samples& channel) {
    return !channel.empty() && std::ranges::all_of(channel, [](float tap) { return std::isfinite(tap); });
  });
}

}  // namespace

TEST_CASE("a loaded impulse is the WAV's samples times wetGain") {
  const auto loaded = load_test_room({.channels = {{0.5f, 0x1p-23f}, {-0.25f, 0}}, .fields = {{"wetGain", "0.5"}}});
  CHECK(loaded.value().impulse.channels == std::vector<Samples>{{0.25f, 0x1p-24f}, {-0.125f, 0}});
}

TEST_CASE("a mono room longer than one decoding chunk loads whole") {
  const Samples decay = create_decay(5001, 1);
  const auto channels = load_test_room({.channels = {decay}}).value().impulse.channels;
  REQUIRE(channels.size() == 1);
  CHECK(get_error_db(channels[0], decay) < -100);
}

TEST_CASE("a truncated WAV is refused") {
  const TestRoom room = {.channels = {create_decay(4800, 1)}};
  CHECK_FALSE(load_room({room.encode_json(), room.encode_wav().substr(0, 7000)}));
}

TEST_CASE("a WAV with more than two channels is refused") {
  CHECK_FALSE(load_test_room({.channels = {{0.5f}, {0.5f}, {0.5f}, {0.5f}}}));
}

TEST_CASE("a gain that would overload the host is refused") {
  CHECK_FALSE(load_test_room({.fields = {{"wetGain", "1e9"}}}));
}

TEST_CASE("a WAV with any one header byte changed is refused or playable") {
  const std::string json = TestRoom().encode_json();
  for (std::size_t index = 0; index < 44; ++index) {
    std::string wav = TestRoom().encode_wav();
    for (int value = 0; value < 256; ++value) {
      wav[index] = static_cast<char>(value);
      const auto loaded = load_room({json, wav});
      REQUIRE_MESSAGE((!loaded || is_playable(loaded->impulse)), "byte ", index, " = ", value);
    }
  }
}

TEST_CASE("mutated room files are refused or playable") {
  const std::string json = TestRoom().encode_json();
  const std::string wav = TestRoom().encode_wav();
  for (unsigned seed = 0; seed < 3000; ++seed) {
    CAPTURE(seed);
    for (const auto& loaded :
         {load_room({mutate_bytes(json, seed), wav}), load_room({json, mutate_bytes(wav, seed)})}) {
      REQUIRE((!loaded || is_playable(loaded->impulse)));
    }
  }
}

}  // namespace afterroom::test
