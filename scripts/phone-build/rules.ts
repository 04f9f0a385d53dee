export const PLATFORMS = ['ios', 'android'] as const;

export type PhonePlatform = (typeof PLATFORMS)[number];

/** The part of `react-native config` that lists native packages. */
export interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: Record<PhonePlatform, object | null> }
  >;
}

const MAP_PACKAGES: Record<PhonePlatform, string> = {
  ios: 'react-native-maps',
  android: '@maplibre/maplibre-react-native',
};

const DEVELOPMENT_MODULE_PATTERNS = [
  /^(dev|web|e2e|\.storybook)\//,
  /\.(stories|test)\.tsx?$/,
  /node_modules\/(@?storybook|react-native-web|react-dom)\//,
];

export function findBundleErrors(modulePaths: string[]): string[] {
  return modulePaths
    .filter(path =>
      DEVELOPMENT_MODULE_PATTERNS.some(pattern => pattern.test(path)),
    )
    .map(path => `${path} must not be in a phone bundle`);
}

export function findLinkingErrors(
  platform: PhonePlatform,
  { dependencies }: AutolinkingConfig,
  modulePaths: string[],
): string[] {
  const isLinked = (name: string) =>
    Boolean(dependencies[name]?.platforms[platform]);
  const isBundled = (name: string) =>
    modulePaths.some(path => path.startsWith(`node_modules/${name}/`));

  const unlinkedErrors = Object.keys(dependencies)
    .filter(name => isBundled(name) && !isLinked(name))
    .map(name => `${name} is bundled, but its native code is not linked`);
  const mapErrors = Object.values(MAP_PACKAGES)
    .filter(name => isLinked(name) !== (name === MAP_PACKAGES[platform]))
    .map(name => `${name} must ${isLinked(name) ? 'not be' : 'be'} linked`);
  return [...unlinkedErrors, ...mapErrors];
}
