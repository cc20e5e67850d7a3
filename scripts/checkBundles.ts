// Exports the production bundles of both platforms, and checks their contents and sizes.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findSizeViolations, findSourceViolations, formatMegabytes, type PackageLock } from './bundleRules';

interface PlatformFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'output/bundles');
const PLATFORMS = ['android', 'ios'] as const;
// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function readJson<Content>(...pathSegments: string[]): Content {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

function exportBundles(): void {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: PROJECT_ROOT,
    // The build settings go into the native project, so both variants have the same production bundle.
    env: { ...process.env, APP_VARIANT: 'development' },
    // The standard output lists every asset.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function sumFileSizes(relativePaths: string[]): number {
  return [...new Set(relativePaths)].reduce((sum, file) => sum + statSync(path.join(OUTPUT_DIRECTORY, file)).size, 0);
}

/** Prints the sizes and returns the violations. */
function checkPlatform(platform: string, { bundle, assets }: PlatformFiles): string[] {
  const recordingPaths = assets.filter(({ ext }) => ext === 'm4a').map((asset) => asset.path);
  const bundleBytes = sumFileSizes([bundle]);
  const assetBytes = sumFileSizes(assets.filter(({ ext }) => ext !== 'm4a').map((asset) => asset.path));
  const sizes = {
    withoutRecordings: bundleBytes + assetBytes,
    withRecordings: bundleBytes + assetBytes + sumFileSizes(recordingPaths),
  };
  console.log(
    `${platform}: ${HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript'} ${formatMegabytes(bundleBytes)}` +
      ` + assets ${formatMegabytes(assetBytes)} = ${formatMegabytes(sizes.withoutRecordings)};` +
      ` with ${recordingPaths.length} recordings ${formatMegabytes(sizes.withRecordings)}`,
  );

  const { sources } = readJson<{ sources: string[] }>(OUTPUT_DIRECTORY, `${bundle}.map`);
  const packageLock = readJson<PackageLock>(PROJECT_ROOT, 'package-lock.json');
  return [...findSourceViolations(sources, packageLock), ...findSizeViolations(sizes)].map(
    (violation) => `${platform}: ${violation}`,
  );
}

console.log(`Exporting to ${path.relative(PROJECT_ROOT, OUTPUT_DIRECTORY)}`);
exportBundles();
const { fileMetadata } = readJson<{ fileMetadata: Record<(typeof PLATFORMS)[number], PlatformFiles> }>(
  OUTPUT_DIRECTORY,
  'metadata.json',
);
const violations = PLATFORMS.flatMap((platform) => checkPlatform(platform, fileMetadata[platform]));
violations.forEach((violation) => console.error(violation));
if (violations.length > 0) process.exitCode = 1;
