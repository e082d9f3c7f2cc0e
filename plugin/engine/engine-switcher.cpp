#include "engine/engine-switcher.hpp"

#include <algorithm>
#include <cmath>

namespace afterroom {
namespace {

constexpr double ROOM_CROSSFADE_SEC = 0.05;
constexpr ChannelBuffer SILENCE{};

}  // namespace

EngineSwitcher::EngineSwitcher(double sample_rate)
    : sample_rate_(sample_rate),
      fade_{.end_frame = static_cast<std::size_t>(std::lround(ROOM_CROSSFADE_SEC * sample_rate))},
      current_(&entries_.emplace_back(Impulse{}, sample_rate)) {}

void EngineSwitcher::submit_impulse(Impulse impulse, bool is_immediate) {
  release_retired_engines();
  Entry& entry = entries_.emplace_back(std::move(impulse), sample_rate_);
  entry.is_immediate = is_immediate;
  Entry* superseded = submitted_.exchange(&entry);
  retire_entry(superseded);
  release_retired_engines();
}

bool EngineSwitcher::release_retired_engines() {
  entries_.remove_if([](const Entry& entry) { return entry.is_retired.load(); });
  return entries_.size() > 1;
}

bool EngineSwitcher::accept_requests() {
  if (submitted_.load()) {
    retire_entry(queued_);
    queued_ = submitted_.exchange(nullptr);
  }

  const auto is_starting = [this] { return !outgoing_ && current_->engine.get_frame() == 0; };
  if (queued_ && (queued_->is_immediate || is_starting())) {
    retire_entry(outgoing_);
    retire_entry(current_);
    current_ = std::exchange(queued_, nullptr);
  } else if (queued_ && !outgoing_) {
    outgoing_ = current_;
    current_ = std::exchange(queued_, nullptr);
  }
  return is_starting();
}

void EngineSwitcher::process(const StereoBuffer& dry, std::span<ChannelBuffer> wet, std::size_t frame_count,
                             float length_percent) {
  if (!outgoing_) return current_->engine.process(dry, wet, frame_count, length_percent);

  // The incoming engine fades at its input. It has no history, so the input would otherwise start with a step, and
  // that click would reverberate long after a fade of the output had ended.
  const std::size_t frame = current_->engine.get_frame();
  for (std::size_t channel = 0; channel < wet.size(); ++channel) {
    std::copy_n(dry[channel].begin(), frame_count, scratch_[channel].begin());
    fade_.apply(frame, frame_count, SILENCE.data(), scratch_[channel].data());
  }
  current_->engine.process(scratch_, wet, frame_count, length_percent);

  outgoing_->engine.process(dry, std::span(scratch_).first(wet.size()), frame_count, length_percent);
  for (std::size_t channel = 0; channel < wet.size(); ++channel) {
    for (std::size_t index = 0; index < frame_count; ++index) scratch_[channel][index] += wet[channel][index];
    fade_.apply(frame, frame_count, scratch_[channel].data(), wet[channel].data());
  }
  if (frame + frame_count >= fade_.end_frame) retire_entry(outgoing_);
}

void EngineSwitcher::reset() {
  retire_entry(outgoing_);
  current_->engine.reset();
}

void EngineSwitcher::retire_entry(Entry*& entry) {
  if (entry) std::exchange(entry, nullptr)->is_retired = true;
}

}  // namespace afterroom
