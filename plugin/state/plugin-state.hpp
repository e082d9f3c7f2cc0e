// What a host saves with its project: one line of JSON, then the room's JSON and WAV files verbatim.
// docs/plug-in.md defines the format.

#pragma once

#include <optional>
#include <string>
#include <string_view>

#include "engine/parameters.hpp"
#include "rooms/load-room.hpp"

namespace afterroom {

struct PluginState {
  std::string room_id;
  std::string room_name;
  float mix_percent = MIX_RANGE.default_percent;
  float length_percent = LENGTH_RANGE.default_percent;
  std::string ir_hash;
  RoomFiles embedded_files;  // Both empty when there is no embedded copy.
};

// The five fields as the members of a JSON object, without its braces.
std::string encode_state_fields(const PluginState& state);

// The result ends with the bytes of `embedded_files.json` followed by those of `embedded_files.wav`.
std::string encode_state(const PluginState& state);

// Returns nullopt for damaged bytes, and clamps Mix and Length. The result's `embedded_files` point into `bytes`.
std::optional<PluginState> decode_state(std::string_view bytes);

}  // namespace afterroom
