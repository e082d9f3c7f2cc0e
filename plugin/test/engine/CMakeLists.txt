find_package(Threads REQUIRED)

file(GLOB sources CONFIGURE_DEPENDS *.cpp)
add_executable(afterroom_engine_tests ${sources})
target_link_libraries(afterroom_engine_tests
  PRIVATE afterroom_engine afterroom_test_main afterroom_warnings Threads::Threads)
# Direct convolution is too slow unoptimised.
set_source_files_properties(signals.cpp PROPERTIES COMPILE_OPTIONS -O2 SKIP_PRECOMPILE_HEADERS ON)
add_test(NAME engine COMMAND afterroom_engine_tests)
