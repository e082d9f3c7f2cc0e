#include "engine/fft.hpp"

#include <algorithm>
#include <array>
#include <bit>
#include <complex>
#include <numbers>

namespace afterroom {
namespace {

// 8 KiB of data and as much of twiddles, which stay in the L1 cache for four passes.
constexpr std::size_t LEAF_VECTOR_COUNT = 256;
// The work of one leaf, so that all steps take about the same time.
constexpr std::size_t STEP_BUTTERFLY_COUNT = 256;
// The split into lanes is the pass that waits for uncached memory.
constexpr std::size_t LANE_STEP_BUTTERFLY_COUNT = 64;

// The angle of c in each lane's modulus x^n - c.
using LaneAngles = std::array<double, LANE_COUNT>;

std::size_t choose_radix(std::size_t vector_count) { return std::countr_zero(vector_count) % 2 == 0 ? 4 : 2; }

double get_child_angle(double angle, std::size_t child_index, std::size_t radix) {
  return (angle + 2 * std::numbers::pi * child_index) / radix;
}

Twiddles create_twiddles(const LaneAngles& angles) {
  Twiddles twiddles{};
  for (std::size_t lane = 0; lane < LANE_COUNT; ++lane) {
    const std::complex<double> root = std::polar(1.0, angles[lane] / 4);
    std::complex<double> power = 1;
    for (ComplexVector* twiddle : {&twiddles.root, &twiddles.squared, &twiddles.cubed}) {
      power *= root;
      twiddle->real[lane] = static_cast<float>(power.real());
      twiddle->imaginary[lane] = static_cast<float>(power.imag());
    }
  }
  return twiddles;
}

void fill_twiddle_tree(std::size_t node_index, const LaneAngles& angles, std::size_t vector_count, Twiddles* tree) {
  tree[node_index] = create_twiddles(angles);
  const std::size_t radix = choose_radix(vector_count);
  if (vector_count == radix) return;
  for (std::size_t child = 0; child < radix; ++child) {
    LaneAngles child_angles = angles;
    for (double& angle : child_angles) angle = get_child_angle(angle, child, radix);
    fill_twiddle_tree(radix * node_index + child, child_angles, vector_count / radix, tree);
  }
}

// One radix-4 pass over a leaf, whose residues have 4 * STRIDE vectors each. A smaller leaf has no such pass.
template <auto butterfly, std::size_t STRIDE>
void run_leaf_pass(ComplexVector* leaf, std::size_t butterfly_count, const Twiddles* tree, std::size_t node_index) {
  const std::size_t residue_count = butterfly_count / STRIDE;
  for (std::size_t residue = 0; residue < residue_count; ++residue) {
    const Twiddles twiddles = tree[node_index * residue_count + residue];
    ComplexVector* vectors = leaf + 4 * STRIDE * residue;
    for (std::size_t index = 0; index < STRIDE; ++index) {
      store_quartet(butterfly(load_quartet(vectors + index, STRIDE), twiddles), vectors + index, STRIDE);
    }
  }
}

template <auto butterfly>
void run_radix_4_pass(ComplexVector* vectors, std::size_t butterfly_count, std::size_t stride, Twiddles twiddles) {
  for (std::size_t index = 0; index < butterfly_count; ++index) {
    store_quartet(butterfly(load_quartet(vectors + index, stride), twiddles), vectors + index, stride);
  }
}

template <auto butterfly>
void run_radix_2_pass(ComplexVector* vectors, std::size_t butterfly_count, std::size_t stride, Twiddles twiddles) {
  for (std::size_t index = 0; index < butterfly_count; ++index) {
    butterfly(vectors[index], vectors[index + stride], twiddles);
  }
}

}  // namespace

Fft::Fft(std::size_t bin_count) : vector_count_(bin_count / LANE_COUNT), twiddles_(vector_count_ / 2) {
  LaneAngles angles;
  angles.fill(std::numbers::pi / 2);
  twiddles_[0] = create_twiddles(angles);
  for (std::size_t lane = 0; lane < LANE_COUNT; ++lane) angles[lane] = get_child_angle(angles[lane], lane, LANE_COUNT);
  fill_twiddle_tree(1, angles, vector_count_, twiddles_.data());

  add_pass({StepKind::lanes, 0, vector_count_ / 4, vector_count_, 0});
  add_residue(0, vector_count_, 1);
}

void Fft::add_pass(const Step& pass) {
  const std::size_t step_size = pass.kind == StepKind::lanes ? LANE_STEP_BUTTERFLY_COUNT : STEP_BUTTERFLY_COUNT;
  for (std::size_t first = 0; first < pass.butterfly_count; first += step_size) {
    Step& step = steps_.emplace_back(pass);
    step.first_vector += first;
    step.butterfly_count = std::min(step_size, pass.butterfly_count);
  }
}

// Depth first, so that each residue is still cached when its own passes run.
void Fft::add_residue(std::size_t first_vector, std::size_t vector_count, std::size_t node_index) {
  const std::size_t radix = choose_radix(vector_count);
  const std::size_t stride = vector_count / radix;
  if (radix == 4 && vector_count <= LEAF_VECTOR_COUNT) {
    steps_.push_back({StepKind::leaf, first_vector, stride, stride, node_index});
    return;
  }
  add_pass({radix == 4 ? StepKind::radix_4 : StepKind::radix_2, first_vector, stride, stride, node_index});
  for (std::size_t child = 0; child < radix; ++child) {
    add_residue(first_vector + child * stride, stride, radix * node_index + child);
  }
}

void Fft::run_forward_step(const Step& step, auto load_coefficients, ComplexVector* spectrum) const {
  const auto [kind, first_vector, butterfly_count, stride, node_index] = step;
  const Twiddles* tree = twiddles_.data();
  ComplexVector* vectors = spectrum + first_vector;
  switch (kind) {
    case StepKind::lanes:
      for (std::size_t index = 4 * first_vector; index < 4 * (first_vector + butterfly_count); index += 4) {
        const Quartet<decltype(load_coefficients(0))> quarters{
            load_coefficients(index), load_coefficients(index + stride), load_coefficients(index + 2 * stride),
            load_coefficients(index + 3 * stride)};
        store_quartet(transpose_quartet(split_quartet(quarters, tree[0])), spectrum + index, 1);
      }
      return;
    case StepKind::radix_2:
      return run_radix_2_pass<split_pair>(vectors, butterfly_count, stride, tree[node_index]);
    case StepKind::radix_4:
      return run_radix_4_pass<split_quartet<ComplexVector>>(vectors, butterfly_count, stride, tree[node_index]);
    case StepKind::leaf:
      run_leaf_pass<split_quartet<ComplexVector>, 64>(vectors, butterfly_count, tree, node_index);
      run_leaf_pass<split_quartet<ComplexVector>, 16>(vectors, butterfly_count, tree, node_index);
      run_leaf_pass<split_quartet<ComplexVector>, 4>(vectors, butterfly_count, tree, node_index);
      run_leaf_pass<split_quartet<ComplexVector>, 1>(vectors, butterfly_count, tree, node_index);
  }
}

void Fft::transform_block(std::size_t step_index, const float* samples, ComplexVector* spectrum) const {
  run_forward_step(steps_[step_index], [=](std::size_t index) { return load_vector(samples + index); }, spectrum);
}

void Fft::transform_window(std::size_t step_index, const float* samples, ComplexVector* spectrum) const {
  const float* second_half = samples + get_bin_count();
  const auto load_coefficients = [=](std::size_t index) {
    return ComplexVector{load_vector(samples + index), load_vector(second_half + index)};
  };
  run_forward_step(steps_[step_index], load_coefficients, spectrum);
}

void Fft::invert_spectrum(std::size_t step_index, ComplexVector* spectrum, float* samples) const {
  const auto [kind, first_vector, butterfly_count, stride, node_index] = steps_.rbegin()[step_index];
  const Twiddles* tree = twiddles_.data();
  ComplexVector* vectors = spectrum + first_vector;
  switch (kind) {
    case StepKind::lanes:
      for (std::size_t index = 4 * first_vector; index < 4 * (first_vector + butterfly_count); index += 4) {
        const auto quarters = merge_quartet(transpose_quartet(load_quartet(spectrum + index, 1)), tree[0]);
        store_vector(quarters.a.imaginary, samples + index);
        store_vector(quarters.b.imaginary, samples + index + stride);
        store_vector(quarters.c.imaginary, samples + index + 2 * stride);
        store_vector(quarters.d.imaginary, samples + index + 3 * stride);
      }
      return;
    case StepKind::radix_2:
      return run_radix_2_pass<merge_pair>(vectors, butterfly_count, stride, tree[node_index]);
    case StepKind::radix_4:
      return run_radix_4_pass<merge_quartet>(vectors, butterfly_count, stride, tree[node_index]);
    case StepKind::leaf:
      run_leaf_pass<merge_quartet, 1>(vectors, butterfly_count, tree, node_index);
      run_leaf_pass<merge_quartet, 4>(vectors, butterfly_count, tree, node_index);
      run_leaf_pass<merge_quartet, 16>(vectors, butterfly_count, tree, node_index);
      run_leaf_pass<merge_quartet, 64>(vectors, butterfly_count, tree, node_index);
  }
}

}  // namespace afterroom
