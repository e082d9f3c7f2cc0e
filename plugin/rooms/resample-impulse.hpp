// Converts an impulse response to the host's sample rate, keeping its gain, timing and duration.

#pragma once

#include "rooms/decode-wav.hpp"

namespace afterroom {

// The pass-band error is under -80 dB for an impulse that starts quietly. The worst case, a lone tap in the first
// frames, changes in loudness by under 0.1 dB (0.3 dB below 44.1 kHz, where the filter rings at audible frequencies).
// Returns `impulse` unchanged when it is at `sample_rate` already.
Audio resample_impulse(Audio impulse, double sample_rate);

}  // namespace afterroom
