import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const MODULE_ID = 'virtual:fonts.css';
const FONT_PATH = createRequire(import.meta.url).resolve(
  'pretendard/dist/public/variable/PretendardVariable.ttf',
);
const LICENSE_NAME_IDS = [13, 14];
const WEIGHTS = { min: 400, max: 700 };

/** A browser downloads a subset only for text that needs it. Other scripts use system fonts. */
const UNICODE_RANGES = {
  latin: ['0020-007E', '00A0-00FF', '2009-2026', '202F', '20AC'],
  'latin-extended': ['0100-024F', '1E00-1EFF'],
  'greek-cyrillic': ['0370-04FF'],
};

function listCharacters(range: string): string[] {
  const [first = 0, last = first] = range
    .split('-')
    .map(hex => parseInt(hex, 16));
  return Array.from({ length: last - first + 1 }, (_, offset) =>
    String.fromCodePoint(first + offset),
  );
}

async function buildFontStyles(outputDirectory: string): Promise<string> {
  const font = await readFile(FONT_PATH);
  await mkdir(outputDirectory, { recursive: true });
  const rules = [];
  for (const [name, ranges] of Object.entries(UNICODE_RANGES)) {
    const subsetPath = path.join(outputDirectory, `pretendard-${name}.woff2`);
    const text = ranges.flatMap(listCharacters).join('');
    await writeFile(
      subsetPath,
      await subsetFont(font, text, {
        targetFormat: 'woff2',
        preserveNameIds: LICENSE_NAME_IDS,
        variationAxes: { wght: WEIGHTS },
        // Leaves out the stylistic alternates, which no page turns on.
        noLayoutClosure: true,
      }),
    );
    rules.push(`@font-face {
      font-family: 'Pretendard Variable';
      font-weight: ${WEIGHTS.min} ${WEIGHTS.max};
      font-display: swap;
      src: url('${subsetPath}') format('woff2');
      unicode-range: ${ranges.map(range => `U+${range}`).join(', ')};
    }`);
  }
  return rules.join('\n');
}

export function provideFontStyles(): Plugin {
  return {
    name: 'font-styles',
    resolveId: id => (id === MODULE_ID ? `\0${MODULE_ID}` : null),
    load(id) {
      const directory = path.join(this.environment.config.cacheDir, 'fonts');
      return id === `\0${MODULE_ID}` ? buildFontStyles(directory) : null;
    },
  };
}
