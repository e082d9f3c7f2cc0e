module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Expo's packages read process.env.EXPO_OS, which only its own preset defines.
  overrides: [{ test: (path) => /node_modules[\\/]expo/.test(path), presets: ['babel-preset-expo'] }]
}
