// The command line of `plugin:render`.

#pragma once

#include <cstddef>
#include <optional>
#include <string>
#include <string_view>

namespace afterroom {

inline constexpr std::string_view USAGE =
    "Usage: npm run -s plugin:render -- --store-directory DIRECTORY [--room ID] [--mix N] [--length N]\n"
    "         [--block-size N] [--load-state PATH] [--save-state PATH] INPUT.wav OUTPUT.wav";

struct RenderOptions {
  std::string store_directory;
  std::optional<std::string> room_id;
  std::optional<float> mix_percent;
  std::optional<float> length_percent;
  std::size_t block_size = 512;
  std::optional<std::string> load_state_path;
  std::optional<std::string> save_state_path;
  std::string input_path;
  std::string output_path;
};

// Throws std::invalid_argument with a message that names the offending argument.
RenderOptions parse_options(int argument_count, char* arguments[]);

}  // namespace afterroom
