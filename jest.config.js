// Two projects: code that needs no React Native runs in plain Node, and the rest under React Native's preset.

// Packages that publish untranspiled source or ES modules only.
const TRANSPILED_PACKAGES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  'react-router-native',
  'expo[^/]*',
  'lucide-react-native',
  'plist'
]
const transformIgnorePatterns = [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`]

export default {
  // Tests that simulate a whole capture or build the plug-in take several seconds on a two-core machine.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{unit,integration,native,acceptance}/**/*.test.js'],
      // Global lookups cross Jest's sandbox boundary, which makes DSP loops many times slower.
      sandboxInjectedGlobals: ['Math'],
      transformIgnorePatterns
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/{views,acceptance}/**/*.test.jsx', '<rootDir>/test/platform/**/*.test.js'],
      resolver: '<rootDir>/test/support/resolver.cjs',
      setupFiles: ['<rootDir>/test/support/set-up-react-native.js'],
      sandboxInjectedGlobals: ['Math'],
      transform: { '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
      transformIgnorePatterns
    }
  ]
}
