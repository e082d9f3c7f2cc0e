// A minimal offline host: it restores a state, applies the options, renders one file and saves the state.

#include <algorithm>
#include <array>
#include <fstream>
#include <iostream>
#include <limits>
#include <stdexcept>
#include <utility>

#include "instance/plugin-instance.hpp"
#include "options.hpp"
#include "rooms/read-file.hpp"
#include "third-party/miniaudio-wav.h"

namespace afterroom {
namespace {

constexpr ma_uint32 OUTPUT_CHANNEL_COUNT = 2;

std::string read_required_file(const std::string& path) {
  auto bytes = read_file(path, std::numeric_limits<std::size_t>::max());
  if (!bytes) throw std::runtime_error("Cannot read " + path + ".");
  return std::move(*bytes);
}

void write_file(const std::string& path, const std::string& bytes) {
  std::ofstream file(path, std::ios::binary);
  if (!(file << bytes << std::flush)) throw std::runtime_error("Cannot write " + path + ".");
}

void write_float_wav(const std::string& path, const std::vector<float>& interleaved, double sample_rate) {
  const auto config = ma_encoder_config_init(ma_encoding_format_wav, ma_format_f32, OUTPUT_CHANNEL_COUNT,
                                             static_cast<ma_uint32>(sample_rate));
  ma_encoder encoder;
  if (ma_encoder_init_file(path.c_str(), &config, &encoder) != MA_SUCCESS) {
    throw std::runtime_error("Cannot create " + path + ".");
  }
  const ma_uint64 frame_count = interleaved.size() / OUTPUT_CHANNEL_COUNT;
  ma_uint64 written_count = 0;
  ma_encoder_write_pcm_frames(&encoder, interleaved.data(), frame_count, &written_count);
  ma_encoder_uninit(&encoder);
  if (written_count != frame_count) throw std::runtime_error("Cannot write " + path + ".");
}

void configure_instance(PluginInstance& instance, const RenderOptions& options) {
  if (options.load_state_path && !instance.restore_state(read_required_file(*options.load_state_path))) {
    throw std::runtime_error(*options.load_state_path + " is damaged or is not an Afterroom state.");
  }
  if (options.room_id) instance.select_room(*options.room_id);
  if (options.mix_percent) instance.set_parameter(Parameter::mix, *options.mix_percent);
  if (options.length_percent) instance.set_parameter(Parameter::length, *options.length_percent);
}

std::vector<float> render_interleaved(PluginInstance& instance, const Audio& input, std::size_t block_size) {
  std::vector<float> interleaved(input.get_frame_count() * OUTPUT_CHANNEL_COUNT);
  std::vector<float> left(block_size);
  std::vector<float> right(block_size);
  for (std::size_t offset = 0; offset < input.get_frame_count(); offset += block_size) {
    const std::size_t frame_count = std::min(block_size, input.get_frame_count() - offset);
    const std::array inputs = {&input.channels.front()[offset], &input.channels.back()[offset]};
    instance.process(std::span(inputs).first(input.channels.size()), std::array{left.data(), right.data()},
                     frame_count);

    const void* outputs[] = {left.data(), right.data()};
    ma_interleave_pcm_frames(ma_format_f32, OUTPUT_CHANNEL_COUNT, frame_count, outputs,
                             &interleaved[offset * OUTPUT_CHANNEL_COUNT]);
  }
  return interleaved;
}

std::string_view get_status_name(RoomStatus status) {
  if (status == RoomStatus::stored) return "stored";
  return status == RoomStatus::embedded ? "embedded" : "missing";
}

void render_file(const RenderOptions& options) {
  const auto input = decode_wav(read_required_file(options.input_path));
  if (!input) throw std::runtime_error(options.input_path + " is not a mono or stereo WAV file.");

  PluginInstance instance(RoomLibrary(STARTER_DIRECTORY, options.store_directory));
  configure_instance(instance, options);
  if (!instance.prepare(input->sample_rate, options.block_size)) {
    const auto rate = std::to_string(static_cast<long>(input->sample_rate));
    throw std::runtime_error(options.input_path + " has an unsupported sample rate of " + rate + " Hz.");
  }
  write_float_wav(options.output_path, render_interleaved(instance, *input, options.block_size), input->sample_rate);

  const auto state_bytes = instance.save_state();
  if (options.save_state_path) write_file(*options.save_state_path, *state_bytes);

  const Selection selection = instance.get_selection();
  if (!selection.room) std::cerr << "Room " << selection.room_id << " is absent or damaged, so the output is dry.\n";
  std::cout << "{" << encode_state_fields(decode_state(*state_bytes).value());
  std::cout << R"(,"roomStatus":")" << get_status_name(selection.status) << "\"}\n";
}

}  // namespace
}  // namespace afterroom

int main(int argument_count, char* arguments[]) {
  try {
    afterroom::render_file(afterroom::parse_options(argument_count, arguments));
    return 0;
  } catch (const std::invalid_argument& error) {
    std::cerr << error.what() << "\n" << afterroom::USAGE << "\n";
    return 2;
  } catch (const std::exception& error) {
    std::cerr << error.what() << "\n";
    return 1;
  }
}
