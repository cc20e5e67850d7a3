import { formatSourceLabel, getLicenseUrl } from '@/lib/recordings/credits';

describe('getLicenseUrl', () => {
  it.each([
    ['CC BY-NC-SA 4.0', 'https://creativecommons.org/licenses/by-nc-sa/4.0/'],
    ['CC BY 2.5', 'https://creativecommons.org/licenses/by/2.5/'],
    ['CC0 1.0', 'https://creativecommons.org/publicdomain/zero/1.0/'],
    ['Public domain', null],
  ])('maps %s to %s', (license, expectedUrl) => {
    expect(getLicenseUrl(license)).toBe(expectedUrl);
  });
});

describe('formatSourceLabel', () => {
  it.each([
    ['xeno-canto', 'https://xeno-canto.org/707392', 'xeno-canto XC707392'],
    ['commons', 'https://commons.wikimedia.org/wiki/File:Talgoxe.ogg', 'Wikimedia Commons'],
    ['other', 'https://example.org/clips/1', 'example.org'],
  ] as const)('labels a recording from %s', (source, pageUrl, expectedLabel) => {
    expect(formatSourceLabel({ source, pageUrl })).toBe(expectedLabel);
  });
});
