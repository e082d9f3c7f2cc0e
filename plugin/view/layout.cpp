#include "view/layout.hpp"

#include <algorithm>
#include <cmath>

namespace afterroom {
namespace {

constexpr Size MIN_WINDOW = {320, 150};
// In a larger window the content stops growing and is centred.
constexpr Size MAX_WIDE_CONTENT = {1100, 400};
constexpr Size MAX_STACKED_CONTENT = {600, 560};

constexpr double PICKER_HEIGHT = 44;
constexpr double KNOB_LABEL_HEIGHT = 10;
constexpr double MIN_KNOB_DIAMETER = 64;
constexpr double MAX_KNOB_DIAMETER = 160;
// A row with a thumbnail and an RT60 leaves about 13 characters for the name at this width.
constexpr double MIN_LIST_WIDTH = 300;
// The knobs move below the display when the window is tall enough for it to keep 80 pt.
constexpr double MIN_STACKED_HEIGHT = 250;
constexpr double MAX_STACKED_ASPECT_RATIO = 1.5;

double limit_knob_diameter(double diameter) {
  return std::round(std::clamp(diameter, MIN_KNOB_DIAMETER, MAX_KNOB_DIAMETER));
}

// Whole points keep the 1 pt borders sharp.
Rect centre_content(Size window, double margin, Size max_size) {
  const double width = std::floor(std::min(window.width - 2 * margin, max_size.width));
  const double height = std::floor(std::min(window.height - 2 * margin, max_size.height));
  return {std::floor((window.width - width) / 2), std::floor((window.height - height) / 2), width, height};
}

Layout compute_wide_layout(Rect content, double gap) {
  constexpr double KNOB_SHARE_OF_WIDTH = 0.163;
  const double diameter =
      limit_knob_diameter(std::min(content.width * KNOB_SHARE_OF_WIDTH, content.height - KNOB_LABEL_HEIGHT));
  const double knob_height = diameter + KNOB_LABEL_HEIGHT;
  const double knob_y = content.y + (content.height - knob_height) / 2;
  const Rect column = {content.x, content.y, content.width - 2 * (diameter + gap), content.height};
  const double display_y = content.y + PICKER_HEIGHT + std::min(gap, 10.0);
  return {
      .picker = {column.x, column.y, column.width, PICKER_HEIGHT},
      .display = {column.x, display_y, column.width, column.get_bottom() - display_y},
      .mix_knob = {column.get_right() + gap, knob_y, diameter, knob_height},
      .length_knob = {content.get_right() - diameter, knob_y, diameter, knob_height},
      .open_picker = column.width >= MIN_LIST_WIDTH ? column : content,
  };
}

Layout compute_stacked_layout(Rect content, double gap) {
  const double diameter = limit_knob_diameter(std::min(content.width * 0.4, content.height / 3));
  const double knob_height = diameter + KNOB_LABEL_HEIGHT;
  const double knob_y = content.get_bottom() - knob_height;
  const double knob_spacing = (content.width - 2 * diameter) / 3;
  const double display_y = content.y + PICKER_HEIGHT + gap;
  return {
      .picker = {content.x, content.y, content.width, PICKER_HEIGHT},
      .display = {content.x, display_y, content.width, knob_y - gap - display_y},
      .mix_knob = {content.x + knob_spacing, knob_y, diameter, knob_height},
      .length_knob = {content.get_right() - knob_spacing - diameter, knob_y, diameter, knob_height},
      .open_picker = content,
  };
}

}  // namespace

Layout compute_layout(Size window) {
  window = {std::max(window.width, MIN_WINDOW.width), std::max(window.height, MIN_WINDOW.height)};
  if (window.height >= MIN_STACKED_HEIGHT && window.width < window.height * MAX_STACKED_ASPECT_RATIO) {
    const double margin = window.height < 320 ? 8 : 16;
    return compute_stacked_layout(centre_content(window, margin, MAX_STACKED_CONTENT), margin);
  }
  const double margin = window.width < 480 || window.height < 200 ? 8 : 16;
  return compute_wide_layout(centre_content(window, margin, MAX_WIDE_CONTENT), margin);
}

}  // namespace afterroom
