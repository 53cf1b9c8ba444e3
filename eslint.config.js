const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const NODE_FILES = ['server/**/*.js', 'e2e/**/*.js', '**/*.mjs'];

const developmentImports = {
  group: ['**/dev/**', '**/test/**', '**/__tests__/**', '**/e2e/**'],
  message: 'Production code must not import development or test code.',
};

const deviceImports = {
  group: [
    '**/Device/*',
    '@adrianso/react-native-device-brightness',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-background-fetch',
    'react-native-config',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-inappbrowser-reborn',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-sse',
    'react-native-vision-camera*',
  ],
  message: 'Use deviceAdapters; only Services/Device imports a device module.',
};

module.exports = [
  {ignores: ['android/', 'ios/', '**/build/', '**/*.d.ts', 'test-results/']},
  ...reactNativeConfig.map(config => ({...config, ignores: NODE_FILES})),
  {
    files: NODE_FILES,
    languageOptions: {globals: globals.node},
    rules: js.configs.recommended.rules,
  },
  {
    files: ['dev/**/*.js', 'e2e/**/*.js'],
    languageOptions: {globals: globals.browser},
  },
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-undef': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/Services/Device/**/*.js', 'server/src/**/*.js'],
    rules: {
      'no-restricted-imports': ['error', {patterns: [developmentImports]}],
    },
  },
  {
    files: ['App.js', 'src/**/*.js'],
    ignores: ['src/Services/Device/**'],
    plugins: {i18next},
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-imports': [
        'error',
        {patterns: [developmentImports, deviceImports]},
      ],
    },
  },
];
