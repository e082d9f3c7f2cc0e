// Convolution of one channel in blocks of one size: keeps the spectra of recent input blocks, multiplies them by the
// impulse's windows and transforms the sum back. The caller decides which blocks count and when the steps run.

#pragma once

#include <cstddef>
#include <vector>

#include "engine/impulse-windows.hpp"
#include "engine/product-sum.hpp"

namespace afterroom {

class BlockConvolver {
 public:
  // `fft` must outlive this object.
  BlockConvolver(const LevelLayout& layout, const ImpulseTaps& taps, const Fft& fft);

  // Each begin function sets up the job declared below it. `block` must not change until that job has finished.
  void begin_input(const float* block);
  void transform_input(StepRunner& runner);

  void begin_output(const OutputPlan& plan, const LengthChange& length_change);
  void compute_output(StepRunner& runner, float* block);

  // Abandons an unfinished job.
  void reset() { windows_.reset(); }

 private:
  void convolve(StepRunner& runner, const ProductSum::Job& job, float* block);

  std::size_t block_size_;
  const Fft& fft_;
  std::vector<float> scratch_;
  ProductSum sum_;
  ImpulseWindows windows_;
  SpectrumArray input_spectra_;
  // Newest first.
  std::vector<ComplexVector*> inputs_;

  const float* input_block_ = nullptr;
  std::size_t output_frame_ = 0;
  ProductSum::Job previous_length_job_;
  ProductSum::Job current_length_job_;
  LengthChange length_change_;
};

}  // namespace afterroom
