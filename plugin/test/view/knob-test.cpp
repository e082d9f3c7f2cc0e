// The knob's geometry and its response to a drag.

#include "view/knob.hpp"

#include <doctest/doctest.h>

namespace afterroom::test {

TEST_CASE("a knob at the middle of its range points straight up") {
  const Knob knob = compute_knob(112, LENGTH_RANGE, 55);
  CHECK(knob.pointer.back().x == doctest::Approx(56));
  CHECK(knob.pointer.back().y < knob.pointer.front().y);
}

TEST_CASE("a knob at its minimum points to the bottom left") {
  const Point tip = compute_knob(112, LENGTH_RANGE, 10).pointer.back();
  CHECK(tip.x < 56);
  CHECK(tip.y - 56 == doctest::Approx(56 - tip.x));
}

TEST_CASE("a knob lights its ticks up to the value") {
  CHECK(compute_knob(112, MIX_RANGE, 0).active_ticks.size() == 1);
  CHECK(compute_knob(112, MIX_RANGE, 50).active_ticks.size() == 16);
  CHECK(compute_knob(112, MIX_RANGE, 100).inactive_ticks.empty());
}

TEST_CASE("dragging up or right raises a knob by whole percentages") {
  CHECK(compute_dragged_percent(MIX_RANGE, 30, {0, -40.3}) == 50);
  CHECK(compute_dragged_percent(MIX_RANGE, 30, {40.3, 0}) == 50);
  CHECK(compute_dragged_percent(MIX_RANGE, 30, {0, 40.3}) == 10);
}

TEST_CASE("a drag stops at the ends of the range") {
  CHECK(compute_dragged_percent(LENGTH_RANGE, 50, {0, 1000}) == 10);
  CHECK(compute_dragged_percent(LENGTH_RANGE, 50, {0, -1000}) == 100);
}

}  // namespace afterroom::test
