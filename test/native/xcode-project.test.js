import { existsSync } from 'node:fs'

import { find_captures, list_files, read_xml } from './support/native-files.js'
import { get_objects, objects, paths_by_id, project_configurations, read_target } from './support/xcode-project.js'

const SOURCE_FILE = /\.(c|cpp|m|mm|swift)$/

const app = read_target('Afterroom')
const plugin = read_target('AfterroomPlugin')

const is_from_cocoapods = (path) => path.startsWith('ios/Pods/')

test('every object that the project refers to is defined', () => {
  const ids = find_captures({ paths: ['ios/Afterroom.xcodeproj/project.pbxproj'], pattern: /\b([0-9A-F]{24})\b/g })

  expect(ids).toEqual(Object.keys(objects).sort())
})

test('every file that the project names exists', () => {
  const paths = [...paths_by_id.values()].filter((path) => !is_from_cocoapods(path))

  expect(paths.filter((path) => !existsSync(path))).toEqual([])
})

test('the shared scheme builds the app', () => {
  const [scheme] = read_xml('ios/Afterroom.xcodeproj/xcshareddata/xcschemes/Afterroom.xcscheme').Scheme

  expect(scheme.LaunchAction[0].BuildableProductRunnable[0].BuildableReference[0].BlueprintIdentifier).toBe(app.id)
})

test('both configurations read Afterroom.xcconfig', () => {
  expect(project_configurations.map(({ baseConfigurationReference }) => paths_by_id.get(baseConfigurationReference)))
    .toEqual(['ios/Afterroom.xcconfig', 'ios/Afterroom.xcconfig'])
})

describe.each([app, plugin])('the target $name', (target) => {
  test.each(['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION'])('leaves %s to the xcconfig', (key) => {
    expect(target.get_setting(key)).toEqual([undefined])
  })

  test('has its own Info.plist, entitlements and privacy manifest', () => {
    expect(target.get_setting('INFOPLIST_FILE')).toEqual([`${target.name}/Info.plist`])
    expect(target.get_setting('CODE_SIGN_ENTITLEMENTS')).toEqual([`${target.name}/${target.name}.entitlements`])
    expect(target.resources).toContain(`ios/${target.name}/PrivacyInfo.xcprivacy`)
  })

  test('runs on iPhone and iPad', () => {
    expect(target.get_setting('TARGETED_DEVICE_FAMILY')).toEqual(['1,2'])
  })
})

describe('the app', () => {
  test('compiles its own sources', () => {
    expect(app.sources.filter((path) => !is_from_cocoapods(path)))
      .toEqual(list_files('ios/Afterroom').filter((path) => SOURCE_FILE.test(path)))
  })

  test('bundles the assets directory', () => {
    expect(app.resources).toContain('assets')
  })

  test('depends on the plug-in', () => {
    expect(get_objects(app.dependencies).map(({ target }) => target)).toEqual([plugin.id])
  })

  test('embeds the plug-in in its PlugIns directory', () => {
    const PLUG_INS_SUBFOLDER = 13
    const phase = app.phases.find(({ dstSubfolderSpec }) => dstSubfolderSpec === PLUG_INS_SUBFOLDER)

    expect(get_objects(phase.files).map(({ fileRef }) => fileRef)).toEqual([plugin.productReference])
  })

  test('embeds the plug-in before bundling JavaScript, or Xcode would report a cycle', () => {
    const expected_order = ['Embed Foundation Extensions', 'Bundle React Native code and images']

    expect(app.phases.map(({ name }) => name).filter((name) => expected_order.includes(name))).toEqual(expected_order)
  })
})

describe('the plug-in', () => {
  test('compiles each of its own sources and of the portable core once, and no test', () => {
    const expected_sources = ['ios/AfterroomPlugin', 'plugin'].flatMap(list_files)
      .filter((path) => SOURCE_FILE.test(path) && !path.startsWith('plugin/test/'))

    expect(plugin.sources.filter((path) => !path.startsWith('node_modules/')).sort()).toEqual(expected_sources.sort())
  })

  test('finds the third-party headers that the core includes', () => {
    const [search_paths] = plugin.get_setting('SYSTEM_HEADER_SEARCH_PATHS')
    const directories = search_paths.map((path) => JSON.parse(path).replace('$(SRCROOT)', 'ios'))
    const headers = find_captures({ paths: list_files('plugin'), pattern: /#include <((?:audioapi|simdjson).+)>/g })
    const is_found = (header) => directories.some((directory) => existsSync(`${directory}/${header}`))

    expect(headers).not.toEqual([])
    expect(headers.filter(is_found)).toEqual(headers)
  })

  test('bundles the starter rooms and the fonts', () => {
    expect(plugin.resources).toEqual(expect.arrayContaining(['assets/rooms', 'assets/fonts']))
  })

  test('is an extension whose bundle id extends the app\'s', () => {
    expect(plugin.productType).toBe('com.apple.product-type.app-extension')
    expect(app.get_setting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['$(AFTERROOM_BUNDLE_ID)'])
    expect(plugin.get_setting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['$(AFTERROOM_BUNDLE_ID).plugin'])
  })

  test('names a bridging header that exists', () => {
    expect(plugin.get_setting('SWIFT_OBJC_BRIDGING_HEADER').map((path) => existsSync(`ios/${path}`))).toEqual([true])
  })

  test('optimises its C++ in Debug too, where the audio deadline is the same', () => {
    expect(plugin.get_setting('GCC_OPTIMIZATION_LEVEL')).toEqual([3])
  })
})
