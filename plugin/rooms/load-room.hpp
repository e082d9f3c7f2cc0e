// The one loader for a room's two files, whether they come from a directory or from a host project.

#pragma once

#include <optional>
#include <string_view>

#include "rooms/decode-wav.hpp"
#include "rooms/room.hpp"

namespace afterroom {

// Views of a room's two files. The caller owns the bytes.
struct RoomFiles {
  std::string_view json;
  std::string_view wav;
};

struct LoadedRoom {
  Room room;
  Audio impulse;  // At the file's sample rate, scaled by the room's wet_gain.
};

// Returns nullopt if either file is damaged or the two disagree about the length.
std::optional<LoadedRoom> load_room(RoomFiles files);

}  // namespace afterroom
