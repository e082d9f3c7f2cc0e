#include "engine/impulse-windows.hpp"

#include <algorithm>
#include <utility>

#include "engine/parameters.hpp"

namespace afterroom {
namespace {

constexpr std::size_t COPY_STEP_TAP_COUNT = 2048;

}  // namespace

ImpulseWindows::ImpulseWindows(const LevelLayout& layout, const ImpulseTaps& taps, const Fft& fft,
                               std::span<float> scratch)
    : layout_(layout),
      taps_(taps),
      fft_(fft),
      full_spectra_(layout.window_count, layout.block_size),
      current_(create_selection()),
      previous_(create_selection()) {
  StepRunner runner;
  for (std::size_t index = 0; index < layout.window_count; ++index) {
    transform_window(runner, index, taps.get_count(), scratch, full_spectra_[index]);
  }
}

ImpulseWindows::Selection ImpulseWindows::create_selection() const {
  // A window reaches the fade if it starts within it or up to two blocks before it.
  const std::size_t max_faded_count = taps_.get_max_fade_count() / layout_.block_size + 3;
  const std::size_t min_kept_count = taps_.get_kept_count(LENGTH_RANGE.minimum_percent);
  const std::size_t reachable_count = layout_.window_count - count_unfaded_windows(min_kept_count);
  return {.faded_spectra = SpectrumArray(std::min(max_faded_count, reachable_count), layout_.block_size),
          .windows = std::vector<ComplexVector*>(layout_.window_count)};
}

std::size_t ImpulseWindows::count_unfaded_windows(std::size_t kept_count) const {
  const std::ptrdiff_t fade_start = taps_.get_fade_start(kept_count);
  const std::ptrdiff_t window_size = 2 * layout_.block_size;
  return count_windows_before(layout_, fade_start - window_size + 1);
}

void ImpulseWindows::select_lengths(const LengthChange& change) {
  current_.pending_count = previous_.pending_count = 0;
  if (current_.kept_count != change.kept_count) {
    std::swap(current_, previous_);
    select_length(change.kept_count, current_);
  }
  // A head level that was idle during the change before this one does not hold the previous Length.
  if (change.is_fading() && previous_.kept_count != change.previous_kept_count) {
    select_length(change.previous_kept_count, previous_);
  }
}

void ImpulseWindows::select_length(std::size_t kept_count, Selection& selection) {
  const std::size_t window_count = count_windows_before(layout_, kept_count);
  const std::size_t shared_count = kept_count == taps_.get_count() ? window_count : count_unfaded_windows(kept_count);

  selection.kept_count = kept_count;
  selection.pending_count = window_count - shared_count;
  selection.windows.resize(window_count);
  for (std::size_t index = 0; index < window_count; ++index) {
    selection.windows[index] =
        index < shared_count ? full_spectra_[index] : selection.faded_spectra[index - shared_count];
  }
}

void ImpulseWindows::transform_faded_windows(StepRunner& runner, std::span<float> scratch) {
  for (const Selection* selection : {&current_, &previous_}) {
    const std::size_t window_count = selection->windows.size();
    for (std::size_t index = window_count - selection->pending_count; index < window_count; ++index) {
      transform_window(runner, index, selection->kept_count, scratch, selection->windows[index]);
    }
  }
}

void ImpulseWindows::transform_window(StepRunner& runner, std::size_t window_index, std::size_t kept_count,
                                      std::span<float> scratch, ComplexVector* spectrum) const {
  const std::size_t step_tap_count = std::min(COPY_STEP_TAP_COUNT, scratch.size());
  // Cancels the gain of the inverse transform.
  const float scale = 1.0f / static_cast<float>(layout_.block_size);
  runner.run_stage(scratch.size() / step_tap_count, COPY_STEP_COST, [&](std::size_t step_index) {
    const std::size_t offset = step_index * step_tap_count;
    const std::ptrdiff_t tap_offset = window_index * layout_.block_size + offset;
    taps_.copy_taps(layout_.first_tap + tap_offset, kept_count, scale, scratch.subspan(offset, step_tap_count));
  });
  runner.run_stage(fft_.get_step_count(), FFT_STEP_COST,
                   [&](std::size_t step_index) { fft_.transform_window(step_index, scratch.data(), spectrum); });
}

void ImpulseWindows::reset() { current_.kept_count = previous_.kept_count = 0; }

}  // namespace afterroom
