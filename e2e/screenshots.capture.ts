import { SCREEN_STATES } from './states';
import { test } from './support/fixtures';
import { openScreenState, type Variant } from './support/screenStates';

const SMALL_PHONE = { viewport: { width: 320, height: 690 } };

const VARIANTS: Record<string, Variant> = {
  'light-en': { language: 'en', browser: { colorScheme: 'light' } },
  'light-sv': { language: 'sv', browser: { colorScheme: 'light' } },
  'dark-en': { language: 'en', browser: { colorScheme: 'dark' } },
  'dark-sv': { language: 'sv', browser: { colorScheme: 'dark' } },
  'large-text-sv': { language: 'sv', browser: SMALL_PHONE, device: { fontScale: 2 } },
};

test.use({ deviceScaleFactor: 2 });

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  for (const state of SCREEN_STATES) {
    test(`captures ${state.name} in ${variantName}`, async ({ openApp }) => {
      const page = await openScreenState(openApp, state, variant);

      await page.screenshot({ path: `output/screenshots/${variantName}/${state.name}.png`, animations: 'disabled' });
    });
  }
}
