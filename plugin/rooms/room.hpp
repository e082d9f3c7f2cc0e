// The fields of a room's JSON file that the plug-in uses. The app computes them; the plug-in only reads them.

#pragma once

#include <array>
#include <optional>
#include <string>
#include <string_view>

namespace afterroom {

// Energy decay in dB from 0 down, at evenly spaced times from 0 to the room's length.
using DecayCurve = std::array<float, 64>;

struct Room {
  std::string id;
  std::string name;
  std::string created_at;  // ISO 8601 in UTC, so text order is time order.
  std::string ir_hash;
  bool is_starter = false;
  double length_sec = 0;
  double rt60_sec = 0;
  double wet_gain = 0;
  DecayCurve left_curve = {};
  std::optional<DecayCurve> right_curve;
};

// True for letters, digits and hyphens only, which cannot name a path outside a directory.
bool is_valid_room_id(std::string_view id);

// Returns nullopt for a damaged file or a deleted room. Later format versions only add fields, so all are accepted.
std::optional<Room> parse_room(std::string_view json);

}  // namespace afterroom
