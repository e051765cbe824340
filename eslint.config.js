const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const SOURCE = 'apps/mobile/src';
const TESTS = ['**/__tests__/**'];

const devImports = {
  group: ['@genba/dev', '@genba/dev/*', '**/dev/**'],
  message: 'Production code must not import from dev/.',
};
const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>.',
};

/** Forbids, in production `files`, imports that match `patterns` as well as those forbidden everywhere. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [iconBarrel], patterns: [devImports, ...patterns] },
      ],
    },
  };
}

function forbidLayers(...names) {
  return {
    group: names.map((name) => `**/${name}/**`),
    message: 'Imports point one way: components, then stores and services, then domain.',
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.venv',
    'packages/api-types',
    '{apps/mobile,dev}/{ios,android}',
    'test-results',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // TypeScript makes these checks, and much faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['*.js', '**/metro.config.js', 'dev/testing/**', ...TESTS],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  // Playwright names a fixture's callback `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports(['apps/mobile/**/*.{ts,tsx}'], []),
  restrictImports([`${SOURCE}/stores/**`], [forbidLayers('components', 'core', 'hooks')]),
  restrictImports([`${SOURCE}/services/**`], [forbidLayers('components', 'core', 'hooks', 'stores')]),
  restrictImports(
    [`${SOURCE}/domain/**`],
    [
      forbidLayers('components', 'core', 'hooks', 'stores', 'services'),
      { group: ['react*', '@react*', 'expo*'], message: 'domain/ is pure: no React and no I/O.' },
    ],
  ),
  {
    files: [`${SOURCE}/**`],
    ignores: [...TESTS, `${SOURCE}/theme/colors.ts`],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'The dev entry point passes stand-ins in.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'What the browser preview needs belongs in dev/.',
        },
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Colours belong in theme/colors.ts.' },
      ],
    },
  },
]);
