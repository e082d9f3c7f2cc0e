# The executable behind `npm run plugin:render`. plugin/instance.cmake adds this directory.

add_executable(afterroom_render main.cpp options.cpp)
target_link_libraries(afterroom_render PRIVATE afterroom_instance afterroom_warnings)
target_compile_definitions(afterroom_render PRIVATE STARTER_DIRECTORY="${AFTERROOM_ROOT_DIRECTORY}/assets/rooms")
