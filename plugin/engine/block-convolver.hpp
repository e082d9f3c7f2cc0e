// Convolution of one channel in blocks of one size: keeps the spectra of recent input blocks, multiplies them by the
// impulse's windows and transforms the sum back. The caller decides which blocks count and when the steps run.

#pragma once

#include <cstddef>
#include <vector>

#include "engine/impulse-windows.hpp"

namespace afterroom {

struct OutputPlan {
  std::size_t first_frame = 0;
  // The newest input block is multiplied by this window, the block before it by the next window, and so on.
  std::size_t first_window = 0;
  // How many of the newest input blocks count. Older ones belong to a larger level, or precede a reset.
  std::size_t input_count = 0;
};

class BlockConvolver {
 public:
  // `fft` must outlive this object.
  BlockConvolver(const LevelLayout& layout, const ImpulseTaps& taps, const Fft& fft);

  // Each begin function starts the job that follows it. `block` stays unchanged until transform_input() has finished.
  void begin_input(const float* block);
  void transform_input(StepRunner& runner);

  void begin_output(const OutputPlan& plan, const LengthChange& length_change);
  void compute_output(StepRunner& runner, float* block);

  void reset() { windows_.reset(); }

 private:
  void convolve(StepRunner& runner, SpectrumList windows, float* block);

  std::size_t block_size_;
  const Fft& fft_;
  std::vector<float> scratch_;
  std::vector<ComplexVector> sum_;
  ImpulseWindows windows_;
  SpectrumArray input_spectra_;
  // Newest first.
  std::vector<ComplexVector*> inputs_;

  const float* input_block_ = nullptr;
  OutputPlan plan_;
  LengthChange length_change_;
};

}  // namespace afterroom
