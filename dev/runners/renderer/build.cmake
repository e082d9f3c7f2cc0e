# Brings afterroom_render in BUILD_DIRECTORY up to date. Run with `cmake -D BUILD_DIRECTORY=... -P`.

# Concurrent runs wait here. The operating system releases the lock when this process ends, however it ends.
file(LOCK ${BUILD_DIRECTORY} DIRECTORY GUARD PROCESS)

# CMake writes this file only after a successful configuration; from then on the build reconfigures when needed.
if(NOT EXISTS ${BUILD_DIRECTORY}/renderer/cmake_install.cmake)
  execute_process(
    COMMAND ${CMAKE_COMMAND} -S ${CMAKE_CURRENT_LIST_DIR}/../../../plugin -B ${BUILD_DIRECTORY}
    COMMAND_ERROR_IS_FATAL ANY)
endif()

cmake_host_system_information(RESULT CORE_COUNT QUERY NUMBER_OF_LOGICAL_CORES)
execute_process(
  COMMAND ${CMAKE_COMMAND} --build ${BUILD_DIRECTORY} --target afterroom_render --parallel ${CORE_COUNT}
  COMMAND_ERROR_IS_FATAL ANY)
