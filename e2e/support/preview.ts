import which from 'which';

const PREVIEW_PORT = 8099;

/** Set `PREVIEW_URL` to test a running `npm run dev` instead of the bundle from `npm run preview:build`. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;

export const PREVIEW_WEB_SERVER = process.env.PREVIEW_URL
  ? undefined
  : { command: `sirv output/preview --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`, url: PREVIEW_URL };

function findChromium(): string {
  const candidatePaths = ['chromium', 'chromium-browser'].map((name) => which.sync(name, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => candidatePath !== null);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Stockholm',
};

export const BROWSER_OPTIONS = { ...PHONE_OPTIONS, launchOptions: { executablePath: findChromium() } };
