#include "state/plugin-state.hpp"

#include <charconv>
#include <cstdint>
#include <iomanip>
#include <iterator>
#include <sstream>

#include "rooms/json-object.hpp"

namespace afterroom {
namespace {

constexpr int FORMAT_VERSION = 1;

// Adler-32 (RFC 1950). The 64-bit sums need no reduction inside the loop below 380 MB.
std::uint32_t compute_checksum(RoomFiles files) {
  constexpr std::uint64_t MODULUS = 65521;
  std::uint64_t byte_sum = 1;
  std::uint64_t sum_of_sums = 0;
  for (const std::string_view bytes : {files.json, files.wav}) {
    for (const char byte : bytes) {
      byte_sum += static_cast<unsigned char>(byte);
      sum_of_sums += byte_sum;
    }
  }
  return static_cast<std::uint32_t>((sum_of_sums % MODULUS) << 16 | (byte_sum % MODULUS));
}

std::string quote_json_string(std::string_view text) {
  std::ostringstream quoted;
  quoted << '"' << std::hex << std::setfill('0');
  for (const char character : text) {
    if (character == '"' || character == '\\' || static_cast<unsigned char>(character) < ' ') {
      quoted << "\\u" << std::setw(4) << static_cast<int>(character);
    } else {
      quoted << character;
    }
  }
  quoted << '"';
  return quoted.str();
}

// The shortest text that reads back as `number`.
std::string format_json_number(float number) {
  char text[32];
  return std::string(text, std::to_chars(text, std::end(text), number).ptr);
}

std::optional<RoomFiles> split_embedded_files(const JsonObject& header, std::string_view payload) {
  if (payload.empty()) return RoomFiles{};

  const double json_byte_count = header.get_number("embeddedJsonByteCount").value_or(-1);
  if (json_byte_count < 0 || json_byte_count > static_cast<double>(payload.size())) return std::nullopt;

  const auto wav_offset = static_cast<std::size_t>(json_byte_count);
  const RoomFiles files = {payload.substr(0, wav_offset), payload.substr(wav_offset)};
  if (header.get_number("embeddedChecksum") != static_cast<double>(compute_checksum(files))) return std::nullopt;
  return files;
}

}  // namespace

std::string encode_state_fields(const PluginState& state) {
  std::ostringstream fields;
  fields << R"("roomId":)" << quote_json_string(state.room_id);
  fields << R"(,"roomNameSnapshot":)" << quote_json_string(state.room_name);
  fields << R"(,"mix":)" << format_json_number(state.mix_percent);
  fields << R"(,"length":)" << format_json_number(state.length_percent);
  fields << R"(,"irHash":)" << quote_json_string(state.ir_hash);
  return fields.str();
}

std::string encode_state(const PluginState& state) {
  const auto [json, wav] = state.embedded_files;
  std::string bytes = R"({"formatVersion":)" + std::to_string(FORMAT_VERSION) + "," + encode_state_fields(state);
  bytes += R"(,"embeddedJsonByteCount":)" + std::to_string(json.size());
  bytes += R"(,"embeddedChecksum":)" + std::to_string(compute_checksum(state.embedded_files)) + "}\n";
  bytes.reserve(bytes.size() + json.size() + wav.size());
  bytes.append(json).append(wav);
  return bytes;
}

std::optional<PluginState> decode_state(std::string_view bytes) {
  const std::size_t newline_index = bytes.find('\n');
  if (newline_index == std::string_view::npos) return std::nullopt;

  const JsonObject header(bytes.substr(0, newline_index));
  const auto room_id = header.get_string("roomId");
  const auto room_name = header.get_string("roomNameSnapshot");
  const auto mix = header.get_number("mix");
  const auto length = header.get_number("length");
  const auto ir_hash = header.get_string("irHash");
  if (!header.get_number("formatVersion") || !room_id || !room_name || !mix || !length || !ir_hash) return std::nullopt;

  const auto embedded_files = split_embedded_files(header, bytes.substr(newline_index + 1));
  if (!embedded_files) return std::nullopt;

  return PluginState{
      .room_id = *room_id,
      .room_name = *room_name,
      .mix_percent = MIX_RANGE.clamp(static_cast<float>(*mix)),
      .length_percent = LENGTH_RANGE.clamp(static_cast<float>(*length)),
      .ir_hash = *ir_hash,
      .embedded_files = *embedded_files,
  };
}

}  // namespace afterroom
