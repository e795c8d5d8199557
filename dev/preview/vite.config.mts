import {defineConfig} from 'vite';

// Libraries publish their browser implementations as `.web.*` files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.tsx',
  '.ts',
  '.js',
  '.json',
];

// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  };

  return {
    define,
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      // The build serves tests, where readable stack traces outweigh size.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        // Libraries declare "use client" and probe for optional exports.
        checks: {moduleLevelDirective: false, importIsUndefined: false},
      },
    },
  };
});
