// Runs a job a part at a time. A job is a function that calls run_stage() once for each of its stages. Called again
// with a larger budget, it skips the steps that have run and continues from there.

#pragma once

#include <cstddef>
#include <limits>

namespace afterroom {

class StepRunner {
 public:
  // Call before each call of the job. cost_budget counts from the job's start. A new runner has no limit.
  void resume(std::size_t cost_budget) {
    cost_budget_ = cost_budget;
    stage_start_ = 0;
    total_cost_ = 0;
  }

  // Calls run_step(step_index) for the stage's outstanding steps until the budget is spent. step_cost is above 0.
  void run_stage(std::size_t step_count, std::size_t step_cost, auto run_step) {
    for (; next_step_ < stage_start_ + step_count && spent_cost_ < cost_budget_; ++next_step_) {
      run_step(next_step_ - stage_start_);
      spent_cost_ += step_cost;
    }
    stage_start_ += step_count;
    total_cost_ += step_count * step_cost;
  }

  // The cost of the whole job, known after any call of it, even with a budget of 0.
  std::size_t get_total_cost() const { return total_cost_; }

 private:
  std::size_t cost_budget_ = std::numeric_limits<std::size_t>::max();
  std::size_t spent_cost_ = 0;
  std::size_t total_cost_ = 0;
  std::size_t next_step_ = 0;
  std::size_t stage_start_ = 0;
};

// Relative times of the steps. They only even out the load: any positive values give the same output.
inline constexpr std::size_t FFT_STEP_COST = 8;
inline constexpr std::size_t PRODUCT_STEP_COST = 2;
inline constexpr std::size_t COPY_STEP_COST = 4;

}  // namespace afterroom
