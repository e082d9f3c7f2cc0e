// The wet signal against direct convolution.

#include <doctest/doctest.h>

#include <random>

#include "test-host.hpp"

namespace afterroom::test {

TEST_CASE("a dense impulse matches direct convolution at every block size, with no latency") {
  const Samples impulse = create_noise(40000, 1);
  Samples input = create_noise(1500, 2);
  input.resize(43000);
  const Samples expected = convolve_directly(input, impulse, input.size());

  for (const std::size_t block_size : {1, 16, 37, 64, 128, 256, 471, 512, 1024, 1025, 4096}) {
    CAPTURE(block_size);
    TestHost host({impulse});
    host.block_sizes = {block_size};
    CHECK(get_error_db(host.render_mono(input), expected) < MAX_ERROR_DB);
  }
}

TEST_CASE("an impulse that ends at or beside a block boundary keeps its last tap") {
  for (const std::size_t tap_count : {1, 2, 63, 64, 65, 1023, 1024, 1025, 2049, 37888, 37889, 37890}) {
    CAPTURE(tap_count);
    const Samples impulse = create_sparse_noise(tap_count, 1);
    const Samples input = create_noise(tap_count + 9000, 2);
    TestHost host({impulse});
    host.block_sizes = VARYING_BLOCK_SIZES;
    CHECK(get_error_db(host.render_mono(input), convolve_directly(impulse, input, input.size())) < MAX_ERROR_DB);
  }
}

TEST_CASE("random impulse lengths and block sizes match direct convolution") {
  for (unsigned seed = 0; seed < 18; ++seed) {
    CAPTURE(seed);
    std::mt19937 generator(seed);
    const std::size_t min_tap_count = 2 << seed;
    const Samples impulse = create_sparse_noise(min_tap_count + generator() % min_tap_count, seed);
    const Samples input = create_noise(impulse.size() * 5 / 4 + 5000, seed + 100);
    TestHost host({impulse});
    host.block_sizes.resize(101);
    for (std::size_t& block_size : host.block_sizes) {
      const std::size_t power_of_two = MAX_FRAME_COUNT >> generator() % 10;
      block_size = seed % 2 == 0 ? power_of_two : generator() % power_of_two;
    }
    CHECK(get_error_db(host.render_mono(input), convolve_directly(impulse, input, input.size())) < MAX_ERROR_DB);
  }
}

TEST_CASE("a 20 s impulse matches direct convolution") {
  for (const std::size_t sample_rate : {48000, 96000}) {
    CAPTURE(sample_rate);
    const Samples impulse = create_sparse_noise(20 * sample_rate, 1);
    const Samples input = create_noise(22 * sample_rate, 2);
    TestHost host({impulse}, sample_rate);
    host.block_sizes = VARYING_BLOCK_SIZES;
    CHECK(get_error_db(host.render_mono(input), convolve_directly(impulse, input, input.size())) < MAX_ERROR_DB);
  }
}

}  // namespace afterroom::test
