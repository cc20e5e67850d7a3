const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'lib'];
const NON_PRODUCTION_DIRECTORIES = ['dev', 'test', 'e2e', 'bench', 'tools', 'scripts', 'server'];
const PRODUCTION_PATHS = [...LAYERS, 'theme', 'locales', 'index.tsx'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: PRODUCTION_PATHS, from: NON_PRODUCTION_DIRECTORIES },
];

const ICON_INDEX_RESTRICTION = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>. The index bundles every icon.',
};

module.exports = defineConfig([
  // The server has its own linter.
  globalIgnores(['server', 'output', '**/dist', '**/.expo', 'android', 'ios', '**/*.generated.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.json$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-restricted-imports': ['error', { paths: [ICON_INDEX_RESTRICTION] }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // TypeScript reports these, and they parse every imported package again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['lib/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] }],
    },
  },
  {
    files: ['app/**', 'components/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[hH]int', 'title', 'subtitle', 'message', 'placeholder', 'caption'],
          },
          callees: { exclude: ['t', 'format.*'] },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
    },
  },
  {
    // Metro does not bundle these, so they can read the environment in any way.
    files: ['tools/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
