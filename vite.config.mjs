import {fileURLToPath} from 'node:url';
import tailwind from 'tailwindcss';
import {require as requireTypeScript} from 'tsx/cjs/api';
import {defineConfig} from 'vite';

// Vite expects a config's imports to be loadable by Node, so TypeScript goes through tsx.
const {createPdfEndpointPlugin} = requireTypeScript(
  './dev/node/pdfEndpoint.ts',
  import.meta.url,
);

const here = path => fileURLToPath(new URL(path, import.meta.url));

// Libraries ship their own web builds under these endings; the project has no such file.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const jsx = {runtime: 'automatic', importSource: 'nativewind'};
// React Native's libraries leave JSX in their .js files.
const moduleTypes = {'.js': 'jsx'};

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: here('dev/browser'),
    cacheDir: here('.cache/vite'),
    define,
    oxc: {jsx},
    plugins: [createPdfEndpointPlugin()],
    resolve: {
      extensions,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    css: {postcss: {plugins: [tailwind(here('tailwind.config.js'))]}},
    server: {host: '127.0.0.1', strictPort: true},
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        transform: {jsx, define},
        moduleTypes,
      },
    },
    build: {
      outDir: here('.cache/preview'),
      emptyOutDir: true,
      minify: false,
      rolldownOptions: {moduleTypes, transform: {jsx}},
    },
  };
});
