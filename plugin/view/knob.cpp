#include "view/knob.hpp"

#include <cmath>
#include <numbers>

namespace afterroom {
namespace {

constexpr double SWEEP_RADIANS = 1.5 * std::numbers::pi;
// Short enough to cross the range from the middle of the smallest host window in two strokes.
constexpr double DRAG_POINTS_PER_PERCENT = 2;
// Below this diameter 30 intervals would merge into a solid arc.
constexpr double MIN_FINE_RING_DIAMETER = 88;

// Fractions of the knob's radius.
constexpr double TICK_INNER_RADIUS = 0.83;
constexpr double TICK_OUTER_RADIUS = 0.99;
constexpr double FACE_RADIUS = 0.7;
// The pointer is a notch in the rim. Any closer to the readout, it would read as a minus sign when horizontal.
constexpr double POINTER_INNER_RADIUS = 0.53;
constexpr double STROKE_WIDTH = 0.047;
constexpr double READOUT_FONT_SIZE = 0.39;

// `position` runs from 0 at the bottom left, through 0.5 at the top, to 1 at the bottom right.
Polyline create_radial_line(double radius, double position, double inner_fraction, double outer_fraction) {
  const double angle = (position - 0.5) * SWEEP_RADIANS;
  const auto get_point = [&](double fraction) {
    return Point{radius * (1 + fraction * std::sin(angle)), radius * (1 - fraction * std::cos(angle))};
  };
  return {get_point(inner_fraction), get_point(outer_fraction)};
}

}  // namespace

Knob compute_knob(double diameter, ParameterRange range, float percent) {
  const double radius = diameter / 2;
  const double span = range.maximum_percent - range.minimum_percent;
  const double position = (range.clamp(percent) - range.minimum_percent) / span;
  const double face_inset = radius * (1 - FACE_RADIUS);

  Knob knob;
  knob.pointer = create_radial_line(radius, position, POINTER_INNER_RADIUS, FACE_RADIUS);
  knob.face = {face_inset, face_inset, diameter * FACE_RADIUS, diameter * FACE_RADIUS};
  knob.stroke_width = std::fmax(2, radius * STROKE_WIDTH);
  knob.readout_font_size = std::round(radius * READOUT_FONT_SIZE);

  const int interval_count = diameter < MIN_FINE_RING_DIAMETER ? 20 : 30;
  for (int index = 0; index <= interval_count; ++index) {
    const double tick_position = static_cast<double>(index) / interval_count;
    auto& ticks = tick_position <= position ? knob.active_ticks : knob.inactive_ticks;
    ticks.push_back(create_radial_line(radius, tick_position, TICK_INNER_RADIUS, TICK_OUTER_RADIUS));
  }
  return knob;
}

float compute_dragged_percent(ParameterRange range, float start_percent, Size translation) {
  const double change_percent = (translation.width - translation.height) / DRAG_POINTS_PER_PERCENT;
  return range.clamp(static_cast<float>(std::round(start_percent + change_percent)));
}

}  // namespace afterroom
