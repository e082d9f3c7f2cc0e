// The decay chart and the thumbnail of rooms that decay in a straight line.

#include "view/decay-chart.hpp"

#include <doctest/doctest.h>

namespace afterroom::test {
namespace {

constexpr Size DISPLAY = {424, 136};
constexpr Size THUMBNAIL = {56, 36};

Room create_room(double rt60_sec, double length_sec) {
  Room room;
  room.length_sec = length_sec;
  for (int index = 0; index < 64; ++index)
    room.left_curve[index] = static_cast<float>(-60 * length_sec * index / 63 / rt60_sec);
  return room;
}

double get_width(const Polyline& line) { return line.back().x - line.front().x; }

// The first grid line is the 0 dB line, which spans the plot.
double get_plot_width(const DecayChart& chart) { return get_width(chart.grid_lines.front()); }

std::string join_labels(const DecayChart& chart) {
  std::string text;
  for (const AxisLabel& label : chart.labels) text += label.text + "|";
  return text;
}

}  // namespace

TEST_CASE("the axes end at -60 dB and at a round time") {
  CHECK(join_labels(compute_decay_chart(create_room(1.8, 1.92), DISPLAY, 100)) == "0|-20|-40|-60|0|0.5|1.0|1.5|2.0 s|");
}

TEST_CASE("the smallest display labels only the ends of its axes") {
  CHECK(join_labels(compute_decay_chart(create_room(15, 20), {160, 82}, 100)) == "0|-60|0|20 s|");
}

TEST_CASE("the curve ends where the decay reaches -60 dB") {
  const DecayChart chart = compute_decay_chart(create_room(1.5, 2), DISPLAY, 100);
  CHECK(get_width(chart.left_curve) / get_plot_width(chart) == doctest::Approx(0.75));
}

TEST_CASE("the cut is at Length's share of the room, not of the axis") {
  const DecayChart chart = compute_decay_chart(create_room(1.8, 1.8), DISPLAY, 50);
  CHECK((chart.cut_line.front().x - chart.left_curve.front().x) / get_plot_width(chart) == doctest::Approx(0.45));
}

TEST_CASE("nothing is cut at Length 100") {
  const DecayChart chart = compute_decay_chart(create_room(1, 1), DISPLAY, 100);
  CHECK(chart.cut_line.empty());
  CHECK(chart.kept_width == DISPLAY.width);
}

TEST_CASE("only a stereo room has a right curve") {
  Room room = create_room(1, 1);
  CHECK(compute_decay_chart(room, DISPLAY, 100).right_curve.empty());
  room.right_curve = room.left_curve;
  CHECK(compute_decay_chart(room, DISPLAY, 100).right_curve.size() == 64);
}

TEST_CASE("a room that decays four times as long has a thumbnail twice as wide") {
  const double short_width = get_width(compute_thumbnail(create_room(1, 1.2), THUMBNAIL).left_curve);
  CHECK(get_width(compute_thumbnail(create_room(4, 4.5), THUMBNAIL).left_curve) == doctest::Approx(2 * short_width));
}

TEST_CASE("a straight decay is straight in its thumbnail") {
  const Polyline curve = compute_thumbnail(create_room(2, 2), THUMBNAIL).left_curve;
  CHECK(curve[21].x - curve[0].x == doctest::Approx(get_width(curve) / 3));
}

TEST_CASE("the longest room stays inside its thumbnail") {
  CHECK(compute_thumbnail(create_room(20, 20), THUMBNAIL).left_curve.back().x < THUMBNAIL.width);
}

}  // namespace afterroom::test
