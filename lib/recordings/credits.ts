import type { RecordingCredit } from './types';

/** Returns the URL of a Creative Commons licence's deed, or null for `Public domain` and unknown names. */
export function getLicenseUrl(license: string): string | null {
  if (license === 'CC0 1.0') return 'https://creativecommons.org/publicdomain/zero/1.0/';
  const [, terms, version] = /^CC (BY[A-Z-]*) (\d\.\d)$/.exec(license) ?? [];
  return terms && version ? `https://creativecommons.org/licenses/${terms.toLowerCase()}/${version}/` : null;
}

/** Names the publisher, with the catalogue number that xeno-canto requires in a credit: `xeno-canto XC707392`. */
export function formatSourceLabel({ source, pageUrl }: Pick<RecordingCredit, 'source' | 'pageUrl'>): string {
  const [, , host = '', firstPathSegment = ''] = pageUrl.split('/');
  switch (source) {
    case 'xeno-canto':
      return `xeno-canto XC${firstPathSegment}`;
    case 'commons':
      return 'Wikimedia Commons';
    case 'other':
      return host;
  }
}
