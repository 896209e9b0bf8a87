import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const PRODUCT = ['./src', './server', './rules', './index.js'];

const NOT_TEXT = 'JSXElement[openingElement.name.name!=/^(Txt|Caption)$/]';

// Imports run one way. `target` may not import `from`.
const zones = [
  { target: PRODUCT, from: ['./dev', './test', './bench'] },
  { target: './dev', from: ['./test', './bench'] },
  { target: './rules', from: ['./src', './server', './node_modules'] },
  { target: './server', from: './src' },
  { target: './src', from: './server' },
  { target: './src/!(services)/**', from: './src/services/**' },
  { target: './src/!(navigation|screens)/**', from: './src/screens/**' },
  { target: ['./src/screens', './src/components'], from: './src/api' },
  { target: ['./src/hooks', './src/context', './src/api', './src/utils'], from: './src/components' },
  { target: ['./src/api', './src/utils'], from: ['./src/hooks', './src/context'] },
];

export default [
  { ignores: ['out/', 'dist/', '**/.expo/', 'android/', 'ios/'] },
  js.configs.recommended,
  ...expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['{server,dev,test,bench,plugins}/**', '*.config.js', '**/*.cjs'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `${NOT_TEXT} > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])`,
          message: 'A browser shows text outside <Txt>, but a phone fails on it.',
        },
      ],
    },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
];
