// Checks the import against files that other programs wrote: npm run test:corpus -- DIRECTORY
// DIRECTORY holds formats/ and impulses/, each with public files and their manifest.json. Needs the sox and
// sndfile-convert programs.

import { existsSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

import { create_manifest_checks } from './manifest-checks.js'
import { create_tool_checks } from './tool-checks.js'

const [directory_argument] = process.argv.slice(2)
// npm runs scripts in the package root, and passes the directory it was started in as INIT_CWD.
const corpus_directory = resolve(process.env.INIT_CWD ?? '.', directory_argument ?? '')
const manifest_paths = ['formats', 'impulses'].map((name) => join(corpus_directory, name, 'manifest.json'))
if (!manifest_paths.every(existsSync)) {
  console.error('Usage: npm run test:corpus -- DIRECTORY')
  console.error('DIRECTORY must hold formats/manifest.json and impulses/manifest.json.')
  process.exit(2)
}

const output_directory = await mkdtemp(join(tmpdir(), 'afterroom-corpus-'))
const checks = [...manifest_paths.flatMap(create_manifest_checks), ...create_tool_checks({ output_directory })]

// A check throws to fail, and may return a measurement to print.
let failed_count = 0
for (const { name, run } of checks) {
  try {
    const note = await run()
    if (note) console.log(`ok    ${name}: ${note}`)
  } catch (error) {
    failed_count++
    console.log(`FAIL  ${name}: ${error.message} ${error.detail ?? ''}`)
  }
}
await rm(output_directory, { recursive: true })

console.log(`${checks.length - failed_count} passed, ${failed_count} failed`)
process.exitCode = failed_count === 0 ? 0 : 1
