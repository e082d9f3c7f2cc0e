// The sum of the products of input and window spectra, which is an output block's spectrum.
//
// Reading the spectra takes longer than multiplying them. So the first block of each batch also sums what its inputs
// contribute to the batch's later blocks, which then need only the products of the inputs that have arrived since.

#pragma once

#include <cstddef>

#include "engine/partition-schedule.hpp"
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
    std::size_t batch_index = 0;
  };

  explicit ProductSum(const LevelLayout& layout)
      : bin_count_(layout.block_size), batch_size_(layout.batch_size), sums_(batch_size_, bin_count_) {}

  // kept_count identifies the Length of `windows`. Jobs must run in the order in which they began.
  Job begin_job(const OutputPlan& plan, SpectrumList inputs, SpectrumList windows, std::size_t kept_count);

  // Returns where the sum is once the job's steps have run. The caller may overwrite it.
  ComplexVector* run_job(StepRunner& runner, const Job& job);

 private:
  std::size_t bin_count_;
  std::size_t batch_size_;
  // One for each block of a batch.
  SpectrumArray sums_;

  // The job that would continue the batch. Any other starts a new one.
  OutputPlan next_plan_;
  std::size_t next_kept_count_ = 0;
  std::size_t next_batch_index_ = 0;
};

}  // namespace afterroom
