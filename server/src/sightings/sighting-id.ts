import { createHash } from 'node:crypto';

/** Returns a stable public id that does not reveal `sourceId`. */
export function createSightingId(source: 'shared' | 'imported', sourceId: string): string {
  return `${source}-${createHash('sha256').update(sourceId).digest('hex').slice(0, 24)}`;
}
