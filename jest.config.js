const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'uuid',
  'supercluster',
  'kdbush',
  'd3-',
  'internmap',
];

module.exports = {
  preset: 'jest-expo',
  // Without this resolver, reanimated is mocked as an empty object.
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/test'],
  setupFiles: ['<rootDir>/test/support/setup.ts'],
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  // The first render of a test file transforms every route.
  testTimeout: 120_000,
};
