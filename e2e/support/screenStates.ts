import { type BrowserContextOptions, expect, type Page } from '@playwright/test';

import type { DevSettings } from '../../dev/devSettings';
import type { Language } from '../../lib/catalog/types';
import { createI18n } from '../../locales/i18n';
import type { ScreenState } from '../states/types';
import type { DeviceOptions } from './fixtures';

export interface Variant {
  language: Language;
  browser: BrowserContextOptions;
  device?: Partial<DevSettings>;
}

/** Opens `state` on a fresh install, and waits until its pictures have loaded. */
export async function openScreenState(
  openApp: (options: DeviceOptions) => Promise<Page>,
  state: ScreenState,
  { language, browser, device }: Variant,
): Promise<Page> {
  const page = await openApp({
    path: state.path,
    device: { ...state.device, ...device },
    browser: { locale: language === 'sv' ? 'sv-SE' : 'en-GB', reducedMotion: 'reduce', ...browser },
  });
  await expect(page.getByRole('main').first()).toBeVisible();

  const i18n = createI18n(language);
  await state.prepare?.(page, (key, values) => i18n.t(key, { defaultValue: key, ...values }));
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const visibleImages = Array.from(document.images).filter((image) => image.checkVisibility());
    visibleImages.forEach((image) => (image.loading = 'eager'));
    await Promise.allSettled(visibleImages.map((image) => image.decode()));
  });
  return page;
}
