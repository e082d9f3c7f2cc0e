// Keeps rendering fast when a signal decays into denormal numbers.

#pragma once

#include <cstdint>

#if defined(__x86_64__)
#include <xmmintrin.h>
#endif

namespace afterroom {

// Treats denormal numbers as zero on this thread while in scope. Some processors take 100 times longer over them.
class ScopedFlushToZero {
 public:
  ScopedFlushToZero() { write_control_register(saved_register_ | FLUSH_BITS); }
  ~ScopedFlushToZero() { write_control_register(saved_register_); }
  ScopedFlushToZero(const ScopedFlushToZero&) = delete;
  ScopedFlushToZero& operator=(const ScopedFlushToZero&) = delete;

 private:
#if defined(__x86_64__)
  // MXCSR.FTZ and MXCSR.DAZ.
  static constexpr std::uint64_t FLUSH_BITS = 1 << 15 | 1 << 6;
  static std::uint64_t read_control_register() { return _mm_getcsr(); }
  static void write_control_register(std::uint64_t value) { _mm_setcsr(static_cast<unsigned>(value)); }
#else
  // FPCR.FZ on arm64.
  static constexpr std::uint64_t FLUSH_BITS = 1 << 24;
  static std::uint64_t read_control_register() {
    std::uint64_t value;
    asm volatile("mrs %0, fpcr" : "=r"(value));
    return value;
  }
  static void write_control_register(std::uint64_t value) { asm volatile("msr fpcr, %0" : : "r"(value) : "memory"); }
#endif

  std::uint64_t saved_register_ = read_control_register();
};

}  // namespace afterroom
