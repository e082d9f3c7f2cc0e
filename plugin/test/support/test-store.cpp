#include "test/support/test-store.hpp"

#include <unistd.h>

#include <cmath>
#include <cstdint>
#include <cstdlib>
#include <fstream>
#include <random>
#include <stdexcept>

namespace afterroom::test {
namespace {

namespace fs = std::filesystem;

std::string encode_little_endian(std::uint64_t value, int byte_count) {
  std::string bytes;
  for (int index = 0; index < byte_count; ++index) bytes += static_cast<char>(value >> (8 * index));
  return bytes;
}

std::string encode_chunk(const std::string& id, const std::string& body) {
  return id + encode_little_endian(body.size(), 4) + body + std::string(body.size() % 2, '\0');
}

}  // namespace

std::string TestRoom::encode_json() const {
  std::string curve = "[0";
  for (int index = 1; index < 64; ++index) curve.append(",").append(std::to_string(-index));
  curve += "]";

  auto all_fields = fields;
  all_fields.insert({
      {"formatVersion", "1"},
      {"id", '"' + id + '"'},
      {"name", '"' + id + '"'},
      {"source", R"("tone")"},
      {"createdAt", R"("2027-01-01T00:00:00.000Z")"},
      {"irHash", '"' + std::to_string(std::hash<std::string>()(encode_wav())) + '"'},
      {"lengthSec", std::to_string(static_cast<double>(channels.front().size()) / SAMPLE_RATE)},
      {"rt60Sec", "1.25"},
      {"wetGain", "1"},
      {"decayCurveL", curve},
      {"decayCurveR", channels.size() == 2 ? curve : "null"},
      {"deleted", "false"},
  });
  std::string json = "{";
  for (const auto& [name, value] : all_fields) {
    if (!value.empty()) json += '"' + name + "\":" + value + ",";
  }
  json.back() = '}';
  return json;
}

std::string TestRoom::encode_wav() const {
  const std::size_t frame_byte_count = 3 * channels.size();
  const std::string format = encode_little_endian(1, 2) + encode_little_endian(channels.size(), 2) +
                             encode_little_endian(SAMPLE_RATE, 4) +
                             encode_little_endian(SAMPLE_RATE * frame_byte_count, 4) +
                             encode_little_endian(frame_byte_count, 2) + encode_little_endian(24, 2);
  std::string data;
  for (std::size_t frame = 0; frame < channels.front().size(); ++frame) {
    for (const Samples& channel : channels) data += encode_little_endian(std::lround(channel[frame] * 0x1p23), 3);
  }
  return encode_chunk("RIFF", "WAVE" + encode_chunk("fmt ", format) + encode_chunk("data", data));
}

TestStore::TestStore() {
  std::string path = fs::temp_directory_path() / "afterroom-XXXXXX";
  if (!mkdtemp(path.data())) throw std::runtime_error("mkdtemp failed for " + path);
  directory_ = path;
  fs::create_directories(directory_ / "starters");
  fs::create_directories(directory_ / "shared/rooms");
}

TestStore::~TestStore() { fs::remove_all(directory_); }

RoomLibrary TestStore::create_library() const { return {directory_ / "starters", directory_ / "shared"}; }

void TestStore::add_starter(const TestRoom& room) const {
  write_file("../starters/" + room.id + ".wav", room.encode_wav());
  write_file("../starters/" + room.id + ".json", room.encode_json());
}

void TestStore::add_room(const TestRoom& room) const {
  write_file("rooms/" + room.id + ".wav", room.encode_wav());
  write_file("rooms/" + room.id + ".json", room.encode_json());
}

void TestStore::delete_room(const std::string& id) const {
  for (const char* extension : {".wav", ".json"}) fs::remove(directory_ / "shared/rooms" / (id + extension));
}

void TestStore::corrupt_audio(const TestRoom& room) const {
  std::string wav = room.encode_wav();
  wav.back() ^= 0x40;
  write_file("rooms/" + room.id + ".wav", wav);
}

void TestStore::write_file(const std::string& name, const std::string& bytes) const {
  std::ofstream(directory_ / "shared" / name, std::ios::binary) << bytes;
}

std::string mutate_bytes(std::string bytes, unsigned seed) {
  std::mt19937 generator(seed);
  if (seed % 8 == 0) return bytes.substr(0, generator() % bytes.size());

  for (unsigned count = 1 + generator() % 3; count > 0; --count) {
    const std::size_t index = generator() % bytes.size();
    const auto byte = static_cast<char>(generator());
    if (seed % 8 == 1) {
      bytes.erase(index, 1);
    } else if (seed % 8 == 2) {
      bytes.insert(index, 1, byte);
    } else {
      bytes[index] = byte;
    }
  }
  return bytes;
}

}  // namespace afterroom::test
