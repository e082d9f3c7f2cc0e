#include "options.hpp"

#include <getopt.h>

#include <cmath>
#include <cstdlib>
#include <stdexcept>

namespace afterroom {
namespace {

constexpr int MAX_BLOCK_SIZE = 1 << 20;

constexpr option LONG_OPTIONS[] = {
    {"store-directory", required_argument, nullptr, 'd'},
    {"room", required_argument, nullptr, 'r'},
    {"mix", required_argument, nullptr, 'm'},
    {"length", required_argument, nullptr, 'l'},
    {"block-size", required_argument, nullptr, 'b'},
    {"load-state", required_argument, nullptr, 'i'},
    {"save-state", required_argument, nullptr, 'o'},
    {},
};

float parse_number(const std::string& name, const char* text) {
  char* end = nullptr;
  const float number = std::strtof(text, &end);
  if (end == text || *end != '\0' || std::isnan(number)) {
    throw std::invalid_argument(name + " must be a number, not \"" + text + "\".");
  }
  return number;
}

std::size_t parse_block_size(const char* text) {
  const float size = parse_number("--block-size", text);
  if (size < 1 || size > MAX_BLOCK_SIZE || size != std::floor(size)) {
    throw std::invalid_argument("--block-size must be an integer from 1 to " + std::to_string(MAX_BLOCK_SIZE) +
                                ", not " + text + ".");
  }
  return static_cast<std::size_t>(size);
}

}  // namespace

RenderOptions parse_options(int argument_count, char* arguments[]) {
  RenderOptions options;
  // The leading colon silences getopt and makes it report a missing value as ':'.
  for (int code = 0; (code = getopt_long(argument_count, arguments, ":", LONG_OPTIONS, nullptr)) != -1;) {
    if (code == 'd') options.store_directory = optarg;
    if (code == 'r') options.room_id = optarg;
    if (code == 'm') options.mix_percent = parse_number("--mix", optarg);
    if (code == 'l') options.length_percent = parse_number("--length", optarg);
    if (code == 'b') options.block_size = parse_block_size(optarg);
    if (code == 'i') options.load_state_path = optarg;
    if (code == 'o') options.save_state_path = optarg;
    if (code == ':') throw std::invalid_argument(std::string(arguments[optind - 1]) + " needs a value.");
    if (code == '?') {
      const std::string name = optopt == 0 ? arguments[optind - 1] : std::string{'-', static_cast<char>(optopt)};
      throw std::invalid_argument("Unknown option " + name + ".");
    }
  }

  if (options.store_directory.empty()) throw std::invalid_argument("--store-directory is required.");
  if (argument_count - optind != 2) throw std::invalid_argument("Expected two paths: INPUT.wav and OUTPUT.wav.");
  options.input_path = arguments[optind];
  options.output_path = arguments[optind + 1];
  return options;
}

}  // namespace afterroom
