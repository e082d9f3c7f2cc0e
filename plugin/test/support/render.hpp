// Renders through a PluginInstance as a host with a mono input and a stereo output does.

#pragma once

#include <array>
#include <vector>

#include "instance/plugin-instance.hpp"
#include "test/engine/signals.hpp"

namespace afterroom::test {

inline constexpr std::size_t BLOCK_SIZE = 512;

// `input` has at most BLOCK_SIZE frames.
inline std::vector<Samples> render_block(PluginInstance& instance, const Samples& input) {
  std::vector<Samples> outputs(2, Samples(input.size()));
  instance.process(std::array{input.data()}, std::array{outputs[0].data(), outputs[1].data()}, input.size());
  return outputs;
}

// True if the next block's response to a unit impulse starts with `channels`, to within -100 dB.
inline bool has_impulse_response(PluginInstance& instance, const std::vector<Samples>& channels) {
  const auto outputs = render_block(instance, create_unit_impulse(channels.front().size()));
  return get_error_db(outputs[0], channels.front()) < -100 && get_error_db(outputs[1], channels.back()) < -100;
}

}  // namespace afterroom::test
