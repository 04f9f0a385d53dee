import { type Plugin, runnerImport } from 'vite';

type Tokens = typeof import('../../src/theme/tokens');

const TOKENS_PATH = `${import.meta.dirname}/../../src/theme/tokens.ts`;
const MODULE_ID = 'virtual:tokens.css';
const PIXELS_PER_REM = 16;

function declareProperties<Value>(
  prefix: string,
  values: Record<string, Value>,
  formatValue: (value: Value) => string = String,
): string[] {
  return Object.entries(values).map(([name, value]) => {
    const suffix = name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
    return `--${prefix}-${suffix}: ${formatValue(value)};`;
  });
}

function formatPixels(value: number): string {
  return `${value}px`;
}

/** `colors.textMuted` becomes `--color-text-muted`, and so on for every token. */
function buildTokenStyles(tokens: Tokens): string {
  const declarations = [
    ...declareProperties('color', tokens.colors),
    ...declareProperties('tone', tokens.tones, tone => tone.text),
    ...declareProperties('tint', tokens.tones, tone => tone.background),
    ...declareProperties('illustration', tokens.illustrationColors),
    ...declareProperties('space', tokens.spacing, formatPixels),
    ...declareProperties('radius', tokens.radii, formatPixels),
    ...declareProperties('shadow', tokens.shadows),
    ...declareProperties('duration', tokens.durationsMs, ms => `${ms}ms`),
    // In rem, so that text follows the browser's font size setting.
    ...declareProperties(
      'font',
      tokens.typography,
      ({ fontSize, lineHeight }) =>
        `${fontSize / PIXELS_PER_REM}rem / ${lineHeight / fontSize} var(--font-family)`,
    ),
    `--touch-size: ${formatPixels(tokens.MIN_TOUCH_SIZE)};`,
  ];
  return `:root { ${declarations.join(' ')} }`;
}

export function provideTokenStyles(): Plugin {
  return {
    name: 'token-styles',
    resolveId: id => (id === MODULE_ID ? `\0${MODULE_ID}` : null),
    async load(id) {
      if (id !== `\0${MODULE_ID}`) {
        return null;
      }
      this.addWatchFile(TOKENS_PATH);
      const { module: tokens } = await runnerImport<Tokens>(TOKENS_PATH);
      return buildTokenStyles(tokens);
    },
  };
}
