// The decay curve as the display and the room list draw it: decibels from 0 to -60 against time.

#pragma once

#include <string>
#include <vector>

#include "rooms/room.hpp"
#include "view/shapes.hpp"

namespace afterroom {

struct AxisLabel {
  std::string text;
  Point position;   // At the text's vertical centre.
  double anchor_x;  // The fraction of the text's width that lies left of `position`.
};

struct DecayChart {
  Polyline left_curve;
  Polyline right_curve;  // Empty for a mono room.
  Polyline area;         // The polygon under the left curve.
  std::vector<Polyline> grid_lines;
  std::vector<AxisLabel> labels;
  Polyline cut_line;      // Where Length ends the room. Empty at 100 %.
  double kept_width = 0;  // From the display's left edge to the cut. The curves are dimmed beyond it.
};

DecayChart compute_decay_chart(const Room& room, Size display, float length_percent);

// Only `left_curve` and `area`. All thumbnails share one scale, so a longer room looks longer.
DecayChart compute_thumbnail(const Room& room, Size thumbnail);

}  // namespace afterroom
