// The entry point that every test executable shares. CTest passes on no arguments, so the environment variable
// AFTERROOM_TEST_SUITE selects a suite.

#define DOCTEST_CONFIG_IMPLEMENT
#include <doctest/doctest.h>

#include <cstdlib>

int main(int argument_count, char** arguments) {
  doctest::Context context(argument_count, arguments);
  if (const char* suite = std::getenv("AFTERROOM_TEST_SUITE")) context.addFilter("test-suite", suite);
  return context.run();
}
