// One instance of the plug-in: the selected room, the saved state and the engine that plays them. The audio unit and
// `plugin:render` forward their calls to this class and add no logic.
//
// Threading contract
//   Control calls:   any thread but the render thread. They may read files, allocate and wait for each other, and
//                    they may overlap rendering, except prepare() and release().
//   Lock-free calls: any thread, the render thread included.
//   Render calls:    one thread at a time, between prepare() and release(). They never allocate, lock or read files.

#pragma once

#include <atomic>
#include <cstddef>
#include <memory>
#include <mutex>
#include <optional>
#include <span>
#include <string>
#include <string_view>
#include <vector>

#include "engine/reverb-processor.hpp"
#include "rooms/room-library.hpp"
#include "state/plugin-state.hpp"

namespace afterroom {

// Stone Chamber.
inline constexpr std::string_view DEFAULT_ROOM_ID = "5a1e0c2e-7b1d-4c53-9a01-0d6f3b8e2a03";

// Validators initialise a unit below 22.05 kHz. Above 192 kHz a 20 s room outgrows an extension's memory limit.
inline constexpr double MIN_SAMPLE_RATE = 8000;
inline constexpr double MAX_SAMPLE_RATE = 192000;

enum class RoomStatus { stored, embedded, missing };

struct Selection {
  std::string room_id;
  std::string room_name;
  RoomStatus status;         // Where the room came from when it was loaded.
  std::optional<Room> room;  // Absent when the status is `missing`.
};

class PluginInstance {
 public:
  // Starts on DEFAULT_ROOM_ID.
  explicit PluginInstance(RoomLibrary library);

  // Control calls

  // Returns false for a `sample_rate` out of range. The room is ready to play on return.
  [[nodiscard]] bool prepare(double sample_rate, std::size_t max_frame_count);
  // Frees the engine's memory and keeps the state.
  void release();

  // Lists the rooms, and adopts the selected room's new name if the app renamed it.
  std::vector<Room> reload_rooms();
  Appearance read_appearance() const { return library_.read_appearance(); }
  Selection get_selection() const;

  // Crossfades to the room. One that is absent or damaged becomes the selection too, as `missing`.
  void select_room(std::string_view room_id);
  // Frees the previous room's engine. Returns true while a crossfade still holds one, so the caller should retry.
  bool release_retired_engines();

  // Returns the same buffer until the state changes.
  std::shared_ptr<const std::string> save_state();
  // Returns false, and changes nothing, if `bytes` is damaged. Otherwise the next render call plays the new state.
  [[nodiscard]] bool restore_state(std::string_view bytes);

  // Lock-free calls

  void set_parameter(Parameter parameter, float percent) noexcept { processor_.set_parameter(parameter, percent); }
  float get_parameter(Parameter parameter) const noexcept { return processor_.get_parameter(parameter); }
  void set_bypassed(bool is_bypassed) noexcept { processor_.set_bypassed(is_bypassed); }
  void reset() noexcept { processor_.reset(); }
  // Known before prepare() too, since hosts ask before they allocate.
  double get_tail_time_sec() const noexcept { return tail_time_sec_.load(); }

  // Render calls, as documented in ReverbProcessor

  void schedule_event(const ParameterEvent& event) noexcept { processor_.schedule_event(event); }
  void process(std::span<const float* const> inputs, std::span<float* const> outputs,
               std::size_t frame_count) noexcept {
    processor_.process(inputs, outputs, frame_count);
  }

 private:
  // These require `mutex_`.
  bool is_current_impulse(const Room& room) const;
  void apply_state(PluginState state, std::optional<LoadedRoom> loaded, RoomStatus status, Transition transition);
  void play_room(std::optional<LoadedRoom> loaded, Transition transition);
  void store_state(PluginState state);

  const RoomLibrary library_;
  ReverbProcessor processor_;
  std::atomic<double> tail_time_sec_ = 0;

  // Guards the members below and the control calls of `processor_`.
  mutable std::mutex mutex_;
  std::optional<double> sample_rate_;  // Present between prepare() and release().
  // The instance's only copy of the room's files: `state_.embedded_files` point into it.
  std::shared_ptr<const std::string> encoded_state_;
  PluginState state_;
  RoomStatus status_ = RoomStatus::missing;
  std::optional<Room> room_;
};

}  // namespace afterroom
