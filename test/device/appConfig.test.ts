import createAppConfig from '@/app.config';
import englishTexts from '@/locales/native/en.json';
import swedishTexts from '@/locales/native/sv.json';
import { COLORS } from '@/theme';

import { RELEASE_VARIABLES } from './releaseVariables';

function createConfig(variables) {
  jest.replaceProperty(process, 'env', variables);
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

describe('release', () => {
  it('takes the API address and build number from the environment', () => {
    expect(createConfig(RELEASE_VARIABLES)).toMatchObject({
      extra: { apiUrl: 'https://api.example.org' },
      ios: { bundleIdentifier: 'se.blahake.app', buildNumber: '7' },
      android: { package: 'se.blahake.app', versionCode: 7 },
    });
  });

  it.each(Object.keys(RELEASE_VARIABLES))('refuses an empty %s', (name) => {
    expect(() => createConfig({ ...RELEASE_VARIABLES, [name]: '' })).toThrow(name);
  });

  it.each([
    'api.example.org',
    'http://api.example.org',
    'https://localhost:3000',
    'https://api.localhost.',
    'https://127.0.0.1',
    'https://[::1]',
    'https://laptop.local',
  ])('refuses the API address %s', (apiUrl) => {
    expect(() => createConfig({ ...RELEASE_VARIABLES, API_URL: apiUrl })).toThrow('API_URL');
  });

  it('refuses an unknown variant', () => {
    expect(() => createConfig({ ...RELEASE_VARIABLES, APP_VARIANT: 'dev' })).toThrow('at APP_VARIANT');
  });

  it("gives the splash screen the themes' background colours", () => {
    const [, options] = createConfig(RELEASE_VARIABLES).plugins.find(([name]) => name === 'expo-splash-screen');

    expect(options).toMatchObject({
      backgroundColor: COLORS.light.background,
      dark: { backgroundColor: COLORS.dark.background },
    });
  });
});

describe('development variant', () => {
  it('defaults to the local API', () => {
    expect(createConfig({ APP_VARIANT: 'development' }).extra.apiUrl).toBe('http://127.0.0.1:3000');
  });

  it("does not have the stores' identifier", () => {
    expect(createConfig({ ...RELEASE_VARIABLES, APP_VARIANT: 'development' })).toMatchObject({
      ios: { bundleIdentifier: 'se.blahake.app.dev' },
      android: { package: 'se.blahake.app.dev' },
    });
  });
});

it('has each permission text in both languages', () => {
  expect(Object.keys(swedishTexts.ios)).toEqual(Object.keys(englishTexts.ios));
});
