// Plane geometry in points, with the origin at the top left and y pointing down.

#pragma once

#include <vector>

namespace afterroom {

struct Point {
  double x = 0;
  double y = 0;
};

struct Size {
  double width = 0;
  double height = 0;
};

struct Rect {
  double x = 0;
  double y = 0;
  double width = 0;
  double height = 0;

  double get_right() const { return x + width; }
  double get_bottom() const { return y + height; }
};

using Polyline = std::vector<Point>;

}  // namespace afterroom
