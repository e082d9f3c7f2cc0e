// The sum of the products of input and window spectra, which is an output block's spectrum.
//
// Reading the spectra takes longer than multiplying them. So one pass also sums what the same inputs contribute to the
// following block, which then needs only the product of its one new input.

#pragma once

#include <cstddef>

#include "engine/spectra.hpp"
#include "engine/step-runner.hpp"

namespace afterroom {

struct OutputPlan {
  std::size_t first_frame = 0;
  // The newest input block is multiplied by this window, the block before it by the next window, and so on.
  std::size_t first_window = 0;
  // How many of the newest input blocks count. Older ones belong to a larger level, or precede a reset.
  std::size_t input_count = 0;

  bool operator==(const OutputPlan&) const = default;
};

class ProductSum {
 public:
  struct Job {
    // Newest first. inputs[i] is multiplied by windows[i].
    SpectrumList inputs;
    SpectrumList windows;
    // Whether the previous job has summed every product but the first.
    bool is_prepared = false;
  };

  explicit ProductSum(std::size_t bin_count) : bin_count_(bin_count), sums_(2, bin_count) {}

  // kept_count identifies the Length of `windows`. Jobs must run in the order in which they began.
  Job begin_job(const OutputPlan& plan, SpectrumList inputs, SpectrumList windows, std::size_t kept_count);

  // Returns where the sum is once the job's steps have run. The caller may overwrite it.
  ComplexVector* run_job(StepRunner& runner, const Job& job);

 private:
  std::size_t bin_count_;
  // The current block's and the following block's.
  SpectrumArray sums_;
  // What the following block's sum is valid for. No Length keeps 0 taps.
  OutputPlan prepared_plan_;
  std::size_t prepared_kept_count_ = 0;
};

}  // namespace afterroom
