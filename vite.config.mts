import path from 'node:path';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const resolvePath = (relativePath: string) =>
  path.resolve(import.meta.dirname, relativePath);

const listenOptions = {
  host: '127.0.0.1',
  port: Number(process.env.PORT ?? 5173),
  strictPort: process.env.PORT !== undefined,
};

/** The browser preview. The phone app is bundled by Metro. */
export default defineConfig({
  root: resolvePath('dev'),
  base: './',
  appType: 'mpa',
  // The rnw plugin skips prebundled dependencies only under a node_modules directory.
  cacheDir: resolvePath('dist/node_modules/.vite'),
  // Without the worklets plugin, the static build never animates.
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  server: listenOptions,
  preview: listenOptions,
  build: {
    outDir: resolvePath('dist/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {
      checks: { bundlerTimings: false },
      input: ['index', 'app', 'baseline'].map(name =>
        resolvePath(`dev/${name}.html`),
      ),
    },
  },
});
