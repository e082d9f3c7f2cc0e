#include "rooms/read-file.hpp"

#include <sys/stat.h>

#include <cstdio>
#include <memory>

namespace afterroom {

std::optional<std::string> read_file(const std::filesystem::path& path, std::size_t max_byte_count) {
  const std::unique_ptr<std::FILE, int (*)(std::FILE*)> file(std::fopen(path.c_str(), "rb"), std::fclose);
  struct stat status = {};
  if (!file || fstat(fileno(file.get()), &status) != 0 || !S_ISREG(status.st_mode)) return std::nullopt;

  const auto byte_count = static_cast<std::size_t>(status.st_size);
  if (byte_count > max_byte_count) return std::nullopt;

  std::string bytes(byte_count, '\0');
  if (std::fread(bytes.data(), 1, byte_count, file.get()) != byte_count) return std::nullopt;
  return bytes;
}

}  // namespace afterroom
