module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'out', 'android', 'ios'],
  env: { es2022: true },
  rules: {
    'max-lines': ['error', 399],
    // `void promise` marks work that is started and not awaited on purpose.
    'no-void': 'off',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint/eslint-plugin'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/components/lists/*'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: '@shopify/flash-list',
            importNames: ['FlashList'],
            message: 'Use LongList: a bare FlashList can crash Firefox.',
          },
        ],
      },
    },
    {
      files: ['*.mjs', '*.mts'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest' },
    },
  ],
};
