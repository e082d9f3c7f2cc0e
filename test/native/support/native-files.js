// Reads the native projects' files. Paths are relative to the repository root, where Jest runs.

import { readFileSync, readdirSync } from 'node:fs'

import { XMLParser } from 'fast-xml-parser'
import { parse } from 'plist'

// What a build or an editor leaves inside the native projects.
const GENERATED_DIRECTORY = /^(\..+|build|Pods|xcuserdata|.+\.xcworkspace)$/

export const list_files = (directory) => readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
  const path = `${directory}/${entry.name}`
  if (!entry.isDirectory()) return [path]
  return GENERATED_DIRECTORY.test(entry.name) ? [] : list_files(path)
})

export const find_native_files = (pattern) =>
  ['android', 'ios', 'modules'].flatMap(list_files).filter((path) => pattern.test(path))

export const read_text = (path) => readFileSync(path, 'utf8')

export const read_plist = (path) => parse(read_text(path))

// Every element becomes an array, and attributes lose their namespace prefix.
export const read_xml = (path) => new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  removeNSPrefix: true,
  isArray: (name, element_path, is_leaf, is_attribute) => !is_attribute
}).parse(read_text(path))

// The first group of every match of the global `pattern`, without repeats.
export const find_captures = ({ paths, pattern }) =>
  [...new Set(paths.flatMap((path) => [...read_text(path).matchAll(pattern)].map((match) => match[1])))].sort()
