#include "engine/product-sum.hpp"

#include <algorithm>
#include <array>

namespace afterroom {
namespace {

constexpr std::size_t STEP_VECTOR_COUNT = 128;
constexpr std::array<ComplexVector, STEP_VECTOR_COUNT> ZEROS{};

// Inputs that one pass reads together. With more, the hardware prefetcher loses track of the streams.
constexpr std::size_t MAX_GROUP_SIZE = 4;

// Adds inputs[i] * windows[i + j] to sums[j], for up to one step's vectors from `offset` on. Missing windows are zero.
template <std::size_t GROUP_SIZE, std::size_t SUM_COUNT, bool STARTS_FROM_ZERO>
void sum_group(SpectrumList inputs, SpectrumList windows, ComplexVector* const* sums, std::size_t offset,
               std::size_t vector_count) {
  std::array<const ComplexVector*, GROUP_SIZE> input_vectors;
  std::array<const ComplexVector*, GROUP_SIZE + SUM_COUNT - 1> window_vectors;
  std::array<ComplexVector*, SUM_COUNT> sum_vectors;
  for (std::size_t index = 0; index != GROUP_SIZE; ++index) input_vectors[index] = inputs[index] + offset;
  for (std::size_t index = 0; index != SUM_COUNT; ++index) sum_vectors[index] = sums[index] + offset;
  for (std::size_t index = 0; index != window_vectors.size(); ++index) {
    window_vectors[index] = index < windows.size() ? windows[index] + offset : ZEROS.data();
  }

  for (std::size_t vector = 0; vector < vector_count; ++vector) {
    std::array<ComplexVector, SUM_COUNT> totals;
    for (std::size_t sum = 0; sum != SUM_COUNT; ++sum) {
      totals[sum] = STARTS_FROM_ZERO ? ComplexVector{} : sum_vectors[sum][vector];
    }
    for (std::size_t input = 0; input != GROUP_SIZE; ++input) {
      for (std::size_t sum = 0; sum != SUM_COUNT; ++sum) {
        totals[sum] = multiply_add(input_vectors[input][vector], window_vectors[input + sum][vector], totals[sum]);
      }
    }
    for (std::size_t sum = 0; sum != SUM_COUNT; ++sum) sum_vectors[sum][vector] = totals[sum];
  }
}

// Indexed by group size.
template <std::size_t SUM_COUNT, bool STARTS_FROM_ZERO>
constexpr std::array GROUP_FUNCTIONS{
    sum_group<0, SUM_COUNT, STARTS_FROM_ZERO>, sum_group<1, SUM_COUNT, STARTS_FROM_ZERO>,
    sum_group<2, SUM_COUNT, STARTS_FROM_ZERO>, sum_group<3, SUM_COUNT, STARTS_FROM_ZERO>,
    sum_group<4, SUM_COUNT, STARTS_FROM_ZERO>};

// One pass over the job's spectra, as a stage for each group of inputs.
template <std::size_t SUM_COUNT, bool STARTS_FROM_ZERO>
void run_pass(StepRunner& runner, const ProductSum::Job& job, std::size_t bin_count,
              const std::array<ComplexVector*, SUM_COUNT>& sums) {
  const std::size_t step_size = std::min(STEP_VECTOR_COUNT, bin_count / LANE_COUNT);
  const std::size_t step_count = std::max<std::size_t>(1, bin_count / LANE_COUNT / STEP_VECTOR_COUNT);
  const auto run_group = [&](const auto& functions, std::size_t first, std::size_t group_size) {
    runner.run_stage(step_count, (group_size + 1) * PRODUCT_STEP_COST, [&](std::size_t step_index) {
      functions[group_size](job.inputs.subspan(first), job.windows.subspan(first), sums.data(), step_index * step_size,
                            step_size);
    });
  };

  // The first group takes the remainder, so that every other group is full.
  const std::size_t first_group_size = job.inputs.empty() ? 0 : (job.inputs.size() - 1) % MAX_GROUP_SIZE + 1;
  run_group(GROUP_FUNCTIONS<SUM_COUNT, STARTS_FROM_ZERO>, 0, first_group_size);
  for (std::size_t first = first_group_size; first < job.inputs.size(); first += MAX_GROUP_SIZE) {
    run_group(GROUP_FUNCTIONS<SUM_COUNT, false>, first, MAX_GROUP_SIZE);
  }
}

}  // namespace

ProductSum::Job ProductSum::begin_job(const OutputPlan& plan, SpectrumList inputs, SpectrumList windows,
                                      std::size_t kept_count) {
  const std::size_t batch_index = plan == next_plan_ && kept_count == next_kept_count_ ? next_batch_index_ : 0;
  next_plan_ = {plan.first_frame + bin_count_, plan.first_window, plan.input_count + 1};
  next_kept_count_ = kept_count;
  next_batch_index_ = batch_index + 1 < batch_size_ ? batch_index + 1 : 0;

  const SpectrumList used_windows = windows.subspan(plan.first_window);
  const std::size_t input_count = batch_index == 0 ? plan.input_count : batch_index;
  return {inputs.first(std::min(input_count, used_windows.size())), used_windows, batch_index};
}

ComplexVector* ProductSum::run_job(StepRunner& runner, const Job& job) {
  if (job.batch_index > 0) {
    run_pass<1, false>(runner, job, bin_count_, {sums_[job.batch_index]});
  } else if (batch_size_ == 2) {
    run_pass<2, true>(runner, job, bin_count_, {sums_[0], sums_[1]});
  } else {
    run_pass<3, true>(runner, job, bin_count_, {sums_[0], sums_[1], sums_[2]});
  }
  return sums_[job.batch_index];
}

}  // namespace afterroom
