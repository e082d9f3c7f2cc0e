// Reads the Xcode project: its targets, their files and their build settings.

import { join } from 'node:path'

import { parse } from '@bacons/xcode/json'

import { read_text } from './native-files.js'

export const { objects, rootObject: root_id } = parse(read_text('ios/Afterroom.xcodeproj/project.pbxproj'))
const project = objects[root_id]

export const get_objects = (ids) => ids.map((id) => objects[id])

const list_group_files = ({ id, directory }) => {
  const { children, path = '', sourceTree } = objects[id]
  // Any other source tree is the SDK or the build products.
  if (sourceTree !== '<group>') return []
  if (!children) return [[id, join(directory, path)]]
  return children.flatMap((child_id) => list_group_files({ id: child_id, directory: join(directory, path) }))
}

export const paths_by_id = new Map(list_group_files({ id: project.mainGroup, directory: 'ios' }))

const get_configurations = (owner) => get_objects(objects[owner.buildConfigurationList].buildConfigurations)

export const project_configurations = get_configurations(project)

export const read_target = (name) => {
  const id = project.targets.find((target_id) => objects[target_id].name === name)
  const phases = get_objects(objects[id].buildPhases)
  const list_phase_paths = (isa) =>
    get_objects(phases.find((phase) => phase.isa === isa).files).map(({ fileRef }) => paths_by_id.get(fileRef))

  return {
    ...objects[id],
    id,
    phases,
    sources: list_phase_paths('PBXSourcesBuildPhase'),
    resources: list_phase_paths('PBXResourcesBuildPhase'),
    // The distinct values that the target's configurations give a setting.
    get_setting: (key) => [...new Set(get_configurations(objects[id]).map(({ buildSettings }) => buildSettings[key]))]
  }
}
