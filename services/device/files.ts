import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { memoizeValue } from '@/lib/memoize';

export interface PickedFile {
  name: string;
  /** Known before the content is read, so that an oversized file is never loaded. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilesAdapter {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Offers `text` as a file in the system's share sheet. */
  shareCsv(fileName: string, text: string): Promise<void>;
  /** Deletes the files that `shareCsv` has cached, which hold the user's notes and positions. Never throws. */
  deleteExportedFiles(): void;
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const filesAdapter: FilesAdapter = {
  async pickFile() {
    // No type filter: providers report CSV files under many MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    const readBytes = memoizeValue(async () => {
      const bytes = await file.bytes();
      // `file` is the picker's copy in the cache, which would otherwise outlive the account.
      file.delete();
      return bytes;
    });
    return { name: asset.name, byteCount: asset.size ?? file.size, readBytes };
  },

  async shareCsv(fileName, text) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    // The file stays in the cache, because the receiving app can read it after the sheet has closed.
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  deleteExportedFiles() {
    try {
      const directory = getExportDirectory();
      if (directory.exists) directory.delete();
    } catch {
      // A file system error must not fail the sign-out. The operating system evicts the cache later.
    }
  },
};
