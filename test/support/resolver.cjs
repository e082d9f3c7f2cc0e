// Jest resolver for the React Native project. gesture-handler resolves to its source, as it does in Metro, because
// the worklets Babel plugin does not recognise the worklets in its CommonJS build.

const resolve_worklets = require('react-native-worklets/jest/resolver')

const select_entry_point = (manifest) =>
  manifest.name === 'react-native-gesture-handler' ? { ...manifest, main: manifest['react-native'] } : manifest

module.exports = (request, options) => resolve_worklets(request, { ...options, packageFilter: select_entry_point })
