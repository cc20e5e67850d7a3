import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

export function readImportFixture(name: string) {
  return { name, buffer: readFileSync(path.join(__dirname, '../../test/import/fixtures', name)) };
}

/** Presses the button that opens the file picker, and picks `file`. */
export async function chooseFile(
  page: Page,
  file: { name: string; buffer: Buffer },
  buttonName = 'Choose a file',
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}
