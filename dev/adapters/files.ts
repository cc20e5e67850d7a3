import { getDocumentAsync } from 'expo-document-picker';

import type { FilesAdapter } from '@/services/device/files';

/** The browser's file chooser stands in for the document picker, and a download for the share sheet. */
export const devFilesAdapter: FilesAdapter = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { name: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  async shareCsv(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  // A download leaves no copy in the app's storage.
  deleteExportedFiles: () => undefined,
};
