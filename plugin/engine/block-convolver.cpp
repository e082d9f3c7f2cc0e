#include "engine/block-convolver.hpp"

#include <algorithm>

namespace afterroom {

BlockConvolver::BlockConvolver(const LevelLayout& layout, const ImpulseTaps& taps, const Fft& fft)
    : block_size_(layout.block_size),
      fft_(fft),
      scratch_(2 * block_size_),
      sum_(layout),
      windows_(layout, taps, fft, scratch_),
      input_spectra_(layout.window_count, block_size_) {
  for (std::size_t index = 0; index < layout.window_count; ++index) inputs_.push_back(input_spectra_[index]);
}

void BlockConvolver::begin_input(const float* block) {
  input_block_ = block;
  std::rotate(inputs_.begin(), inputs_.end() - 1, inputs_.end());
}

void BlockConvolver::transform_input(StepRunner& runner) {
  runner.run_stage(fft_.get_step_count(), FFT_STEP_COST,
                   [&](std::size_t step_index) { fft_.transform_block(step_index, input_block_, inputs_.front()); });
}

void BlockConvolver::begin_output(const OutputPlan& plan, const LengthChange& length_change) {
  output_frame_ = plan.first_frame;
  length_change_ = length_change.get_for_block(plan.first_frame);
  windows_.select_lengths(length_change_);
  if (length_change_.is_fading()) {
    previous_length_job_ = sum_.begin_job(plan, inputs_, windows_.get_previous(), length_change_.previous_kept_count);
  }
  current_length_job_ = sum_.begin_job(plan, inputs_, windows_.get_current(), length_change_.kept_count);
}

void BlockConvolver::compute_output(StepRunner& runner, float* block) {
  windows_.transform_faded_windows(runner, scratch_);
  if (!length_change_.is_fading()) return convolve(runner, current_length_job_, block);

  convolve(runner, previous_length_job_, scratch_.data());
  convolve(runner, current_length_job_, block);
  runner.run_stage(1, COPY_STEP_COST,
                   [&](std::size_t) { length_change_.fade.apply(output_frame_, block_size_, scratch_.data(), block); });
}

void BlockConvolver::convolve(StepRunner& runner, const ProductSum::Job& job, float* block) {
  ComplexVector* spectrum = sum_.run_job(runner, job);
  runner.run_stage(fft_.get_step_count(), FFT_STEP_COST,
                   [&](std::size_t step_index) { fft_.invert_spectrum(step_index, spectrum, block); });
}

}  // namespace afterroom
