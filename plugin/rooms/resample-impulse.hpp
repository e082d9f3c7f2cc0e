// Converts an impulse response to the host's sample rate, keeping its gain, timing and duration.

#pragma once

#include "rooms/decode-wav.hpp"

namespace afterroom {

// Returns `impulse` unchanged when it is at `sample_rate` already.
Audio resample_impulse(Audio impulse, double sample_rate);

}  // namespace afterroom
