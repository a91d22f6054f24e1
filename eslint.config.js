import js from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import globals from 'globals';

export default [
  {
    ignores: [
      '**/dist/',
      '**/build/',
      '**/test-results/',
      'client/android/',
      'client/ios/',
    ],
  },
  js.configs.recommended,
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: {
      ecmaVersion: 'latest',
      globals: {...globals.es2025, performance: 'readonly'},
      parserOptions: {
        ecmaFeatures: {jsx: true},
        requireConfigFile: false,
        babelOptions: {
          babelrc: false,
          configFile: false,
          parserOpts: {plugins: ['jsx']},
        },
      },
    },
    rules: {
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'prefer-const': 'error',
      // RTP headers and Bluetooth payloads are bit fields.
      'no-bitwise': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: [
      '{server,protocol,dev,e2e,bench}/**',
      'client/build-checks/**',
      '**/*.config.{js,cjs}',
    ],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['{console,dev,e2e,bench}/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['{client,console,server,protocol}/src/**'],
    ignores: ['server/src/cli/**'],
    rules: {'no-console': 'error'},
  },
  {
    files: ['console/**'],
    rules: {'react-native/no-inline-styles': 'off'},
  },
];
