import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'e2e/**'];

const server = 'apps/server/src';
const app = 'apps/mobile/src';

const ban = (regex, message) => ({ regex, message });
const NO_APP = ban('^@ruya/(server|mobile)|/apps/', 'Packages never import an app.');
const NO_TESTING = ban('/testing/', 'Only tests import these.');
const NO_FEATURE = ban('/features/', 'What features are built on imports none of them.');
const NO_WIRING = ban('/(commands|entries)/|\\./server$', 'Commands and server.ts wire the rest together.');
const ONLY_CORE = ban('^@ruya/(?!core)|/server/|/packages/', 'The app shares only core with the server.');
const IN_SERVER = [NO_TESTING, NO_WIRING];
const IN_APP = [NO_TESTING, ONLY_CORE, ban('^(@|\\.\\.)/app/', 'Nothing imports a route.')];

/** The direction of imports. Of the rows that match a file only the last holds, so each is complete. */
const BANNED_IMPORTS = {
  'packages/**': [NO_APP],
  'packages/core/**': [NO_APP, ban('^(node:|@ruya/)', 'Core also runs on the phone.')],
  [`${server}/features/**`]: IN_SERVER,
  [`${server}/features/**/!(index).ts`]: [
    ...IN_SERVER,
    ban('(?<!/http)/([a-z]+-)?routes$', 'Routes call a feature’s rules, and only its index imports them.'),
  ],
  [`${server}/http/**`]: [...IN_SERVER, NO_FEATURE],
  [`${server}/{db,services}/**`]: [...IN_SERVER, NO_FEATURE, ban('/http/', 'These know nothing of the API.')],
  [`${app}/**`]: IN_APP,
  [`${app}/app/**`]: [ban('^(?!@/features/)', 'A route only names a feature’s screen.')],
  [`${app}/ui/**`]: [...IN_APP, NO_FEATURE],
  [`${app}/api/**`]: [...IN_APP, NO_FEATURE, ban('/ui/', 'The API client draws nothing.')],
  [`${app}/device/**`]: [...IN_APP, NO_FEATURE, ban('/(ui|api)/', 'The device is the lowest layer.')],
};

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
  Object.entries(BANNED_IMPORTS).map(([files, patterns]) => ({
    files: [files],
    ignores: [...tests, '**/testing/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  })),
);
