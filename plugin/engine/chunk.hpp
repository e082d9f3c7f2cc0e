// The frames of one channel that a level renders in one call.

#pragma once

#include <cstddef>

namespace afterroom {

// frame % block_size for a power-of-two block_size, without a division.
inline std::size_t get_block_offset(std::size_t frame, std::size_t block_size) { return frame & (block_size - 1); }

inline std::size_t count_frames_to_block_end(std::size_t frame, std::size_t block_size) {
  return block_size - get_block_offset(frame, block_size);
}

struct Chunk {
  // Counted from the last reset.
  std::size_t first_frame;
  std::size_t frame_count;
  // The earlier frames of the same head block precede it in memory.
  const float* input;
  // The smallest level in use sets it, and each larger one adds its part.
  float* output;

  Chunk get_slice(std::size_t offset, std::size_t slice_frame_count) const {
    return {first_frame + offset, slice_frame_count, input + offset, output + offset};
  }

  void add_to_output(const float* __restrict samples) const {
    for (std::size_t index = 0; index < frame_count; ++index) output[index] += samples[index];
  }
};

}  // namespace afterroom
