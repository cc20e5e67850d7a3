import { hex as getContrast } from 'wcag-contrast';

import { COLORS } from '@/theme';

const PAGE_BACKGROUNDS = ['background', 'surface', 'primaryContainer'];

/** The backgrounds on which each token is used for text. */
const TEXT_PAIRS = {
  text: [...PAGE_BACKGROUNDS, 'headerGradientStart', 'illustrationBackground', 'rarityContainer'],
  textSecondary: [...PAGE_BACKGROUNDS],
  primary: [...PAGE_BACKGROUNDS],
  onPrimary: ['primary'],
  surface: ['text'],
  onRarityContainer: ['rarityContainer', 'surface'],
  onRarityStrong: ['rarityStrong'],
  site: ['siteContainer', 'surface'],
  error: ['background', 'surface', 'errorContainer'],
  onError: ['error'],
  onInverseSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
};

/** The backgrounds on which each token is used for a control's outline, a chart or the large header figure. */
const GRAPHIC_PAIRS = {
  outline: ['background', 'surface'],
  primary: ['border', 'headerGradientStart'],
  primaryMuted: ['surface'],
  rangeHigh: ['rangeLand', 'rangeLow', 'surface'],
};

const listPairs = (pairs) =>
  Object.entries(pairs).flatMap(([foreground, backgrounds]) =>
    backgrounds.map((background) => [foreground, background]),
  );

describe.each(Object.entries(COLORS))('%s theme', (_scheme, colors) => {
  it.each(listPairs(TEXT_PAIRS))('gives %s text on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(listPairs(GRAPHIC_PAIRS))('gives %s graphics on %s a contrast of at least 3', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });

  it.each([
    ['rangeLow', 'rangeMedium'],
    ['rangeMedium', 'rangeHigh'],
  ])('separates %s from %s by lightness', (lowerClass, higherClass) => {
    expect(getContrast(colors[lowerClass], colors[higherClass])).toBeGreaterThanOrEqual(1.5);
  });
});
