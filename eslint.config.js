const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescriptEslint = require('typescript-eslint');

/** The layers of src/, highest first. A module imports only from its own layer or a lower one. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['services', 'stores'],
  ['platform'],
  ['theme', 'i18n', 'geometry'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down: screens, components, hooks, services and stores, platform.',
}));

/** Props whose values users read or hear. */
const TEXT_PROPS = [
  'title',
  'detail',
  'body',
  'message',
  'placeholder',
  'hint',
  'error',
  'label',
  'aria-label',
  '.*Label',
  'accessibilityHint',
];

module.exports = defineConfig([
  globalIgnores(['server', 'build', 'android', 'ios', '**/.expo', '**/*.generated.ts']),
  expoConfig,
  {
    rules: {
      'import/order': ['error', { groups: ['builtin', 'external', 'parent', 'sibling', 'index'] }],
      // These repeat TypeScript's own checks, and parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 350],
      'no-warning-comments': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      // React Navigation's global types are declared with an empty interface in a namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './e2e', './__tests__'],
              message: 'The release must work with dev/ and the tests deleted.',
            },
            {
              target: './src/!(platform)/**',
              from: './src/platform/native',
              message: 'Use the adapter from useAdapters(); only an entry point selects one.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The app targets phones. Browser differences belong in dev/stand-ins.',
        },
      ],
    },
  },
  {
    files: ['src/{screens,components,navigation}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: TEXT_PROPS },
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
    },
  },
  {
    files: ['__tests__/**', 'e2e/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(test|it|describe)$/][property.name=/^(only|skip|fixme|todo)$/]',
          message: 'Every test runs.',
        },
      ],
    },
  },
]);
