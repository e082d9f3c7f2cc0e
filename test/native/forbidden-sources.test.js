import { find_forbidden_sources } from '../../cli/bundles/forbidden-sources.js'

// A checkout under a directory named dev must not make every source look like development code.
const root_directory = '/home/dev/afterroom'

const is_forbidden = (path) =>
  find_forbidden_sources({ sources: [`${root_directory}/${path}`], root_directory }).length > 0

test.each([
  'dev/main.jsx', 'test/support/signals.js', 'node_modules/react-native-web/dist/index.js'
])('a bundle must not contain %s', (path) => {
  expect(is_forbidden(path)).toBe(true)
})

test.each([
  'src/platform/device-module.js', 'node_modules/react-native/src/private/devsupport/menu.js', 'device.js'
])('a bundle may contain %s', (path) => {
  expect(is_forbidden(path)).toBe(false)
})
