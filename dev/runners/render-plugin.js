// `npm run plugin:render`: plays a WAV file through the plug-in's C++ core, as a host would. See docs/plug-in.md.

import { spawnSync } from 'node:child_process'
import path from 'node:path'

import { build_renderer } from './renderer/build-renderer.js'

try {
  const renderer_path = build_renderer({ repository_directory: path.resolve(import.meta.dirname, '../..') })
  // npm runs scripts in the repository's root; INIT_CWD is the directory in which npm was started.
  const options = { cwd: process.env.INIT_CWD, stdio: 'inherit' }
  const { error, signal, status } = spawnSync(renderer_path, process.argv.slice(2), options)
  if (status === null) throw error ?? new Error(`The renderer was terminated by ${signal}.`)
  process.exitCode = status
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
