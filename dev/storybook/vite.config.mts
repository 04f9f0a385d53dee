import { defineConfig } from 'vite';

import { devAssetsPlugin } from './devAssetsPlugin';

export default defineConfig({ plugins: [devAssetsPlugin()] });
