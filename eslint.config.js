import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'e2e/**'];

/** Holds the direction of imports: `files` may import nothing that matches `regex`. */
const forbid = (files, regex, message) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { process: 'readonly', module: 'readonly', require: 'readonly' } },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    ignores: [...tests, '**/ui/covered.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXIdentifier[name="Modal"]',
          message: 'It would show above the lock. Use CoveredModal.',
        },
      ],
    },
  },
  forbid(['packages/**'], '^@ruya/(server|mobile)|/apps/', 'Packages never import an app.'),
  forbid(['packages/core/**'], '^(node:|@ruya/)', 'Core also runs on the phone.'),
  forbid(['apps/server/src/services/**'], '/features/', 'Services never import a feature.'),
  forbid(['apps/mobile/src/**'], '^@ruya/(?!core)', 'The app shares only core with the server.'),
  forbid(['apps/mobile/src/{ui,device}/**'], '/features/|^@ruya/(?!core)', 'Base parts import no feature.'),
);
