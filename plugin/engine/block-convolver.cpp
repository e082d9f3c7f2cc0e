#include "engine/block-convolver.hpp"

#include <algorithm>

namespace afterroom {
namespace {

constexpr std::size_t PRODUCT_STEP_BIN_COUNT = 256;

}  // namespace

BlockConvolver::BlockConvolver(const LevelLayout& layout, const ImpulseTaps& taps, const Fft& fft)
    : block_size_(layout.block_size),
      fft_(fft),
      scratch_(2 * block_size_),
      sum_(block_size_ / LANE_COUNT),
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
  plan_ = plan;
  length_change_ = length_change.get_for_block(plan.first_frame);
  windows_.select_lengths(length_change_);
}

void BlockConvolver::compute_output(StepRunner& runner, float* block) {
  windows_.transform_faded_windows(runner, scratch_);
  convolve(runner, windows_.get_current(), block);
  if (!length_change_.is_fading()) return;

  convolve(runner, windows_.get_previous(), scratch_.data());
  runner.run_stage(1, COPY_STEP_COST, [&](std::size_t) {
    length_change_.fade.apply(plan_.first_frame, block_size_, scratch_.data(), block);
  });
}

void BlockConvolver::convolve(StepRunner& runner, SpectrumList windows, float* block) {
  const std::size_t product_count = std::min(plan_.input_count, windows.size() - plan_.first_window);
  const std::size_t step_size = std::min(PRODUCT_STEP_BIN_COUNT, block_size_);
  const std::size_t step_count = std::max<std::size_t>(1, block_size_ / PRODUCT_STEP_BIN_COUNT);
  if (product_count == 0) {
    runner.run_stage(step_count, PRODUCT_STEP_COST,
                     [&](std::size_t step_index) { std::fill_n(block + step_index * step_size, step_size, 0.0f); });
    return;
  }

  runner.run_stage(step_count, product_count * PRODUCT_STEP_COST, [&](std::size_t step_index) {
    sum_products(SpectrumList(inputs_).first(product_count), windows.subspan(plan_.first_window, product_count),
                 step_index * step_size, step_size, sum_.data());
  });
  runner.run_stage(fft_.get_step_count(), FFT_STEP_COST,
                   [&](std::size_t step_index) { fft_.invert_spectrum(step_index, sum_.data(), block); });
}

}  // namespace afterroom
