#include "view/decay-chart.hpp"

#include <algorithm>
#include <array>
#include <cmath>
#include <iomanip>
#include <sstream>

namespace afterroom {
namespace {

constexpr int FLOOR_DB = -60;
constexpr double THUMBNAIL_DURATION_SEC = 5;
constexpr double THUMBNAIL_INSET = 6;

constexpr std::array TIME_STEPS_SEC = {0.001, 0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1.0, 2.0, 5.0, 10.0};
constexpr int MAX_TIME_INTERVAL_COUNT = 7;
// A room this much longer than a round duration does not earn a further, almost empty interval.
constexpr double MAX_AXIS_OVERRUN = 1.02;
// Room for half of a centred label and all of the right-aligned last one, at 7 pt a character.
constexpr double MIN_TIME_LABEL_SPACING = 62;
constexpr double MIN_LEVEL_LABEL_SPACING = 16;

struct DecayPoint {
  double time_sec;
  double level_db;
};

// The curve up to the exact time at which it reaches the floor.
std::vector<DecayPoint> get_visible_points(const DecayCurve& curve_db, double length_sec) {
  const double step_sec = length_sec / static_cast<double>(curve_db.size() - 1);
  std::vector<DecayPoint> points = {{0, 0}};
  for (std::size_t index = 1; index < curve_db.size() && points.back().level_db > FLOOR_DB; ++index) {
    const auto [previous_sec, previous_db] = points.back();
    const double level_db = std::clamp<double>(curve_db[index], -200, 0);
    const double visible_share = level_db < FLOOR_DB ? (FLOOR_DB - previous_db) / (level_db - previous_db) : 1;
    points.push_back({previous_sec + visible_share * step_sec, std::max<double>(level_db, FLOOR_DB)});
  }
  return points;
}

// `axis_sec` is the time at the right edge of `plot`, where the curve is cut.
Polyline trace_curve(const DecayCurve& curve_db, double length_sec, Rect plot, double axis_sec) {
  Polyline line;
  for (const auto& [time_sec, level_db] : get_visible_points(curve_db, length_sec)) {
    if (time_sec > 1.001 * axis_sec) break;
    line.push_back({plot.x + plot.width * time_sec / axis_sec, plot.y + plot.height * level_db / FLOOR_DB});
  }
  return line;
}

Polyline close_area(Polyline curve, Rect plot) {
  curve.push_back({curve.back().x, plot.get_bottom()});
  curve.push_back({plot.x, plot.get_bottom()});
  return curve;
}

Rect compute_plot(Size display) {
  const bool is_compact = display.height < 120 || display.width < 240;
  const double left = is_compact ? 33 : 43;
  const double top = is_compact ? 12 : 18;
  const double right = is_compact ? 9 : 13;
  const double bottom = is_compact ? 23 : 32;
  return {left, top, display.width - left - right, display.height - top - bottom};
}

void add_level_axis(DecayChart& chart, Rect plot) {
  constexpr int INTERVAL_COUNT = 3;
  const bool has_inner_labels = plot.height / INTERVAL_COUNT >= MIN_LEVEL_LABEL_SPACING;
  for (int index = 0; index <= INTERVAL_COUNT; ++index) {
    const double y = plot.y + plot.height * index / INTERVAL_COUNT;
    chart.grid_lines.push_back({{plot.x, y}, {plot.get_right(), y}});
    if (has_inner_labels || index == 0 || index == INTERVAL_COUNT) {
      chart.labels.push_back({std::to_string(FLOOR_DB * index / INTERVAL_COUNT), {plot.x - 6, y}, 1});
    }
  }
}

struct TimeAxis {
  double step_sec;
  int interval_count;
};

// The finest round step that covers `length_sec` in few intervals.
TimeAxis choose_time_axis(double length_sec) {
  TimeAxis axis = {};
  for (const double step_sec : TIME_STEPS_SEC) {
    axis = {step_sec, static_cast<int>(std::ceil(length_sec / MAX_AXIS_OVERRUN / step_sec))};
    if (axis.interval_count <= MAX_TIME_INTERVAL_COUNT) break;
  }
  return axis;
}

std::string format_time(TimeAxis axis, int index) {
  if (index == 0) return "0";
  const int decimal_count = std::max(0, -static_cast<int>(std::floor(std::log10(axis.step_sec))));
  std::ostringstream text;
  text << std::fixed << std::setprecision(decimal_count) << axis.step_sec * index;
  if (index == axis.interval_count) text << " s";
  return text.str();
}

void add_time_axis(DecayChart& chart, Rect plot, TimeAxis axis) {
  const double spacing = plot.width / axis.interval_count;
  double previous_label_x = plot.x;
  for (int index = 0; index <= axis.interval_count; ++index) {
    const double x = plot.x + spacing * index;
    chart.grid_lines.push_back({{x, plot.y}, {x, plot.get_bottom()}});

    const bool is_last = index == axis.interval_count;
    const bool has_space = std::min(x - previous_label_x, plot.get_right() - x) >= MIN_TIME_LABEL_SPACING;
    if (index == 0 || is_last || has_space) {
      chart.labels.push_back({format_time(axis, index), {x, plot.get_bottom() + 12}, is_last ? 1 : 0.5});
      previous_label_x = x;
    }
  }
}

}  // namespace

DecayChart compute_decay_chart(const Room& room, Size display, float length_percent) {
  const Rect plot = compute_plot(display);
  const TimeAxis axis = choose_time_axis(room.length_sec);
  const double axis_sec = axis.step_sec * axis.interval_count;

  DecayChart chart;
  chart.left_curve = trace_curve(room.left_curve, room.length_sec, plot, axis_sec);
  if (room.right_curve) chart.right_curve = trace_curve(*room.right_curve, room.length_sec, plot, axis_sec);
  chart.area = close_area(chart.left_curve, plot);
  add_level_axis(chart, plot);
  add_time_axis(chart, plot, axis);
  chart.kept_width = display.width;
  if (length_percent < 100) {
    chart.kept_width = plot.x + plot.width * std::min(room.length_sec * length_percent / 100 / axis_sec, 1.0);
    chart.cut_line = {{chart.kept_width, plot.y}, {chart.kept_width, plot.get_bottom()}};
  }
  return chart;
}

DecayChart compute_thumbnail(const Room& room, Size thumbnail) {
  const Rect plot = {THUMBNAIL_INSET, THUMBNAIL_INSET, thumbnail.width - 2 * THUMBNAIL_INSET,
                     thumbnail.height - 2 * THUMBNAIL_INSET};
  // The curve's share of the width is the square root of its share of the duration, which keeps short rooms apart.
  const double decay_sec = get_visible_points(room.left_curve, room.length_sec).back().time_sec;
  const double axis_sec = decay_sec / std::sqrt(decay_sec / THUMBNAIL_DURATION_SEC);

  DecayChart chart;
  chart.left_curve = trace_curve(room.left_curve, room.length_sec, plot, axis_sec);
  chart.area = close_area(chart.left_curve, plot);
  return chart;
}

}  // namespace afterroom
