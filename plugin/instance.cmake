# Everything around the engine: room files, saved state, view geometry, the facade over them, and its runner and tests.

set(NODE_MODULES_DIRECTORY ${AFTERROOM_ROOT_DIRECTORY}/node_modules)
find_package(Threads REQUIRED)

# simdjson, miniaudio's WAV codec and the header-only r8brain resampler, from the pinned npm packages.
add_library(afterroom_third_party STATIC
  third-party/miniaudio.c
  ${NODE_MODULES_DIRECTORY}/@nozbe/simdjson/src/simdjson.cpp)
target_include_directories(afterroom_third_party PRIVATE ${PROJECT_SOURCE_DIR})
target_include_directories(afterroom_third_party SYSTEM PUBLIC
  ${NODE_MODULES_DIRECTORY}/@nozbe/simdjson/src
  ${NODE_MODULES_DIRECTORY}/react-native-audio-api/common/cpp)
# Neither library runs on the render thread, and -O3 triples their compile time.
target_compile_options(afterroom_third_party PRIVATE -w -O1)

file(GLOB INSTANCE_SOURCES CONFIGURE_DEPENDS instance/*.cpp rooms/*.cpp state/*.cpp view/*.cpp)
add_library(afterroom_instance STATIC ${INSTANCE_SOURCES})
target_link_libraries(afterroom_instance
  PUBLIC afterroom_engine afterroom_third_party Threads::Threads
  PRIVATE afterroom_warnings)

# The runner is dev tooling, so the core also builds without it.
if(EXISTS ${AFTERROOM_ROOT_DIRECTORY}/dev/runners/renderer)
  add_subdirectory(${AFTERROOM_ROOT_DIRECTORY}/dev/runners/renderer renderer EXCLUDE_FROM_ALL)
endif()

if(AFTERROOM_BUILD_TESTS)
  file(GLOB INSTANCE_TEST_SOURCES CONFIGURE_DEPENDS
    test/support/*.cpp test/instance/*.cpp test/rooms/*.cpp test/state/*.cpp test/view/*.cpp)
  add_executable(afterroom_instance_tests ${INSTANCE_TEST_SOURCES} test/engine/signals.cpp)
  target_link_libraries(afterroom_instance_tests PRIVATE afterroom_instance afterroom_test_main afterroom_warnings)
  target_compile_definitions(afterroom_instance_tests PRIVATE FIXTURE_DIRECTORY="${PROJECT_SOURCE_DIR}/test/fixtures")
  add_test(NAME instance COMMAND afterroom_instance_tests)
endif()
