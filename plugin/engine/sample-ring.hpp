// A ring buffer addressed by frame number. Its size is a power of two, so an aligned block never wraps.

#pragma once

#include <cstddef>
#include <vector>

#include "engine/chunk.hpp"

namespace afterroom {

class SampleRing {
 public:
  explicit SampleRing(std::size_t size) : samples_(size) {}

  float* get_samples(std::size_t frame) { return &samples_[get_block_offset(frame, samples_.size())]; }

 private:
  std::vector<float> samples_;
};

}  // namespace afterroom
