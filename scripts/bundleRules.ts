export interface PackageLock {
  packages: Record<string, { dev?: boolean }>;
}

interface BundleSizes {
  withoutRecordings: number;
  withRecordings: number;
}

const ENTRY_SOURCE = 'index.tsx';
const NON_PRODUCTION_SOURCE_PATTERN = /^(dev|test|e2e|tools|bench|scripts|server)\//;
const PACKAGE_PATH_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const MAX_BYTES: BundleSizes = { withoutRecordings: 50e6, withRecordings: 150e6 };

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

/** `sources` is the field of a source map, whose paths start at the project root. */
export function findSourceViolations(sources: string[], packageLock: PackageLock): string[] {
  const sourcePaths = sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
  // With another path format, no rule below would match.
  if (!sourcePaths.includes(ENTRY_SOURCE)) return [`the source map does not list ${ENTRY_SOURCE}`];

  const packagePaths = new Set(sourcePaths.flatMap((source) => PACKAGE_PATH_PATTERN.exec(source)?.[0] ?? []));
  return [
    ...sourcePaths
      .filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source))
      .map((source) => `${source} is not production code`),
    ...[...packagePaths]
      .filter((packagePath) => packageLock.packages[packagePath]?.dev)
      .map((packagePath) => `${packagePath} is a development dependency`),
  ];
}

export function findSizeViolations(sizes: BundleSizes): string[] {
  return (['withoutRecordings', 'withRecordings'] as const)
    .filter((key) => sizes[key] > MAX_BYTES[key])
    .map((key) => `size ${key} is ${formatMegabytes(sizes[key])}; the limit is ${formatMegabytes(MAX_BYTES[key])}`);
}
