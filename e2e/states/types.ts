import type { Page } from '@playwright/test';

import type { DeviceOptions } from '../support/fixtures';

export type Translate = (key: string, values?: Record<string, unknown>) => string;

/** One state of one screen. The accessibility test checks it, and `screenshots:capture` photographs it. */
export interface ScreenState extends Pick<DeviceOptions, 'path' | 'device'> {
  /** `<feature>/<state>`, which is also the screenshot's file name. */
  name: string;
  /**
   * Brings a fresh install to the state, and resolves once it is shown. It runs in English and Swedish, also at 320 pt
   * with 200% text, so it finds controls by `t`, which returns the app's string for a key.
   */
  prepare?(page: Page, t: Translate): Promise<void>;
}
