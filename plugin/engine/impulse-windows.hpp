// One level's view of the impulse: the spectra of its windows, at full Length and at the two Lengths of a crossfade.
// A shortened impulse shares the full one's windows up to its fade, so only those under the fade are transformed again.

#pragma once

#include <cstddef>
#include <span>
#include <vector>

#include "engine/fft.hpp"
#include "engine/impulse-taps.hpp"
#include "engine/partition-schedule.hpp"
#include "engine/spectra.hpp"
#include "engine/step-runner.hpp"

namespace afterroom {

class ImpulseWindows {
 public:
  // `fft` must outlive this object. `scratch`, here and below, holds two blocks.
  ImpulseWindows(const LevelLayout& layout, const ImpulseTaps& taps, const Fft& fft, std::span<float> scratch);

  // Chooses the windows for a job. They are valid once that job has run transform_faded_windows().
  void select_lengths(const LengthChange& change);
  void transform_faded_windows(StepRunner& runner, std::span<float> scratch);

  SpectrumList get_current() const { return current_.windows; }
  // Valid only while the selected change is fading.
  SpectrumList get_previous() const { return previous_.windows; }

  // Discards the selection, whose transforms an abandoned job may have left incomplete.
  void reset();

 private:
  struct Selection {
    SpectrumArray faded_spectra;
    // Never outgrows the capacity that the constructor gives it.
    std::vector<ComplexVector*> windows;
    // 0 when nothing is selected.
    std::size_t kept_count = 0;
    // How many of the last windows the current job transforms.
    std::size_t pending_count = 0;
  };

  Selection create_selection() const;
  std::size_t count_unfaded_windows(std::size_t kept_count) const;
  void select_length(std::size_t kept_count, Selection& selection);
  void transform_window(StepRunner& runner, std::size_t window_index, std::size_t kept_count, std::span<float> scratch,
                        ComplexVector* spectrum) const;

  LevelLayout layout_;
  ImpulseTaps taps_;
  const Fft& fft_;
  SpectrumArray full_spectra_;
  Selection current_;
  Selection previous_;
};

}  // namespace afterroom
