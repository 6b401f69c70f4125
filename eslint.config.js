import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';
import usedExports from './app/bundler/used-exports.json' with { type: 'json' };
import hermesLacks from './test/phone/support/hermes-lacks.json' with { type: 'json' };

const BROWSER_OR_NODE = ['Buffer', 'document', 'localStorage', 'location', 'navigator', 'window'];
const message = 'A phone does not have it.';

const { zod: usedOfZod, ...usedOfOthers } = usedExports;
const UNLISTED = 'The bundle holds only what app/bundler/used-exports.json lists. Add it there.';

const ON_ANY_PLATFORM = [
  { object: 'router', property: 'push', message: 'A double tap would push twice. Use navigate.' },
  { object: 'z', allowProperties: usedOfZod, message: UNLISTED },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'app/android', 'app/ios', 'test-results']),
  js.configs.recommended,
  ts.configs.recommended,
  { rules: { eqeqeq: 'error', 'object-shorthand': 'error' } },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.cjs', 'app/*.js', 'app/{bundler,plugins}/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{domain,server,app}/src/**/*.{ts,tsx}', '{scripts,dev,bench}/**/*.ts'],
    ignores: ['**/*.test.{ts,tsx}'],
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/^(Text|Span)$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'A phone draws text only inside <Text>.',
        },
      ],
    },
  },
  {
    files: ['{domain,app}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...Object.entries({ ...usedOfOthers, zod: ['z'] }).map(([name, allowImportNames]) => ({
          name,
          allowImportNames,
          allowTypeImports: true,
          message: UNLISTED,
        })),
      ],
      'no-restricted-properties': ['error', ...ON_ANY_PLATFORM],
    },
  },
  {
    files: ['{domain,app}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.{web,test}.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[...BROWSER_OR_NODE, ...hermesLacks.globals].map((name) => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...ON_ANY_PLATFORM,
        ...hermesLacks.intl.map((property) => ({ object: 'Intl', property, message })),
        ...hermesLacks.arrayMethods.map((property) => ({ property, message })),
      ],
    },
  },
);
