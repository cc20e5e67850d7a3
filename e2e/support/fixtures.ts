import { type BrowserContextOptions, expect, type Page, test as baseTest } from '@playwright/test';

import type { DevSettings } from '../../dev/devSettings';

export interface DeviceOptions {
  /** The route to open. */
  path?: string;
  /** The simulated phone. The location permission is granted unless it is set here. */
  device?: Partial<DevSettings>;
  browser?: BrowserContextOptions;
}

export function getApiUrl(): string {
  const apiUrl = process.env.TEST_API_URL;
  if (!apiUrl) throw new Error('TEST_API_URL is not set. Run the tests through playwright.config.ts.');
  return apiUrl;
}

/** `openApp` starts a fresh install on a phone of its own. An uncaught error on any of them fails the test. */
export const test = baseTest.extend<{ openApp(options?: DeviceOptions): Promise<Page> }>({
  openApp: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(async ({ path = '/', device, browser: contextOptions } = {}) => {
      const page = await (await browser.newContext(contextOptions)).newPage();
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      // Metro's reload sockets would restart the page in mid-test when PREVIEW_URL is a development server.
      await page.routeWebSocket(/\/(hot|message)/, () => undefined);
      const state = {
        apiUrl: getApiUrl(),
        locationPermission: 'granted',
        isMenuVisible: false,
        skipsIntroduction: true,
        ...device,
      };
      await page.addInitScript(
        (storedSettings) => {
          if (!localStorage.getItem('dev-settings')) localStorage.setItem('dev-settings', storedSettings);
        },
        JSON.stringify({ state, version: 0 }),
      );
      await page.goto(path);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
