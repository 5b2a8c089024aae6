import {resolve} from 'node:path';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const resolveFromRoot = (path: string) =>
  resolve(import.meta.dirname, '..', path);

export default defineConfig({
  root: resolveFromRoot('dev'),
  cacheDir: resolveFromRoot('node_modules/.vite'),
  server: {warmup: {clientFiles: ['browser/main.tsx']}},
  plugins: [
    rnw({
      jsxImportSource: 'nativewind',
      babel: {plugins: ['react-native-worklets/plugin']},
    }),
  ],
  resolve: {
    alias: {'@': resolveFromRoot('src'), '@domain': resolveFromRoot('domain')},
  },
  css: {
    postcss: {plugins: [tailwindcss(resolveFromRoot('tailwind.config.js'))]},
  },
  build: {
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      input: [
        resolveFromRoot('dev/index.html'),
        resolveFromRoot('dev/counter/index.html'),
      ],
    },
  },
});
