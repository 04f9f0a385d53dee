import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const root = import.meta.dirname;
const devApiUrl = process.env.DEV_API_URL;

/** Babel takes most of the build time, so it sees only files that can hold worklets. */
function getBabelPlugins(id: string): string[] {
  const mayHoldWorklets =
    existsSync(id) &&
    /worklet|reanimated|Gesture\./.test(readFileSync(id, 'utf8'));
  return mayHoldWorklets ? ['react-native-worklets/plugin'] : [];
}

export default defineConfig({
  root,
  cacheDir: path.join(root, '../node_modules/.cache/preview'),
  plugins: [rnw({ babel: id => ({ plugins: getBabelPlugins(id) }) })],
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: devApiUrl ? { '^/dev/': devApiUrl } : {},
  },
  build: {
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
  },
});
