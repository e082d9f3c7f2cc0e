#include "engine/reverb-processor.hpp"

#include <algorithm>
#include <array>
#include <atomic>
#include <cmath>
#include <optional>
#include <utility>
#include <vector>

#include "engine/automated-parameter.hpp"
#include "engine/engine-switcher.hpp"
#include "engine/flush-to-zero.hpp"
#include "engine/mixer.hpp"

namespace afterroom {
namespace {

// +240 dBFS. A larger sample comes from runaway feedback, and could overflow to infinity inside a transform.
constexpr float MAX_INPUT_MAGNITUDE = 1e12f;

void copy_valid_samples(const float* input, std::size_t frame_count, ChannelBuffer& destination) {
  // The comparison is false for NaN.
  std::transform(input, input + frame_count, destination.begin(),
                 [](float sample) { return std::abs(sample) <= MAX_INPUT_MAGNITUDE ? sample : 0.0f; });
}

}  // namespace

struct ReverbProcessor::State {
  AutomatedParameter mix{MIX_RANGE};
  AutomatedParameter length{LENGTH_RANGE};
  std::atomic<bool> is_bypassed = false;
  std::atomic<bool> is_reset_requested = false;

  // Set by prepare().
  std::optional<EngineSwitcher> switcher;
  std::optional<Mixer> mixer;
  std::vector<ParameterEvent> events;

  alignas(RealVector) StereoBuffer dry{};
  alignas(RealVector) StereoBuffer wet{};

  AutomatedParameter& get_parameter(Parameter parameter) { return parameter == Parameter::mix ? mix : length; }

  void accept_requests() {
    if (is_reset_requested && is_reset_requested.exchange(false)) switcher->reset();
    if (switcher->accept_requests()) mixer->skip_smoothing();
    mix.accept_request();
    length.accept_request();
  }

  // Renders the frames of a call from `offset` to end_offset, in chunks that end where the engine's head blocks do.
  void render_range(std::span<const float* const> inputs, std::span<float* const> outputs, std::size_t offset,
                    std::size_t end_offset) {
    const RoomEngine& engine = switcher->get_current_engine();
    const std::size_t channel_count = outputs.size();
    while (offset < end_offset) {
      const std::size_t frame_count =
          std::min(end_offset - offset, count_frames_to_block_end(engine.get_frame(), HEAD_BLOCK_SIZE));
      const std::array chunk_inputs{inputs.front() + offset, inputs.back() + offset};
      const std::array chunk_outputs{outputs.front() + offset, outputs.back() + offset};
      for (std::size_t channel = 0; channel < channel_count; ++channel) {
        copy_valid_samples(chunk_inputs[channel], frame_count, dry[channel]);
      }
      const float length_percent = static_cast<float>(length.get_ramp_percent(0));
      switcher->process(dry, std::span(wet).first(channel_count), frame_count, length_percent);
      const bool is_dry_only = is_bypassed || !engine.has_impulse();
      mixer->blend(dry, wet, std::span(chunk_outputs).first(channel_count), frame_count, mix, is_dry_only);
      mix.advance(frame_count);
      length.advance(frame_count);
      offset += frame_count;
    }
  }
};

ReverbProcessor::ReverbProcessor() : state_(std::make_unique<State>()) {}

ReverbProcessor::~ReverbProcessor() = default;

void ReverbProcessor::prepare(double sample_rate, std::size_t max_frame_count) {
  state_->switcher.emplace(sample_rate);
  state_->mixer.emplace(sample_rate);
  state_->events.clear();
  state_->events.reserve(max_frame_count);
}

void ReverbProcessor::set_impulse(Impulse impulse, Transition transition) {
  state_->switcher->submit_impulse(std::move(impulse), transition == Transition::immediate);
}

bool ReverbProcessor::release_retired_engines() {
  return state_->switcher && state_->switcher->release_retired_engines();
}

void ReverbProcessor::set_parameter(Parameter parameter, float percent) noexcept AFTERROOM_NONBLOCKING {
  state_->get_parameter(parameter).set_percent(percent);
}

float ReverbProcessor::get_parameter(Parameter parameter) const noexcept AFTERROOM_NONBLOCKING {
  return state_->get_parameter(parameter).get_percent();
}

void ReverbProcessor::set_bypassed(bool is_bypassed) noexcept AFTERROOM_NONBLOCKING {
  state_->is_bypassed = is_bypassed;
}

void ReverbProcessor::reset() noexcept AFTERROOM_NONBLOCKING { state_->is_reset_requested = true; }

void ReverbProcessor::schedule_event(const ParameterEvent& event) noexcept AFTERROOM_NONBLOCKING {
  std::vector<ParameterEvent>& events = state_->events;
  if (events.size() < events.capacity()) return events.push_back(event);

  // With more events than frames, the newest replaces the parameter's previous one, so the final value is still right.
  const auto previous = std::find_if(events.rbegin(), events.rend(),
                                     [&](const ParameterEvent& queued) { return queued.parameter == event.parameter; });
  if (previous == events.rend()) return set_parameter(event.parameter, event.percent);
  *previous = event;
}

void ReverbProcessor::process(std::span<const float* const> inputs, std::span<float* const> outputs,
                              std::size_t frame_count) noexcept AFTERROOM_NONBLOCKING {
  const ScopedFlushToZero flush_to_zero;
  state_->accept_requests();

  std::size_t offset = 0;
  for (const ParameterEvent& event : state_->events) {
    const std::size_t event_offset = std::clamp(event.frame_offset, offset, frame_count);
    state_->render_range(inputs, outputs, offset, event_offset);
    state_->get_parameter(event.parameter).start_ramp(event.percent, event.ramp_frame_count);
    offset = event_offset;
  }
  state_->events.clear();
  state_->render_range(inputs, outputs, offset, frame_count);
}

}  // namespace afterroom
