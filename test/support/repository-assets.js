// The repository's assets/ in the form that create_memory_files() takes. Reads are synchronous, so that they also
// complete under fake timers.

import { readdirSync, readFileSync } from 'node:fs'
import { join, sep } from 'node:path'

const ASSETS_DIRECTORY = join(__dirname, '../../assets')

export const REPOSITORY_ASSETS = Object.fromEntries(readdirSync(ASSETS_DIRECTORY, { recursive: true })
  .filter((path) => /\.(wav|json)$/.test(path))
  .map((path) => [path.replaceAll(sep, '/'), () => new Uint8Array(readFileSync(join(ASSETS_DIRECTORY, path)))]))
