import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// react-native-svg, -screens and -safe-area-context ship their browser code as *.web.js.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-markdown-display ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;
const root = path.join(import.meta.dirname, 'preview');

export default defineConfig(({ mode }) => ({
  root,
  base: '/preview/',
  appType: 'mpa',
  logLevel: 'warn',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      input: [path.join(root, 'index.html'), path.join(root, 'phone.html')],
      moduleTypes,
    },
  },
}));
