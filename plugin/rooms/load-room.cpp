#include "rooms/load-room.hpp"

#include <algorithm>
#include <cmath>
#include <utility>

namespace afterroom {
namespace {

constexpr double LENGTH_TOLERANCE_SEC = 0.001;
// wet_gain brings a room to unity gain, so a tap 60 dB above unity comes from a damaged gain or sample.
constexpr float MAX_TAP_MAGNITUDE = 1000;

bool has_expected_format(const Audio& impulse, const Room& room) {
  if (impulse.sample_rate != 44100 && impulse.sample_rate != 48000) return false;
  const double length_sec = static_cast<double>(impulse.get_frame_count()) / impulse.sample_rate;
  return length_sec > 0 && std::abs(length_sec - room.length_sec) <= LENGTH_TOLERANCE_SEC;
}

// False for NaN too.
bool is_plausible_tap(float tap) { return std::abs(tap) <= MAX_TAP_MAGNITUDE; }

}  // namespace

std::optional<LoadedRoom> load_room(RoomFiles files) {
  auto room = parse_room(files.json);
  if (!room) return std::nullopt;
  auto impulse = decode_wav(files.wav);
  if (!impulse || !has_expected_format(*impulse, *room)) return std::nullopt;

  const auto wet_gain = static_cast<float>(room->wet_gain);
  for (auto& channel : impulse->channels) {
    for (float& tap : channel) tap *= wet_gain;
    if (!std::all_of(channel.begin(), channel.end(), is_plausible_tap)) return std::nullopt;
  }
  return LoadedRoom{std::move(*room), std::move(*impulse)};
}

}  // namespace afterroom
