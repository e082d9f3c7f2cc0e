// The encoding of PluginState.

#include "state/plugin-state.hpp"

#include <doctest/doctest.h>

#include "test/support/test-store.hpp"

namespace afterroom::test {
namespace {

// "Wikipedia" is the published example of Adler-32, with the checksum 300286872.
PluginState create_state() { return {"stairs", "Stairs", 50, 60, "ab12", {"Wiki", "pedia"}}; }

std::optional<PluginState> decode_parameters(const std::string& members) {
  return decode_state(R"({"roomId":"a","roomNameSnapshot":"A","irHash":"b",)" + members + "}\n");
}

}  // namespace

TEST_CASE("a state is one line of JSON followed by the room's files") {
  CHECK(encode_state(create_state()) ==
        R"({"formatVersion":1,"roomId":"stairs","roomNameSnapshot":"Stairs","mix":50,"length":60,"irHash":"ab12",)"
        R"("embeddedJsonByteCount":4,"embeddedChecksum":300286872})"
        "\nWikipedia");
}

TEST_CASE("a name with quotes, control characters and emoji survives") {
  PluginState state = create_state();
  state.room_name = "\"},\\ \n\t Café 🎸";
  CHECK(decode_state(encode_state(state)).value().room_name == state.room_name);
}

TEST_CASE("fractional parameters survive exactly") {
  PluginState state = create_state();
  state.mix_percent = 100.0f / 3;
  CHECK(decode_state(encode_state(state)).value().mix_percent == state.mix_percent);
}

TEST_CASE("a fractional parameter is written without rounding noise") {
  PluginState state = create_state();
  state.mix_percent = 33.3f;
  CHECK(encode_state(state).find(R"("mix":33.3,)") != std::string::npos);
}

TEST_CASE("parameters out of range are clamped") {
  const PluginState state = decode_parameters(R"("formatVersion":1,"mix":1e300,"length":-5)").value();
  CHECK(state.mix_percent == 100);
  CHECK(state.length_percent == 10);
}

TEST_CASE("a later format version with further fields is read") {
  CHECK(decode_parameters(R"("formatVersion":2,"mix":50,"length":60,"width":3)").value().mix_percent == 50);
}

TEST_CASE("a damaged state is refused") {
  std::string bytes = encode_state(create_state());
  SUBCASE("empty") { bytes.clear(); }
  SUBCASE("cut in the first line") { bytes.resize(40); }
  SUBCASE("cut in the embedded files") { bytes.pop_back(); }
  SUBCASE("with a changed sample") { bytes.back() ^= 1; }
  SUBCASE("without Mix") { bytes.erase(bytes.find("mix"), 1); }
  CHECK_FALSE(decode_state(bytes));
}

TEST_CASE("a mutated state is refused or keeps its embedded files") {
  const std::string original = encode_state(create_state());
  for (unsigned seed = 0; seed < 5000; ++seed) {
    CAPTURE(seed);
    const std::string bytes = mutate_bytes(original, seed);
    const auto state = decode_state(bytes);
    if (!state) continue;
    const std::string payload = std::string(state->embedded_files.json).append(state->embedded_files.wav);
    REQUIRE((payload == "Wikipedia" || payload.empty()));
  }
}

}  // namespace afterroom::test
