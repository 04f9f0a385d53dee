import { brotliCompressSync, gzipSync } from 'node:zlib';

import type { Plugin } from 'vite';

const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|svg)$/;

/** Emits the `.br` and `.gz` siblings that WhiteNoise serves. */
export function precompressAssets(): Plugin {
  return {
    name: 'precompress-assets',
    generateBundle: {
      // Vite still rewrites chunks in its own generateBundle hooks.
      order: 'post',
      handler(_options, bundle) {
        for (const [fileName, output] of Object.entries(bundle)) {
          if (COMPRESSIBLE_FILE_PATTERN.test(fileName)) {
            const source =
              output.type === 'chunk' ? output.code : output.source;
            this.emitFile({
              type: 'asset',
              fileName: `${fileName}.br`,
              source: brotliCompressSync(source),
            });
            this.emitFile({
              type: 'asset',
              fileName: `${fileName}.gz`,
              source: gzipSync(source, { level: 9 }),
            });
          }
        }
      },
    },
  };
}
