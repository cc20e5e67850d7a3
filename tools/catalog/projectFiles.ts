import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

export function resolveProjectPath(relativePath: string): string {
  return path.join(PROJECT_ROOT, relativePath);
}

/** Replaces the file atomically, so that a running bundler never reads a partial file. */
export function writeProjectFile(relativePath: string, content: string): void {
  const outputPath = resolveProjectPath(relativePath);
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, outputPath);
}

/** Writes a JSON array with one entry a line, which keeps diffs readable. */
export function writeJsonLines(relativePath: string, entries: readonly unknown[]): void {
  writeProjectFile(relativePath, `[\n${entries.map((entry) => JSON.stringify(entry)).join(',\n')}\n]\n`);
}

export function writeJson(relativePath: string, value: unknown): void {
  writeProjectFile(relativePath, `${JSON.stringify(value, null, 1)}\n`);
}
