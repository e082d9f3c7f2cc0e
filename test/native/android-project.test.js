import { basename, dirname, parse } from 'node:path'

import { find_captures, list_files, read_text, read_xml } from './support/native-files.js'

const read_manifest = (source_set) => read_xml(`android/app/src/${source_set}/AndroidManifest.xml`).manifest[0]

test('the only permission that every build requests is the microphone', () => {
  expect(read_manifest('main')['uses-permission']).toEqual([{ name: 'android.permission.RECORD_AUDIO' }])
})

test.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])('a release removes %s', (name) => {
  expect(read_manifest('release')['uses-permission'])
    .toContainEqual({ name: `android.permission.${name}`, node: 'remove' })
})

test('other apps can open or send every audio type that the picker offers', () => {
  const filter = read_manifest('main').application[0].activity[0]['intent-filter'].find(({ data }) => data)

  expect(filter.action.map(({ name }) => name.split('.').pop())).toEqual(['VIEW', 'SEND', 'SEND_MULTIPLE'])
  expect(filter.data.map(({ mimeType }) => mimeType).sort())
    .toEqual(find_captures({ paths: ['src/platform/picker.js'], pattern: /'(audio\/[^']+)'/g }))
})

test('every resource that is referred to is defined', () => {
  const list_defined_resources = (path) => {
    const [type] = basename(dirname(path)).split('-')
    if (type !== 'values') return [`${type}/${parse(path).name}`]
    return Object.entries(read_xml(path).resources[0])
      .flatMap(([value_type, values]) => values.map(({ name }) => `${value_type}/${name}`))
  }
  const xml_paths = list_files('android/app/src').filter((path) => path.endsWith('.xml'))
  const defined_resources = new Set(list_files('android/app/src/main/res').flatMap(list_defined_resources))

  expect(find_captures({ paths: xml_paths, pattern: /@(\w+\/[\w.]+)/g })).toEqual([...defined_resources].sort())
})

test('rooms move to a new phone directly and never through a cloud backup', () => {
  const [rules] = read_xml('android/app/src/main/res/xml/data_extraction_rules.xml')['data-extraction-rules']

  expect(rules['device-transfer'][0].include).toEqual([{ domain: 'file', path: 'rooms' }])
  expect(rules['cloud-backup'][0].exclude).toContainEqual({ domain: 'file', path: '.' })
})

test('the APK includes the assets directory', () => {
  expect(read_text('android/app/build.gradle')).toContain('main.assets.srcDir \'../../assets\'')
})
