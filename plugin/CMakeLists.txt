# The plug-in's portable core. The default build needs only a C++20 compiler; Xcode compiles the same sources.

cmake_minimum_required(VERSION 3.20)
project(afterroom_plugin LANGUAGES C CXX)

option(AFTERROOM_BUILD_TESTS "Build the unit tests (needs doctest)" OFF)
option(AFTERROOM_BUILD_BENCHMARK "Build the benchmark (needs JUCE, zita-convolver and FFTW)" OFF)

if(NOT CMAKE_BUILD_TYPE)
  set(CMAKE_BUILD_TYPE Release CACHE STRING "Build type" FORCE)
endif()
set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)

cmake_path(GET PROJECT_SOURCE_DIR PARENT_PATH AFTERROOM_ROOT_DIRECTORY)

# Every target of ours links this privately; third-party sources do not.
add_library(afterroom_warnings INTERFACE)
target_compile_options(afterroom_warnings INTERFACE -Wall -Wextra -Wshadow -Werror)

add_subdirectory(engine)

if(AFTERROOM_BUILD_TESTS)
  enable_testing()
  find_package(doctest REQUIRED)
  add_library(afterroom_test_main STATIC test/test-main.cpp)
  target_link_libraries(afterroom_test_main PUBLIC doctest::doctest)
  add_subdirectory(test/engine)
endif()

if(AFTERROOM_BUILD_BENCHMARK)
  add_subdirectory(${AFTERROOM_ROOT_DIRECTORY}/bench/plugin bench)
endif()

include(instance.cmake)

# Compiling is most of a test run, which needs four builds.
if(AFTERROOM_BUILD_TESTS)
  target_compile_options(afterroom_test_main PUBLIC -O0)
  target_compile_options(afterroom_third_party PRIVATE -O0)
  target_precompile_headers(afterroom_engine PUBLIC <algorithm> <atomic> <cmath> <functional> <memory> <random> <span>)
endif()
