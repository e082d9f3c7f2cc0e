// Drives a ReverbProcessor as a host does.

#pragma once

#include <algorithm>
#include <array>
#include <cstddef>
#include <functional>
#include <vector>

#include "engine/reverb-processor.hpp"
#include "signals.hpp"

namespace afterroom::test {

inline constexpr std::size_t MAX_FRAME_COUNT = 4096;
inline constexpr double MAX_ERROR_DB = -110;
inline constexpr double MAX_ARTEFACT_DBFS = -70;

// Whole and partial blocks of every level, at changing alignments.
inline const std::vector<std::size_t> VARYING_BLOCK_SIZES{1024, 256, 256, 512, 256, 64, 1, 37, 0, 666, 4096, 471, 63};

struct TestHost {
  // Starts at Mix 100.
  explicit TestHost(const std::vector<Samples>& impulse_channels, double sample_rate = SAMPLE_RATE) {
    processor.prepare(sample_rate, MAX_FRAME_COUNT);
    processor.set_impulse({impulse_channels}, Transition::immediate);
    processor.set_parameter(Parameter::mix, 100);
  }

  std::vector<Samples> render_channels(const std::vector<Samples>& inputs, std::size_t output_count) {
    const std::size_t frame_count = inputs.front().size();
    std::vector<Samples> outputs(output_count, Samples(frame_count));
    for (std::size_t frame = 0, call_index = 0; frame < frame_count; ++call_index) {
      const std::size_t block_size = std::min(block_sizes[call_index % block_sizes.size()], frame_count - frame);
      const std::array input_blocks{&inputs.front()[frame], &inputs.back()[frame]};
      const std::array output_blocks{&outputs.front()[frame], &outputs.back()[frame]};
      if (before_block) before_block(frame);
      processor.process({input_blocks.data(), inputs.size()}, {output_blocks.data(), output_count}, block_size);
      frame += block_size;
    }
    return outputs;
  }

  Samples render_mono(const Samples& input) { return render_channels({input}, 1).front(); }

  ReverbProcessor processor;
  // Repeats until the input ends.
  std::vector<std::size_t> block_sizes{480};
  // Receives the block's first frame.
  std::function<void(std::size_t)> before_block;
};

}  // namespace afterroom::test
