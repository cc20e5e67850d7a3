import { decodeHTMLStrict } from 'entities';

const ASSUMED_AUTHOR_PATTERN = /^No machine-readable author provided\. (.+) assumed \(based on copyright claims\)\.$/;

/** Returns the name in an archive's author field, which is HTML and on Wikimedia Commons can be a stock sentence. */
export function normalizeRecordist(authorField: string): string {
  return decodeHTMLStrict(authorField).replace(ASSUMED_AUTHOR_PATTERN, '$1').normalize('NFC');
}
