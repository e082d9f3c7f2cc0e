// The layout in every window that a host can offer.

#include "view/layout.hpp"

#include <doctest/doctest.h>

#include <array>

namespace afterroom::test {
namespace {

template <typename Check>
void for_each_window(Check check_layout) {
  for (double width = 320; width <= 1400; width += 20) {
    for (double height = 150; height <= 1100; height += 10) {
      CAPTURE(width);
      CAPTURE(height);
      check_layout(Size{width, height}, compute_layout({width, height}));
    }
  }
}

bool is_inside(Rect inner, Rect outer) {
  return inner.x >= outer.x && inner.y >= outer.y && inner.get_right() <= outer.get_right() &&
         inner.get_bottom() <= outer.get_bottom();
}

bool are_overlapping(Rect first, Rect second) {
  return first.x < second.get_right() && second.x < first.get_right() && first.y < second.get_bottom() &&
         second.y < first.get_bottom();
}

}  // namespace

TEST_CASE("every part keeps 8 pt from the window's edges") {
  for_each_window([](Size window, const Layout& layout) {
    for (const Rect part : {layout.picker, layout.display, layout.mix_knob, layout.length_knob, layout.open_picker}) {
      REQUIRE(is_inside(part, {8, 8, window.width - 16, window.height - 16}));
    }
  });
}

TEST_CASE("no two parts overlap") {
  for_each_window([](Size, const Layout& layout) {
    const std::array parts = {layout.picker, layout.display, layout.mix_knob, layout.length_knob};
    for (std::size_t first = 0; first < parts.size(); ++first) {
      for (std::size_t second = 0; second < first; ++second)
        REQUIRE_FALSE(are_overlapping(parts[first], parts[second]));
    }
  });
}

TEST_CASE("every control is at least a 44 pt touch target") {
  for_each_window([](Size, const Layout& layout) {
    for (const Rect part : {layout.picker, layout.mix_knob, layout.length_knob}) {
      REQUIRE((part.width >= 44 && part.height >= 44));
    }
  });
}

TEST_CASE("the display is never smaller than 160 x 80 pt") {
  for_each_window(
      [](Size, const Layout& layout) { REQUIRE((layout.display.width >= 160 && layout.display.height >= 80)); });
}

TEST_CASE("the knobs are beside the display in a wide window and below it in a narrow one") {
  const Layout wide = compute_layout({720, 222});
  const Layout narrow = compute_layout({340, 368});
  CHECK(wide.mix_knob.x > wide.display.get_right());
  CHECK(narrow.mix_knob.y > narrow.display.get_bottom());
}

TEST_CASE("a window without a size yet gets the smallest layout") {
  CHECK(compute_layout({0, 0}).display.height == compute_layout({320, 150}).display.height);
}

}  // namespace afterroom::test
