// Converts an impulse response to the host's sample rate, keeping its gain, timing and duration.

#pragma once

#include "rooms/decode-wav.hpp"

namespace afterroom {

// The pass-band error is under -80 dB for an impulse that starts quietly. The worst case, a lone tap in the first
// frames, changes in loudness by under 0.1 dB at a `sample_rate` of 22.05 kHz or more.
// Returns `impulse` unchanged when it is at `sample_rate` already.
Audio resample_impulse(Audio impulse, double sample_rate);

}  // namespace afterroom
