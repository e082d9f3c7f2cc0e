// Room files written independently of the code that reads them, in a temporary directory.

#pragma once

#include <filesystem>
#include <map>
#include <string>
#include <vector>

#include "rooms/room-library.hpp"
#include "test/engine/signals.hpp"

namespace afterroom::test {

struct TestRoom {
  std::string id = "stairs";
  // Multiples of 2^-23 survive 24-bit encoding exactly.
  std::vector<Samples> channels = {{0.5f, 0.25f, 0, 0}, {0, 0, -0.5f, 0.125f}};
  // JSON text by field name, which replaces the field's default. Empty text removes the field.
  std::map<std::string, std::string> fields = {};

  // The name defaults to the id, and irHash follows the samples.
  std::string encode_json() const;
  // 48 kHz, 24-bit PCM.
  std::string encode_wav() const;
};

class TestStore {
 public:
  TestStore();
  ~TestStore();
  TestStore(const TestStore&) = delete;

  RoomLibrary create_library() const;
  void add_starter(const TestRoom& room) const;
  void add_room(const TestRoom& room) const;
  void delete_room(const std::string& id) const;
  // Changes the last sample of the stored WAV file, which remains valid.
  void corrupt_audio(const TestRoom& room) const;
  // `name` is relative to the shared directory.
  void write_file(const std::string& name, const std::string& bytes) const;

 private:
  std::filesystem::path directory_;
};

// A copy of `bytes` with one to three bytes replaced, inserted or removed, or with its end cut off.
std::string mutate_bytes(std::string bytes, unsigned seed);

}  // namespace afterroom::test
