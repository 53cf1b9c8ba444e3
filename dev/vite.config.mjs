import {defineConfig, transformWithOxc} from 'vite';

// Libraries ship their web builds as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.json'];

// React Native code has JSX in .js files.
const jsxInJavaScript = {
  name: 'jsx-in-javascript',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules/}},
    handler: (code, id) =>
      transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [jsxInJavaScript],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
    // With Vite's default fields, moment and its locales load as separate copies.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    // The plugin above adds this import after Vite's dependency scan.
    include: ['react/jsx-runtime'],
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}, resolve: {extensions}},
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4_000,
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
  },
  server: {port: 5173, strictPort: true},
  clearScreen: false,
}));
