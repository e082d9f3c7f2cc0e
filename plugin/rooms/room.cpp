#include "rooms/room.hpp"

#include "rooms/json-object.hpp"

namespace afterroom {
namespace {

constexpr std::string_view ID_CHARACTERS = "0123456789-abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ";
// Just above the 20 s at which the app cuts imports. It bounds the memory that a room can take.
constexpr double MAX_LENGTH_SEC = 20.1;

std::optional<DecayCurve> read_curve(const JsonObject& object, std::string_view key) {
  DecayCurve curve;
  if (!object.read_numbers(key, curve)) return std::nullopt;
  return curve;
}

}  // namespace

bool is_valid_room_id(std::string_view id) {
  return !id.empty() && id.find_first_not_of(ID_CHARACTERS) == std::string_view::npos;
}

std::optional<Room> parse_room(std::string_view json) {
  const JsonObject object(json);
  if (!object.get_number("formatVersion") || object.is_true("deleted")) return std::nullopt;

  const auto left_curve = read_curve(object, "decayCurveL");
  if (!left_curve) return std::nullopt;

  Room room = {
      .id = object.get_string("id").value_or(""),
      .name = object.get_string("name").value_or(""),
      .created_at = object.get_string("createdAt").value_or(""),
      .ir_hash = object.get_string("irHash").value_or(""),
      .is_starter = object.get_string("source") == "starter",
      .length_sec = object.get_number("lengthSec").value_or(0),
      .rt60_sec = object.get_number("rt60Sec").value_or(0),
      .wet_gain = object.get_number("wetGain").value_or(0),
      .left_curve = *left_curve,
      .right_curve = read_curve(object, "decayCurveR"),
  };
  const bool has_identity = is_valid_room_id(room.id) && !room.name.empty() && !room.ir_hash.empty();
  const bool is_playable = room.length_sec > 0 && room.length_sec <= MAX_LENGTH_SEC && room.wet_gain > 0;
  if (!has_identity || !is_playable) return std::nullopt;
  return room;
}

}  // namespace afterroom
