// The engine's public interface: zero-latency convolution with Mix, Length, bypass and click-free room changes.
//
// Each method belongs to one of three groups.
//   Control thread: may allocate and block. Calls may overlap rendering (except prepare) but not each other.
//   Any thread:     lock-free, so also safe on the render thread.
//   Render thread:  one thread at a time; never allocates, frees, locks or makes a system call.

#pragma once

#include <cstddef>
#include <memory>
#include <span>

#include "engine/impulse.hpp"
#include "engine/nonblocking.hpp"
#include "engine/parameters.hpp"

namespace afterroom {

enum class Transition {
  // The next process() call plays only the new impulse, with Mix and Length unsmoothed. For restoring a project.
  immediate,
  // The old impulse fades out as the new one fades in. Of several requests during a fade, the last one plays.
  crossfade,
};

class ReverbProcessor {
 public:
  ReverbProcessor();
  ~ReverbProcessor();

  // Control thread, never during rendering. Keeps Mix, Length and bypass, and drops the impulse, which belongs to the
  // previous sample rate: call set_impulse() next.
  void prepare(double sample_rate, std::size_t max_frame_count);

  // Control thread, after prepare(). Transforms the impulse before it returns, so an offline render can start at
  // once. An empty impulse passes the input through at unity gain whatever Mix is.
  void set_impulse(Impulse impulse, Transition transition);

  // Control thread. Frees the engines that rendering has finished with; set_impulse() does so too. Returns true
  // while a transition is pending or running, that is, while a later call could free more.
  bool release_retired_engines();

  // Any thread. Values are clamped. Changes are smoothed, except before the first frame that follows prepare(),
  // reset() or an immediate transition. get_parameter() also reflects the latest rendered event.
  void set_parameter(Parameter parameter, float percent) noexcept AFTERROOM_NONBLOCKING;
  float get_parameter(Parameter parameter) const noexcept AFTERROOM_NONBLOCKING;

  // Any thread. Bypass fades to the input at unity gain.
  void set_bypassed(bool is_bypassed) noexcept AFTERROOM_NONBLOCKING;

  // Any thread. The next process() call starts with no tail.
  void reset() noexcept AFTERROOM_NONBLOCKING;

  // Render thread. Queues an event for the next process() call. Call in order of frame_offset, any number of times.
  void schedule_event(const ParameterEvent& event) noexcept AFTERROOM_NONBLOCKING;

  // Render thread, after prepare(). Layouts are 1 to 1, 1 to 2 and 2 to 2 channels; a mono output plays the impulse's
  // first channel. frame_count is 0 to max_frame_count and may differ on every call. Outputs may be the same buffers
  // as inputs and need no alignment. NaN and infinite input samples count as 0, in the dry signal too. The tail is as
  // long as the impulse.
  void process(std::span<const float* const> inputs, std::span<float* const> outputs,
               std::size_t frame_count) noexcept AFTERROOM_NONBLOCKING;

 private:
  struct State;
  std::unique_ptr<State> state_;
};

}  // namespace afterroom
