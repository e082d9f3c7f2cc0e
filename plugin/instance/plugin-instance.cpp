#include "instance/plugin-instance.hpp"

#include <utility>

#include "rooms/resample-impulse.hpp"

namespace afterroom {
namespace {

bool is_room_of_state(const Room& room, const PluginState& state) {
  return room.id == state.room_id && room.ir_hash == state.ir_hash;
}

// irHash is only a field of the JSON file, so damaged samples show only in a comparison with the embedded copy.
bool can_replace_embedded(const StoredRoom& stored, const PluginState& state) {
  const std::string_view embedded_wav = state.embedded_files.wav;
  return is_room_of_state(stored.room, state) && (embedded_wav.empty() || embedded_wav == stored.wav);
}

// The result's `embedded_files` point into `stored`.
PluginState create_state(const StoredRoom& stored) {
  return {
      .room_id = stored.room.id,
      .room_name = stored.room.name,
      .ir_hash = stored.room.ir_hash,
      .embedded_files = {stored.json, stored.wav},
  };
}

}  // namespace

PluginInstance::PluginInstance(RoomLibrary library) : library_(std::move(library)) { select_room(DEFAULT_ROOM_ID); }

bool PluginInstance::prepare(double sample_rate, std::size_t max_frame_count) {
  const bool is_supported = sample_rate >= MIN_SAMPLE_RATE && sample_rate <= MAX_SAMPLE_RATE;
  if (!is_supported) return false;

  const std::lock_guard lock(mutex_);
  sample_rate_ = sample_rate;
  processor_.prepare(sample_rate, max_frame_count);
  play_room(room_ ? load_room(state_.embedded_files) : std::nullopt, Transition::immediate);
  return true;
}

void PluginInstance::release() {
  const std::lock_guard lock(mutex_);
  // Preparing again drops every engine.
  if (sample_rate_) processor_.prepare(*sample_rate_, 1);
  sample_rate_.reset();
}

std::vector<Room> PluginInstance::reload_rooms() {
  auto rooms = library_.list_rooms();
  const std::lock_guard lock(mutex_);
  for (const Room& room : rooms) {
    if (!is_room_of_state(room, state_) || room.name == state_.room_name) continue;
    state_.room_name = room.name;
    store_state(state_);
  }
  return rooms;
}

Selection PluginInstance::get_selection() const {
  const std::lock_guard lock(mutex_);
  return {state_.room_id, state_.room_name, status_, room_};
}

void PluginInstance::select_room(std::string_view room_id) {
  const std::lock_guard lock(mutex_);
  const auto stored = library_.read_room(room_id);
  PluginState state = stored ? create_state(*stored) : PluginState{};
  state.room_id = room_id;
  auto loaded = load_room(state.embedded_files);
  if (!loaded) state.embedded_files = {};

  // Selecting the current room again keeps its embedded copy: the stored one may since have been deleted or damaged.
  if (room_id == state_.room_id && (!loaded || is_current_impulse(loaded->room))) return;
  apply_state(std::move(state), std::move(loaded), RoomStatus::stored, Transition::crossfade);
}

bool PluginInstance::release_retired_engines() {
  const std::lock_guard lock(mutex_);
  return processor_.release_retired_engines();
}

std::shared_ptr<const std::string> PluginInstance::save_state() {
  const std::lock_guard lock(mutex_);
  const bool is_current =
      state_.mix_percent == get_parameter(Parameter::mix) && state_.length_percent == get_parameter(Parameter::length);
  if (!is_current) store_state(state_);
  return encoded_state_;
}

bool PluginInstance::restore_state(std::string_view bytes) {
  const auto state = decode_state(bytes);
  if (!state) return false;

  const std::lock_guard lock(mutex_);
  set_parameter(Parameter::mix, state->mix_percent);
  set_parameter(Parameter::length, state->length_percent);

  const auto stored = library_.read_room(state->room_id);
  auto loaded = stored && can_replace_embedded(*stored, *state) ? load_room({stored->json, stored->wav}) : std::nullopt;
  if (loaded) {
    apply_state(create_state(*stored), std::move(loaded), RoomStatus::stored, Transition::immediate);
    return true;
  }

  loaded = load_room(state->embedded_files);
  if (loaded && loaded->room.ir_hash != state->ir_hash) loaded.reset();
  apply_state(*state, std::move(loaded), RoomStatus::embedded, Transition::immediate);
  return true;
}

bool PluginInstance::is_current_impulse(const Room& room) const { return room_ && room_->ir_hash == room.ir_hash; }

// `status` applies if `loaded` is present; otherwise the room is missing.
void PluginInstance::apply_state(PluginState state, std::optional<LoadedRoom> loaded, RoomStatus status,
                                 Transition transition) {
  // Hosts restore state for undo during playback, where reloading the same impulse would cut its tail.
  const bool is_same_impulse = loaded && is_current_impulse(loaded->room);

  store_state(std::move(state));
  status_ = loaded ? status : RoomStatus::missing;
  room_ = loaded ? std::optional(loaded->room) : std::nullopt;
  tail_time_sec_ = room_ ? room_->length_sec : 0;
  if (sample_rate_ && !is_same_impulse) play_room(std::move(loaded), transition);
}

void PluginInstance::play_room(std::optional<LoadedRoom> loaded, Transition transition) {
  Impulse impulse;
  if (loaded) impulse.channels = resample_impulse(std::move(loaded->impulse), *sample_rate_).channels;
  processor_.set_impulse(std::move(impulse), transition);
}

// Encodes `state` with the current Mix and Length. Its `embedded_files` may point into any buffer.
void PluginInstance::store_state(PluginState state) {
  state.mix_percent = get_parameter(Parameter::mix);
  state.length_percent = get_parameter(Parameter::length);
  const std::size_t json_byte_count = state.embedded_files.json.size();
  const std::size_t wav_byte_count = state.embedded_files.wav.size();
  encoded_state_ = std::make_shared<const std::string>(encode_state(state));

  const std::string_view bytes = *encoded_state_;
  const std::size_t wav_offset = bytes.size() - wav_byte_count;
  state.embedded_files = {bytes.substr(wav_offset - json_byte_count, json_byte_count), bytes.substr(wav_offset)};
  state_ = std::move(state);
}

}  // namespace afterroom
