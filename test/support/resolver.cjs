// Jest resolver for the React Native project. gesture-handler resolves to its source, as it does in Metro, because
// the worklets Babel plugin does not recognise the worklets in its CommonJS build.

const resolve_worklets = require('react-native-worklets/jest/resolver')

const select_source_entry = (manifest) => ({ ...manifest, main: manifest['react-native'] })

module.exports = (request, options) => {
  const packageFilter = request.startsWith('react-native-gesture-handler') ? select_source_entry : options.packageFilter
  return resolve_worklets(request, { ...options, packageFilter })
}
