#include "rooms/room-library.hpp"

#include <algorithm>
#include <initializer_list>
#include <iterator>
#include <system_error>
#include <tuple>
#include <utility>

#include "rooms/json-object.hpp"
#include "rooms/read-file.hpp"

namespace afterroom {
namespace {

namespace fs = std::filesystem;

// The app writes about 2 KB of JSON and at most 5.8 MB of WAV. The limits keep a foreign file out of memory.
constexpr std::size_t MAX_JSON_BYTE_COUNT = 64 * 1024;
constexpr std::size_t MAX_WAV_BYTE_COUNT = 8 * 1024 * 1024;

std::string read_json_file(const fs::path& path) { return read_file(path, MAX_JSON_BYTE_COUNT).value_or(""); }

// The result's `wav` is empty.
std::optional<StoredRoom> read_room_json(const fs::path& directory, const std::string& id) {
  if (directory.empty() || !is_valid_room_id(id)) return std::nullopt;
  std::string json = read_json_file(directory / (id + ".json"));
  auto room = parse_room(json);
  if (!room || room->id != id) return std::nullopt;
  return StoredRoom{std::move(*room), std::move(json), ""};
}

std::vector<Room> list_rooms_oldest_first(const fs::path& directory) {
  std::vector<Room> rooms;
  std::error_code error;
  for (fs::directory_iterator entry(directory, error), end; !error && entry != end; entry.increment(error)) {
    if (entry->path().extension() != ".wav") continue;
    auto stored = read_room_json(directory, entry->path().stem().string());
    if (stored) rooms.push_back(std::move(stored->room));
  }
  std::sort(rooms.begin(), rooms.end(), [](const Room& first, const Room& second) {
    return std::tie(first.created_at, first.id) < std::tie(second.created_at, second.id);
  });
  return rooms;
}

bool is_one_of(const std::optional<std::string>& value, std::initializer_list<std::string_view> options) {
  return value && std::find(options.begin(), options.end(), *value) != options.end();
}

}  // namespace

RoomLibrary::RoomLibrary(fs::path starter_directory, fs::path shared_directory)
    : starter_directory_(std::move(starter_directory)), shared_directory_(std::move(shared_directory)) {}

std::vector<Room> RoomLibrary::list_rooms() const {
  auto rooms = list_rooms_oldest_first(starter_directory_);
  auto user_rooms = list_rooms_oldest_first(get_shared_path("rooms"));
  rooms.insert(rooms.end(), std::make_move_iterator(user_rooms.rbegin()), std::make_move_iterator(user_rooms.rend()));
  return rooms;
}

std::optional<StoredRoom> RoomLibrary::read_room(std::string_view id) const {
  for (const fs::path& directory : {starter_directory_, get_shared_path("rooms")}) {
    auto stored = read_room_json(directory, std::string(id));
    if (!stored) continue;
    stored->wav = read_file(directory / (stored->room.id + ".wav"), MAX_WAV_BYTE_COUNT).value_or("");
    return stored;
  }
  return std::nullopt;
}

Appearance RoomLibrary::read_appearance() const {
  const JsonObject object(read_json_file(get_shared_path("appearance.json")));
  const auto theme = object.get_string("theme");
  const auto accent = object.get_string("accent");

  Appearance appearance;
  if (is_one_of(theme, {"system", "light", "dark"})) appearance.theme = *theme;
  if (is_one_of(accent, {"blue", "teal", "green", "amber", "orange", "red", "violet"})) appearance.accent = *accent;
  return appearance;
}

// Without a container the result is empty, never relative to the working directory.
fs::path RoomLibrary::get_shared_path(std::string_view name) const {
  return shared_directory_.empty() ? fs::path() : shared_directory_ / name;
}

}  // namespace afterroom
