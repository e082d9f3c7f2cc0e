// Makes the plug-in's Xcode target list the source files that are on disk, for changes made without Xcode.

import { randomBytes } from 'node:crypto'
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs'
import { extname, join } from 'node:path'

import { build, parse } from '@bacons/xcode/json'

const PROJECT_PATH = 'ios/Afterroom.xcodeproj/project.pbxproj'
const GROUP_PATHS = ['AfterroomPlugin', '../plugin']
const EXCLUDED_DIRECTORIES = ['build', 'test']

const HEADER_TYPES = { '.h': 'sourcecode.c.h', '.hpp': 'sourcecode.cpp.h' }
const SOURCE_TYPES = {
  '.c': 'sourcecode.c.c',
  '.cpp': 'sourcecode.cpp.cpp',
  '.m': 'sourcecode.c.objc',
  '.mm': 'sourcecode.cpp.objcpp',
  '.swift': 'sourcecode.swift'
}

const project = parse(readFileSync(PROJECT_PATH, 'utf8'))
const { objects } = project
const target = Object.values(objects).find(({ productName }) => productName === 'AfterroomPlugin')
const sources_phase = target.buildPhases.map((id) => objects[id]).find(({ isa }) => isa === 'PBXSourcesBuildPhase')

const add_object = ({ object, owner_ids }) => {
  const id = randomBytes(12).toString('hex').toUpperCase()
  objects[id] = object
  owner_ids.push(id)
  return id
}

const remove_object = ({ id, owner_ids }) => {
  owner_ids.splice(owner_ids.indexOf(id), 1)
  delete objects[id]
}

const add_child = ({ group, entry }) => {
  const location = { path: entry.name, sourceTree: '<group>' }
  const source_type = SOURCE_TYPES[extname(entry.name)]
  const file_type = source_type ?? HEADER_TYPES[extname(entry.name)]

  if (entry.isDirectory() && !EXCLUDED_DIRECTORIES.includes(entry.name)) {
    add_object({ object: { isa: 'PBXGroup', children: [], ...location }, owner_ids: group.children })
  } else if (file_type) {
    const object = { isa: 'PBXFileReference', lastKnownFileType: file_type, ...location }
    const id = add_object({ object, owner_ids: group.children })
    if (source_type) add_object({ object: { isa: 'PBXBuildFile', fileRef: id }, owner_ids: sources_phase.files })
  }
}

const remove_child = ({ group, id }) => {
  const build_file_id = sources_phase.files.find((file_id) => objects[file_id].fileRef === id)
  if (build_file_id) remove_object({ id: build_file_id, owner_ids: sources_phase.files })
  remove_object({ id, owner_ids: group.children })
}

const sync_group = ({ group, directory }) => {
  const listed_names = group.children.map((id) => objects[id].path)
  const entries = existsSync(directory) ? readdirSync(directory, { withFileTypes: true }) : []
  for (const entry of entries) {
    if (!listed_names.includes(entry.name)) add_child({ group, entry })
  }

  for (const id of [...group.children]) {
    const path = join(directory, objects[id].path)
    if (objects[id].children) sync_group({ group: objects[id], directory: path })
    if (!existsSync(path)) remove_child({ group, id })
  }
}

for (const group_path of GROUP_PATHS) {
  const group = Object.values(objects).find(({ path }) => path === group_path)
  sync_group({ group, directory: join('ios', group_path) })
}
writeFileSync(PROJECT_PATH, build(project))
