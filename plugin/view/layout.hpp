// Places the picker, the display and the two knobs in a host window of any size from 320 x 150 pt.

#pragma once

#include "view/shapes.hpp"

namespace afterroom {

struct Layout {
  Rect picker;
  Rect display;
  // A square dial as wide as the frame, with its label in the remaining height.
  Rect mix_knob;
  Rect length_knob;
  // What the open picker and its list cover. The knobs stay visible if the window is wide enough.
  Rect open_picker;
};

// A smaller `window` gets the layout of the minimum size.
Layout compute_layout(Size window);

}  // namespace afterroom
