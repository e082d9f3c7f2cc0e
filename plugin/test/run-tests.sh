#!/usr/bin/env bash
# Checks the format of all C++ and Objective-C++, then runs the C++ unit tests in four builds.
#
# Usage: run-tests.sh [format] [address] [thread] [realtime] [arm64]     (default: all of them)
# Needs Debian's cmake, ninja-build, doctest-dev, clang-22, libclang-rt-22-dev, clang-format-22,
# g++-aarch64-linux-gnu and qemu-user.
set -euo pipefail
cd "$(dirname "$0")/../.."

check_format() {
  find plugin bench dev ios modules \( -name Pods -o -name build \) -prune -o \
    -regextype posix-extended -regex '.*\.(c|cpp|h|hpp|m|mm)' -print0 |
    xargs -0 clang-format-22 --dry-run --Werror
}

# Arguments: the build's name, then CMake options.
run_build() {
  local build_directory="build/plugin-test-$1"
  shift
  cmake -S plugin -B "$build_directory" -G Ninja --log-level=WARNING -DAFTERROOM_BUILD_TESTS=ON "$@"
  cmake --build "$build_directory" --parallel "$(nproc)"
  ctest --test-dir "$build_directory" --parallel "$(nproc)" --output-on-failure --no-tests=error
}

# Arguments: the build's name, then the value of -fsanitize.
run_sanitized_build() {
  local flags="-O1 -gline-tables-only -fsanitize=$2 -fno-sanitize-recover=all"
  run_build "$1" -DCMAKE_BUILD_TYPE=None -DCMAKE_C_COMPILER=clang-22 -DCMAKE_CXX_COMPILER=clang++-22 \
    -DCMAKE_C_FLAGS="$flags" -DCMAKE_CXX_FLAGS="$flags -D_GLIBCXX_ASSERTIONS"
}

run_arm64_build() {
  run_build arm64 -DCMAKE_SYSTEM_NAME=Linux -DCMAKE_SYSTEM_PROCESSOR=aarch64 \
    -DCMAKE_C_COMPILER=aarch64-linux-gnu-gcc -DCMAKE_CXX_COMPILER=aarch64-linux-gnu-g++ \
    -DCMAKE_CROSSCOMPILING_EMULATOR='qemu-aarch64;-L;/usr/aarch64-linux-gnu'
}

(($# > 0)) || set -- format address thread realtime arm64
for check in "$@"; do
  echo "== $check"
  case $check in
    format) check_format ;;
    address) run_sanitized_build address address,undefined ;;
    thread) AFTERROOM_TEST_SUITE=threads run_sanitized_build thread thread ;;
    realtime) run_sanitized_build realtime realtime ;;
    arm64) run_arm64_build ;;
    *)
      echo "Unknown check '$check': expected format, address, thread, realtime or arm64" >&2
      exit 2
      ;;
  esac
done
