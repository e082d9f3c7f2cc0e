# The real-time engine. It depends on the standard library only.

file(GLOB sources CONFIGURE_DEPENDS *.cpp)
add_library(afterroom_engine STATIC ${sources})
target_include_directories(afterroom_engine PUBLIC ${PROJECT_SOURCE_DIR})
target_link_libraries(afterroom_engine PRIVATE afterroom_warnings)
