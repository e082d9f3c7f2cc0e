// A knob's tick ring, face and pointer, and the value that a drag gives it.

#pragma once

#include <vector>

#include "engine/parameters.hpp"
#include "view/shapes.hpp"

namespace afterroom {

// Coordinates are within a square whose side is the knob's diameter.
struct Knob {
  std::vector<Polyline> active_ticks;  // From the minimum up to the value.
  std::vector<Polyline> inactive_ticks;
  Polyline pointer;
  Rect face;
  double stroke_width = 0;
  double readout_font_size = 0;
};

Knob compute_knob(double diameter, ParameterRange range, float percent);

// Dragging up or right raises the value. The result is a whole percentage within `range`, as the readout shows it.
float compute_dragged_percent(ParameterRange range, float start_percent, Size translation);

}  // namespace afterroom
