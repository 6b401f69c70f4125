import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'app/android', 'app/ios', 'test-results']),
  js.configs.recommended,
  ts.configs.recommended,
  { rules: { eqeqeq: 'error', 'object-shorthand': 'error' } },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.cjs', 'app/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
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
);
