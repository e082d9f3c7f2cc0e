// Hands engines from the control thread to the render thread without a lock, and fades from one to the next. The
// control thread owns every engine; the render thread only marks those that it has finished with.

#pragma once

#include <atomic>
#include <cstddef>
#include <list>
#include <span>
#include <utility>

#include "engine/crossfade.hpp"
#include "engine/room-engine.hpp"

namespace afterroom {

class EngineSwitcher {
 public:
  // Starts with no impulse.
  explicit EngineSwitcher(double sample_rate);

  // Control thread.
  void submit_impulse(Impulse impulse, bool is_immediate);
  bool release_retired_engines();

  // Render thread, before process(). Returns true if the current engine now starts from silence without a fade.
  bool accept_requests();

  // Render thread.
  const RoomEngine& get_current_engine() const { return current_->engine; }
  void process(const StereoBuffer& dry, std::span<ChannelBuffer> wet, std::size_t frame_count, float length_percent);
  void reset();

 private:
  struct Entry {
    Entry(Impulse impulse, double sample_rate) : engine(std::move(impulse), sample_rate) {}

    RoomEngine engine;
    bool is_immediate = false;
    std::atomic<bool> is_retired = false;
  };

  static void retire_entry(Entry*& entry);

  double sample_rate_;
  // In the frames of the incoming engine.
  Crossfade fade_;
  // Control thread only.
  std::list<Entry> entries_;
  // Belongs to whichever thread takes it out.
  std::atomic<Entry*> submitted_ = nullptr;

  // Render thread only. `queued_` waits for the fade from `outgoing_` to `current_` to end.
  Entry* current_;
  Entry* outgoing_ = nullptr;
  Entry* queued_ = nullptr;
  StereoBuffer scratch_{};
};

}  // namespace afterroom
