// An FFT for convolution that runs in short steps, so that a large transform can span many render calls.
//
// It evaluates a polynomial at the N roots of x^N - i (right-angle convolution). 2N real samples enter as the real and
// imaginary parts of N coefficients, and the product of two spectra is their negacyclic convolution. No bit reversal or
// real-to-complex pass is needed; the bins are in no useful order.

#pragma once

#include <cstddef>
#include <vector>

#include "engine/butterflies.hpp"

namespace afterroom {

class Fft {
 public:
  // bin_count is N: a power of two, at least 64.
  explicit Fft(std::size_t bin_count);

  std::size_t get_bin_count() const { return vector_count_ * LANE_COUNT; }

  // A transform is its steps from 0 to get_step_count() - 1, in order, with the same buffers.
  std::size_t get_step_count() const { return steps_.size(); }

  // Transforms N samples followed by N implicit zeros.
  void transform_block(std::size_t step_index, const float* samples, ComplexVector* spectrum) const;

  // Transforms 2N samples.
  void transform_window(std::size_t step_index, const float* samples, ComplexVector* spectrum) const;

  // Writes the last N of the 2N samples, multiplied by N. Overwrites `spectrum`.
  void invert_spectrum(std::size_t step_index, ComplexVector* spectrum, float* samples) const;

 private:
  enum class StepKind {
    // The first split. It puts each of its four residues in one SIMD lane, so no later pass needs a shuffle.
    lanes,
    // Part of a pass over residues that are larger than a leaf.
    radix_2,
    radix_4,
    // Every remaining pass over one residue that fits the L1 cache.
    leaf,
  };

  struct Step {
    StepKind kind;
    // For StepKind::lanes, first_vector counts vectors of samples and `stride` counts samples.
    std::size_t first_vector;
    std::size_t butterfly_count;
    // The distance between one butterfly's inputs.
    std::size_t stride;
    std::size_t node_index;
  };

  void add_pass(const Step& pass);
  void add_residue(std::size_t first_vector, std::size_t vector_count, std::size_t node_index);
  void run_forward_step(const Step& step, auto load_coefficients, ComplexVector* spectrum) const;

  std::size_t vector_count_;
  // The tree of splits. Node 0 is the split into lanes and node 1 the next; node n has its children from radix * n on.
  std::vector<Twiddles> twiddles_;
  std::vector<Step> steps_;
};

}  // namespace afterroom
