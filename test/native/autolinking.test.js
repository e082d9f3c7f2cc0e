import { execFileSync } from 'node:child_process'
import { existsSync } from 'node:fs'

import { find_captures, read_text } from './support/native-files.js'

// The command line of the Podfile and of Expo's Gradle plug-in, run from the same directory.
const run_autolinking = ({ command, platform, directory }) => JSON.parse(execFileSync(process.execPath, [
  '--no-warnings', '--eval', 'require(\'expo/bin/autolinking\')',
  'expo-modules-autolinking', command, '--json', '--platform', platform
], { cwd: directory }))

// Expo's modules are linked through the `expo` package.
const native_libraries = Object.keys(JSON.parse(read_text('package.json')).dependencies)
  .filter((name) => !name.startsWith('expo-') && existsSync(`node_modules/${name}/android`))

describe.each([
  { directory: 'ios', expo_platform: 'apple', runtime_modules: ['expo-modules-core', 'expo-modules-jsi'] },
  { directory: 'android', expo_platform: 'android', runtime_modules: ['expo-modules-core'] }
])('$directory', ({ directory, expo_platform, runtime_modules }) => {
  test('links every native library and nothing else', () => {
    const { dependencies } = run_autolinking({ command: 'react-native-config', platform: directory, directory })

    expect(Object.keys(dependencies).sort()).toEqual(native_libraries)
  })

  test('links the device module and keep-awake, and no unused Expo module', () => {
    const { modules } = run_autolinking({ command: 'resolve', platform: expo_platform, directory })

    expect(modules.map(({ packageName }) => packageName).sort())
      .toEqual(['afterroom-device', 'expo', 'expo-keep-awake', ...runtime_modules])
  })
})

test('the release manifest removes every permission that a library requests', () => {
  const pattern = /<uses-permission[^>]+android:name="([^"]+)"/g
  const library_manifests = native_libraries.map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  const requested_permissions = find_captures({ paths: library_manifests.filter(existsSync), pattern })

  expect(find_captures({ paths: ['android/app/src/release/AndroidManifest.xml'], pattern }))
    .toEqual(expect.arrayContaining(requested_permissions))
})

test.each([
  {
    path: 'ios/Podfile',
    pattern: /^ENV\['(DISABLE_\w+)'\] = '1'$/gm,
    library_file: 'RNAudioAPI.podspec',
    library_pattern: /ENV\['(DISABLE_\w+)'\]/g
  },
  {
    path: 'android/gradle.properties',
    pattern: /^(disable\w+)=true$/gm,
    library_file: 'android/build.gradle',
    library_pattern: /getProperty\("(disable\w+)"\)/g
  }
])('$path turns off both downloads of the audio library', ({ path, pattern, library_file, library_pattern }) => {
  const library_path = `node_modules/react-native-audio-api/${library_file}`
  const expected_switches = find_captures({ paths: [library_path], pattern: library_pattern })

  expect(expected_switches).toHaveLength(2)
  expect(find_captures({ paths: [path], pattern })).toEqual(expected_switches)
})
