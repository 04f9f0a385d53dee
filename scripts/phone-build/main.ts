// Runs every step of a phone build that needs neither Xcode nor the Android SDK.
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import {
  findBundleErrors,
  findLinkingErrors,
  PLATFORMS,
  type AutolinkingConfig,
  type PhonePlatform,
} from './rules';

const OUTPUT_DIRECTORY = path.resolve('build/phone');
const ENTRY_FILE = 'index.js';
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const runCommand = execa({ preferLocal: true });

async function readAutolinkingConfig(): Promise<AutolinkingConfig> {
  const { stdout } = await runCommand`react-native config`;
  return JSON.parse(stdout);
}

/** Returns the project-relative paths of the bundled modules. */
async function buildBundle(
  platform: PhonePlatform,
  bundlePath: string,
): Promise<string[]> {
  const sourceMapPath = `${bundlePath}.map`;
  // Xcode and Gradle also leave minification to the Hermes compiler.
  await runCommand`react-native bundle --platform ${platform}
    --entry-file ${ENTRY_FILE} --dev false --minify false
    --bundle-output ${bundlePath} --sourcemap-output ${sourceMapPath}
    --assets-dest ${path.dirname(bundlePath)}`;
  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source => path.relative('.', source));
}

/** Returns the size of the bytecode in bytes. */
async function compileBytecode(bundlePath: string): Promise<number> {
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand`${HERMESC_PATH} -O -w -emit-binary -out ${bytecodePath} ${bundlePath}`;
  return (await stat(bytecodePath)).size;
}

async function runCodegen(platform: PhonePlatform, directory: string) {
  await runCommand`node node_modules/react-native/scripts/generate-codegen-artifacts.js
    --path . --targetPlatform ${platform} --outputPath ${directory}`;
  const paths = await readdir(directory, { recursive: true });
  if (!paths.some(generatedPath => generatedPath.endsWith('.h'))) {
    throw new Error(`Codegen wrote no header for ${platform} to ${directory}`);
  }
}

async function checkPlatform(
  platform: PhonePlatform,
  config: AutolinkingConfig,
): Promise<string[]> {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  await mkdir(directory, { recursive: true });

  await runCodegen(platform, path.join(directory, 'codegen'));
  const modulePaths = await buildBundle(platform, bundlePath);
  const megabytes = (await compileBytecode(bundlePath)) / 1e6;
  console.log(
    `${platform}: ${modulePaths.length} modules, ${megabytes.toFixed(1)} MB of bytecode`,
  );

  return [
    ...findLinkingErrors(platform, config, modulePaths),
    ...findBundleErrors(modulePaths),
  ];
}

async function main() {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const config = await readAutolinkingConfig();
  for (const platform of PLATFORMS) {
    for (const error of await checkPlatform(platform, config)) {
      console.error(`${platform}: ${error}`);
      process.exitCode = 1;
    }
  }
}

void main();
