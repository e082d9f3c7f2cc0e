// Channel layouts and shared buffers.

#include <doctest/doctest.h>

#include "test-host.hpp"

namespace afterroom::test {
namespace {

// Left delays by one frame; right delays by two and inverts.
const std::vector<Samples> STEREO_IMPULSE{{0, 1, 0}, {0, 0, -1}};

}  // namespace

TEST_CASE("each input channel passes through its own impulse channel") {
  TestHost host(STEREO_IMPULSE);
  CHECK(host.render_channels({{1, 2, 3}, {4, 5, 6}}, 2) == std::vector<Samples>{{0, 1, 2}, {0, 0, -4}});
}

TEST_CASE("a mono input feeds both impulse channels") {
  TestHost host(STEREO_IMPULSE);
  CHECK(host.render_channels({{1, 2, 3}}, 2) == std::vector<Samples>{{0, 1, 2}, {0, 0, -1}});
}

TEST_CASE("a mono output plays the impulse's first channel") {
  TestHost host(STEREO_IMPULSE);
  CHECK(host.render_mono({1, 2, 3}) == Samples{0, 1, 2});
}

TEST_CASE("a mono impulse serves both channels") {
  TestHost host({{0, 1, 0}});
  CHECK(host.render_channels({{1, 2, 3}, {4, 5, 6}}, 2) == std::vector<Samples>{{0, 1, 2}, {0, 4, 5}});
}

TEST_CASE("a mono input may share its buffer with the left output") {
  const std::vector<Samples> impulse{create_noise(100, 1), create_noise(100, 2)};
  const Samples input = create_noise(3000, 3);
  TestHost host(impulse);
  Samples left = input;
  Samples right(input.size());

  host.processor.process(std::array<const float*, 1>{left.data()}, std::array{left.data(), right.data()}, input.size());

  CHECK(get_error_db(left, convolve_directly(impulse[0], input, input.size())) < MAX_ERROR_DB);
  CHECK(get_error_db(right, convolve_directly(impulse[1], input, input.size())) < MAX_ERROR_DB);
}

}  // namespace afterroom::test
