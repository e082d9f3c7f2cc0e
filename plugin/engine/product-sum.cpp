#include "engine/product-sum.hpp"

#include <algorithm>
#include <array>

namespace afterroom {
namespace {

constexpr std::size_t STEP_VECTOR_COUNT = 128;
constexpr std::array<ComplexVector, STEP_VECTOR_COUNT> ZEROS{};

// Inputs that one pass reads together. With more, the hardware prefetcher loses track of the streams.
constexpr std::size_t MAX_GROUP_SIZE = 4;

struct SumPair {
  ComplexVector* current;
  ComplexVector* following;
};

// Multiplies up to one step's bins of `inputs` by their own windows and by the windows after those.
template <std::size_t GROUP_SIZE, bool IS_FIRST_GROUP>
void sum_group(SpectrumList inputs, SpectrumList windows, std::size_t offset, std::size_t vector_count, SumPair sums) {
  std::array<const ComplexVector*, GROUP_SIZE> input_vectors;
  std::array<const ComplexVector*, GROUP_SIZE + 1> window_vectors;
  for (std::size_t index = 0; index != GROUP_SIZE; ++index) {
    input_vectors[index] = inputs[index] + offset;
    window_vectors[index] = windows[index] + offset;
  }
  window_vectors.back() = windows.size() > GROUP_SIZE ? windows[GROUP_SIZE] + offset : ZEROS.data();
  ComplexVector* current_sums = sums.current + offset;
  ComplexVector* following_sums = sums.following + offset;

  for (std::size_t vector = 0; vector < vector_count; ++vector) {
    ComplexVector current = IS_FIRST_GROUP ? ComplexVector{} : current_sums[vector];
    ComplexVector following = IS_FIRST_GROUP ? ComplexVector{} : following_sums[vector];
    for (std::size_t index = 0; index != GROUP_SIZE; ++index) {
      current = multiply_add(input_vectors[index][vector], window_vectors[index][vector], current);
      following = multiply_add(input_vectors[index][vector], window_vectors[index + 1][vector], following);
    }
    current_sums[vector] = current;
    following_sums[vector] = following;
  }
}

// By size. The first group takes the remainder, so that every other group is full.
constexpr std::array FIRST_GROUP_FUNCTIONS{sum_group<0, true>, sum_group<1, true>, sum_group<2, true>,
                                           sum_group<3, true>, sum_group<4, true>};

}  // namespace

ProductSum::Job ProductSum::begin_job(const OutputPlan& plan, SpectrumList inputs, SpectrumList windows,
                                      std::size_t kept_count) {
  const bool is_prepared = plan == prepared_plan_ && kept_count == prepared_kept_count_;
  prepared_plan_ = {plan.first_frame + bin_count_, plan.first_window, plan.input_count + 1};
  prepared_kept_count_ = is_prepared ? 0 : kept_count;

  const SpectrumList used_windows = windows.subspan(plan.first_window);
  return {inputs.first(std::min(plan.input_count, used_windows.size())), used_windows, is_prepared};
}

ComplexVector* ProductSum::run_job(StepRunner& runner, const Job& job) {
  const std::size_t step_size = std::min(STEP_VECTOR_COUNT, bin_count_ / LANE_COUNT);
  const std::size_t step_count = std::max<std::size_t>(1, bin_count_ / LANE_COUNT / STEP_VECTOR_COUNT);
  const SumPair sums{sums_[0], sums_[1]};

  if (job.is_prepared) {
    runner.run_stage(job.inputs.empty() ? 0 : step_count, PRODUCT_STEP_COST, [&](std::size_t step_index) {
      const ComplexVector* input = job.inputs.front();
      const ComplexVector* window = job.windows.front();
      for (std::size_t vector = step_index * step_size; vector < (step_index + 1) * step_size; ++vector) {
        sums.following[vector] = multiply_add(input[vector], window[vector], sums.following[vector]);
      }
    });
    return sums.following;
  }

  const auto run_group = [&](auto sum_function, std::size_t first, std::size_t group_size) {
    runner.run_stage(step_count, (group_size + 1) * PRODUCT_STEP_COST, [&](std::size_t step_index) {
      sum_function(job.inputs.subspan(first), job.windows.subspan(first), step_index * step_size, step_size, sums);
    });
  };
  const std::size_t first_group_size = job.inputs.empty() ? 0 : (job.inputs.size() - 1) % MAX_GROUP_SIZE + 1;
  run_group(FIRST_GROUP_FUNCTIONS[first_group_size], 0, first_group_size);
  for (std::size_t first = first_group_size; first < job.inputs.size(); first += MAX_GROUP_SIZE) {
    run_group(sum_group<MAX_GROUP_SIZE, false>, first, MAX_GROUP_SIZE);
  }
  return sums.current;
}

}  // namespace afterroom
