// Length, fixed and moving.

#include <doctest/doctest.h>

#include <random>

#include "test-host.hpp"

namespace afterroom::test {
namespace {

constexpr std::size_t FADE_FRAME_COUNT = SAMPLE_RATE / 20;

// From impulses that only the smallest levels reach to one with two tail levels.
constexpr std::array<std::size_t, 5> TAP_COUNTS{100, 1500, 15000, 40000, 460000};

}  // namespace

TEST_CASE("Length keeps the start of the impulse and ends it with a 50 ms fade") {
  const Samples impulse = create_noise(50000, 1);
  for (const std::size_t length_percent : {10, 11, 27, 60, 99}) {
    CAPTURE(length_percent);
    Samples expected = shorten_impulse(impulse, 500 * length_percent, FADE_FRAME_COUNT);
    expected.resize(impulse.size());
    TestHost host({impulse});
    host.processor.set_parameter(Parameter::length, length_percent);
    CHECK(get_error_db(host.render_mono(create_unit_impulse(impulse.size())), expected) < MAX_ERROR_DB);
  }
}

TEST_CASE("the fade lasts 50 ms at every sample rate") {
  const Samples impulse = create_noise(40000, 1);
  for (const std::size_t sample_rate : {22050, 44100, 96000, 192000}) {
    CAPTURE(sample_rate);
    const Samples expected = shorten_impulse(impulse, 24000, (sample_rate + 10) / 20);
    TestHost host({impulse}, sample_rate);
    host.processor.set_parameter(Parameter::length, 60);
    CHECK(get_error_db(host.render_mono(create_unit_impulse(expected.size())), expected) < MAX_ERROR_DB);
  }
}

TEST_CASE("the fade takes at most half of what is kept") {
  TestHost host({Samples(16, 1)});
  host.processor.set_parameter(Parameter::length, 50);
  CHECK(host.render_mono(create_unit_impulse(9)) == Samples{1, 1, 1, 1, 0.75f, 0.5f, 0.25f, 0, 0});
}

TEST_CASE("after any moves, the last Length applies to input that was played before it") {
  for (const std::size_t tap_count : TAP_COUNTS) {
    CAPTURE(tap_count);
    const std::size_t last_move_frame = tap_count + 20000;
    const std::size_t settled_frame = last_move_frame + MAX_FRAME_COUNT + SAMPLE_RATE / 5 + tap_count / 6;
    const std::size_t kept_count = tap_count * 9 / 10;
    const Samples impulse = create_sparse_noise(tap_count, 1);
    const Samples input = create_noise(settled_frame + 5000, 2);
    const Samples shortened = shorten_impulse(impulse, kept_count, std::min(FADE_FRAME_COUNT, kept_count / 2));
    std::mt19937 generator(3);
    TestHost host({impulse});
    host.block_sizes = VARYING_BLOCK_SIZES;
    host.before_block = [&](std::size_t frame) {
      host.processor.set_parameter(Parameter::length, frame < last_move_frame ? 10 + generator() % 50 : 90);
    };

    const Samples output = host.render_mono(input);

    CHECK(get_error_db(output, convolve_directly(shortened, input, input.size()), settled_frame) < MAX_ERROR_DB);
  }
}

TEST_CASE("random jumps of Length do not click") {
  for (const std::size_t tap_count : TAP_COUNTS) {
    CAPTURE(tap_count);
    std::mt19937 generator(1);
    TestHost host({create_decay(tap_count, 2)});
    host.block_sizes = VARYING_BLOCK_SIZES;
    host.before_block = [&](std::size_t) { host.processor.set_parameter(Parameter::length, 10 + generator() % 91); };
    CHECK(get_artefact_dbfs(host.render_mono(create_sine(tap_count + SAMPLE_RATE))) < MAX_ARTEFACT_DBFS);
  }
}

TEST_CASE("small blocks may resume during a Length change, after large blocks played the one before") {
  const auto render_changes = [](std::size_t first_block_size) {
    TestHost host({create_noise(1000, 1)});
    host.block_sizes = {first_block_size};
    host.before_block = [&](std::size_t frame) {
      host.processor.set_parameter(Parameter::length, 90 - frame / 4096 * 30);
    };
    host.render_mono(create_noise(2 * 4096 + 1024, 2));
    host.before_block = nullptr;
    host.block_sizes = {48};
    return host.render_mono(create_noise(2000, 3));
  };
  CHECK(get_error_db(render_changes(1024), render_changes(32)) < MAX_ERROR_DB);
}

}  // namespace afterroom::test
