// Finds, among the absolute paths in a bundle's source map, the development code that must never reach a phone.

import { join, sep } from 'node:path'

const FORBIDDEN_DIRECTORIES = ['bench', 'cli', 'dev', 'test', 'node_modules/react-dom', 'node_modules/react-native-web']

export const find_forbidden_sources = ({ sources, root_directory }) => {
  const prefixes = FORBIDDEN_DIRECTORIES.map((directory) => join(root_directory, directory, sep))
  return sources.filter((source) => prefixes.some((prefix) => source.startsWith(prefix)))
}
