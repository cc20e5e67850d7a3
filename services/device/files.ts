import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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
}

export const filesAdapter: FilesAdapter = {
  async pickFile() {
    // No type filter: providers report CSV files under many MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: asset.size ?? file.size, readBytes: () => file.bytes() };
  },

  async shareCsv(fileName, text) {
    const directory = new Directory(Paths.cache, 'exports');
    directory.create({ idempotent: true });
    // The file stays in the cache, because the receiving app can read it after the sheet has closed.
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
