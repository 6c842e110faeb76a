import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**'];

export default defineConfig(
  globalIgnores(['dist*/', 'test-results/', 'mobile/{.expo,android,ios}/', 'mobile/expo-env.d.ts']),
  expo,
  {
    // TypeScript checks these, and knows the aliases and platform files.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|woff2)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }] },
  },
  { files: ['mobile/locales/**'], rules: { 'max-lines': 'off' } },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  // Only code that Metro bundles has its settings inlined.
  {
    files: ['{e2e,scripts,bench,server,domain}/**', 'mobile/app.config.ts'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  // Playwright reads a fixture's needs from its first parameter's pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
