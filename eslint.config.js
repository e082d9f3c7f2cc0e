// neostandard, plus the rules that keep imports one-way, the app offline and src/ within what Hermes supports.

import react_hooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'

const OFFLINE_MESSAGE = 'Afterroom has no network code path.'
const HERMES_MESSAGE = 'Hermes does not implement this.'
const BROWSER_MESSAGE = 'src/ runs on the phone; browser APIs belong in dev/.'

const TOOLING_IMPORTS = {
  regex: '^#(dev|test)/|/(dev|test|bench|cli)/|^node:|^react-native-web$|^react-dom',
  message: 'src/ must work with dev/, test/, bench/ and cli/ deleted.'
}
const PARENT_IMPORTS = { regex: '^\\.\\./', message: 'Use a # alias outside the current directory.' }
const PLATFORM_IMPORTS = {
  regex: '^#platform/|^expo|^react-native-(audio-api|fs|permissions|share)|^@react-native-(async-storage|documents)/',
  message: 'Device capabilities arrive through the platform object that the entry point creates.'
}
const VIEW_IMPORTS = { regex: '^#(app$|views/|styles/)', message: 'Only views import views and styles.' }
const REACT_IMPORTS = { regex: '^react|^zustand$', message: 'src/core/ runs without React.' }

const restrict_imports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, PARENT_IMPORTS, ...patterns] }]
})

export default [
  { ignores: ['**/build/', 'coverage/', 'ios/Pods/', 'vendor/'] },
  ...neostandard(),
  {
    rules: {
      camelcase: 'off',
      '@stylistic/max-len': ['error', { code: 120 }]
    }
  },
  {
    files: ['src/**/*.{js,jsx}', 'dev/**/*.jsx'],
    plugins: { 'react-hooks': react_hooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  {
    files: ['src/**/*.{js,jsx}', 'index.js'],
    rules: {
      ...restrict_imports(),
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({ name, message: OFFLINE_MESSAGE })),
        ...['TextDecoder', 'crypto', 'WebAssembly', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['window', 'document', 'navigator', 'localStorage'].map((name) => ({ name, message: BROWSER_MESSAGE }))
      ],
      'no-restricted-properties': [
        'error',
        ...['fetch', 'downloadFile', 'uploadFiles', 'decodeAudioData', 'openURL']
          .map((property) => ({ property, message: OFFLINE_MESSAGE })),
        ...['toSorted', 'groupBy', 'fromBase64', 'toBase64'].map((property) => ({ property, message: HERMES_MESSAGE }))
      ]
    }
  },
  { files: ['src/core/**/*.js'], rules: restrict_imports(PLATFORM_IMPORTS, VIEW_IMPORTS, REACT_IMPORTS) },
  { files: ['src/platform/**/*.js'], rules: restrict_imports(VIEW_IMPORTS) },
  { files: ['src/app.jsx', 'src/{views,styles}/**/*.{js,jsx}'], rules: restrict_imports(PLATFORM_IMPORTS) },
  { files: ['dev/**/*.{js,jsx}', 'test/e2e/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['test/**/*.{js,jsx}'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } }
]
