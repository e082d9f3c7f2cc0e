// Whole-file reads. The app replaces files atomically, so one open descriptor always yields one complete version.

#pragma once

#include <cstddef>
#include <filesystem>
#include <optional>
#include <string>

namespace afterroom {

// Returns nullopt if `path` is not a readable regular file or is larger than `max_byte_count`.
std::optional<std::string> read_file(const std::filesystem::path& path, std::size_t max_byte_count);

}  // namespace afterroom
