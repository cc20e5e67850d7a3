import type { FilesAdapter } from '@/services/device/files';

/** The picker returns a file that holds `content`, or is cancelled when there is none. */
export function createFakeFiles(content?: string | Uint8Array, name = 'birds.csv') {
  const bytes = content === undefined ? null : Buffer.from(content);
  return {
    pickFile: jest.fn(async () => bytes && { name, byteCount: bytes.length, readBytes: async () => bytes }),
    shareCsv: jest.fn(async (_fileName: string, _text: string) => undefined),
    deleteExportedFiles: jest.fn(),
  } satisfies FilesAdapter;
}
