// Serves the app to a browser. The only alias is the renderer: every stand-in is handed in by main.jsx.

import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

// The libraries ship their browser implementations as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json']
const WORKLET_PATTERN = /['"]worklet['"]|react-native-(reanimated|worklets)|useAnimatedStyle/

// Reanimated finds the values that an animation depends on through this Babel plugin, in libraries too.
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.jsx?$/, code: WORKLET_PATTERN },
    handler: (code, filename) => transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]]
    }).then((result) => ({ code: result.code, map: result.map }))
  }
}

export default defineConfig({
  root: import.meta.dirname,
  plugins: [worklets, react()],
  define: { __DEV__: 'true', global: 'globalThis', 'process.env.JEST_WORKER_ID': 'undefined' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [worklets] } }
})
