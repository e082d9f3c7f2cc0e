// Compiles the plug-in's core and its command-line renderer when a source has changed.

import { spawnSync } from 'node:child_process'
import path from 'node:path'

// Returns the executable's path. Safe to call from several processes at once.
export const build_renderer = ({ repository_directory }) => {
  const build_directory = path.join(repository_directory, 'build/plugin-render')
  const script_path = path.join(repository_directory, 'dev/runners/renderer/build.cmake')
  const cmake_arguments = ['-D', `BUILD_DIRECTORY=${build_directory}`, '-P', script_path]

  const { error, status, stdout, stderr } = spawnSync('cmake', cmake_arguments, { encoding: 'utf8' })
  if (error) throw new Error(`The plug-in needs CMake 3.20 or later and a C++20 compiler: ${error.message}`)
  if (status !== 0) throw new Error(`The plug-in failed to build in ${build_directory}:\n${stdout}${stderr}`)
  return path.join(build_directory, 'renderer/afterroom_render')
}
