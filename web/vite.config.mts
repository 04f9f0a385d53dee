import { defineConfig } from 'vite';

import { provideFontStyles } from './bundler/fontStyles.mts';
import { precompressAssets } from './bundler/precompressAssets.mts';
import { provideTokenStyles } from './bundler/tokenStyles.mts';

export default defineConfig({
  root: import.meta.dirname,
  // Relative asset URLs work under any path in PUBLIC_URL.
  base: './',
  publicDir: false,
  plugins: [provideFontStyles(), provideTokenStyles(), precompressAssets()],
  build: {
    outDir: '../server/reader/static/reader',
    emptyOutDir: true,
    // server/reader/assets.py reads the manifest to write the first HTML.
    manifest: true,
    // The Content-Security-Policy allows no data: font.
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    // The oldest browsers with the <dialog> element and CSS aspect-ratio.
    target: ['chrome88', 'firefox98', 'safari15.4'],
    rolldownOptions: {
      input: `${import.meta.dirname}/main.tsx`,
      checks: {
        // The "use client" directives in libraries concern only server components.
        moduleLevelDirective: false,
        // Subsetting fonts and Brotli are expected to take most of the time.
        bundlerTimings: false,
      },
    },
  },
});
