import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { XMLValidator } from 'fast-xml-parser'

import { find_captures, find_native_files, list_files, read_text } from './support/native-files.js'

const IOS_ONLY_FUNCTIONS = ['getAppGroup', 'notifyRoomsChanged', 'preferInputFormat']

registerDynamicLanguage({ kotlin, swift })

// Syntax only: types and SDK calls need the platform's compiler.
const find_syntax_errors = ({ language, source }) => parse(language, source).root()
  .findAll({ rule: { kind: 'ERROR' } })
  .map((node) => `line ${node.range().start.line + 1}: ${node.text()}`)

describe.each([['swift', /\.swift$/], ['kotlin', /\.kt$/]])('%s', (language, pattern) => {
  test('with a syntax error is refused', () => {
    expect(find_syntax_errors({ language, source: 'class Room { ) }' })).not.toEqual([])
  })

  test.each(find_native_files(pattern))('%s parses', (path) => {
    expect(find_syntax_errors({ language, source: read_text(path) })).toEqual([])
  })
})

test.each(find_native_files(/\.(entitlements|plist|xcprivacy|xcscheme|xml)$/))('%s is well-formed XML', (path) => {
  expect(XMLValidator.validate(read_text(path))).toBe(true)
})

test('no file carries the name of the project template', () => {
  const has_template_name = (path) => /hello ?(world|app)|org\.reactjs/i.test(path + read_text(path))

  expect(find_native_files(/./).filter(has_template_name)).toEqual([])
})

test('both apps start the component that index.js registers', () => {
  const { name } = JSON.parse(read_text('app.json'))

  expect(read_text('ios/Afterroom/AppDelegate.swift')).toContain(`reactNativeFactoryModuleName = "${name}"`)
  expect(read_text(find_native_files(/MainActivity\.kt$/)[0])).toContain(`getMainComponentName(): String = "${name}"`)
})

test('both apps have the version of package.json', () => {
  const { version } = JSON.parse(read_text('package.json'))

  expect(read_text('ios/Afterroom.xcconfig')).toContain(`MARKETING_VERSION = ${version}\n`)
  expect(read_text('android/app/build.gradle')).toContain(`versionName '${version}'`)
})

describe.each([
  { file_name: 'AfterroomDeviceModule.swift', absent_functions: [] },
  { file_name: 'AfterroomDeviceModule.kt', absent_functions: IOS_ONLY_FUNCTIONS }
])('$file_name', ({ file_name, absent_functions }) => {
  const paths = list_files('modules').filter((path) => path.endsWith(file_name))
  const adapter_paths = list_files('src/platform')

  test('defines exactly the functions that the adapters call', () => {
    const called_functions = find_captures({ paths: adapter_paths, pattern: /device_module\.(?!addListener)(\w+)\(/g })

    expect(find_captures({ paths, pattern: /AsyncFunction[^"]+"(\w+)"/g }))
      .toEqual(called_functions.filter((name) => !absent_functions.includes(name)))
  })

  test('sends exactly the events that the adapters listen to', () => {
    expect(find_captures({ paths, pattern: /"(on[A-Z]\w+)"/g }))
      .toEqual(find_captures({ paths: adapter_paths, pattern: /device_module\.addListener\('(\w+)'/g }))
  })
})
