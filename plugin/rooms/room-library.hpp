// Read-only access to the files that the app owns: the starter rooms, the user's rooms and the appearance.

#pragma once

#include <filesystem>
#include <optional>
#include <string>
#include <string_view>
#include <vector>

#include "rooms/room.hpp"

namespace afterroom {

struct Appearance {
  std::string theme = "system";
  std::string accent = "orange";
};

struct StoredRoom {
  Room room;
  std::string json;
  std::string wav;  // Empty if the file is unreadable.
};

// Holds no cache and no open file, so any thread may call it and the app may change the files at any time.
class RoomLibrary {
 public:
  // `shared_directory` may not exist yet. It is empty when the App Group container is unavailable.
  RoomLibrary(std::filesystem::path starter_directory, std::filesystem::path shared_directory);

  // Starter rooms oldest first, then user rooms newest first. Skips damaged, deleted and temporary files.
  std::vector<Room> list_rooms() const;

  // `id` may be any text. Returns nullopt unless it names a room with a readable JSON file.
  std::optional<StoredRoom> read_room(std::string_view id) const;

  // Each absent or unknown field takes its default.
  Appearance read_appearance() const;

 private:
  std::filesystem::path get_shared_path(std::string_view name) const;

  std::filesystem::path starter_directory_;
  std::filesystem::path shared_directory_;
};

}  // namespace afterroom
